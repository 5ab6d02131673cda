from datetime import date
from decimal import Decimal

from babel.dates import format_interval

from fernpay.core.currencies import USD
from fernpay.core.money import format_money


def format_date_range(start_date: date, end_date: date) -> str:
    """Format a range without repeating its month or year."""
    return format_interval(start_date, end_date, "yMMMMd", locale="en_GB").replace("\u2009", " ")


def format_conversion(amount_minor: int, currency: str, rate: Decimal) -> str:
    """Return text such as "€3,000.00 at 0.92 EUR per USD", or "" for an amount in USD."""
    if currency == USD:
        return ""
    amount = format_money(abs(amount_minor), currency)
    return f"{amount} at {rate.normalize():,f} {currency} per USD"
