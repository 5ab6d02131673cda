from datetime import date

from django.db import transaction

from fernpay.contracts.models import (
    Allowance,
    AllowanceFrequency,
    Contract,
    ContractType,
    SalaryChange,
)
from fernpay.contracts.notices import notify_worker
from fernpay.contracts.pay_calendar import get_contract_period, get_contract_today
from fernpay.contracts.services.locks import lock_open_contract
from fernpay.contracts.services.revisions import start_revision
from fernpay.core.dates import ONE_DAY, format_date
from fernpay.core.errors import DomainError
from fernpay.core.money import format_money


@transaction.atomic
def change_salary(
    *, contract: Contract, effective_date: date, base_salary_minor: int
) -> SalaryChange:
    """Set the salary from the pay period that starts on `effective_date`."""
    lock_open_contract(contract)
    if contract.type == ContractType.MILESTONE:
        raise DomainError("invalid_terms", "A milestone contract has no salary.")
    if base_salary_minor <= 0:
        raise DomainError("invalid_amount", "Enter a salary above zero.", field="base_salary")
    _check_within_contract(contract, effective_date, field="effective_date")
    period = get_contract_period(contract=contract, day=effective_date)
    if effective_date not in (period.start_date, contract.start_date):
        raise DomainError(
            "invalid_date",
            f"Choose the first day of a pay period, such as {format_date(period.start_date)} "
            f"or {format_date(period.end_date + ONE_DAY)}.",
            field="effective_date",
        )
    salary_change, _ = SalaryChange.objects.update_or_create(
        contract=contract,
        effective_date=period.start_date,
        defaults={"base_salary_minor": base_salary_minor},
    )
    start_revision(contract)
    salary = format_money(base_salary_minor, contract.pay_currency)
    notify_worker(
        contract,
        title="Your salary is changing",
        body=f"From {format_date(effective_date)}, {contract.employer.name} pays you {salary} "
        "per pay period.",
    )
    return salary_change


@transaction.atomic
def add_allowance(
    *,
    contract: Contract,
    name: str,
    amount_minor: int,
    frequency: str,
    start_date: date | None = None,
) -> Allowance:
    """Add an allowance. `start_date` defaults to `get_default_allowance_start`."""
    lock_open_contract(contract)
    if amount_minor <= 0:
        raise DomainError("invalid_amount", "Enter an amount above zero.", field="amount")
    if contract.type == ContractType.MILESTONE and frequency == AllowanceFrequency.MONTHLY:
        raise DomainError(
            "invalid_terms", "A milestone contract has no monthly pay.", field="frequency"
        )
    start_date = start_date or get_default_allowance_start(contract=contract)
    _check_within_contract(contract, start_date, field="start_date")
    allowance = Allowance.objects.create(
        contract=contract,
        name=name,
        amount_minor=amount_minor,
        frequency=frequency,
        start_date=max(start_date, contract.start_date),
    )
    start_revision(contract)
    amount = format_money(amount_minor, contract.pay_currency)
    schedule = "a month" if frequency == AllowanceFrequency.MONTHLY else "once"
    notify_worker(
        contract,
        title="You have a new allowance",
        body=f"{contract.employer.name} added {name}: {amount} {schedule}.",
    )
    return allowance


def get_default_allowance_start(*, contract: Contract) -> date:
    """Return the start of an unsigned contract, or else of the current pay period."""
    if contract.signed_at is None:
        return contract.start_date
    period = get_contract_period(contract=contract, day=get_contract_today(contract=contract))
    return max(period.start_date, contract.start_date)


@transaction.atomic
def end_allowance(*, allowance: Allowance, end_date: date) -> None:
    """Make `end_date` the last day on which a monthly allowance accrues."""
    contract = allowance.contract
    lock_open_contract(contract)
    allowance.refresh_from_db(fields=["end_date"])
    if allowance.frequency != AllowanceFrequency.MONTHLY or allowance.end_date:
        raise DomainError("allowance_not_running", "This allowance has no further payments to end.")
    if end_date < allowance.start_date:
        raise DomainError(
            "invalid_date",
            f"This allowance starts on {format_date(allowance.start_date)}.",
            field="end_date",
        )
    allowance.end_date = end_date
    allowance.save(update_fields=["end_date"])
    start_revision(contract)
    notify_worker(
        contract,
        title="An allowance is ending",
        body=f"{contract.employer.name} pays {allowance.name} until {format_date(end_date)}.",
    )


def _check_within_contract(contract: Contract, day: date, *, field: str) -> None:
    first_period = get_contract_period(contract=contract, day=contract.start_date)
    if not first_period.start_date <= day <= (contract.end_date or date.max):
        raise DomainError("invalid_date", "Choose a date within the contract.", field=field)
