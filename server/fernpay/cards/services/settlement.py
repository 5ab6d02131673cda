"""What follows an authorization: capture, release and refund. Each is safe to repeat."""

from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus

from django.db.transaction import atomic
from django.utils import timezone

from fernpay.cards.conversion import convert_spend_amount
from fernpay.cards.models import CardRefund, CardSpend, SpendState
from fernpay.cards.notices import notify_of_spend
from fernpay.core.background import process_each
from fernpay.core.errors import DomainError
from fernpay.core.money import format_money
from fernpay.ledger.accounts import lock_wallet
from fernpay.ledger.models import (
    SystemAccount,
    Transaction,
    TransactionStatus,
    TransactionType,
    Transfer,
)
from fernpay.ledger.services import create_transactions, post_transfers, set_transaction_status
from fernpay.notifications.models import Resource
from fernpay.notifications.services import alert_operator, announce_changes

HOLD_DURATION = timedelta(days=7)


class SpendConflictError(DomainError):
    def __init__(self, code: str, reason: str) -> None:
        super().__init__(code, reason, status=HTTPStatus.CONFLICT)


@atomic
def capture_spend(*, authorization_id: str, amount_minor: int) -> CardSpend:
    """Release any hold and debit `amount_minor`. The losses account covers a shortfall."""
    spend = _lock_spend(authorization_id)
    if spend.state == SpendState.DECLINED:
        raise SpendConflictError("authorization_declined", "The authorization was declined.")
    if spend.state == SpendState.CAPTURED:
        if spend.captured_minor == amount_minor:
            return spend
        raise SpendConflictError(
            "already_captured", f"Already captured with amountMinor {spend.captured_minor}."
        )

    wallet = lock_wallet(user=spend.card.user)
    held_cents = spend.net_cents
    captured_cents = convert_spend_amount(amount_minor, currency=spend.currency, rate=spend.rate)
    spend.state = SpendState.CAPTURED
    spend.captured_minor = amount_minor
    spend.net_cents = min(captured_cents, held_cents + wallet.available_cents)
    spend.loss_cents = captured_cents - spend.net_cents
    spend.save(update_fields=["state", "captured_minor", "net_cents", "loss_cents"])
    _post_nonzero_transfers(
        spend.transaction,
        [
            (wallet.pending_account_id, wallet.available_account_id, held_cents),
            (wallet.available_account_id, SystemAccount.CARD_SETTLEMENT, spend.net_cents),
            (SystemAccount.LOSSES, SystemAccount.CARD_SETTLEMENT, spend.loss_cents),
        ],
    )
    _complete_transaction(spend)
    _report_capture(spend, held_cents)
    return spend


@atomic
def reverse_spend(*, authorization_id: str) -> CardSpend:
    spend = _lock_spend(authorization_id)
    if spend.state == SpendState.CAPTURED:
        raise SpendConflictError("already_captured", "Already captured. Send a refund instead.")
    _release_hold(spend)
    return spend


def release_expired_holds() -> None:
    expired_spends = CardSpend.objects.filter(
        state=SpendState.AUTHORIZED, created_at__lte=timezone.now() - HOLD_DURATION
    )
    process_each(expired_spends.order_by("created_at"), _release_expired_hold)


@atomic
def _release_expired_hold(spend: CardSpend) -> None:
    _release_hold(_lock_spend(spend.authorization_id))


@atomic
def refund_spend(*, authorization_id: str, refund_id: str, amount_minor: int) -> CardSpend:
    """Return `amount_minor` of a captured spend: first to the losses account, then the wallet."""
    spend = _lock_spend(authorization_id)
    refund, is_new = CardRefund.objects.get_or_create(
        refund_id=refund_id, defaults={"spend": spend, "amount_minor": amount_minor}
    )
    if (refund.spend_id, refund.amount_minor) != (spend.id, amount_minor):
        raise SpendConflictError(
            "refund_id_reused", "refundId was already used with another authorization or amount."
        )
    if not is_new:
        return spend
    refundable_minor = spend.captured_minor - spend.refunded_minor
    if amount_minor > refundable_minor:
        raise SpendConflictError(
            "refund_exceeds_capture",
            f"amountMinor must be at most {refundable_minor}, got {amount_minor}.",
        )

    # Converting the remainder makes partial refunds sum to exactly the captured cents.
    remaining_cents = convert_spend_amount(
        refundable_minor - amount_minor, currency=spend.currency, rate=spend.rate
    )
    refund_cents = spend.net_cents + spend.loss_cents - remaining_cents
    recovered_cents = min(refund_cents, spend.loss_cents)
    credit_cents = refund_cents - recovered_cents
    spend.refunded_minor += amount_minor
    spend.loss_cents -= recovered_cents
    spend.net_cents -= credit_cents
    spend.save(update_fields=["refunded_minor", "loss_cents", "net_cents"])
    _post_nonzero_transfers(
        spend.transaction, [(SystemAccount.CARD_SETTLEMENT, SystemAccount.LOSSES, recovered_cents)]
    )
    if credit_cents:
        _credit_refund(spend, amount_minor, credit_cents)
    return spend


def _lock_spend(authorization_id: str) -> CardSpend:
    # Related rows load after the lock is granted; a join would return their earlier versions.
    spends = CardSpend.objects.select_for_update(no_key=True)
    spend = spends.filter(authorization_id=authorization_id).first()
    if spend is None:
        raise DomainError(
            "unknown_authorization",
            "No authorization has this authorizationId.",
            status=HTTPStatus.NOT_FOUND,
        )
    return spend


def _post_nonzero_transfers(
    transaction: Transaction, entries: Sequence[tuple[int, int, int]]
) -> None:
    """Post each (source_id, destination_id, amount_cents) whose amount is not zero."""
    post_transfers(
        [
            Transfer(
                source_id=source_id,
                destination_id=destination_id,
                amount_cents=amount_cents,
                transaction=transaction,
            )
            for source_id, destination_id, amount_cents in entries
            if amount_cents
        ]
    )


def _complete_transaction(spend: CardSpend) -> None:
    transaction = spend.transaction
    transaction.amount_cents = -spend.net_cents
    if transaction.foreign_currency:
        transaction.foreign_amount_minor = spend.captured_minor
    transaction.save(update_fields=["amount_cents", "foreign_amount_minor"])
    set_transaction_status(transaction=transaction, status=TransactionStatus.COMPLETED)


def _report_capture(spend: CardSpend, held_cents: int) -> None:
    if spend.net_cents == held_cents:
        announce_changes(user_ids=[spend.card.user_id], resources=[Resource.WALLET])
    else:
        notify_of_spend(
            spend,
            spend.transaction,
            title=f"{spend.transaction.counterparty} collected {format_money(spend.net_cents)}",
            body="This is the final amount of an earlier card payment.",
        )
    if spend.loss_cents:
        alert_operator(
            subject="A card payment exceeded the worker’s balance",
            body=f"The losses account covered {format_money(spend.loss_cents)} "
            f"of authorization {spend.authorization_id}.",
        )


def _release_hold(spend: CardSpend) -> None:
    if spend.state != SpendState.AUTHORIZED:
        return
    transaction, held_cents = spend.transaction, spend.net_cents
    wallet = transaction.wallet
    spend.state = SpendState.RELEASED
    spend.net_cents = 0
    spend.save(update_fields=["state", "net_cents"])
    _post_nonzero_transfers(
        transaction, [(wallet.pending_account_id, wallet.available_account_id, held_cents)]
    )
    set_transaction_status(transaction=transaction, status=TransactionStatus.REVERSED)
    notify_of_spend(
        spend,
        transaction,
        title=f"{format_money(held_cents)} is back in your balance",
        body=f"{transaction.counterparty} didn’t collect your card payment.",
    )


def _credit_refund(spend: CardSpend, amount_minor: int, credit_cents: int) -> None:
    original = spend.transaction
    credit = Transaction(
        wallet=original.wallet,
        type=TransactionType.REFUND,
        status=TransactionStatus.COMPLETED,
        amount_cents=credit_cents,
        counterparty=original.counterparty,
        foreign_currency=original.foreign_currency,
        foreign_amount_minor=amount_minor if original.foreign_currency else None,
        original=original,
    )
    create_transactions([credit])
    _post_nonzero_transfers(
        credit, [(SystemAccount.CARD_SETTLEMENT, credit.wallet.available_account_id, credit_cents)]
    )
    notify_of_spend(
        spend,
        credit,
        title=f"{credit.counterparty} refunded {format_money(credit_cents)}",
        body="The money is back in your balance.",
    )
