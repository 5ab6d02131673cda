from datetime import UTC, datetime

import pytest

from fernpay.contracts.tests.factories import ContractFactory


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2027, 5, 31, 9, tzinfo=UTC))


@pytest.fixture
def contract(employer, worker):
    """$3,000 a month. March 2027 has 23 working days, and April has 22."""
    return ContractFactory(employer=employer, user=worker)
