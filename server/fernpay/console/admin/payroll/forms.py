from collections.abc import Iterator
from datetime import date, timedelta
from typing import Any

from django import forms
from django.db.models import Min
from django.utils import timezone

from fernpay.contracts.models import Employer
from fernpay.contracts.pay_calendar import PayPeriod, get_pay_period
from fernpay.core.consoles.forms import ActionForm
from fernpay.core.dates import ONE_DAY
from fernpay.payroll.costs import get_next_run_period
from fernpay.payroll.formatting import format_period
from fernpay.payroll.models import RunKind
from fernpay.payroll.selectors import get_paid_runs

MAX_PERIOD_AGE = timedelta(days=730)


class StartRunForm(ActionForm):
    period = forms.ChoiceField(
        label="Pay period",
        help_text="Running a paid period again pays only the contracts that it missed.",
    )

    def __init__(self, *args: Any, employer: Employer, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["period"].choices = _list_choices(employer)  # type: ignore[attr-defined]
        kind, next_period = get_next_run_period(employer=employer)
        self.initial.setdefault("period", encode_period(kind, next_period.start_date))

    def clean_period(self) -> tuple[str, date]:
        kind, start_date = self.cleaned_data["period"].split(":")
        return kind, date.fromisoformat(start_date)


class ConfirmRunForm(ActionForm):
    fingerprint = forms.CharField(widget=forms.HiddenInput, required=False)


def encode_period(kind: str, start_date: date) -> str:
    return f"{kind}:{start_date}"


def _list_choices(employer: Employer) -> list[tuple[str, list[tuple[str, str]]]]:
    """Return a group of periods per pay frequency in use, then the off-cycle run."""
    paid_periods = set(get_paid_runs(employer=employer).values_list("kind", "start_date"))
    signed_contracts = employer.contracts.filter(signed_at__isnull=False)
    first_dates = dict(signed_contracts.values_list("pay_frequency").annotate(Min("start_date")))

    def build_choice(kind: str, period: PayPeriod) -> tuple[str, str]:
        suffix = " (paid)" if (kind, period.start_date) in paid_periods else ""
        return encode_period(kind, period.start_date), format_period(period) + suffix

    groups = [
        (
            kind.label,
            [build_choice(kind, period) for period in _iterate_periods(employer, kind, first_date)],
        )
        for kind in RunKind
        if (first_date := first_dates.get(kind))
    ]
    off_cycle_choice = (
        encode_period(RunKind.OFF_CYCLE, timezone.localdate()),
        "Off-cycle: only expenses, milestones, adjustments and one-off allowances",
    )
    return [*groups, (RunKind.OFF_CYCLE.label, [off_cycle_choice])]


def _iterate_periods(employer: Employer, frequency: str, first_date: date) -> Iterator[PayPeriod]:
    """Yield the current period, then each earlier one back to `first_date`."""
    day = timezone.localdate()
    first_date = max(first_date, day - MAX_PERIOD_AGE)
    while True:
        period = get_pay_period(day=day, frequency=frequency, anchor_date=employer.pay_anchor_date)
        yield period
        day = period.start_date - ONE_DAY
        if day < first_date:
            return
