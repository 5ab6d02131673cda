import pytest

from fernpay.contracts.tests.factories import AllowanceFactory, ContractFactory
from fernpay.core.tests.pdf import extract_text
from fernpay.expenses.models import ExpenseStatus
from fernpay.expenses.tests.factories import ExpenseFactory
from fernpay.fx.tests.factories import set_rates
from fernpay.payroll.earnings import LINE_KINDS_BY_TOTAL
from fernpay.payroll.models import LineKind
from fernpay.payroll.services.one_off_payments import add_adjustment
from fernpay.payroll.tests.runs import APRIL, MARCH, MAY, preview_run, run_payroll


def list_titles(api_client, **query):
    return [payslip["title"] for payslip in api_client.get("/payslips", query).json()["results"]]


def test_list_has_paid_runs_newest_first(api_client, employer, contract):
    run_payroll(employer, MARCH)
    run_payroll(employer, APRIL)
    preview_run(employer, MAY)

    assert list_titles(api_client) == ["April 2027", "March 2027"]


def test_list_filters_by_payday(api_client, employer, contract):
    for month in (MARCH, APRIL, MAY):
        run_payroll(employer, month)

    assert list_titles(api_client, paydayFrom="2027-04-01", paydayTo="2027-04-30") == ["April 2027"]


def test_list_takes_two_queries_after_authentication(
    api_client, employer, contract, django_assert_num_queries
):
    for month in (MARCH, APRIL, MAY):
        run_payroll(employer, month)

    with django_assert_num_queries(3):
        api_client.get("/payslips")


def test_lines_add_up_to_the_credit(api_client, employer, contract, worker):
    AllowanceFactory(contract=contract)
    add_adjustment(contract=contract, description="Advance", amount_minor=-5000)
    payslip = run_payroll(employer).payslips.get()

    body = api_client.get(f"/payslips/{payslip.id}").json()

    credit = worker.wallet.transactions.get(id=body["transactionId"])
    assert sum(line["usdCents"] for line in body["lines"]) == credit.amount_cents == 310_000


@pytest.mark.parametrize("suffix", ["", "/document"])
def test_payslip_of_another_worker_is_not_found(api_client, suffix):
    payslip = run_payroll(ContractFactory().employer).payslips.get()

    assert api_client.get(f"/payslips/{payslip.id}{suffix}").status_code == 404


def test_list_omits_other_workers(api_client):
    run_payroll(ContractFactory().employer)

    assert list_titles(api_client) == []


def test_earnings_omit_other_workers(api_client):
    run_payroll(ContractFactory().employer)

    assert api_client.get("/earnings").json() == []


def test_document_shows_the_rate(api_client, employer, worker):
    set_rates(EUR="0.92")
    ContractFactory(employer=employer, user=worker, pay_currency="EUR")
    payslip = run_payroll(employer).payslips.get()

    response = api_client.get(f"/payslips/{payslip.id}/document")

    assert "€3,000.00 at 0.92 EUR per USD" in extract_text(response.content)


def test_document_states_that_no_tax_was_withheld(api_client, employer, contract):
    payslip = run_payroll(employer).payslips.get()

    response = api_client.get(f"/payslips/{payslip.id}/document")

    assert "No tax was withheld" in extract_text(response.content)


def test_earnings_break_down_a_month(api_client, employer, contract):
    AllowanceFactory(contract=contract)
    ExpenseFactory(contract=contract, status=ExpenseStatus.APPROVED)
    run_payroll(employer, MARCH)

    assert api_client.get("/earnings").json() == [
        {
            "month": "2027-03-01",
            "paidCents": 316_570,
            "salaryCents": 300_000,
            "allowanceCents": 15_000,
            "milestoneCents": 0,
            "leaveCents": 0,
            "adjustmentCents": 0,
            "expenseCents": 1570,
        }
    ]


def test_earnings_count_a_carried_balance_once(api_client, employer, contract):
    add_adjustment(contract=contract, description="Advance", amount_minor=-340_000)
    run_payroll(employer, MARCH)
    run_payroll(employer, APRIL)

    assert [month["paidCents"] for month in api_client.get("/earnings").json()] == [0, 260_000]


def test_each_line_kind_belongs_to_one_earnings_total():
    kinds = [kind for kinds in LINE_KINDS_BY_TOTAL.values() for kind in kinds]

    assert sorted(kinds) == sorted(LineKind)
