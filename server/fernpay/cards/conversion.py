from decimal import Decimal

from fernpay.core.money import convert_to_usd_cents


def convert_spend_amount(amount_minor: int, *, currency: str, rate: Decimal | None) -> int:
    """Return the USD cents of `amount_minor`: at least 1, so that no payment is free.

    The result is 0 only for an amount of 0, or for a spend declined without a `rate`.
    """
    if rate is None or amount_minor == 0:
        return 0
    return max(convert_to_usd_cents(amount_minor, currency=currency, rate=rate), 1)
