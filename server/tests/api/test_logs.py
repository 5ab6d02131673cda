"""What production would log while a worker's secrets pass through the server."""

import json
import logging
from unittest.mock import patch

import pytest
from django.db import IntegrityError, transaction

from config.settings.logs import LOGGING
from dev.card_network import build_authorization_message, build_signed_headers
from fernpay.users.tests.clients import create_api_client
from fernpay.users.tests.factories import UserFactory
from fernpay.withdrawals.tasks import poll_payout
from tests.api.operations import ADDRESS

PIN = "8264"
IBAN = "DE75512108001245126199"
# These fields have digits that can match a PIN by chance.
GENERATED_FIELDS = {"request_id", "timestamp", "duration_ms"}


@pytest.fixture
def read_log(caplog):
    options = dict(LOGGING["formatters"]["json"])
    caplog.handler.setFormatter(options.pop("()")(**options))
    for name, logger in LOGGING["loggers"].items():
        caplog.set_level(logger["level"], logger=name)
    caplog.handler.setLevel(logging.NOTSET)

    def get_text():
        events = [json.loads(line) for line in caplog.text.splitlines()]
        return str([event[name] for event in events for name in event.keys() - GENERATED_FIELDS])

    return get_text


def send_secrets(account):
    """Send each kind of secret to the endpoint that takes it. Return them, and the statuses."""
    client = create_api_client(account.user)
    client.raise_request_exception = False
    credentials = client.session_credentials
    step_up_token = client.build_headers(step_up=True)["X-Step-Up-Token"]
    card = account.user.cards.get(kind="physical")
    message = build_authorization_message(
        card=card, merchant="Café Lumen", amount_minor=100, currency="USD", pin=PIN
    )
    details = {"holderName": "Amara Okafor", "holderAddress": ADDRESS, "iban": IBAN}
    bodies_by_path = {
        "/session/step-up": {"deviceSecret": credentials.device_secret},
        "/destinations": {"type": "bank", "currency": "EUR", "details": details},
        f"/cards/{card.id}/pin": {"pin": PIN},
        f"/cards/{card.id}/reveal": {},
        "/card-network/authorize": message,
    }
    statuses = set()
    for path, body in bodies_by_path.items():
        content = json.dumps(body).encode()
        headers = client.build_headers() | build_signed_headers(path, content)
        headers["X-Step-Up-Token"] = step_up_token
        response = client.post(path, content, content_type="application/json", headers=headers)
        statuses.add(response.status_code)
    tokens = [credentials.session_token, credentials.device_secret, step_up_token]
    return [*tokens, message["number"], PIN, IBAN, ADDRESS["line1"]], statuses


def raise_error_with_values(view, request, response, **kwargs):
    raise ValueError(f"{request.headers} {request.data} {response.data}")


def test_log_of_successful_requests_has_no_secret(account, read_log):
    secrets, statuses = send_secrets(account)

    assert statuses == {200, 201}
    assert "card-network/authorize" in read_log()
    assert [secret for secret in secrets if secret in read_log()] == []


def test_log_of_failed_requests_has_no_secret(account, read_log):
    with patch("rest_framework.views.APIView.finalize_response", raise_error_with_values):
        secrets, statuses = send_secrets(account)

    assert statuses == {500}
    assert "in raise_error_with_values" in read_log()
    assert [secret for secret in secrets if secret in read_log()] == []


def test_log_of_failed_page_has_no_token_from_path(client, read_log):
    client.raise_request_exception = False

    with patch("allauth.account.views.PasswordResetFromKeyView.dispatch", side_effect=KeyError):
        client.get("/accounts/password/1-resetkey/")

    assert "KeyError" in read_log()
    assert "resetkey" not in read_log()


def test_log_of_failed_task_has_no_value(read_log):
    with patch("fernpay.withdrawals.services.polling.poll_payout", side_effect=KeyError(IBAN)):
        poll_payout.apply([None], throw=False)

    assert poll_payout.name in read_log()
    assert IBAN not in read_log()


def test_log_of_violated_constraint_has_its_name_but_no_value(account, read_log):
    try:
        with transaction.atomic():
            UserFactory(google_subject=account.user.google_subject)
    except IntegrityError:
        logging.getLogger("fernpay.users").exception("Sign-in failed")

    assert "violates unique constraint" in read_log()
    assert account.user.google_subject not in read_log()
