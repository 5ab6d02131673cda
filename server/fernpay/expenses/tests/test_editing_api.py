import pytest

from fernpay.expenses.models import Expense, ExpenseStatus
from fernpay.expenses.tests.factories import ExpenseFactory

READ_ONLY_STATUSES = [ExpenseStatus.SUBMITTED, ExpenseStatus.APPROVED, ExpenseStatus.REIMBURSED]


@pytest.fixture
def rejected_expense(contract):
    return ExpenseFactory(
        contract=contract,
        status=ExpenseStatus.REJECTED,
        amount_minor=1240,
        currency="GBP",
        reviewer_note="Wrong currency.",
    )


def resubmit_expense(api_client, expense, **changes):
    path = f"/expenses/{expense.id}/submit"
    return api_client.post(path, changes, headers=api_client.build_headers())


def test_editing_a_rejected_expense_returns_it_to_draft(api_client, rejected_expense):
    expense = api_client.patch(f"/expenses/{rejected_expense.id}", {"merchant": "Lumen"}).json()

    assert (expense["status"], expense["merchant"], expense["usdCents"]) == ("draft", "Lumen", None)


def test_resubmission_in_another_currency_uses_its_rate(api_client, rejected_expense):
    expense = resubmit_expense(api_client, rejected_expense, currency="EUR").json()

    assert (expense["status"], expense["usdCents"]) == ("submitted", 1348)


def test_resubmission_clears_the_reviewer_note(api_client, rejected_expense):
    assert resubmit_expense(api_client, rejected_expense).json()["reviewerNote"] == ""


def test_refused_resubmission_leaves_the_expense_rejected(api_client, rejected_expense):
    response = resubmit_expense(api_client, rejected_expense, currency="JPY")

    assert (response.status_code, Expense.objects.get().status) == (422, ExpenseStatus.REJECTED)


@pytest.mark.parametrize("status", [ExpenseStatus.DRAFT, ExpenseStatus.REJECTED])
def test_editable_expense_can_be_deleted(api_client, contract, status):
    expense = ExpenseFactory(contract=contract, status=status)

    api_client.delete(f"/expenses/{expense.id}")

    assert not Expense.objects.exists()


@pytest.mark.parametrize("status", READ_ONLY_STATUSES)
@pytest.mark.parametrize(("method", "suffix"), [("patch", ""), ("delete", ""), ("post", "/submit")])
def test_other_statuses_are_read_only(api_client, contract, status, method, suffix):
    path = f"/expenses/{ExpenseFactory(contract=contract, status=status).id}{suffix}"

    response = getattr(api_client, method)(path, headers=api_client.build_headers())

    assert response.json()["code"] == "expense_read_only"


@pytest.mark.parametrize(
    ("method", "suffix"), [("get", ""), ("patch", ""), ("delete", ""), ("post", "/submit")]
)
def test_expense_of_another_worker_is_not_found(api_client, method, suffix):
    path = f"/expenses/{ExpenseFactory(status=ExpenseStatus.REJECTED).id}{suffix}"

    response = getattr(api_client, method)(path, headers=api_client.build_headers())

    assert response.status_code == 404
