from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from fernpay.users.sessions import revoke_sessions


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_request_without_valid_token_gets_401(db, headers):
    response = APIClient().get("/me", headers=headers)

    assert response.status_code == 401
    assert response.json()["code"] == "invalid_session"


def test_revoked_session_gets_401(api_client, worker):
    revoke_sessions(sessions=worker.sessions.all())

    assert api_client.get("/me").status_code == 401


def test_session_expires_after_30_idle_days(api_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30, seconds=1))

    assert api_client.get("/me").status_code == 401


def test_session_in_use_expires_after_90_days(api_client, time_machine):
    status_codes = []
    for _ in range(4):
        time_machine.move_to(timezone.now() + timedelta(days=25))
        status_codes.append(api_client.get("/me").status_code)

    assert status_codes == [200, 200, 200, 401]


def test_session_survives_rotation_of_secret_key(api_client, settings):
    settings.SECRET_KEY_FALLBACKS = [settings.SECRET_KEY]
    settings.SECRET_KEY = "new-key" * 8

    assert api_client.get("/me").status_code == 200


def test_session_ends_when_its_secret_key_is_removed(api_client, settings):
    settings.SECRET_KEY = "new-key" * 8

    assert api_client.get("/me").status_code == 401
