import pytest

from fernpay.core.throttling import SessionRateThrottle


@pytest.fixture
def throttled_client(api_client, monkeypatch):
    """A client that has used up its session's limit."""
    monkeypatch.setitem(SessionRateThrottle.THROTTLE_RATES, "session", "1/minute")
    api_client.get("/me")
    return api_client


@pytest.mark.parametrize("path", ["/home", "/session"])
def test_request_over_session_limit_gets_429(throttled_client, path):
    response = throttled_client.get(path)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_refusal_states_when_to_retry(throttled_client):
    assert 0 < int(throttled_client.get("/me")["Retry-After"]) <= 60


def test_session_limit_adds_no_query(api_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        api_client.get("/currencies")
