from datetime import date
from decimal import Decimal

from babel.dates import format_interval

from fernpay.contracts.pay_calendar import PayPeriod
from fernpay.core.currencies import USD
from fernpay.core.dates import get_month_end
from fernpay.core.money import format_money


def format_date_range(start_date: date, end_date: date) -> str:
    """Format a range without repeating its month or year."""
    return format_interval(start_date, end_date, "yMMMd", locale="en_GB").replace("\u2009", " ")


def format_period(period: PayPeriod) -> str:
    if period.start_date.day == 1 and period.end_date == get_month_end(period.start_date):
        return f"{period.start_date:%B %Y}"
    return format_date_range(period.start_date, period.end_date)


def format_rate(rate: Decimal, currency: str) -> str:
    return f"{rate.normalize():,f} {currency} per USD"


def format_conversion(amount_minor: int, currency: str, rate: Decimal) -> str:
    """Return text such as "€3,000.00 at 0.92 EUR per USD", or "" for an amount in USD."""
    if currency == USD:
        return ""
    return f"{format_money(abs(amount_minor), currency)} at {format_rate(rate, currency)}"
