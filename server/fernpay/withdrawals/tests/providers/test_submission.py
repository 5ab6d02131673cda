from threading import Event

import pytest
import requests
from django.db import connection

from dev.providers.paypal import CREATE_PAYOUT
from dev.providers.server import FakeResponse
from dev.providers.wise import CREATE_TRANSFER, FUND_TRANSFER
from fernpay.core.tests.concurrency import run_concurrently
from fernpay.ledger.tests.factories import get_balances
from fernpay.notifications.models import OperatorAlert
from fernpay.withdrawals.providers.registry import check_provider_settings
from fernpay.withdrawals.tasks import submit_pending_payouts
from fernpay.withdrawals.tests.factories import withdraw_funds
from fernpay.withdrawals.tests.providers.scheduler import run_tasks

PAYING_REQUEST = f"{CREATE_PAYOUT}|{FUND_TRANSFER}"


def fail_after_processing(process_request):
    process_request()
    return FakeResponse(500)


def test_provider_pays_exactly_the_quoted_amount(provider, payout):
    assert run_tasks().state == "submitted"
    assert provider.list_payments() == [(payout.target_amount, "EUR")]


@pytest.mark.parametrize(
    ("provider_name", "line_pattern"),
    [("paypal", CREATE_PAYOUT), ("wise", CREATE_TRANSFER), ("wise", FUND_TRANSFER)],
)
def test_timeout_after_acceptance_pays_once(provider, payout, monkeypatch, line_pattern):
    client_timed_out = Event()

    def delay_response(process_request):
        response = process_request()
        client_timed_out.wait()
        return response

    provider.intercept_next(line_pattern, delay_response)
    with monkeypatch.context() as patch:
        patch.setattr("fernpay.withdrawals.providers.paypal.TIMEOUT_SECONDS", 1)
        patch.setattr("fernpay.fx.wise.READ_TIMEOUT_SECONDS", 1)
        state_after_timeout = run_tasks().state
    client_timed_out.set()

    assert (state_after_timeout, run_tasks(hours=1).state) == ("submitting", "submitted")
    assert len(provider.list_payments()) == 1


def test_429_is_retried_after_stated_delay(provider, payout):
    provider.refuse_next(PAYING_REQUEST, FakeResponse(429, headers={"Retry-After": "600"}))
    run_tasks()

    assert run_tasks(minutes=9).attempt_count == 1
    assert run_tasks(minutes=11).state == "submitted"


def test_stated_delay_is_limited_to_one_day(provider, payout):
    provider.refuse_next(PAYING_REQUEST, FakeResponse(429, headers={"Retry-After": "1800000000"}))
    run_tasks()

    assert run_tasks(hours=25).state == "submitted"


def test_malformed_submission_response_goes_to_review(provider, payout):
    provider.refuse_next(PAYING_REQUEST, FakeResponse(200, {}))

    assert "unexpected format" in run_tasks().review_reason


def test_unknown_outcome_is_neither_resubmitted_late_nor_refunded(worker, provider, payout):
    provider.intercept_next(PAYING_REQUEST, fail_after_processing)
    run_tasks()

    assert run_tasks(days=31).state == "unconfirmed"
    assert len(provider.list_payments()) == 1
    assert get_balances(worker) == (40_000, 10_000)


def test_end_of_resubmission_alerts_operator(provider, payout):
    provider.refuse_next(PAYING_REQUEST, FakeResponse(503))
    run_tasks()

    run_tasks(days=4)

    assert payout.reference in OperatorAlert.objects.get().subject


def test_provider_is_fixed_at_confirmation(provider, payout, settings):
    settings.PAYOUT_PROVIDERS = {}

    assert run_tasks().state == "submitted"


def test_suspension_holds_unsent_payout(worker, provider, payout):
    worker.suspension_reason = "Account takeover"
    worker.save()

    assert run_tasks().state == "queued"
    assert provider.requests == []


@pytest.mark.django_db(transaction=True)
def test_confirmation_submits_outside_database_transaction(
    worker, provider, provider_name, monkeypatch
):
    send_request, transaction_states = requests.request, set()

    def record_transaction_state(*args, **kwargs):
        transaction_states.add(connection.in_atomic_block)
        return send_request(*args, **kwargs)

    monkeypatch.setattr(requests, "request", record_transaction_state)

    withdraw_funds(worker, type=provider_name)

    assert transaction_states == {False}


@pytest.mark.django_db(transaction=True)
def test_concurrent_tasks_make_one_attempt(
    worker, provider, provider_name, drop_first_task_message
):
    withdraw_funds(worker, type=provider_name)

    run_concurrently([submit_pending_payouts] * 5)

    assert worker.withdrawals.get().attempt_count == 1


def test_configured_provider_passes_system_check(provider):
    assert check_provider_settings() == []


@pytest.mark.parametrize("providers", [{"crypto": "wise"}, {"bank": "wsie"}, {"paypal": "paypal"}])
def test_impossible_provider_fails_system_check(wise, settings, providers):
    settings.PAYOUT_PROVIDERS = providers

    assert check_provider_settings()
