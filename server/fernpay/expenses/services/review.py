"""The employer admin's decisions.

`submitted_at` identifies the submission that the reviewer saw. A decision on an expense that has
been resubmitted since is refused.
"""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from fernpay.core.dates import format_date
from fernpay.core.errors import DomainError
from fernpay.expenses.models import Expense, ExpenseStatus
from fernpay.expenses.selectors import get_expected_pay_date
from fernpay.fx.services import get_rate
from fernpay.notifications.models import Category, Notification, Resource
from fernpay.notifications.services import notify
from fernpay.users.models import StaffUser


@transaction.atomic
def approve_expense(
    *, expense: Expense, submitted_at: datetime, reviewer: StaffUser, note: str = ""
) -> Expense:
    expense = _lock_submitted_expense(expense.id, submitted_at)
    if expense.rate is None:
        expense.set_rate(get_rate(expense.currency))
    _record_review(expense, ExpenseStatus.APPROVED, reviewer, note)
    pay_date = get_expected_pay_date(expense)
    payment = f"your pay on {format_date(pay_date)}" if pay_date else "your next payment"
    _notify_worker(expense, "Expense approved", f"{expense}, will be added to {payment}.")
    return expense


@transaction.atomic
def reject_expense(
    *, expense: Expense, submitted_at: datetime, reviewer: StaffUser, note: str
) -> Expense:
    if not note.strip():
        raise DomainError("note_required", "Say why you are rejecting it.", field="note")
    expense = _lock_submitted_expense(expense.id, submitted_at)
    _record_review(expense, ExpenseStatus.REJECTED, reviewer, note)
    _notify_worker(expense, "Expense rejected", f"{expense}: “{note}”")
    return expense


def _lock_submitted_expense(expense_id: UUID, submitted_at: datetime) -> Expense:
    expense = get_object_or_404(Expense.objects.select_for_update(), id=expense_id)
    if expense.status != ExpenseStatus.SUBMITTED:
        raise DomainError("already_reviewed", "This expense has already been reviewed.")
    if expense.submitted_at != submitted_at:
        raise DomainError(
            "expense_changed", "This expense changed after you opened it. Check it again."
        )
    return expense


def _record_review(expense: Expense, status: ExpenseStatus, reviewer: StaffUser, note: str) -> None:
    expense.status = status
    expense.reviewer = reviewer
    expense.reviewer_note = note
    expense.reviewed_at = timezone.now()
    expense.save()


def _notify_worker(expense: Expense, title: str, body: str) -> None:
    if expense.contract.user_id is None:
        return
    notify(
        Notification(
            user_id=expense.contract.user_id,
            category=Category.REVIEWS,
            title=title,
            body=body,
            link=f"expenses/{expense.id}",
            resources=[Resource.EXPENSES],
        )
    )
