import logging

import pytest

from fernpay.cards.tests.factories import create_cardholder, create_virtual_card, request_spend
from fernpay.users.tests.clients import create_api_client
from tests.stored_data.scan import find_tables

pytestmark = pytest.mark.django_db


def reveal_and_use_card():
    card = create_virtual_card(create_cardholder())
    client = create_api_client(card.user)
    response = client.post(f"/cards/{card.id}/reveal", headers=client.build_headers(step_up=True))
    request_spend(card, 100)
    return response.json()["number"]


def test_number_is_in_no_table_as_plain_text():
    assert find_tables(reveal_and_use_card(), decrypt=False) == set()


def test_only_card_table_holds_encrypted_number():
    assert find_tables(reveal_and_use_card()) == {"cards_card"}


def test_number_is_not_logged(caplog, capfd):
    caplog.set_level(logging.DEBUG)

    number = reveal_and_use_card()

    assert number not in "".join([caplog.text, *capfd.readouterr()])
