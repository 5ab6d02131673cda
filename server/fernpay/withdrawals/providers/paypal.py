"""PayPal Payouts. Each withdrawal is a batch of one item, keyed by the withdrawal's ID."""

import re
from collections.abc import Callable
from decimal import Decimal
from functools import cache
from http import HTTPStatus
from typing import Any

import requests
from django.conf import settings

from fernpay.core.currencies import USD
from fernpay.withdrawals.choices import FailureCode
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.providers.base import (
    Outcome,
    PayoutRejectedError,
    PayoutStatus,
    ProviderError,
    send_request,
)

TIMEOUT_SECONDS = 20
PAYOUTS_PATH = "/v1/payments/payouts"
PAYOUT_LINK_PATTERN = re.compile(rf"{PAYOUTS_PATH}/(\w+)")

OUTCOME_BY_ITEM_STATUS = {
    "PENDING": Outcome.IN_PROGRESS,
    "ONHOLD": Outcome.IN_PROGRESS,
    "UNCLAIMED": Outcome.UNCLAIMED,
    "SUCCESS": Outcome.PAID,
    "FAILED": Outcome.FAILED,
    "BLOCKED": Outcome.FAILED,
    "RETURNED": Outcome.FAILED,
    "REVERSED": Outcome.FAILED,
    "REFUNDED": Outcome.REFUNDED,
}
FAILURE_CODE_BY_ITEM_STATUS = {"RETURNED": FailureCode.UNCLAIMED}
# Used only while the item has no status. A batch's SUCCESS does not mean that its item was paid.
OUTCOME_BY_BATCH_STATUS = {
    "PENDING": Outcome.IN_PROGRESS,
    "PROCESSING": Outcome.IN_PROGRESS,
    "DENIED": Outcome.FAILED,
    "CANCELED": Outcome.FAILED,
}


class PayPalProvider:
    def submit_payout(self, withdrawal: Withdrawal, save_payout_id: Callable[[str], None]) -> None:
        response = _call_api(
            "POST",
            PAYOUTS_PATH,
            json=_build_payout(withdrawal),
            headers={"PayPal-Request-Id": str(withdrawal.id)},
        )
        body = response.json()
        if response.ok:
            save_payout_id(body["batch_header"]["payout_batch_id"])
        # A duplicate's error links to the original payout. PayPal does not specify in which field.
        elif link := PAYOUT_LINK_PATTERN.search(str(body)):
            save_payout_id(link[1])
        # The refusal of a repeat does not prove that no earlier attempt was accepted.
        elif body.get("name") == "VALIDATION_ERROR" and withdrawal.attempt_count == 1:
            raise PayoutRejectedError("PayPal answered VALIDATION_ERROR")
        else:
            raise ProviderError(
                f"PayPal refused the payout: HTTP {response.status_code}, {body.get('name')}."
            )

    def fetch_status(self, withdrawal: Withdrawal) -> PayoutStatus:
        response = _call_api("GET", f"{PAYOUTS_PATH}/{withdrawal.provider_payout_id}", headers={})
        if not response.ok:
            raise ProviderError(f"PayPal refused a status request: HTTP {response.status_code}.")
        batch = response.json()
        item: dict[str, Any] = next(iter(batch.get("items", [])), {})
        if "transaction_status" in item:
            return _read_item_status(item)
        batch_status = batch["batch_header"]["batch_status"]
        outcome = OUTCOME_BY_BATCH_STATUS.get(batch_status, Outcome.UNKNOWN)
        return PayoutStatus(outcome, f"batch {batch_status}", failure_code=FailureCode.NOT_SENT)


def _build_payout(withdrawal: Withdrawal) -> dict[str, Any]:
    item = {
        "recipient_type": "EMAIL",
        "receiver": withdrawal.destination_details["email"],
        "amount": {"value": str(withdrawal.target_amount), "currency": withdrawal.target_currency},
        "sender_item_id": withdrawal.reference,
    }
    header = {
        "sender_batch_id": str(withdrawal.id),
        "email_subject": f"Your Fernpay withdrawal {withdrawal.reference}",
    }
    return {"sender_batch_header": header, "items": [item]}


def _read_item_status(item: dict[str, Any]) -> PayoutStatus:
    item_status = item["transaction_status"]
    outcome = OUTCOME_BY_ITEM_STATUS.get(item_status, Outcome.UNKNOWN)
    amount = item["payout_item"]["amount"]
    is_returned_in_usd = outcome == Outcome.FAILED and amount["currency"] == USD
    return PayoutStatus(
        outcome,
        item_status,
        payout_reference=item.get("transaction_id", item["payout_item_id"]),
        failure_code=FAILURE_CODE_BY_ITEM_STATUS.get(item_status, FailureCode.REFUSED),
        returned_cents=int(Decimal(amount["value"]) * 100) if is_returned_in_usd else None,
    )


def _call_api(
    method: str, path: str, *, headers: dict[str, str], json: Any = None
) -> requests.Response:
    """Send an authorized request, and repeat it once with a new access token after a 401."""

    def send_with_token() -> requests.Response:
        authorization = {"Authorization": f"Bearer {fetch_access_token()}"}
        return _send(method, path, json=json, headers=headers | authorization)

    response = send_with_token()
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        fetch_access_token.cache_clear()
        return send_with_token()
    return response


@cache
def fetch_access_token() -> str:
    response = _send(
        "POST",
        "/v1/oauth2/token",
        data={"grant_type": "client_credentials"},
        auth=(settings.PAYPAL_CLIENT_ID, settings.PAYPAL_CLIENT_SECRET),
    )
    if not response.ok:
        raise ProviderError("PayPal refused PAYPAL_CLIENT_ID and PAYPAL_CLIENT_SECRET.")
    return str(response.json()["access_token"])


def _send(method: str, path: str, **options: Any) -> requests.Response:
    url = settings.PAYPAL_API_URL.rstrip("/") + path
    return send_request(
        lambda: requests.request(
            method, url, timeout=TIMEOUT_SECONDS, allow_redirects=False, **options
        )
    )
