from datetime import timedelta

from django.utils import timezone

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.fx.services import get_rate
from fernpay.fx.tests.factories import set_rates


def test_missing_rate_is_refused(db):
    with raises_domain_error("rate_unavailable"):
        get_rate("EUR")


def test_rate_older_than_24_hours_is_refused(db, time_machine):
    set_rates(EUR="0.92")
    time_machine.move_to(timezone.now() + timedelta(hours=24, seconds=1))

    with raises_domain_error("rate_unavailable"):
        get_rate("EUR")


def test_fx_endpoint_returns_rates_as_numbers(api_client):
    set_rates(GBP="0.79")

    body = api_client.get("/fx").json()

    assert (body["base"], body["rates"]) == ("USD", {"GBP": 0.79})
