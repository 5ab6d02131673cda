"""Client of Expo's push API. Every failure of a request raises requests.RequestException."""

import time
from collections.abc import Sequence
from http import HTTPStatus
from typing import Any

import requests
from django.conf import settings
from django.utils.module_loading import import_string

JSONObject = dict[str, Any]

MAX_MESSAGES_PER_REQUEST = 100
MAX_MESSAGES_PER_SECOND = 600
MAX_RECEIPTS_PER_REQUEST = 1000
TIMEOUT_SECONDS = 15


def send_messages(messages: Sequence[JSONObject]) -> list[JSONObject]:
    """Send up to MAX_MESSAGES_PER_REQUEST `messages` and return their tickets in the same order."""
    response = _post_json("send", messages)
    time.sleep(len(messages) / MAX_MESSAGES_PER_SECOND)
    if response.status_code != HTTPStatus.BAD_REQUEST:
        return list(_read_data(response))
    if len(messages) == 1:
        return [{"status": "error", "details": {"error": "RequestRefused"}}]
    # One token of another Expo project fails the whole request, so bisect to isolate it.
    middle = len(messages) // 2
    return send_messages(messages[:middle]) + send_messages(messages[middle:])


def fetch_receipts(ticket_ids: Sequence[str]) -> dict[str, JSONObject]:
    """Return the receipts by ticket ID. Expo omits those that are not ready."""
    return dict(_read_data(_post_json("getReceipts", {"ids": ticket_ids})))


def get_error_code(ticket_or_receipt: JSONObject) -> str | None:
    if ticket_or_receipt["status"] == "ok":
        return None
    return str(ticket_or_receipt.get("details", {}).get("error", "Unknown"))


def _post_json(path: str, body: object) -> requests.Response:
    http_session: requests.Session = import_string(settings.EXPO_HTTP_SESSION_FACTORY)()
    if settings.EXPO_ACCESS_TOKEN:
        http_session.headers["Authorization"] = f"Bearer {settings.EXPO_ACCESS_TOKEN}"
    with http_session:
        url = f"{settings.EXPO_PUSH_API_URL}/{path}"
        return http_session.post(url, json=body, timeout=TIMEOUT_SECONDS)


def _read_data(response: requests.Response) -> Any:
    response.raise_for_status()
    body = response.json()
    if "data" not in body:
        raise requests.RequestException(f"Response of {response.url} has no data field")
    return body["data"]
