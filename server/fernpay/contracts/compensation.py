from dataclasses import dataclass
from datetime import date

from fernpay.contracts.models import (
    Allowance,
    AllowanceFrequency,
    Contract,
    ContractType,
    SalaryChange,
)
from fernpay.contracts.pay_calendar import PERIODS_PER_MONTH, get_next_payday, get_salary_minor
from fernpay.core.money import round_half_up


@dataclass(frozen=True)
class Compensation:
    """What a contract pays on one day, in its pay currency."""

    contract: Contract
    base_salary_minor: int
    monthly_allowances: list[Allowance]
    one_off_allowances: list[Allowance]
    upcoming_allowances: list[Allowance]
    upcoming_salary_changes: list[SalaryChange]
    next_payday: date | None

    @property
    def monthly_salary_minor(self) -> int:
        period_count = PERIODS_PER_MONTH[self.contract.pay_frequency]
        return round_half_up(self.base_salary_minor * period_count)

    @property
    def total_monthly_minor(self) -> int:
        allowance_minor = sum(allowance.amount_minor for allowance in self.monthly_allowances)
        return self.monthly_salary_minor + allowance_minor


def get_compensation(*, contract: Contract, today: date) -> Compensation:
    """Return the pay on the day of `contract` nearest to `today`. Uses prefetched relations."""
    day = max(min(today, contract.end_date or today), contract.start_date)
    allowances = contract.allowances.all()
    unexpired = [
        allowance
        for allowance in allowances
        if allowance.frequency == AllowanceFrequency.MONTHLY and day <= (allowance.end_date or day)
    ]
    has_salary = contract.type != ContractType.MILESTONE
    return Compensation(
        contract=contract,
        base_salary_minor=get_salary_minor(contract=contract, day=day) if has_salary else 0,
        monthly_allowances=[allowance for allowance in unexpired if allowance.start_date <= day],
        upcoming_allowances=[allowance for allowance in unexpired if allowance.start_date > day],
        one_off_allowances=[
            allowance
            for allowance in allowances
            if allowance.frequency == AllowanceFrequency.ONE_OFF
        ],
        upcoming_salary_changes=[
            change for change in contract.salary_changes.all() if change.effective_date > day
        ],
        next_payday=get_next_payday(contract=contract, today=today),
    )
