"""Arithmetic and formatting of amounts. A `*_minor` value is in the ISO 4217 minor unit."""

import math
from decimal import Decimal
from fractions import Fraction

from babel.numbers import get_currency_symbol

from fernpay.core.currencies import USD, get_digits


def round_half_up(value: Fraction | Decimal | int) -> int:
    """Round to the nearest integer, with ties away from zero."""
    magnitude = math.floor(abs(Fraction(value)) + Fraction(1, 2))
    return -magnitude if value < 0 else magnitude


def to_decimal(amount_minor: int, currency: str = USD) -> Decimal:
    return Decimal(amount_minor).scaleb(-get_digits(currency))


def convert_to_usd_cents(amount_minor: int | Fraction, *, currency: str, rate: Decimal) -> int:
    """Convert at `rate` units of `currency` per USD. Pass a Fraction to round only once."""
    return round_half_up(Fraction(amount_minor) * 100 / 10 ** get_digits(currency) / Fraction(rate))


def format_money(amount_minor: int, currency: str = USD) -> str:
    """Format an amount for English text, such as "$1,234.56" or "NGN 18,500.00"."""
    sign = "−" if amount_minor < 0 else ""
    symbol = get_currency_symbol(currency, locale="en")
    separator = " " if symbol[-1].isalpha() else ""
    return f"{sign}{symbol}{separator}{to_decimal(abs(amount_minor), currency):,}"
