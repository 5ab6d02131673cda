from unittest.mock import Mock

import pytest
from rest_framework.test import APIClient

from dev.google import create_id_token
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.notifications.models import Notification
from fernpay.users.tests.factories import UserFactory

pytestmark = pytest.mark.django_db

EMAIL = "amara@example.com"


def post_session(*, email=EMAIL, body=None, **claims):
    id_token = create_id_token(email=email, full_name="Amara Okafor", **claims)
    return APIClient().post("/session", {"idToken": id_token, **(body or {})})


def test_new_user_without_contract_is_awaiting():
    assert post_session().json()["awaiting"] is True


def test_session_token_authenticates_requests():
    session_token = post_session().json()["sessionToken"]

    response = APIClient().get("/session", headers={"Authorization": f"Bearer {session_token}"})

    assert response.json()["user"]["email"] == EMAIL


def test_contract_links_to_authoritative_address_in_any_case():
    ContractFactory(user=None, email=EMAIL)

    assert post_session(email="Amara@Example.com").json()["awaiting"] is False


@pytest.mark.parametrize("claims", [{"hd": None}, {"email_verified": False}])
def test_contract_does_not_link_when_google_is_not_authoritative(claims):
    ContractFactory(user=None, email=EMAIL)

    assert post_session(**claims).json()["awaiting"] is True


def test_contract_links_to_gmail_address_without_workspace_domain():
    ContractFactory(user=None, email="amara@gmail.com")

    assert post_session(email="amara@gmail.com", hd=None).json()["awaiting"] is False


def test_later_sign_in_sends_security_notification():
    post_session()

    post_session(body={"deviceName": "Pixel 9"})

    assert "Pixel 9" in Notification.objects.get(category="security").body


def test_sign_in_is_refused_during_deletion():
    UserFactory(google_subject="42", deletion_status="processing")

    assert post_session(sub="42").json()["code"] == "deletion_in_progress"


def test_user_is_identified_by_subject_when_email_changes():
    first_user = post_session(sub="42").json()["user"]

    second_user = post_session(email="new@example.com", sub="42").json()["user"]

    assert (second_user["id"], second_user["email"]) == (first_user["id"], "new@example.com")


def test_new_owner_of_address_does_not_get_linked_contract():
    ContractFactory(user=None, email=EMAIL)
    post_session(sub="first-owner")

    assert post_session(sub="second-owner").json()["awaiting"] is True


def test_unknown_time_zone_does_not_block_sign_in():
    response = post_session(body={"timeZone": "GMT+01:00", "country": "419"})

    assert response.json()["user"]["timeZone"] == "UTC"


@pytest.mark.parametrize("claims", [{"aud": "other-app"}, {"iss": "other-issuer"}, {"exp": 1}])
def test_invalid_id_token_gets_401(claims):
    assert post_session(**claims).status_code == 401


def test_unavailable_certificates_give_503(monkeypatch):
    monkeypatch.setattr(
        "dev.google.get_fake_transport", lambda: Mock(return_value=Mock(status=500))
    )

    assert post_session().status_code == 503


def test_sign_in_is_throttled():
    status_codes = [post_session().status_code for _ in range(21)]

    assert status_codes == [201] * 20 + [429]


def test_sign_out_revokes_token(api_client):
    api_client.delete("/session")

    assert api_client.get("/session").status_code == 401


def test_device_secret_is_exchanged_for_step_up_token(api_client):
    body = {"deviceSecret": api_client.session_credentials.device_secret}

    assert set(api_client.post("/session/step-up", body).json()) == {"stepUpToken"}
