"""Maps a bank destination to a Wise recipient account."""

from typing import Any

from django.conf import settings

from fernpay.withdrawals.bank_accounts import is_bic
from fernpay.withdrawals.details import Details
from fernpay.withdrawals.providers.base import UnsupportedRouteError

# Wise's account type, and its name for the bank code. Its other local routes need fields that a
# destination does not have, such as a tax number or the kind of account.
LOCAL_ROUTES = {
    "AUD": ("australian", "bsbCode"),
    "GBP": ("sort_code", "sortCode"),
    "INR": ("indian", "ifscCode"),
}


def build_recipient_account(*, details: Details, currency: str) -> dict[str, Any]:
    """Return the body of POST /accounts."""
    account_type, account_fields = _get_route(details, currency)
    return {
        "profile": int(settings.WISE_PROFILE_ID),
        "currency": currency,
        "type": account_type,
        "accountHolderName": details["holder_name"],
        "ownedByCustomer": False,
        "details": {
            "legalType": "PRIVATE",
            "address": _build_address(details["holder_address"]),
            **account_fields,
        },
    }


def _get_route(details: Details, currency: str) -> tuple[str, dict[str, str]]:
    if "iban" in details:
        return "iban", {"IBAN": details["iban"]}
    if currency not in LOCAL_ROUTES or is_bic(details["bank_code"]):
        raise UnsupportedRouteError(f"Wise needs more details for this {currency} account.")
    account_type, bank_code_name = LOCAL_ROUTES[currency]
    return account_type, {
        "accountNumber": details["account_number"],
        bank_code_name: details["bank_code"],
    }


def _build_address(address: dict[str, str]) -> dict[str, str]:
    fields = {
        "firstLine": ", ".join(filter(None, [address["line1"], address["line2"]])),
        "city": address["city"],
        "state": address["region"],
        "postCode": address["postal_code"],
        "country": address["country"],
    }
    return {name: value for name, value in fields.items() if value}
