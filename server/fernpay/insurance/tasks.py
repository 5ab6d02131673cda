from celery import shared_task

from fernpay.insurance.services.renewals import settle_due_policies


@shared_task
def renew_policies() -> None:
    settle_due_policies()
