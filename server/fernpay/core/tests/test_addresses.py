import pytest

from fernpay.core.addresses import AddressSerializer, normalize_postal_code


@pytest.mark.parametrize(
    ("typed", "country", "expected"),
    [
        ("sw1a 1aa", "GB", "SW1A 1AA"),
        ("1000001", "PT", "1000-001"),
        (" 10 115 ", "DE", "10115"),
        ("ABC", "DE", None),
    ],
)
def test_normalize_postal_code_accepts_any_case_and_spacing(typed, country, expected):
    assert normalize_postal_code(typed, country) == expected


def test_address_requires_the_fields_of_its_country():
    serializer = AddressSerializer(data={"line1": "1 Main St", "city": "Austin", "country": "us"})

    assert not serializer.is_valid()
    assert set(serializer.errors) == {"region", "postal_code"}


def test_address_accepts_any_script_without_postal_code():
    address = {"line1": "شارع الشيخ زايد", "city": "دبي", "region": "دبي", "country": "AE"}

    assert AddressSerializer(data=address).is_valid()
