import logging
from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, F, OuterRef
from django.utils import timezone
from django.utils.text import Truncator

from fernpay.notifications import expo
from fernpay.notifications.models import Notification, PushTicket, PushToken
from fernpay.notifications.preferences import pair_with_preferences
from fernpay.users.sessions import get_active_sessions

logger = logging.getLogger(__name__)

# The app creates an Android notification channel with this ID.
ANDROID_CHANNEL_ID = "default"
# At 4 bytes a character, these keep a message under Expo's limit of 4,096 bytes.
MAX_TITLE_LENGTH = 100
MAX_BODY_LENGTH = 500
RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_RETENTION = timedelta(hours=24)


class Push(NamedTuple):
    notification: Notification
    push_token: PushToken


def push_notifications(notifications: Sequence[Notification]) -> Iterator[Notification]:
    """Push `notifications` to every phone and yield each one that needs no further attempt."""
    pushes = _list_pushes(notifications)
    unsent_counts = Counter(push.notification for push in pushes)
    yield from (notification for notification in notifications if not unsent_counts[notification])

    for start in range(0, len(pushes), expo.MAX_MESSAGES_PER_REQUEST):
        for push in _send_pushes(pushes[start : start + expo.MAX_MESSAGES_PER_REQUEST]):
            unsent_counts[push.notification] -= 1
            if not unsent_counts[push.notification]:
                yield push.notification


def process_receipts() -> None:
    """Read the receipts that are due and remove the tokens that Apple or Google rejected."""
    now = timezone.now()
    PushTicket.objects.filter(created_at__lt=now - RECEIPT_RETENTION).delete()
    due_tickets = PushTicket.objects.filter(created_at__lte=now - RECEIPT_DELAY).order_by("id")
    last_id = ""
    while tickets := list(due_tickets.filter(id__gt=last_id)[: expo.MAX_RECEIPTS_PER_REQUEST]):
        receipts = expo.fetch_receipts([ticket.id for ticket in tickets])
        for ticket in tickets:
            if ticket.id in receipts and (error_code := expo.get_error_code(receipts[ticket.id])):
                _handle_error(error_code, push_token_id=ticket.push_token_id)
        PushTicket.objects.filter(id__in=list(receipts)).delete()
        last_id = tickets[-1].id


def remove_expired_push_tokens() -> None:
    PushToken.objects.filter(~Exists(get_active_sessions().filter(id=OuterRef("session")))).delete()


def _list_pushes(notifications: Sequence[Notification]) -> list[Push]:
    user_ids = {notification.user_id for notification in notifications}
    push_tokens = PushToken.objects.filter(
        session__in=get_active_sessions().filter(user_id__in=user_ids)
    )
    tokens_by_user_id = defaultdict(list)
    for push_token in push_tokens.annotate(user_id=F("session__user")):
        tokens_by_user_id[push_token.user_id].append(push_token)
    return [
        Push(notification, push_token)
        for notification, preference in pair_with_preferences(notifications)
        if preference.is_push_enabled
        for push_token in tokens_by_user_id[notification.user_id]
    ]


def _send_pushes(pushes: Sequence[Push]) -> list[Push]:
    """Send `pushes` in one request and return those that need no further attempt."""
    tickets = expo.send_messages([_build_message(push) for push in pushes])
    finished_pushes = []
    accepted_tickets = []
    for push, ticket in zip(pushes, tickets, strict=True):
        if error_code := expo.get_error_code(ticket):
            _handle_error(error_code, push_token_id=push.push_token.id)
        else:
            accepted_tickets.append(PushTicket(id=ticket["id"], push_token_id=push.push_token.id))
        if error_code != "MessageRateExceeded":
            finished_pushes.append(push)
    PushTicket.objects.bulk_create(accepted_tickets)
    return finished_pushes


def _build_message(push: Push) -> expo.JSONObject:
    notification = push.notification
    return {
        "to": push.push_token.token,
        "title": Truncator(notification.title).chars(MAX_TITLE_LENGTH),
        "body": Truncator(notification.body).chars(MAX_BODY_LENGTH),
        "sound": "default",
        "priority": "high",
        "channelId": ANDROID_CHANNEL_ID,
        "data": {
            "notificationId": str(notification.id),
            "link": notification.link,
            "resources": notification.resources,
        },
    }


def _handle_error(error_code: str, *, push_token_id: UUID) -> None:
    if error_code == "DeviceNotRegistered":
        PushToken.objects.filter(id=push_token_id).delete()
    else:
        logger.error("Push to push_token_id %s failed with %s", push_token_id, error_code)
