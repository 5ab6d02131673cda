from dataclasses import dataclass
from functools import cache, partial
from http import HTTPStatus
from typing import Any

import requests
from cachecontrol import CacheControl
from django.conf import settings
from django.utils.module_loading import import_string
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from fernpay.core.errors import DomainError

CLOCK_SKEW_SECONDS = 10
CERTIFICATE_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    email: str
    full_name: str
    is_email_authoritative: bool


@cache
def get_cached_transport() -> Any:
    """Return a transport that keeps Google's certificates as their Cache-Control header allows."""
    return partial(Request(CacheControl(requests.Session())), timeout=CERTIFICATE_TIMEOUT_SECONDS)


def verify_id_token(id_token: str) -> GoogleIdentity:
    transport = import_string(settings.GOOGLE_TRANSPORT_FACTORY)()
    try:
        claims = verify_oauth2_token(
            id_token,
            transport,
            audience=settings.GOOGLE_CLIENT_IDS,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
        email = claims["email"].lower()
    except TransportError as error:
        raise DomainError(
            "google_unavailable",
            "We couldn’t reach Google. Please try again.",
            status=HTTPStatus.SERVICE_UNAVAILABLE,
        ) from error
    except (GoogleAuthError, KeyError, ValueError) as error:
        raise DomainError(
            "invalid_id_token",
            "Google didn’t confirm this sign-in. Please try again.",
            status=HTTPStatus.UNAUTHORIZED,
        ) from error

    is_workspace_account = claims.get("email_verified") is True and bool(claims.get("hd"))
    return GoogleIdentity(
        subject=claims["sub"],
        email=email,
        full_name=claims.get("name") or email.partition("@")[0],
        is_email_authoritative=email.endswith("@gmail.com") or is_workspace_account,
    )
