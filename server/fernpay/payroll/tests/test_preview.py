import pytest

from fernpay.contracts.tests.factories import ContractFactory
from fernpay.payroll.services.contract_changes import change_salary
from fernpay.payroll.services.one_off_payments import add_milestone
from fernpay.payroll.tests.runs import APRIL, MARCH, MAY, preview_run, run_payroll


@pytest.fixture(autouse=True)
def pay_march(employer, contract):
    run_payroll(employer, MARCH)


def list_changes(contract, month=APRIL):
    return preview_run(contract.employer, month).entries.get(contract=contract).changes


def test_unchanged_pay_has_no_changes(contract):
    assert list_changes(contract) == []


def test_preview_names_a_changed_line(contract):
    change_salary(contract=contract, effective_date=APRIL, base_salary_minor=320_000)

    assert list_changes(contract) == ["Base salary: $3,000.00 → $3,200.00"]


def test_preview_names_a_new_line(contract):
    add_milestone(contract=contract, description="Launch", amount_minor=80_000)

    assert list_changes(contract) == ["Launch: new, $800.00"]


def test_preview_names_a_removed_line(employer, contract):
    add_milestone(contract=contract, description="Launch", amount_minor=80_000)
    run_payroll(employer, APRIL)

    assert list_changes(contract, MAY) == ["Launch: $800.00 in the last run only"]


def test_preview_marks_a_new_worker(employer):
    assert list_changes(ContractFactory(employer=employer)) == ["Not in the last run"]


def test_starting_a_period_again_replaces_its_preview(employer):
    first_run = preview_run(employer, APRIL)

    second_run = preview_run(employer, APRIL)

    assert second_run == first_run
    assert second_run.entries.count() == 1
