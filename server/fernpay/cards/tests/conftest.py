import pytest

from fernpay.cards.tests.factories import (
    create_cardholder,
    create_physical_card,
    create_shipped_card,
    create_virtual_card,
)


@pytest.fixture
def worker(db):
    """A worker with $500 and an active contract."""
    return create_cardholder()


@pytest.fixture
def card(worker):
    return create_virtual_card(worker)


@pytest.fixture
def shipped_card(worker):
    return create_shipped_card(worker)


@pytest.fixture
def physical_card(worker):
    return create_physical_card(worker)
