from contextlib import suppress
from datetime import timedelta

from django.utils import timezone

from fernpay.cards.models import CardState
from fernpay.cards.services.delivery import (
    WrongLast4Error,
    activate_card,
    mark_card_delivered,
    mark_card_shipped,
)
from fernpay.cards.services.issuing import order_physical_card
from fernpay.cards.tests.factories import ADDRESS, PIN
from fernpay.core.tests.assertions import raises_domain_error


def enter_wrong_digits(card, attempt_count):
    for _ in range(attempt_count):
        with suppress(WrongLast4Error):
            activate_card(card=card, last4="wrong", pin=PIN)


def enter_correct_digits(card):
    return activate_card(card=card, last4=card.last4, pin=PIN)


def test_states_run_from_ordered_to_active(worker):
    card = order_physical_card(user=worker, address=ADDRESS)

    states = [
        card.state,
        mark_card_shipped(card=card).state,
        mark_card_delivered(card=card).state,
        enter_correct_digits(card).state,
    ]

    assert states == ["ordered", "shipped", "inactive", "active"]


def test_shipping_notifies_worker(worker, shipped_card):
    assert worker.notifications.latest("created_at").title == "Your card is on its way"


def test_card_can_be_activated_before_delivery_is_recorded(shipped_card):
    assert enter_correct_digits(shipped_card).state == CardState.ACTIVE


def test_card_cannot_be_activated_before_shipping(worker):
    card = order_physical_card(user=worker, address=ADDRESS)

    with raises_domain_error("card_not_shipped"):
        enter_correct_digits(card)


def test_late_delivery_record_does_not_deactivate_card(physical_card):
    with raises_domain_error("card_not_in_transit"):
        mark_card_delivered(card=physical_card)


def test_four_wrong_attempts_do_not_lock_activation(shipped_card):
    enter_wrong_digits(shipped_card, 4)

    assert enter_correct_digits(shipped_card).state == CardState.ACTIVE


def test_five_wrong_attempts_lock_activation(shipped_card):
    enter_wrong_digits(shipped_card, 5)

    with raises_domain_error("activation_locked"):
        enter_correct_digits(shipped_card)


def test_activation_lock_ends_after_one_hour(shipped_card, time_machine):
    enter_wrong_digits(shipped_card, 5)
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    assert enter_correct_digits(shipped_card).state == CardState.ACTIVE
