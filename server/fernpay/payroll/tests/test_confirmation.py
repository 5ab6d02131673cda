from datetime import date
from functools import partial

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from fernpay.contracts.tests.factories import AllowanceFactory, ContractFactory
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.core.tests.concurrency import count_successes, run_concurrently
from fernpay.expenses.models import ExpenseStatus
from fernpay.expenses.tests.factories import ExpenseFactory
from fernpay.fx.tests.factories import set_rates
from fernpay.ledger.tests.factories import get_balances
from fernpay.payroll.calculation import calculator
from fernpay.payroll.models import Payslip, RunKind, RunStatus
from fernpay.payroll.selectors import get_available_funding_cents
from fernpay.payroll.services.one_off_payments import add_milestone
from fernpay.payroll.services.runs import confirm_run, discard_run, start_run
from fernpay.payroll.tests.runs import (
    APRIL,
    MARCH,
    fund_employer,
    pay_run,
    preview_run,
    run_payroll,
)


@pytest.fixture
def run(employer, contract):
    """A preview of March, with $10,000 of funding."""
    fund_employer(employer, 1_000_000)
    return preview_run(employer)


def test_preview_moves_no_money(run, worker):
    assert get_balances(worker) == (0, 0)
    assert not Payslip.objects.exists()


def test_confirmation_moves_the_total_from_funding_to_wallet(run, employer, worker):
    pay_run(run)

    assert get_balances(worker) == (300_000, 0)
    assert get_available_funding_cents(employer=employer) == 700_000


def test_credit_is_one_completed_transaction_linked_to_its_payslip(run, worker):
    pay_run(run)

    credit = worker.wallet.transactions.get()
    assert (credit.type, credit.status, credit.amount_cents) == ("payroll_in", "completed", 300_000)
    assert credit.payslip == run.payslips.get()


def test_paid_worker_is_notified(run, employer, worker):
    pay_run(run)

    notification = worker.notifications.get()
    assert notification.body == f"$3,000.00 from {employer.name} is in your balance."
    assert notification.link == f"payslips/{run.payslips.get().id}"


def test_short_funding_refuses_the_run(employer, contract):
    fund_employer(employer, 299_999)

    with raises_domain_error("funding_short"):
        pay_run(preview_run(employer))


def test_empty_run_cannot_be_confirmed(employer):
    with raises_domain_error("nothing_to_pay"):
        pay_run(preview_run(employer))


def test_future_period_cannot_be_started(employer):
    with raises_domain_error("period_not_started"):
        start_run(employer=employer, kind=RunKind.MONTHLY, day=date(2027, 6, 1))


def test_change_since_preview_pays_no_one(run, employer, worker):
    ContractFactory(employer=employer)

    pay_run(run)

    assert get_balances(worker) == (0, 0)
    assert not Payslip.objects.exists()
    assert not worker.notifications.exists()


def test_change_since_preview_updates_the_preview_and_says_why(run, contract):
    ExpenseFactory(contract=contract, status=ExpenseStatus.APPROVED)

    pay_run(run)

    assert (run.status, run.total_cents) == (RunStatus.READY, 301_570)
    assert "changed since your preview" in run.failure_reason


def test_rate_change_since_preview_refuses_the_run(employer):
    ContractFactory(employer=employer, pay_currency="EUR")
    fund_employer(employer, 1_000_000)
    set_rates(EUR="0.92")
    run = preview_run(employer)
    set_rates(EUR="0.93")

    assert pay_run(run).status == RunStatus.READY


def test_preview_that_another_admin_recalculated_cannot_be_confirmed_unseen(run, contract):
    add_milestone(contract=contract, description="Launch", amount_minor=80_000)
    preview_run(run.employer)

    with raises_domain_error("preview_outdated"):
        confirm_run(run=run, fingerprint=run.fingerprint)


def test_line_in_two_previews_is_paid_by_only_one(employer, contract, worker):
    fund_employer(employer, 1_000_000)
    add_milestone(contract=contract, description="Launch", amount_minor=80_000)
    runs = [preview_run(employer, APRIL, RunKind.OFF_CYCLE), preview_run(employer, MARCH)]

    for run in runs:
        pay_run(run)

    assert get_balances(worker) == (80_000, 0)


@pytest.mark.django_db(transaction=True)
def test_two_admins_confirming_at_once_pay_once(run, worker):
    results = run_concurrently([partial(confirm_run, run=run, fingerprint=run.fingerprint)] * 2)

    assert count_successes(results) == 1
    assert get_balances(worker) == (300_000, 0)


def test_discarded_preview_cannot_be_confirmed(run):
    discard_run(run=run)

    with raises_domain_error("run_discarded"):
        pay_run(run)


def test_paid_run_cannot_be_discarded(run):
    pay_run(run)

    with raises_domain_error("run_already_paid"):
        discard_run(run=run)


def test_run_of_several_chunks_pays_everyone(employer, monkeypatch):
    monkeypatch.setattr(calculator, "CHUNK_SIZE", 2)
    contracts = ContractFactory.create_batch(5, employer=employer)

    run_payroll(employer)

    assert [get_balances(contract.user) for contract in contracts] == [(300_000, 0)] * 5


def test_query_count_does_not_grow_with_workers_in_a_chunk(db):
    query_counts = []
    for worker_count in (1, 10):
        employer = ContractFactory().employer
        AllowanceFactory.create_batch(worker_count, contract__employer=employer)
        with CaptureQueriesContext(connection) as queries:
            run_payroll(employer)
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]
