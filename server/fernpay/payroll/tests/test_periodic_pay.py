from datetime import date, timedelta
from decimal import Decimal

import pytest

from fernpay.contracts.models import ContractStatus, ContractType, PayFrequency
from fernpay.contracts.tests.factories import AllowanceFactory, ContractFactory, OfferFactory
from fernpay.fx.tests.factories import set_rates
from fernpay.payroll.models import RunKind, RunStatus
from fernpay.payroll.services.contract_changes import change_salary
from fernpay.payroll.tests.runs import APRIL, MARCH, MAY, list_lines, preview_run, run_payroll


@pytest.mark.parametrize(
    ("contract_dates", "month", "expected_cents"),
    [
        ({}, MARCH, 300_000),
        ({"start_date": date(2027, 3, 15)}, MARCH, 169_565),
        ({"end_date": date(2027, 4, 1)}, APRIL, 13_636),
    ],
)
def test_salary_is_prorated_by_working_days(employer, contract_dates, month, expected_cents):
    ContractFactory(employer=employer, **contract_dates)

    assert list_lines(run_payroll(employer, month)) == [("salary", expected_cents)]


@pytest.mark.parametrize(
    "fields",
    [
        {"start_date": date(2027, 6, 1)},
        {"end_date": date(2027, 4, 30)},
        {"end_date": date(2027, 5, 2)},
        {"start_date": date(2027, 5, 17), "end_date": MAY, "status": ContractStatus.TERMINATED},
        {"type": ContractType.MILESTONE},
        {"pay_frequency": PayFrequency.WEEKLY},
    ],
    ids=["not started", "ended", "weekend only", "never began", "milestone", "other frequency"],
)
def test_run_omits_contract_without_salary_in_period(employer, fields):
    ContractFactory(employer=employer, **fields)

    assert preview_run(employer, MAY).payslip_count == 0


def test_run_omits_unsigned_contract(employer):
    OfferFactory(employer=employer)

    assert preview_run(employer).payslip_count == 0


def test_run_omits_contract_of_another_employer(employer):
    ContractFactory()

    assert preview_run(employer).payslip_count == 0


@pytest.mark.parametrize(
    ("kind", "expected_dates"),
    [
        (RunKind.MONTHLY, (date(2027, 1, 1), date(2027, 1, 31), date(2027, 1, 29))),
        (RunKind.BIWEEKLY, (date(2027, 1, 4), date(2027, 1, 17), date(2027, 1, 15))),
        (RunKind.WEEKLY, (date(2027, 1, 11), date(2027, 1, 17), date(2027, 1, 15))),
    ],
)
def test_period_counts_from_anchor_and_pays_on_last_working_day(employer, kind, expected_dates):
    run = preview_run(employer, date(2027, 1, 13), kind)

    assert (run.start_date, run.end_date, run.payday) == expected_dates


@pytest.mark.parametrize(
    ("kind", "expected_cents"),
    [(RunKind.MONTHLY, 15_000), (RunKind.BIWEEKLY, 6923), (RunKind.WEEKLY, 3462)],
)
def test_monthly_allowance_is_spread_over_pay_periods(employer, kind, expected_cents):
    AllowanceFactory(contract__employer=employer, contract__pay_frequency=kind)

    lines = list_lines(run_payroll(employer, MARCH, kind))

    assert lines == [("salary", 300_000), ("allowance", expected_cents)]


@pytest.mark.parametrize(
    ("dates", "expected_cents"),
    [({"start_date": date(2027, 3, 15)}, 8478), ({"end_date": date(2027, 3, 12)}, 6522)],
)
def test_monthly_allowance_is_prorated_by_its_own_dates(employer, contract, dates, expected_cents):
    AllowanceFactory(contract=contract, **dates)

    assert ("allowance", expected_cents) in list_lines(run_payroll(employer))


def test_salary_change_applies_from_its_period(employer, contract):
    change_salary(contract=contract, effective_date=APRIL, base_salary_minor=350_000)

    totals = [preview_run(employer, month).total_cents for month in (MARCH, APRIL)]

    assert totals == [300_000, 350_000]


def test_foreign_salary_converts_at_the_run_rate(employer):
    set_rates(EUR="0.92")
    ContractFactory(employer=employer, pay_currency="EUR")

    line = run_payroll(employer).payslips.get().lines.get()

    assert (line.amount_minor, line.rate, line.usd_cents) == (300_000, Decimal("0.92"), 326_087)


def test_prorated_foreign_salary_is_rounded_once(employer):
    set_rates(GBP="0.79")
    ContractFactory(employer=employer, pay_currency="GBP", start_date=date(2027, 3, 31))

    # Rounding £130.4348 to £130.43 before the conversion would give 16_510.
    assert preview_run(employer).total_cents == 16_511


def test_missing_rate_refuses_the_run_with_that_reason(employer):
    ContractFactory(employer=employer, pay_currency="EUR")

    run = preview_run(employer)

    assert run.status == RunStatus.FAILED
    assert "exchange rate for EUR" in run.failure_reason


def test_stale_rate_refuses_the_run(employer, time_machine):
    ContractFactory(employer=employer, pay_currency="EUR")
    set_rates(EUR="0.92")
    time_machine.shift(timedelta(hours=25))

    assert preview_run(employer).status == RunStatus.FAILED
