from celery import shared_task

from fernpay.privacy.services.deletion import advance_due_requests


@shared_task
def process_deletion_requests() -> None:
    advance_due_requests()
