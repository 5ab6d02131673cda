"""The currencies that each destination type can receive, and their digits there."""

from decimal import Decimal

from fernpay.core.currencies import STABLECOIN_NAMES, get_currencies, get_digits
from fernpay.core.money import to_decimal
from fernpay.withdrawals.choices import DestinationType

# Currencies of countries under broad US, UK or EU financial sanctions.
SANCTIONED_CURRENCIES = {
    "AFN", "BYN", "CUP", "IRR", "KPW", "MMK", "RUB", "SDG", "SYP", "VED", "VES",
}  # fmt: skip
# ISO 4217 lists these, but they are pegged local issues or have no dependable market rate.
UNTRADED_CURRENCIES = {
    "ERN", "FKP", "GIP", "LBP", "LYD", "SHP", "SOS",
    "SSP", "STN", "SVC", "TMT", "XCG", "YER", "ZWG",
}  # fmt: skip
PAYPAL_CURRENCIES = {
    "AUD", "CAD", "CHF", "CZK", "DKK", "EUR", "GBP", "HKD", "HUF", "ILS",
    "JPY", "MXN", "NOK", "NZD", "PHP", "PLN", "SEK", "SGD", "TWD", "USD",
}  # fmt: skip
PAYPAL_ZERO_DIGIT_CURRENCIES = {"HUF", "JPY", "TWD"}


def get_eligible_currencies(destination_type: str) -> set[str]:
    """Return the currencies that the operator may offer for `destination_type`."""
    if destination_type == DestinationType.CRYPTO:
        return set(STABLECOIN_NAMES)
    if destination_type == DestinationType.PAYPAL:
        return set(PAYPAL_CURRENCIES)
    return set(get_currencies()) - set(STABLECOIN_NAMES)


def get_payout_digits(destination_type: str, currency: str) -> int:
    if destination_type == DestinationType.PAYPAL and currency in PAYPAL_ZERO_DIGIT_CURRENCIES:
        return 0
    return get_digits(currency)


def to_payout_decimal(amount_minor: int, *, destination_type: str, currency: str) -> Decimal:
    """Return `amount_minor` in major units, with the digits that the destination accepts."""
    return round(to_decimal(amount_minor, currency), get_payout_digits(destination_type, currency))
