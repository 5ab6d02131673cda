from uuid import UUID

from celery import shared_task

from fernpay.withdrawals.selectors import list_due_polls, list_due_submissions
from fernpay.withdrawals.services import overdue, polling, submission

MAX_CALLS_PER_RUN = 1000


@shared_task
def submit_payout(withdrawal_id: UUID) -> None:
    submission.submit_payout(withdrawal_id=withdrawal_id)


@shared_task
def poll_payout(withdrawal_id: UUID) -> None:
    polling.poll_payout(withdrawal_id=withdrawal_id)


@shared_task
def submit_pending_payouts() -> None:
    """Enqueue retries, and payouts whose first message was lost."""
    for withdrawal_id in list_due_submissions().values_list("id", flat=True)[:MAX_CALLS_PER_RUN]:
        submit_payout.delay(withdrawal_id)


@shared_task
def poll_payouts() -> None:
    for withdrawal_id in list_due_polls().values_list("id", flat=True)[:MAX_CALLS_PER_RUN]:
        poll_payout.delay(withdrawal_id)


@shared_task
def notify_overdue_withdrawals() -> None:
    overdue.notify_overdue_withdrawals()
