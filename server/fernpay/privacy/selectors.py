from dataclasses import dataclass
from datetime import datetime

from django.db import models
from django.db.models import Sum

from fernpay.contracts.models import Contract
from fernpay.contracts.selectors import OPEN_STATUSES
from fernpay.core.money import format_money
from fernpay.expenses.models import Expense, ExpenseStatus
from fernpay.ledger.accounts import get_wallet
from fernpay.privacy.models import DeletionRequest
from fernpay.users.models import User
from fernpay.withdrawals.choices import OPEN_STATES
from fernpay.withdrawals.services.payout_methods import MINIMUM_WITHDRAWAL_CENTS


class BlockerCode(models.TextChoices):
    """The label is the reason that the worker reads, in which "{}" stands for the amount."""

    BALANCE = "balance", "You still have {} in your balance. Withdraw it first."
    SMALL_BALANCE = (
        "small_balance",
        "You still have {} in your balance. Send it to yourself first, without a fee.",
    )
    PENDING_WITHDRAWAL = (
        "pending_withdrawal",
        "{} that you withdrew is still on its way. Wait until it has arrived.",
    )
    PENDING_CARD_SPEND = (
        "pending_card_spend",
        "{} is reserved for card payments. They settle within 7 days.",
    )


@dataclass(frozen=True)
class Blocker:
    code: BlockerCode
    amount_cents: int

    @property
    def reason(self) -> str:
        return self.code.label.format(format_money(self.amount_cents))


@dataclass(frozen=True)
class DeletionOverview:
    deletion_status: str
    due_at: datetime | None
    blockers: list[Blocker]
    open_contracts: list[Contract]
    insurance_plan_name: str | None
    unpaid_expense_count: int


def find_open_request(*, user: User) -> DeletionRequest | None:
    return user.deletion_requests.filter(closed_at=None).first()


def list_blockers(*, user: User) -> list[Blocker]:
    wallet = get_wallet(user=user)
    withdrawal_cents = user.withdrawals.filter(state__in=OPEN_STATES).aggregate(
        total_cents=Sum("source_cents", default=0)
    )["total_cents"]
    is_below_minimum = wallet.available_cents < MINIMUM_WITHDRAWAL_CENTS
    balance_code = BlockerCode.SMALL_BALANCE if is_below_minimum else BlockerCode.BALANCE
    candidates = [
        Blocker(balance_code, wallet.available_cents),
        Blocker(BlockerCode.PENDING_WITHDRAWAL, withdrawal_cents),
        Blocker(BlockerCode.PENDING_CARD_SPEND, wallet.pending_cents - withdrawal_cents),
    ]
    return [blocker for blocker in candidates if blocker.amount_cents > 0]


def get_deletion_overview(*, user: User) -> DeletionOverview:
    open_request = find_open_request(user=user)
    open_contracts = user.contracts.filter(status__in=OPEN_STATUSES).select_related("employer")
    plan_names = user.policies.filter(is_open=True).values_list("plan__name", flat=True)
    unpaid_expenses = Expense.objects.filter(
        contract__user=user, status__in=[ExpenseStatus.SUBMITTED, ExpenseStatus.APPROVED]
    )
    return DeletionOverview(
        deletion_status=user.deletion_status,
        due_at=open_request.due_at if open_request else None,
        blockers=list_blockers(user=user),
        open_contracts=list(open_contracts.order_by("start_date")),
        insurance_plan_name=plan_names.first(),
        unpaid_expense_count=unpaid_expenses.count(),
    )
