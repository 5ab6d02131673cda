import pytest

from fernpay.contracts.tests.factories import ContractFactory, OfferFactory
from fernpay.expenses.models import ExpenseStatus
from fernpay.expenses.tests.factories import ExpenseFactory
from fernpay.payroll.tests.runs import APRIL, MARCH, fund_employer
from fernpay.timeoff.models import TimeOffStatus
from fernpay.timeoff.tests.factories import TimeOffRequestFactory


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(MARCH)


def test_funding_shortfall_is_stated(console_client, employer):
    ContractFactory(employer=employer, base_salary_minor=300_000)
    fund_employer(employer, 120_000)

    assert "Deposit about $1,800.00 more" in console_client.get("/console/").text


def test_missing_rate_replaces_the_estimate_with_its_reason(console_client, employer):
    ContractFactory(employer=employer, pay_currency="EUR")

    assert "exchange rate for EUR" in console_client.get("/console/").text


@pytest.mark.parametrize(("start_date", "is_listed"), [(MARCH, True), (APRIL, False)])
def test_absences_of_the_next_two_weeks_are_listed(console_client, employer, start_date, is_listed):
    contract = ContractFactory(employer=employer, full_name="Ken Sato")
    TimeOffRequestFactory(contract=contract, start_date=start_date, status=TimeOffStatus.APPROVED)

    assert ("Ken Sato" in console_client.get("/console/").text) == is_listed


def test_unsigned_contract_is_listed(console_client, employer):
    OfferFactory(employer=employer, full_name="Ken Sato")

    assert "Ken Sato" in console_client.get("/console/").text


def test_sidebar_counts_only_the_employers_waiting_expenses(console_client, employer):
    ExpenseFactory.create_batch(2, contract__employer=employer)
    ExpenseFactory(contract__employer=employer, status=ExpenseStatus.APPROVED)
    ExpenseFactory()

    groups = console_client.get("/console/").context["sidebar_navigation"]

    badges = {item["title"]: item["badge"] for group in groups for item in group["items"]}
    assert badges["Expenses"] == 2
