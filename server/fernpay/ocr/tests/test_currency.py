import pytest

from fernpay.core.countries import get_country_names
from fernpay.ocr.tests.receipts import read_lines


@pytest.mark.parametrize(
    ("lines", "expected_currency"),
    [
        (["Total | £12.40"], "GBP"),
        (["Total | 12,40 €"], "EUR"),
        (["Valor total | R$ 12,40"], "BRL"),
        (["Austin, TX 78701", "Total | $12.40"], "USD"),
        (["Toronto ON M5V 2T6", "Total | $12.40"], "CAD"),
        (["ABN 12 345 678 901", "Total | $12.40"], "AUD"),
        (["Total | $12.40", "Visa | NZD 12.40"], "NZD"),
        (["Tel +41 44 668 18 00", "Summe | 12.40"], "CHF"),
        (["www.fernkiosk.dk", "Total | 12,40 kr"], "DKK"),
        (["Paragon fiskalny", "Suma | 12,40", "Gotówka | 20,00"], "PLN"),
        (["CGST 2.5% | 5.00", "Total | Rs. 210.00"], "INR"),
        (["ありがとうございます", "合計 | ¥980"], "JPY"),
        (["Total | 250.00 CZK", "Charged to card | 10.40 EUR"], "CZK"),
    ],
)
def test_receipt_evidence_outweighs_the_workers_country(lines, expected_currency):
    assert read_lines(*lines, worker_country="NG").currency.value == expected_currency


def test_workers_country_is_the_last_resort():
    assert read_lines("Total | 1,240.00", worker_country="KE").currency.value == "KES"


def test_total_without_currency_evidence_is_not_confident_in_any_country():
    confidences = [
        read_lines("03/04/27", "Total | 8.00", "Cash | 8.00", worker_country=country).confidence
        for country in get_country_names()
    ]

    assert max(confidences) < 0.6


def test_whole_thousands_exclude_a_currency_with_cents():
    assert read_lines("Gracias", "Total | 45.000").currency.value != "EUR"


def test_item_name_is_not_a_currency_code():
    reading = read_lines("Paper CUP | 0.50", "Total | 0.50", worker_country="GB")

    assert reading.currency.value == "GBP"


@pytest.mark.parametrize(("year", "expected_currency"), [(2025, "BGN"), (2026, "EUR")])
def test_currency_follows_the_date_of_a_changeover(year, expected_currency):
    reading = read_lines("www.example.bg", f"15.01.{year}", "Total | 12,40")

    assert reading.currency.value == expected_currency
