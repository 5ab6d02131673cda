"""Formats of bank accounts that are identified without an IBAN."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from schwifty import BIC
from stdnum.us import rtn


@dataclass(frozen=True)
class AccountFormat:
    matches_bank_code: Callable[[str], object]
    bank_code_description: str
    account_number_pattern: str = r"[A-Z0-9]{4,34}"


GENERIC_FORMAT = AccountFormat(re.compile(r"[A-Z0-9]{2,15}").fullmatch, "your bank’s code")
LOCAL_FORMATS = {
    "AUD": AccountFormat(re.compile(r"[0-9]{6}").fullmatch, "a 6-digit BSB", r"[0-9]{4,10}"),
    "GBP": AccountFormat(re.compile(r"[0-9]{6}").fullmatch, "a 6-digit sort code", r"[0-9]{8}"),
    "INR": AccountFormat(re.compile(r"[A-Z]{4}0[A-Z0-9]{6}").fullmatch, "an 11-character IFSC"),
    "USD": AccountFormat(rtn.is_valid, "a valid 9-digit routing number", r"[A-Z0-9]{4,17}"),
}


def is_bic(bank_code: str) -> bool:
    return bool(BIC(bank_code, allow_invalid=True).is_valid)


def get_account_format(*, currency: str, bank_code: str) -> AccountFormat:
    """Return the local format of `currency`, unless a BIC says that the bank may be anywhere."""
    return GENERIC_FORMAT if is_bic(bank_code) else LOCAL_FORMATS.get(currency, GENERIC_FORMAT)
