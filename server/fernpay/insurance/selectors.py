from django.db.models import QuerySet

from fernpay.insurance.models import Policy, PolicyStatus
from fernpay.insurance.pricing import compute_renewal_cents
from fernpay.users.models import User


def get_policies(*, user: User) -> QuerySet[Policy]:
    """Return the policies of `user`, newest first."""
    policies = user.policies.select_related("plan").prefetch_related("dependents")
    return policies.order_by("-created_at")


def get_active_policy(*, user: User) -> Policy | None:
    return get_policies(user=user).filter(status=PolicyStatus.ACTIVE).first()


def get_next_premium_cents(*, user: User) -> int:
    """Return what the next or an overdue renewal will debit, or 0 if there is none."""
    policy = get_active_policy(user=user)
    return compute_renewal_cents(policy) if policy else 0
