"""The worker's writes."""

import datetime
from dataclasses import dataclass, replace
from decimal import Decimal
from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from fernpay.contracts.models import Contract, ContractStatus
from fernpay.contracts.selectors import resolve_signed_contract
from fernpay.core.amount_parser import parse_amount
from fernpay.core.dates import format_date
from fernpay.core.errors import DomainError
from fernpay.core.money import to_decimal
from fernpay.expenses.models import EDITABLE_STATUSES, Expense, ExpenseStatus
from fernpay.expenses.services.receipts import delete_receipt_on_commit
from fernpay.fx.services import find_rate
from fernpay.users.models import User

MAX_AGE_DAYS = 365
# Per contract. It bounds GET /expenses/unreimbursed, which has no pagination.
MAX_UNREIMBURSED_COUNT = 500


@dataclass(frozen=True, kw_only=True)
class ExpenseDetails:
    merchant: str
    date: datetime.date
    amount: Decimal
    currency: str
    category: str
    note: str = ""
    receipt_name: str = ""
    ocr_confidence: float | None = None


@transaction.atomic
def create_expense(*, user: User, contract_id: UUID | None, details: ExpenseDetails) -> Expense:
    """Create an expense and submit it for review."""
    contract = resolve_signed_contract(user=user, contract_id=contract_id)
    if contract.expenses.exclude(status=ExpenseStatus.REIMBURSED).count() >= MAX_UNREIMBURSED_COUNT:
        raise DomainError(
            "too_many_expenses",
            f"You have {MAX_UNREIMBURSED_COUNT} unpaid expenses. "
            "You can add more once some are paid or deleted.",
        )
    expense = Expense(contract=contract)
    _apply_details(expense, details, today=user.get_today())
    _mark_submitted(expense)
    expense.save()
    return expense


@transaction.atomic
def update_expense(*, user: User, expense_id: UUID, changes: dict[str, Any]) -> Expense:
    """Apply `changes`, keyed by ExpenseDetails field, and return the expense to draft."""
    expense = _lock_editable_expense(user, expense_id)
    previous_details = _get_details(expense)
    details = replace(previous_details, **changes)
    _apply_details(expense, details, today=user.get_today())
    expense.status = ExpenseStatus.DRAFT
    expense.set_rate(None)
    expense.save()
    if previous_details.receipt_name not in ("", details.receipt_name):
        delete_receipt_on_commit(previous_details.receipt_name)
    return expense


@transaction.atomic
def resubmit_expense(*, user: User, expense_id: UUID, changes: dict[str, Any]) -> Expense:
    expense = update_expense(user=user, expense_id=expense_id, changes=changes)
    _mark_submitted(expense)
    expense.save()
    return expense


@transaction.atomic
def delete_expense(*, user: User, expense_id: UUID) -> None:
    expense = _lock_editable_expense(user, expense_id)
    if expense.receipt.name:
        delete_receipt_on_commit(expense.receipt.name)
    expense.delete()


def _lock_editable_expense(user: User, expense_id: UUID) -> Expense:
    expenses = Expense.objects.select_for_update(of=["self"]).select_related("contract")
    expense = get_object_or_404(expenses, id=expense_id, contract__user=user)
    if expense.status not in EDITABLE_STATUSES:
        raise DomainError(
            "expense_read_only",
            f"This expense has been {expense.status}, so it can’t be changed.",
            status=HTTPStatus.CONFLICT,
        )
    return expense


def _get_details(expense: Expense) -> ExpenseDetails:
    return ExpenseDetails(
        merchant=expense.merchant,
        date=expense.date,
        amount=to_decimal(expense.amount_minor, expense.currency),
        currency=expense.currency,
        category=expense.category,
        note=expense.note,
        receipt_name=expense.receipt.name or "",
        ocr_confidence=expense.ocr_confidence,
    )


def _apply_details(expense: Expense, details: ExpenseDetails, *, today: datetime.date) -> None:
    _validate_age(details.date, today=today)
    _validate_contract_dates(details.date, contract=expense.contract, today=today)
    if details.amount <= 0:
        raise DomainError("invalid_amount", "Enter an amount above zero.", field="amount")
    # With four decimal places, the parser cannot read the point as a thousands separator.
    expense.amount_minor = parse_amount(f"{details.amount:.4f}", currency=details.currency)
    expense.currency = details.currency
    expense.merchant = details.merchant
    expense.date = details.date
    expense.category = details.category
    expense.note = details.note
    expense.receipt = details.receipt_name
    expense.ocr_confidence = details.ocr_confidence


def _validate_age(day: datetime.date, *, today: datetime.date) -> None:
    if day > today:
        raise DomainError("date_in_future", "The date can’t be in the future.", field="date")
    if (today - day).days > MAX_AGE_DAYS:
        reason = f"Expenses older than {MAX_AGE_DAYS} days can’t be claimed."
        raise DomainError("date_too_old", reason, field="date")


def _validate_contract_dates(
    day: datetime.date, *, contract: Contract, today: datetime.date
) -> None:
    """A contract that is over accepts only the dates within it."""
    start_date, end_date = contract.start_date, contract.end_date
    if end_date is None or (contract.status == ContractStatus.ACTIVE and today <= end_date):
        return
    if end_date < start_date:
        reason = "This contract was terminated before it began, so it has no expenses to claim."
        raise DomainError("date_outside_contract", reason, field="date")
    if not start_date <= day <= end_date:
        raise DomainError(
            "date_outside_contract",
            f"This contract ran from {format_date(start_date)} to {format_date(end_date)}. "
            "Choose a date within it.",
            field="date",
        )


def _mark_submitted(expense: Expense) -> None:
    expense.status = ExpenseStatus.SUBMITTED
    expense.submitted_at = timezone.now()
    expense.set_rate(find_rate(expense.currency))
    expense.reviewer = None
    expense.reviewer_note = ""
    expense.reviewed_at = None
