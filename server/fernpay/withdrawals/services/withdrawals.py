from django.db.transaction import atomic
from django.utils import timezone

from fernpay.core.background import enqueue_on_commit
from fernpay.core.errors import DomainError
from fernpay.ledger.accounts import lock_wallet
from fernpay.ledger.models import Transaction, TransactionStatus, TransactionType, Transfer
from fernpay.ledger.services import create_transactions, post_transfers
from fernpay.notifications.services import notify
from fernpay.users.models import User
from fernpay.withdrawals.choices import DestinationType, Provider
from fernpay.withdrawals.models import Destination, Withdrawal
from fernpay.withdrawals.notices import build_confirmation_notice
from fernpay.withdrawals.providers.registry import get_configured_provider
from fernpay.withdrawals.references import generate_reference
from fernpay.withdrawals.services.destinations import lock_destination
from fernpay.withdrawals.services.quotes import Quote, check_not_suspended, create_closing_quote
from fernpay.withdrawals.tasks import submit_payout


@atomic
def create_withdrawal(*, user: User, quote: Quote) -> Withdrawal:
    """Accept `quote` and move its source amount from available to pending."""
    if quote.destination_id is None:
        raise ValueError("quote.destination_id must be set, got None")
    # The lock also serializes concurrent attempts to accept one quote.
    destination = lock_destination(user=user, destination_id=quote.destination_id)
    if Withdrawal.objects.filter(id=quote.id).exists():
        raise DomainError("quote_used", "You have already confirmed this withdrawal.")
    if timezone.now() > quote.expires_at:
        raise DomainError("quote_expired", "This rate has expired. Get a new quote to continue.")
    if destination.version != quote.destination_version:
        raise DomainError(
            "destination_changed", "This destination was edited. Get a new quote to continue."
        )
    return _record_withdrawal(user, destination, quote, get_configured_provider(destination.type))


@atomic
def create_closing_withdrawal(*, user: User, destination: Destination) -> Withdrawal:
    """Withdraw a whole balance of $0.01 to $9.99, without a fee, through the operator queue."""
    destination = lock_destination(user=user, destination_id=destination.id)
    lock_wallet(user=user)
    quote = create_closing_quote(user=user, destination=destination)
    return _record_withdrawal(user, destination, quote, Provider.OPERATOR)


def _record_withdrawal(
    user: User, destination: Destination, quote: Quote, provider: Provider
) -> Withdrawal:
    check_not_suspended(user)
    withdrawal = Withdrawal.objects.create(
        id=quote.id,
        user=user,
        transaction=_reserve_funds(user, quote),
        reference=_generate_unused_reference(),
        destination=destination,
        destination_type=destination.type,
        destination_details=destination.details,
        source_cents=quote.source_cents,
        fee_cents=quote.fee_cents,
        rate=quote.rate,
        target_currency=quote.target_currency,
        target_amount_minor=quote.target_amount_minor,
        quote_expires_at=quote.expires_at,
        provider=provider,
        next_call_at=None if provider == Provider.OPERATOR else timezone.now(),
    )
    notify(build_confirmation_notice(withdrawal))
    if provider != Provider.OPERATOR:
        enqueue_on_commit(submit_payout, withdrawal.id)
    return withdrawal


def _reserve_funds(user: User, quote: Quote) -> Transaction:
    transaction = Transaction(
        wallet=user.wallet,
        type=TransactionType.WITHDRAWAL,
        status=TransactionStatus.PROCESSING,
        amount_cents=-quote.source_cents,
        counterparty=DestinationType(quote.destination_type).label,
        foreign_currency=quote.target_currency,
        foreign_amount_minor=quote.target_amount_minor,
        expected_on=quote.expected_on,
    )
    reservation = Transfer(
        source_id=user.wallet.available_account_id,
        destination_id=user.wallet.pending_account_id,
        amount_cents=quote.source_cents,
        transaction=transaction,
    )
    create_transactions([transaction])
    post_transfers([reservation])
    return transaction


def _generate_unused_reference() -> str:
    while True:
        reference = generate_reference("FP")
        if not Withdrawal.objects.filter(reference=reference).exists():
            return reference
