import json

import pytest

from config.settings.logs import LOGGING


@pytest.fixture
def read_log_line(caplog):
    """Return a function that sends a request and parses its line in the production format."""
    options = dict(LOGGING["formatters"]["json"])
    formatter = options.pop("()")(**options)

    def send_request(client, path):
        caplog.handler.setFormatter(formatter)
        with caplog.at_level("INFO", logger="fernpay"):
            response = client.get(path)
        return response, json.loads(caplog.text.splitlines()[0])

    return send_request


def test_log_line_has_request_id_of_response(api_client, read_log_line):
    response, log_line = read_log_line(api_client, "/me")

    assert log_line["request_id"] == response["X-Request-ID"]


def test_log_line_has_route_without_query(api_client, read_log_line):
    _, log_line = read_log_line(api_client, "/transactions?search=pharmacy")

    assert log_line["route"] == "transactions"
    assert "pharmacy" not in json.dumps(log_line)
