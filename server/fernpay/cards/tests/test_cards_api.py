import pytest

from fernpay.cards.services.controls import get_card_details
from fernpay.cards.tests.factories import PIN, create_cardholder, create_virtual_card, request_spend
from fernpay.contracts.models import ContractStatus

ADDRESS_BODY = {
    "line1": "12 Fernbank Road",
    "city": "Bristol",
    "postalCode": "bs6 6pz",
    "country": "gb",
}


def post_with_step_up(api_client, path, body=None):
    return api_client.post(path, body, headers=api_client.build_headers(step_up=True))


def test_first_list_issues_active_virtual_card(api_client):
    [card] = api_client.get("/cards").json()

    assert (card["kind"], card["state"]) == ("virtual", "active")


def test_list_is_empty_without_active_contract(worker, api_client):
    worker.contracts.update(status=ContractStatus.PENDING_SIGNATURE)

    assert api_client.get("/cards").json() == []


def test_list_omits_number(api_client, card):
    assert card.number not in api_client.get("/cards").text


def test_list_hides_last4_until_activation(api_client, shipped_card):
    _, physical_card = api_client.get("/cards").json()

    assert physical_card["last4"] == ""


def test_list_shows_spend_of_month(api_client, card):
    request_spend(card, 3000)

    assert api_client.get("/cards").json()[0]["spentThisMonthCents"] == 3000


def test_reveal_returns_details(api_client, card):
    response = post_with_step_up(api_client, f"/cards/{card.id}/reveal")

    assert response.json() == {
        "number": card.number,
        "expiry": card.expiry,
        "securityCode": get_card_details(card=card).security_code,
    }


def test_reveal_forbids_caching(api_client, card):
    response = post_with_step_up(api_client, f"/cards/{card.id}/reveal")

    assert response["Cache-Control"] == "no-store"


def test_reveal_is_refused_before_activation(api_client, shipped_card):
    response = post_with_step_up(api_client, f"/cards/{shipped_card.id}/reveal")

    assert response.json()["code"] == "card_not_activated"


@pytest.mark.parametrize("path", ["order", "{}/reveal", "{}/activate", "{}/pin", "{}/replace"])
def test_sensitive_action_requires_step_up(api_client, card, path):
    response = api_client.post(f"/cards/{path.format(card.id)}", headers=api_client.build_headers())

    assert response.status_code == 403


@pytest.mark.parametrize("action", ["reveal", "freeze", "limit", "activate", "pin", "replace"])
def test_card_of_other_worker_is_not_found(api_client, action):
    other_card = create_virtual_card(create_cardholder())
    body = {"limitMonthlyCents": 100, "pin": PIN, "last4": other_card.last4}

    response = post_with_step_up(api_client, f"/cards/{other_card.id}/{action}", body)

    assert response.status_code == 404


def test_repeated_freeze_stays_frozen(api_client, card):
    api_client.post(f"/cards/{card.id}/freeze")

    assert api_client.post(f"/cards/{card.id}/freeze").json()["state"] == "frozen"


def test_unfreeze_does_not_activate_shipped_card(api_client, shipped_card):
    response = api_client.post(f"/cards/{shipped_card.id}/freeze", {"frozen": False})

    assert response.json()["code"] == "card_not_activated"


def test_null_removes_limit(api_client, card):
    api_client.post(f"/cards/{card.id}/limit", {"limitMonthlyCents": 10_000})

    response = api_client.post(f"/cards/{card.id}/limit", {"limitMonthlyCents": None})

    assert response.json()["limitMonthlyCents"] is None


@pytest.mark.parametrize("limit_cents", [-1, 12.5, 10**19, "many"])
def test_invalid_limit_is_refused(api_client, card, limit_cents):
    response = api_client.post(f"/cards/{card.id}/limit", {"limitMonthlyCents": limit_cents})

    assert list(response.json()["fieldErrors"]) == ["limitMonthlyCents"]


def test_order_normalizes_address(api_client):
    response = post_with_step_up(api_client, "/cards/order", {"address": ADDRESS_BODY})

    assert response.json()["deliveryAddress"]["postalCode"] == "BS6 6PZ"


def test_order_requires_fields_of_country(api_client):
    address = ADDRESS_BODY | {"country": "US"}

    response = post_with_step_up(api_client, "/cards/order", {"address": address})

    assert set(response.json()["fieldErrors"]) == {"address.region", "address.postalCode"}


def test_order_is_refused_with_live_physical_card(api_client, shipped_card):
    response = post_with_step_up(api_client, "/cards/order", {"address": ADDRESS_BODY})

    assert response.json()["code"] == "card_exists"


def test_order_is_refused_without_active_contract(worker, api_client):
    worker.contracts.update(status=ContractStatus.PENDING_SIGNATURE)

    response = post_with_step_up(api_client, "/cards/order", {"address": ADDRESS_BODY})

    assert response.json()["code"] == "no_active_contract"


def test_wrong_activation_attempt_is_committed(api_client, shipped_card):
    body = {"last4": f"{(int(shipped_card.last4) + 1) % 10_000:04}", "pin": PIN}
    post_with_step_up(api_client, f"/cards/{shipped_card.id}/activate", body)

    response = post_with_step_up(api_client, f"/cards/{shipped_card.id}/activate", body)

    assert response.json()["reason"].endswith("3 attempts left.")


@pytest.mark.parametrize("typed_pin", ["0825", " 08 25", "٠٨٢٥"])
def test_pin_is_accepted_in_any_script_and_spacing(api_client, physical_card, typed_pin):
    post_with_step_up(api_client, f"/cards/{physical_card.id}/pin", {"pin": typed_pin})

    assert request_spend(physical_card, 100, pin="0825").approved


@pytest.mark.parametrize("typed_pin", ["", "123", "12345", "12a4"])
def test_pin_must_have_four_digits(api_client, physical_card, typed_pin):
    response = post_with_step_up(api_client, f"/cards/{physical_card.id}/pin", {"pin": typed_pin})

    assert list(response.json()["fieldErrors"]) == ["pin"]


def test_retried_replacement_returns_first_replacement(api_client, card):
    headers = api_client.build_headers(step_up=True)
    first_response = api_client.post(f"/cards/{card.id}/replace", headers=headers)

    second_response = api_client.post(f"/cards/{card.id}/replace", headers=headers)

    assert second_response.json()["id"] == first_response.json()["id"]
