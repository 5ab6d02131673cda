from datetime import date

import pytest

from fernpay.contracts.models import AllowanceFrequency
from fernpay.contracts.tests.factories import AllowanceFactory
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.payroll.services.contract_changes import (
    add_allowance,
    change_salary,
    end_allowance,
    end_contract,
)
from fernpay.payroll.services.runs import confirm_run
from fernpay.payroll.tests.runs import MARCH, MAY, fund_employer, preview_run, run_payroll

MONTHLY_ALLOWANCE = {"name": "Gym", "amount_minor": 5000, "frequency": AllowanceFrequency.MONTHLY}


@pytest.fixture
def paid_contract(employer, contract):
    """A contract with an allowance, paid through today, 31 May."""
    AllowanceFactory(contract=contract)
    run_payroll(employer, MAY)
    return contract


def test_salary_cannot_change_in_a_paid_period(paid_contract):
    with raises_domain_error("period_already_paid"):
        change_salary(contract=paid_contract, effective_date=MAY, base_salary_minor=1)


def test_salary_cannot_change_while_a_run_is_paying(employer, contract):
    fund_employer(employer, 300_000)
    run = preview_run(employer, MARCH)
    confirm_run(run=run, fingerprint=run.fingerprint)

    with raises_domain_error("run_in_progress"):
        change_salary(contract=contract, effective_date=MARCH, base_salary_minor=1)


def test_contract_cannot_end_before_its_last_paid_day(paid_contract):
    with raises_domain_error("period_already_paid"):
        end_contract(contract=paid_contract, end_date=date(2027, 5, 30))


def test_contract_can_end_on_its_last_paid_day(paid_contract):
    end_contract(contract=paid_contract, end_date=date(2027, 5, 31))

    assert paid_contract.end_date == date(2027, 5, 31)


def test_allowance_cannot_start_on_a_paid_day(paid_contract):
    with raises_domain_error("period_already_paid"):
        add_allowance(contract=paid_contract, start_date=date(2027, 5, 31), **MONTHLY_ALLOWANCE)


def test_allowance_can_start_after_the_last_paid_day(paid_contract):
    allowance = add_allowance(
        contract=paid_contract, start_date=date(2027, 6, 1), **MONTHLY_ALLOWANCE
    )

    assert allowance.start_date == date(2027, 6, 1)


def test_allowance_cannot_end_before_the_last_paid_day(paid_contract):
    with raises_domain_error("period_already_paid"):
        end_allowance(allowance=paid_contract.allowances.get(), end_date=date(2027, 5, 30))
