import pytest
from django.db import DatabaseError, IntegrityError

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.core.tests.concurrency import count_successes, run_concurrently
from fernpay.ledger.models import LedgerAccount, Transfer
from fernpay.ledger.services import post_transfers
from fernpay.ledger.tests.factories import create_worker, get_balances

pytestmark = pytest.mark.django_db


def build_transfer(sender, recipient, amount_cents):
    return Transfer(
        source_id=sender.wallet.available_account_id,
        destination_id=recipient.wallet.available_account_id,
        amount_cents=amount_cents,
    )


def test_transfer_moves_balance():
    sender, recipient = create_worker(balance_cents=1000), create_worker()

    post_transfers([build_transfer(sender, recipient, 300)])

    assert (get_balances(sender), get_balances(recipient)) == ((700, 0), (300, 0))


def test_balance_beyond_float_precision_stays_exact():
    sender = create_worker(balance_cents=2**53 + 2)

    post_transfers([build_transfer(sender, create_worker(), 1)])

    assert get_balances(sender) == (2**53 + 1, 0)


def test_overdrawn_batch_posts_nothing():
    sender, recipient = create_worker(balance_cents=1000), create_worker()
    transfers = [build_transfer(sender, recipient, 600), build_transfer(sender, recipient, 600)]

    with raises_domain_error("insufficient_funds"):
        post_transfers(transfers)

    assert get_balances(recipient) == (0, 0)


@pytest.mark.parametrize("amount_cents", [0, -1])
def test_amount_must_be_positive(amount_cents):
    with pytest.raises(ValueError, match="amount_cents must be positive"):
        post_transfers([build_transfer(create_worker(), create_worker(), amount_cents)])


def test_query_count_is_independent_of_batch_size(django_assert_num_queries):
    sender = create_worker(balance_cents=1000)
    transfers = [build_transfer(sender, create_worker(), 1) for _ in range(20)]

    # Savepoint, lock, insert, update, release.
    with django_assert_num_queries(5):
        post_transfers(transfers)


def test_database_refuses_update_of_transfer():
    create_worker(balance_cents=1000)

    with pytest.raises(DatabaseError, match="Cannot update or delete"):
        Transfer.objects.update(amount_cents=1)


def test_database_refuses_negative_balance(worker):
    with pytest.raises(IntegrityError, match="account_balance_not_negative"):
        LedgerAccount.objects.filter(id=worker.wallet.available_account_id).update(balance_cents=-1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_debits_never_overdraw():
    sender, recipient = create_worker(balance_cents=1000), create_worker()

    results = run_concurrently(
        [lambda: post_transfers([build_transfer(sender, recipient, 300)])] * 10
    )

    assert count_successes(results) == 3
    assert get_balances(sender) == (100, 0)


@pytest.mark.django_db(transaction=True)
def test_opposite_transfers_do_not_deadlock():
    first, second = create_worker(balance_cents=1000), create_worker(balance_cents=1000)
    operations = [
        lambda: post_transfers([build_transfer(first, second, 1)]),
        lambda: post_transfers([build_transfer(second, first, 1)]),
    ]

    assert count_successes(run_concurrently(operations * 5)) == 10
