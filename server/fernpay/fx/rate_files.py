"""Imports rates from a table with the columns "currency" and "rate", in units per US dollar."""

import re
import unicodedata
from decimal import Decimal
from typing import IO

from fernpay.core.currencies import USD
from fernpay.core.spreadsheets import Row, SpreadsheetError, read_table
from fernpay.fx.models import MAX_RATE, RateSource
from fernpay.fx.updates import RateUpdate, update_rates

NUMBER_BY_DECIMAL_SEPARATOR = {
    ".": re.compile(r"([+-]?(?:\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+))(?:\.(\d+))?(?<=\d)"),
    ",": re.compile(r"([+-]?(?:\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+))(?:,(\d+))?(?<=\d)"),
}


def import_rate_file(*, file: IO[bytes]) -> RateUpdate:
    """Apply the rates in a CSV or XLSX `file`. One invalid row refuses the whole file."""
    rows = read_table(file, required_columns=["currency", "rate"])
    decimal_separators = _find_decimal_separators(rows)
    rates: dict[str, Decimal] = {}
    for row in rows:
        currency, rate = _parse_currency(row), _parse_rate(row, decimal_separators)
        if currency == USD:
            if rate != 1:
                raise _build_error(row, f"USD is {rate}, so these rates are not per US dollar.")
        elif rates.setdefault(currency, rate) != rate:
            raise _build_error(row, f"{currency} appears twice, with different rates.")
    return update_rates(rates=rates, source=RateSource.FILE)


def _parse_currency(row: Row) -> str:
    currency = unicodedata.normalize("NFKC", row.cells["currency"]).upper()
    if not re.fullmatch(r"[A-Z]{3,4}", currency):
        raise _build_error(row, f"“{row.cells['currency']}” is not a currency code, such as EUR.")
    return currency


def _parse_rate(row: Row, decimal_separators: set[str]) -> Decimal:
    text, readings = row.cells["rate"], _list_readings(row)
    if not readings:
        raise _build_error(row, f"“{text}” is not a rate. Write a plain number, such as 0.92.")
    rates = set(readings.values())
    if len(rates) > 1:
        # Without evidence from other rows, only a point is taken as the decimal separator.
        default_separators = {"."} if "." in text else set()
        rates = {readings[separator] for separator in decimal_separators or default_separators}
    if len(rates) != 1:
        raise _build_error(
            row, f"“{text}” can be read in two ways. Write it with four decimal places."
        )
    [rate] = rates
    if abs(rate) > MAX_RATE:
        raise _build_error(row, f"“{text}” is too large for a rate.")
    return rate


def _list_readings(row: Row) -> dict[str, Decimal]:
    """Return the row's rate under each decimal separator with which it is a valid number."""
    if "rate" in row.number_columns:
        return dict.fromkeys(NUMBER_BY_DECIMAL_SEPARATOR, Decimal(row.cells["rate"]))
    text = unicodedata.normalize("NFKC", row.cells["rate"])
    return {
        separator: Decimal(re.sub(r"[^\d-]", "", match[1]) + "." + (match[2] or ""))
        for separator, pattern in NUMBER_BY_DECIMAL_SEPARATOR.items()
        if (match := pattern.fullmatch(text))
    }


def _find_decimal_separators(rows: list[Row]) -> set[str]:
    """Return the separators of the rates that can be read in only one way, such as "0,92"."""
    return {
        separator
        for readings in map(_list_readings, rows)
        if len(readings) == 1
        for separator in readings
    }


def _build_error(row: Row, reason: str) -> SpreadsheetError:
    return SpreadsheetError("invalid_row", f"Row {row.number}: {reason}")
