from datetime import date

import factory
from factory.django import DjangoModelFactory

from fernpay.insurance.models import Dependent, InsurancePlan, Relation
from fernpay.insurance.services.purchases import buy_policy
from fernpay.ledger.tests.factories import create_worker


class PlanFactory(DjangoModelFactory):
    """$80 a month, and $30 for each dependent."""

    class Meta:
        model = InsurancePlan

    name = factory.Sequence(lambda index: f"Health {index}")
    tier = "Plus"
    premium_cents = 8_000
    dependent_premium_cents = 3_000
    coverage = "Hospital and emergency care"


class DependentFactory(DjangoModelFactory):
    class Meta:
        model = Dependent

    name = factory.Sequence(lambda index: f"Child {index}")
    relation = Relation.CHILD
    birth_date = date(2018, 5, 4)


def create_policy(*, remaining_cents=100_000, dependents=None, **user_fields):
    """Buy a policy, by default of $140 with two children, and leave `remaining_cents`."""
    dependents = DependentFactory.build_batch(2) if dependents is None else dependents
    price_cents = 8_000 + 3_000 * len(dependents)
    user = create_worker(balance_cents=price_cents + remaining_cents, **user_fields)
    return buy_policy(user=user, plan=PlanFactory(), dependents=dependents)


def list_amounts(user):
    """Return the amount of each transaction of `user`, oldest first."""
    transactions = user.wallet.transactions.order_by("created_at")
    return list(transactions.values_list("amount_cents", flat=True))
