"""The outcomes of a payout. Each applies at most once, under the withdrawal's row lock."""

from uuid import UUID

from django.db.transaction import atomic

from fernpay.core.errors import DomainError
from fernpay.core.money import format_money
from fernpay.ledger.models import (
    SystemAccount,
    Transaction,
    TransactionStatus,
    TransactionType,
    Transfer,
)
from fernpay.ledger.services import create_transactions, post_transfers, set_transaction_status
from fernpay.withdrawals.choices import OPEN_STATES, REFUSAL_CODES, FailureCode, PayoutState
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.notices import notify_failed, notify_paid, notify_returned


def lock_withdrawal(withdrawal_id: UUID) -> Withdrawal:
    return (
        Withdrawal.objects.select_for_update(of=["self", "transaction"], no_key=True)
        .select_related("transaction__wallet", "user")
        .get(id=withdrawal_id)
    )


@atomic
def complete_withdrawal(*, withdrawal_id: UUID, payout_reference: str) -> Withdrawal:
    """Record that the payout was made: the pending amount leaves the wallet."""
    withdrawal = _lock_open_withdrawal(withdrawal_id)
    transaction = withdrawal.transaction
    cents_by_account = {
        SystemAccount.PAYOUTS: withdrawal.source_cents - withdrawal.fee_cents,
        SystemAccount.FEES: withdrawal.fee_cents,
    }
    withdrawal.payout_reference = payout_reference
    _save_outcome(withdrawal, PayoutState.PAID, TransactionStatus.COMPLETED)
    post_transfers(
        [
            Transfer(
                source_id=transaction.wallet.pending_account_id,
                destination_id=account_id,
                amount_cents=amount_cents,
                transaction=transaction,
            )
            for account_id, amount_cents in cents_by_account.items()
            if amount_cents
        ]
    )
    notify_paid(withdrawal)
    return withdrawal


@atomic
def fail_withdrawal(*, withdrawal_id: UUID, failure_code: str) -> Withdrawal:
    """Record that no payout was or will be made: the whole source amount is available again."""
    withdrawal = _lock_open_withdrawal(withdrawal_id)
    withdrawal.failure_code = FailureCode(failure_code)
    _save_outcome(withdrawal, PayoutState.FAILED, TransactionStatus.FAILED)
    pending_account_id = withdrawal.transaction.wallet.pending_account_id
    _post_refund(withdrawal, pending_account_id, withdrawal.source_cents)
    notify_failed(withdrawal)
    return withdrawal


@atomic
def return_withdrawal(*, withdrawal_id: UUID, returned_cents: int, failure_code: str) -> Withdrawal:
    """Record that a completed payout came back, and credit the USD that was received."""
    withdrawal = lock_withdrawal(withdrawal_id)
    if withdrawal.state != PayoutState.PAID:
        raise DomainError("not_returnable", "Only a paid payout can be returned, and only once.")
    if not 0 < returned_cents <= withdrawal.source_cents:
        raise DomainError(
            "invalid_return_amount",
            f"Enter an amount from $0.01 to {format_money(withdrawal.source_cents)}.",
            field="returned_cents",
        )
    withdrawal.failure_code = FailureCode(failure_code)
    withdrawal.returned_cents = returned_cents
    _save_outcome(withdrawal, PayoutState.RETURNED, TransactionStatus.REVERSED)
    _post_refund(withdrawal, SystemAccount.PAYOUTS, returned_cents)
    notify_returned(withdrawal, returned_cents)
    return withdrawal


def _lock_open_withdrawal(withdrawal_id: UUID) -> Withdrawal:
    withdrawal = lock_withdrawal(withdrawal_id)
    if withdrawal.state not in OPEN_STATES:
        raise DomainError(
            "already_settled", f"{withdrawal} is already marked as {withdrawal.state}."
        )
    return withdrawal


def _save_outcome(withdrawal: Withdrawal, state: PayoutState, status: TransactionStatus) -> None:
    withdrawal.state = state
    withdrawal.review_reason = ""
    if state != PayoutState.PAID:
        withdrawal.next_call_at = None
    withdrawal.save()
    set_transaction_status(
        transaction=withdrawal.transaction,
        status=status,
        failure_reason=withdrawal.get_failure_code_display(),
    )
    if withdrawal.failure_code in REFUSAL_CODES:
        _unverify_destinations(withdrawal)


def _unverify_destinations(withdrawal: Withdrawal) -> None:
    destinations = withdrawal.user.destinations.filter(
        type=withdrawal.destination_type, currency=withdrawal.target_currency
    )
    for destination in destinations:
        if destination.details == withdrawal.destination_details:
            destinations.filter(id=destination.id, version=destination.version).update(
                verified=False
            )


def _post_refund(withdrawal: Withdrawal, source_account_id: int, amount_cents: int) -> None:
    original = withdrawal.transaction
    refund = Transaction(
        wallet=original.wallet,
        type=TransactionType.REFUND,
        status=TransactionStatus.REVERSED,
        amount_cents=amount_cents,
        counterparty=original.counterparty,
        original=original,
    )
    transfer = Transfer(
        source_id=source_account_id,
        destination_id=original.wallet.available_account_id,
        amount_cents=amount_cents,
        transaction=refund,
    )
    create_transactions([refund])
    post_transfers([transfer])
