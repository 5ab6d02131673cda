import pytest

from fernpay.contracts.models import AllowanceFrequency, ContractStatus, ContractType
from fernpay.contracts.tests.factories import AllowanceFactory, ContractFactory, OfferFactory
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.expenses.models import ExpenseStatus
from fernpay.expenses.tests.factories import ExpenseFactory
from fernpay.ledger.tests.factories import get_balances
from fernpay.payroll.models import RunKind
from fernpay.payroll.services.one_off_payments import (
    add_adjustment,
    add_milestone,
    remove_one_off_payment,
)
from fernpay.payroll.tests.runs import (
    APRIL,
    FEBRUARY,
    MARCH,
    MAY,
    list_lines,
    preview_run,
    run_payroll,
)

SALARY = ("salary", 300_000)
ONE_OFF_LINES = [
    ("one_off_allowance", 15_000),
    ("milestone", 80_000),
    ("adjustment", -5000),
    ("expense", 1570),
]


def add_one_off_lines(contract):
    AllowanceFactory(contract=contract, frequency=AllowanceFrequency.ONE_OFF)
    add_milestone(contract=contract, description="Launch", amount_minor=80_000)
    deduct_pay(contract, 5000)
    ExpenseFactory(contract=contract, status=ExpenseStatus.APPROVED)


def deduct_pay(contract, amount_minor):
    return add_adjustment(contract=contract, description="Advance", amount_minor=-amount_minor)


def test_next_run_pays_each_one_off_as_a_line(employer, contract):
    add_one_off_lines(contract)

    assert list_lines(run_payroll(employer)) == [SALARY, *ONE_OFF_LINES]


def test_one_off_lines_are_paid_once(employer, contract):
    add_one_off_lines(contract)
    run_payroll(employer, MARCH)

    assert list_lines(run_payroll(employer, APRIL)) == [SALARY]


def test_off_cycle_run_pays_only_one_off_lines(employer, contract):
    AllowanceFactory(contract=contract)
    add_one_off_lines(contract)

    assert list_lines(run_payroll(employer, MARCH, RunKind.OFF_CYCLE)) == ONE_OFF_LINES


def test_second_off_cycle_run_of_a_day_pays_new_lines(employer, contract):
    add_milestone(contract=contract, description="Design", amount_minor=50_000)
    run_payroll(employer, MARCH, RunKind.OFF_CYCLE)
    add_milestone(contract=contract, description="Launch", amount_minor=80_000)

    assert list_lines(run_payroll(employer, MARCH, RunKind.OFF_CYCLE)) == [("milestone", 80_000)]


def test_milestone_contract_has_no_periodic_pay(employer):
    contract = ContractFactory(employer=employer, type=ContractType.MILESTONE)
    add_milestone(contract=contract, description="Launch", amount_minor=80_000)

    assert list_lines(run_payroll(employer)) == [("milestone", 80_000)]


def test_paid_expense_becomes_reimbursed(employer, contract):
    expense = ExpenseFactory(contract=contract, status=ExpenseStatus.APPROVED)

    run_payroll(employer)

    expense.refresh_from_db()
    assert expense.status == ExpenseStatus.REIMBURSED


def test_unapproved_expense_is_not_paid(employer, contract):
    ExpenseFactory(contract=contract, status=ExpenseStatus.SUBMITTED)

    assert list_lines(run_payroll(employer)) == [SALARY]


def test_expense_of_an_ended_contract_is_paid(employer):
    contract = ContractFactory(employer=employer, status=ContractStatus.ENDED, end_date=FEBRUARY)
    ExpenseFactory(contract=contract, status=ExpenseStatus.APPROVED)

    assert list_lines(run_payroll(employer)) == [("expense", 1570)]


@pytest.mark.parametrize("deduction_cents", [300_000, 340_000])
def test_net_pay_of_zero_or_less_posts_nothing(employer, contract, worker, deduction_cents):
    deduct_pay(contract, deduction_cents)

    run_payroll(employer)

    assert get_balances(worker) == (0, 0)
    assert not worker.wallet.transactions.exists()


def test_negative_net_pay_does_not_block_other_workers(employer, contract):
    deduct_pay(contract, 340_000)
    colleague = ContractFactory(employer=employer).user

    run_payroll(employer)

    assert get_balances(colleague) == (300_000, 0)


def test_negative_net_pay_carries_forward(employer, contract):
    deduct_pay(contract, 340_000)
    run_payroll(employer, MARCH)

    assert list_lines(run_payroll(employer, APRIL)) == [SALARY, ("carried_forward", -40_000)]


def test_deduction_larger_than_two_periods_is_recovered_exactly(employer, contract, worker):
    deduct_pay(contract, 700_000)

    for month in (FEBRUARY, MARCH, APRIL, MAY):
        run_payroll(employer, month)

    assert get_balances(worker) == (4 * 300_000 - 700_000, 0)


def test_carried_balance_alone_creates_no_payslip(employer, contract):
    deduct_pay(contract, 340_000)
    run_payroll(employer, MARCH)

    assert preview_run(employer, APRIL, RunKind.OFF_CYCLE).payslip_count == 0


@pytest.mark.parametrize(("service", "amount_minor"), [(add_milestone, -1), (add_adjustment, 0)])
def test_one_off_payment_rejects_invalid_amount(contract, service, amount_minor):
    with raises_domain_error("invalid_amount"):
        service(contract=contract, description="Launch", amount_minor=amount_minor)


def test_one_off_payment_rejects_unsigned_contract(db):
    with raises_domain_error("contract_not_signed"):
        add_milestone(contract=OfferFactory(), description="Launch", amount_minor=100)


def test_removed_payment_is_not_paid(employer, contract):
    remove_one_off_payment(payment=deduct_pay(contract, 5000))

    assert list_lines(run_payroll(employer)) == [SALARY]


def test_paid_payment_cannot_be_removed(employer, contract):
    payment = deduct_pay(contract, 5000)
    run_payroll(employer)

    with raises_domain_error("already_paid"):
        remove_one_off_payment(payment=payment)
