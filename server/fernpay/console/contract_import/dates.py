"""Reads dates as spreadsheets spell them. It never guesses between day and month."""

import re
from collections.abc import Iterable
from datetime import date, timedelta
from enum import Enum, auto
from functools import lru_cache

from fernpay.core.dates import format_date
from fernpay.core.errors import DomainError

MONTH_NAME_LANGUAGES = ["en", "de", "es", "fr", "it", "nl", "pt"]
MAX_DATE_LENGTH = 50
SERIAL_EPOCH = date(1899, 12, 30)

TIME_SUFFIX = re.compile(
    r"[T, ]+\d{1,2}:\d{2}(:[\d.]+)? ?([AP]M|Z|UTC|[+-][\d:]+)?$", re.IGNORECASE
)
SERIAL_NUMBER = re.compile(r"(\d{5})([.,]\d+)?")
YEAR_FIRST = re.compile(r"(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})[.日]?")
YEAR_LAST = re.compile(r"(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})")


class DateOrder(Enum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


def find_date_orders(texts: Iterable[str]) -> frozenset[DateOrder]:
    """Return the orders that `texts` prove: "25/03/2027" can only have the day first."""
    orders = set()
    for text in set(texts):
        if match := YEAR_LAST.fullmatch(_remove_time(text)):
            if int(match[1]) > 12 >= int(match[2]):
                orders.add(DateOrder.DAY_FIRST)
            if int(match[2]) > 12 >= int(match[1]):
                orders.add(DateOrder.MONTH_FIRST)
    return frozenset(orders)


@lru_cache(maxsize=4096)
def parse_date(text: str, orders: frozenset[DateOrder]) -> date:
    """Parse one cell. `orders` is the result of `find_date_orders` for the whole file."""
    text = _remove_time(text)
    try:
        if match := YEAR_FIRST.fullmatch(text):
            return date(int(match[1]), int(match[2]), int(match[3]))
        if match := YEAR_LAST.fullmatch(text):
            return _parse_year_last(match, orders)
        if match := SERIAL_NUMBER.fullmatch(text):
            return SERIAL_EPOCH + timedelta(days=int(match[1]))
        if any(map(str.isalpha, text)):
            return _parse_with_month_name(text)
        return date.fromisoformat(text)
    except ValueError as error:
        raise DomainError("invalid_date", "Enter a date such as 2027-03-15.") from error


def _remove_time(text: str) -> str:
    return TIME_SUFFIX.sub("", text[:MAX_DATE_LENGTH])


def _parse_year_last(match: re.Match[str], orders: frozenset[DateOrder]) -> date:
    first, second, year = map(int, match.groups())
    if len(match[3]) == 2:
        year += 2000 if year < 70 else 1900
    # Every locale that separates with points puts the day first.
    is_day_first = orders == {DateOrder.DAY_FIRST} or (not orders and "." in match[0])
    if first > 12 or first == second or (is_day_first and second <= 12):
        return date(year, second, first)
    if second > 12 or orders == {DateOrder.MONTH_FIRST}:
        return date(year, first, second)
    raise DomainError(
        "ambiguous_date",
        f"This can be {format_date(date(year, second, first))} or "
        f"{format_date(date(year, first, second))}: the file doesn’t show whether the day or the "
        "month comes first. Write it as YYYY-MM-DD.",
    )


def _parse_with_month_name(text: str) -> date:
    import dateparser  # Imported on first use, because it is slow to load.

    parsed = dateparser.parse(
        text,
        languages=MONTH_NAME_LANGUAGES,
        settings={"DATE_ORDER": "DMY", "PARSERS": ["absolute-time"], "STRICT_PARSING": True},
    )
    # Beside a weekday name, dateparser would guess the order of a numeric date.
    if parsed is None or YEAR_LAST.search(text):
        raise ValueError(f"text is not a date with a month name: {text!r}")
    return date(parsed.year, parsed.month, parsed.day)
