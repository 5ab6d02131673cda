import uuid
from dataclasses import dataclass, replace
from datetime import timedelta
from functools import partial
from random import Random

from dev.seed.scenario import Scenario, SeedEvent
from fernpay.cards.models import Card, CardKind, CardSpend
from fernpay.cards.selectors import get_live_cards
from fernpay.cards.services.authorization import AuthorizationRequest, authorize_spend
from fernpay.cards.services.controls import get_card_details, set_card_frozen, set_card_limit
from fernpay.cards.services.delivery import activate_card, mark_card_shipped
from fernpay.cards.services.issuing import order_physical_card
from fernpay.cards.services.settlement import capture_spend, refund_spend
from fernpay.users.models import User

SAMPLE_PIN = "4071"
MONTHLY_LIMIT_CENTS = 75_000
DELIVERY_ADDRESS = {
    "line1": "14 Adeola Odeku Street",
    "line2": "Victoria Island",
    "city": "Lagos",
    "region": "Lagos",
    "postal_code": "101241",
    "country": "NG",
}


@dataclass(frozen=True)
class Purchase:
    merchant: str
    amount_minor: int
    currency: str = "USD"
    kind: CardKind = CardKind.VIRTUAL


SUBSCRIPTIONS_BY_DAY = {
    2: Purchase("Draftboard", 9600),
    4: Purchase("Soundwave Music", 1099),
    19: Purchase("Lingua Classes", 4500, "EUR"),
}
SHOPPING_BY_DAY = {
    3: Purchase("Greenmart Lekki", 11_500_000, "NGN", CardKind.PHYSICAL),
    9: Purchase("Lagos Cabs", 2_400_000, "NGN"),
    13: Purchase("Terra Kitchen", 5_200_000, "NGN", CardKind.PHYSICAL),
    16: Purchase("Pixel Supply", 7400),
    22: Purchase("Greenmart Lekki", 12_800_000, "NGN", CardKind.PHYSICAL),
    26: Purchase("Island Fuel", 7_000_000, "NGN", CardKind.PHYSICAL),
}
REFUNDED_PURCHASE = Purchase("Atlas Outfitters", 8900)


def list_events(scenario: Scenario) -> list[SeedEvent]:
    user, today = scenario.worker, scenario.today
    first_month, *paid_months = [*scenario.past_months, today.replace(day=1)]
    events = [
        SeedEvent(first_month.replace(day=3), 10, partial(set_up_cards, user)),
        SeedEvent(today - timedelta(days=24), 18, partial(make_purchase, user, REFUNDED_PURCHASE)),
        SeedEvent(today - timedelta(days=15), 11, partial(refund_purchase, REFUNDED_PURCHASE)),
        SeedEvent(
            today - timedelta(days=3),
            16,
            partial(make_frozen_purchase, user, Purchase("Metro Books", 4200)),
        ),
        SeedEvent(
            today - timedelta(days=1),
            12,
            partial(make_purchase, user, Purchase("Café Lumen", 1240, "GBP")),
        ),
    ]
    random = Random(0)
    for month in paid_months:
        shopping_by_day = {
            day: replace(
                purchase, amount_minor=purchase.amount_minor * random.randint(70, 130) // 100
            )
            for day, purchase in SHOPPING_BY_DAY.items()
        }
        events += [
            SeedEvent(month.replace(day=day), 9 + day % 10, partial(make_purchase, user, purchase))
            for day, purchase in (SUBSCRIPTIONS_BY_DAY | shopping_by_day).items()
        ]
    return events


def get_card(user: User, kind: CardKind) -> Card:
    return get_live_cards(user=user).get(kind=kind)


def set_up_cards(user: User) -> None:
    card = mark_card_shipped(card=order_physical_card(user=user, address=DELIVERY_ADDRESS))
    activate_card(card=card, last4=card.last4, pin=SAMPLE_PIN)
    set_card_limit(card=get_card(user, CardKind.VIRTUAL), limit_monthly_cents=MONTHLY_LIMIT_CENTS)


def make_purchase(user: User, purchase: Purchase) -> None:
    details = get_card_details(card=get_card(user, purchase.kind))
    request = AuthorizationRequest(
        authorization_id=str(uuid.uuid4()),
        merchant=purchase.merchant,
        amount_minor=purchase.amount_minor,
        currency=purchase.currency,
        number=details.number,
        expiry=details.expiry,
        security_code=details.security_code,
        pin=SAMPLE_PIN if purchase.kind == CardKind.PHYSICAL else "",
    )
    if authorize_spend(request=request).approved:
        capture_spend(authorization_id=request.authorization_id, amount_minor=request.amount_minor)


def make_frozen_purchase(user: User, purchase: Purchase) -> None:
    card = set_card_frozen(card=get_card(user, purchase.kind), frozen=True)
    make_purchase(user, purchase)
    set_card_frozen(card=card, frozen=False)


def refund_purchase(purchase: Purchase) -> None:
    for spend in CardSpend.objects.filter(
        transaction__counterparty=purchase.merchant, captured_minor__gt=0
    ):
        refund_spend(
            authorization_id=spend.authorization_id,
            refund_id=str(uuid.uuid4()),
            amount_minor=spend.captured_minor,
        )
