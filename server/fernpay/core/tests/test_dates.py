from datetime import date, timedelta

from hypothesis import given
from hypothesis import strategies as st

from fernpay.core.dates import add_working_days, count_working_days


@given(st.dates(date(2020, 1, 1), date(2040, 1, 1)), st.integers(-5, 400))
def test_count_working_days_equals_enumeration(start_date, day_count):
    days = [start_date + timedelta(days=offset) for offset in range(day_count)]
    end_date = start_date + timedelta(days=day_count - 1)

    assert count_working_days(start_date, end_date) == sum(day.isoweekday() <= 5 for day in days)


def test_add_working_days_skips_weekend():
    friday = date(2027, 1, 8)

    assert add_working_days(friday, 1) == date(2027, 1, 11)
