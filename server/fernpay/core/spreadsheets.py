"""Reads a table from a CSV or XLSX file as spreadsheet programs save it."""

import csv
import io
import re
import unicodedata
import zipfile
import zlib
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from itertools import islice
from typing import IO, Any
from xml.etree.ElementTree import ParseError

import openpyxl

from fernpay.core.errors import DomainError

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 10 * MAX_FILE_BYTES
MAX_ROW_COUNT = 20_000
MAX_HEADER_ROW_NUMBER = 50
CSV_DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
INVISIBLE_CHARACTERS = re.compile("[\x00\u00ad\u200b\u200e\u200f\u2060\ufeff]")

NumberedValues = Iterator[tuple[int, Sequence[Any]]]


@dataclass(frozen=True)
class Row:
    """`cells` has trimmed text for every requested column. An XLSX date is in ISO 8601.

    `number_columns` are the XLSX number cells, in whose text a point is always the decimal point.
    """

    number: int
    cells: dict[str, str]
    number_columns: frozenset[str]


@dataclass(frozen=True)
class Header:
    column_indexes: dict[str, int]
    values: Sequence[Any]
    following_rows: NumberedValues


class SpreadsheetError(DomainError):
    def __init__(self, code: str, reason: str) -> None:
        super().__init__(code, reason, field="file")


def read_table(
    file: IO[bytes], *, required_columns: Sequence[str], optional_columns: Sequence[str] = ()
) -> list[Row]:
    """Return the non-empty rows below the header, or raise DomainError for the field "file".

    A heading matches a column whatever its letter case, spacing and punctuation.
    """
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        reason = f"The file is larger than {MAX_FILE_MEGABYTES} MB. Split it into smaller files."
        raise SpreadsheetError("file_too_large", reason)
    columns = [*required_columns, *optional_columns]
    is_workbook = content.startswith(ZIP_SIGNATURE)
    try:
        candidates = _read_worksheets(content) if is_workbook else _read_csv_dialects(content)
        header = _select_header(
            [_find_header(rows, columns, required_columns) for rows in candidates], required_columns
        )
        return _read_rows(header, columns, is_delimited=not is_workbook)
    except UnicodeDecodeError as error:
        reason = "The file is not UTF-8 text. Save it as “CSV UTF-8” or as XLSX."
        raise SpreadsheetError("unreadable_file", reason) from error
    except (zipfile.BadZipFile, zlib.error, ParseError, LookupError, OSError, ValueError) as error:
        reason = "The file is damaged, or is not an XLSX workbook. Save it again as XLSX or CSV."
        raise SpreadsheetError("unreadable_file", reason) from error


def _read_worksheets(content: bytes) -> list[NumberedValues]:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            reason = "The workbook holds too much data. Copy the table into a new workbook."
            raise SpreadsheetError("file_too_large", reason)
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    worksheets: list[Any] = [sheet for sheet in workbook if sheet.sheet_state == "visible"]
    for worksheet in worksheets:
        # Some programs store a wrong size, at which openpyxl would stop reading.
        worksheet.reset_dimensions()
    return [enumerate(worksheet.values, start=1) for worksheet in worksheets]


def _read_csv_dialects(content: bytes) -> list[NumberedValues]:
    """Return the rows once per delimiter. Only the right delimiter yields the header."""
    text = content.decode("utf-8-sig")
    return [_read_csv(text, delimiter) for delimiter in CSV_DELIMITERS]


def _read_csv(text: str, delimiter: str) -> NumberedValues:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    try:
        yield from enumerate(reader, start=1)
    except csv.Error as error:
        reason = f"A cell near line {reader.line_num} is too long. Look for an unclosed quote."
        raise SpreadsheetError("unreadable_file", reason) from error


def _find_header(
    rows: NumberedValues, columns: Sequence[str], required_columns: Sequence[str]
) -> Header:
    """Return the first row that names all `required_columns`, or else the closest one."""
    columns_by_key = {to_match_key(column): column for column in columns}
    closest_header = Header({}, [], rows)
    for _, values in islice(rows, MAX_HEADER_ROW_NUMBER):
        names = [columns_by_key.get(to_match_key(_to_text(value))) for value in values]
        header = Header({name: index for index, name in enumerate(names) if name}, values, rows)
        if header.column_indexes.keys() >= set(required_columns):
            if repeated := [name for name in columns if names.count(name) > 1]:
                reason = f"The column {repeated[0]} appears more than once. Keep one."
                raise SpreadsheetError("duplicate_column", reason)
            return header
        closest_header = max(closest_header, header, key=_count_columns)
    return closest_header


def _select_header(headers: Sequence[Header], required_columns: Sequence[str]) -> Header:
    match [header for header in headers if header.column_indexes.keys() >= set(required_columns)]:
        case [header]:
            return header
        case []:
            found_columns = max(headers, key=_count_columns).column_indexes
            missing = ", ".join(name for name in required_columns if name not in found_columns)
            raise SpreadsheetError("missing_columns", f"These columns are missing: {missing}.")
        case _:
            reason = "More than one sheet has these columns. Keep one sheet in the file."
            raise SpreadsheetError("ambiguous_sheet", reason)


def _count_columns(header: Header) -> int:
    return len(header.column_indexes)


def _read_rows(header: Header, columns: Sequence[str], *, is_delimited: bool) -> list[Row]:
    rows: list[Row] = []
    for number, values in header.following_rows:
        if values == header.values or not any(map(_to_text, values)):
            continue
        if len(rows) == MAX_ROW_COUNT:
            reason = f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
            raise SpreadsheetError("too_many_rows", reason)
        if is_delimited and any(map(_to_text, values[len(header.values) :])):
            reason = (
                f"Row {number} has more cells than the header. "
                "Put quotes around each value that contains the separator."
            )
            raise SpreadsheetError("misaligned_row", reason)
        rows.append(_build_row(number, values, header, columns))
    if not rows:
        raise SpreadsheetError("no_rows", "The file has no rows below its header.")
    return rows


def _build_row(number: int, values: Sequence[Any], header: Header, columns: Sequence[str]) -> Row:
    values_by_column = {
        column: values[index]
        for column, index in header.column_indexes.items()
        if index < len(values)
    }
    return Row(
        number,
        {column: _to_text(values_by_column.get(column)) for column in columns},
        frozenset(
            column for column, value in values_by_column.items() if type(value) in (int, float)
        ),
    )


def _to_text(value: object) -> str:
    match value:
        case None:
            return ""
        case datetime():
            return value.date().isoformat()
        case float():
            # Spreadsheets show 15 significant digits; the rest is binary rounding error.
            return f"{Decimal(f'{value:.15g}'):f}"
        case _:
            text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", str(value)))
            return " ".join(text.split())


def to_match_key(text: str) -> str:
    """Reduce "Full name", "FULL_NAME" and "fullName" to one string."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).casefold())
