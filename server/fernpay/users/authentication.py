from collections.abc import Sequence
from typing import Any, cast

from django.conf import settings
from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.backends import TokenBackend
from rest_framework_simplejwt.exceptions import TokenBackendError
from rest_framework_simplejwt.settings import api_settings

from fernpay.users.models import DeviceSession, User
from fernpay.users.sessions import SESSION_ID_CLAIM, get_active_sessions, record_session_use


class SessionTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def __init__(self, related_fields: Sequence[str] = ()) -> None:
        self.related_fields = related_fields

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceSession]:
        session = find_session(key, self.related_fields)
        if session is None:
            raise AuthenticationFailed
        record_session_use(session=session)
        return session.user, session


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "fernpay.users.authentication.SessionTokenAuthentication"
    name = "sessionToken"
    priority = 1


def find_session(session_token: str, related_fields: Sequence[str] = ()) -> DeviceSession | None:
    """Return the session of `session_token`, or None if it is invalid, expired or revoked.

    The same query selects the session's user and its `related_fields`.
    """
    sessions = get_active_sessions().select_related("user", *related_fields)
    # simplejwt's own settings hold one key, so rotating SECRET_KEY would sign every worker out.
    for signing_key in [settings.SECRET_KEY, *settings.SECRET_KEY_FALLBACKS]:
        backend = TokenBackend(api_settings.ALGORITHM, cast(str, signing_key))
        try:
            session_id = backend.decode(cast(Any, session_token))[SESSION_ID_CLAIM]
            return sessions.get(id=session_id)
        except (TokenBackendError, DeviceSession.DoesNotExist):
            continue
    return None


def get_session(request: Request) -> DeviceSession:
    return cast(DeviceSession, request.auth)


def get_user(request: Request) -> User:
    """Return the signed-in worker. The type of request.user is that of a console login."""
    return get_session(request).user
