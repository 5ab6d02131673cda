import json
from datetime import timedelta
from http import HTTPStatus

import pytest

from fernpay.notifications.models import Category, PushTicket, PushToken
from fernpay.notifications.outbox import MIN_RETRY_DELAY
from fernpay.notifications.preferences import update_preference
from fernpay.notifications.pushes import RECEIPT_DELAY, RECEIPT_RETENTION
from fernpay.notifications.services import notify
from fernpay.notifications.tasks import check_push_receipts, send_pushes
from fernpay.notifications.tests.factories import (
    build_notification,
    create_notification,
    register_device,
)
from fernpay.users.sessions import IDLE_TIMEOUT
from fernpay.users.tests.factories import UserFactory


def list_recipients(fake_expo):
    return sorted(message["to"] for message in fake_expo.messages)


def test_notify_pushes_text_and_link_after_commit(
    worker, fake_expo, django_capture_on_commit_callbacks
):
    register_device(worker)

    with django_capture_on_commit_callbacks(execute=True):
        notification = create_notification(worker, link="cards")

    [message] = fake_expo.messages
    assert (message["title"], message["body"]) == (notification.title, notification.body)
    assert message["data"] == {
        "notificationId": str(notification.id),
        "link": "cards",
        "resources": ["wallet"],
    }


def test_push_reaches_only_devices_of_its_user(worker, fake_expo):
    expected_tokens = sorted([register_device(worker), register_device(worker)])
    register_device(UserFactory())
    create_notification(worker)

    send_pushes()

    assert list_recipients(fake_expo) == expected_tokens


def test_pushes_are_sent_100_per_request(worker, fake_expo):
    for _ in range(3):
        register_device(worker)
    notify(*(build_notification(worker) for _ in range(100)))

    send_pushes()

    assert (len(fake_expo.messages), len(fake_expo.received_requests)) == (300, 3)


def test_long_text_fits_payload_limit(worker, fake_expo):
    register_device(worker)
    create_notification(worker, title="🌿" * 500, body="🌿" * 5000)

    send_pushes()

    assert len(json.dumps(fake_expo.messages[0], ensure_ascii=False).encode()) < 4096


def test_request_carries_access_token(worker, fake_expo, settings):
    settings.EXPO_ACCESS_TOKEN = "expo-secret"
    register_device(worker)
    create_notification(worker)

    send_pushes()

    assert fake_expo.received_requests[0].headers["Authorization"] == "Bearer expo-secret"


def test_disabled_category_is_not_pushed(worker, fake_expo):
    register_device(worker)
    update_preference(user=worker, category=Category.PAY, is_push_enabled=False)
    create_notification(worker, category=Category.PAY)

    send_pushes()

    assert fake_expo.messages == []


def test_expired_session_gets_no_push(worker, fake_expo, advance_clock):
    register_device(worker)
    advance_clock(IDLE_TIMEOUT)
    create_notification(worker)

    send_pushes()

    assert fake_expo.messages == []


@pytest.mark.parametrize("status", [HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.BAD_GATEWAY])
def test_push_is_sent_once_after_outage(worker, fake_expo, advance_clock, status):
    token = register_device(worker)
    create_notification(worker)
    fake_expo.failure_status = status
    send_pushes()

    fake_expo.failure_status = None
    for delay in [MIN_RETRY_DELAY, timedelta(days=1)]:
        advance_clock(delay)
        send_pushes()

    assert list_recipients(fake_expo) == [token]


def test_rate_limited_push_is_retried(worker, fake_expo, advance_clock):
    token = register_device(worker)
    create_notification(worker)
    fake_expo.ticket_errors_by_token[token] = "MessageRateExceeded"
    send_pushes()

    fake_expo.ticket_errors_by_token.clear()
    advance_clock(MIN_RETRY_DELAY)
    send_pushes()

    assert list_recipients(fake_expo) == [token]


def test_token_of_another_project_does_not_block_batch(db, fake_expo):
    users = UserFactory.create_batch(5)
    tokens = sorted(register_device(user) for user in users)
    fake_expo.other_project_tokens.add(tokens[2])
    notify(*map(build_notification, users))

    send_pushes()

    assert list_recipients(fake_expo) == tokens


def test_device_not_registered_ticket_removes_token(worker, fake_expo):
    unregistered_token, valid_token = register_device(worker), register_device(worker)
    fake_expo.ticket_errors_by_token[unregistered_token] = "DeviceNotRegistered"
    create_notification(worker)

    send_pushes()

    assert PushToken.objects.get().token == valid_token


@pytest.mark.parametrize(
    ("error_code", "expected_token_count"), [("DeviceNotRegistered", 0), ("InvalidCredentials", 1)]
)
def test_only_device_not_registered_receipt_removes_token(
    worker, fake_expo, advance_clock, error_code, expected_token_count
):
    fake_expo.receipt_errors_by_token[register_device(worker)] = error_code
    create_notification(worker)
    send_pushes()

    advance_clock(RECEIPT_DELAY)
    check_push_receipts()

    assert (PushToken.objects.count(), PushTicket.objects.count()) == (expected_token_count, 0)


@pytest.mark.parametrize(("delay", "expected_count"), [(RECEIPT_DELAY, 1), (RECEIPT_RETENTION, 0)])
def test_ticket_without_receipt_is_kept_until_retention_ends(
    worker, fake_expo, advance_clock, delay, expected_count
):
    register_device(worker)
    create_notification(worker)
    send_pushes()
    fake_expo.receipts.clear()

    advance_clock(delay)
    check_push_receipts()

    assert PushTicket.objects.count() == expected_count


def test_token_of_expired_session_is_removed(worker, advance_clock):
    register_device(worker)
    advance_clock(IDLE_TIMEOUT)
    valid_token = register_device(worker)

    check_push_receipts()

    assert PushToken.objects.get().token == valid_token
