import json
import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Lock, Thread
from typing import Any


@dataclass(frozen=True)
class FakeRequest:
    """`line` is the method and the path, such as "GET /transfers/1"."""

    line: str
    headers: dict[str, str]
    body: Any


@dataclass(frozen=True)
class FakeResponse:
    status: int
    body: Any = field(default_factory=dict)
    headers: dict[str, str] = field(default_factory=dict)


# Receives the function that processes the request, which it may call, delay or skip.
Interceptor = Callable[[Callable[[], FakeResponse]], FakeResponse]


class FakeProvider:
    def __init__(self) -> None:
        self.requests: list[FakeRequest] = []
        self._interceptors: dict[str, Interceptor] = {}
        self._lock = Lock()

    def route_request(self, request: FakeRequest) -> FakeResponse:
        raise NotImplementedError

    def intercept_next(self, line_pattern: str, interceptor: Interceptor) -> None:
        self._interceptors[line_pattern] = interceptor

    def refuse_next(self, line_pattern: str, response: FakeResponse) -> None:
        self.intercept_next(line_pattern, lambda process_request: response)

    def handle_request(self, request: FakeRequest) -> FakeResponse:
        def process_request() -> FakeResponse:
            with self._lock:
                return self.route_request(request)

        self.requests.append(request)
        for line_pattern in list(self._interceptors):
            if re.fullmatch(line_pattern, request.line):
                return self._interceptors.pop(line_pattern)(process_request)
        return process_request()


@contextmanager
def serve_provider(provider: FakeProvider) -> Iterator[str]:
    """Serve `provider` on a free loopback port, and yield its URL."""

    class RequestHandler(BaseHTTPRequestHandler):
        def send_provider_response(self) -> None:
            text = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
            body = json.loads(text) if self.headers["Content-Type"] == "application/json" else text
            request = FakeRequest(f"{self.command} {self.path}", dict(self.headers), body)
            response = provider.handle_request(request)
            # The client may have timed out or been killed.
            with suppress(ConnectionError):
                self.send_response_only(response.status)
                for name, value in {"Content-Type": "application/json", **response.headers}.items():
                    self.send_header(name, value)
                self.end_headers()
                self.wfile.write(json.dumps(response.body).encode())

        do_GET = do_POST = send_provider_response  # noqa: N815

    with ThreadingHTTPServer(("127.0.0.1", 0), RequestHandler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        try:
            yield f"http://127.0.0.1:{server.server_port}"
        finally:
            server.shutdown()
