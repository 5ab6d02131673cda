from datetime import date

import pytest

from fernpay.contracts.models import Contract, ContractType
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.payroll.missed_pay import get_runs_with_missed_contracts
from fernpay.payroll.tests.runs import MAY, run_payroll

FRIDAY = date(2027, 5, 14)


def is_flagged(employer):
    return get_runs_with_missed_contracts(employer=employer).exists()


@pytest.mark.parametrize(
    ("fields", "expected_flag"),
    [
        ({}, True),
        ({"end_date": date(2027, 5, 3)}, True),
        ({"end_date": date(2027, 5, 2)}, False),
        ({"start_date": date(2027, 6, 1)}, False),
        ({"type": ContractType.MILESTONE}, False),
    ],
    ids=["whole period", "one working day", "weekend only", "later start", "milestone"],
)
def test_late_contract_flags_a_period_that_owes_it_pay(employer, contract, fields, expected_flag):
    run_payroll(employer, MAY)

    ContractFactory(employer=employer, **fields)

    assert is_flagged(employer) == expected_flag


@pytest.mark.parametrize(
    ("end_date", "expected_flag"),
    [(FRIDAY, False), (date(2027, 5, 16), False), (date(2027, 5, 17), True), (None, True)],
)
def test_extension_by_a_working_day_flags_the_period(employer, end_date, expected_flag):
    ContractFactory(employer=employer, end_date=FRIDAY)
    run_payroll(employer, MAY)

    Contract.objects.update(end_date=end_date)

    assert is_flagged(employer) == expected_flag


def test_repeated_run_clears_the_flag(employer):
    ContractFactory(employer=employer, end_date=FRIDAY)
    run_payroll(employer, MAY)
    Contract.objects.update(end_date=None)
    ContractFactory(employer=employer)

    run_payroll(employer, MAY)

    assert not is_flagged(employer)
