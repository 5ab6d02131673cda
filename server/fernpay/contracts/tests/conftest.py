import pytest

from fernpay.contracts.tests.factories import ContractFactory, OfferFactory


@pytest.fixture(autouse=True)
def set_clock(db, time_machine):
    time_machine.move_to("2027-03-10T12:00Z")


@pytest.fixture
def contract(worker):
    return ContractFactory(user=worker)


@pytest.fixture
def offer(worker):
    return OfferFactory(user=worker)
