"""Publishes events to open sockets.

The process that commits also publishes, so a socket message never waits in a task queue. Open
sockets are rows and not channel groups: a payroll run then costs one query and one message per
open socket, however many workers it pays.

Redis can lose an event. Each row therefore counts the changes published to it, and its consumer
compares that with the number received at every heartbeat.
"""

import asyncio
import logging
from collections.abc import Collection, Mapping, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone
from redis import RedisError

from fernpay.notifications.models import LiveConnection
from fernpay.users.models import DeviceSession
from fernpay.users.sessions import get_active_sessions

logger = logging.getLogger(__name__)

EventsByChannel = dict[str, dict[str, Any]]

CONCURRENT_SEND_COUNT = 20
SEND_TIMEOUT_SECONDS = 2
MAX_CONNECTION_AGE = timedelta(hours=12)


def register_connection(*, session: DeviceSession, channel_name: str) -> None:
    """Make `channel_name` the socket of `session`. An earlier one closes at its next heartbeat."""
    LiveConnection.objects.bulk_create(
        [LiveConnection(session=session, channel_name=channel_name)],
        update_conflicts=True,
        unique_fields=["session"],
        update_fields=["channel_name", "change_count", "created_at"],
    )


def remove_connection(channel_name: str) -> None:
    LiveConnection.objects.filter(channel_name=channel_name).delete()


def remove_stale_connections() -> None:
    """Remove the rows that a killed process left behind."""
    LiveConnection.objects.filter(created_at__lt=timezone.now() - MAX_CONNECTION_AGE).delete()


def find_active_connection(channel_name: str) -> LiveConnection | None:
    return _get_active_connections().filter(channel_name=channel_name).first()


def publish_changes_on_commit(resources_by_user_id: Mapping[UUID, Collection[str]]) -> None:
    def publish_changes() -> None:
        connections = _get_active_connections().filter(session__user__in=list(resources_by_user_id))
        events = {
            name: {"type": "send.changes", "resources": sorted(resources_by_user_id[user_id])}
            for name, user_id in connections.values_list("channel_name", "session__user")
        }
        _publish_events(events)
        LiveConnection.objects.filter(channel_name__in=list(events)).update(
            change_count=F("change_count") + 1
        )

    transaction.on_commit(publish_changes, robust=True)


def close_connections_on_commit(session_ids: Sequence[UUID]) -> None:
    # Read the rows now: the caller may delete the sessions, and so the rows, before it commits.
    connections = LiveConnection.objects.filter(session_id__in=session_ids)
    events = {connection.channel_name: {"type": "end.session"} for connection in connections}

    def close_connections() -> None:
        _publish_events(events)

    transaction.on_commit(close_connections, robust=True)


def _get_active_connections() -> QuerySet[LiveConnection]:
    return LiveConnection.objects.filter(session__in=get_active_sessions())


def _publish_events(events: EventsByChannel) -> None:
    if not events:
        return
    try:
        async_to_sync(_send_events)(events)
    except (RedisError, TimeoutError) as error:
        logger.warning("Publishing to %d sockets failed: %r", len(events), error)


async def _send_events(events: EventsByChannel) -> None:
    channel_layer = get_channel_layer()
    channel_names = list(events)
    for start in range(0, len(channel_names), CONCURRENT_SEND_COUNT):
        batch = channel_names[start : start + CONCURRENT_SEND_COUNT]
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await asyncio.gather(*(channel_layer.send(name, events[name]) for name in batch))
