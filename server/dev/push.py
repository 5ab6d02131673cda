"""Stand-in for Expo's push API, as a transport adapter that opens no connection."""

import json
import uuid
from http import HTTPStatus
from io import BytesIO
from typing import Any, cast

import requests
from requests.adapters import BaseAdapter

MAX_MESSAGE_COUNT = 100
MAX_RECEIPT_COUNT = 1000

Reply = tuple[HTTPStatus, dict[str, Any]]


class FakeExpo(BaseAdapter):
    """Accepts every message. A test sets the attributes to get Expo's documented errors."""

    def __init__(self) -> None:
        super().__init__()
        self.reset()

    def reset(self) -> None:
        self.messages: list[dict[str, Any]] = []
        self.receipts: dict[str, dict[str, Any]] = {}
        self.received_requests: list[requests.PreparedRequest] = []
        self.failure_status: HTTPStatus | None = None
        self.other_project_tokens: set[str] = set()
        self.ticket_errors_by_token: dict[str, str] = {}
        self.receipt_errors_by_token: dict[str, str] = {}

    def send(
        self, request: requests.PreparedRequest, *args: Any, **kwargs: Any
    ) -> requests.Response:
        self.received_requests.append(request)
        body = json.loads(cast(bytes, request.body))
        if self.failure_status:
            status, reply = _build_refusal(self.failure_status.name, self.failure_status)
        elif request.path_url.endswith("/getReceipts"):
            status, reply = self._get_receipts(body["ids"])
        else:
            status, reply = self._accept_messages(body)
        response = requests.Response()
        response.status_code = status
        response.raw = BytesIO(json.dumps(reply).encode())
        return response

    def close(self) -> None:
        """There is no connection to close."""

    def _accept_messages(self, messages: list[dict[str, Any]]) -> Reply:
        if len(messages) > MAX_MESSAGE_COUNT:
            return _build_refusal("PUSH_TOO_MANY_NOTIFICATIONS")
        if len({message["to"] in self.other_project_tokens for message in messages}) > 1:
            return _build_refusal("PUSH_TOO_MANY_EXPERIENCE_IDS")
        return HTTPStatus.OK, {"data": [self._issue_ticket(message) for message in messages]}

    def _issue_ticket(self, message: dict[str, Any]) -> dict[str, Any]:
        if error_code := self.ticket_errors_by_token.get(message["to"]):
            return _build_error(error_code)
        ticket_id = str(uuid.uuid4())
        error_code = self.receipt_errors_by_token.get(message["to"])
        self.receipts[ticket_id] = _build_error(error_code) if error_code else {"status": "ok"}
        self.messages.append(message)
        return {"status": "ok", "id": ticket_id}

    def _get_receipts(self, ticket_ids: list[str]) -> Reply:
        if len(ticket_ids) > MAX_RECEIPT_COUNT:
            return _build_refusal("PUSH_TOO_MANY_RECEIPTS")
        known_ids = self.receipts.keys() & ticket_ids
        return HTTPStatus.OK, {"data": {key: self.receipts[key] for key in known_ids}}


def _build_refusal(code: str, status: HTTPStatus = HTTPStatus.BAD_REQUEST) -> Reply:
    return status, {"errors": [{"code": code, "message": "The request failed."}]}


def _build_error(error_code: str) -> dict[str, Any]:
    return {"status": "error", "message": "The push failed.", "details": {"error": error_code}}


fake_expo = FakeExpo()


def create_fake_session() -> requests.Session:
    http_session = requests.Session()
    http_session.adapters.clear()
    http_session.mount("https://", fake_expo)
    return http_session
