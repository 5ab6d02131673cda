import re

from django.utils import timezone

from dev.providers.server import FakeProvider, FakeRequest, FakeResponse
from dev.providers.wise import API_TOKEN

GET_RATES = r"GET /rates\?source=USD"


class FakeWiseRates(FakeProvider):
    """Serves `rates`, in units per USD."""

    def __init__(self) -> None:
        super().__init__()
        self.rates: dict[str, float | None] = {}

    def route_request(self, request: FakeRequest) -> FakeResponse:
        if request.headers.get("Authorization") != f"Bearer {API_TOKEN}":
            return FakeResponse(401, {"error": "invalid_token"})
        if not re.fullmatch(GET_RATES, request.line):
            return FakeResponse(404)
        time = f"{timezone.now():%Y-%m-%dT%H:%M:%S%z}"
        entries = [
            {"rate": rate, "source": "USD", "target": currency, "time": time}
            for currency, rate in self.rates.items()
        ]
        return FakeResponse(200, entries)
