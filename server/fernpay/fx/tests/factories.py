from decimal import Decimal

from fernpay.fx.services import store_rates


def set_rates(**rates):
    """Store rates given as strings, such as set_rates(EUR="0.92")."""
    store_rates(rates={currency: Decimal(rate) for currency, rate in rates.items()})
