"""Warns the operator before rates go stale."""

from datetime import datetime

from django.conf import settings
from django.db.models import QuerySet
from django.db.transaction import atomic
from django.utils import timezone

from fernpay.core.dates import format_date
from fernpay.fx.models import FxRate
from fernpay.notifications.services import alert_operator

# With the default limit of 24 hours, this leaves 6 hours to act.
WARNING_AGE_FRACTION = 0.75
LISTED_CURRENCY_COUNT = 5


def get_expiry_time(rate: FxRate) -> datetime:
    return rate.fetched_at + settings.FX_RATE_MAX_AGE


def get_warning_cutoff() -> datetime:
    return timezone.now() - settings.FX_RATE_MAX_AGE * WARNING_AGE_FRACTION


def get_aging_rates() -> QuerySet[FxRate]:
    """Return the rates that are stale or nearly so, oldest first."""
    return FxRate.objects.filter(fetched_at__lt=get_warning_cutoff()).order_by(
        "fetched_at", "currency"
    )


def format_currency_list(rates: list[FxRate]) -> str:
    listed = ", ".join(rate.currency for rate in rates[:LISTED_CURRENCY_COUNT])
    remaining_count = len(rates) - LISTED_CURRENCY_COUNT
    return f"{listed} and {remaining_count} more" if remaining_count > 0 else listed


@atomic
def report_aging_rates() -> None:
    """Alert the operator once for each stored value of a rate."""
    unreported = get_aging_rates().filter(is_expiry_reported=False)
    rates = list(unreported.select_for_update(skip_locked=True))
    if not rates:
        return
    FxRate.objects.filter(pk__in=[rate.pk for rate in rates]).update(is_expiry_reported=True)
    expiry_time = get_expiry_time(rates[0])
    alert_operator(
        subject="Exchange rates are going stale",
        body=(
            f"Rates for {format_currency_list(rates)} go stale from {expiry_time:%H:%M} UTC on "
            f"{format_date(expiry_time.date())}. Withdrawals and payroll in those currencies then "
            "stop. Import current rates in Exchange rates, or check the connection to Wise."
        ),
    )
