from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from fernpay.fx.tests.factories import set_rates
from fernpay.ledger.tests.factories import create_worker, get_balances
from fernpay.users.tests.clients import create_api_client
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.tests.factories import add_destination


@pytest.fixture
def quote_token(worker, api_client):
    set_rates(EUR="0.92")
    query = {"amountCents": 10_000, "currency": "EUR", "destinationId": add_destination(worker).id}
    return api_client.get("/quote", query).json()["quoteToken"]


def post_withdrawal(client, quote_token, headers=None):
    headers = headers or client.build_headers(step_up=True)
    return client.post("/withdrawals", {"quoteToken": quote_token}, headers=headers)


def test_withdrawal_moves_amount_to_pending(worker, api_client, quote_token):
    response = post_withdrawal(api_client, quote_token)

    assert response.status_code == 201
    assert get_balances(worker) == (40_000, 10_000)


def test_withdrawal_keeps_quoted_terms_after_rate_change(api_client, quote_token):
    set_rates(EUR="0.95")

    body = post_withdrawal(api_client, quote_token).json()

    assert (body["feeCents"], body["rate"], body["targetAmount"]) == (50, "0.92", "91.54")


def test_withdrawal_response_masks_destination(api_client, quote_token):
    response = post_withdrawal(api_client, quote_token)

    assert response.json()["destinationSummary"] == "am•••@example.com"
    assert b"amara@" not in response.content


def test_withdrawal_transaction_is_processing_with_sentence(api_client, quote_token):
    transaction_id = post_withdrawal(api_client, quote_token).json()["transactionId"]

    transaction = api_client.get(f"/transactions/{transaction_id}").json()

    assert transaction["status"] == "processing"
    assert transaction["statusText"] == "Your withdrawal is on its way to Wise"


def test_withdrawal_requires_step_up(worker, api_client, quote_token):
    response = post_withdrawal(api_client, quote_token, api_client.build_headers())

    assert response.status_code == 403
    assert get_balances(worker) == (50_000, 0)


def test_retry_after_lost_response_returns_first_withdrawal(api_client, quote_token):
    headers = api_client.build_headers(step_up=True)
    first = post_withdrawal(api_client, quote_token, headers)

    with time_machine.travel(timezone.now() + timedelta(hours=1)):
        retry = post_withdrawal(api_client, quote_token, headers)

    assert (retry.status_code, retry.json()) == (201, first.json())
    assert Withdrawal.objects.count() == 1


def test_quote_works_once(worker, api_client, quote_token):
    post_withdrawal(api_client, quote_token)

    assert post_withdrawal(api_client, quote_token).json()["code"] == "quote_used"
    assert get_balances(worker) == (40_000, 10_000)


def test_quote_expires_after_60_seconds(api_client, quote_token):
    with time_machine.travel(timezone.now() + timedelta(seconds=61)):
        response = post_withdrawal(api_client, quote_token)

    assert response.json()["code"] == "quote_expired"
    assert not Withdrawal.objects.exists()


def test_quote_of_another_worker_is_refused(quote_token):
    other_client = create_api_client(create_worker(balance_cents=50_000))

    assert post_withdrawal(other_client, quote_token).json()["code"] == "invalid_quote"


def test_altered_quote_is_refused(api_client, quote_token):
    assert post_withdrawal(api_client, f"A{quote_token}").json()["code"] == "invalid_quote"


def test_suspension_after_quote_refuses_withdrawal(worker, api_client, quote_token):
    worker.suspension_reason = "Reported a stolen phone"
    worker.save()

    assert post_withdrawal(api_client, quote_token).json()["code"] == "account_suspended"
