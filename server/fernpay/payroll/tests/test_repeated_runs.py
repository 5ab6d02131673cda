from datetime import date

import pytest
from django.db import IntegrityError

from fernpay.contracts.models import Contract, ContractStatus
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.ledger.tests.factories import get_balances
from fernpay.payroll.models import Payslip
from fernpay.payroll.services.one_off_payments import add_milestone
from fernpay.payroll.tests.runs import APRIL, MARCH, run_payroll


def test_running_march_twice_credits_once(employer, contract, worker):
    run_payroll(employer, MARCH)

    with raises_domain_error("nothing_to_pay"):
        run_payroll(employer, MARCH)

    assert worker.wallet.transactions.count() == 1


def test_repeated_run_pays_only_the_missed_contracts(employer, contract):
    run_payroll(employer, MARCH)
    add_milestone(contract=contract, description="Launch", amount_minor=80_000)
    missed_contract = ContractFactory(employer=employer)

    assert run_payroll(employer, MARCH).payslips.get().contract == missed_contract


def test_repeated_run_pays_a_missed_contract_that_has_ended(employer, contract):
    run_payroll(employer, MARCH)
    ended_contract = ContractFactory(employer=employer, status=ContractStatus.ENDED, end_date=APRIL)

    run_payroll(employer, MARCH)

    assert get_balances(ended_contract.user) == (300_000, 0)


def test_repeated_run_pays_the_remaining_days_of_an_extended_contract(employer):
    contract = ContractFactory(employer=employer, end_date=date(2027, 3, 12))
    run_payroll(employer, MARCH)
    Contract.objects.update(end_date=None)

    run_payroll(employer, MARCH)

    assert get_balances(contract.user) == (300_000, 0)


def test_database_rejects_overlapping_paid_dates(employer, contract):
    run = run_payroll(employer, MARCH)

    with pytest.raises(IntegrityError, match="payslip_no_overlap"):
        Payslip.objects.create(
            run=run, contract=contract, start_date=date(2027, 3, 31), end_date=APRIL, net_cents=1
        )
