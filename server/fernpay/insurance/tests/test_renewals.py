from datetime import date, timedelta

import pytest

from fernpay.core.tests.concurrency import run_concurrently
from fernpay.insurance.models import InsurancePlan
from fernpay.insurance.selectors import get_next_premium_cents
from fernpay.insurance.services.policies import pay_overdue_premium
from fernpay.insurance.services.purchases import buy_policy
from fernpay.insurance.tasks import renew_policies
from fernpay.insurance.tests.factories import create_policy, list_amounts
from fernpay.ledger.tests.factories import credit_wallet, get_balances
from fernpay.ledger.verification import find_balance_mismatches
from fernpay.users.models import User


def test_first_renewal_refunds_days_before_purchase_then_debits(set_date, run_renewals):
    set_date("2027-01-28")
    policy = create_policy(remaining_cents=1_806)

    run_renewals("2027-02-01")

    assert list_amounts(policy.user) == [-14_000, 12_194, -14_000]


def test_refund_uses_price_paid_and_renewal_uses_current_price(set_date, run_renewals):
    set_date("2027-01-28")
    policy = create_policy()
    InsurancePlan.objects.update(premium_cents=9_000)

    run_renewals("2027-02-01")

    assert list_amounts(policy.user) == [-14_000, 12_194, -15_000]


def test_refund_is_paid_once_when_renewal_fails(set_date, run_renewals):
    set_date("2027-01-28")
    policy = create_policy(remaining_cents=0)

    run_renewals("2027-02-01", "2027-02-02")

    assert list_amounts(policy.user) == [-14_000, 12_194]


@pytest.mark.django_db(transaction=True)
def test_concurrent_tasks_renew_once(set_date):
    policy = create_policy()
    set_date("2027-02-01")

    run_concurrently([renew_policies] * 4)

    assert list_amounts(policy.user) == [-14_000, -14_000]


def test_failing_policy_does_not_stop_other_renewals(run_renewals):
    User.objects.filter(id=create_policy().user_id).update(time_zone="Invalid/Zone")
    policy = create_policy()

    run_renewals("2027-02-01")

    assert list_amounts(policy.user) == [-14_000, -14_000]


def test_late_task_charges_each_missed_month(run_renewals):
    policy = create_policy()

    run_renewals("2027-03-05")

    assert list_amounts(policy.user) == [-14_000] * 3


@pytest.mark.parametrize(
    ("time_zone", "expected_count"), [("Pacific/Auckland", 2), ("America/Los_Angeles", 1)]
)
def test_renewal_follows_time_zone_of_worker(run_renewals, time_zone, expected_count):
    policy = create_policy(time_zone=time_zone)

    run_renewals("2027-01-31")

    assert list_amounts(policy.user).count(-14_000) == expected_count


def test_failed_renewal_sends_one_notice_a_day(run_renewals):
    policy = create_policy(remaining_cents=0)

    run_renewals("2027-02-01", "2027-02-01", "2027-02-02")

    assert policy.user.notifications.filter(title__contains="couldn’t renew").count() == 2


def test_retry_collects_premium_once_funds_arrive(run_renewals):
    policy = create_policy(remaining_cents=0)
    run_renewals("2027-02-01")
    credit_wallet(policy.user, 14_000)

    run_renewals("2027-02-08")

    policy.refresh_from_db()
    assert (policy.status, policy.renews_on, policy.lapses_on) == ("active", date(2027, 3, 1), None)


def test_overdue_premium_paid_twice_is_charged_once(run_renewals):
    policy = create_policy(remaining_cents=0)
    run_renewals("2027-02-01")
    credit_wallet(policy.user, 50_000)

    for _ in range(2):
        pay_overdue_premium(policy=policy)

    assert get_balances(policy.user) == (36_000, 0)


@pytest.mark.parametrize(("day", "expected"), [("2027-02-07", "active"), ("2027-02-08", "lapsed")])
def test_unpaid_policy_lapses_after_seven_days(run_renewals, day, expected):
    policy = create_policy(remaining_cents=0)

    run_renewals("2027-02-01", day)

    policy.refresh_from_db()
    assert policy.status == expected


def test_late_task_does_not_shorten_grace_period(run_renewals):
    policy = create_policy(remaining_cents=0)

    run_renewals("2027-02-10")

    policy.refresh_from_db()
    assert policy.lapses_on == date(2027, 2, 17)


def test_worker_can_buy_again_after_lapse(run_renewals):
    lapsed = create_policy(remaining_cents=8_000)
    run_renewals("2027-02-01", "2027-02-08")

    policy = buy_policy(user=lapsed.user, plan=lapsed.plan, dependents=[])

    assert (policy.status, policy.start_date) == ("active", date(2027, 2, 8))


def test_next_premium_is_zero_without_policy(worker):
    assert get_next_premium_cents(user=worker) == 0


def test_year_of_daily_runs_charges_twelve_renewals_and_balances_ledger(set_date, run_renewals):
    purchase_date = date(2027, 1, 28)
    set_date(purchase_date)
    policy = create_policy(remaining_cents=200_000)

    run_renewals(*(purchase_date + timedelta(days=offset) for offset in range(1, 366)))

    assert list_amounts(policy.user) == [-14_000, 12_194] + [-14_000] * 12
    assert not find_balance_mismatches()
