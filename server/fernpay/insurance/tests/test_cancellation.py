import pytest

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.insurance.models import Dependent
from fernpay.insurance.services.policies import cancel_policy, erase_insurance, resume_policy
from fernpay.insurance.services.purchases import buy_policy
from fernpay.insurance.tests.factories import create_policy, list_amounts
from fernpay.ledger.accounts import close_wallet
from fernpay.ledger.models import HeldCredit
from fernpay.ledger.tests.factories import credit_wallet
from fernpay.users.tests.clients import create_api_client


def test_cancelled_policy_shows_end_of_month_as_last_day():
    policy = create_policy()

    body = create_api_client(policy.user).post(f"/insurance/policies/{policy.id}/cancel").json()

    assert (body["status"], body["endDate"], body["hasEnded"]) == ("cancelled", "2027-01-31", False)


@pytest.mark.parametrize("action", ["cancel", "resume", "pay", "dependents"])
def test_policy_of_other_worker_gets_404(api_client, action):
    url = f"/insurance/policies/{create_policy().id}/{action}"

    assert api_client.post(url, headers=api_client.build_headers()).status_code == 404


def test_cancelled_policy_is_refunded_and_not_renewed(set_date, run_renewals):
    set_date("2027-01-28")
    policy = create_policy()
    cancel_policy(policy=policy)

    run_renewals("2027-02-01", "2027-03-01")

    assert list_amounts(policy.user) == [-14_000, 12_194]


def test_policy_resumed_on_its_last_day_renews(set_date, run_renewals):
    policy = create_policy()
    cancel_policy(policy=policy)
    set_date("2027-01-31")

    resume_policy(policy=policy)

    run_renewals("2027-02-01")
    assert list_amounts(policy.user) == [-14_000, -14_000]


def test_cancellation_cannot_be_undone_after_last_day(set_date):
    policy = create_policy()
    cancel_policy(policy=policy)
    set_date("2027-02-01")

    with raises_domain_error("policy_ended"):
        resume_policy(policy=policy)


def test_purchase_is_refused_while_cancelled_policy_covers():
    policy = create_policy()
    cancel_policy(policy=policy)

    with raises_domain_error("policy_exists"):
        buy_policy(user=policy.user, plan=policy.plan, dependents=[])


def test_purchase_settles_ended_policy_when_task_is_late(set_date):
    set_date("2027-01-28")
    policy = create_policy()
    cancel_policy(policy=policy)
    set_date("2027-02-01")

    buy_policy(user=policy.user, plan=policy.plan, dependents=[])

    assert list_amounts(policy.user) == [-14_000, 12_194, -8_000]


def test_cancelling_overdue_policy_does_not_collect_premium(run_renewals):
    policy = create_policy(remaining_cents=0)
    run_renewals("2027-02-01")
    credit_wallet(policy.user, 50_000)

    cancel_policy(policy=policy)

    run_renewals("2027-02-02")
    assert list_amounts(policy.user) == [-14_000]


def test_erasure_deletes_dependents():
    erase_insurance(user=create_policy().user)

    assert not Dependent.objects.exists()


def test_erasure_holds_due_refund_for_operator(set_date):
    set_date("2027-01-28")
    policy = create_policy(remaining_cents=0)
    close_wallet(user=policy.user)

    erase_insurance(user=policy.user)

    assert HeldCredit.objects.get().transfer.amount_cents == 12_194
