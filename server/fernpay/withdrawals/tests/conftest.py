import pytest

from fernpay.ledger.tests.factories import create_worker


@pytest.fixture
def worker(db):
    """A worker with $500 available."""
    return create_worker(balance_cents=50_000)
