"""The WebSocket at /live.

The client sends its session token as the first text frame, so that no URL or access log holds it.
The server then sends JSON objects:

    {"type": "ready"}                         refetch everything: sent first, and after a loss
    {"type": "changed", "resources": [...]}   refetch these values of `Resource`
    {"type": "heartbeat"}                     every HEARTBEAT_INTERVAL_SECONDS
"""

import asyncio
import json
import logging
from typing import Any

from autobahn.exception import Disconnected
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import Error as DatabaseError
from redis import RedisError

from fernpay.notifications.live import (
    find_active_connection,
    register_connection,
    remove_connection,
)
from fernpay.users.authentication import find_session

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25


class CloseCode:
    """Not an IntEnum, because daphne refuses a subclass of int."""

    INVALID_SESSION = 4401
    AUTHENTICATION_TIMEOUT = 4408
    RECONNECT = 4503


class LiveConsumer(AsyncWebsocketConsumer):
    is_authenticated = False
    change_count = 0
    timer_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # Channels skips disconnect() when its layer raises, so the cleanup is here.
        try:
            await super().__call__(scope, receive, send)
        except RedisError as error:
            logger.warning("Closing a socket because the channel layer failed: %r", error)
            await send({"type": "websocket.close", "code": CloseCode.RECONNECT})
        except Disconnected:
            logger.debug("The client closed its socket before a message was sent")
        finally:
            self._cancel_timer()
            if self.is_authenticated:
                await database_sync_to_async(remove_connection)(self.channel_name)

    async def connect(self) -> None:
        await self.accept()
        self.timer_task = asyncio.create_task(self._close_after_authentication_timeout())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.is_authenticated:
            return
        session_token = text_data or ""
        session = await database_sync_to_async(find_session)(session_token)
        if session is None:
            await self.close(CloseCode.INVALID_SESSION)
            return
        self.is_authenticated = True
        self._cancel_timer()
        await database_sync_to_async(register_connection)(
            session=session, channel_name=self.channel_name
        )
        await self._send_json({"type": "ready"})
        self.timer_task = asyncio.create_task(self._send_heartbeats(session_token))

    async def send_changes(self, event: dict[str, Any]) -> None:
        self.change_count += 1
        await self._send_json({"type": "changed", "resources": event["resources"]})

    async def end_session(self, event: dict[str, Any]) -> None:
        await self.close(CloseCode.INVALID_SESSION)

    async def _close_after_authentication_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CloseCode.AUTHENTICATION_TIMEOUT)

    async def _send_heartbeats(self, session_token: str) -> None:
        """Also detect what no event reports: a lost change, or a session that has ended."""
        try:
            while True:
                await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
                connection = await database_sync_to_async(find_active_connection)(self.channel_name)
                if connection is None:
                    break
                await self._send_json({"type": "heartbeat"})
                if connection.change_count != self.change_count:
                    self.change_count = connection.change_count
                    await self._send_json({"type": "ready"})
            session = await database_sync_to_async(find_session)(session_token)
        except DatabaseError:
            await self.close(CloseCode.RECONNECT)
        else:
            await self.close(CloseCode.RECONNECT if session else CloseCode.INVALID_SESSION)

    def _cancel_timer(self) -> None:
        if self.timer_task:
            self.timer_task.cancel()

    async def _send_json(self, message: dict[str, Any]) -> None:
        await self.send(json.dumps(message))
