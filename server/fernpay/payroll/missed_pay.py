"""Finds paid periods that must be run again, because a contract changed after their run."""

from datetime import timedelta

from django.db.models import Case, Exists, F, OuterRef, Q, QuerySet, When
from django.db.models.expressions import CombinedExpression

from fernpay.contracts.models import Contract, ContractType, Employer
from fernpay.core.dates import ONE_DAY
from fernpay.payroll.models import PayrollRun, Payslip, RunKind
from fernpay.payroll.selectors import get_paid_runs

ISO_SATURDAY = 6
ISO_SUNDAY = 7


def get_runs_with_missed_contracts(*, employer: Employer) -> QuerySet[PayrollRun]:
    """Return one run per paid period in which a signed contract has unpaid working days."""
    return (
        get_paid_runs(employer=employer)
        .exclude(kind=RunKind.OFF_CYCLE)
        .annotate(first_working_day=_skip_weekend("start_date"))
        .filter(Exists(_get_late_contracts(employer)) | Exists(_get_extended_payslips()))
        .order_by("start_date", "kind")
        .distinct("start_date", "kind")
    )


def _get_late_contracts(employer: Employer) -> QuerySet[Contract]:
    """Return the unpaid contracts that were signed after the outer query's run."""
    payslips = Payslip.objects.filter(
        contract=OuterRef("id"),
        start_date__lte=OuterRef(OuterRef("end_date")),
        end_date__gte=OuterRef(OuterRef("start_date")),
    )
    ends_later = Q(end_date__gte=OuterRef("first_working_day")) & Q(end_date__gte=F("start_date"))
    return employer.contracts.exclude(type=ContractType.MILESTONE).filter(
        ~Exists(payslips),
        Q(end_date=None) | ends_later,
        start_date__lte=OuterRef("payday"),
        pay_frequency=OuterRef("kind"),
        signed_at__gt=OuterRef("confirmed_at"),
    )


def _get_extended_payslips() -> QuerySet[Payslip]:
    """Return the payslips of the outer query's run whose contract now ends later."""
    continuations = Payslip.objects.filter(
        contract=OuterRef("contract"), start_date=OuterRef("next_day")
    )
    return (
        Payslip.objects.filter(run=OuterRef("id"), end_date__lt=OuterRef("payday"))
        .annotate(next_day=F("end_date") + ONE_DAY)
        .filter(
            ~Exists(continuations),
            Q(contract__end_date=None) | Q(contract__end_date__gte=_skip_weekend("next_day")),
        )
    )


def _skip_weekend(date_field: str) -> CombinedExpression:
    """Return the first working day on or after `date_field`."""
    weekday_lookup = f"{date_field}__iso_week_day"
    return F(date_field) + Case(
        When(Q((weekday_lookup, ISO_SATURDAY)), then=2 * ONE_DAY),
        When(Q((weekday_lookup, ISO_SUNDAY)), then=ONE_DAY),
        default=timedelta(),
    )
