from celery import shared_task

from fernpay.ledger.verification import find_balance_mismatches
from fernpay.notifications.services import alert_operator


@shared_task
def verify_ledger() -> None:
    """Mail the result to the operator. A missing mail shows that the scheduler has stopped."""
    if mismatches := find_balance_mismatches():
        alert_operator(subject="Ledger check FAILED", body="\n".join(map(str, mismatches)))
    else:
        alert_operator(subject="Ledger check passed", body="Every balance equals its transfers.")
