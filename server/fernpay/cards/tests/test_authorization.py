from datetime import timedelta

import pytest

from fernpay.cards.models import DeclineCode
from fernpay.cards.services.controls import change_pin, get_card_details, set_card_frozen
from fernpay.cards.services.issuing import replace_card
from fernpay.cards.tests.factories import PIN, create_spend, request_spend
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.fx.tests.factories import set_rates
from fernpay.ledger.models import Transaction
from fernpay.ledger.tests.factories import credit_wallet, get_balances
from fernpay.users.services import set_suspension

WRONG_PIN = "0000"


def enter_wrong_pin(card, attempt_count):
    for _ in range(attempt_count):
        request_spend(card, 100, pin=WRONG_PIN)


def test_approved_spend_moves_amount_to_pending(worker, card):
    decision = request_spend(card, 3000)

    assert decision.approved
    assert get_balances(worker) == (47_000, 3000)


def test_approved_spend_notifies_worker(worker, card):
    request_spend(card, 3000)

    assert worker.notifications.get().title == "$30.00 at Café Lumen"


@pytest.mark.parametrize(
    ("currency", "rate", "amount_minor", "expected_cents"),
    [
        ("GBP", "0.79", 1240, 1570),
        ("JPY", "151.237", 1500, 992),
        ("KWD", "0.3072", 12_345, 4019),
        ("VND", "25310", 1, 1),
    ],
)
def test_foreign_spend_converts_without_markup(card, currency, rate, amount_minor, expected_cents):
    set_rates(**{currency: rate})

    transaction = create_spend(card, amount_minor, currency=currency).transaction

    assert transaction.amount_cents == -expected_cents
    assert transaction.foreign_amount_minor == amount_minor


def test_spend_without_rate_is_declined(card):
    assert request_spend(card, 1240, currency="GBP").decline_code == DeclineCode.RATE_UNAVAILABLE


def test_decline_is_failed_transaction_with_reason_and_no_transfer(card):
    set_card_frozen(card=card, frozen=True)

    transaction = create_spend(card, 3000).transaction

    assert (transaction.status, transaction.failure_reason) == ("failed", "The card was frozen")
    assert not transaction.transfers.exists()


def test_unfrozen_card_is_approved(card):
    set_card_frozen(card=card, frozen=True)
    set_card_frozen(card=card, frozen=False)

    assert request_spend(card, 3000).approved


def test_card_before_activation_is_declined(shipped_card):
    assert request_spend(shipped_card, 100).decline_code == DeclineCode.NOT_ACTIVE


def test_cancelled_card_is_declined(card):
    replace_card(card=card)

    assert request_spend(card, 100).decline_code == DeclineCode.NOT_ACTIVE


@pytest.mark.parametrize(("day_offset", "expected_code"), [(0, None), (1, DeclineCode.EXPIRED)])
def test_card_works_until_end_of_expiry_month(card, time_machine, day_offset, expected_code):
    time_machine.move_to(card.expires_on + timedelta(days=day_offset))

    assert request_spend(card, 100).decline_code == expected_code


def test_suspended_worker_is_declined(worker, card):
    set_suspension(user=worker, reason="Identity check")

    assert request_spend(card, 100).decline_code == DeclineCode.ACCOUNT_SUSPENDED


@pytest.mark.parametrize(
    ("amount_cents", "expected_code"), [(50_000, None), (50_001, DeclineCode.INSUFFICIENT_FUNDS)]
)
def test_spend_may_not_exceed_balance(card, amount_cents, expected_code):
    assert request_spend(card, amount_cents).decline_code == expected_code


def test_wrong_security_code_is_declined(card):
    wrong_code = f"{(int(get_card_details(card=card).security_code) + 1) % 1000:03}"

    assert request_spend(card, 100, security_code=wrong_code).decline_code == DeclineCode.WRONG_CODE


def test_wrong_expiry_is_declined(card):
    assert request_spend(card, 100, expiry="01/20").decline_code == DeclineCode.WRONG_CODE


def test_unknown_number_is_declined_without_record(card):
    decision = request_spend(card, 100, number="4000000000000002")

    assert decision.decline_code == DeclineCode.UNKNOWN_CARD
    assert not Transaction.objects.exists()


@pytest.mark.parametrize(
    ("pin", "expected_code"), [(PIN, None), (WRONG_PIN, DeclineCode.WRONG_PIN)]
)
def test_shop_spend_checks_pin(physical_card, pin, expected_code):
    assert request_spend(physical_card, 100, pin=pin).decline_code == expected_code


def test_virtual_card_is_declined_in_shop(card):
    assert request_spend(card, 100, pin=PIN).decline_code == DeclineCode.ONLINE_ONLY


def test_three_wrong_pins_block_correct_pin(physical_card):
    enter_wrong_pin(physical_card, 3)

    assert request_spend(physical_card, 100, pin=PIN).decline_code == DeclineCode.PIN_BLOCKED


def test_blocked_pin_leaves_online_spends_working(physical_card):
    enter_wrong_pin(physical_card, 3)

    assert request_spend(physical_card, 100).approved


def test_correct_pin_resets_failure_count(physical_card):
    enter_wrong_pin(physical_card, 2)
    request_spend(physical_card, 100, pin=PIN)
    enter_wrong_pin(physical_card, 2)

    assert request_spend(physical_card, 100, pin=PIN).approved


def test_changing_pin_lifts_block(physical_card):
    enter_wrong_pin(physical_card, 3)

    change_pin(card=physical_card, pin="8225")

    assert request_spend(physical_card, 100, pin="8225").approved


def test_repeated_decline_stays_declined_after_funds_arrive(worker, card):
    first_decision = request_spend(card, 60_000, authorization_id="auth-1")
    credit_wallet(worker, 60_000)

    assert request_spend(card, 60_000, authorization_id="auth-1") == first_decision


def test_authorization_id_with_other_amount_is_refused(card):
    request_spend(card, 3000, authorization_id="auth-1")

    with raises_domain_error("authorization_id_reused"):
        request_spend(card, 4000, authorization_id="auth-1")
