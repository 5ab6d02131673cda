"""The outcomes of a payout. Each applies at most once, under the withdrawal's row lock."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet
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
from fernpay.notifications.services import notify
from fernpay.withdrawals.choices import OPEN_STATES, REFUSAL_CODES, FailureCode, PayoutState
from fernpay.withdrawals.models import Destination, Withdrawal
from fernpay.withdrawals.notices import build_failed_notice, build_paid_notice, build_return_notice
from fernpay.withdrawals.services.destinations import lock_destinations


@dataclass(frozen=True)
class Paid:
    """The payout was made, so the pending amount leaves the wallet."""

    payout_reference: str


@dataclass(frozen=True)
class Failed:
    """No payout was or will be made, so the whole source amount is available again."""

    failure_code: FailureCode


def lock_withdrawals(withdrawals: QuerySet[Withdrawal]) -> list[Withdrawal]:
    # A refusal can update any of the worker's destinations.
    lock_destinations(Destination.objects.filter(user_id__in=withdrawals.values("user_id")))
    return list(
        withdrawals.order_by("id")
        .select_related("transaction__wallet", "user")
        .select_for_update(of=["self", "transaction"], no_key=True)
    )


def lock_withdrawal(withdrawal_id: UUID) -> Withdrawal:
    [withdrawal] = lock_withdrawals(Withdrawal.objects.filter(id=withdrawal_id))
    return withdrawal


@atomic
def complete_withdrawal(*, withdrawal_id: UUID, payout_reference: str) -> Withdrawal:
    withdrawal = lock_withdrawal(withdrawal_id)
    settle_withdrawals({withdrawal: Paid(payout_reference)})
    return withdrawal


@atomic
def fail_withdrawal(*, withdrawal_id: UUID, failure_code: str) -> Withdrawal:
    withdrawal = lock_withdrawal(withdrawal_id)
    settle_withdrawals({withdrawal: Failed(FailureCode(failure_code))})
    return withdrawal


@atomic
def settle_withdrawals(results: Mapping[Withdrawal, Paid | Failed]) -> None:
    """Apply all of `results` or none. Its keys come from `lock_withdrawals`."""
    transfers, notices = [], []
    for withdrawal, result in results.items():
        if withdrawal.state not in OPEN_STATES:
            raise DomainError(
                "already_settled", f"{withdrawal} is already marked as {withdrawal.state}."
            )
        if isinstance(result, Paid):
            withdrawal.payout_reference = result.payout_reference
            _save_outcome(withdrawal, PayoutState.PAID, TransactionStatus.COMPLETED)
            transfers += _build_payout_transfers(withdrawal)
            notices.append(build_paid_notice(withdrawal))
        else:
            withdrawal.failure_code = result.failure_code
            _save_outcome(withdrawal, PayoutState.FAILED, TransactionStatus.FAILED)
            pending_account_id = withdrawal.transaction.wallet.pending_account_id
            transfers.append(
                _create_refund(withdrawal, pending_account_id, withdrawal.source_cents)
            )
            notices.append(build_failed_notice(withdrawal))
    post_transfers(transfers)
    notify(*notices)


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
    post_transfers([_create_refund(withdrawal, SystemAccount.PAYOUTS, returned_cents)])
    notify(build_return_notice(withdrawal, returned_cents))
    return withdrawal


def _save_outcome(withdrawal: Withdrawal, state: PayoutState, status: TransactionStatus) -> None:
    withdrawal.state = state
    withdrawal.review_reason = ""
    is_polled_for_returns = state == PayoutState.PAID and withdrawal.provider_payout_id
    if not is_polled_for_returns:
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
    refused_ids = [row.id for row in destinations if row.details == withdrawal.destination_details]
    destinations.filter(id__in=refused_ids).update(verified=False)


def _build_payout_transfers(withdrawal: Withdrawal) -> list[Transfer]:
    cents_by_account = {
        SystemAccount.PAYOUTS: withdrawal.source_cents - withdrawal.fee_cents,
        SystemAccount.FEES: withdrawal.fee_cents,
    }
    return [
        Transfer(
            source_id=withdrawal.transaction.wallet.pending_account_id,
            destination_id=account_id,
            amount_cents=amount_cents,
            transaction=withdrawal.transaction,
        )
        for account_id, amount_cents in cents_by_account.items()
        if amount_cents
    ]


def _create_refund(withdrawal: Withdrawal, source_account_id: int, amount_cents: int) -> Transfer:
    """Save the linked refund transaction, and return its unsaved transfer."""
    original = withdrawal.transaction
    refund = Transaction(
        wallet=original.wallet,
        type=TransactionType.REFUND,
        status=TransactionStatus.REVERSED,
        amount_cents=amount_cents,
        counterparty=original.counterparty,
        original=original,
    )
    create_transactions([refund])
    return Transfer(
        source_id=source_account_id,
        destination_id=original.wallet.available_account_id,
        amount_cents=amount_cents,
        transaction=refund,
    )
