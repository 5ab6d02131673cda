from uuid import UUID

from celery import shared_task
from django.db import transaction

from fernpay.core.background import enqueue_on_commit
from fernpay.payroll.services import held_pay, processing


@shared_task
def process_payroll_run(run_id: UUID) -> None:
    processing.process_run(run_id=run_id)


@shared_task
def resume_payroll_runs() -> None:
    """Restart each run whose message was lost or whose worker process died."""
    with transaction.atomic():
        for run in processing.lock_waiting_runs():
            enqueue_on_commit(process_payroll_run, run.id)


@shared_task
def release_held_pay() -> None:
    held_pay.release_held_pay()
