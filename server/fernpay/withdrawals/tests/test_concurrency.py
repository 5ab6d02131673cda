from functools import partial

import pytest
from django.core.management import call_command

from fernpay.core.tests.concurrency import count_successes, run_concurrently
from fernpay.ledger.tests.factories import create_worker, get_balances
from fernpay.withdrawals.models import PayoutBatch
from fernpay.withdrawals.services.batches import create_payout_batch
from fernpay.withdrawals.services.destinations import delete_destination
from fernpay.withdrawals.services.withdrawals import create_withdrawal
from fernpay.withdrawals.tests.factories import (
    add_destination,
    fail_payout,
    pay_payout,
    quote_destination,
    withdraw_funds,
)

pytestmark = pytest.mark.django_db(transaction=True)


def test_one_of_50_concurrent_withdrawals_succeeds():
    user = create_worker(balance_cents=10_000)
    # Separate destinations, so that only the wallet's lock serializes the withdrawals.
    quotes = [quote_destination(add_destination(user), 8000) for _ in range(50)]

    results = run_concurrently(
        [partial(create_withdrawal, user=user, quote=quote) for quote in quotes]
    )

    assert count_successes(results) == 1
    assert get_balances(user) == (2000, 8000)
    call_command("verify_ledger")


def test_quote_accepted_concurrently_withdraws_once(worker):
    quote = quote_destination(add_destination(worker))

    run_concurrently([partial(create_withdrawal, user=worker, quote=quote)] * 5)

    assert get_balances(worker) == (40_000, 10_000)


def test_concurrent_outcomes_settle_once(worker):
    withdrawal = withdraw_funds(worker)
    # Other pending money, which a second settlement would take.
    withdraw_funds(worker, 40_000)

    results = run_concurrently(
        [partial(settle, withdrawal) for settle in [pay_payout, fail_payout] * 3]
    )

    assert count_successes(results) == 1
    assert get_balances(worker)[1] == 40_000


def test_concurrent_exports_take_payout_once(worker):
    withdraw_funds(worker)

    run_concurrently([partial(create_payout_batch, destination_type="wise")] * 5)

    assert PayoutBatch.objects.count() == 1


def test_failure_does_not_deadlock_with_destination_deletion(worker):
    operations = []
    for withdrawal in [withdraw_funds(worker) for _ in range(5)]:
        operations += [
            partial(fail_payout, withdrawal),
            partial(delete_destination, user=worker, destination_id=withdrawal.destination_id),
        ]

    assert count_successes(run_concurrently(operations)) == 10
