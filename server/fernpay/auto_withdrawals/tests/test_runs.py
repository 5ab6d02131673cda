from unittest.mock import patch

import pytest

from fernpay.auto_withdrawals.models import AutoWithdrawalRun
from fernpay.auto_withdrawals.services.rules import delete_rule
from fernpay.auto_withdrawals.services.runs import process_credit
from fernpay.auto_withdrawals.tasks import run_auto_withdrawals
from fernpay.auto_withdrawals.tests.factories import enable_auto_withdrawal, pay_worker
from fernpay.core.tests.concurrency import run_concurrently
from fernpay.fx.models import FxRate
from fernpay.insurance.tests.factories import create_policy
from fernpay.ledger.accounts import close_wallet
from fernpay.ledger.models import TransactionType
from fernpay.ledger.tests.factories import credit_wallet, get_balances
from fernpay.users.models import User
from fernpay.withdrawals.services.destinations import delete_destination
from fernpay.withdrawals.tests.factories import withdraw_funds


def get_skip_reason(user):
    return user.auto_withdrawal_runs.get(withdrawal=None).reason


@pytest.mark.parametrize(
    ("terms", "expected_cents"),
    [
        ({"mode": "all"}, 200_001),
        ({"mode": "percentage", "percentage": 50}, 100_001),
        ({"mode": "fixed", "fixed_cents": 75_000}, 75_000),
        ({"mode": "fixed", "fixed_cents": 230_000}, 200_001),
    ],
)
def test_run_sends_a_share_of_the_pay_and_never_the_earlier_balance(worker, terms, expected_cents):
    credit_wallet(worker, 50_000)
    enable_auto_withdrawal(worker, **terms)
    pay_worker(worker, 200_001)

    run_auto_withdrawals()

    assert get_balances(worker) == (250_001 - expected_cents, expected_cents)


@pytest.mark.parametrize(
    ("earlier_balance_cents", "expected_balances"),
    [(0, (14_000, 186_000)), (4_000, (14_000, 190_000)), (20_000, (20_000, 200_000))],
)
def test_run_leaves_the_next_premium(db, earlier_balance_cents, expected_balances):
    worker = create_policy(remaining_cents=earlier_balance_cents).user
    enable_auto_withdrawal(worker)
    pay_worker(worker)

    run_auto_withdrawals()

    assert get_balances(worker) == expected_balances


def test_run_sends_what_remains_of_partly_spent_pay(worker):
    enable_auto_withdrawal(worker)
    pay_worker(worker)
    withdraw_funds(worker, 50_000)

    run_auto_withdrawals()

    assert worker.auto_withdrawal_runs.get().withdrawal.source_cents == 150_000


def test_each_credit_runs_once(worker):
    enable_auto_withdrawal(worker, "fixed", fixed_cents=10_000)
    pay_worker(worker)
    pay_worker(worker)

    run_auto_withdrawals()
    run_auto_withdrawals()

    assert get_balances(worker) == (380_000, 20_000)


@pytest.mark.django_db(transaction=True)
def test_concurrent_tasks_withdraw_once(worker):
    enable_auto_withdrawal(worker, "fixed", fixed_cents=10_000)
    credit = pay_worker(worker)

    run_concurrently([lambda: process_credit(credit_id=credit.id)] * 6)

    assert get_balances(worker) == (190_000, 10_000)


@pytest.mark.django_db(transaction=True)
def test_run_completes_while_its_destination_is_deleted(worker):
    rule = enable_auto_withdrawal(worker)
    credit = pay_worker(worker)

    run_concurrently(
        [
            lambda: process_credit(credit_id=credit.id),
            lambda: delete_destination(user=worker, destination_id=rule.destination_id),
        ]
    )

    assert worker.auto_withdrawal_runs.count() == 1


def test_crash_between_withdrawal_and_run_record_withdraws_once(worker):
    enable_auto_withdrawal(worker, "fixed", fixed_cents=10_000)
    credit = pay_worker(worker)
    with patch.object(AutoWithdrawalRun, "save", side_effect=SystemExit), pytest.raises(SystemExit):
        process_credit(credit_id=credit.id)

    run_auto_withdrawals()

    assert get_balances(worker) == (190_000, 10_000)


def test_pay_from_before_enabling_is_not_sent(worker):
    pay_worker(worker)
    enable_auto_withdrawal(worker)

    run_auto_withdrawals()

    assert get_balances(worker) == (200_000, 0)


def test_pay_from_while_it_was_off_is_not_sent(worker):
    enable_auto_withdrawal(worker)
    delete_rule(user=worker)
    pay_worker(worker)
    enable_auto_withdrawal(worker)

    run_auto_withdrawals()

    assert get_balances(worker) == (200_000, 0)


def test_changing_the_rule_keeps_pending_pay(worker):
    enable_auto_withdrawal(worker)
    pay_worker(worker)
    enable_auto_withdrawal(worker, "percentage", percentage=10)

    run_auto_withdrawals()

    assert get_balances(worker) == (180_000, 20_000)


def test_refund_is_not_sent(worker):
    enable_auto_withdrawal(worker)
    pay_worker(worker, type=TransactionType.REFUND)

    run_auto_withdrawals()

    assert not worker.auto_withdrawal_runs.exists()


def test_closed_wallet_has_no_run(worker):
    enable_auto_withdrawal(worker)
    close_wallet(user=worker)
    pay_worker(worker)

    run_auto_withdrawals()

    assert not worker.auto_withdrawal_runs.exists()


@pytest.mark.parametrize(
    ("block_withdrawal", "expected_text"),
    [
        (lambda user: user.destinations.all().delete(), "destination was deleted"),
        (lambda user: user.destinations.update(verified=False), "was refused"),
        (lambda user: FxRate.objects.all().delete(), "no current exchange rate for EUR"),
        (lambda user: User.objects.update(suspension_reason="Review"), "paused on your account"),
        (lambda user: withdraw_funds(user, 199_500), "already left your balance"),
    ],
)
def test_skipped_run_says_why(worker, block_withdrawal, expected_text):
    enable_auto_withdrawal(worker)
    pay_worker(worker)
    block_withdrawal(worker)

    run_auto_withdrawals()

    assert expected_text in get_skip_reason(worker)


def test_run_is_skipped_when_the_premium_needs_the_pay(db):
    worker = create_policy(remaining_cents=0).user
    enable_auto_withdrawal(worker)
    pay_worker(worker, 14_500)

    run_auto_withdrawals()

    assert "insurance premium of $140.00" in get_skip_reason(worker)


def test_skipped_run_notifies_once(worker):
    enable_auto_withdrawal(worker)
    pay_worker(worker, 999)

    run_auto_withdrawals()
    run_auto_withdrawals()

    assert worker.notifications.get(title="Auto-withdraw was skipped").body == (
        "We sent none of your $9.99 pay. The amount to send was under the $10.00 minimum."
    )
