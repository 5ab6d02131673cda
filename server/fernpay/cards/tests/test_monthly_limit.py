import pytest

from fernpay.cards.models import DeclineCode
from fernpay.cards.selectors import get_spent_this_month_cents
from fernpay.cards.services.controls import set_card_limit
from fernpay.cards.services.issuing import replace_card
from fernpay.cards.services.settlement import refund_spend, reverse_spend
from fernpay.cards.tests.factories import (
    create_captured_spend,
    create_cardholder,
    create_spend,
    create_virtual_card,
    request_spend,
)


@pytest.mark.parametrize(
    ("amount_cents", "expected_code"), [(4000, None), (4001, DeclineCode.LIMIT_EXCEEDED)]
)
def test_spend_may_reach_but_not_exceed_limit(card, amount_cents, expected_code):
    set_card_limit(card=card, limit_monthly_cents=10_000)
    request_spend(card, 6000)

    assert request_spend(card, amount_cents).decline_code == expected_code


def test_limit_of_zero_declines_every_spend(card):
    set_card_limit(card=card, limit_monthly_cents=0)

    assert request_spend(card, 1).decline_code == DeclineCode.LIMIT_EXCEEDED


def test_total_resets_at_midnight_in_worker_time_zone(db, time_machine):
    time_machine.move_to("2027-02-28T10:59:00Z")
    card = create_virtual_card(create_cardholder(time_zone="Pacific/Auckland"))
    request_spend(card, 6000)
    time_machine.move_to("2027-02-28T11:00:00Z")
    request_spend(card, 500)

    assert get_spent_this_month_cents(card=card) == 500


def test_total_excludes_declines(card):
    request_spend(card, 60_000)

    assert get_spent_this_month_cents(card=card) == 0


def test_total_excludes_other_kind_of_card(card, physical_card):
    request_spend(physical_card, 6000)

    assert get_spent_this_month_cents(card=card) == 0


def test_reversal_lowers_total(card):
    reverse_spend(authorization_id=create_spend(card, 6000).authorization_id)

    assert get_spent_this_month_cents(card=card) == 0


def test_refund_lowers_total(card):
    spend = create_captured_spend(card, 6000)

    refund_spend(authorization_id=spend.authorization_id, refund_id="refund-1", amount_minor=2500)

    assert get_spent_this_month_cents(card=card) == 3500


def test_replacement_keeps_limit_and_total(card):
    set_card_limit(card=card, limit_monthly_cents=10_000)
    request_spend(card, 6000)

    replacement = replace_card(card=card)

    assert replacement.limit_monthly_cents == 10_000
    assert get_spent_this_month_cents(card=replacement) == 6000
