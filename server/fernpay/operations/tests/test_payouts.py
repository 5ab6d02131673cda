import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.urls import reverse

from fernpay.core.tests.consoles import submit_action
from fernpay.ledger.tests.factories import create_worker, get_balances
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.services.destinations import erase_destinations
from fernpay.withdrawals.tests.factories import pay_payout, withdraw_funds


def get_url(view_name, *args):
    return reverse(f"operations:withdrawals_withdrawal_{view_name}", args=args)


def post_action(client, view_name, payout, **values):
    return submit_action(client, get_url(view_name, payout.id), **values)


@pytest.fixture
def payout(db):
    return withdraw_funds(create_worker(balance_cents=50_000))


@pytest.mark.parametrize(("status", "is_listed"), [("waiting", True), ("overdue", False)])
def test_queue_filters_by_status(operator_client, payout, status, is_listed):
    page = operator_client.get(get_url("changelist"), {"status": status}).text

    assert (payout.reference in page) is is_listed


def test_queue_has_constant_query_count(operator_client, payout, django_assert_max_num_queries):
    with CaptureQueriesContext(connection) as queries:
        operator_client.get(get_url("changelist"))
    for _ in range(3):
        withdraw_funds(create_worker(balance_cents=10_000))

    with django_assert_max_num_queries(len(queries)):
        operator_client.get(get_url("changelist"))


def test_details_are_masked_before_export(operator_client, payout):
    assert "amara@example.com" not in operator_client.get(get_url("change", payout.id)).text


def test_full_details_show_after_export(operator_client, payout):
    post_action(operator_client, "export_payout", payout)

    assert "amara@example.com" in operator_client.get(get_url("change", payout.id)).text


def test_paid_payout_offers_only_return(operator_client, payout):
    pay_payout(payout)

    page = operator_client.get(get_url("change", payout.id)).text

    assert "Mark as returned" in page
    assert "Mark as failed" not in page


def test_payout_page_outlives_erasure(operator_client, payout):
    erase_destinations(user=pay_payout(payout).user)

    assert payout.reference in operator_client.get(get_url("change", payout.id)).text


def test_operator_marks_payout_paid(operator_client, payout):
    post_action(operator_client, "mark_paid", payout, payout_reference="WIRE-7")

    assert get_balances(payout.user) == (40_000, 0)


def test_operator_marks_payout_failed(operator_client, payout):
    post_action(operator_client, "mark_failed", payout, failure_code="invalid_details")

    assert get_balances(payout.user) == (50_000, 0)


def test_operator_marks_payout_returned(operator_client, payout):
    pay_payout(payout)

    post_action(
        operator_client, "mark_returned", payout, returned_cents="$85.50", failure_code="refused"
    )

    assert get_balances(payout.user) == (48_550, 0)


def test_stale_form_explains_that_payout_is_settled(operator_client, payout):
    pay_payout(payout)

    response = post_action(operator_client, "mark_failed", payout, failure_code="refused")

    assert "already marked as paid" in response.text


def test_form_asks_for_providers_confirmation(operator_client, payout):
    Withdrawal.objects.update(provider="wise", state="unconfirmed", attempt_count=3)

    response = post_action(operator_client, "mark_failed", payout, failure_code="not_sent")

    assert list(response.context["form"].errors) == ["provider_confirmation"]


def test_employer_admin_cannot_settle_payout(console_client, payout):
    post_action(console_client, "mark_failed", payout, failure_code="refused")

    assert get_balances(payout.user) == (40_000, 10_000)
