import csv
import io
from datetime import UTC, date, datetime

import pytest

from fernpay.core.tests.pdf import extract_text
from fernpay.ledger.models import SystemAccount, TransactionType, Transfer
from fernpay.ledger.services import post_transfers
from fernpay.ledger.tests.factories import create_transaction, credit_wallet, get_balances
from fernpay.statements import documents
from fernpay.statements.statement import build_statement
from fernpay.withdrawals.choices import FailureCode
from fernpay.withdrawals.services.settlement import complete_withdrawal, fail_withdrawal
from fernpay.withdrawals.tests.factories import withdraw_funds

MARCH_QUERY = {"startDate": "2027-03-01", "endDate": "2027-03-31"}
MARCH = {"start_date": date(2027, 3, 1), "end_date": date(2027, 3, 31)}
APRIL = {"start_date": date(2027, 4, 1), "end_date": date(2027, 4, 30)}


@pytest.fixture(autouse=True)
def credit_opening_balance(worker, time_machine):
    time_machine.move_to(datetime(2027, 2, 20, tzinfo=UTC))
    credit_wallet(worker, 50_000)
    time_machine.move_to(datetime(2027, 3, 31, 19, tzinfo=UTC))


def list_amounts(user, period):
    return [entry.amount_cents for entry in build_statement(user=user, **period).entries]


def post_card_spend(user, *, held_cents, captured_cents, merchant="Café Lumen"):
    available_id, pending_id = user.wallet.available_account_id, user.wallet.pending_account_id
    spend = create_transaction(user, type=TransactionType.CARD_SPEND, counterparty=merchant)
    movements = [
        (available_id, pending_id, held_cents),
        (pending_id, available_id, held_cents),
        (available_id, SystemAccount.CARD_SETTLEMENT, captured_cents),
    ]
    post_transfers(
        [
            Transfer(source_id=source, destination_id=target, amount_cents=cents, transaction=spend)
            for source, target, cents in movements
        ]
    )


def download_rows(api_client):
    content = api_client.get("/statement/csv", MARCH_QUERY).content
    return list(csv.reader(io.StringIO(content.decode("utf-8-sig"))))


def test_totals_lead_from_the_opening_to_the_wallet_balance(api_client, worker):
    credit_wallet(worker, 20_000)
    withdraw_funds(worker, 10_000)

    assert api_client.get("/statement", MARCH_QUERY).json() == {
        **MARCH_QUERY,
        "openingCents": 50_000,
        "inflowCents": 20_000,
        "outflowCents": -10_000,
        "closingCents": get_balances(worker)[0],
        "entryCount": 2,
    }


def test_later_failure_does_not_rewrite_an_earlier_statement(worker, time_machine):
    withdrawal = withdraw_funds(worker, 10_000)
    time_machine.move_to(datetime(2027, 4, 2, tzinfo=UTC))

    fail_withdrawal(withdrawal_id=withdrawal.id, failure_code=FailureCode.REFUSED)

    assert (list_amounts(worker, MARCH), list_amounts(worker, APRIL)) == ([-10_000], [10_000])


def test_completed_withdrawal_is_one_entry(worker):
    complete_withdrawal(withdrawal_id=withdraw_funds(worker, 10_000).id, payout_reference="W-1")

    assert list_amounts(worker, MARCH) == [-10_000]


def test_card_hold_and_capture_are_one_entry(worker):
    post_card_spend(worker, held_cents=1000, captured_cents=1200)

    assert list_amounts(worker, MARCH) == [-1200]


def test_days_follow_the_worker_time_zone(worker):
    worker.time_zone = "Pacific/Auckland"
    credit_wallet(worker, 20_000)

    assert (list_amounts(worker, MARCH), list_amounts(worker, APRIL)) == ([], [20_000])


def test_widest_period_ends_today(api_client):
    body = api_client.get("/statement", {"startDate": "0001-01-01", "endDate": "9999-12-31"}).json()

    assert (body["endDate"], body["closingCents"]) == ("2027-03-31", 50_000)


def test_inverted_period_is_refused(api_client):
    response = api_client.get("/statement", {"startDate": "2027-03-02", "endDate": "2027-03-01"})

    assert response.json()["code"] == "invalid_period"


def test_csv_has_opening_and_closing_rows(api_client, worker):
    withdraw_funds(worker, 10_000)

    assert download_rows(api_client)[1:] == [
        ["2027-03-01", "Opening balance", "", "", "500.00"],
        ["2027-03-31", "Withdrawal", "Wise", "-100.00", "400.00"],
        ["2027-03-31", "Closing balance", "", "", "400.00"],
    ]


def test_csv_keeps_a_formula_merchant_as_text(api_client, worker):
    post_card_spend(worker, held_cents=100, captured_cents=100, merchant="=SUM(A1)")

    assert "'=SUM(A1)" in download_rows(api_client)[2]


def test_pdf_has_opening_and_closing_balances(api_client, worker):
    withdraw_funds(worker, 10_000)

    text = extract_text(api_client.get("/statement/pdf", MARCH_QUERY).content)

    assert "Opening balance $500.00" in text
    assert "Closing balance $400.00" in text


def test_pdf_over_the_entry_limit_is_refused(api_client, worker, monkeypatch):
    monkeypatch.setattr(documents, "MAX_PDF_ENTRY_COUNT", 0)
    credit_wallet(worker, 100)

    assert api_client.get("/statement/pdf", MARCH_QUERY).json()["code"] == "statement_too_long"
