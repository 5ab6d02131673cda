import pytest
from channels.db import database_sync_to_async
from channels.layers import InMemoryChannelLayer
from channels.testing import WebsocketCommunicator
from django.db import connections, transaction
from redis import ConnectionError as RedisConnectionError

from fernpay.notifications import consumers
from fernpay.notifications.consumers import CloseCode, LiveConsumer
from fernpay.notifications.models import LiveConnection, Notification, Resource
from fernpay.notifications.services import announce_changes
from fernpay.notifications.tests.factories import create_notification
from fernpay.users.sessions import IDLE_TIMEOUT, create_session, revoke_sessions
from fernpay.users.tests.factories import UserFactory

pytestmark = pytest.mark.django_db(transaction=True)

RECEIVE_TIMEOUT_SECONDS = 10
MAX_HEARTBEAT_COUNT = 100


@pytest.fixture(autouse=True)
async def close_consumer_database_connection():
    # The communicator disables the cleanup that follows each query of a consumer.
    yield
    await database_sync_to_async(connections.close_all)()


@pytest.fixture
def session_token(worker):
    return create_session(user=worker).session_token


@pytest.fixture
def short_heartbeat_interval(monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.05)


@pytest.fixture
async def socket(session_token):
    communicator = await open_socket()
    await communicator.send_to(session_token)
    assert await receive_message(communicator) == {"type": "ready"}
    yield communicator
    await communicator.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


async def open_socket():
    communicator = WebsocketCommunicator(LiveConsumer.as_asgi(), "/live")
    await communicator.connect(RECEIVE_TIMEOUT_SECONDS)
    return communicator


async def receive_message(communicator):
    return await communicator.receive_json_from(RECEIVE_TIMEOUT_SECONDS)


async def receive_non_heartbeat_message(communicator):
    for _ in range(MAX_HEARTBEAT_COUNT):
        message = await receive_message(communicator)
        if message["type"] != "heartbeat":
            return message
    return None


async def receive_close_code(communicator):
    for _ in range(MAX_HEARTBEAT_COUNT):
        event = await communicator.receive_output(RECEIVE_TIMEOUT_SECONDS)
        if event["type"] == "websocket.close":
            return event["code"]
    return None


async def raise_connection_error(*args):
    raise RedisConnectionError


async def test_notification_names_changed_resources(socket, worker):
    await database_sync_to_async(create_notification)(worker, resources=[Resource.WALLET])

    expected_message = {"type": "changed", "resources": ["notifications", "wallet"]}
    assert await receive_message(socket) == expected_message


async def test_announce_changes_reaches_socket_without_list_entry(socket, worker):
    await database_sync_to_async(announce_changes)(user_ids=[worker.id], resources=[Resource.CARDS])

    assert await receive_message(socket) == {"type": "changed", "resources": ["cards"]}
    assert not await Notification.objects.aexists()


async def test_change_of_another_user_is_not_sent(socket):
    await database_sync_to_async(lambda: create_notification(UserFactory()))()

    assert await socket.receive_nothing()


@pytest.mark.parametrize("frame", [{"text_data": "not-a-tökén"}, {"bytes_data": b"\x00"}])
async def test_invalid_token_closes_socket(frame):
    communicator = await open_socket()

    await communicator.send_to(**frame)

    assert await receive_close_code(communicator) == CloseCode.INVALID_SESSION


async def test_socket_without_token_closes_after_timeout(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    communicator = await open_socket()

    assert await receive_close_code(communicator) == CloseCode.AUTHENTICATION_TIMEOUT


async def test_open_socket_gets_heartbeats(short_heartbeat_interval, socket):
    assert await receive_message(socket) == {"type": "heartbeat"}


async def test_revocation_closes_socket_at_once(socket, worker):
    await database_sync_to_async(revoke_sessions)(sessions=worker.sessions.all())

    assert await receive_close_code(socket) == CloseCode.INVALID_SESSION


async def test_revocation_closes_socket_of_session_deleted_before_commit(socket, worker):
    @transaction.atomic
    def revoke_and_delete_sessions():
        revoke_sessions(sessions=worker.sessions.all())
        worker.sessions.all().delete()

    await database_sync_to_async(revoke_and_delete_sessions)()

    assert await receive_close_code(socket) == CloseCode.INVALID_SESSION


async def test_expiry_closes_socket_at_next_heartbeat(
    short_heartbeat_interval, socket, advance_clock
):
    advance_clock(IDLE_TIMEOUT)

    assert await receive_close_code(socket) == CloseCode.INVALID_SESSION


async def test_lost_change_makes_client_refetch_at_next_heartbeat(
    short_heartbeat_interval, socket, worker, monkeypatch
):
    monkeypatch.setattr(InMemoryChannelLayer, "send", raise_connection_error)

    await database_sync_to_async(create_notification)(worker)

    assert await receive_non_heartbeat_message(socket) == {"type": "ready"}


async def test_lost_revocation_closes_socket_at_next_heartbeat(
    short_heartbeat_interval, socket, worker, monkeypatch
):
    monkeypatch.setattr(InMemoryChannelLayer, "send", raise_connection_error)

    await database_sync_to_async(revoke_sessions)(sessions=worker.sessions.all())

    assert await receive_close_code(socket) == CloseCode.INVALID_SESSION


async def test_channel_layer_failure_makes_client_reconnect(socket, worker, monkeypatch):
    monkeypatch.setattr(LiveConsumer, "send_changes", raise_connection_error)

    await database_sync_to_async(create_notification)(worker)

    assert await receive_close_code(socket) == CloseCode.RECONNECT


async def test_disconnect_removes_connection_row(socket):
    await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)

    assert not await LiveConnection.objects.aexists()
