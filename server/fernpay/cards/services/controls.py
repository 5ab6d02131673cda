"""What a worker does with a card that they hold."""

from dataclasses import dataclass, field

from django.db import transaction

from fernpay.cards.credentials import load_card_hasher
from fernpay.cards.models import Card, CardKind, CardState
from fernpay.cards.notices import notify_of_card
from fernpay.core.errors import DomainError
from fernpay.notifications.models import Category


@dataclass(frozen=True)
class CardDetails:
    number: str = field(repr=False)
    expiry: str
    security_code: str = field(repr=False)


def lock_live_card(card: Card) -> Card:
    """Return the current row of `card`, locked until the transaction ends."""
    card = Card.objects.select_for_update(no_key=True).get(id=card.id)
    if card.state == CardState.CANCELLED:
        raise DomainError("card_cancelled", "This card has been cancelled.")
    return card


def get_card_details(*, card: Card) -> CardDetails:
    return CardDetails(card.number, card.expiry, load_card_hasher().derive_security_code(card))


def reveal_card(*, card: Card) -> CardDetails:
    _check_activated(card)
    return get_card_details(card=card)


@transaction.atomic
def set_card_frozen(*, card: Card, frozen: bool) -> Card:
    card = lock_live_card(card)
    _check_activated(card)
    card.state = CardState.FROZEN if frozen else CardState.ACTIVE
    card.save(update_fields=["state"])
    return card


@transaction.atomic
def set_card_limit(*, card: Card, limit_monthly_cents: int | None) -> Card:
    card = lock_live_card(card)
    card.limit_monthly_cents = limit_monthly_cents
    card.save(update_fields=["limit_monthly_cents"])
    return card


@transaction.atomic
def change_pin(*, card: Card, pin: str) -> Card:
    """Set a new PIN, which also lifts the block after wrong PINs."""
    card = lock_live_card(card)
    _check_activated(card)
    if card.kind != CardKind.PHYSICAL:
        raise DomainError("card_has_no_pin", "Only a physical card has a PIN.")
    card.pin_hash = load_card_hasher().hash_pin(card, pin)
    card.pin_failure_count = 0
    card.save(update_fields=["pin_hash", "pin_failure_count"])
    notify_of_card(
        card,
        category=Category.SECURITY,
        title="Your card PIN was changed",
        body="If this wasn’t you, freeze your physical card now.",
    )
    return card


def _check_activated(card: Card) -> None:
    if not card.is_activated:
        raise DomainError("card_not_activated", "Activate this card first.")
