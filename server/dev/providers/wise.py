import re
import uuid
from decimal import Decimal
from itertools import count
from typing import Any

from dev.providers.server import FakeProvider, FakeRequest, FakeResponse

API_TOKEN = "fake-wise-token"
PROFILE_ID = "101"

CREATE_ACCOUNT = "POST /accounts"
CREATE_CONTACT = rf"POST /profiles/{PROFILE_ID}/contacts\?isDirectIdentifierCreation=true"
CREATE_QUOTE = f"POST /profiles/{PROFILE_ID}/quotes"
CREATE_TRANSFER = "POST /transfers"
FUND_TRANSFER = rf"POST /profiles/{PROFILE_ID}/transfers/(\d+)/payments"
GET_TRANSFER = r"GET /transfers/(\d+)"


class FakeWise(FakeProvider):
    def __init__(self) -> None:
        super().__init__()
        self.has_funds = True
        self.contact_name = "Amara Ngozi OKAFOR"
        self.bank_pay_out = "BANK_TRANSFER"
        self.required_details = {
            "australian": {"address", "bsbCode", "accountNumber"},
            "iban": {"address", "IBAN"},
            "indian": {"address", "ifscCode", "accountNumber"},
            "sort_code": {"address", "sortCode", "accountNumber"},
        }
        self.transfers: dict[int, dict[str, Any]] = {}
        self._funded_ids: list[int] = []
        self._quotes: dict[str, dict[str, Any]] = {}
        self._ids = count(1001)

    def list_payments(self) -> list[tuple[Decimal, str]]:
        """Return the amount and currency of each transfer that was funded."""
        transfers = (self.transfers[transfer_id] for transfer_id in self._funded_ids)
        return [(Decimal(str(row["targetValue"])), row["targetCurrency"]) for row in transfers]

    def set_status(self, status: str) -> None:
        """Change the funded transfers. An unfunded one can only be cancelled."""
        for transfer_id in self._funded_ids:
            self.transfers[transfer_id]["status"] = status

    def cancel_transfers(self) -> None:
        for transfer in self.transfers.values():
            transfer["status"] = "cancelled"

    def deliver_payments(self) -> None:
        self.set_status("outgoing_payment_sent")

    def refund_payments(self) -> None:
        self.set_status("funds_refunded")

    def route_request(self, request: FakeRequest) -> FakeResponse:
        if request.headers.get("Authorization") != f"Bearer {API_TOKEN}":
            return FakeResponse(401, {"error": "invalid_token"})
        if request.line == CREATE_ACCOUNT:
            return self._create_account(request.body)
        if re.fullmatch(CREATE_CONTACT, request.line):
            return FakeResponse(200, {"contactId": str(uuid.uuid4()), "name": self.contact_name})
        if request.line == CREATE_QUOTE:
            return self._create_quote(request.body)
        if request.line == CREATE_TRANSFER:
            return self._create_transfer(request.body)
        if match := re.fullmatch(FUND_TRANSFER, request.line):
            return self._fund_transfer(int(match[1]))
        if match := re.fullmatch(GET_TRANSFER, request.line):
            return FakeResponse(200, self.transfers[int(match[1])])
        return FakeResponse(404)

    def _create_account(self, body: dict[str, Any]) -> FakeResponse:
        if missing_names := self.required_details[body["type"]] - set(body["details"]):
            errors = [{"code": "NOT_VALID", "path": name} for name in missing_names]
            return FakeResponse(400, {"errors": errors})
        return FakeResponse(200, {"id": next(self._ids)})

    def _create_quote(self, body: dict[str, Any]) -> FakeResponse:
        quote = {**body, "id": str(uuid.uuid4()), "payOut": self.bank_pay_out}
        if "contactId" in body:
            quote |= {"targetAccount": next(self._ids), "payOut": "BALANCE"}
        self._quotes[quote["id"]] = quote
        return FakeResponse(200, quote)

    def _create_transfer(self, body: dict[str, Any]) -> FakeResponse:
        for transfer in self.transfers.values():
            if transfer["customerTransactionId"] == body["customerTransactionId"]:
                return FakeResponse(200, transfer)
        quote = self._quotes.pop(body["quoteUuid"])
        transfer = {
            **body,
            "id": next(self._ids),
            "status": "incoming_payment_waiting",
            "targetCurrency": quote["targetCurrency"],
            "targetValue": quote["targetAmount"],
        }
        self.transfers[transfer["id"]] = transfer
        return FakeResponse(200, transfer)

    def _fund_transfer(self, transfer_id: int) -> FakeResponse:
        if transfer_id in self._funded_ids:
            return FakeResponse(409, "Payment already exists")
        if not self.has_funds:
            rejection = {"status": "REJECTED", "errorCode": "balance.insufficient-funds"}
            return FakeResponse(201, {"type": "BALANCE", **rejection})
        self._funded_ids.append(transfer_id)
        self.transfers[transfer_id]["status"] = "processing"
        return FakeResponse(201, {"type": "BALANCE", "status": "COMPLETED"})
