from datetime import date

import pytest

from fernpay.ocr.tests.receipts import read_lines


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-24",
        "2027-03-2414:59",
        "24.03.27",
        "3/24/2027 7:31 PM",
        "24 Mar 2027",
        "24MAR27",
        "March 24th, 2027",
        "24. März 2027",
        "24 de marzo de 2027",
        "2027年 3月24日",
        "令和9年3月24日",
    ],
)
def test_date_is_read_in_any_format(text):
    assert read_lines(text).date.value == date(2027, 3, 24)


@pytest.mark.parametrize(
    ("address", "expected_date"),
    [("Austin, TX 78701", date(2027, 3, 4)), ("London N1 9GU", date(2027, 4, 3))],
)
def test_receipts_country_decides_the_field_order(address, expected_date):
    assert read_lines(address, "03/04/2027", worker_country="JP").date.value == expected_date


def test_ambiguous_date_without_evidence_is_not_confident():
    assert not read_lines("03/04/2027", worker_country="US").date.is_confident


def test_future_reading_is_excluded():
    assert read_lines("05/11/2027", worker_country="GB").date.value == date(2027, 5, 11)


def test_return_deadline_is_not_the_purchase_date():
    assert read_lines("Return before 30/04/2027", "31/03/2027").date.value == date(2027, 3, 31)


def test_item_named_like_a_month_is_not_a_date():
    assert read_lines("2 Mayo 15.00").date.value is None
