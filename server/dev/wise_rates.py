"""A local stand-in for Wise's GET /rates."""

import json
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qs, urlsplit

from django.utils import timezone

API_TOKEN = "fake-wise-token"
API_VERSION_PATH = "/2026Q4"


class FakeWiseRatesServer(ThreadingHTTPServer):
    """Serves `rates`, in units per USD, and their inverses, unless `error_status` is set."""

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), RatesHandler)
        self.rates: dict[str, float | None] = {}
        self.error_status: HTTPStatus | None = None

    @property
    def api_url(self) -> str:
        return f"http://127.0.0.1:{self.server_port}{API_VERSION_PATH}"

    def list_entries(self, sources: list[str]) -> list[dict[str, object]]:
        pairs = [("USD", currency, rate) for currency, rate in self.rates.items()]
        pairs += [(currency, "USD", 1 / rate) for currency, rate in self.rates.items() if rate]
        time = f"{timezone.now():%Y-%m-%dT%H:%M:%S%z}"
        return [
            {"rate": rate, "source": source, "target": target, "time": time}
            for source, target, rate in pairs
            if source in sources or not sources
        ]


class RatesHandler(BaseHTTPRequestHandler):
    server: FakeWiseRatesServer

    def do_GET(self) -> None:
        url = urlsplit(self.path)
        if self.headers["Authorization"] != f"Bearer {API_TOKEN}":
            self._send_json(HTTPStatus.UNAUTHORIZED, {"error": "invalid_token"})
        elif url.path != f"{API_VERSION_PATH}/rates":
            self._send_json(HTTPStatus.NOT_FOUND, {"error": "Not Found"})
        elif self.server.error_status:
            self._send_json(self.server.error_status, {"error": self.server.error_status.phrase})
        else:
            sources = parse_qs(url.query).get("source", [])
            self._send_json(HTTPStatus.OK, self.server.list_entries(sources))

    def _send_json(self, status: HTTPStatus, body: object) -> None:
        self.send_response(status)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())
