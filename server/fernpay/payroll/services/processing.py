"""Runs the long step of a run in one database transaction.

If the process dies, PostgreSQL rolls the step back and releases the run's row lock. The run keeps
its status, so `resume_payroll_runs` starts the step again.
"""

from functools import partial
from uuid import UUID

from django.db import OperationalError, transaction
from django.db.models import QuerySet

from fernpay.core.errors import DomainError
from fernpay.notifications.services import alert_operator
from fernpay.payroll.calculation.calculator import RunCalculator
from fernpay.payroll.models import PROCESSING_STATUSES, PayrollRun, RunStatus
from fernpay.payroll.progress import report_progress
from fernpay.payroll.services.posting import post_run
from fernpay.payroll.services.preview import store_preview


def lock_waiting_runs() -> QuerySet[PayrollRun]:
    """Return the runs that have a step to do and no process doing it."""
    runs = PayrollRun.objects.filter(status__in=PROCESSING_STATUSES)
    return runs.select_for_update(no_key=True, skip_locked=True)


def process_run(*, run_id: UUID) -> None:
    try:
        _advance_run(run_id)
    except OperationalError:
        # A lost connection, a deadlock or a lock timeout is transient: the step is resumed.
        raise
    except Exception:
        _record_crash(run_id)
        raise


@transaction.atomic
def _advance_run(run_id: UUID) -> None:
    run = lock_waiting_runs().filter(id=run_id).first()
    if run is None:
        return
    if run.status == RunStatus.PAYING:
        try:
            post_run(run=run, calculator=RunCalculator(run, partial(report_progress, run)))
            run.status = RunStatus.PAID
        except DomainError as error:
            run.failure_reason = error.reason
    if run.status != RunStatus.PAID:
        try:
            store_preview(run=run, calculator=RunCalculator(run, partial(report_progress, run)))
            run.status = RunStatus.READY
        except DomainError as error:
            run.status = RunStatus.FAILED
            run.failure_reason = error.reason
    run.save(update_fields=["status", "failure_reason"])


@transaction.atomic
def _record_crash(run_id: UUID) -> None:
    run = lock_waiting_runs().filter(id=run_id).first()
    if run is None:
        return
    run.status = RunStatus.FAILED
    run.failure_reason = "Something went wrong on our side, so nobody was paid. We’ve been told."
    run.save(update_fields=["status", "failure_reason"])
    alert_operator(
        subject="A payroll run failed",
        body=f"Run {run.id} of {run.employer} raised an exception. See the Celery worker's log.",
    )
