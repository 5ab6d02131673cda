import io
from datetime import date

import pytest

from fernpay.core.errors import DomainError
from fernpay.core.spreadsheets import MAX_FILE_BYTES, MAX_ROW_COUNT, read_table
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.core.tests.spreadsheets import build_workbook

HEADER = ["full_name", "amount"]


def read_rows(content):
    return read_table(io.BytesIO(content), required_columns=HEADER, optional_columns=["note"])


@pytest.mark.parametrize(
    "text",
    [
        "full_name,amount\nZoë,12\n",
        "\ufefffull_name;amount\r\nZoë;12\r\n",
        "sep=;\nfull_name;amount\nZoë;12",
        "Full Name\tAMOUNT\rZoë\t12\r",
        "Hires, 2027\n\nfull_name,amount\n,\nZoë,12\n,,\n",
        'amount, other, fullName\n12, "a, b", \u00a0Zoe\u0308\u200b \n',
        "full_name,amount\nZoë,12\nfull_name,amount\n",
    ],
)
def test_csv_variants_give_the_same_cells(text):
    rows = read_rows(text.encode())

    assert [row.cells for row in rows] == [{"full_name": "Zoë", "amount": "12", "note": ""}]


def test_row_numbers_match_the_spreadsheet():
    (row,) = read_rows(b"Title\n\nfull_name,amount\n\nAda,1\n")

    assert row.number == 5


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [(0.1 + 0.2, "0.3"), (0.00001, "0.00001"), (3000, "3000"), (date(2027, 3, 1), "2027-03-01")],
)
def test_workbook_values_become_plain_text(value, expected_text):
    (row,) = read_rows(build_workbook([HEADER, ["Ada", value]]))

    assert row.cells["amount"] == expected_text


def test_table_is_found_on_a_later_worksheet():
    (row,) = read_rows(build_workbook([["Read me"]], [HEADER, ["Ada", 1]]))

    assert row.cells["full_name"] == "Ada"


def test_missing_columns_are_named():
    with pytest.raises(DomainError, match=r"missing: amount\."):
        read_rows(b"full_name;salary\nAda;1\n")


@pytest.mark.parametrize(
    ("expected_code", "content"),
    [
        ("missing_columns", b""),
        ("no_rows", b"full_name,amount\n"),
        ("duplicate_column", b"full_name,amount,Amount\nAda,1,2\n"),
        ("misaligned_row", b"full_name,amount\nAda,1,50\n"),
        ("unreadable_file", "full_name,amount\nZoë,1\n".encode("cp1252")),
        ("unreadable_file", build_workbook([HEADER])[:500]),
        ("ambiguous_sheet", build_workbook([HEADER, ["Ada", 1]], [HEADER, ["Bo", 2]])),
        ("too_many_rows", b"full_name,amount\n" + b"Ada,1\n" * (MAX_ROW_COUNT + 1)),
        ("file_too_large", b" " * (MAX_FILE_BYTES + 1)),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_unusable_file_is_refused(expected_code, content):
    with raises_domain_error(expected_code):
        read_rows(content)
