"""The HTTP client for Wise Platform, which serves both rates and payouts."""

from collections.abc import Mapping
from typing import Any

import requests
from django.conf import settings

CONNECT_TIMEOUT_SECONDS = 5
READ_TIMEOUT_SECONDS = 20


def is_wise_configured() -> bool:
    return bool(settings.WISE_API_TOKEN)


def send_wise_request(
    method: str, path: str, *, params: Mapping[str, str] | None = None, json: Any = None
) -> requests.Response:
    """Send one request, without retries, and return the response whatever its status.

    Raises `requests.RequestException` on a timeout or a connection error.
    """
    return requests.request(
        method,
        settings.WISE_API_URL.rstrip("/") + path,
        params=params,
        json=json,
        headers={"Authorization": f"Bearer {settings.WISE_API_TOKEN}"},
        timeout=(CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS),
        allow_redirects=False,
    )
