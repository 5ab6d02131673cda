from django.db import transaction

from fernpay.core.dates import format_date
from fernpay.core.errors import DomainError
from fernpay.insurance.models import Dependent, Policy, PolicyStatus
from fernpay.insurance.notices import notify_holders
from fernpay.insurance.services.billing import pay_due_refund
from fernpay.insurance.services.renewals import (
    close_policy,
    lock_policy,
    renew_policy,
    settle_policy,
)
from fernpay.users.models import User


@transaction.atomic
def cancel_policy(*, policy: Policy) -> None:
    """End cover after the last paid day. An overdue premium is not collected."""
    lock_policy(policy)
    if policy.lapses_on is None:
        settle_policy(policy=policy)
    if policy.status != PolicyStatus.ACTIVE:
        return
    if policy.lapses_on:
        close_policy(policy, PolicyStatus.CANCELLED)
    else:
        policy.status = PolicyStatus.CANCELLED
        policy.end_date = policy.paid_through
        policy.save(update_fields=["status", "end_date"])
    notify_holders(
        policy,
        title=f"You cancelled {policy.plan.name}",
        body=f"Last day of cover: {format_date(policy.paid_through)}. You won’t be charged again.",
    )


@transaction.atomic
def resume_policy(*, policy: Policy) -> None:
    """Undo a cancellation on or before the last day of cover."""
    settle_policy(policy=policy)
    check_policy_open(policy)
    if policy.status == PolicyStatus.ACTIVE:
        return
    policy.status = PolicyStatus.ACTIVE
    policy.end_date = None
    policy.save(update_fields=["status", "end_date"])
    notify_holders(
        policy,
        title=f"{policy.plan.name} continues",
        body=f"Your policy renews on {format_date(policy.renews_on)}.",
    )


@transaction.atomic
def pay_overdue_premium(*, policy: Policy) -> None:
    """Retry a failed renewal now. Does nothing if it has been paid meanwhile."""
    lock_policy(policy)
    check_policy_open(policy)
    if policy.lapses_on:
        renew_policy(policy)


@transaction.atomic
def erase_insurance(*, user: User) -> None:
    """Close the policy of a worker whose data is being erased, and delete every dependent."""
    for policy in user.policies.filter(is_open=True).select_for_update(no_key=True):
        if policy.refund_due_cents:
            pay_due_refund(policy)
        close_policy(policy, PolicyStatus.CANCELLED)
    Dependent.objects.filter(policy__user=user).delete()


def check_policy_open(policy: Policy) -> None:
    if not policy.is_open:
        raise DomainError("policy_ended", "This policy has ended. You can buy a new one.")
