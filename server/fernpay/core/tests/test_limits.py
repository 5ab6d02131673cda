import pytest

from fernpay.core.limits import MAX_BODY_BYTES, MAX_JSON_DEPTH


def test_oversized_body_gets_413(api_client):
    response = api_client.patch("/me", {"fullName": "a" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.parametrize("depth", [MAX_JSON_DEPTH + 1, 20_000])
def test_deeply_nested_json_gets_400(api_client, depth):
    response = api_client.patch("/me", "[" * depth + "]" * depth, content_type="application/json")

    assert response.status_code == 400
    assert response.json()["reason"] == "JSON may be nested at most 8 levels deep."


def test_chunked_body_gets_411(api_client):
    response = api_client.patch("/me", {}, headers={"Transfer-Encoding": "chunked"})

    assert (response.status_code, response.json()["code"]) == (411, "length_required")
