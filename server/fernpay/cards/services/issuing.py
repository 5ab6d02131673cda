"""Issues cards. A first card locks the worker's row, since there is no card row to lock."""

from datetime import date
from typing import Any

from dateutil.relativedelta import relativedelta
from django.db import transaction

from fernpay.cards.credentials import generate_card_number, load_card_hasher
from fernpay.cards.models import Card, CardKind, CardState
from fernpay.cards.notices import notify_of_card
from fernpay.cards.selectors import get_live_cards
from fernpay.cards.services.controls import lock_live_card
from fernpay.contracts.models import ContractStatus
from fernpay.core.dates import get_month_end
from fernpay.core.errors import DomainError
from fernpay.notifications.models import Category
from fernpay.users.models import User
from fernpay.users.services import lock_user

CARD_LIFETIME = relativedelta(years=3)


def issue_first_virtual_card(*, user: User) -> None:
    """Issue a virtual card if `user` has never had one and has an active contract."""
    if user.cards.exists():
        return
    with transaction.atomic():
        lock_user(user)
        if user.contracts.filter(status=ContractStatus.ACTIVE).exists() and not user.cards.exists():
            _create_card(user, CardKind.VIRTUAL)


@transaction.atomic
def order_physical_card(*, user: User, address: dict[str, Any]) -> Card:
    lock_user(user)
    issue_first_virtual_card(user=user)
    live_kinds = set(get_live_cards(user=user).values_list("kind", flat=True))
    if not live_kinds:
        raise DomainError("no_active_contract", "You need an active contract to get a card.")
    if CardKind.PHYSICAL in live_kinds:
        raise DomainError("card_exists", "You already have a physical card.")
    card = _create_card(user, CardKind.PHYSICAL, address=address)
    notify_of_card(
        card,
        category=Category.SECURITY,
        title="Your physical card is ordered",
        body=f"We’ll tell you when it is on its way to {address['city']}.",
    )
    return card


@transaction.atomic
def replace_card(*, card: Card, address: dict[str, Any] | None = None) -> Card:
    """Cancel `card` and return its replacement, which keeps the limit and the month's total.

    A physical card goes to `address`, by default the one that `card` went to.
    """
    card = lock_live_card(card)
    card.state = CardState.CANCELLED
    card.save(update_fields=["state"])
    if card.kind == CardKind.PHYSICAL:
        address = address or card.delivery_address
        outcome = f"We’ll tell you when the new one is on its way to {address['city']}."
    else:
        address = None
        outcome = "The new one is ready to use."
    replacement = _create_card(
        card.user, card.kind, address=address, limit_monthly_cents=card.limit_monthly_cents
    )
    notify_of_card(
        replacement,
        category=Category.SECURITY,
        title=f"Your {card.kind} card was replaced",
        body=f"The old card no longer works. {outcome}",
    )
    return replacement


def compute_expiry_date(user: User) -> date:
    return get_month_end(user.get_today() + CARD_LIFETIME)


def _create_card(
    user: User,
    kind: str,
    *,
    address: dict[str, Any] | None = None,
    limit_monthly_cents: int | None = None,
) -> Card:
    hasher = load_card_hasher()
    number = generate_card_number()
    while Card.objects.filter(number_hash=hasher.hash_number(number)).exists():
        number = generate_card_number()
    return Card.objects.create(
        user=user,
        kind=kind,
        state=CardState.ACTIVE if kind == CardKind.VIRTUAL else CardState.ORDERED,
        number=number,
        number_hash=hasher.hash_number(number),
        last4=number[-4:],
        expires_on=compute_expiry_date(user),
        limit_monthly_cents=limit_monthly_cents,
        delivery_address=address,
    )
