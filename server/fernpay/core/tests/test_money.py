from decimal import Decimal
from fractions import Fraction

import pytest

from fernpay.core.currencies import get_digits
from fernpay.core.money import convert_to_usd_cents, format_money, round_half_up


@pytest.mark.parametrize(
    ("value", "expected"),
    [(Fraction(1, 2), 1), (Fraction(5, 2), 3), (Decimal("2.49"), 2), (Fraction(-5, 2), -3)],
)
def test_round_half_up_rounds_ties_away_from_zero(value, expected):
    assert round_half_up(value) == expected


@pytest.mark.parametrize(
    ("amount_minor", "currency", "rate", "expected_cents"),
    [
        (1240, "GBP", "0.79", 1570),
        (300_000, "EUR", "0.92", 326_087),
        (15124, "JPY", "151.24", 10_000),
    ],
)
def test_convert_to_usd_cents_divides_by_rate(amount_minor, currency, rate, expected_cents):
    assert (
        convert_to_usd_cents(amount_minor, currency=currency, rate=Decimal(rate)) == expected_cents
    )


@pytest.mark.parametrize(
    ("currency", "expected"), [("JPY", 0), ("HUF", 2), ("IQD", 3), ("USDT", 2)]
)
def test_get_digits_follows_iso_4217(currency, expected):
    assert get_digits(currency) == expected


@pytest.mark.parametrize(
    ("amount_minor", "currency", "expected"),
    [
        (123456, "USD", "$1,234.56"),
        (0, "USD", "$0.00"),
        (-5, "EUR", "−€0.05"),
        (12345, "KWD", "KWD 12.345"),
    ],
)
def test_format_money_uses_iso_digits(amount_minor, currency, expected):
    assert format_money(amount_minor, currency) == expected
