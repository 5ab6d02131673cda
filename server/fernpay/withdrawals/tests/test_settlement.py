import pytest

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.ledger.accounts import close_wallet
from fernpay.ledger.models import HeldCredit, SystemAccount, Transfer
from fernpay.ledger.status_text import STATUS_TEXTS
from fernpay.ledger.tests.factories import get_balances
from fernpay.withdrawals.services.destinations import update_destination
from fernpay.withdrawals.tests.factories import (
    add_destination,
    fail_payout,
    pay_payout,
    return_payout,
    withdraw_funds,
)


@pytest.fixture
def withdrawal(worker):
    return withdraw_funds(worker, 10_000, type="paypal")


def test_payment_clears_pending_balance(worker, withdrawal):
    assert pay_payout(withdrawal).transaction.status == "completed"
    assert get_balances(worker) == (40_000, 0)


def test_payment_posts_fee_to_fees_account(withdrawal):
    pay_payout(withdrawal)

    assert Transfer.objects.get(destination_id=SystemAccount.FEES).amount_cents == 200


def test_failure_restores_whole_amount_including_fee(worker, withdrawal):
    assert fail_payout(withdrawal).transaction.status == "failed"
    assert get_balances(worker) == (50_000, 0)


def test_failure_adds_one_linked_reversed_refund(withdrawal):
    fail_payout(withdrawal)

    refund = withdrawal.transaction.refunds.get()
    assert (refund.type, refund.status, refund.amount_cents) == ("refund", "reversed", 10_000)


@pytest.mark.parametrize("settle_first", [pay_payout, fail_payout])
@pytest.mark.parametrize("settle_again", [pay_payout, fail_payout])
def test_withdrawal_settles_once(withdrawal, settle_first, settle_again):
    settle_first(withdrawal)

    with raises_domain_error("already_settled"):
        settle_again(withdrawal)


@pytest.mark.parametrize(
    ("settle_payout", "expected_title"),
    [(pay_payout, "€90.16 was paid out"), (fail_payout, "Your withdrawal didn’t go through")],
)
def test_outcome_notifies_worker(worker, withdrawal, settle_payout, expected_title):
    settle_payout(withdrawal)

    assert worker.notifications.latest("created_at").title == expected_title


def test_return_credits_usd_received(worker, withdrawal):
    pay_payout(withdrawal)

    assert return_payout(withdrawal, 8500).transaction.status == "reversed"
    assert get_balances(worker) == (48_500, 0)


@pytest.mark.parametrize("returned_cents", [0, 10_001])
def test_return_is_at_most_source_amount(withdrawal, returned_cents):
    pay_payout(withdrawal)

    with raises_domain_error("invalid_return_amount"):
        return_payout(withdrawal, returned_cents)


def test_withdrawal_is_returned_once(withdrawal):
    return_payout(pay_payout(withdrawal), 100)

    with raises_domain_error("not_returnable"):
        return_payout(withdrawal, 100)


def test_processing_withdrawal_cannot_be_returned(withdrawal):
    with raises_domain_error("not_returnable"):
        return_payout(withdrawal, 100)


def test_return_to_closed_wallet_is_held_for_operator(worker):
    withdrawal = pay_payout(withdraw_funds(worker, 50_000))
    close_wallet(user=worker)

    return_payout(withdrawal, 49_000)

    assert HeldCredit.objects.get().transfer.amount_cents == 49_000


@pytest.mark.parametrize(("failure_code", "expected"), [("refused", False), ("not_sent", True)])
def test_only_refusal_makes_destination_unverified(worker, withdrawal, failure_code, expected):
    fail_payout(withdrawal, failure_code)

    assert worker.destinations.get().verified is expected


def test_refused_details_stay_unverified_when_added_again(worker, withdrawal):
    fail_payout(withdrawal)

    assert not add_destination(worker, "paypal").verified


def test_corrected_details_are_verified(worker, withdrawal):
    fail_payout(withdrawal)

    destination = update_destination(
        user=worker, destination_id=withdrawal.destination_id, details={"email": "b@example.com"}
    )

    assert destination.verified


def test_every_resulting_type_and_status_has_sentence(worker, withdrawal):
    pay_payout(withdraw_funds(worker))
    fail_payout(withdraw_funds(worker))
    return_payout(pay_payout(withdraw_funds(worker)), 100)

    assert set(worker.wallet.transactions.values_list("type", "status")) <= set(STATUS_TEXTS)
