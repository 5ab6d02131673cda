import pytest

from fernpay.contracts.services.linking import confirm_email
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.core.tests.concurrency import run_concurrently
from fernpay.ledger.models import LedgerAccount
from fernpay.ledger.tests.factories import create_worker, get_balances
from fernpay.payroll.selectors import get_held_cents
from fernpay.payroll.tasks import release_held_pay
from fernpay.payroll.tests.runs import (
    APRIL,
    MARCH,
    fund_employer,
    pay_run,
    preview_run,
    run_payroll,
)

EMAIL = "newcomer@example.com"


@pytest.fixture(autouse=True)
def unlinked_contract(employer):
    return ContractFactory(employer=employer, user=None, email=EMAIL)


def sign_in_worker():
    worker = create_worker(email=EMAIL)
    confirm_email(user=worker)
    return worker


def test_worker_who_has_not_signed_in_does_not_block_the_run(employer, contract, worker):
    run_payroll(employer)

    assert get_balances(worker) == (300_000, 0)


def test_pay_is_held_until_the_worker_signs_in(employer):
    run_payroll(employer)

    release_held_pay()

    assert get_held_cents(employer=employer) == 300_000


def test_later_run_cannot_spend_held_pay(employer):
    run_payroll(employer, MARCH)

    with raises_domain_error("funding_short"):
        pay_run(preview_run(employer, APRIL))


def test_every_held_payslip_is_credited_after_sign_in(employer):
    run_payroll(employer, MARCH)
    run_payroll(employer, APRIL)
    worker = sign_in_worker()

    release_held_pay()

    assert get_balances(worker) == (600_000, 0)
    assert get_held_cents(employer=employer) == 0


def test_failure_for_one_employer_does_not_delay_the_pay_of_another(employer):
    failing_employer = ContractFactory(user=None, email=EMAIL).employer
    run_payroll(failing_employer)
    run_payroll(employer)
    LedgerAccount.objects.filter(id=failing_employer.funding_account_id).update(balance_cents=0)
    worker = sign_in_worker()

    release_held_pay()

    assert get_balances(worker) == (300_000, 0)


@pytest.mark.django_db(transaction=True)
def test_concurrent_releases_credit_once(employer):
    run_payroll(employer)
    worker = sign_in_worker()

    run_concurrently([release_held_pay] * 4)

    assert get_balances(worker) == (300_000, 0)


def test_sign_in_between_preview_and_confirmation_does_not_refuse_the_run(employer):
    fund_employer(employer, 300_000)
    run = preview_run(employer)
    worker = sign_in_worker()

    pay_run(run)

    assert get_balances(worker) == (300_000, 0)
