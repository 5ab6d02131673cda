from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fernpay.ocr.tests.receipts import read_lines


@pytest.mark.parametrize(
    ("line", "expected_amount"),
    [
        ("Total | $1,234.56", "1234.56"),
        ("Summe | 1.234,56 €", "1234.56"),
        ("Total TTC | 1 234,56", "1234.56"),
        ("Total CHF | 1'234.50", "1234.50"),
        ("Grand Total | ₹1,23,456.00", "123456"),
        ("Att betala | 146:-", "146"),
        ("合 計 | ¥2,180", "2180"),
        ("Total | 3.000 EUR", "3000"),
        ("Total | 3.000 KWD", "3"),
        ("Total (3 items) | 7", "7"),
        ("12/06/26 20:57 Total | 4.80", "4.80"),
        ("Total qty: 12 | Total: 9.50", "9.50"),
    ],
)
def test_total_is_read_in_any_format(line, expected_amount):
    assert read_lines(line).amount.value == Decimal(expected_amount)


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param(["Total | 21.50", "Cash | 50.00", "Change | 28.50"], id="cash"),
        pytest.param(["Xq | 21.50", "Cash | 50.00", "Change | 28.50"], id="illegible label"),
        pytest.param(["Subtotal | 20.00", "Tax | 1.50", "Xq | 21.50"], id="subtotal plus tax"),
        pytest.param(["Total | 18.00", "Tip | 3.50", "Total | 21.50"], id="tip"),
        pytest.param(["Total | 25.00", "Discount | -3.50", "Total | 21.50"], id="discount"),
        pytest.param(["Total | 21.52", "Rounding | -0.02", "Total | 21.50"], id="rounding"),
        pytest.param(["Total | 21.50", "Total savings | 30.00", "Total VAT | 3.58"], id="savings"),
        pytest.param(["Totaal | 21,50", "Totaal | 19,72 | 1,78"], id="tax table"),
        pytest.param(["Lamp | 30.00", "AMOUNT DUE", "21.50"], id="price below its label"),
        pytest.param(["Lamp | 30.00", "T0TAI | 21.50"], id="misread label"),
    ],
)
def test_total_is_chosen_among_other_prices(lines):
    assert read_lines(*lines).amount.value == Decimal("21.50")


def test_total_confirmed_by_arithmetic_is_confident():
    assert read_lines("Total | 8.00 EUR", "Cash | 10.00", "Change | 2.00").confidence >= 0.6


def test_conflicting_totals_are_not_confident():
    assert read_lines("Total | 8.00 EUR", "Total | 3.00 EUR").confidence < 0.6


@given(st.lists(st.text("0123456789.,:/- |$€年月Totalcashjan", min_size=1), max_size=8))
def test_any_text_gives_a_confidence_from_0_to_1(lines):
    assert 0 <= read_lines(*lines).confidence <= 1
