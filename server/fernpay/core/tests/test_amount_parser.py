import pytest
from hypothesis import given
from hypothesis import strategies as st

from fernpay.core.amount_parser import parse_amount
from fernpay.core.currencies import get_currencies
from fernpay.core.money import format_money
from fernpay.core.tests.assertions import raises_domain_error


@pytest.mark.parametrize(
    ("text", "currency", "expected_minor"),
    [
        ("12,40", "USD", 1240),
        ("12.40", "USD", 1240),
        ("1.234,56", "USD", 123456),
        ("$1,234.56", "USD", 123456),
        ("80.60", "USD", 8060),
        ("12.345", "KWD", 12345),
        (" 1\u202f234,5 € ", "EUR", 123450),
        ("1'234.50 chf", "CHF", 123450),
        ("US$ 5", "USD", 500),
        ("1,23,456.78", "INR", 12345678),
        ("1.234.567", "USD", 123456700),
        ("32,640", "JPY", 32640),
        ("60.00", "JPY", 60),
        ("１２．４０", "USD", 1240),
        ("١٢٫٤٠", "USD", 1240),
        (".5", "USD", 50),
        ("12.", "USD", 1200),
    ],
)
def test_parse_amount_reads_any_locale(text, currency, expected_minor):
    assert parse_amount(text, currency=currency) == expected_minor


@pytest.mark.parametrize(
    ("text", "currency"),
    [
        ("60.25", "JPY"),
        ("0.125", "USD"),
        ("", "USD"),
        (".", "USD"),
        ("-5", "USD"),
        ("1e5", "USD"),
        ("12k", "USD"),
        ("€50", "USD"),
        ("1,2,3", "USD"),
        ("12 40", "USD"),
        ("9" * 20, "USD"),
    ],
)
def test_parse_amount_rejects_invalid_input(text, currency):
    with raises_domain_error("invalid_amount"):
        parse_amount(text, currency=currency)


@pytest.mark.parametrize(
    ("text", "currency"), [("1,234", "USD"), ("1.234", "EUR"), ("1,234", "KWD")]
)
def test_parse_amount_rejects_ambiguous_separator(text, currency):
    with raises_domain_error("ambiguous_amount"):
        parse_amount(text, currency=currency)


def test_parse_amount_resolves_ambiguity_with_group_separator():
    assert parse_amount("3,000", currency="USD", group_separator=",") == 300_000


def test_parse_amount_rejects_three_decimals_after_group_separator():
    with raises_domain_error("ambiguous_amount"):
        parse_amount("1.234", currency="KWD", group_separator=".")


@given(st.integers(0, 10**12), st.sampled_from(list(get_currencies())))
def test_parse_amount_inverts_format_money(amount_minor, currency):
    assert parse_amount(format_money(amount_minor, currency), currency=currency) == amount_minor
