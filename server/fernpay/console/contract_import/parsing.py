import re
import unicodedata
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import IO, Any

from django.core.exceptions import ValidationError

from fernpay.console.contract_import.dates import find_date_orders, parse_date
from fernpay.console.contract_terms import TermsForm, build_terms
from fernpay.contracts.models import ContractType, PayFrequency
from fernpay.contracts.terms import DEFAULT_ANNUAL_LEAVE_DAYS, ContractTerms
from fernpay.core.errors import DomainError
from fernpay.core.spreadsheets import Row, read_table, to_match_key

REQUIRED_COLUMNS = [
    "email",
    "full_name",
    "role",
    "type",
    "start_date",
    "base_salary",
    "pay_currency",
    "pay_frequency",
]
OPTIONAL_COLUMNS = ["end_date", "annual_leave_days"]
DATE_COLUMNS = ["start_date", "end_date"]
MAX_ERROR_COUNT = 100
MAX_QUOTED_LENGTH = 60

CHOICE_SYNONYMS: dict[str, str] = {
    "fixedterm": ContractType.FIXED,
    "fortnightly": PayFrequency.BIWEEKLY,
}


@dataclass(frozen=True)
class CellError:
    row_number: int
    column: str
    value: str
    reason: str

    def __str__(self) -> str:
        return f"Row {self.row_number}, {self.column} “{self.value}”: {self.reason}"


class InvalidRowsError(DomainError):
    def __init__(self, errors: Sequence[CellError]) -> None:
        self.errors = errors[:MAX_ERROR_COUNT]
        scope = f"the first {MAX_ERROR_COUNT}" if len(errors) >= MAX_ERROR_COUNT else "the"
        super().__init__("invalid_rows", f"Nothing was imported. Here are {scope} cells to fix.")


def parse_contracts(file: IO[bytes]) -> dict[int, ContractTerms]:
    """Return the terms by row number, or raise InvalidRowsError."""
    rows = read_table(file, required_columns=REQUIRED_COLUMNS, optional_columns=OPTIONAL_COLUMNS)
    parser = RowParser(rows)
    terms_by_row = {}
    for row in rows:
        if terms := parser.parse_row(row):
            terms_by_row[row.number] = terms
        if len(parser.errors) >= MAX_ERROR_COUNT:
            break
    if parser.errors:
        raise InvalidRowsError(parser.errors)
    return terms_by_row


class RowParser:
    """Cleans cells with the fields of TermsForm. A form instance per row is too slow."""

    def __init__(self, rows: Sequence[Row]) -> None:
        orders = find_date_orders(row.cells[column] for row in rows for column in DATE_COLUMNS)
        self.errors: list[CellError] = []
        self.group_separator = _find_group_separator([row.cells["base_salary"] for row in rows])
        self.normalizers: dict[str, Callable[[str], object]] = {
            "type": _normalize_choice,
            "pay_frequency": _normalize_choice,
            "pay_currency": lambda text: to_match_key(text).upper() or text,
            "email": lambda text: unicodedata.normalize("NFKC", text),
            "start_date": lambda text: text and parse_date(text, orders),
            "end_date": lambda text: text and parse_date(text, orders),
            "annual_leave_days": lambda text: text.replace(",", ".") or DEFAULT_ANNUAL_LEAVE_DAYS,
        }

    def parse_row(self, row: Row) -> ContractTerms | None:
        """Return the terms in `row`, or None after adding its faults to `errors`."""
        values: dict[str, Any] = {}
        for column, text in row.cells.items():
            normalize = self.normalizers.get(column, str)
            try:
                values[column] = TermsForm.base_fields[column].clean(normalize(text))
            except ValidationError as error:
                self._add_error(row, column, error.messages[0])
            except DomainError as error:
                self._add_error(row, column, error.reason)
        if len(values) < len(row.cells):
            return None
        is_number_cell = "base_salary" in row.number_columns
        try:
            return build_terms(
                values, group_separator="," if is_number_cell else self.group_separator
            )
        except DomainError as error:
            self._add_error(row, error.field or "base_salary", error.reason)
            return None

    def _add_error(self, row: Row, column: str, reason: str) -> None:
        value = row.cells[column][:MAX_QUOTED_LENGTH]
        self.errors.append(CellError(row.number, column, value, reason))


def _normalize_choice(text: str) -> str:
    key = to_match_key(text)
    return CHOICE_SYNONYMS.get(key, key)


def _find_group_separator(amounts: Sequence[str]) -> str:
    """Return "." if the amounts that have cents all use a decimal comma, so "3.000" is 3000."""
    decimal_separators = set(re.findall(r"([.,])\d{1,2}(?![\d.,])", "\n".join(amounts)))
    return "." if decimal_separators == {","} else ","
