from dataclasses import dataclass
from datetime import date

from django.db.models import Exists, OuterRef, Prefetch, QuerySet

from fernpay.contracts.models import Contract
from fernpay.contracts.pay_calendar import get_next_payday
from fernpay.expenses.models import Expense, ExpenseStatus
from fernpay.users.models import User


@dataclass(frozen=True)
class ExpenseOverview:
    submitted_cents: int
    approved_cents: int
    expected_pay_date: date | None
    unreimbursed: list[Expense]


def build_duplicate_subquery() -> QuerySet[Expense]:
    """Match the earlier submissions with the outer expense's date, amount and currency.

    The caller restricts it to one worker or one contract.
    """
    return Expense.objects.filter(
        date=OuterRef("date"),
        amount_minor=OuterRef("amount_minor"),
        currency=OuterRef("currency"),
        submitted_at__lt=OuterRef("submitted_at"),
    )


def list_worker_expenses(*, user: User) -> QuerySet[Expense]:
    return (
        Expense.objects.filter(contract__user=user)
        .prefetch_related(Prefetch("contract", Contract.objects.select_related("employer", "user")))
        .annotate(is_duplicate=Exists(build_duplicate_subquery().filter(contract__user=user)))
    )


def get_expense_overview(*, user: User) -> ExpenseOverview:
    unreimbursed = list(
        list_worker_expenses(user=user)
        .exclude(status=ExpenseStatus.REIMBURSED)
        .order_by("-date", "-created_at")
    )
    submitted = [expense for expense in unreimbursed if expense.status == ExpenseStatus.SUBMITTED]
    approved = [expense for expense in unreimbursed if expense.status == ExpenseStatus.APPROVED]
    pay_dates = {get_expected_pay_date(expense) for expense in approved}
    return ExpenseOverview(
        submitted_cents=sum(expense.usd_cents or 0 for expense in submitted),
        approved_cents=sum(expense.usd_cents or 0 for expense in approved),
        expected_pay_date=pay_dates.pop() if len(pay_dates) == 1 else None,
        unreimbursed=unreimbursed,
    )


def get_expected_pay_date(expense: Expense) -> date | None:
    """Return the next payday for an approved expense, or None if no payday is scheduled."""
    contract = expense.contract
    if expense.status != ExpenseStatus.APPROVED or contract.user is None:
        return None
    return get_next_payday(contract=contract, today=contract.user.get_today())
