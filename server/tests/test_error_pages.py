from unittest.mock import patch

import pytest

pytestmark = pytest.mark.urls("config.urls")

APP_HEADERS = {"Accept": "application/json, text/plain, */*"}
BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"}


@pytest.fixture
def failing_path(client):
    client.raise_request_exception = False
    with patch("fernpay.activity.views.HomeView.dispatch", side_effect=RuntimeError):
        yield "/home"


def test_unknown_url_gets_error_body(client):
    response = client.get("/transactions/not-an-id", headers=APP_HEADERS)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unhandled_exception_gets_error_body(client, failing_path):
    response = client.get(failing_path, headers=APP_HEADERS)

    assert (response.status_code, response.json()["code"]) == (500, "server_error")


def test_unknown_host_gets_error_body(client):
    response = client.get("/home", headers=APP_HEADERS | {"Host": "other.example"})

    assert (response.status_code, response.json()["code"]) == (400, "bad_request")


def test_unknown_url_gets_branded_page_in_browser(client):
    response = client.get("/missing", headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert "<title>Page not found | Fernpay</title>" in response.text


def test_unhandled_exception_gets_branded_page_without_database(client, failing_path):
    response = client.get(failing_path, headers=BROWSER_HEADERS)

    assert response.status_code == 500
    assert "<title>Something went wrong | Fernpay</title>" in response.text
