"""Wise Platform.

A transfer moves no money until it is funded, and only the transfer whose ID was saved is funded.
"""

from collections.abc import Callable, Mapping
from decimal import Decimal
from http import HTTPStatus
from typing import Any

import requests
from django.conf import settings
from rapidfuzz import fuzz, utils

from fernpay.core.currencies import USD
from fernpay.fx.wise import send_wise_request
from fernpay.withdrawals.choices import DestinationType, FailureCode, PayoutState
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.providers.base import (
    Outcome,
    PayoutRejectedError,
    PayoutStatus,
    ProviderError,
    UnsupportedRouteError,
    send_request,
)
from fernpay.withdrawals.providers.wise_recipients import build_recipient_account

MIN_NAME_SIMILARITY = 80
UNFUNDED_STATUS = "incoming_payment_waiting"
CANCELLED_STATUS = "cancelled"
OUTCOME_BY_STATUS = {
    UNFUNDED_STATUS: Outcome.IN_PROGRESS,
    "incoming_payment_initiated": Outcome.IN_PROGRESS,
    "processing": Outcome.IN_PROGRESS,
    "funds_converted": Outcome.IN_PROGRESS,
    "outgoing_payment_sent": Outcome.PAID,
    # The money of a funded transfer is not back until "funds_refunded".
    "bounced_back": Outcome.IN_PROGRESS,
    CANCELLED_STATUS: Outcome.IN_PROGRESS,
    "funds_refunded": Outcome.FAILED,
}


class WiseProvider:
    def submit_payout(self, withdrawal: Withdrawal, save_payout_id: Callable[[str], None]) -> None:
        if withdrawal.provider_payout_id:
            transfer = _fetch_transfer(withdrawal)
        else:
            transfer = _create_transfer(withdrawal)
            save_payout_id(str(transfer["id"]))

        if transfer["status"] == UNFUNDED_STATUS:
            _fund_transfer(transfer["id"])
        elif transfer["status"] == CANCELLED_STATUS:
            raise PayoutRejectedError("the Wise transfer was cancelled before it was funded")
        elif transfer["status"] not in OUTCOME_BY_STATUS:
            raise ProviderError(f"Wise reports an unknown status: {transfer['status']}.")

    def fetch_status(self, withdrawal: Withdrawal) -> PayoutStatus:
        status = _fetch_transfer(withdrawal)["status"]
        if status == CANCELLED_STATUS and withdrawal.state == PayoutState.UNCONFIRMED:
            return PayoutStatus(Outcome.FAILED, status, failure_code=FailureCode.NOT_SENT)
        outcome = OUTCOME_BY_STATUS.get(status, Outcome.UNKNOWN)
        return PayoutStatus(outcome, status, payout_reference=withdrawal.provider_payout_id)


def _create_transfer(withdrawal: Withdrawal) -> Any:
    recipient = _create_recipient(withdrawal)
    quote = _create_resource(
        f"/profiles/{settings.WISE_PROFILE_ID}/quotes",
        {
            "sourceCurrency": USD,
            "targetCurrency": withdrawal.target_currency,
            # Wise takes a JSON number. The amount is compared exactly below, before funding.
            "targetAmount": float(withdrawal.target_amount),
            "preferredPayIn": "BALANCE",
            **recipient,
        },
    )
    if quote["payOut"] == "SWIFT":
        raise UnsupportedRouteError("Wise would use SWIFT, where banks may deduct fees.")
    transfer = _create_resource(
        "/transfers",
        {
            "targetAccount": recipient.get("targetAccount") or quote["targetAccount"],
            "quoteUuid": quote["id"],
            "customerTransactionId": str(withdrawal.id),
            "details": {"reference": withdrawal.reference.replace("-", "")},
        },
    )
    target = (Decimal(str(transfer["targetValue"])), transfer["targetCurrency"])
    if target != (withdrawal.target_amount, withdrawal.target_currency):
        raise UnsupportedRouteError("Wise would not deliver exactly the quoted amount.")
    return transfer


def _create_recipient(withdrawal: Withdrawal) -> dict[str, Any]:
    """Return the field that identifies the recipient in a quote."""
    details, currency = withdrawal.destination_details, withdrawal.target_currency
    if withdrawal.destination_type == DestinationType.BANK:
        account = build_recipient_account(details=details, currency=currency)
        return {"targetAccount": _create_resource("/accounts", account)["id"]}
    contact = _create_resource(
        f"/profiles/{settings.WISE_PROFILE_ID}/contacts",
        {"identifier": details["email"], "targetCurrency": currency},
        params={"isDirectIdentifierCreation": "true"},
    )
    name_similarity = fuzz.token_set_ratio(
        contact["name"], details["holder_name"], processor=utils.default_process
    )
    # A mistyped email address can belong to someone else's Wise account.
    if name_similarity < MIN_NAME_SIMILARITY:
        raise UnsupportedRouteError("The Wise account with this email is in another name.")
    return {"contactId": contact["contactId"]}


def _create_resource(
    path: str, body: dict[str, Any], params: Mapping[str, str] | None = None
) -> Any:
    response = _call_api("POST", path, json=body, params=params)
    if not response.ok:
        raise UnsupportedRouteError(f"Wise refused POST {path}: HTTP {response.status_code}.")
    return response.json()


def _fetch_transfer(withdrawal: Withdrawal) -> Any:
    response = _call_api("GET", f"/transfers/{withdrawal.provider_payout_id}")
    if not response.ok:
        raise ProviderError(f"Wise refused a status request: HTTP {response.status_code}.")
    return response.json()


def _fund_transfer(transfer_id: int) -> None:
    path = f"/profiles/{settings.WISE_PROFILE_ID}/transfers/{transfer_id}/payments"
    response = _call_api("POST", path, json={"type": "BALANCE"})
    if response.status_code == HTTPStatus.CONFLICT:
        return  # An earlier attempt funded it.
    if not response.ok:
        raise ProviderError(f"Wise refused to fund the transfer: HTTP {response.status_code}.")
    payment = response.json()
    error_code = payment.get("errorCode")
    if payment["status"] != "COMPLETED" and error_code != "payment.exists":
        raise ProviderError(f"Wise did not fund the transfer: {error_code or payment['status']}.")


def _call_api(method: str, path: str, **options: Any) -> requests.Response:
    response = send_request(lambda: send_wise_request(method, path, **options))
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        raise ProviderError("Wise refused WISE_API_TOKEN. It may have expired.")
    return response
