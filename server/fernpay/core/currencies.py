from dataclasses import dataclass
from functools import cache

import iso4217
from babel.numbers import get_currency_name

USD = "USD"
STABLECOIN_NAMES = {"USDC": "USD Coin", "USDT": "Tether"}
STABLECOIN_DIGITS = 2
# ISO 4217 also lists these funds and accounting units, in which nobody is paid.
FUND_CODES = {"BOV", "CHE", "CHW", "CLF", "COU", "MXV", "USN", "UYI", "UYW", "XAD"}


@dataclass(frozen=True)
class Currency:
    code: str
    name: str
    digits: int
    is_stablecoin: bool = False


@cache
def get_currencies() -> dict[str, Currency]:
    """Return the currencies by code. `digits` follows ISO 4217, which CLDR does not."""
    currencies = [
        Currency(entry.code, get_currency_name(entry.code, locale="en"), entry.exponent)
        for entry in iso4217.Currency
        if entry.exponent is not None and entry.code not in FUND_CODES
    ] + [
        Currency(code, name, STABLECOIN_DIGITS, is_stablecoin=True)
        for code, name in STABLECOIN_NAMES.items()
    ]
    return {currency.code: currency for currency in sorted(currencies, key=lambda item: item.code)}


def get_digits(currency: str) -> int:
    return get_currencies()[currency].digits
