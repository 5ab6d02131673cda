import pytest

from fernpay.contracts.tests.factories import ContractFactory
from fernpay.fx.tests.factories import set_rates

EXPENSE_BODY = {
    "merchant": "Café Lumen",
    "date": "2027-02-26",
    "amount": "12.40",
    "currency": "GBP",
    "category": "meals",
}


@pytest.fixture(autouse=True)
def set_clock_and_rates(db, time_machine):
    time_machine.move_to("2027-03-01T19:00Z")
    set_rates(GBP="0.79", EUR="0.92")


@pytest.fixture
def contract(worker):
    return ContractFactory(user=worker)


@pytest.fixture
def post_expense(api_client, contract):
    def send_request(headers=None, **overrides):
        return api_client.post(
            "/expenses",
            {**EXPENSE_BODY, **overrides},
            format="multipart" if "receipt" in overrides else "json",
            headers=headers or api_client.build_headers(),
        )

    return send_request
