"""What an admin does with a run. The long steps continue in the `process_payroll_run` task."""

from datetime import date

from django.db import transaction
from django.utils import timezone

from fernpay.contracts.models import Employer
from fernpay.contracts.pay_calendar import PayPeriod, get_pay_period
from fernpay.core.background import enqueue_on_commit
from fernpay.core.errors import DomainError
from fernpay.payroll.errors import FundingShortError, PreviewOutdatedError
from fernpay.payroll.models import PayrollRun, RunKind, RunStatus
from fernpay.payroll.selectors import get_available_funding_cents
from fernpay.payroll.services.locks import lock_payroll
from fernpay.payroll.tasks import process_payroll_run


@transaction.atomic
def start_run(*, employer: Employer, kind: str, day: date) -> PayrollRun:
    """Calculate the preview of the period that contains `day`, replacing any earlier preview."""
    if kind == RunKind.OFF_CYCLE:
        period, payday = PayPeriod(day, day), day
    else:
        period = get_pay_period(day=day, frequency=kind, anchor_date=employer.pay_anchor_date)
        payday = period.payday
    if period.start_date > timezone.localdate():
        raise DomainError("period_not_started", "This pay period hasn’t started yet.")

    lock_payroll(employer_id=employer.id)
    open_runs = PayrollRun.objects.exclude(status=RunStatus.PAID)
    run, _ = open_runs.get_or_create(
        employer=employer,
        kind=kind,
        start_date=period.start_date,
        end_date=period.end_date,
        payday=payday,
    )
    # The task holds the row lock of a run that is calculating already.
    if run.status != RunStatus.CALCULATING:
        run.status = RunStatus.CALCULATING
        run.failure_reason = ""
        run.save(update_fields=["status", "failure_reason"])
    enqueue_on_commit(process_payroll_run, run.id)
    return run


@transaction.atomic
def confirm_run(*, run: PayrollRun, fingerprint: str) -> None:
    """Start paying `run`. `fingerprint` identifies the preview that the admin saw."""
    lock_payroll(employer_id=run.employer_id)
    run = _reload_open_run(run)
    if run.status != RunStatus.READY or run.fingerprint != fingerprint:
        raise PreviewOutdatedError
    if not run.payslip_count:
        raise DomainError("nothing_to_pay", "There is nothing to pay in this run.")
    missing_cents = run.total_cents - get_available_funding_cents(employer=run.employer)
    if missing_cents > 0:
        raise FundingShortError(missing_cents=missing_cents)

    run.status = RunStatus.PAYING
    run.failure_reason = ""
    run.confirmed_at = timezone.now()
    run.save(update_fields=["status", "failure_reason", "confirmed_at"])
    enqueue_on_commit(process_payroll_run, run.id)


@transaction.atomic
def discard_run(*, run: PayrollRun) -> None:
    lock_payroll(employer_id=run.employer_id)
    run = _reload_open_run(run)
    if run.status == RunStatus.CALCULATING:
        raise DomainError("run_calculating", "Wait until this preview is calculated.")
    run.delete()


def _reload_open_run(run: PayrollRun) -> PayrollRun:
    current_run = PayrollRun.objects.filter(id=run.id).first()
    if current_run is None:
        raise DomainError("run_discarded", "This preview has been discarded.")
    if current_run.status == RunStatus.PAID:
        raise DomainError("run_already_paid", "This run has already been paid.")
    return current_run
