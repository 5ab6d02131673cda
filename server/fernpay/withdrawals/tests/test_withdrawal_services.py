import re

import pytest

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.fx.tests.factories import set_rates
from fernpay.ledger.tests.factories import create_worker, get_balances
from fernpay.withdrawals.services.destinations import erase_destinations, update_destination
from fernpay.withdrawals.services.withdrawals import create_closing_withdrawal, create_withdrawal
from fernpay.withdrawals.tests.factories import add_destination, quote_destination, withdraw_funds


def withdraw_closing_balance(balance_cents, type="bank", currency="USD"):
    user = create_worker(balance_cents=balance_cents)
    return create_closing_withdrawal(user=user, destination=add_destination(user, type, currency))


def test_withdrawal_has_readable_reference(worker):
    assert re.fullmatch(r"FP-[2-9A-Z]{4}-[2-9A-Z]{4}", withdraw_funds(worker).reference)


def test_quote_is_refused_after_destination_is_edited(worker):
    destination = add_destination(worker, "paypal")
    quote = quote_destination(destination)
    update_destination(
        user=worker, destination_id=destination.id, details={"email": "b@example.com"}
    )

    with raises_domain_error("destination_changed"):
        create_withdrawal(user=worker, quote=quote)


def test_quote_is_refused_after_balance_falls(worker):
    quote = quote_destination(add_destination(worker), 30_000)
    withdraw_funds(worker, 30_000)

    with raises_domain_error("insufficient_funds"):
        create_withdrawal(user=worker, quote=quote)


@pytest.mark.parametrize("balance_cents", [1, 999])
def test_closing_withdrawal_takes_whole_balance_without_fee(db, balance_cents):
    withdrawal = withdraw_closing_balance(balance_cents)

    assert (withdrawal.fee_cents, withdrawal.target_amount_minor) == (0, balance_cents)
    assert get_balances(withdrawal.user) == (0, balance_cents)


@pytest.mark.parametrize("balance_cents", [0, 1000])
def test_closing_withdrawal_is_only_for_balance_under_minimum(db, balance_cents):
    with raises_domain_error("closing_withdrawal_unavailable"):
        withdraw_closing_balance(balance_cents)


def test_closing_withdrawal_goes_to_operator_queue(db, settings):
    settings.PAYOUT_PROVIDERS = {"bank": "wise"}

    assert withdraw_closing_balance(500).provider == "operator"


def test_closing_withdrawal_that_rounds_to_zero_is_refused(db):
    set_rates(TWD="32.3")

    with raises_domain_error("amount_too_small"):
        withdraw_closing_balance(1, "paypal", "TWD")


def test_erasure_removes_destinations_and_their_copies(worker):
    withdrawal = withdraw_funds(worker)

    erase_destinations(user=worker)

    withdrawal.refresh_from_db()
    assert (withdrawal.destination, withdrawal.destination_details) == (None, None)


def test_erasure_removes_provider_confirmation(worker):
    withdraw_funds(worker)
    worker.withdrawals.update(provider_confirmation="Case 4417, Amara Okafor")

    erase_destinations(user=worker)

    assert worker.withdrawals.get().provider_confirmation == ""
