from datetime import UTC, date, datetime

import pytest

from fernpay.contracts.tests.factories import ContractFactory, OfferFactory
from fernpay.core.tests.pdf import extract_text
from fernpay.expenses.models import ExpenseStatus
from fernpay.expenses.tests.factories import ExpenseFactory
from fernpay.payroll.tests.runs import APRIL, FEBRUARY, MAY, run_payroll
from fernpay.users.services import update_profile


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2027, 5, 20, 9, tzinfo=UTC))


@pytest.fixture
def contract(employer, worker):
    return ContractFactory(employer=employer, user=worker)


def test_income_excludes_reimbursed_expenses(api_client, employer, contract):
    ExpenseFactory(contract=contract, status=ExpenseStatus.APPROVED)
    run_payroll(employer, APRIL)

    assert api_client.get("/income").json()["totalCents"] == 300_000


@pytest.mark.parametrize(
    ("paid_months", "expected_month_count", "expected_average_cents"),
    [
        ([], 0, 0),
        ([APRIL], 1, 300_000),
        ([APRIL, MAY], 2, 300_000),
        ([FEBRUARY, APRIL], 3, 200_000),
        ([date(2026, 4, 1), APRIL], 12, 25_000),
    ],
    ids=["never paid", "last month", "current month", "unpaid month", "over 12 months ago"],
)
def test_average_covers_the_months_since_the_first_pay(
    api_client, employer, contract, paid_months, expected_month_count, expected_average_cents
):
    for month in paid_months:
        run_payroll(employer, month)

    body = api_client.get("/income").json()

    assert body["monthCount"] == expected_month_count
    assert body["averageCents"] == expected_average_cents


def test_letter_names_addressee_employer_and_income(api_client, employer, contract):
    run_payroll(employer, APRIL)

    text = extract_text(api_client.get("/income/letter", {"addressee": "<Harbour> Lets"}).content)

    assert "<Harbour> Lets" in text
    assert employer.name in text
    assert "April 2027 $3,000.00" in text


def test_letter_uses_the_contract_name_and_not_the_profile_name(api_client, worker, contract):
    update_profile(user=worker, full_name="Someone Else")

    assert contract.full_name in extract_text(api_client.get("/income/letter").content)


def test_letter_needs_a_signed_contract(api_client, worker):
    OfferFactory(user=worker)

    assert api_client.get("/income/letter").json()["code"] == "no_contract"
