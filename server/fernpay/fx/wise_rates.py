from decimal import Decimal

from fernpay.core.currencies import USD
from fernpay.fx.models import MAX_RATE, RateSource
from fernpay.fx.updates import RateUpdate, update_rates
from fernpay.fx.wise import send_wise_request


def load_wise_rates() -> RateUpdate:
    """Apply Wise's mid-market rates, or raise `requests.RequestException`."""
    response = send_wise_request("GET", "/rates", params={"source": USD})
    response.raise_for_status()
    rates = {
        entry["target"]: entry["rate"]
        for entry in response.json(parse_float=Decimal, parse_int=Decimal)
        # An entry without a usable number must not block the other currencies.
        if entry["source"] == USD
        and isinstance(entry["rate"], Decimal)
        and abs(entry["rate"]) <= MAX_RATE
    }
    return update_rates(rates=rates, source=RateSource.WISE)
