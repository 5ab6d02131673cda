from datetime import date

import pytest

from fernpay.console.contract_import.dates import find_date_orders, parse_date
from fernpay.core.tests.assertions import raises_domain_error


def parse_in_file(text, *other_texts):
    return parse_date(text, find_date_orders([text, *other_texts]))


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-04",
        "2027/3/4",
        "20270304",
        "2027-03-04T23:30:00-08:00",
        "2027年3月4日",
        "04.03.2027",
        "4.3.27",
        "4 March 2027",
        "Mar 4, 2027",
        "04-Mar-27",
        "Thursday, March 4th, 2027",
        "4. März 2027",
        "46450",
    ],
)
def test_spellings_give_the_same_date(text):
    assert parse_in_file(text) == date(2027, 3, 4)


@pytest.mark.parametrize(
    ("other_text", "expected_date"),
    [("25/03/2027", date(2027, 3, 4)), ("3/25/2027 12:00 AM", date(2027, 4, 3))],
)
def test_another_date_in_the_file_decides_the_order(other_text, expected_date):
    assert parse_in_file("04/03/2027", other_text) == expected_date


@pytest.mark.parametrize("other_texts", [[], ["25/03/2027", "03/25/2027"]])
def test_undecided_order_is_refused(other_texts):
    with raises_domain_error("ambiguous_date"):
        parse_in_file("04/03/2027", *other_texts)


@pytest.mark.parametrize(
    "text", ["2027-02-30", "31/31/2027", "March 2027", "tomorrow", "2027", "Thu 03/04/2027"]
)
def test_invalid_or_partial_date_is_refused(text):
    with raises_domain_error("invalid_date"):
        parse_in_file(text)
