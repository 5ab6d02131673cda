from dataclasses import dataclass

from fernpay.auto_withdrawals.models import AutoWithdrawalRule
from fernpay.insurance.selectors import get_next_premium_cents
from fernpay.ledger.models import Transaction, TransactionType
from fernpay.users.models import User
from fernpay.withdrawals.services.payout_methods import MINIMUM_WITHDRAWAL_CENTS


@dataclass(frozen=True)
class AutoWithdrawal:
    rule: AutoWithdrawalRule | None
    next_premium_cents: int
    last_pay_cents: int | None
    minimum_cents: int = MINIMUM_WITHDRAWAL_CENTS


def get_auto_withdrawal(*, user: User) -> AutoWithdrawal:
    credits = Transaction.objects.filter(wallet__user=user, type=TransactionType.PAYROLL_IN)
    return AutoWithdrawal(
        rule=AutoWithdrawalRule.objects.select_related("destination").filter(user=user).first(),
        next_premium_cents=get_next_premium_cents(user=user),
        last_pay_cents=credits.order_by("-created_at")
        .values_list("amount_cents", flat=True)
        .first(),
    )
