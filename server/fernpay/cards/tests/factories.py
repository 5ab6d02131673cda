import uuid

from fernpay.cards.models import CardKind, CardSpend
from fernpay.cards.selectors import get_live_cards
from fernpay.cards.services.authorization import AuthorizationRequest, authorize_spend
from fernpay.cards.services.controls import get_card_details
from fernpay.cards.services.delivery import activate_card, mark_card_shipped
from fernpay.cards.services.issuing import issue_first_virtual_card, order_physical_card
from fernpay.cards.services.settlement import capture_spend
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.ledger.tests.factories import create_worker

PIN = "4071"
ADDRESS = {
    "line1": "12 Fernbank Road",
    "line2": "",
    "city": "Bristol",
    "region": "",
    "postal_code": "BS6 6PZ",
    "country": "GB",
}


def create_cardholder(*, balance_cents=50_000, **user_fields):
    return ContractFactory(user=create_worker(balance_cents=balance_cents, **user_fields)).user


def create_virtual_card(user):
    issue_first_virtual_card(user=user)
    return get_live_cards(user=user).get(kind=CardKind.VIRTUAL)


def create_shipped_card(user):
    return mark_card_shipped(card=order_physical_card(user=user, address=ADDRESS))


def create_physical_card(user):
    card = create_shipped_card(user)
    return activate_card(card=card, last4=card.last4, pin=PIN)


def build_authorization_request(card, amount_minor, **fields):
    """Return a valid online spend in USD. A `pin` in `fields` makes it a spend in a shop."""
    details = get_card_details(card=card)
    defaults = {
        "authorization_id": str(uuid.uuid4()),
        "merchant": "Café Lumen",
        "currency": "USD",
        "number": details.number,
        "expiry": details.expiry,
        "security_code": details.security_code,
    }
    return AuthorizationRequest(amount_minor=amount_minor, **defaults | fields)


def request_spend(card, amount_minor, **fields):
    return authorize_spend(request=build_authorization_request(card, amount_minor, **fields))


def create_spend(card, amount_minor, **fields):
    authorization_id = str(uuid.uuid4())
    request_spend(card, amount_minor, authorization_id=authorization_id, **fields)
    return CardSpend.objects.get(authorization_id=authorization_id)


def create_captured_spend(card, amount_minor, **fields):
    spend = create_spend(card, amount_minor, **fields)
    return capture_spend(authorization_id=spend.authorization_id, amount_minor=amount_minor)
