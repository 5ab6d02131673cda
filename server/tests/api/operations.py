"""The operations of openapi.yaml, each with an input that passes validation."""

import re
from dataclasses import dataclass

import yaml
from dateutil.relativedelta import MO, relativedelta
from django.utils import timezone
from inflection import underscore

from config.settings.base import BASE_DIR
from dev.google import create_id_token

OPENAPI = yaml.load((BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)
ADDRESS = {"line1": "12 Fernbank Road", "city": "Bristol", "postalCode": "BS6 6PZ", "country": "GB"}


def build_valid_values():
    """Return a value for each required field or parameter that is not an ID."""
    today = timezone.localdate()
    last_monday = str(today + relativedelta(weekday=MO(-1)))
    return {
        "address": ADDRESS,
        "amount": "12.40",
        "amountCents": 1_000,
        "birthDate": "1990-01-01",
        "category": "meals",
        "currency": "EUR",
        "date": str(today),
        "details": {"email": "amara@example.com"},
        "deviceSecret": "unknown",
        "endDate": last_monday,
        "idToken": create_id_token(email="new@example.com", full_name="Linh Nguyễn"),
        "image": "",
        "last4": "0000",
        "leaveType": "sick",
        "limitMonthlyCents": 50_000,
        "merchant": "Café Lumen",
        "mode": "all",
        "name": "Chidi Okafor",
        "note": "Not this time",
        "pin": "4071",
        "quoteToken": "unknown",
        "relation": "spouse",
        "revision": 1,
        "signedName": "Amara Okafor",
        "startDate": last_monday,
        "token": "ExponentPushToken[phone]",
        "type": "paypal",
    }


@dataclass(frozen=True)
class Operation:
    """`input_names` are those of the query for GET, and of the body for other methods."""

    method: str
    path: str
    input_names: list[str]
    required_names: list[str]

    def __str__(self):
        return f"{self.method.upper()} {self.path}"

    @property
    def id_names(self):
        input_id_names = [underscore(name) for name in self.input_names if name.endswith("Id")]
        return [*re.findall(r"{(\w+)}", self.path), *input_id_names]

    def build_input(self, ids):
        valid_values = build_valid_values()
        return {
            name: ids[underscore(name)] if name.endswith("Id") else valid_values[name]
            for name in self.input_names
            if name.endswith("Id") or name in self.required_names
        }

    def send_request(self, client, ids):
        return getattr(client, self.method)(
            self.path.format(**ids),
            self.build_input(ids),
            headers=client.build_headers(step_up=True),
        )


def parse_operation(method, path):
    definition = OPENAPI["paths"][path][method]
    if "requestBody" in definition:
        content, *_ = definition["requestBody"]["content"].values()
        body = OPENAPI["components"]["schemas"][content["schema"]["$ref"].rpartition("/")[2]]
        return Operation(method, path, list(body["properties"]), body.get("required", []))
    query = [item for item in definition.get("parameters", []) if item["in"] == "query"]
    required_names = [item["name"] for item in query if item.get("required")]
    return Operation(method, path, [item["name"] for item in query], required_names)


OPERATIONS = [
    parse_operation(method, path)
    for path, definitions in OPENAPI["paths"].items()
    for method in definitions
]
