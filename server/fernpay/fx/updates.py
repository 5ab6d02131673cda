"""Applies incoming rates, holding the implausible ones for the operator."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal

from django.conf import settings
from django.db.transaction import atomic
from django.template.defaultfilters import pluralize
from django.utils import timezone

from fernpay.core.errors import DomainError
from fernpay.fx.models import RATE_DECIMAL_PLACES, FxRate, HeldRate, RateSource
from fernpay.fx.services import needs_rate, store_rates
from fernpay.notifications.services import alert_operator

MAX_RATE_CHANGE = Decimal("0.2")


@dataclass(frozen=True)
class RateUpdate:
    stored_currencies: list[str]
    held_currencies: list[str]
    ignored_currencies: list[str]

    @property
    def summary(self) -> str:
        stored_count = len(self.stored_currencies)
        sentences = [f"Updated {stored_count} rate{pluralize(stored_count)}."]
        if self.held_currencies:
            sentences.append(f"Held for confirmation: {', '.join(self.held_currencies)}.")
        if self.ignored_currencies:
            sentences.append(f"Not used by Fernpay: {', '.join(self.ignored_currencies)}.")
        return " ".join(sentences)


@atomic
def update_rates(*, rates: Mapping[str, Decimal], source: RateSource) -> RateUpdate:
    """Store or hold each of `rates`. A plausible rate replaces an earlier hold."""
    previous_rates = _lock_rates()
    used_rates = {
        currency: round(rate, RATE_DECIMAL_PLACES)
        for currency, rate in sorted(rates.items())
        if needs_rate(currency)
    }
    plausible_rates, held_rates = {}, []
    for currency, rate in used_rates.items():
        previous_rate = previous_rates.get(currency)
        if _is_plausible(rate, previous_rate):
            plausible_rates[currency] = rate
        else:
            held_rates.append(
                HeldRate(
                    currency=currency,
                    rate=rate,
                    previous_rate=previous_rate,
                    source=source,
                    fetched_at=timezone.now(),
                )
            )
    store_rates(rates=plausible_rates)
    HeldRate.objects.filter(currency__in=plausible_rates).delete()
    _hold_rates(held_rates)
    return RateUpdate(
        stored_currencies=list(plausible_rates),
        held_currencies=[held_rate.currency for held_rate in held_rates],
        ignored_currencies=sorted(rates.keys() - used_rates.keys()),
    )


@atomic
def confirm_held_rate(*, currency: str, expected_rate: Decimal) -> None:
    """Start using the held rate, if it is still the `expected_rate` that the operator saw."""
    _lock_rates()
    held_rate = HeldRate.objects.filter(currency=currency, rate=expected_rate).first()
    if held_rate is None:
        raise DomainError("held_rate_changed", "A newer rate has arrived. Go back and review it.")
    if held_rate.rate <= 0:
        raise DomainError("rate_not_positive", "A rate must be above zero. Discard this one.")
    if held_rate.fetched_at < timezone.now() - settings.FX_RATE_MAX_AGE:
        raise DomainError("held_rate_stale", "This rate is too old to use. Import a current one.")
    store_rates(rates={currency: held_rate.rate}, fetched_at=held_rate.fetched_at)
    held_rate.delete()


def discard_held_rate(*, currency: str) -> None:
    HeldRate.objects.filter(currency=currency).delete()


def _lock_rates() -> dict[str, Decimal]:
    rates = FxRate.objects.order_by("currency").select_for_update()
    return dict(rates.values_list("currency", "rate"))


def _is_plausible(rate: Decimal, previous_rate: Decimal | None) -> bool:
    if previous_rate is None:
        return rate > 0
    return abs(rate - previous_rate) <= previous_rate * MAX_RATE_CHANGE


def _hold_rates(held_rates: list[HeldRate]) -> None:
    """Save `held_rates`, and alert the operator to the currencies that were not yet held."""
    already_held = set(HeldRate.objects.values_list("currency", flat=True))
    HeldRate.objects.bulk_create(
        held_rates,
        update_conflicts=True,
        unique_fields=["currency"],
        update_fields=["rate", "previous_rate", "source", "fetched_at"],
    )
    if currencies := [row.currency for row in held_rates if row.currency not in already_held]:
        alert_operator(
            subject="Exchange rates need your confirmation",
            body=(
                f"New rates for {', '.join(currencies)} are not positive or have moved by more "
                f"than {MAX_RATE_CHANGE:.0%}. Confirm or discard each in Held rates."
            ),
        )
