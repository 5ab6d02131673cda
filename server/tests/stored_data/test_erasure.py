"""Deletes a worker who has used every feature, then searches all that is stored."""

import pytest
from django.core.files.base import ContentFile
from django.urls import reverse

from fernpay.authentication.google import GoogleIdentity
from fernpay.authentication.services import sign_in
from fernpay.cards.services.delivery import mark_card_shipped
from fernpay.cards.tests.factories import create_captured_spend, create_virtual_card
from fernpay.contracts.services.documents import ensure_document
from fernpay.contracts.services.signing import sign_contract
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.core.tests.consoles import submit_action
from fernpay.expenses.tests.factories import ExpenseFactory
from fernpay.insurance.services.purchases import buy_policy
from fernpay.insurance.tests.factories import DependentFactory, PlanFactory
from fernpay.ledger.tests.factories import create_worker, get_balances
from fernpay.ledger.verification import find_balance_mismatches
from fernpay.notifications.services import register_push_token
from fernpay.payroll.tests.runs import run_payroll
from fernpay.privacy.tests.deletions import delete_worker
from fernpay.timeoff.tests.factories import TimeOffRequestFactory
from fernpay.users.sessions import create_session
from fernpay.withdrawals.services.settlement import complete_withdrawal
from fernpay.withdrawals.tests.factories import HOLDER, withdraw_funds
from tests.stored_data.scan import find_stored_files, find_tables

# Files are deleted on commit.
pytestmark = pytest.mark.django_db(transaction=True)

FULL_NAME = "Ysolde Quarrington"
EMAIL = "ysolde.q@example.com"
# What no employer record holds, and must therefore be found nowhere.
PRIVATE_VALUES = {
    "google_subject": "108230095571447700213",
    "device_name": "Quarry phone",
    "push_token": "ExponentPushToken[quarry]",
    "iban": "DE75512108001245126199",
    "payout_reference": "SEPA-QUARRY-1",
    "street": "7 Larkspur Mews",
    "tracking_number": "DHL 99120044",
    "dependent_name": "Tamsin Larkspur",
    "expense_note": "Taxi to the clinic",
    "receipt_content": "Pharmacy receipt",
    "time_off_note": "Knee surgery",
}


@pytest.fixture
def worker(db, time_machine):
    time_machine.move_to("2027-03-31T12:00:00Z")
    return create_worker(
        full_name=FULL_NAME, email=EMAIL, google_subject=PRIVATE_VALUES["google_subject"]
    )


@pytest.fixture(autouse=True)
def contract(worker, api_client, employer, console_client):
    contract = ContractFactory(
        user=worker,
        employer=employer,
        full_name=FULL_NAME,
        status="pending_signature",
        signed_at=None,
    )
    ensure_document(contract=contract)
    sign_contract(contract=contract, signed_name=FULL_NAME, revision=contract.revision)
    add_expenses(contract)
    add_revoked_time_off(contract, console_client)
    run_payroll(employer)
    add_device(worker)
    add_cards(worker, api_client)
    dependent = DependentFactory.build(name=PRIVATE_VALUES["dependent_name"])
    buy_policy(user=worker, plan=PlanFactory(), dependents=[dependent])
    withdraw_balance(worker)
    return contract


def add_expenses(contract):
    ExpenseFactory(
        contract=contract, status="approved", receipt=ContentFile(b"Train ticket", "paid.jpg")
    )
    ExpenseFactory(
        contract=contract,
        note=PRIVATE_VALUES["expense_note"],
        receipt=ContentFile(PRIVATE_VALUES["receipt_content"], "unpaid.jpg"),
    )


def add_revoked_time_off(contract, console_client):
    time_off = TimeOffRequestFactory(
        contract=contract, status="approved", note=PRIVATE_VALUES["time_off_note"]
    )
    url = reverse("console:timeoff_timeoffrequest_revoke", args=[time_off.id])
    submit_action(console_client, url, note="Moved to April")


def add_device(worker):
    session = create_session(user=worker, device_name=PRIVATE_VALUES["device_name"]).session
    register_push_token(session=session, token=PRIVATE_VALUES["push_token"])


def add_cards(worker, api_client):
    create_captured_spend(create_virtual_card(worker), 3000)
    address = {"line1": PRIVATE_VALUES["street"], "city": "Lagos", "country": "NG"}
    api_client.post(
        "/cards/order", {"address": address}, headers=api_client.build_headers(step_up=True)
    )
    mark_card_shipped(
        card=worker.cards.get(kind="physical"), tracking_number=PRIVATE_VALUES["tracking_number"]
    )


def withdraw_balance(worker):
    available_cents, _ = get_balances(worker)
    details = HOLDER | {"holder_name": FULL_NAME, "iban": PRIVATE_VALUES["iban"]}
    withdrawal = withdraw_funds(worker, available_cents, type="bank", details=details)
    complete_withdrawal(
        withdrawal_id=withdrawal.id, payout_reference=PRIVATE_VALUES["payout_reference"]
    )


def list_stored_values(values):
    return [value for value in values if find_tables(value) or find_stored_files(value)]


def test_scan_finds_every_private_value_before_deletion():
    assert list_stored_values(PRIVATE_VALUES.values()) == list(PRIVATE_VALUES.values())


def test_scan_finds_name_in_audit_log_and_idempotency_records_before_deletion():
    assert find_tables(FULL_NAME) >= {"django_admin_log", "core_idempotencyrecord"}


def test_no_private_value_remains(worker):
    card_numbers = [card.number for card in worker.cards.all()]

    delete_worker(worker)

    assert list_stored_values([*PRIVATE_VALUES.values(), *card_numbers]) == []


@pytest.mark.parametrize("identifier", [FULL_NAME, EMAIL])
def test_name_and_email_remain_only_in_contract(worker, contract, identifier):
    delete_worker(worker)

    assert find_tables(identifier) == {"contracts_contract"}
    assert find_stored_files(identifier) == {contract.document.name}


def test_employer_keeps_payslip_and_reimbursed_receipt(worker, contract):
    delete_worker(worker)

    assert contract.payslips.count() == 1
    assert find_stored_files("Train ticket") == {contract.expenses.get().receipt.name}


def test_ledger_still_balances(worker):
    delete_worker(worker)

    assert find_balance_mismatches() == []


def test_old_token_gets_401(worker, api_client):
    delete_worker(worker)

    assert api_client.get("/me").status_code == 401


def test_same_google_account_starts_without_old_data(worker):
    identity = GoogleIdentity(
        subject=worker.google_subject, email=EMAIL, full_name=FULL_NAME, is_email_authoritative=True
    )
    delete_worker(worker)

    new_worker = sign_in(identity=identity).session.user

    assert new_worker != worker
    assert not new_worker.contracts.exists()
