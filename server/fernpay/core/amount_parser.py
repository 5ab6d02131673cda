"""Parses an amount as people type and paste it, in any locale."""

import re
import unicodedata
from decimal import Decimal

from babel.numbers import get_currency_symbol

from fernpay.core.currencies import get_digits
from fernpay.core.errors import DomainError

MAX_AMOUNT_MINOR = 10**14
# Groups of three digits, or the Indian grouping with groups of two before the last.
GROUPED_INTEGER = re.compile(r"[1-9]\d{0,2}([., ])(\d{3}\1)*\d{3}|[1-9]\d?,(\d{2},)+\d{3}")
SEPARATOR_TRANSLATION = str.maketrans({"٫": ".", "٬": " ", "'": " ", "’": " "})


def parse_amount(
    text: str, *, currency: str, group_separator: str | None = None, field: str = "amount"
) -> int:
    """Return the non-negative amount in `text` in minor units, or raise DomainError for `field`.

    `group_separator` is the thousands separator of the writer's locale, if it is known. It only
    decides values such as "1,234", which are otherwise refused as ambiguous.
    """
    digits = get_digits(currency)
    number = _strip_currency(_normalize_characters(text), currency)
    if _is_ambiguous(number, digits, group_separator):
        reason = f"“{text}” can be read in two ways. Write it without a thousands separator."
        raise DomainError("ambiguous_amount", reason, field=field)

    integer, fraction = _split_number(number, digits)
    if not re.fullmatch(r"\d{1,30}", integer + fraction):
        reason = f"Enter an amount in {currency}, such as {'1200' if digits == 0 else '12.40'}."
        raise DomainError("invalid_amount", reason, field=field)
    if len(fraction.rstrip("0")) > digits:
        limit = f"at most {digits} decimal places" if digits else "no decimal places"
        raise DomainError("invalid_amount", f"{currency} amounts have {limit}.", field=field)

    amount_minor = int(Decimal(f"0{integer}.{fraction}").scaleb(digits))
    if amount_minor > MAX_AMOUNT_MINOR:
        raise DomainError("invalid_amount", "This amount is too large.", field=field)
    return amount_minor


def _normalize_characters(text: str) -> str:
    normalized = unicodedata.normalize("NFKC", text).translate(SEPARATOR_TRANSLATION)
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in normalized
        if unicodedata.category(character) != "Cf"
    )


def _strip_currency(text: str, currency: str) -> str:
    """Remove the code or symbol of `currency`. That of another currency stays and is refused."""
    symbol = _normalize_characters(get_currency_symbol(currency, locale="en"))
    signs = [character for character in symbol if unicodedata.category(character) == "Sc"]
    labels = [currency, symbol, *(currency[:2] + sign for sign in signs), *signs]
    label = rf"(?:{'|'.join(map(re.escape, labels))}|\s)"
    return re.sub(rf"^{label}+|{label}+$", "", text, flags=re.IGNORECASE)


def _is_ambiguous(number: str, digits: int, group_separator: str | None) -> bool:
    match = re.fullmatch(r"[1-9]\d{0,2}([.,])\d{3}", number)
    if match is None or digits == 0:
        return False
    separator = match[1]
    if digits == 3:
        return separator == (group_separator or ",")
    return separator != group_separator


def _split_number(number: str, digits: int) -> tuple[str, str]:
    """Return the integer and fraction digits. Malformed grouping keeps its separators."""
    integer, fraction = number, ""
    if match := re.fullmatch(r"(.*)([.,])(\d*)", number):
        is_group_separator = match[2] in match[1] or (
            digits < 3 and GROUPED_INTEGER.fullmatch(number)
        )
        if not is_group_separator:
            integer, fraction = match[1], match[3]
    if GROUPED_INTEGER.fullmatch(integer):
        integer = re.sub(r"\D", "", integer)
    return integer, fraction
