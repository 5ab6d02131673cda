import pytest

from fernpay.expenses.models import ExpenseStatus
from fernpay.expenses.tests.factories import ExpenseFactory


def test_unreimbursed_list_has_every_other_status(api_client, contract):
    for status in ExpenseStatus:
        ExpenseFactory(contract=contract, status=status)

    statuses = {expense["status"] for expense in api_client.get("/expenses/unreimbursed").json()}

    assert statuses == {"draft", "submitted", "approved", "rejected"}


def test_approved_expense_is_expected_on_the_next_payday(api_client, contract):
    expense = ExpenseFactory(contract=contract, status=ExpenseStatus.APPROVED)

    assert api_client.get(f"/expenses/{expense.id}").json()["expectedPayDate"] == "2027-03-31"


def test_list_filters_by_status(api_client, contract):
    ExpenseFactory(contract=contract)
    reimbursed = ExpenseFactory(contract=contract, status=ExpenseStatus.REIMBURSED)

    results = api_client.get("/expenses?status=reimbursed").json()["results"]

    assert [expense["id"] for expense in results] == [str(reimbursed.id)]


def test_list_omits_other_workers(api_client):
    ExpenseFactory()

    assert api_client.get("/expenses").json()["results"] == []


@pytest.mark.parametrize("path", ["/expenses", "/expenses/unreimbursed"])
def test_query_count_is_constant(api_client, contract, django_assert_num_queries, path):
    ExpenseFactory.create_batch(5, contract=contract, status=ExpenseStatus.APPROVED)

    with django_assert_num_queries(4):
        api_client.get(path)


@pytest.mark.parametrize(
    ("overrides", "expected_is_duplicate"),
    [
        ({"merchant": "Lumen"}, True),
        ({"date": "2027-02-25"}, False),
        ({"amount": "12.41"}, False),
        ({"currency": "EUR"}, False),
    ],
)
def test_duplicate_has_the_same_date_amount_and_currency(
    post_expense, overrides, expected_is_duplicate
):
    post_expense()

    assert post_expense(**overrides).json()["isDuplicate"] is expected_is_duplicate


def test_earlier_expense_is_not_flagged_as_duplicate(api_client, post_expense):
    first_id = post_expense().json()["id"]
    post_expense()

    assert api_client.get(f"/expenses/{first_id}").json()["isDuplicate"] is False
