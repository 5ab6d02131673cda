from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time

import time_machine
from dateutil.relativedelta import MO, relativedelta

from dev import accounts
from dev.seed.staff import create_staff_users
from fernpay.contracts.models import (
    AllowanceFrequency,
    Contract,
    ContractType,
    Employer,
    PayFrequency,
)
from fernpay.contracts.services.contracts import create_contract
from fernpay.contracts.services.employers import create_employer, record_deposit
from fernpay.contracts.services.pay_changes import add_allowance
from fernpay.contracts.terms import ContractTerms
from fernpay.users.models import StaffUser, User

HISTORY_MONTH_COUNT = 12
OPENING_DEPOSIT_CENTS = 2_500_000


@dataclass(frozen=True)
class SeedEvent:
    """An action that runs with the clock at `day` and `hour` (UTC), once that time has come."""

    day: date
    hour: int
    action: Callable[[], object]

    @property
    def time(self) -> datetime:
        # The minute varies with the day, so that the history does not look generated.
        return datetime.combine(self.day, time(self.hour, self.day.toordinal() * 7 % 60), UTC)


@dataclass(frozen=True)
class Scenario:
    today: date
    past_months: list[date]
    employer: Employer
    employer_admin: StaffUser
    worker: User
    contract: Contract
    new_worker: User
    new_contract: Contract


def create_scenario(*, today: date) -> Scenario:
    current_month = today.replace(day=1)
    past_months = [
        current_month - relativedelta(months=offset) for offset in range(HISTORY_MONTH_COUNT, 0, -1)
    ]
    with time_machine.travel(past_months[0]):
        employer = create_employer(
            name=accounts.EMPLOYER_NAME, pay_anchor_date=past_months[0] + relativedelta(weekday=MO)
        )
        employer_admin = create_staff_users(employer)
        record_deposit(employer=employer, amount_cents=OPENING_DEPOSIT_CENTS, reference="NW-0001")
        worker = accounts.register_worker(accounts.ESTABLISHED_WORKER)
        contract = _hire_worker(employer, worker, "Product designer", 420_000, past_months[0])
        for name, amount_minor in [("Home office", 15_000), ("Internet", 10_000)]:
            add_allowance(
                contract=contract,
                name=name,
                amount_minor=amount_minor,
                frequency=AllowanceFrequency.MONTHLY,
            )
    new_worker = accounts.register_worker(accounts.NEW_WORKER)
    new_contract = _hire_worker(employer, new_worker, "Backend engineer", 510_000, current_month)
    accounts.register_worker(accounts.UNINVITED_WORKER)
    return Scenario(
        today, past_months, employer, employer_admin, worker, contract, new_worker, new_contract
    )


def _hire_worker(
    employer: Employer, user: User, role: str, salary_cents: int, start_date: date
) -> Contract:
    terms = ContractTerms(
        email=user.email,
        full_name=user.full_name,
        role=role,
        type=ContractType.ONGOING,
        start_date=start_date,
        base_salary_minor=salary_cents,
        pay_currency="USD",
        pay_frequency=PayFrequency.MONTHLY,
    )
    return create_contract(employer=employer, terms=terms, is_signed_elsewhere=True)
