from decimal import Decimal

from fernpay.fx.models import FxRate, RateSource
from fernpay.fx.services import store_rates
from fernpay.fx.updates import update_rates


def set_rates(**rates):
    """Store rates given as strings, such as set_rates(EUR="0.92")."""
    store_rates(rates=_to_decimals(rates))


def receive_rates(**rates):
    """Apply rates as if Wise had sent them, so that implausible ones are held."""
    return update_rates(rates=_to_decimals(rates), source=RateSource.WISE)


def get_stored_rates():
    return dict(FxRate.objects.values_list("currency", "rate"))


def _to_decimals(rates):
    return {currency: Decimal(rate) for currency, rate in rates.items()}
