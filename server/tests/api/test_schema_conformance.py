"""schemathesis sends valid and invalid input to every operation, as a signed-in worker."""

from copy import deepcopy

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
from tests.api.operations import OPENAPI, OPERATIONS, parse_operation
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


def remove_header_parameters(document):
    """Each request gets valid headers, so generating them would only use up examples."""
    document = deepcopy(document)
    for definitions in document["paths"].values():
        for definition in definitions.values():
            parameters = definition.get("parameters", [])
            definition["parameters"] = [item for item in parameters if item["in"] != "header"]
    return document


schema = schemathesis.openapi.from_dict(
    remove_header_parameters(OPENAPI), config=schemathesis.Config.from_dict(CONFIG)
)
schema.app = WSGIHandler()


@pytest.fixture(autouse=True)
def keep_connection_open():
    """Django's test client does the same, because closing would end the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def build_valid_input(operation, account, client):
    values = operation.build_input(account.ids)
    if "deviceSecret" in values:
        values["deviceSecret"] = client.session_credentials.device_secret
    if "quoteToken" in values:
        quote = quote_destination(account.user.destinations.get())
        values["quoteToken"] = sign_quote(user=account.user, quote=quote)
    return values


def assert_response_matches_schema(case, values, account, client):
    """Send `values` as the query or body of `case`, with real IDs and headers. Keep no write."""
    headers = client.build_headers(step_up=True)
    headers["Authorization"] = f"Bearer {client.session_credentials.session_token}"
    case.path_parameters = dict(account.ids)
    setattr(case, get_input_attribute(case), values)
    with transaction.atomic():
        case.call_and_validate(headers=headers, checks=CHECKS)
        connection.check_constraints()
        transaction.set_rollback(True)


def get_input_attribute(case):
    return "body" if case.operation.body else "query"


def has_input(context):
    return bool(parse_operation(context.operation.method, context.operation.path).input_names)


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_response_to_valid_input_matches_schema(operation, account):
    client = create_api_client(account.user)
    definition = schema[operation.path][operation.method]
    case = definition.Case(
        media_type=min(definition.get_request_payload_content_types(), default=None)
    )
    values = build_valid_input(operation, account, client)

    assert_response_matches_schema(case, values, account, client)


@schema.include(has_input).parametrize()
@settings(max_examples=5 * EXAMPLE_COUNT_FACTOR, suppress_health_check=list(HealthCheck))
def test_response_to_generated_input_matches_schema(case, account):
    client = create_api_client(account.user)
    operation = parse_operation(case.operation.method, case.operation.path)
    valid_values = build_valid_input(operation, account, client)
    generated_values = getattr(case, get_input_attribute(case))
    generated_fields = generated_values.items() if isinstance(generated_values, dict) else []
    # Each generated field is also sent among valid ones, so that it can get past validation.
    variants = [valid_values | {name: value} for name, value in generated_fields]

    for values in [generated_values, *variants]:
        assert_response_matches_schema(case, values, account, client)
