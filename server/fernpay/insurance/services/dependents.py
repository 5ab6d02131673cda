from django.db import transaction

from fernpay.core.dates import format_date
from fernpay.core.errors import DomainError
from fernpay.core.money import format_money
from fernpay.insurance.eligibility import is_same_person, validate_dependent
from fernpay.insurance.models import Dependent, Policy, PolicyStatus
from fernpay.insurance.notices import notify_holders
from fernpay.insurance.pricing import compute_new_dependent_cents
from fernpay.insurance.services.billing import charge_premium, check_expected_price
from fernpay.insurance.services.policies import check_policy_open
from fernpay.insurance.services.renewals import lock_policy, settle_policy
from fernpay.notifications.models import Resource
from fernpay.notifications.services import announce_changes


@transaction.atomic
def add_dependent(
    *, policy: Policy, dependent: Dependent, expected_charge_cents: int | None = None
) -> None:
    """Cover the unsaved `dependent` from today, and charge the rest of the month.

    Someone who was removed this month is already paid for, and is restored without a charge.
    """
    settle_policy(policy=policy)
    _check_accepts_dependents(policy)
    today = policy.user.get_today()
    validate_dependent(dependent, others=list(policy.dependents.filter(end_date=None)), today=today)

    for removed in policy.dependents.filter(end_date=policy.paid_through):
        if is_same_person(removed, dependent):
            removed.relation = dependent.relation
            removed.end_date = None
            removed.save(update_fields=["relation", "end_date"])
            announce_changes(user_ids=[policy.user_id], resources=[Resource.INSURANCE])
            return

    amount_cents = compute_new_dependent_cents(policy, today)
    check_expected_price(amount_cents=amount_cents, expected_cents=expected_charge_cents)
    if amount_cents:
        charge_premium(user=policy.user, plan=policy.plan, amount_cents=amount_cents)
    dependent.policy = policy
    dependent.start_date = today
    dependent.save()
    notify_holders(
        policy,
        title="You added a dependent",
        body=f"You paid {format_money(amount_cents)} to cover {dependent.name} until "
        f"{format_date(policy.paid_through)}.",
    )


@transaction.atomic
def remove_dependent(*, dependent: Dependent) -> None:
    """End the cover of `dependent` after the last paid day. This also lowers an overdue premium."""
    policy = dependent.policy
    lock_policy(policy)
    if policy.lapses_on is None:
        settle_policy(policy=policy)
    check_policy_open(policy)
    policy.dependents.filter(id=dependent.id, end_date=None).update(end_date=policy.paid_through)
    announce_changes(user_ids=[policy.user_id], resources=[Resource.INSURANCE])


def _check_accepts_dependents(policy: Policy) -> None:
    check_policy_open(policy)
    if policy.status == PolicyStatus.CANCELLED:
        raise DomainError("policy_cancelled", "Undo the cancellation to add a dependent.")
    if policy.lapses_on:
        raise DomainError("premium_overdue", "Pay the overdue premium to add a dependent.")
