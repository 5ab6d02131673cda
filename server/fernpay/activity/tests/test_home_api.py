from datetime import timedelta

import pytest
from django.utils import timezone

from fernpay.contracts.models import ContractStatus
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.ledger.tests.factories import create_transaction, credit_wallet


def test_home_shows_balance(api_client, worker):
    credit_wallet(worker, 200_000)

    wallet = api_client.get("/home").json()["wallet"]

    assert (wallet["currency"], wallet["availableCents"], wallet["pendingCents"]) == (
        "USD",
        200_000,
        0,
    )


def test_home_lists_five_newest_transactions(api_client, worker):
    for amount_cents in range(1, 8):
        create_transaction(worker, amount_cents=amount_cents)

    transactions = api_client.get("/home").json()["transactions"]

    assert [transaction["amountCents"] for transaction in transactions] == [7, 6, 5, 4, 3]


def test_home_lists_contract_that_awaits_signature(api_client, worker):
    contract = ContractFactory(user=worker, status=ContractStatus.PENDING_SIGNATURE, signed_at=None)

    (unsigned_contract,) = api_client.get("/home").json()["unsignedContracts"]

    assert unsigned_contract["id"] == str(contract.id)


@pytest.mark.parametrize("row_count", [1, 30])
def test_home_takes_at_most_four_queries(
    api_client, worker, row_count, time_machine, django_assert_max_num_queries
):
    for _ in range(row_count):
        create_transaction(worker)
        ContractFactory(user=worker)
    # After an hour, the request also updates the session's last_used_at.
    time_machine.move_to(timezone.now() + timedelta(hours=2))

    with django_assert_max_num_queries(4):
        api_client.get("/home")
