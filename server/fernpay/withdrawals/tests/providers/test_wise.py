import pytest

from dev.providers.server import FakeResponse
from dev.providers.wise import API_TOKEN, CREATE_CONTACT, CREATE_TRANSFER, FUND_TRANSFER
from fernpay.ledger.tests.factories import get_balances
from fernpay.withdrawals.selectors import list_exportable_payouts
from fernpay.withdrawals.services.batches import create_payout_batch, download_payout_batch
from fernpay.withdrawals.tests.factories import HOLDER, withdraw_funds
from fernpay.withdrawals.tests.providers.scheduler import run_tasks


@pytest.fixture
def provider_name():
    return "wise"


def withdraw_to_local_account(worker, currency, bank_code):
    details = {**HOLDER, "account_number": "00123456", "bank_code": bank_code}
    return withdraw_funds(worker, type="bank", currency=currency, details=details)


def assert_moves_to_operator_queue(wise, payout):
    run_tasks()
    assert list(list_exportable_payouts()) == [payout]
    assert wise.list_payments() == []


def test_idempotency_key_is_the_withdrawal_id(wise, payout):
    run_tasks()

    assert [row["customerTransactionId"] for row in wise.transfers.values()] == [str(payout.id)]


def test_iban_receives_quoted_amount(worker, wise):
    payout = withdraw_funds(worker, type="bank")

    run_tasks()

    assert wise.list_payments() == [(payout.target_amount, "EUR")]


@pytest.mark.parametrize(
    ("currency", "bank_code"), [("GBP", "040004"), ("AUD", "062000"), ("INR", "HDFC0000123")]
)
def test_local_account_receives_quoted_amount(worker, wise, currency, bank_code):
    payout = withdraw_to_local_account(worker, currency, bank_code)

    run_tasks()

    assert wise.list_payments() == [(payout.target_amount, currency)]


@pytest.mark.parametrize(("currency", "bank_code"), [("BRL", "260"), ("GBP", "GTBINGLA")])
def test_unmapped_route_goes_to_operator(worker, wise, currency, bank_code):
    assert_moves_to_operator_queue(wise, withdraw_to_local_account(worker, currency, bank_code))


def test_route_that_requires_missing_field_goes_to_operator(worker, wise):
    wise.required_details["iban"].add("dateOfBirth")

    assert_moves_to_operator_queue(wise, withdraw_funds(worker, type="bank"))


def test_swift_route_goes_to_operator(worker, wise):
    wise.bank_pay_out = "SWIFT"

    assert_moves_to_operator_queue(wise, withdraw_funds(worker, type="bank"))


def test_undiscoverable_wise_account_goes_to_operator(wise, payout):
    wise.refuse_next(CREATE_CONTACT, FakeResponse(422))

    assert_moves_to_operator_queue(wise, payout)


def test_wise_account_in_another_name_goes_to_operator(wise, payout):
    wise.contact_name = "Amara Johnson"

    assert_moves_to_operator_queue(wise, payout)


def test_batch_file_says_why_wise_did_not_pay(wise, payout):
    wise.contact_name = "Amara Johnson"
    run_tasks()

    [row] = download_payout_batch(batch_id=create_payout_batch(destination_type="wise").id).rows

    assert "The Wise account with this email is in another name." in row


def test_transfer_of_another_amount_is_not_funded(wise, payout):
    wise.intercept_next(
        CREATE_TRANSFER,
        lambda process_request: FakeResponse(200, process_request().body | {"targetValue": 91.5}),
    )

    assert_moves_to_operator_queue(wise, payout)


def test_201_with_rejected_is_not_treated_as_funded(wise, payout):
    wise.has_funds = False

    unfunded = run_tasks()

    assert unfunded.state == "submitting"
    assert "balance.insufficient-funds" in unfunded.review_reason


def test_rejected_funding_is_retried_on_same_transfer(wise, payout):
    wise.has_funds = False
    run_tasks()
    wise.has_funds = True

    assert run_tasks(hours=1).state == "submitted"
    assert len(wise.transfers) == 1


def test_409_on_funding_means_already_funded(wise, payout):
    def process_twice(process_request):
        process_request()
        return process_request()

    wise.intercept_next(FUND_TRANSFER, process_twice)

    assert run_tasks().state == "submitted"


@pytest.mark.parametrize("day_count", [1, 14])
def test_transfer_cancelled_before_funding_has_failed(worker, wise, payout, day_count):
    wise.has_funds = False
    run_tasks()
    wise.cancel_transfers()

    assert run_tasks(days=day_count).state == "failed"
    assert get_balances(worker) == (50_000, 0)


@pytest.mark.parametrize("status", ["bounced_back", "cancelled"])
def test_funded_transfer_is_not_refunded_before_funds_refunded(worker, wise, payout, status):
    run_tasks()
    wise.set_status(status)

    run_tasks(hours=1)

    assert get_balances(worker) == (40_000, 10_000)


def test_expired_token_is_reported_and_retried(payout, settings):
    settings.WISE_API_TOKEN = "expired"
    review_reason = run_tasks().review_reason
    settings.WISE_API_TOKEN = API_TOKEN

    assert "WISE_API_TOKEN" in review_reason
    assert run_tasks(hours=1).state == "submitted"
