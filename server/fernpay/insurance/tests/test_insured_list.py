from datetime import date

import pytest

from fernpay.insurance.insured_list import render_insured_list
from fernpay.insurance.services.dependents import remove_dependent
from fernpay.insurance.services.policies import cancel_policy
from fernpay.insurance.tests.factories import DependentFactory, create_policy

pytestmark = pytest.mark.parametrize(
    ("day", "is_listed"), [(date(2027, 1, 31), True), (date(2027, 2, 1), False)]
)


def test_cancelled_policy_is_listed_through_its_last_day(day, is_listed):
    cancel_policy(policy=create_policy())

    assert (b"Amara Okafor" in render_insured_list(day=day)) == is_listed


def test_removed_dependent_is_listed_through_their_last_day(day, is_listed):
    policy = create_policy(dependents=[DependentFactory.build(name="Zara")])
    remove_dependent(dependent=policy.dependents.get())

    assert (b"Zara" in render_insured_list(day=day)) == is_listed
