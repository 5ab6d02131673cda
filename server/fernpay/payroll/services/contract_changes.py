"""The contract changes that take a date, refused for days that payroll has already paid."""

from datetime import date

from django.db import transaction

from fernpay.contracts.models import Allowance, AllowanceFrequency, Contract, SalaryChange
from fernpay.contracts.services import endings, pay_changes
from fernpay.core.dates import format_date
from fernpay.core.errors import DomainError
from fernpay.payroll.selectors import get_paid_through_date
from fernpay.payroll.services.locks import lock_payroll


class PeriodPaidError(DomainError):
    def __init__(self, *, paid_through_date: date, field: str) -> None:
        super().__init__(
            "period_already_paid",
            f"This contract is paid through {format_date(paid_through_date)}. "
            "Choose a later date, and correct past pay with an adjustment.",
            field=field,
        )


@transaction.atomic
def change_salary(
    *, contract: Contract, effective_date: date, base_salary_minor: int
) -> SalaryChange:
    _check_first_day(contract, effective_date, field="effective_date")
    return pay_changes.change_salary(
        contract=contract, effective_date=effective_date, base_salary_minor=base_salary_minor
    )


@transaction.atomic
def add_allowance(
    *, contract: Contract, name: str, amount_minor: int, frequency: str, start_date: date
) -> Allowance:
    if frequency == AllowanceFrequency.MONTHLY:
        _check_first_day(contract, start_date, field="start_date")
    return pay_changes.add_allowance(
        contract=contract,
        name=name,
        amount_minor=amount_minor,
        frequency=frequency,
        start_date=start_date,
    )


@transaction.atomic
def end_allowance(*, allowance: Allowance, end_date: date) -> None:
    _check_last_day(allowance.contract, end_date)
    pay_changes.end_allowance(allowance=allowance, end_date=end_date)


@transaction.atomic
def end_contract(*, contract: Contract, end_date: date) -> None:
    _check_last_day(contract, end_date)
    endings.end_contract(contract=contract, end_date=end_date)


def _check_first_day(contract: Contract, day: date, *, field: str) -> None:
    paid_through_date = _lock_paid_through_date(contract)
    if paid_through_date and day <= paid_through_date:
        raise PeriodPaidError(paid_through_date=paid_through_date, field=field)


def _check_last_day(contract: Contract, day: date) -> None:
    paid_through_date = _lock_paid_through_date(contract)
    if paid_through_date and day < paid_through_date:
        raise PeriodPaidError(paid_through_date=paid_through_date, field="end_date")


def _lock_paid_through_date(contract: Contract) -> date | None:
    lock_payroll(employer_id=contract.employer_id)
    return get_paid_through_date(contract=contract)
