import pytest

from dev.providers.server import FakeResponse
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.withdrawals.services.manual_settlement import mark_failed, mark_paid
from fernpay.withdrawals.tests.providers.scheduler import run_tasks


@pytest.fixture
def resubmitting_payout(provider, payout):
    provider.refuse_next("POST .*", FakeResponse(503))
    return run_tasks()


def mark_payout_failed(payout, provider_confirmation="Case 4417"):
    return mark_failed(
        withdrawal_id=payout.id,
        failure_code="not_sent",
        provider_confirmation=provider_confirmation,
    )


def test_payout_being_resubmitted_cannot_be_failed(resubmitting_payout):
    with raises_domain_error("payout_in_progress"):
        mark_payout_failed(resubmitting_payout)


def test_payout_in_progress_at_provider_cannot_be_failed(payout):
    run_tasks()

    with raises_domain_error("payout_in_progress"):
        mark_payout_failed(payout)


def test_unconfirmed_payout_needs_providers_confirmation(resubmitting_payout):
    run_tasks(days=4)

    with raises_domain_error("provider_confirmation_required"):
        mark_payout_failed(resubmitting_payout, provider_confirmation="")


def test_providers_confirmation_is_kept_with_outcome(resubmitting_payout):
    failed = mark_payout_failed(run_tasks(days=4))

    assert (failed.state, failed.provider_confirmation) == ("failed", "Case 4417")


def test_payout_settled_before_submission_never_reaches_provider(provider, payout):
    mark_paid(withdrawal_id=payout.id, payout_reference="Wire 17")

    run_tasks()

    assert provider.requests == []
