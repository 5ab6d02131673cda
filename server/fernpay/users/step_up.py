"""Proof of a recent device authentication.

The app reads its device secret only after the phone has checked a fingerprint, face or passcode,
and exchanges it for a short-lived token that is bound to the session.
"""

import secrets
from functools import wraps
from http import HTTPStatus
from typing import Any

from django.core.signing import BadSignature, TimestampSigner
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request

from fernpay.core.errors import DomainError
from fernpay.core.idempotency import ViewMethod
from fernpay.users.authentication import get_session
from fernpay.users.models import DeviceSession
from fernpay.users.sessions import hash_device_secret

STEP_UP_TTL_SECONDS = 60
SIGNING_SALT = "step-up"
STEP_UP_PARAMETER = OpenApiParameter(
    "X-Step-Up-Token",
    location=OpenApiParameter.HEADER,
    required=True,
    description="A token from POST /session/step-up.",
)


class StepUpRequiredError(DomainError):
    def __init__(self) -> None:
        super().__init__(
            "step_up_required",
            "Confirm that it’s you, then try again.",
            status=HTTPStatus.FORBIDDEN,
        )


def create_step_up_token(*, session: DeviceSession, device_secret: str) -> str:
    if not secrets.compare_digest(hash_device_secret(device_secret), session.device_secret_hash):
        raise StepUpRequiredError
    return TimestampSigner(salt=SIGNING_SALT).sign(str(session.id))


def verify_step_up_token(*, session: DeviceSession, token: str) -> None:
    try:
        session_id = TimestampSigner(salt=SIGNING_SALT).unsign(token, max_age=STEP_UP_TTL_SECONDS)
    except BadSignature as error:
        raise StepUpRequiredError from error
    if session_id != str(session.id):
        raise StepUpRequiredError


def require_step_up(view_method: ViewMethod) -> ViewMethod:
    """Refuse a request without a valid step-up token. Put it below `idempotent`."""

    @extend_schema(parameters=[STEP_UP_PARAMETER])
    @wraps(view_method)
    def wrapper(view: Any, request: Request, **kwargs: Any) -> Any:
        token = request.headers.get(STEP_UP_PARAMETER.name, "")
        verify_step_up_token(session=get_session(request), token=token)
        return view_method(view, request, **kwargs)

    return wrapper
