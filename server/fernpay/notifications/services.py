from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fernpay.core.background import enqueue_on_commit
from fernpay.notifications import tasks
from fernpay.notifications.live import close_connections_on_commit, publish_changes_on_commit
from fernpay.notifications.models import Notification, OperatorAlert, PushToken, Resource
from fernpay.users.models import DeletionStatus, DeviceSession, User
from fernpay.users.sessions import get_active_sessions

INSERT_BATCH_SIZE = 5000


def notify(*notifications: Notification) -> None:
    """Record unsaved `notifications` in the caller's transaction and deliver them after commit.

    Those for a deleted worker are dropped: a late refund must not store personal data again.
    """
    deliverable = _exclude_deleted_users(notifications)
    if not deliverable:
        return
    now = timezone.now()
    resources_by_user_id: dict[UUID, set[str]] = defaultdict(lambda: {Resource.NOTIFICATIONS})
    for notification in deliverable:
        notification.push_due_at = notification.email_due_at = now
        resources_by_user_id[notification.user_id].update(notification.resources)
    Notification.objects.bulk_create(deliverable, batch_size=INSERT_BATCH_SIZE)

    publish_changes_on_commit(resources_by_user_id)
    enqueue_on_commit(tasks.send_pushes, now)
    enqueue_on_commit(tasks.send_emails, now)


def announce_changes(*, user_ids: Iterable[UUID], resources: Sequence[Resource]) -> None:
    """After commit, make the open apps of `user_ids` refetch `resources`. Nothing is recorded."""
    publish_changes_on_commit(dict.fromkeys(user_ids, resources))


def alert_operator(*, subject: str, body: str) -> None:
    """Record a message for the operator in the caller's transaction and mail it after commit."""
    OperatorAlert.objects.create(subject=subject, body=body)
    enqueue_on_commit(tasks.send_operator_alerts)


def mark_read(*, notification: Notification, include_older: bool = False) -> None:
    unread = Notification.objects.filter(user_id=notification.user_id, read_at=None)
    if include_older:
        unread = unread.filter(created_at__lte=notification.created_at)
    else:
        unread = unread.filter(id=notification.id)
    unread.update(read_at=timezone.now())


@transaction.atomic
def register_push_token(*, session: DeviceSession, token: str) -> None:
    """Make `token` the only one of `session`, taking it from any earlier session on that phone."""
    if not get_active_sessions().select_for_update(no_key=True).filter(id=session.id).exists():
        return
    PushToken.objects.filter(session=session).exclude(token=token).delete()
    PushToken.objects.update_or_create(token=token, defaults={"session": session})


def stop_delivery(*, session_ids: Sequence[UUID], **kwargs: Any) -> None:
    """Remove the push tokens and close the sockets of `session_ids`. Receives sessions_revoked."""
    PushToken.objects.filter(session_id__in=session_ids).delete()
    close_connections_on_commit(session_ids)


def _exclude_deleted_users(notifications: Sequence[Notification]) -> list[Notification]:
    deleted_users = User.objects.filter(
        id__in={notification.user_id for notification in notifications},
        deletion_status__in=[DeletionStatus.PROCESSING, DeletionStatus.DONE],
    )
    deleted_ids = set(deleted_users.values_list("id", flat=True))
    return [
        notification for notification in notifications if notification.user_id not in deleted_ids
    ]
