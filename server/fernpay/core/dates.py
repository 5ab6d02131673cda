"""Calendar arithmetic. A working day is Monday to Friday."""

import calendar
from datetime import date, timedelta

ONE_DAY = timedelta(days=1)


def is_working_day(day: date) -> bool:
    return day.weekday() < calendar.SATURDAY


def count_working_days(start_date: date, end_date: date) -> int:
    """Count from `start_date` to `end_date` inclusive. An inverted range has no days."""
    week_count, remaining_day_count = divmod(max((end_date - start_date).days + 1, 0), 7)
    remaining_days = (start_date + timedelta(days=offset) for offset in range(remaining_day_count))
    return week_count * 5 + sum(map(is_working_day, remaining_days))


def add_working_days(day: date, day_count: int) -> date:
    for _ in range(day_count):
        day += ONE_DAY
        while not is_working_day(day):
            day += ONE_DAY
    return day


def get_last_working_day(day: date) -> date:
    """Return the last working day on or before `day`."""
    while not is_working_day(day):
        day -= ONE_DAY
    return day


def get_month_end(day: date) -> date:
    return day.replace(day=calendar.monthrange(day.year, day.month)[1])


def format_date(day: date) -> str:
    """Format a date for English text, such as "7 January 2027"."""
    return f"{day.day} {day:%B %Y}"
