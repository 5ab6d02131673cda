from datetime import date

import pytest

from fernpay.contracts.pay_calendar import PayPeriod, get_next_payday, get_pay_period
from fernpay.contracts.tests.factories import ContractFactory


@pytest.mark.parametrize(
    ("frequency", "day", "expected"),
    [
        ("monthly", date(2027, 2, 10), PayPeriod(date(2027, 2, 1), date(2027, 2, 28))),
        ("biweekly", date(2027, 1, 18), PayPeriod(date(2027, 1, 18), date(2027, 1, 31))),
        ("weekly", date(2027, 1, 3), PayPeriod(date(2026, 12, 28), date(2027, 1, 3))),
    ],
)
def test_period_counts_from_anchor_date(frequency, day, expected):
    assert get_pay_period(day=day, frequency=frequency, anchor_date=date(2027, 1, 4)) == expected


@pytest.mark.parametrize(
    ("today", "expected"),
    [(date(2027, 1, 29), date(2027, 1, 29)), (date(2027, 1, 30), date(2027, 2, 26))],
)
def test_next_payday_is_last_working_day_of_period(db, today, expected):
    assert get_next_payday(contract=ContractFactory(), today=today) == expected
