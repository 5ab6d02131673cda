from datetime import date

from django.db.models import Max, QuerySet, Sum

from fernpay.contracts.models import Contract, Employer
from fernpay.contracts.pay_calendar import PayPeriod, get_pay_period
from fernpay.core.dates import ONE_DAY
from fernpay.ledger.models import LedgerAccount
from fernpay.payroll.models import PayrollRun, Payslip, RunKind, RunStatus


def get_paid_runs(*, employer: Employer) -> QuerySet[PayrollRun]:
    return employer.payroll_runs.filter(status=RunStatus.PAID)


def list_previous_runs(*, run: PayrollRun) -> list[PayrollRun]:
    """Return the runs of the latest paid period before `run`. An off-cycle run has none."""
    if run.kind == RunKind.OFF_CYCLE:
        return []
    runs = get_paid_runs(employer=run.employer).filter(kind=run.kind, start_date__lt=run.start_date)
    return list(runs.filter(start_date__in=runs.order_by("-start_date").values("start_date")[:1]))


def get_next_period(*, employer: Employer, frequency: str, today: date) -> PayPeriod:
    """Return the period after the last paid one, or the current period before the first run."""
    runs = get_paid_runs(employer=employer).filter(kind=frequency)
    last_end_date = runs.aggregate(date=Max("end_date"))["date"]
    return get_pay_period(
        day=last_end_date + ONE_DAY if last_end_date else today,
        frequency=frequency,
        anchor_date=employer.pay_anchor_date,
    )


def get_paid_through_date(*, contract: Contract) -> date | None:
    """Return the last day for which `contract` was paid a salary."""
    paid_through_date: date | None = contract.payslips.aggregate(date=Max("end_date"))["date"]
    return paid_through_date


def get_held_payslips() -> QuerySet[Payslip]:
    """Return the payslips that were issued before their worker had a wallet."""
    return Payslip.objects.filter(transaction=None, net_cents__gt=0)


def get_held_cents(*, employer: Employer) -> int:
    payslips = get_held_payslips().filter(run__employer=employer)
    held_cents: int = payslips.aggregate(cents=Sum("net_cents", default=0))["cents"]
    return held_cents


def get_available_funding_cents(*, employer: Employer) -> int:
    """Return the funding balance without the held pay, which no run may spend."""
    account = LedgerAccount.objects.get(id=employer.funding_account_id)
    return account.get_balance_cents() - get_held_cents(employer=employer)
