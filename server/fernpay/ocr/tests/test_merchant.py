import pytest

from fernpay.ocr.tests.receipts import read_lines


@pytest.mark.parametrize(
    ("header", "expected_name"),
    [
        (["Café Lumen", "14 Fern Street"], "Café Lumen"),
        (["TAX INVOICE", "Table 4", "** Moss & Stone **"], "Moss & Stone"),
        (["Welcome to Harbor Deli!"], "Harbor Deli"),
        (["Harbor Deli #204"], "Harbor Deli"),
        (["paid by sam", "TILIA PAPER LTD (0482211)"], "TILIA PAPER LTD"),
        (["NORTH QUAY", "SUPPLIES LTD"], "NORTH QUAY SUPPLIES LTD"),
        (["Tilia Riverside", "www.tilia.example"], "Tilia"),
        (["ΦOYPNOΣ NIKH"], "ΦΟΥΡΝΟΣ ΝΙΚΗ"),
    ],
)
def test_merchant_is_read_from_the_header(header, expected_name):
    assert read_lines(*header, "Soup | 4.00", "Total | 4.00").merchant.value == expected_name


def test_name_and_price_on_one_line_are_separated():
    assert read_lines("Café Lumen, 12.40 GBP").merchant.value == "Café Lumen"


def test_item_is_not_a_merchant():
    reading = read_lines("Soup | 4.00", "Bread | 1.00", "Total | 5.00", "Cash | 5.00")

    assert reading.merchant.value is None
