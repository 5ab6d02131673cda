from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone

from fernpay.core.currencies import STABLECOIN_NAMES, USD, get_currencies
from fernpay.core.errors import DomainError
from fernpay.fx.models import FxRate

PAR_CURRENCIES = {USD, *STABLECOIN_NAMES}


def get_fresh_rates() -> QuerySet[FxRate]:
    return FxRate.objects.filter(fetched_at__gte=timezone.now() - settings.FX_RATE_MAX_AGE)


def needs_rate(currency: str) -> bool:
    return currency in get_currencies() and currency not in PAR_CURRENCIES


def find_rate(currency: str) -> Decimal | None:
    """Return the units of `currency` per USD, or None if the rate is missing or stale."""
    if currency in PAR_CURRENCIES:
        return Decimal(1)
    return get_fresh_rates().filter(currency=currency).values_list("rate", flat=True).first()


def get_rate(currency: str) -> Decimal:
    rate = find_rate(currency)
    if rate is None:
        raise DomainError(
            "rate_unavailable",
            f"We don’t have a current exchange rate for {currency}. Please try again later.",
        )
    return rate


def store_rates(*, rates: Mapping[str, Decimal], fetched_at: datetime | None = None) -> None:
    """Store `rates` unchecked. Rates from outside go through `updates.update_rates`."""
    fetched_at = fetched_at or timezone.now()
    FxRate.objects.bulk_create(
        [
            FxRate(currency=currency, rate=rate, fetched_at=fetched_at)
            for currency, rate in rates.items()
        ],
        update_conflicts=True,
        unique_fields=["currency"],
        update_fields=["rate", "fetched_at", "is_expiry_reported"],
    )
