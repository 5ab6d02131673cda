"""Mail to people who have a contract and no account yet."""

import logging
from smtplib import SMTPRecipientsRefused

from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.base import BaseEmailBackend
from django.db import transaction
from django.db.models import QuerySet

from fernpay.contracts.models import Contract
from fernpay.core.dates import format_date
from fernpay.core.mail import build_email

logger = logging.getLogger(__name__)


def send_invitations(*, max_count: int | None = None) -> None:
    """Mail the oldest pending invitations. Concurrent callers take different rows."""
    pending_count = _get_pending_contracts()[:max_count].count()
    if not pending_count:
        return
    with get_connection() as connection:
        for _ in range(pending_count):
            _send_next_invitation(connection)


def _get_pending_contracts() -> QuerySet[Contract]:
    return Contract.objects.filter(is_invitation_pending=True).order_by("created_at")


@transaction.atomic
def _send_next_invitation(connection: BaseEmailBackend) -> None:
    # The row lock is held while sending, so that a failure leaves the invitation pending.
    contract = (
        _get_pending_contracts()
        .select_related("employer")
        .select_for_update(no_key=True, skip_locked=True, of=["self"])
        .first()
    )
    if contract is None:
        return
    try:
        connection.send_messages([_build_invitation(contract)])
    except SMTPRecipientsRefused:
        logger.warning("The mail server refused the address of contract %s", contract.id)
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
