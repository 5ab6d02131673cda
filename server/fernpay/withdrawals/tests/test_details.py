import pytest

from fernpay.core.errors import DomainError
from fernpay.withdrawals.details import normalize_details, summarize_details
from fernpay.withdrawals.tests.factories import HOLDER

IBAN = "DE75512108001245126199"
EVM_ADDRESS = "0x8C2d509183D9AF5bEe36Daa04Bcd0620D33dC208"
TRON_ADDRESS = "TNkPtSK62Xvxu6mRwqe1d3Fpoc8GtfhkYH"
SOLANA_ADDRESS = "ASC9wv15mympFuc93jgN5gaEXVeN8mM6NYwAxB9Rbrmr"


def normalize_input(destination_type, currency, **details):
    return normalize_details(
        destination_type=destination_type, currency=currency, details=HOLDER | details
    )


def get_invalid_field(destination_type, currency, **details):
    with pytest.raises(DomainError) as error_info:
        normalize_input(destination_type, currency, **details)
    return error_info.value.field


@pytest.mark.parametrize(
    "typed",
    [
        "de75 5121 0800 1245 1261 99",
        "IBAN: DE75-5121-0800-1245-1261-99",
        "\u202aDE75\u00a05121 0800 1245 1261 99\u202c\n",
        "ＤＥ７５512108001245126199",
        "DE٧٥512108001245126199",
    ],
)
def test_iban_is_accepted_as_typed_or_pasted(typed):
    assert normalize_input("bank", "EUR", iban=typed)["iban"] == IBAN


@pytest.mark.parametrize(
    ("currency", "bank_code", "expected"),
    [
        ("GBP", "04-00-04", "040004"),
        ("USD", "021 000 021", "021000021"),
        ("INR", "hdfc0000123", "HDFC0000123"),
        ("USD", "gtbi ng la", "GTBINGLA"),
        ("NGN", "058", "058"),
    ],
)
def test_local_account_keeps_leading_zeros(currency, bank_code, expected):
    details = normalize_input("bank", currency, account_number="0012 3456", bank_code=bank_code)

    assert (details["account_number"], details["bank_code"]) == ("00123456", expected)


@pytest.mark.parametrize(
    ("currency", "details", "expected_field"),
    [
        ("EUR", {}, "iban"),
        ("EUR", {"iban": IBAN[:-1] + "8"}, "iban"),
        ("EUR", {"iban": IBAN, "bank_code": "123"}, "bank_code"),
        ("EUR", {"iban": IBAN, "account_number": "12345678"}, "account_number"),
        ("EUR", {"iban": IBAN, "holder_name": " "}, "holder_name"),
        ("EUR", {"iban": IBAN, "holder_address": None}, "holder_address"),
        ("NGN", {"account_number": "0123456789"}, "bank_code"),
        ("USD", {"account_number": "12345678", "bank_code": "021000022"}, "bank_code"),
        ("GBP", {"account_number": "123456", "bank_code": "040004"}, "account_number"),
    ],
)
def test_invalid_bank_details_name_the_field(currency, details, expected_field):
    assert get_invalid_field("bank", currency, **details) == f"details.{expected_field}"


def test_holder_name_may_be_in_any_script():
    details = normalize_input("wise", "JPY", holder_name="山田　花子", email="hanako@example.com")

    assert details["holder_name"] == "山田 花子"


def test_paypal_keeps_only_lower_case_email():
    assert normalize_input("paypal", "USD", email=" Amara@Example.com ") == {
        "email": "amara@example.com"
    }


def test_invalid_email_is_refused():
    assert get_invalid_field("payoneer", "USD", email="amara@") == "details.email"


@pytest.mark.parametrize(
    ("network", "typed", "expected"),
    [
        ("Ethereum", EVM_ADDRESS.lower(), EVM_ADDRESS),
        ("avalanche", EVM_ADDRESS.upper(), EVM_ADDRESS),
        ("tron", f" {TRON_ADDRESS}\n", TRON_ADDRESS),
        ("solana", SOLANA_ADDRESS, SOLANA_ADDRESS),
    ],
)
def test_crypto_address_is_stored_in_canonical_form(network, typed, expected):
    assert normalize_input("crypto", "USDT", network=network, address=typed)["address"] == expected


@pytest.mark.parametrize(
    ("network", "address"),
    [
        ("ethereum", "0x" + EVM_ADDRESS[2:].swapcase()),
        ("ethereum", EVM_ADDRESS[2:]),
        ("ethereum", EVM_ADDRESS[:-1].lower()),
        ("ethereum", TRON_ADDRESS),
        ("solana", TRON_ADDRESS),
        ("solana", "ウォレット"),
        ("tron", TRON_ADDRESS[:-1] + "1"),
        ("tron", ""),
    ],
)
def test_address_must_match_network(network, address):
    assert (
        get_invalid_field("crypto", "USDT", network=network, address=address) == "details.address"
    )


@pytest.mark.parametrize(
    ("currency", "network"), [("USDC", "tron"), ("USDT", "base"), ("USDT", "")]
)
def test_network_must_carry_currency(currency, network):
    assert get_invalid_field("crypto", currency, network=network) == "details.network"


@pytest.mark.parametrize(
    ("details", "expected"),
    [
        ({"email": "amara@example.com"}, "am•••@example.com"),
        ({"email": "jo@example.com"}, "j•••@example.com"),
        ({"iban": IBAN}, "DE •••• 6199"),
        ({"account_number": "0123454821"}, "•••• 4821"),
        ({"account_number": "4821"}, "•••• 21"),
        ({"network": "base", "address": "0x" + "12" * 20}, "Base · 0x1212•••1212"),
    ],
)
def test_summary_masks_identifier(details, expected):
    assert summarize_details(details) == expected
