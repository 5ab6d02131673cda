import hmac
import time
from collections.abc import Mapping
from http import HTTPStatus

from django.conf import settings
from django.utils.crypto import constant_time_compare

from fernpay.core.errors import DomainError

TIMESTAMP_HEADER = "X-Card-Network-Timestamp"
SIGNATURE_HEADER = "X-Card-Network-Signature"
MAX_CLOCK_SKEW_SECONDS = 300


def compute_signature(*, secret: str, timestamp: str, path: str, body: bytes) -> str:
    """The path is signed too, so that a capture cannot be replayed as a reversal."""
    return hmac.new(secret.encode(), f"{timestamp}.{path}.".encode() + body, "sha256").hexdigest()


def verify_signature(*, headers: Mapping[str, str], path: str, body: bytes) -> None:
    timestamp = headers.get(TIMESTAMP_HEADER, "")
    expected_signatures = [
        compute_signature(secret=secret, timestamp=timestamp, path=path, body=body)
        for secret in settings.CARD_NETWORK_SECRETS
    ]
    signature = headers.get(SIGNATURE_HEADER, "").lower()
    if not any(constant_time_compare(signature, expected) for expected in expected_signatures):
        raise DomainError(
            "invalid_signature",
            f"{SIGNATURE_HEADER} does not match the timestamp, path and body.",
            status=HTTPStatus.FORBIDDEN,
        )
    if not timestamp.isdecimal() or abs(int(time.time()) - int(timestamp)) > MAX_CLOCK_SKEW_SECONDS:
        raise DomainError(
            "invalid_timestamp",
            f"{TIMESTAMP_HEADER} must be Unix seconds within {MAX_CLOCK_SKEW_SECONDS} s of now.",
            status=HTTPStatus.FORBIDDEN,
        )
