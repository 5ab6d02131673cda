import pytest

from fernpay.expenses.models import Expense, ExpenseStatus
from fernpay.expenses.services.reimbursement import mark_expenses_reimbursed
from fernpay.expenses.tests.factories import ExpenseFactory


def test_approved_expense_is_marked_reimbursed():
    expense = ExpenseFactory(status=ExpenseStatus.APPROVED)

    mark_expenses_reimbursed(expense_ids=[expense.id])

    assert Expense.objects.get().status == ExpenseStatus.REIMBURSED


def test_expense_cannot_be_reimbursed_twice():
    expense = ExpenseFactory(status=ExpenseStatus.REIMBURSED)

    with pytest.raises(ValueError, match="0 of 1 expense_ids"):
        mark_expenses_reimbursed(expense_ids=[expense.id])
