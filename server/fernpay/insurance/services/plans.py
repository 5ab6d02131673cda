from typing import TypedDict, Unpack

from django.db import transaction
from django.db.models import QuerySet

from fernpay.core.errors import DomainError
from fernpay.core.money import format_money
from fernpay.insurance.models import InsurancePlan
from fernpay.insurance.notices import notify_holders


class PlanTerms(TypedDict):
    name: str
    tier: str
    premium_cents: int
    dependent_premium_cents: int
    coverage: str
    is_on_sale: bool


def create_plan(**terms: Unpack[PlanTerms]) -> InsurancePlan:
    return InsurancePlan.objects.create(**_clean_terms(terms, InsurancePlan.objects.all()))


@transaction.atomic
def update_plan(*, plan: InsurancePlan, **terms: Unpack[PlanTerms]) -> None:
    """Change `plan`. Its holders are told of new prices, which apply from their next renewal."""
    previous_prices = (plan.premium_cents, plan.dependent_premium_cents)
    other_plans = InsurancePlan.objects.exclude(id=plan.id)
    InsurancePlan.objects.filter(id=plan.id).update(**_clean_terms(terms, other_plans))
    plan.refresh_from_db()
    if (plan.premium_cents, plan.dependent_premium_cents) != previous_prices:
        notify_holders(
            *plan.policies.filter(is_open=True),
            title=f"The price of {plan.name} is changing",
            body=f"From your next renewal it costs {format_money(plan.premium_cents)} a month, "
            f"plus {format_money(plan.dependent_premium_cents)} for each dependent.",
        )


def _clean_terms(terms: PlanTerms, other_plans: QuerySet[InsurancePlan]) -> PlanTerms:
    if other_plans.filter(name__iexact=terms["name"]).exists():
        raise DomainError("plan_exists", "A plan has this name already.", field="name")
    if terms["premium_cents"] <= 0:
        raise DomainError("invalid_amount", "Enter an amount above zero.", field="premium_cents")
    benefits = (line.strip() for line in terms["coverage"].splitlines())
    return {**terms, "coverage": "\n".join(filter(None, benefits))}
