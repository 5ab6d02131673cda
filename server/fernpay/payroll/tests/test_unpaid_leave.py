from datetime import date

import pytest

from fernpay.contracts.tests.factories import ContractFactory
from fernpay.fx.tests.factories import set_rates
from fernpay.payroll.models import RunKind
from fernpay.payroll.services.contract_changes import change_salary
from fernpay.payroll.tests.runs import APRIL, MARCH, MAY, list_lines, preview_run, run_payroll
from fernpay.timeoff.models import LeaveType, TimeOffStatus
from fernpay.timeoff.tests.factories import TimeOffRequestFactory

SALARY = ("salary", 300_000)


class UnpaidLeaveFactory(TimeOffRequestFactory):
    """Two approved days in March."""

    leave_type = LeaveType.UNPAID
    status = TimeOffStatus.APPROVED
    start_date = date(2027, 3, 9)
    end_date = date(2027, 3, 10)


def revoke_leave(request):
    request.status = TimeOffStatus.CANCELLED
    request.save()


def test_leave_is_deducted_at_the_day_rate(employer, contract):
    UnpaidLeaveFactory(contract=contract)

    assert list_lines(run_payroll(employer)) == [SALARY, ("unpaid_leave", -26_087)]


def test_half_day_is_deducted_at_half_the_day_rate(employer, contract):
    UnpaidLeaveFactory(contract=contract, end_date=date(2027, 3, 9), half_day=True)

    assert list_lines(run_payroll(employer)) == [SALARY, ("unpaid_leave", -6522)]


@pytest.mark.parametrize(
    "fields",
    [
        {"status": TimeOffStatus.PENDING},
        {"status": TimeOffStatus.CANCELLED},
        {"leave_type": LeaveType.ANNUAL},
        {"start_date": APRIL, "end_date": APRIL},
    ],
    ids=["pending", "revoked before the run", "paid leave", "later period"],
)
def test_other_leave_is_not_deducted(employer, contract, fields):
    UnpaidLeaveFactory(contract=contract, **fields)

    assert list_lines(run_payroll(employer)) == [SALARY]


def test_leave_is_deducted_once(employer, contract):
    UnpaidLeaveFactory(contract=contract)
    run_payroll(employer, MARCH)

    assert list_lines(run_payroll(employer, APRIL)) == [SALARY]


def test_late_approval_is_deducted_at_the_day_rate_of_its_own_period(employer, contract):
    run_payroll(employer, MARCH)
    change_salary(contract=contract, effective_date=APRIL, base_salary_minor=400_000)
    UnpaidLeaveFactory(contract=contract)

    assert ("unpaid_leave", -26_087) in list_lines(run_payroll(employer, APRIL))


def test_leave_across_two_periods_is_split_between_their_runs(employer, contract):
    UnpaidLeaveFactory(contract=contract, start_date=date(2027, 3, 30), end_date=APRIL)

    deductions = [list_lines(run_payroll(employer, month))[1:] for month in (MARCH, APRIL)]

    assert deductions == [[("unpaid_leave", -26_087)], [("unpaid_leave", -13_636)]]


def test_leave_after_the_contract_end_is_not_deducted(employer):
    UnpaidLeaveFactory(contract__employer=employer, contract__end_date=date(2027, 3, 9))

    assert ("unpaid_leave", -13_043) in list_lines(run_payroll(employer))


def test_off_cycle_run_deducts_no_leave(employer, contract):
    UnpaidLeaveFactory(contract=contract)

    assert preview_run(employer, APRIL, RunKind.OFF_CYCLE).payslip_count == 0


def test_revoked_leave_adds_the_opposite_line(employer, contract):
    request = UnpaidLeaveFactory(contract=contract)
    run_payroll(employer, MARCH)
    revoke_leave(request)

    assert list_lines(run_payroll(employer, APRIL)) == [SALARY, ("revoked_leave", 26_087)]


def test_revoked_leave_is_refunded_once(employer, contract):
    request = UnpaidLeaveFactory(contract=contract)
    run_payroll(employer, MARCH)
    revoke_leave(request)
    run_payroll(employer, APRIL)

    assert list_lines(run_payroll(employer, MAY)) == [SALARY]


def test_revoked_leave_refunds_the_deducted_dollars_after_a_rate_change(employer):
    set_rates(EUR="0.92")
    request = UnpaidLeaveFactory(contract=ContractFactory(employer=employer, pay_currency="EUR"))
    run_payroll(employer, MARCH)
    revoke_leave(request)
    set_rates(EUR="1.10")

    assert ("revoked_leave", 28_355) in list_lines(run_payroll(employer, APRIL))
