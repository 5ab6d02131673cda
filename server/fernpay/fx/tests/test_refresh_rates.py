from contextlib import suppress
from datetime import timedelta
from decimal import Decimal

import pytest
import requests
from django.utils import timezone

from dev.providers.server import FakeResponse, serve_provider
from dev.providers.wise import API_TOKEN
from dev.providers.wise_rates import GET_RATES, FakeWiseRates
from fernpay.fx.tasks import refresh_rates
from fernpay.fx.tests.factories import get_stored_rates, set_rates
from fernpay.notifications.models import OperatorAlert

pytestmark = pytest.mark.django_db


@pytest.fixture
def wise(settings):
    provider = FakeWiseRates()
    with serve_provider(provider) as url:
        settings.WISE_API_URL, settings.WISE_API_TOKEN = url, API_TOKEN
        yield provider


@pytest.fixture
def store_aged_rate(time_machine):
    def store_rate(hours):
        set_rates(EUR="0.92")
        time_machine.move_to(timezone.now() + timedelta(hours=hours))

    return store_rate


def test_refresh_stores_exact_decimals(wise):
    wise.rates = {"EUR": 0.92, "JPY": 151.237, "VND": 25310}

    refresh_rates()

    assert get_stored_rates() == {"EUR": Decimal("0.92"), "JPY": Decimal("151.237"), "VND": 25310}


def test_refresh_ignores_unusable_entries(wise):
    wise.rates = {"EUR": 0.92, "GGP": 0.79, "USD": 1, "GBP": None, "JPY": 1e30}

    refresh_rates()

    assert list(get_stored_rates()) == ["EUR"]


def test_refresh_holds_a_large_move(wise):
    set_rates(EUR="0.92")
    wise.rates = {"EUR": 9.2}

    refresh_rates()

    assert get_stored_rates() == {"EUR": Decimal("0.92")}


def test_refresh_loads_nothing_without_a_token(wise, settings):
    wise.rates = {"EUR": 0.92}
    settings.WISE_API_TOKEN = ""

    refresh_rates()

    assert get_stored_rates() == {}


@pytest.mark.parametrize("status", [401, 429, 500])
def test_refresh_fails_on_an_error_response(wise, status):
    wise.refuse_next(GET_RATES, FakeResponse(status))

    with pytest.raises(requests.HTTPError, match=str(status)):
        refresh_rates()


@pytest.mark.parametrize(("age_hours", "expected_count"), [(17, 0), (19, 1)])
def test_operator_is_alerted_once_before_rates_go_stale(store_aged_rate, age_hours, expected_count):
    store_aged_rate(age_hours)

    refresh_rates()
    refresh_rates()

    assert OperatorAlert.objects.count() == expected_count


def test_operator_is_alerted_again_when_the_next_rate_ages(store_aged_rate):
    for _ in range(2):
        store_aged_rate(19)
        refresh_rates()

    assert OperatorAlert.objects.count() == 2


def test_operator_is_alerted_while_wise_is_down(wise, store_aged_rate):
    store_aged_rate(19)
    wise.refuse_next(GET_RATES, FakeResponse(503))

    with suppress(requests.HTTPError):
        refresh_rates()

    assert OperatorAlert.objects.get().subject == "Exchange rates are going stale"
