from collections import Counter
from collections.abc import Sequence
from typing import cast

from django.db.models import BigIntegerField, Func, JSONField, TextField, Value
from django.db.models.functions import Cast
from django.db.transaction import atomic
from django.utils import timezone

from fernpay.core.errors import DomainError
from fernpay.core.money import format_money
from fernpay.ledger.accounts import select_accounts_for_update
from fernpay.ledger.models import (
    UNSETTLED_STATUSES,
    HeldCredit,
    LedgerAccount,
    SystemAccount,
    Transaction,
    TransactionEvent,
    TransactionStatus,
    Transfer,
)
from fernpay.notifications.services import alert_operator

BATCH_SIZE = 10_000


class InsufficientFundsError(DomainError):
    def __init__(self, *, balance_cents: int, missing_cents: int) -> None:
        super().__init__(
            "insufficient_funds", f"Amount exceeds balance of {format_money(balance_cents)}"
        )
        self.missing_cents = missing_cents


@atomic
def post_transfers(transfers: Sequence[Transfer]) -> None:
    """Save the unsaved `transfers` and apply them: all, or none with InsufficientFundsError.

    This is the only code that changes a balance.
    """
    accounts = select_accounts_for_update(
        account_id
        for transfer in transfers
        for account_id in (transfer.source_id, transfer.destination_id)
    )
    rows = list(accounts.values_list("id", "balance_cents", "is_closed"))
    balances = {account_id: cast(int, balance_cents) for account_id, balance_cents, _ in rows}
    closed_account_ids = {account_id for account_id, _, is_closed in rows if is_closed}
    held_credits = _redirect_closed_account_credits(transfers, closed_account_ids)
    new_balances = _compute_balances(transfers, balances)

    Transfer.objects.bulk_create(transfers, batch_size=BATCH_SIZE)
    _save_balances(new_balances)
    if held_credits:
        HeldCredit.objects.bulk_create(held_credits)
        alert_operator(
            subject="Money arrived for a closed wallet",
            body=f"{len(held_credits)} new in Held credits. Pay each out and record it there.",
        )


def create_transactions(transactions: Sequence[Transaction]) -> None:
    """Save the unsaved `transactions`. One that starts in a final status is settled at once."""
    for transaction in transactions:
        if transaction.status not in UNSETTLED_STATUSES:
            transaction.settled_at = transaction.created_at
    Transaction.objects.bulk_create(transactions, batch_size=BATCH_SIZE)


@atomic
def set_transaction_status(
    *, transaction: Transaction, status: TransactionStatus, failure_reason: str = ""
) -> None:
    """Change the status and extend the timeline. The caller holds the lock of the owning row."""
    event = TransactionEvent.objects.create(
        transaction=transaction, previous_status=transaction.status, status=status
    )
    transaction.status = status
    transaction.failure_reason = failure_reason
    transaction.settled_at = None if status in UNSETTLED_STATUSES else event.created_at
    transaction.save(update_fields=["status", "failure_reason", "settled_at"])


@atomic
def pay_out_held_credit(*, held_credit: HeldCredit, reference: str) -> None:
    """Record that the operator paid `held_credit` to its owner outside Fernpay."""
    updated_count = HeldCredit.objects.filter(id=held_credit.id, paid_out_at=None).update(
        paid_out_at=timezone.now(), payout_reference=reference
    )
    if not updated_count:
        raise DomainError("already_paid_out", "This credit has already been paid out.")
    payout = Transfer(
        source_id=SystemAccount.HELD_CREDITS,
        destination_id=SystemAccount.PAYOUTS,
        amount_cents=held_credit.transfer.amount_cents,
    )
    post_transfers([payout])


def _redirect_closed_account_credits(
    transfers: Sequence[Transfer], closed_account_ids: set[int]
) -> list[HeldCredit]:
    held_credits = []
    for transfer in transfers:
        if transfer.destination_id in closed_account_ids:
            held_credits.append(HeldCredit(account_id=transfer.destination_id, transfer=transfer))
            transfer.destination_id = SystemAccount.HELD_CREDITS
    return held_credits


def _compute_balances(transfers: Sequence[Transfer], balances: dict[int, int]) -> dict[int, int]:
    """Return the balance in cents after `transfers`, by account ID."""
    change_cents: Counter[int] = Counter()
    for transfer in transfers:
        if transfer.amount_cents <= 0:
            raise ValueError(f"amount_cents must be positive, got {transfer.amount_cents}")
        change_cents[transfer.source_id] -= transfer.amount_cents
        change_cents[transfer.destination_id] += transfer.amount_cents

    new_balances = {}
    for account_id, balance_cents in balances.items():
        new_cents = balance_cents + change_cents[account_id]
        if new_cents < 0:
            raise InsufficientFundsError(balance_cents=balance_cents, missing_cents=-new_cents)
        new_balances[account_id] = new_cents
    return new_balances


def _save_balances(new_balances: dict[int, int]) -> None:
    # Each row looks its ID up in one JSON object. bulk_update would build a CASE per row.
    new_balance = Func(
        Value(new_balances, JSONField()),
        Cast("id", TextField()),
        function="jsonb_extract_path_text",
    )
    LedgerAccount.objects.filter(id__in=new_balances).update(
        balance_cents=Cast(new_balance, BigIntegerField()), updated_at=timezone.now()
    )
