from datetime import timedelta
from functools import partial

import pytest

from fernpay.cards.services.settlement import refund_spend
from fernpay.cards.tests.factories import (
    create_captured_spend,
    create_cardholder,
    create_virtual_card,
    request_spend,
)
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.core.tests.concurrency import run_concurrently
from fernpay.expenses.tests.factories import ExpenseFactory
from fernpay.insurance.tests.factories import create_policy
from fernpay.ledger.models import HeldCredit
from fernpay.ledger.tests.factories import create_worker, credit_wallet, get_balances
from fernpay.privacy.services.deletion import cancel_deletion, request_deletion
from fernpay.privacy.tasks import process_deletion_requests
from fernpay.privacy.tests.deletions import delete_worker, run_next_step


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(days=6, hours=23), "requested"), (timedelta(days=7), "processing")],
)
def test_processing_starts_after_seven_days(worker, time_machine, age, expected_status):
    time_machine.move_to("2027-03-01T12:00:00Z", tick=False)
    request_deletion(user=worker)
    time_machine.shift(age)

    process_deletion_requests()

    worker.refresh_from_db()
    assert worker.deletion_status == expected_status


def test_processing_signs_out_every_device(worker, api_client):
    request_deletion(user=worker)

    run_next_step(worker)

    assert api_client.get("/me").status_code == 401


def test_cancelled_request_is_not_processed(worker):
    request_deletion(user=worker)
    cancel_deletion(user=worker)

    run_next_step(worker)

    assert worker.deletion_status == "none"


def test_processing_request_cannot_be_cancelled(worker):
    request_deletion(user=worker)
    run_next_step(worker)

    with raises_domain_error("deletion_in_progress"):
        cancel_deletion(user=worker)


def test_request_lapses_with_notice_when_money_arrived(worker):
    request_deletion(user=worker)
    credit_wallet(worker, 1)

    run_next_step(worker)

    assert worker.deletion_status == "none"
    assert worker.notifications.filter(title="We haven’t deleted your data").exists()


@pytest.mark.django_db(transaction=True)
def test_credit_during_closing_is_in_open_wallet_or_held(worker):
    request_deletion(user=worker)

    run_concurrently([partial(run_next_step, worker), partial(credit_wallet, worker, 500)])

    outcome = (worker.deletion_status, get_balances(worker), HeldCredit.objects.count())
    assert outcome in [("none", (500, 0), 0), ("processing", (0, 0), 1)]


def test_failing_request_does_not_delay_others(worker, monkeypatch):
    def fail_for_first_worker(*, user):
        if user == worker:
            raise RuntimeError("close_wallet failed")

    monkeypatch.setattr("fernpay.privacy.services.deletion.close_wallet", fail_for_first_worker)
    run_next_step(request_deletion(user=worker))
    other_worker = request_deletion(user=create_worker())

    run_next_step(other_worker)

    assert other_worker.deletion_status == "processing"


def test_done_terminates_contracts(worker):
    ContractFactory(user=worker)

    delete_worker(worker)

    assert worker.contracts.get().status == "terminated"


def test_done_ends_policy(db):
    worker = create_policy(remaining_cents=0).user

    delete_worker(worker)

    assert worker.policies.get().status == "cancelled"


def test_done_makes_card_number_unknown(db):
    card = create_virtual_card(create_cardholder(balance_cents=0))

    delete_worker(card.user)

    assert request_spend(card, 100).decline_code == "unknown_card"


def test_done_keeps_only_approved_and_reimbursed_expenses(worker):
    contract = ContractFactory(user=worker)
    for status in ["draft", "submitted", "rejected", "approved", "reimbursed"]:
        ExpenseFactory(contract=contract, status=status)

    delete_worker(worker)

    assert set(contract.expenses.values_list("status", flat=True)) == {"approved", "reimbursed"}


def test_done_is_confirmed_by_email(worker, mailoutbox, django_capture_on_commit_callbacks):
    email = worker.email
    run_next_step(request_deletion(user=worker))

    with django_capture_on_commit_callbacks(execute=True):
        run_next_step(worker)

    [message] = mailoutbox
    assert (message.to, message.subject) == ([email], "Your Fernpay data has been deleted")


def test_card_refund_after_done_is_held_for_operator(db):
    card = create_virtual_card(create_cardholder(balance_cents=3000))
    spend = create_captured_spend(card, 3000)
    delete_worker(card.user)

    refund_spend(authorization_id=spend.authorization_id, refund_id="refund-1", amount_minor=3000)

    assert HeldCredit.objects.get().transfer.amount_cents == 3000
