from dev.seed.scenario import Scenario, SeedEvent
from fernpay.insurance.services.plans import create_plan


def list_events(scenario: Scenario) -> list[SeedEvent]:
    return [SeedEvent(scenario.past_months[0], 0, create_plans)]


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
