from datetime import date

import pytest

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.core.tests.concurrency import count_successes, run_concurrently
from fernpay.insurance.models import Policy
from fernpay.insurance.selectors import get_next_premium_cents
from fernpay.insurance.services.dependents import add_dependent, remove_dependent
from fernpay.insurance.services.policies import cancel_policy
from fernpay.insurance.tests.factories import DependentFactory, create_policy, list_amounts
from fernpay.users.services import update_profile
from fernpay.users.tests.clients import create_api_client


def test_new_dependent_is_charged_for_rest_of_month(set_date):
    set_date("2027-02-15")
    policy = create_policy()
    client = create_api_client(policy.user)
    spouse = {"name": "Chidi", "relation": "spouse", "birthDate": "1990-04-17"}

    client.post(
        f"/insurance/policies/{policy.id}/dependents", spouse, headers=client.build_headers()
    )

    assert list_amounts(policy.user) == [-14_000, -1_500]


def test_change_of_time_zone_does_not_lower_price_of_renewed_month(run_renewals):
    policy = create_policy(time_zone="Pacific/Auckland")
    run_renewals("2027-01-31")
    update_profile(user=policy.user, time_zone="America/Los_Angeles")

    add_dependent(policy=policy, dependent=DependentFactory.build())

    assert list_amounts(policy.user)[-1] == -3_000


def test_charge_other_than_expected_is_refused():
    with raises_domain_error("price_changed"):
        add_dependent(
            policy=create_policy(), dependent=DependentFactory.build(), expected_charge_cents=97
        )


def test_child_who_turns_26_today_is_refused():
    child = DependentFactory.build(birth_date=date(2001, 1, 1))

    with raises_domain_error("child_too_old"):
        add_dependent(policy=create_policy(), dependent=child)


def test_26th_birthday_lowers_premium_from_next_renewal(run_renewals):
    policy = create_policy(dependents=[DependentFactory.build(birth_date=date(2001, 2, 2))])

    run_renewals("2027-02-01", "2027-03-01")

    assert list_amounts(policy.user) == [-11_000, -11_000, -8_000]


def test_child_is_covered_through_month_of_26th_birthday(run_renewals):
    policy = create_policy(dependents=[DependentFactory.build(birth_date=date(2001, 1, 2))])

    run_renewals("2027-02-01")

    assert policy.dependents.get().end_date == date(2027, 1, 31)


def test_removal_lowers_next_premium():
    policy = create_policy()

    remove_dependent(dependent=policy.dependents.first())

    assert get_next_premium_cents(user=policy.user) == 11_000


def test_removed_dependent_is_listed_apart_until_end_of_month():
    policy = create_policy(dependents=[DependentFactory.build(name="Zara")])
    url = f"/insurance/policies/{policy.id}/dependents/{policy.dependents.get().id}"

    body = create_api_client(policy.user).delete(url).json()

    assert (body["dependents"], body["removedDependents"][0]["name"]) == ([], "Zara")


def test_dependent_restored_in_same_month_is_not_charged_again():
    policy = create_policy(dependents=[DependentFactory.build(name="Zara")])
    remove_dependent(dependent=policy.dependents.get())

    add_dependent(policy=policy, dependent=DependentFactory.build(name="zara"))

    assert policy.dependents.get().end_date is None
    assert list_amounts(policy.user) == [-11_000]


def test_cancelled_policy_refuses_new_dependent():
    policy = create_policy()
    cancel_policy(policy=policy)

    with raises_domain_error("policy_cancelled"):
        add_dependent(policy=policy, dependent=DependentFactory.build())


def test_overdue_policy_refuses_new_dependent(run_renewals):
    policy = create_policy(remaining_cents=5_000)
    run_renewals("2027-02-01")

    with raises_domain_error("premium_overdue"):
        add_dependent(policy=policy, dependent=DependentFactory.build())


@pytest.mark.django_db(transaction=True)
def test_concurrent_additions_stop_at_six_dependents():
    create_policy(dependents=DependentFactory.build_batch(5))

    def add_child():
        add_dependent(policy=Policy.objects.get(), dependent=DependentFactory.build())

    assert count_successes(run_concurrently([add_child] * 4)) == 1
