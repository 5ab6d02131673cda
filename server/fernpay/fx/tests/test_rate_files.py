from decimal import Decimal
from io import BytesIO

import pytest
from django.core.management import CommandError, call_command

from fernpay.core.errors import DomainError
from fernpay.core.tests.spreadsheets import build_workbook
from fernpay.fx.rate_files import import_rate_file
from fernpay.fx.tests.factories import get_stored_rates

pytestmark = pytest.mark.django_db


def import_rows(*rows):
    return import_rate_file(file=BytesIO("\n".join(["Currency;Rate", *rows]).encode()))


@pytest.mark.parametrize("text", ["1549.5", "1549,5", "1,549.50", "1.549,50", "1 549,5", "1'549.5"])
def test_import_reads_any_number_format(text):
    import_rows(f"ngn;{text}")

    assert get_stored_rates() == {"NGN": Decimal("1549.5")}


@pytest.mark.parametrize(
    ("other_rate", "text", "expected_rate"),
    [
        ("0.92", "1,310", "1310"),
        ("0,92", "1,310", "1.31"),
        ("0,92", "1.310", "1310"),
        ("1", "1.310", "1.31"),
    ],
)
def test_other_rows_decide_an_ambiguous_separator(other_rate, text, expected_rate):
    import_rows(f"IQD;{text}", f"EUR;{other_rate}")

    assert get_stored_rates()["IQD"] == Decimal(expected_rate)


def test_workbook_number_keeps_its_decimal_point_beside_text_with_commas():
    rows = [["currency", "rate"], ["EUR", "0,92"], ["JPY", 151.237]]

    import_rate_file(file=BytesIO(build_workbook(rows)))

    assert get_stored_rates()["JPY"] == Decimal("151.237")


@pytest.mark.parametrize(
    ("row", "expected_text"),
    [
        ("IQD;1,310", "can be read in two ways"),
        ("EUR;", "is not a rate"),
        ("EUR;NaN", "is not a rate"),
        ("EUR;99999999999", "too large"),
        ("Pound sterling;0.79", "not a currency code"),
        ("USD;1.09", "not per US dollar"),
        ("CLP;950", "appears twice"),
    ],
)
def test_invalid_row_refuses_the_whole_file(row, expected_text):
    with pytest.raises(DomainError, match=f"Row 3: .*{expected_text}"):
        import_rows("CLP;948", row)

    assert get_stored_rates() == {}


def test_summary_names_held_and_unused_currencies():
    update = import_rows("USD;1", "EUR;0.92", "GBP;0", "XAU;0.0004")

    assert update.summary == "Updated 1 rate. Held for confirmation: GBP. Not used by Fernpay: XAU."


def test_command_imports_a_file(tmp_path):
    path = tmp_path / "rates.csv"
    path.write_text("currency,rate\nEUR,0.92\n")

    call_command("import_rates", path)

    assert get_stored_rates() == {"EUR": Decimal("0.92")}


def test_command_reports_a_missing_file(tmp_path):
    with pytest.raises(CommandError, match="Cannot read"):
        call_command("import_rates", tmp_path / "missing.csv")
