import pytest

from dev.providers.server import FakeResponse
from fernpay.ledger.tests.factories import get_balances
from fernpay.notifications.models import OperatorAlert
from fernpay.users.services import set_suspension
from fernpay.withdrawals.services.manual_settlement import mark_returned
from fernpay.withdrawals.tests.providers.scheduler import run_tasks, run_until_paid


def test_delivered_payout_completes_with_providers_reference(worker, provider, payout):
    paid = run_until_paid(provider)

    assert paid.provider_payout_id in paid.payout_reference
    assert get_balances(worker) == (40_000, 0)


def test_undelivered_payout_is_refunded_once(worker, provider, payout):
    run_tasks()
    provider.refund_payments()

    assert [run_tasks(days=day).state for day in (1, 2)] == ["failed", "failed"]
    assert get_balances(worker) == (50_000, 0)


def test_late_success_after_failure_changes_nothing(worker, provider, payout):
    run_tasks()
    provider.refund_payments()
    run_tasks(days=1)
    provider.deliver_payments()

    assert run_tasks(days=2).state == "failed"


def test_repeated_success_changes_nothing(provider, payout):
    run_until_paid(provider)

    assert run_tasks(days=2).transaction.events.count() == 1


def test_unknown_status_stays_processing_and_alerts_once(provider, payout):
    run_tasks()
    provider.set_status("QUARANTINED")
    run_tasks(days=1)

    assert run_tasks(days=2).transaction.status == "processing"
    assert "QUARANTINED" in OperatorAlert.objects.get().body


def test_failed_poll_is_repeated(provider, payout):
    provider.refuse_next("GET .*", FakeResponse(502))

    assert run_until_paid(provider).state == "paid"


def test_successful_poll_clears_review(provider, payout):
    provider.refuse_next("GET .*", FakeResponse(404))

    assert "HTTP 404" in run_tasks().review_reason
    assert run_tasks(hours=1).review_reason == ""


def test_payout_in_progress_for_35_days_goes_to_review(provider, payout):
    run_tasks()

    assert "35 days" in run_tasks(days=36).review_reason


def test_time_on_hold_does_not_count_as_time_in_progress(worker, provider, payout):
    set_suspension(user=worker, reason="Identity check")
    run_tasks()
    set_suspension(user=worker, reason="")

    assert run_tasks(days=36).review_reason == ""


def test_malformed_status_response_goes_to_review(provider, payout):
    provider.refuse_next("GET .*", FakeResponse(200, {}))

    assert "unexpected format" in run_tasks().review_reason


def test_payout_whose_polls_fail_for_35_days_goes_to_review(provider, payout):
    run_tasks()
    provider.refuse_next("GET .*", FakeResponse(500))

    assert "35 days" in run_tasks(days=36).review_reason


def test_late_return_of_unstated_amount_waits_for_operator(worker, provider, payout):
    run_until_paid(provider)
    provider.refund_payments()

    assert "came back" in run_tasks(days=59).review_reason
    assert get_balances(worker) == (40_000, 0)


def test_late_partial_return_credits_amount_received_once(worker, provider, payout):
    run_until_paid(provider)
    provider.refund_payments()
    run_tasks(days=40)

    mark_returned(
        withdrawal_id=payout.id,
        returned_cents=7450,
        failure_code="refused",
        provider_confirmation="Statement line 88",
    )

    assert run_tasks(days=42).state == "returned"
    assert get_balances(worker) == (47_450, 0)


@pytest.mark.parametrize(("day_count", "is_scheduled"), [(59, True), (61, False)])
def test_polling_ends_60_days_after_completion(provider, payout, day_count, is_scheduled):
    run_until_paid(provider)

    assert bool(run_tasks(days=day_count).next_call_at) is is_scheduled
