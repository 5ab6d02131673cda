import pytest
from django.urls import reverse
from django.utils import timezone

from fernpay.contracts.tests.factories import ContractFactory
from fernpay.core.tests.consoles import crawl_console, submit_action
from fernpay.ledger.accounts import close_wallet
from fernpay.ledger.models import HeldCredit, LedgerAccount, Transfer
from fernpay.ledger.tests.factories import create_worker, credit_wallet
from fernpay.operations.reconciliation import reconcile_ledger
from fernpay.payroll.tests.runs import fund_employer, run_payroll
from fernpay.withdrawals.tests.factories import withdraw_funds


@pytest.fixture
def held_credit(worker):
    close_wallet(user=worker)
    credit_wallet(worker, 700)
    return HeldCredit.objects.get()


def test_reconciliation_assigns_every_deposited_cent(employer, held_credit):
    ContractFactory(employer=employer, user=None, email="ken@example.com")
    run_payroll(employer, timezone.localdate())
    fund_employer(employer, 100_000)
    withdraw_funds(create_worker(balance_cents=50_000), 10_000)

    result = reconcile_ledger()

    assert list(result.liabilities.values()) == [40_000, 10_000, 300_000, 700, 100_000]
    assert result.net_flow_cents == 450_700


def test_reconciliation_reports_a_wrong_balance(operator_client, worker):
    LedgerAccount.objects.filter(id=worker.wallet.available_account_id).update(balance_cents=1)

    assert "don’t match the transfers" in operator_client.get(reverse("reconciliation")).text


def test_reconciliation_is_closed_to_an_employer_admin(console_client):
    response = console_client.get(reverse("reconciliation"), follow=True)

    assert response.resolver_match.view_name == "console:index"


def test_held_credit_is_paid_out_once(operator_client, held_credit):
    url = reverse("operations:ledger_heldcredit_record_payout", args=[held_credit.id])

    for reference in ("WIRE-1", "WIRE-2"):
        submit_action(operator_client, url, reference=reference)

    assert reconcile_ledger().flows["Payouts, less returns"] == -700


@pytest.mark.parametrize("view_name", ["change", "delete"])
def test_ledger_is_read_only(operator_client, employer, view_name):
    fund_employer(employer, 100)
    url = reverse(f"operations:ledger_transfer_{view_name}", args=[Transfer.objects.get().id])

    assert operator_client.post(url, {"post": "yes"}).status_code == 403


def test_ledger_search_finds_the_transfers_of_one_worker(operator_client):
    create_worker(full_name="Ken Sato", balance_cents=100)
    create_worker(full_name="Zoë Müller", balance_cents=200)

    response = operator_client.get(reverse("operations:ledger_transfer_changelist"), {"q": "ken"})

    assert [transfer.amount_cents for transfer in response.context["cl"].result_list] == [100]


def test_every_link_in_the_operator_console_opens(operator_client, employer, held_credit):
    contract = ContractFactory(employer=employer)
    run_payroll(employer, timezone.localdate())
    withdraw_funds(contract.user, 10_000)

    responses = crawl_console(operator_client, "/operations/")

    assert [url for url, response in responses.items() if response.status_code != 200] == []
