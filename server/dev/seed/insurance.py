from datetime import date
from functools import partial

from dateutil.relativedelta import relativedelta

from dev.seed.scenario import Scenario, SeedEvent
from fernpay.insurance.models import Dependent, InsurancePlan, Relation
from fernpay.insurance.services.plans import create_plan
from fernpay.insurance.services.purchases import buy_policy
from fernpay.insurance.services.renewals import settle_due_policies

INSURED_MONTH_COUNT = 5


def list_events(scenario: Scenario) -> list[SeedEvent]:
    insured_months = scenario.past_months[-INSURED_MONTH_COUNT:]
    return [
        SeedEvent(scenario.past_months[0], 0, create_plans),
        SeedEvent(insured_months[0].replace(day=12), 18, partial(insure_family, scenario)),
        *(
            SeedEvent(month + relativedelta(months=1), 0, settle_due_policies)
            for month in insured_months
        ),
    ]


def create_plans() -> None:
    hospital_care = "Hospital and emergency care"
    plus_benefits = [hospital_care, "Doctor visits and prescriptions", "Mental health support"]
    complete_benefits = ["Everything in Plus", "Dental, vision and maternity"]
    for tier, premium_cents, dependent_premium_cents, benefits in [
        ("Basic", 4_500, 1_800, [hospital_care]),
        ("Plus", 8_000, 3_000, plus_benefits),
        ("Complete", 13_500, 5_000, complete_benefits),
    ]:
        create_plan(
            name=f"Health {tier}",
            tier=tier,
            premium_cents=premium_cents,
            dependent_premium_cents=dependent_premium_cents,
            coverage="\n".join(benefits),
            is_on_sale=True,
        )


def insure_family(scenario: Scenario) -> None:
    year = scenario.today.year
    dependents = [
        Dependent(name="Chidi Okafor", relation=Relation.SPOUSE, birth_date=date(year - 36, 4, 17)),
        Dependent(name="Zara Okafor", relation=Relation.CHILD, birth_date=date(year - 6, 9, 3)),
    ]
    plan = InsurancePlan.objects.get(tier="Plus")
    buy_policy(user=scenario.worker, plan=plan, dependents=dependents)
