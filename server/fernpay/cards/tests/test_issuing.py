from datetime import timedelta

import pytest
from cryptography.fernet import Fernet
from django.core.management import call_command
from django.db import IntegrityError
from stdnum import luhn

from fernpay.cards.models import Card, CardState
from fernpay.cards.selectors import get_live_cards
from fernpay.cards.services.controls import get_card_details, set_card_frozen
from fernpay.cards.services.issuing import replace_card
from fernpay.cards.tasks import renew_expiring_cards
from fernpay.cards.tests.factories import (
    ADDRESS,
    PIN,
    create_cardholder,
    create_virtual_card,
    request_spend,
)
from fernpay.core.dates import ONE_DAY
from fernpay.users.services import update_profile


def replace_all_keys(settings):
    new_key = Fernet.generate_key().decode()
    settings.ENCRYPTION_KEYS = [new_key, *settings.ENCRYPTION_KEYS]
    call_command("rotate_encryption_key")
    settings.ENCRYPTION_KEYS = [new_key]
    settings.SECRET_KEY = "another-secret-key"


def test_number_is_luhn_valid_under_configured_bin(card, settings):
    assert len(card.number) == 16
    assert card.number.startswith(settings.CARD_BIN)
    assert luhn.is_valid(card.number)


def test_number_in_use_is_not_issued_again(card, monkeypatch):
    numbers = iter([card.number, "4999990000000008"])
    monkeypatch.setattr("fernpay.cards.services.issuing.generate_card_number", numbers.__next__)

    assert replace_card(card=card).number == "4999990000000008"


def test_database_refuses_second_live_card_of_kind(card):
    replace_card(card=card)

    with pytest.raises(IntegrityError, match="card_one_live_per_kind"):
        Card.objects.filter(id=card.id).update(state=CardState.ACTIVE)


def test_key_rotation_keeps_number_and_security_code(card, settings):
    expected_details = get_card_details(card=card)

    replace_all_keys(settings)

    assert get_card_details(card=Card.objects.get(id=card.id)) == expected_details


def test_key_rotation_keeps_lookup_and_pin(physical_card, settings):
    replace_all_keys(settings)

    assert request_spend(physical_card, 100, pin=PIN).approved


def test_physical_replacement_is_ordered_to_previous_address(physical_card):
    replacement = replace_card(card=physical_card)

    assert (replacement.state, replacement.delivery_address) == (CardState.ORDERED, ADDRESS)


def test_card_is_not_renewed_on_its_last_day(card, time_machine):
    time_machine.move_to(card.expires_on)

    renew_expiring_cards()

    assert Card.objects.get().expires_on == card.expires_on


def test_renewed_virtual_card_keeps_number_and_works(card, time_machine):
    time_machine.move_to(card.expires_on + ONE_DAY)

    renew_expiring_cards()

    renewed_card = Card.objects.get()
    assert renewed_card.number == card.number
    assert request_spend(renewed_card, 100).approved


def test_renewal_keeps_virtual_card_frozen(card, time_machine):
    set_card_frozen(card=card, frozen=True)
    time_machine.move_to(card.expires_on + ONE_DAY)

    renew_expiring_cards()

    assert Card.objects.get().state == CardState.FROZEN


def test_expired_physical_card_is_reordered(worker, physical_card, time_machine):
    time_machine.move_to(physical_card.expires_on + ONE_DAY)

    renew_expiring_cards()

    assert get_live_cards(user=worker).get(kind="physical").state == CardState.ORDERED


def test_expiry_of_physical_card_is_announced_once(worker, physical_card, time_machine):
    time_machine.move_to(physical_card.expires_on - timedelta(days=30))

    renew_expiring_cards()
    renew_expiring_cards()

    assert worker.notifications.filter(title__contains="expires on").count() == 1


def test_failing_renewal_does_not_delay_other_cards(worker, card, time_machine):
    other_card = create_virtual_card(create_cardholder())
    update_profile(user=worker, time_zone="Unknown/Zone")
    time_machine.move_to(other_card.expires_on + ONE_DAY)

    renew_expiring_cards()

    assert not Card.objects.get(id=other_card.id).is_expired
