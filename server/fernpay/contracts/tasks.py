from celery import shared_task

from fernpay.contracts.models import Contract
from fernpay.contracts.services import endings
from fernpay.contracts.services.invitations import send_invitations
from fernpay.contracts.services.linking import link_contracts


@shared_task
def send_pending_invitations(max_count: int | None = None) -> None:
    # A first sign-in that overlaps the creation of a contract sees none to link, and vice versa.
    link_contracts(contracts=Contract.objects.all())
    send_invitations(max_count=max_count)


@shared_task
def end_expired_contracts() -> None:
    endings.end_expired_contracts()
