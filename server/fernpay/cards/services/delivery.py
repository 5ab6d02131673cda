"""The states of a physical card: ordered, shipped, inactive, active."""

import math
from datetime import timedelta

from django.db import transaction
from django.template.defaultfilters import pluralize
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from fernpay.cards.credentials import load_card_hasher
from fernpay.cards.models import Card, CardState
from fernpay.cards.notices import notify_of_card
from fernpay.cards.services.controls import lock_live_card
from fernpay.core.errors import DomainError

MAX_ACTIVATION_FAILURE_COUNT = 5
ACTIVATION_LOCK_DURATION = timedelta(hours=1)


class WrongLast4Error(DomainError):
    """Raised after the attempt is counted. A caller's transaction must commit despite it."""

    def __init__(self, remaining_attempt_count: int) -> None:
        consequence = (
            f"{remaining_attempt_count} attempt{pluralize(remaining_attempt_count)} left."
            if remaining_attempt_count
            else "You can try again in an hour."
        )
        super().__init__(
            "wrong_last4", f"Those digits don’t match your card. {consequence}", field="last4"
        )


@transaction.atomic
def mark_card_shipped(*, card: Card, tracking_number: str = "") -> Card:
    card = lock_live_card(card)
    if card.state != CardState.ORDERED:
        raise DomainError("card_already_shipped", "This card has already been shipped.")
    card.state = CardState.SHIPPED
    card.shipped_at = timezone.now()
    card.tracking_number = tracking_number
    card.save(update_fields=["state", "shipped_at", "tracking_number"])
    notify_of_card(
        card, title="Your card is on its way", body="Activate it in Cards when it arrives."
    )
    return card


@transaction.atomic
def mark_card_delivered(*, card: Card) -> Card:
    card = lock_live_card(card)
    if card.state != CardState.SHIPPED:
        raise DomainError("card_not_in_transit", "Only a card on its way can be marked delivered.")
    card.state = CardState.INACTIVE
    card.delivered_at = timezone.now()
    card.save(update_fields=["state", "delivered_at"])
    notify_of_card(card, title="Your card has arrived", body="Activate it and choose your PIN.")
    return card


def activate_card(*, card: Card, last4: str, pin: str) -> Card:
    """Activate a shipped or delivered card. `last4` proves that the worker holds it."""
    with transaction.atomic():
        card = lock_live_card(card)
        _check_can_activate(card)
        if constant_time_compare(last4, card.last4):
            card.state = CardState.ACTIVE
            card.pin_hash = load_card_hasher().hash_pin(card, pin)
            card.delivered_at = card.delivered_at or timezone.now()
            card.save(update_fields=["state", "pin_hash", "delivered_at"])
            return card
        remaining_attempt_count = _record_activation_failure(card)
    raise WrongLast4Error(remaining_attempt_count)


def _check_can_activate(card: Card) -> None:
    if card.is_activated:
        raise DomainError("card_already_activated", "This card is already activated.")
    if card.state == CardState.ORDERED:
        raise DomainError("card_not_shipped", "You can activate this card once it has arrived.")
    now = timezone.now()
    if card.activation_locked_until and card.activation_locked_until > now:
        minute_count = math.ceil((card.activation_locked_until - now) / timedelta(minutes=1))
        raise DomainError(
            "activation_locked",
            "That was too many wrong attempts. "
            f"Try again in {minute_count} minute{pluralize(minute_count)}.",
        )


def _record_activation_failure(card: Card) -> int:
    """Count a wrong attempt and return the number of attempts left before the lock."""
    card.activation_failure_count += 1
    remaining_attempt_count = MAX_ACTIVATION_FAILURE_COUNT - card.activation_failure_count
    if not remaining_attempt_count:
        card.activation_failure_count = 0
        card.activation_locked_until = timezone.now() + ACTIVATION_LOCK_DURATION
    card.save(update_fields=["activation_failure_count", "activation_locked_until"])
    return remaining_attempt_count
