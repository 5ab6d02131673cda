from datetime import date

from django.db.models import Exists, OuterRef, Prefetch, QuerySet

from fernpay.contracts.models import Contract
from fernpay.contracts.pay_calendar import get_next_payday
from fernpay.contracts.selectors import list_contract_ids
from fernpay.expenses.models import Expense, ExpenseStatus
from fernpay.users.models import User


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
    contract_ids = list_contract_ids(user=user)
    return (
        Expense.objects.filter(contract__in=contract_ids)
        .prefetch_related(Prefetch("contract", Contract.objects.select_related("employer", "user")))
        .annotate(is_duplicate=Exists(build_duplicate_subquery().filter(contract__in=contract_ids)))
    )


def get_expected_pay_date(expense: Expense) -> date | None:
    """Return the next payday for an approved expense, or None if no payday is scheduled."""
    contract = expense.contract
    if expense.status != ExpenseStatus.APPROVED or contract.user is None:
        return None
    return get_next_payday(contract=contract, today=contract.user.get_today())
