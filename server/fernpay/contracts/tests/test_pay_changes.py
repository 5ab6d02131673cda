from datetime import date

from fernpay.contracts.services.pay_changes import add_allowance, change_salary
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.core.tests.assertions import raises_domain_error


def test_new_allowance_starts_with_current_pay_period(contract):
    allowance = add_allowance(contract=contract, name="Gym", amount_minor=500, frequency="monthly")

    assert allowance.start_date == date(2027, 3, 1)


def test_salary_cannot_change_within_pay_period(contract):
    with raises_domain_error("invalid_date"):
        change_salary(contract=contract, effective_date=date(2027, 4, 2), base_salary_minor=350_000)


def test_milestone_contract_has_no_salary_to_change(worker):
    contract = ContractFactory(user=worker, type="milestone")

    with raises_domain_error("invalid_terms"):
        change_salary(contract=contract, effective_date=date(2027, 4, 1), base_salary_minor=350_000)


def test_milestone_contract_refuses_a_monthly_allowance(worker):
    contract = ContractFactory(user=worker, type="milestone")

    with raises_domain_error("invalid_terms"):
        add_allowance(contract=contract, name="Gym", amount_minor=500, frequency="monthly")
