import json
import time

import pytest
from django.conf import settings as django_settings
from django.test import Client

from fernpay.cards.models import CardSpend
from fernpay.cards.network.signatures import SIGNATURE_HEADER, TIMESTAMP_HEADER, compute_signature
from fernpay.cards.services.controls import get_card_details
from fernpay.ledger.tests.factories import get_balances


def sign_message(action, message, *, secret=None, age_seconds=0):
    timestamp = str(int(time.time()) - age_seconds)
    signature = compute_signature(
        secret=secret or django_settings.CARD_NETWORK_SECRETS[0],
        timestamp=timestamp,
        path=f"/card-network/{action}",
        body=json.dumps(message).encode(),
    )
    return {TIMESTAMP_HEADER: timestamp, SIGNATURE_HEADER: signature}


def post_message(action, message, headers=None):
    return Client().post(
        f"/card-network/{action}",
        json.dumps(message),
        content_type="application/json",
        headers=sign_message(action, message) if headers is None else headers,
    )


@pytest.fixture
def message(card):
    details = get_card_details(card=card)
    return {
        "authorizationId": "auth-1",
        "merchant": "Café Lumen",
        "amountMinor": 3000,
        "currency": "USD",
        "number": details.number,
        "expiry": details.expiry,
        "securityCode": details.security_code,
    }


def test_authorize_returns_decision(message):
    response = post_message("authorize", message)

    assert response.json() == {"approved": True, "declineCode": None, "amountCents": 3000}


def test_authorize_query_count(message, django_assert_num_queries):
    with django_assert_num_queries(14):
        post_message("authorize", message)


def test_replayed_authorization_debits_once(worker, message):
    headers = sign_message("authorize", message)
    first_response = post_message("authorize", message, headers)

    second_response = post_message("authorize", message, headers)

    assert second_response.json() == first_response.json()
    assert get_balances(worker) == (47_000, 3000)


@pytest.mark.parametrize(
    ("signing_options", "expected_code"),
    [
        ({"secret": "another-secret"}, "invalid_signature"),
        ({"age_seconds": 310}, "invalid_timestamp"),
        ({"age_seconds": -310}, "invalid_timestamp"),
    ],
)
def test_invalid_signature_or_timestamp_changes_nothing(
    worker, message, signing_options, expected_code
):
    headers = sign_message("authorize", message, **signing_options)

    response = post_message("authorize", message, headers)

    assert (response.status_code, response.json()["code"]) == (403, expected_code)
    assert not CardSpend.objects.exists()
    assert get_balances(worker) == (50_000, 0)


@pytest.mark.parametrize("action", ["authorize", "capture", "reverse", "refund"])
def test_unsigned_request_is_refused(message, action):
    assert post_message(action, message, headers={}).status_code == 403


def test_signature_covers_body(message):
    headers = sign_message("authorize", message)

    assert post_message("authorize", message | {"amountMinor": 1}, headers).status_code == 403


def test_signature_covers_path(message):
    assert post_message("reverse", message, sign_message("capture", message)).status_code == 403


def test_any_configured_secret_is_accepted(message, settings):
    settings.CARD_NETWORK_SECRETS = ["new-secret", "old-secret"]
    headers = sign_message("authorize", message, secret="old-secret")

    assert post_message("authorize", message, headers).status_code == 200


def test_authorize_requires_security_code_or_pin(message):
    del message["securityCode"]

    assert post_message("authorize", message).status_code == 400


@pytest.mark.parametrize(
    ("field", "value"),
    [("amountMinor", 0), ("amountMinor", 10**12), ("currency", "USDT"), ("number", "4999")],
)
def test_authorize_names_invalid_field(message, field, value):
    response = post_message("authorize", message | {field: value})

    assert list(response.json()["fieldErrors"]) == [field]


def test_reverse_returns_released_spend(message):
    post_message("authorize", message)

    assert post_message("reverse", {"authorizationId": "auth-1"}).json()["state"] == "released"


def test_refund_returns_captured_and_refunded_amounts(message):
    post_message("authorize", message)
    post_message("capture", {"authorizationId": "auth-1", "amountMinor": 3300})

    response = post_message(
        "refund", {"authorizationId": "auth-1", "refundId": "refund-1", "amountMinor": 300}
    )

    assert response.json() == {
        "authorizationId": "auth-1",
        "state": "captured",
        "currency": "USD",
        "capturedMinor": 3300,
        "refundedMinor": 300,
    }


def test_unknown_authorization_is_not_found(db):
    assert post_message("reverse", {"authorizationId": "auth-9"}).status_code == 404
