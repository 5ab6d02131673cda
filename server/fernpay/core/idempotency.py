"""Runs a write at most once per idempotency key."""

import hashlib
import json
from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any, TypeVar, cast
from uuid import UUID

from django.conf import settings
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.utils.crypto import salted_hmac
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from fernpay.core.errors import DomainError
from fernpay.core.models import IdempotencyRecord

ResultT = TypeVar("ResultT")
ViewMethod = Callable[..., Any]

MAX_KEY_LENGTH = 100
IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    "Idempotency-Key",
    location=OpenApiParameter.HEADER,
    required=True,
    description="A repeat with the same key and body returns the first response.",
)


@transaction.atomic
def run_once(
    *, owner_id: UUID, key: str, payload: Any, operation: Callable[[], ResultT]
) -> ResultT:
    """Run `operation` and store its JSON-serializable result, or return the stored result.

    An exception rolls the record back with the write, so a refused key can be used again. A
    concurrent repeat waits on the unique index until the first transaction ends.
    """
    fingerprints = _compute_fingerprints(payload)
    record, is_new = IdempotencyRecord.objects.get_or_create(
        owner_id=owner_id, key=key, defaults={"fingerprint": fingerprints[0]}
    )
    if is_new:
        record.result = operation()
        record.save(update_fields=["result"])
    elif record.fingerprint not in fingerprints:
        raise DomainError(
            "idempotency_key_reused",
            "This was already sent with other details. Check whether it went through.",
            status=HTTPStatus.CONFLICT,
        )
    return cast(ResultT, record.result)


def respond_once(request: Request, handle_request: Callable[[], Response]) -> Response:
    """Call `handle_request` once per Idempotency-Key header and replay its response afterwards."""
    key = request.headers.get(IDEMPOTENCY_KEY_PARAMETER.name, "")
    if not (0 < len(key) <= MAX_KEY_LENGTH and key.isprintable()):
        raise DomainError(
            "idempotency_key_required",
            f"Send an Idempotency-Key header of 1 to {MAX_KEY_LENGTH} characters.",
            status=HTTPStatus.BAD_REQUEST,
        )

    def get_serialized_response() -> dict[str, Any]:
        response = handle_request()
        return {"data": response.data, "status": response.status_code}

    return Response(
        **run_once(
            owner_id=cast(UUID, request.user.pk),
            key=key,
            payload=[request.method, request.path, request.data],
            operation=get_serialized_response,
        )
    )


def idempotent(view_method: ViewMethod) -> ViewMethod:
    """Apply `respond_once` to a view method. Put it above `require_step_up`."""

    @extend_schema(parameters=[IDEMPOTENCY_KEY_PARAMETER])
    @wraps(view_method)
    def wrapper(view: Any, request: Request, **kwargs: Any) -> Response:
        return respond_once(request, lambda: view_method(view, request, **kwargs))

    return wrapper


def _compute_fingerprints(payload: Any) -> list[str]:
    """Return an HMAC of `payload` per secret key. A plain hash would expose a 4-digit PIN."""
    text = json.dumps(payload, sort_keys=True, default=_serialize_value)
    return [
        salted_hmac("idempotency", text, secret=secret, algorithm="sha256").hexdigest()
        for secret in [settings.SECRET_KEY, *settings.SECRET_KEY_FALLBACKS]
    ]


def _serialize_value(value: Any) -> str:
    if not isinstance(value, UploadedFile):
        return str(value)
    digest = hashlib.sha256(b"".join(value.chunks())).hexdigest()
    value.seek(0)
    return digest
