from collections.abc import Iterable
from datetime import date
from fractions import Fraction

from fernpay.core.dates import get_month_end
from fernpay.core.money import round_half_up
from fernpay.insurance.eligibility import is_eligible
from fernpay.insurance.models import Dependent, InsurancePlan, Policy


def compute_premium_cents(plan: InsurancePlan, dependents: Iterable[Dependent], day: date) -> int:
    """Return the full monthly premium when it is charged on `day`."""
    dependent_count = sum(
        dependent.end_date is None and is_eligible(dependent, day) for dependent in dependents
    )
    return plan.premium_cents + dependent_count * plan.dependent_premium_cents


def compute_renewal_cents(policy: Policy) -> int:
    return compute_premium_cents(policy.plan, policy.dependents.all(), policy.renews_on)


def compute_refund_cents(paid_cents: int, start_date: date) -> int:
    """Return the part of `paid_cents` for the days of the month before `start_date`."""
    return round_half_up(paid_cents * _get_elapsed_fraction(start_date))


def compute_new_dependent_cents(policy: Policy, today: date) -> int:
    """Return the price of one more dependent from `today` to the end of the month."""
    # After a change of time zone, `today` can precede the month that was last paid for.
    first_day = max(today, policy.paid_through.replace(day=1))
    remaining_fraction = 1 - _get_elapsed_fraction(first_day)
    return round_half_up(policy.plan.dependent_premium_cents * remaining_fraction)


def _get_elapsed_fraction(day: date) -> Fraction:
    return Fraction(day.day - 1, get_month_end(day).day)
