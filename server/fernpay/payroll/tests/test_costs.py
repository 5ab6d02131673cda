from fernpay.contracts.models import AllowanceFrequency
from fernpay.contracts.tests.factories import AllowanceFactory, ContractFactory
from fernpay.expenses.models import ExpenseStatus
from fernpay.expenses.tests.factories import ExpenseFactory
from fernpay.fx.tests.factories import set_rates
from fernpay.payroll.costs import estimate_next_run_cost_cents, get_monthly_costs
from fernpay.payroll.services.contract_changes import change_salary
from fernpay.payroll.services.one_off_payments import add_milestone
from fernpay.payroll.tests.runs import APRIL, MARCH, MAY, preview_run, run_payroll


def test_estimate_equals_the_preview_of_whole_periods(employer, contract):
    set_rates(EUR="0.92")
    ContractFactory(employer=employer, pay_currency="EUR")
    ContractFactory(employer=employer, end_date=MARCH)
    add_milestone(contract=contract, description="Design", amount_minor=50_000)
    run_payroll(employer, MARCH)
    change_salary(contract=contract, effective_date=APRIL, base_salary_minor=320_000)
    AllowanceFactory(contract=contract)
    AllowanceFactory(contract=contract, frequency=AllowanceFrequency.ONE_OFF)
    add_milestone(contract=contract, description="Launch", amount_minor=80_000)
    ExpenseFactory(contract=contract, status=ExpenseStatus.APPROVED)

    estimate_cents = estimate_next_run_cost_cents(employer=employer)

    assert estimate_cents == preview_run(employer, APRIL).total_cents


def test_estimate_without_contracts_is_zero(employer):
    assert estimate_next_run_cost_cents(employer=employer) == 0


def test_monthly_costs_count_only_paid_runs(employer, contract):
    run_payroll(employer, MARCH)
    preview_run(employer, APRIL)

    assert get_monthly_costs(employer=employer)[-3:] == [(MARCH, 300_000), (APRIL, 0), (MAY, 0)]
