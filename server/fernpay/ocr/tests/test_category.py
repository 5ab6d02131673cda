import pytest

from fernpay.ocr.tests.receipts import read_lines


@pytest.mark.parametrize(
    ("lines", "expected_category"),
    [
        (["Tilia", "Cappuccino | 3.90"], "meals"),
        (["Hotel Tilia", "Breakfast | 14.00"], "travel"),
        (["Tilia", "USB cable | 9.00"], "equipment"),
        (["Tilia", "Pro plan subscription | 20.00"], "software"),
        (["Tilia", "Stamps | 2.00"], "other"),
    ],
)
def test_category_follows_the_merchant_and_items(lines, expected_category):
    assert read_lines(*lines).category.value == expected_category
