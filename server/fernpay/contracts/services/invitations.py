"""Mail to people who have a contract and no account yet."""

from uuid import UUID

from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.base import BaseEmailBackend
from django.db import transaction

from fernpay.contracts.models import Contract
from fernpay.core.dates import format_date
from fernpay.core.mail import build_email
from fernpay.notifications.emails import send_message


def send_invitations(*, max_count: int | None = None) -> None:
    """Mail the oldest pending invitations. Concurrent callers take different rows."""
    pending = Contract.objects.filter(is_invitation_pending=True).order_by("created_at")
    contract_ids = list(pending.values_list("id", flat=True)[:max_count])
    if not contract_ids:
        return
    with get_connection() as connection:
        for contract_id in contract_ids:
            _send_invitation(connection, contract_id)


@transaction.atomic
def _send_invitation(connection: BaseEmailBackend, contract_id: UUID) -> None:
    # The row lock is held while sending, so that a failure leaves the invitation pending.
    contract = (
        Contract.objects.filter(id=contract_id, is_invitation_pending=True)
        .select_related("employer")
        .select_for_update(no_key=True, skip_locked=True, of=["self"])
        .first()
    )
    if contract and send_message(connection, _build_invitation(contract)):
        contract.is_invitation_pending = False
        contract.save(update_fields=["is_invitation_pending"])


def _build_invitation(contract: Contract) -> EmailMessage:
    next_step = "see your contract" if contract.signed_at else "read and sign your contract"
    return build_email(
        to=contract.email,
        subject=f"{contract.employer.name} invites you to Fernpay",
        body=f"Hello {contract.full_name},\n\n"
        f"{contract.employer.name} uses Fernpay to pay you for your work as {contract.role}, "
        f"from {format_date(contract.start_date)}.\n\n"
        f"Install the Fernpay app on your phone and sign in with Google as {contract.email} "
        f"to {next_step}.",
    )
