from datetime import timedelta

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from fernpay.cards.models import Card, CardKind, CardState
from fernpay.cards.notices import notify_of_card
from fernpay.cards.services.issuing import compute_expiry_date, replace_card
from fernpay.core.background import process_each
from fernpay.core.dates import format_date

EXPIRY_NOTICE_PERIOD = timedelta(days=30)


def renew_cards() -> None:
    """Renew each expired card, and announce the expiry of a physical card once beforehand."""
    process_each(_get_due_cards().only("id").order_by("created_at"), _process_due_card)


@transaction.atomic
def _process_due_card(due_card: Card) -> None:
    card = _get_due_cards().select_for_update(no_key=True).filter(id=due_card.id).first()
    if card is None:
        return
    if card.is_expired:
        _renew_card(card)
    elif card.kind == CardKind.PHYSICAL and not card.is_expiry_announced:
        _announce_expiry(card)


def _get_due_cards() -> QuerySet[Card]:
    utc_today = timezone.localdate()
    needs_notice = Q(
        kind=CardKind.PHYSICAL,
        is_expiry_announced=False,
        expires_on__lte=utc_today + EXPIRY_NOTICE_PERIOD,
    )
    live_cards = Card.objects.exclude(state=CardState.CANCELLED)
    return live_cards.filter(Q(expires_on__lte=utc_today) | needs_notice)


def _renew_card(card: Card) -> None:
    if card.kind == CardKind.PHYSICAL:
        replace_card(card=card)
        return
    card.expires_on = compute_expiry_date(card.user)
    card.save(update_fields=["expires_on"])
    notify_of_card(
        card,
        title="Your virtual card was renewed",
        body="It has the same number, with a new expiry date and security code. "
        "Update them wherever you saved the card.",
    )


def _announce_expiry(card: Card) -> None:
    card.is_expiry_announced = True
    card.save(update_fields=["is_expiry_announced"])
    notify_of_card(
        card,
        title=f"Your physical card expires on {format_date(card.expires_on)}",
        body=f"We’ll then send a new one to your address in {card.delivery_address['city']}. "
        "If you have moved, replace the card now with your new address.",
    )
