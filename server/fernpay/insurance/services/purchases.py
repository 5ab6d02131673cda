from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from http import HTTPStatus

from django.db import transaction

from fernpay.core.dates import ONE_DAY, format_date, get_month_end
from fernpay.core.errors import DomainError
from fernpay.core.money import format_money
from fernpay.insurance.eligibility import validate_dependent
from fernpay.insurance.models import Dependent, InsurancePlan, Policy
from fernpay.insurance.notices import notify_holders
from fernpay.insurance.pricing import compute_premium_cents, compute_refund_cents
from fernpay.insurance.services.billing import charge_premium, check_expected_price
from fernpay.insurance.services.renewals import settle_policy
from fernpay.ledger.accounts import get_wallet
from fernpay.users.models import User
from fernpay.users.services import lock_user


@dataclass(frozen=True)
class PolicyQuote:
    plan: InsurancePlan
    start_date: date
    renews_on: date
    total_cents: int
    refund_cents: int
    next_premium_cents: int
    available_cents: int


def quote_policy(
    *, user: User, plan: InsurancePlan, dependents: Sequence[Dependent]
) -> PolicyQuote:
    """Validate a purchase with the unsaved `dependents` and price it for today."""
    if not plan.is_on_sale:
        raise DomainError("plan_unavailable", f"{plan.name} is no longer offered.")
    today = user.get_today()
    for index, dependent in enumerate(dependents):
        validate_dependent(
            dependent, others=dependents[:index], today=today, field_prefix=f"dependents.{index}."
        )
    renews_on = get_month_end(today) + ONE_DAY
    total_cents = compute_premium_cents(plan, dependents, today)
    return PolicyQuote(
        plan=plan,
        start_date=today,
        renews_on=renews_on,
        total_cents=total_cents,
        refund_cents=compute_refund_cents(total_cents, today),
        next_premium_cents=compute_premium_cents(plan, dependents, renews_on),
        available_cents=get_wallet(user=user).available_cents,
    )


@transaction.atomic
def buy_policy(
    *,
    user: User,
    plan: InsurancePlan,
    dependents: Sequence[Dependent],
    expected_total_cents: int | None = None,
) -> Policy:
    """Debit the full premium and start cover today for `user` and the unsaved `dependents`."""
    # No policy row exists to lock yet, so the user's row serializes concurrent purchases.
    lock_user(user)
    _check_not_covered(user)
    quote = quote_policy(user=user, plan=plan, dependents=dependents)
    check_expected_price(amount_cents=quote.total_cents, expected_cents=expected_total_cents)
    policy = Policy.objects.create(
        user=user,
        plan=plan,
        start_date=quote.start_date,
        renews_on=quote.renews_on,
        purchase=charge_premium(user=user, plan=plan, amount_cents=quote.total_cents),
        refund_due_cents=quote.refund_cents,
    )
    for dependent in dependents:
        dependent.policy = policy
        dependent.start_date = policy.start_date
    Dependent.objects.bulk_create(dependents)
    notify_holders(
        policy,
        title=f"You’re covered by {plan.name}",
        body=f"You paid {format_money(quote.total_cents)}. "
        f"Your policy renews on {format_date(policy.renews_on)}.",
    )
    return policy


def _check_not_covered(user: User) -> None:
    policy = user.policies.filter(is_open=True).first()
    if policy is None:
        return
    settle_policy(policy=policy)
    if policy.is_open:
        until = f" until {format_date(policy.end_date)}" if policy.end_date else ""
        raise DomainError(
            "policy_exists",
            f"You already have {policy.plan.name}{until}.",
            status=HTTPStatus.CONFLICT,
        )
