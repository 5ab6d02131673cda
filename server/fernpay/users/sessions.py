import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.dispatch import Signal
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from fernpay.users.models import DeviceSession, User

SESSION_ID_CLAIM = "sid"
IDLE_TIMEOUT = timedelta(days=30)
LAST_USED_RESOLUTION = timedelta(hours=1)

# Sent with `session_ids` inside the revoking transaction, for the layers above this one.
sessions_revoked = Signal()


@dataclass(frozen=True)
class SessionCredentials:
    session: DeviceSession
    session_token: str
    device_secret: str


def create_session(*, user: User, device_name: str = "") -> SessionCredentials:
    device_secret = secrets.token_urlsafe(32)
    session = DeviceSession.objects.create(
        user=user, device_name=device_name, device_secret_hash=hash_device_secret(device_secret)
    )
    token = AccessToken()
    token[SESSION_ID_CLAIM] = str(session.id)
    return SessionCredentials(session, str(token), device_secret)


def get_active_sessions() -> QuerySet[DeviceSession]:
    now = timezone.now()
    return DeviceSession.objects.filter(
        revoked_at=None,
        last_used_at__gt=now - IDLE_TIMEOUT,
        created_at__gt=now - AccessToken.lifetime,
    )


def record_session_use(*, session: DeviceSession) -> None:
    """Update last_used_at, at most once per LAST_USED_RESOLUTION so that reads rarely write."""
    now = timezone.now()
    if now - session.last_used_at > LAST_USED_RESOLUTION:
        DeviceSession.objects.filter(id=session.id).update(last_used_at=now)


@transaction.atomic
def revoke_sessions(*, sessions: QuerySet[DeviceSession]) -> None:
    """End `sessions`: their tokens get 401, their sockets close and their pushes stop."""
    session_ids = list(sessions.filter(revoked_at=None).values_list("id", flat=True))
    DeviceSession.objects.filter(id__in=session_ids).update(revoked_at=timezone.now())
    sessions_revoked.send(sender=DeviceSession, session_ids=session_ids)


def hash_device_secret(device_secret: str) -> str:
    # The secret has 256 random bits, so it needs no salt or key stretching.
    return hashlib.sha256(device_secret.encode()).hexdigest()
