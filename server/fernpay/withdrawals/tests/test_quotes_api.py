from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from django.utils import timezone

from fernpay.fx.tests.factories import set_rates
from fernpay.ledger.tests.factories import create_worker
from fernpay.withdrawals.tests.factories import add_destination, quote_destination


def get_quote(client, destination, amount_cents=10_000, currency=None):
    query = {
        "amountCents": amount_cents,
        "currency": currency or destination.currency,
        "destinationId": destination.id,
    }
    return client.get("/quote", query).json()


@pytest.mark.parametrize(
    ("type", "currency", "expected_fee_cents", "expected_amount"),
    [
        ("wise", "EUR", 50, "91.54"),
        ("wise", "JPY", 50, "15048"),
        ("bank", "KWD", 300, "29.798"),
        ("bank", "HUF", 300, "35747.41"),
        ("paypal", "HUF", 200, "36116"),
        ("paypal", "TWD", 200, "3165"),
        ("payoneer", "USD", 100, "99.00"),
        ("crypto", "USDT", 200, "98.00"),
    ],
)
def test_quote_for_100_dollars(
    worker, api_client, type, currency, expected_fee_cents, expected_amount
):
    # At this TWD rate, rounding first to cents and then to whole units would give 3166.
    set_rates(EUR="0.92", JPY="151.237", KWD="0.3072", HUF="368.53", TWD="32.301")

    quote = get_quote(api_client, add_destination(worker, type, currency))

    assert (quote["feeCents"], quote["targetAmount"]) == (expected_fee_cents, expected_amount)


def test_percentage_fee_rounds_half_up(worker):
    assert quote_destination(add_destination(worker), 1300).fee_cents == 7


@pytest.mark.parametrize(
    ("amount_cents", "expected_code"),
    [
        (-1000, "below_minimum"),
        (999, "below_minimum"),
        (1000, None),
        (50_000, None),
        (50_001, "insufficient_funds"),
        (10**30, "insufficient_funds"),
        ("10.5", "invalid_input"),
    ],
)
def test_amount_is_between_minimum_and_balance(worker, api_client, amount_cents, expected_code):
    quote = get_quote(api_client, add_destination(worker, currency="USD"), amount_cents)

    assert quote.get("code") == expected_code


def test_quote_without_destination_has_bank_fee_and_no_token(api_client):
    quote = api_client.get("/quote", {"amountCents": 10_000, "currency": "USD"}).json()

    assert (quote["feeCents"], quote["quoteToken"]) == (300, None)


def test_currency_must_match_destination(worker, api_client):
    assert (
        get_quote(api_client, add_destination(worker), currency="USD")["code"]
        == "currency_mismatch"
    )


def test_destination_of_another_worker_is_not_found(api_client):
    assert get_quote(api_client, add_destination(create_worker()))["code"] == "not_found"


def test_missing_rate_refuses_quote(worker, api_client):
    assert get_quote(api_client, add_destination(worker))["code"] == "rate_unavailable"


def test_stale_rate_refuses_quote(worker, api_client):
    with time_machine.travel(timezone.now() - timedelta(hours=25)):
        set_rates(EUR="0.92")

    assert get_quote(api_client, add_destination(worker))["code"] == "rate_unavailable"


def test_suspended_worker_gets_no_quote(worker, api_client):
    worker.suspension_reason = "Under review"
    worker.save()

    assert get_quote(api_client, add_destination(worker))["code"] == "account_suspended"


@time_machine.travel(datetime(2027, 3, 4, 19, tzinfo=UTC))
def test_arrival_date_counts_business_days_from_workers_today(db):
    friday_worker = create_worker(balance_cents=10_000, time_zone="Pacific/Auckland")

    assert str(quote_destination(add_destination(friday_worker)).expected_on) == "2027-03-08"
