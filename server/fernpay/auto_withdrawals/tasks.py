from uuid import UUID

from celery import shared_task

from fernpay.auto_withdrawals.services.runs import get_pending_credits, process_credit


@shared_task
def run_auto_withdrawals() -> None:
    """Enqueue a task per credit, so that an error on one does not delay the others."""
    for credit_id in get_pending_credits().values_list("id", flat=True):
        run_auto_withdrawal.delay(credit_id)


@shared_task
def run_auto_withdrawal(credit_id: UUID) -> None:
    process_credit(credit_id=credit_id)
