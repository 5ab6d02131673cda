import pytest
from django.urls import reverse

from fernpay.cards.models import CardState
from fernpay.cards.services.delivery import mark_card_shipped
from fernpay.cards.services.issuing import order_physical_card
from fernpay.cards.tests.factories import ADDRESS, create_cardholder
from fernpay.core.tests.consoles import submit_action


def get_url(view_name, *args):
    return reverse(f"operations:cards_card_{view_name}", args=args)


@pytest.fixture
def card(db):
    return order_physical_card(user=create_cardholder(), address=ADDRESS)


def test_queue_lists_cards_to_ship_first(operator_client, card):
    newer_card = order_physical_card(user=create_cardholder(), address=ADDRESS)
    mark_card_shipped(card=card)

    response = operator_client.get(get_url("changelist"))

    assert list(response.context["cl"].result_list) == [newer_card, card]


def test_order_page_shows_address_but_not_number(operator_client, card):
    page = operator_client.get(get_url("change", card.id)).text

    assert ADDRESS["line1"] in page
    assert card.number not in page


def test_order_page_escapes_address(operator_client):
    card = order_physical_card(user=create_cardholder(), address=ADDRESS | {"line1": "<b>12</b>"})

    assert "&lt;b&gt;12" in operator_client.get(get_url("change", card.id)).text


def test_ship_action_stores_tracking_number(operator_client, card):
    submit_action(operator_client, get_url("mark_shipped", card.id), tracking_number="DHL 4410")

    card.refresh_from_db()
    assert (card.state, card.tracking_number) == (CardState.SHIPPED, "DHL 4410")


def test_deliver_action_makes_card_inactive(operator_client, card):
    mark_card_shipped(card=card)

    submit_action(operator_client, get_url("mark_delivered", card.id))

    card.refresh_from_db()
    assert card.state == CardState.INACTIVE


def test_employer_admin_cannot_ship_card(console_client, card):
    submit_action(console_client, get_url("mark_shipped", card.id))

    card.refresh_from_db()
    assert card.state == CardState.ORDERED
