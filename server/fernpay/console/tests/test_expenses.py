import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.urls import reverse

from fernpay.console.tests.reviews import post_review
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.expenses.models import ExpenseStatus
from fernpay.expenses.tests.factories import ExpenseFactory, build_receipt_upload

LIST_URL = "/console/expenses/expense/"


def get_url(expense, view_name="change"):
    return reverse(f"console:expenses_expense_{view_name}", args=[expense.id])


@pytest.fixture
def expense(employer):
    return ExpenseFactory(contract__employer=employer, receipt=build_receipt_upload())


def test_queue_lists_only_the_employers_submitted_expenses(console_client, expense):
    ExpenseFactory(contract=expense.contract, status=ExpenseStatus.APPROVED)
    ExpenseFactory()

    assert list(console_client.get(LIST_URL).context["cl"].result_list) == [expense]


def test_search_ignores_accents(console_client, expense):
    assert "Café Lumen" in console_client.get(LIST_URL, {"q": "cafe"}).text


def test_review_page_shows_the_receipt(console_client, expense):
    assert f'src="{get_url(expense, "serve_receipt")}"' in console_client.get(get_url(expense)).text


def test_receipt_is_served_to_the_employer(console_client, expense):
    assert console_client.get(get_url(expense, "serve_receipt"))["Content-Type"] == "image/jpeg"


def test_receipt_is_not_served_without_sign_in(client, expense):
    assert client.get(get_url(expense, "serve_receipt")).status_code == 302


@pytest.mark.parametrize("view_name", ["change", "serve_receipt"])
def test_expense_of_another_employer_is_not_found(console_client, view_name):
    expense = ExpenseFactory(receipt=build_receipt_upload())

    assert console_client.get(get_url(expense, view_name)).status_code == 404


def test_draft_is_hidden_from_the_employer(console_client, employer):
    expense = ExpenseFactory(contract__employer=employer, status=ExpenseStatus.DRAFT)

    assert console_client.get(get_url(expense)).status_code == 404


@pytest.mark.parametrize(
    ("decision", "expected_status"), [("approve", "approved"), ("reject", "rejected")]
)
def test_decision_is_stored_with_its_note(console_client, expense, decision, expected_status):
    post_review(console_client, get_url(expense), expense, decision, note="Thanks.")

    assert (expense.status, expense.reviewer_note) == (expected_status, "Thanks.")


def test_rejection_without_a_note_shows_the_reason(console_client, expense):
    response = post_review(console_client, get_url(expense), expense, "reject")

    assert "Say why you are rejecting it." in response.text


def test_decision_opens_the_next_expense(console_client, expense):
    next_expense = ExpenseFactory(contract=expense.contract)

    response = post_review(console_client, get_url(expense), expense, "approve")

    assert response.url == get_url(next_expense)


def test_double_click_is_replayed(console_client, expense):
    key = uuid.uuid4()
    post_review(console_client, get_url(expense), expense, "approve", idempotency_key=key)

    response = post_review(
        console_client, get_url(expense), expense, "approve", idempotency_key=key
    )

    assert response.url == LIST_URL


def test_duplicate_links_to_the_earlier_expense(console_client, expense):
    duplicate = ExpenseFactory(contract=expense.contract)

    assert f'href="{get_url(expense)}"' in console_client.get(get_url(duplicate)).text


def test_expense_under_another_contract_is_not_disclosed_as_duplicate(console_client, employer):
    other_expense = ExpenseFactory()
    contract = ContractFactory(employer=employer, user=other_expense.contract.user)

    response = console_client.get(get_url(ExpenseFactory(contract=contract)))

    assert "Possible duplicate" not in response.text


def test_queue_query_count_is_constant(console_client, expense, django_assert_max_num_queries):
    with CaptureQueriesContext(connection) as single_row_queries:
        console_client.get(LIST_URL)
    ExpenseFactory.create_batch(3, contract__employer=expense.contract.employer)

    with django_assert_max_num_queries(len(single_row_queries)):
        console_client.get(LIST_URL)
