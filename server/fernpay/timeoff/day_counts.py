from datetime import date
from decimal import Decimal

from fernpay.core.dates import count_working_days

HALF_DAY = Decimal("0.5")


def count_leave_days(start_date: date, end_date: date, *, half_day: bool) -> Decimal:
    return count_working_days(start_date, end_date) * (HALF_DAY if half_day else Decimal(1))


def count_days_by_year(start_date: date, end_date: date, *, half_day: bool) -> dict[int, Decimal]:
    """Return the days of leave that the range charges to each calendar year."""
    days_by_year = {}
    for year in range(start_date.year, end_date.year + 1):
        first_day = max(start_date, date(year, 1, 1))
        last_day = min(end_date, date(year, 12, 31))
        if days := count_leave_days(first_day, last_day, half_day=half_day):
            days_by_year[year] = days
    return days_by_year


def format_days(days: Decimal) -> str:
    """Format a count for English text, such as "1 day" or "2.5 days"."""
    return f"{days.normalize():f} {'day' if days == 1 else 'days'}"
