import pytest

from fernpay.notifications.models import PushToken
from fernpay.users.tests.clients import create_api_client
from fernpay.users.tests.factories import UserFactory

PATH = "/session/push-token"
TOKEN = "ExponentPushToken[xxxxxxxxxxxxxxxxxxxxxx]"


def test_new_token_replaces_previous_token_of_session(api_client):
    api_client.put(PATH, {"token": "ExponentPushToken[previous]"})

    api_client.put(PATH, {"token": TOKEN})

    assert PushToken.objects.get().token == TOKEN


def test_token_moves_to_next_worker_on_same_phone(api_client, worker):
    create_api_client(UserFactory()).put(PATH, {"token": TOKEN})

    api_client.put(PATH, {"token": TOKEN})

    assert PushToken.objects.get().session.user == worker


def test_sign_out_removes_token(api_client):
    api_client.put(PATH, {"token": TOKEN})

    api_client.delete("/session")

    assert not PushToken.objects.exists()


@pytest.mark.parametrize("token", ["", "fcm:abc", "ExponentPushToken[]", "ExponentPushToken[a b]"])
def test_malformed_token_gets_400(api_client, token):
    assert api_client.put(PATH, {"token": token}).status_code == 400
