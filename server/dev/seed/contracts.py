from datetime import timedelta
from decimal import Decimal
from functools import partial

from dateutil.relativedelta import relativedelta

from dev.seed.scenario import Scenario, SeedEvent
from fernpay.contracts.models import (
    AllowanceFrequency,
    Contract,
    ContractType,
    Employer,
    PayFrequency,
)
from fernpay.contracts.services.contracts import create_contract
from fernpay.contracts.services.employers import create_employer
from fernpay.contracts.services.pay_changes import add_allowance
from fernpay.contracts.terms import ContractTerms
from fernpay.core.dates import ONE_DAY
from fernpay.users.models import User


def list_events(scenario: Scenario) -> list[SeedEvent]:
    offer_date = scenario.today - timedelta(days=2)
    return [SeedEvent(offer_date, 14, partial(offer_second_contract, scenario))]


def offer_second_contract(scenario: Scenario) -> None:
    employer = create_employer(
        name="Halden Studio", pay_anchor_date=scenario.employer.pay_anchor_date
    )
    offer_contract(employer, scenario.worker)


def offer_contract(employer: Employer, user: User) -> Contract:
    """Offer `user` six months of work, starting next month."""
    start_date = user.get_today() + relativedelta(months=1, day=1)
    terms = ContractTerms(
        email=user.email,
        full_name=user.full_name,
        role="Design advisor",
        type=ContractType.FIXED,
        start_date=start_date,
        end_date=start_date + relativedelta(months=6) - ONE_DAY,
        base_salary_minor=60_000,
        pay_currency="EUR",
        pay_frequency=PayFrequency.BIWEEKLY,
        annual_leave_days=Decimal(5),
    )
    contract = create_contract(employer=employer, terms=terms, is_signed_elsewhere=False)
    add_allowance(
        contract=contract,
        name="Equipment",
        amount_minor=40_000,
        frequency=AllowanceFrequency.ONE_OFF,
    )
    return contract
