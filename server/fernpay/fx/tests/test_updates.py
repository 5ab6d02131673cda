from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.fx.models import FxRate, HeldRate
from fernpay.fx.services import find_rate
from fernpay.fx.tests.factories import receive_rates, set_rates
from fernpay.fx.updates import confirm_held_rate
from fernpay.notifications.models import OperatorAlert

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def previous_rate(db):
    set_rates(NGN="1000")


@pytest.mark.parametrize("rate", ["800", "1200"])
def test_change_of_up_to_20_percent_is_stored(rate):
    receive_rates(NGN=rate)

    assert find_rate("NGN") == Decimal(rate)


@pytest.mark.parametrize("rate", ["799.99", "1200.01", "0", "-1000"])
def test_implausible_rate_is_held(rate):
    receive_rates(NGN=rate)

    assert (find_rate("NGN"), HeldRate.objects.get().rate) == (1000, Decimal(rate))


@pytest.mark.parametrize("rate", ["0", "0.00000000001"])
def test_first_rate_is_held_unless_positive(rate):
    assert receive_rates(EUR=rate).held_currencies == ["EUR"]


def test_held_rate_does_not_block_other_currencies():
    assert receive_rates(NGN="2000", EUR="0.92").stored_currencies == ["EUR"]


def test_held_rate_does_not_refresh_the_previous_rate(time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=25))

    receive_rates(NGN="2000")

    assert find_rate("NGN") is None


def test_repeated_hold_alerts_the_operator_once():
    receive_rates(NGN="2000")
    receive_rates(NGN="2010")

    assert OperatorAlert.objects.count() == 1


def test_plausible_rate_clears_the_hold():
    receive_rates(NGN="2000")
    receive_rates(NGN="1010")

    assert not HeldRate.objects.exists()


def test_confirmation_stores_the_rate_with_its_fetch_time():
    receive_rates(NGN="2000")
    fetched_at = HeldRate.objects.get().fetched_at

    confirm_held_rate(currency="NGN", expected_rate=Decimal(2000))

    assert FxRate.objects.values_list("rate", "fetched_at").get() == (2000, fetched_at)


def test_confirmation_rejects_rate_that_changed_since_review():
    receive_rates(NGN="2000")
    receive_rates(NGN="20000")

    with raises_domain_error("held_rate_changed"):
        confirm_held_rate(currency="NGN", expected_rate=Decimal(2000))


def test_confirmation_rejects_zero():
    receive_rates(NGN="0")

    with raises_domain_error("rate_not_positive"):
        confirm_held_rate(currency="NGN", expected_rate=Decimal(0))


def test_confirmation_rejects_stale_hold(time_machine):
    receive_rates(NGN="2000")
    time_machine.move_to(timezone.now() + timedelta(hours=25))

    with raises_domain_error("held_rate_stale"):
        confirm_held_rate(currency="NGN", expected_rate=Decimal(2000))
