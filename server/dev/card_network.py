"""Simulates the issuing bank: sends signed messages to this server's /card-network/ endpoints."""

import json
import time
import uuid
from typing import Any

import requests
from django.conf import settings

from fernpay.cards.models import Card
from fernpay.cards.network.signatures import SIGNATURE_HEADER, TIMESTAMP_HEADER, compute_signature
from fernpay.cards.services.controls import get_card_details
from fernpay.core.errors import DomainError

TIMEOUT_SECONDS = 30


def build_signed_headers(path: str, body: bytes) -> dict[str, str]:
    timestamp = str(int(time.time()))
    signature = compute_signature(
        secret=settings.CARD_NETWORK_SECRETS[0], timestamp=timestamp, path=path, body=body
    )
    return {
        "Content-Type": "application/json",
        TIMESTAMP_HEADER: timestamp,
        SIGNATURE_HEADER: signature,
    }


def build_authorization_message(
    *, card: Card, merchant: str, amount_minor: int, currency: str, pin: str = ""
) -> dict[str, Any]:
    """Return a spend in a shop if `pin` is given, or else an online spend."""
    details = get_card_details(card=card)
    online_credentials = {"expiry": details.expiry, "securityCode": details.security_code}
    return {
        "authorizationId": str(uuid.uuid4()),
        "merchant": merchant,
        "amountMinor": amount_minor,
        "currency": currency,
        "number": details.number,
        **({"pin": pin} if pin else online_credentials),
    }


def send_message(action: str, message: dict[str, Any]) -> Any:
    path = f"/card-network/{action}"
    body = json.dumps(message).encode()
    response = requests.post(
        settings.PUBLIC_URL + path,
        data=body,
        headers=build_signed_headers(path, body),
        timeout=TIMEOUT_SECONDS,
    )
    result = response.json()
    if not response.ok:
        raise DomainError(result["code"], result["reason"])
    return result
