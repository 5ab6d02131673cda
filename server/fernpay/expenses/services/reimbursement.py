from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fernpay.expenses.models import Expense, ExpenseStatus


@transaction.atomic
def mark_expenses_reimbursed(*, expense_ids: Collection[UUID]) -> None:
    """Record the payment of approved expenses. Call it in the transaction that pays them."""
    updated_count = Expense.objects.filter(
        id__in=expense_ids, status=ExpenseStatus.APPROVED
    ).update(status=ExpenseStatus.REIMBURSED, reimbursed_at=timezone.now())
    if updated_count != len(expense_ids):
        raise ValueError(f"only {updated_count} of {len(expense_ids)} expense_ids are approved")
