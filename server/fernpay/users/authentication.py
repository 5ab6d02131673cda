from typing import Any, cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from fernpay.users.models import DeviceSession, User
from fernpay.users.sessions import SESSION_ID_CLAIM, get_active_sessions, record_session_use


class SessionTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceSession]:
        session = find_session(key)
        if session is None:
            raise AuthenticationFailed
        record_session_use(session=session)
        return session.user, session


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "fernpay.users.authentication.SessionTokenAuthentication"
    name = "sessionToken"
    priority = 1


def find_session(session_token: str) -> DeviceSession | None:
    """Return the session of `session_token`, or None if it is invalid, expired or revoked."""
    try:
        session_id = AccessToken(cast(Any, session_token))[SESSION_ID_CLAIM]
    except TokenError:
        return None
    return get_active_sessions().select_related("user").filter(id=session_id).first()


def get_session(request: Request) -> DeviceSession:
    return cast(DeviceSession, request.auth)


def get_user(request: Request) -> User:
    """Return the signed-in worker. The type of request.user is that of a console login."""
    return get_session(request).user
