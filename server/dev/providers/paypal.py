import base64
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any

from django.utils import timezone

from dev.providers.server import FakeProvider, FakeRequest, FakeResponse

CLIENT_ID = "fake-paypal-client"
CLIENT_SECRET = "fake-paypal-secret"
IDEMPOTENCY_WINDOW = timedelta(days=30)

CREATE_TOKEN = "POST /v1/oauth2/token"
CREATE_PAYOUT = "POST /v1/payments/payouts"
GET_PAYOUT = r"GET /v1/payments/payouts/\w+"


@dataclass
class FakeBatch:
    id: str
    header: dict[str, Any]
    item: dict[str, Any]
    created_at: datetime
    batch_status: str = "SUCCESS"
    item_status: str | None = "PENDING"


class FakePayPal(FakeProvider):
    def __init__(self) -> None:
        super().__init__()
        self.batches: dict[str, FakeBatch] = {}
        self.access_tokens: set[str] = set()

    def list_payments(self) -> list[tuple[Decimal, str]]:
        """Return the amount and currency of each payout that was accepted."""
        amounts = (batch.item["amount"] for batch in self.batches.values())
        return [(Decimal(amount["value"]), amount["currency"]) for amount in amounts]

    def set_status(self, item_status: str | None, batch_status: str = "SUCCESS") -> None:
        for batch in self.batches.values():
            batch.item_status, batch.batch_status = item_status, batch_status

    def deliver_payments(self) -> None:
        self.set_status("SUCCESS")

    def refund_payments(self) -> None:
        self.set_status("RETURNED")

    def route_request(self, request: FakeRequest) -> FakeResponse:
        authorization = request.headers.get("Authorization", "")
        if request.line == CREATE_TOKEN:
            return self._create_token(authorization)
        if authorization.removeprefix("Bearer ") not in self.access_tokens:
            return FakeResponse(401, {"error": "invalid_token"})
        if request.line == CREATE_PAYOUT:
            return self._create_batch(request.body)
        if batch := self.batches.get(request.line.removeprefix("GET /v1/payments/payouts/")):
            return FakeResponse(200, _describe_batch(batch))
        return FakeResponse(404, {"name": "RESOURCE_NOT_FOUND"})

    def _create_token(self, authorization: str) -> FakeResponse:
        credentials = base64.b64encode(f"{CLIENT_ID}:{CLIENT_SECRET}".encode()).decode()
        if authorization != f"Basic {credentials}":
            return FakeResponse(401, {"error": "invalid_client"})
        access_token = secrets.token_hex()
        self.access_tokens.add(access_token)
        return FakeResponse(200, {"access_token": access_token, "expires_in": 32_400})

    def _create_batch(self, body: dict[str, Any]) -> FakeResponse:
        header, [item] = body["sender_batch_header"], body["items"]
        amount = item["amount"]
        if amount["currency"] in ("HUF", "JPY", "TWD") and "." in amount["value"]:
            return FakeResponse(400, {"name": "VALIDATION_ERROR"})
        for batch in self.batches.values():
            is_recent = timezone.now() - batch.created_at < IDEMPOTENCY_WINDOW
            if is_recent and batch.header["sender_batch_id"] == header["sender_batch_id"]:
                link = {"href": f"https://paypal.example/v1/payments/payouts/{batch.id}"}
                details = [{"field": "SENDER_BATCH_ID", "link": [link]}]
                return FakeResponse(400, {"name": "USER_BUSINESS_ERROR", "details": details})
        batch = FakeBatch(secrets.token_hex(7).upper(), header, item, timezone.now())
        self.batches[batch.id] = batch
        return FakeResponse(
            201, {"batch_header": {"payout_batch_id": batch.id, "batch_status": "PENDING"}}
        )


def _describe_batch(batch: FakeBatch) -> dict[str, Any]:
    item = {
        "payout_item_id": f"ITEM{batch.id}",
        "transaction_id": f"TX{batch.id}",
        "transaction_status": batch.item_status,
        "payout_batch_id": batch.id,
        "payout_item": batch.item,
    }
    header = {
        "payout_batch_id": batch.id,
        "batch_status": batch.batch_status,
        "sender_batch_header": batch.header,
    }
    return {"batch_header": header, "items": [item] if batch.item_status else []}
