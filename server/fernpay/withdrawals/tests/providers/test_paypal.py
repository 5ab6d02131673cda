import pytest

from dev.providers.paypal import CREATE_PAYOUT
from dev.providers.server import FakeResponse
from fernpay.fx.tests.factories import set_rates
from fernpay.ledger.tests.factories import get_balances
from fernpay.notifications.models import OperatorAlert
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.tests.factories import withdraw_funds
from fernpay.withdrawals.tests.providers.scheduler import run_tasks, run_until_paid

VALIDATION_ERROR = FakeResponse(400, {"name": "VALIDATION_ERROR"})


@pytest.fixture
def provider_name():
    return "paypal"


def test_idempotency_keys_are_the_withdrawal_id(paypal, payout):
    run_tasks()

    [request] = [request for request in paypal.requests if request.line == CREATE_PAYOUT]
    assert request.headers["PayPal-Request-Id"] == str(payout.id)
    assert request.body["sender_batch_header"]["sender_batch_id"] == str(payout.id)


def test_duplicate_error_adopts_original_payout(paypal, payout):
    original_id = run_tasks().provider_payout_id
    Withdrawal.objects.update(state="submitting", provider_payout_id="")

    assert run_tasks(hours=1).provider_payout_id == original_id
    assert len(paypal.list_payments()) == 1


def test_forint_amount_is_sent_without_decimals(worker, paypal):
    set_rates(HUF="368.53")
    withdraw_funds(worker, type="paypal", currency="HUF")

    run_tasks()

    assert paypal.list_payments() == [(36116, "HUF")]


def test_expired_access_token_is_replaced(paypal, payout):
    run_tasks()
    paypal.access_tokens.clear()
    paypal.deliver_payments()

    assert run_tasks(hours=1).state == "paid"


def test_wrong_credentials_send_one_alert_for_all_payouts(worker, payout, settings):
    settings.PAYPAL_CLIENT_SECRET = "wrong"
    withdraw_funds(worker, type="paypal")

    run_tasks()

    assert "PAYPAL_CLIENT_SECRET" in OperatorAlert.objects.get().body


@pytest.mark.parametrize(
    ("item_status", "batch_status", "expected_state"),
    [
        ("PENDING", "SUCCESS", "submitted"),
        ("ONHOLD", "SUCCESS", "submitted"),
        ("UNCLAIMED", "SUCCESS", "submitted"),
        ("FAILED", "SUCCESS", "failed"),
        ("BLOCKED", "SUCCESS", "failed"),
        (None, "PENDING", "submitted"),
        (None, "SUCCESS", "submitted"),
        (None, "DENIED", "failed"),
    ],
)
def test_status_maps_to_state(paypal, payout, item_status, batch_status, expected_state):
    run_tasks()
    paypal.set_status(item_status, batch_status)

    assert run_tasks(hours=1).state == expected_state


def test_unclaimed_payout_tells_worker_once(worker, paypal, payout):
    run_tasks()
    paypal.set_status("UNCLAIMED")

    run_tasks(days=1)
    run_tasks(days=2)

    assert worker.notifications.filter(title="Claim your €90.16 at PayPal").count() == 1


def test_return_of_dollar_payout_is_credited(worker, paypal):
    withdraw_funds(worker, type="paypal", currency="USD")
    run_until_paid(paypal)
    paypal.refund_payments()

    assert run_tasks(days=20).returned_cents == 9800


def test_refund_by_recipient_before_first_success_is_not_a_failure(worker, paypal, payout):
    run_tasks()
    paypal.set_status("REFUNDED")

    assert "came back" in run_tasks(hours=1).review_reason
    assert get_balances(worker) == (40_000, 0)


def test_validation_error_on_first_attempt_fails_withdrawal(paypal, payout):
    paypal.refuse_next(CREATE_PAYOUT, VALIDATION_ERROR)

    assert run_tasks().state == "failed"


def test_validation_error_after_unknown_outcome_is_not_refunded(worker, paypal, payout):
    paypal.refuse_next(CREATE_PAYOUT, FakeResponse(500))
    run_tasks()
    paypal.refuse_next(CREATE_PAYOUT, VALIDATION_ERROR)

    assert "VALIDATION_ERROR" in run_tasks(hours=1).review_reason
    assert get_balances(worker) == (40_000, 10_000)


def test_short_paypal_balance_is_reported_and_retried(paypal, payout):
    paypal.refuse_next(CREATE_PAYOUT, FakeResponse(422, {"name": "INSUFFICIENT_FUNDS"}))

    assert "INSUFFICIENT_FUNDS" in run_tasks().review_reason
    assert run_tasks(hours=1).state == "submitted"
