"""Validation and masking of a destination's details."""

import re
import unicodedata
from typing import Any

from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from schwifty import IBAN

from fernpay.core.errors import DomainError
from fernpay.withdrawals.bank_accounts import get_account_format, is_bic
from fernpay.withdrawals.choices import CryptoNetwork, DestinationType
from fernpay.withdrawals.crypto import NETWORKS_BY_CURRENCY, normalize_crypto_address

Details = dict[str, Any]

# Control and format characters, such as the direction marks that banking apps add to copied text.
INVISIBLE_CATEGORIES = {"Cc", "Cf"}
SEPARATOR_PATTERN = re.compile(r"[-\u2010-\u2015./:]")

DETAIL_LABELS: dict[str, dict[str, str]] = {
    DestinationType.BANK: {
        "holder_name": "Account holder",
        "iban": "IBAN",
        "account_number": "Account number",
        "bank_code": "Bank code",
        "line1": "Address line 1",
        "line2": "Address line 2",
        "city": "City",
        "region": "Region",
        "postal_code": "Postal code",
        "country": "Country",
    },
    DestinationType.WISE: {"holder_name": "Account holder", "email": "Email"},
    DestinationType.PAYPAL: {"email": "Email"},
    DestinationType.PAYONEER: {"email": "Email"},
    DestinationType.CRYPTO: {"network": "Network", "address": "Wallet address"},
}


class InvalidDetailError(DomainError):
    def __init__(self, name: str, reason: str) -> None:
        super().__init__("invalid_destination", reason, field=f"details.{name}")


def normalize_details(*, destination_type: str, currency: str, details: Details) -> Details:
    """Return the details that `destination_type` uses, in canonical form."""
    match destination_type:
        case DestinationType.BANK:
            return {
                "holder_name": _normalize_holder_name(details),
                "holder_address": _get_holder_address(details),
                **_normalize_bank_account(details, currency),
            }
        case DestinationType.WISE:
            return {
                "holder_name": _normalize_holder_name(details),
                "email": _normalize_email(details),
            }
        case DestinationType.CRYPTO:
            return _normalize_wallet(details, currency)
        case _:
            return {"email": _normalize_email(details)}


def summarize_details(details: Details) -> str:
    """Return a masked line that lets the owner recognize the destination."""
    if "email" in details:
        local_part, _, domain = details["email"].rpartition("@")
        return f"{local_part[: min(2, len(local_part) - 1)]}•••@{domain}"
    if "network" in details:
        address = details["address"]
        return f"{CryptoNetwork(details['network']).label} · {address[:6]}•••{address[-4:]}"
    if "iban" in details:
        return f"{details['iban'][:2]} •••• {details['iban'][-4:]}"
    account_number = details["account_number"]
    return f"•••• {account_number[-min(4, len(account_number) // 2) :]}"


def label_details(destination_type: str, details: Details) -> dict[str, str]:
    """Return the unmasked details by label. Destinations of one type have the same labels."""
    values = details | details.get("holder_address", {})
    return {label: values.get(name, "") for name, label in DETAIL_LABELS[destination_type].items()}


def _normalize_holder_name(details: Details) -> str:
    holder_name = " ".join(details.get("holder_name", "").split())
    if not holder_name:
        raise InvalidDetailError("holder_name", "Enter the name on the account.")
    return holder_name


def _get_holder_address(details: Details) -> dict[str, str]:
    if not details.get("holder_address"):
        raise InvalidDetailError("holder_address", "Enter the account holder’s address.")
    return dict(details["holder_address"])


def _normalize_email(details: Details) -> str:
    email = _remove_spacing(details.get("email", "")).lower()
    try:
        validate_email(email)
    except ValidationError as error:
        raise InvalidDetailError("email", "Enter a valid email address.") from error
    return email


def _normalize_bank_account(details: Details, currency: str) -> Details:
    iban, account_number, bank_code = (
        SEPARATOR_PATTERN.sub("", _remove_spacing(details.get(name, ""))).upper()
        for name in ("iban", "account_number", "bank_code")
    )
    if iban and account_number:
        raise InvalidDetailError("account_number", "Enter an IBAN or an account number, not both.")
    if iban:
        return _check_iban(iban.removeprefix("IBAN"), bank_code)
    if account_number or bank_code:
        return _check_local_account(account_number, bank_code, currency)
    raise InvalidDetailError("iban", "Enter an IBAN, or an account number and bank code.")


def _check_iban(iban: str, bank_code: str) -> Details:
    if not (iban.isascii() and IBAN(iban, allow_invalid=True).is_valid):
        raise InvalidDetailError("iban", "This IBAN isn’t valid. Check it for a typo.")
    if not bank_code:
        return {"iban": iban}
    if not is_bic(bank_code):
        raise InvalidDetailError("bank_code", "Enter a valid SWIFT code, or leave this empty.")
    return {"iban": iban, "bank_code": bank_code}


def _check_local_account(account_number: str, bank_code: str, currency: str) -> Details:
    account_format = get_account_format(currency=currency, bank_code=bank_code)
    if not account_format.matches_bank_code(bank_code):
        raise InvalidDetailError(
            "bank_code", f"Enter {account_format.bank_code_description}, or a SWIFT code."
        )
    if not re.fullmatch(account_format.account_number_pattern, account_number):
        raise InvalidDetailError(
            "account_number", "This account number isn’t valid. Check it for a typo."
        )
    return {"account_number": account_number, "bank_code": bank_code}


def _normalize_wallet(details: Details, currency: str) -> Details:
    network = details.get("network", "").strip().lower()
    if network not in NETWORKS_BY_CURRENCY[currency]:
        raise InvalidDetailError("network", f"Choose a network that carries {currency}.")
    try:
        address = normalize_crypto_address(_remove_spacing(details.get("address", "")), network)
    except ValueError as error:
        raise InvalidDetailError(
            "address",
            f"This isn’t a valid {CryptoNetwork(network).label} address. "
            "Copy it again from your wallet.",
        ) from error
    return {"network": network, "address": address}


def _remove_spacing(text: str) -> str:
    """Drop spaces and invisible characters, and convert digits of any script to ASCII."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", text)
        if not character.isspace() and unicodedata.category(character) not in INVISIBLE_CATEGORIES
    )
