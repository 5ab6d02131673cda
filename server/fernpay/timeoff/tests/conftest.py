import pytest

from fernpay.contracts.tests.factories import ContractFactory


@pytest.fixture(autouse=True)
def set_clock(db, time_machine):
    time_machine.move_to("2027-03-01T12:00Z")


@pytest.fixture
def contract(worker):
    return ContractFactory(user=worker)


@pytest.fixture
def post_time_off(api_client):
    def send_request(start_date, end_date, headers=None, **overrides):
        body = {"leaveType": "annual", "startDate": start_date, "endDate": end_date, **overrides}
        return api_client.post("/timeoff", body, headers=headers or api_client.build_headers())

    return send_request
