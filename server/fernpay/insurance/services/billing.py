from http import HTTPStatus

from django.db import transaction

from fernpay.core.errors import DomainError
from fernpay.core.money import format_money
from fernpay.insurance.models import InsurancePlan, Policy
from fernpay.ledger.models import (
    SystemAccount,
    Transaction,
    TransactionStatus,
    TransactionType,
    Transfer,
)
from fernpay.ledger.services import InsufficientFundsError, create_transactions, post_transfers
from fernpay.users.models import User


class ShortfallError(DomainError):
    def __init__(self, *, amount_cents: int, missing_cents: int) -> None:
        super().__init__(
            "insufficient_funds",
            f"Your balance is {format_money(missing_cents)} short of the "
            f"{format_money(amount_cents)} due.",
        )


def check_expected_price(*, amount_cents: int, expected_cents: int | None) -> None:
    """Refuse to charge an amount other than the one that the worker was shown."""
    if expected_cents not in (None, amount_cents):
        raise DomainError(
            "price_changed",
            f"The price is now {format_money(amount_cents)}. Nothing was charged.",
            status=HTTPStatus.CONFLICT,
        )


@transaction.atomic
def charge_premium(*, user: User, plan: InsurancePlan, amount_cents: int) -> Transaction:
    """Debit the wallet of `user`, or write nothing and raise ShortfallError."""
    debit = Transaction(
        wallet=user.wallet,
        type=TransactionType.INSURANCE_PREMIUM,
        status=TransactionStatus.COMPLETED,
        amount_cents=-amount_cents,
        counterparty=plan.name,
    )
    transfer = Transfer(
        source_id=user.wallet.available_account_id,
        destination_id=SystemAccount.INSURER,
        amount_cents=amount_cents,
        transaction=debit,
    )
    create_transactions([debit])
    try:
        post_transfers([transfer])
    except InsufficientFundsError as error:
        raise ShortfallError(
            amount_cents=amount_cents, missing_cents=error.missing_cents
        ) from error
    return debit


def pay_due_refund(policy: Policy) -> None:
    """Credit the positive `refund_due_cents` of a locked `policy`."""
    wallet = policy.user.wallet
    refund = Transaction(
        wallet=wallet,
        type=TransactionType.REFUND,
        status=TransactionStatus.COMPLETED,
        amount_cents=policy.refund_due_cents,
        counterparty=policy.plan.name,
        original_id=policy.purchase_id,
    )
    transfer = Transfer(
        source_id=SystemAccount.INSURER,
        destination_id=wallet.available_account_id,
        amount_cents=policy.refund_due_cents,
        transaction=refund,
    )
    create_transactions([refund])
    post_transfers([transfer])
    policy.refund_due_cents = 0
    policy.save(update_fields=["refund_due_cents"])
