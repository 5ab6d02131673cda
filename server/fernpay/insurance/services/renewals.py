from datetime import date

from django.db import transaction
from django.utils import timezone

from fernpay.core.background import process_each
from fernpay.core.dates import ONE_DAY, format_date, get_month_end
from fernpay.core.money import format_money
from fernpay.insurance.eligibility import CHILD_AGE_LIMIT, is_eligible
from fernpay.insurance.models import GRACE_PERIOD, Policy, PolicyStatus
from fernpay.insurance.notices import notify_holders
from fernpay.insurance.pricing import compute_renewal_cents
from fernpay.insurance.services.billing import ShortfallError, charge_premium, pay_due_refund


def settle_due_policies() -> None:
    # No time zone is more than a day ahead of UTC.
    latest_date = timezone.localdate() + ONE_DAY
    candidates = Policy.objects.filter(is_open=True, renews_on__lte=latest_date)
    process_each(candidates.select_related("user"), _settle_policy_if_due)


def _settle_policy_if_due(policy: Policy) -> None:
    if policy.renews_on <= policy.user.get_today():
        settle_policy(policy=policy)


def lock_policy(policy: Policy) -> None:
    """Lock the row of `policy` and reload the instance with its current plan."""
    policies = Policy.objects.select_related("plan", "user__wallet")
    policy.refresh_from_db(from_queryset=policies.select_for_update(no_key=True, of=["self"]))


@transaction.atomic
def settle_policy(*, policy: Policy) -> None:
    """Lock `policy` and apply whatever is due: its refund, renewals, lapse or ending.

    Changes to a policy call this first, so their result does not depend on the periodic task.
    """
    lock_policy(policy)
    today = policy.user.get_today()
    if not policy.is_open or today < policy.renews_on:
        return
    if policy.refund_due_cents:
        _refund_days_before_purchase(policy)
    if policy.status == PolicyStatus.CANCELLED:
        close_policy(policy, PolicyStatus.CANCELLED)
        notify_holders(
            policy,
            title="Your health cover has ended",
            body=f"The last day of {policy.plan.name} was {format_date(policy.paid_through)}.",
        )
        return
    try:
        while policy.renews_on <= today:
            renew_policy(policy)
    except ShortfallError as error:
        _record_failed_renewal(policy, today, error)


def renew_policy(policy: Policy) -> None:
    """Charge the month that starts on `renews_on` of a locked `policy`, or raise ShortfallError."""
    amount_cents = compute_renewal_cents(policy)
    charge_premium(user=policy.user, plan=policy.plan, amount_cents=amount_cents)
    _remove_ineligible_children(policy)
    policy.renews_on = get_month_end(policy.renews_on) + ONE_DAY
    policy.first_failed_on = policy.last_failed_on = None
    policy.save(update_fields=["renews_on", "first_failed_on", "last_failed_on"])
    notify_holders(
        policy,
        title=f"{policy.plan.name} renewed",
        body=f"You paid {format_money(amount_cents)} for cover until "
        f"{format_date(policy.paid_through)}.",
    )


def close_policy(policy: Policy, status: PolicyStatus) -> None:
    policy.status = status
    policy.is_open = False
    policy.end_date = policy.paid_through
    policy.save(update_fields=["status", "is_open", "end_date"])


def _refund_days_before_purchase(policy: Policy) -> None:
    amount = format_money(policy.refund_due_cents)
    pay_due_refund(policy)
    notify_holders(
        policy,
        title=f"{amount} is back in your balance",
        body=f"It’s for the days before your cover began on {format_date(policy.start_date)}.",
    )


def _remove_ineligible_children(policy: Policy) -> None:
    for dependent in policy.dependents.filter(end_date=None):
        if not is_eligible(dependent, policy.renews_on):
            dependent.end_date = policy.paid_through
            dependent.save(update_fields=["end_date"])
            notify_holders(
                policy,
                title="A dependent’s cover has ended",
                body=f"{dependent.name} has turned {CHILD_AGE_LIMIT} and is off your policy.",
            )


def _record_failed_renewal(policy: Policy, today: date, error: ShortfallError) -> None:
    # The grace period counts from the first notice, so a late task does not shorten it.
    policy.first_failed_on = policy.first_failed_on or today
    lapse_date = policy.first_failed_on + GRACE_PERIOD
    if today >= lapse_date:
        close_policy(policy, PolicyStatus.LAPSED)
        notify_holders(
            policy,
            title="Your health cover has lapsed",
            body=f"We couldn’t collect the premium for {policy.plan.name}. "
            "You can buy cover again at any time.",
        )
    elif policy.last_failed_on != today:
        policy.last_failed_on = today
        policy.save(update_fields=["first_failed_on", "last_failed_on"])
        notify_holders(
            policy,
            title=f"We couldn’t renew {policy.plan.name}",
            body=f"{error.reason} We’ll keep trying. Unpaid, your cover lapses on "
            f"{format_date(lapse_date)}.",
        )
