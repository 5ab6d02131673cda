"""schemathesis sends valid and invalid input to every operation, as a signed-in worker."""

import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from fernpay.users.tests.clients import create_api_client
from fernpay.withdrawals.services.quotes import sign_quote
from fernpay.withdrawals.tests.factories import quote_destination
from tests.api.operations import OPENAPI, parse_operation
from tests.example_counts import EXAMPLE_COUNT_FACTOR

CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
CONFIG = {
    "generation": {"with-security-parameters": False},
    # The coverage phase tries the boundaries of every field, which takes minutes.
    "phases": {"coverage": {"enabled": EXAMPLE_COUNT_FACTOR > 1, "unexpected-methods": []}},
}

schema = schemathesis.openapi.from_dict(OPENAPI, config=schemathesis.Config.from_dict(CONFIG))
schema.app = WSGIHandler()


@pytest.fixture(autouse=True)
def keep_connection_open():
    """Django's test client does the same, because closing would end the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def build_valid_input(case, account, credentials):
    values = parse_operation(case.operation.method, case.operation.path).build_input(account.ids)
    if "deviceSecret" in values:
        values["deviceSecret"] = credentials.device_secret
    if "quoteToken" in values:
        quote = quote_destination(account.user.destinations.get())
        values["quoteToken"] = sign_quote(user=account.user, quote=quote)
    return values


def list_inputs(generated_input, valid_input):
    """Also try each generated field within a valid input, so that it gets past validation."""
    if not isinstance(generated_input, dict):
        return [generated_input]
    variants = [valid_input | {name: value} for name, value in generated_input.items()]
    return [generated_input, *variants, *([valid_input] if valid_input else [])]


@schema.parametrize()
@settings(max_examples=4 * EXAMPLE_COUNT_FACTOR, suppress_health_check=list(HealthCheck))
def test_response_matches_schema(case, account):
    client = create_api_client(account.user)
    credentials = client.session_credentials
    headers = client.build_headers(step_up=True)
    headers["Authorization"] = f"Bearer {credentials.session_token}"
    case.path_parameters = {name: account.ids[name] for name in case.path_parameters}
    location = "query" if case.method == "GET" else "body"

    for value in list_inputs(
        getattr(case, location), build_valid_input(case, account, credentials)
    ):
        setattr(case, location, value)
        with transaction.atomic():
            case.call_and_validate(headers=headers, checks=CHECKS)
            connection.check_constraints()
            transaction.set_rollback(True)
