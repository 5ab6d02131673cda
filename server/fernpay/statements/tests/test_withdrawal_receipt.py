import pytest

from fernpay.core.tests.pdf import extract_text
from fernpay.ledger.tests.factories import create_worker, credit_wallet
from fernpay.withdrawals.choices import FailureCode
from fernpay.withdrawals.services.settlement import fail_withdrawal
from fernpay.withdrawals.tests.factories import withdraw_funds


@pytest.fixture
def withdrawal(worker):
    credit_wallet(worker, 50_000)
    return withdraw_funds(worker, 10_000)


def read_receipt(api_client, withdrawal):
    return extract_text(api_client.get(f"/withdrawals/{withdrawal.id}/receipt").content)


def test_receipt_shows_amount_fee_rate_and_payout(api_client, withdrawal):
    text = read_receipt(api_client, withdrawal)

    for expected_text in ["$100.00", "$0.50", "0.92 EUR per USD", "€91.54"]:
        assert expected_text in text


def test_receipt_masks_the_destination(api_client, withdrawal):
    assert "am•••@example.com" in read_receipt(api_client, withdrawal)


def test_receipt_of_a_failed_withdrawal_shows_the_refund(api_client, withdrawal):
    fail_withdrawal(withdrawal_id=withdrawal.id, failure_code=FailureCode.REFUSED)

    assert "Returned to the balance $100.00" in read_receipt(api_client, withdrawal)


def test_receipt_of_another_worker_is_not_found(api_client):
    withdrawal = withdraw_funds(create_worker(balance_cents=50_000))

    assert api_client.get(f"/withdrawals/{withdrawal.id}/receipt").status_code == 404
