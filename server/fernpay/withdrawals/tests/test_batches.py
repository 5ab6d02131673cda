import pytest

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.withdrawals.services import batches
from fernpay.withdrawals.services.batches import create_payout_batch, download_payout_batch
from fernpay.withdrawals.tests.factories import pay_payout, withdraw_funds


@pytest.fixture
def payout(worker):
    return withdraw_funds(worker, type="payoneer")


def export_batch():
    return create_payout_batch(destination_type="payoneer")


def test_file_has_quoted_amount_and_full_details(payout):
    [row] = download_payout_batch(batch_id=export_batch().id).rows

    assert row[:4] == [payout.reference, "91.08", "EUR", "amara@example.com"]


def test_batch_holds_one_destination_type(worker, payout):
    withdraw_funds(worker, type="crypto")

    assert list(export_batch().withdrawals.all()) == [payout]


def test_full_batch_takes_oldest_payouts(worker, payout, monkeypatch):
    monkeypatch.setattr(batches, "MAX_BATCH_SIZE", 1)
    withdraw_funds(worker, type="payoneer")

    assert list(export_batch().withdrawals.all()) == [payout]


def test_payout_is_exported_once(payout):
    export_batch()

    with raises_domain_error("nothing_to_export"):
        export_batch()


def test_payout_for_provider_is_not_exported(worker, settings):
    settings.PAYOUT_PROVIDERS = {"wise": "wise"}
    withdraw_funds(worker)

    with raises_domain_error("nothing_to_export"):
        create_payout_batch(destination_type="wise")


def test_payout_of_suspended_worker_is_not_exported(worker, payout):
    worker.suspension_reason = "Account takeover"
    worker.save()

    with raises_domain_error("nothing_to_export"):
        export_batch()


def test_second_download_needs_confirmation(payout):
    batch = export_batch()
    download_payout_batch(batch_id=batch.id)

    with raises_domain_error("already_downloaded"):
        download_payout_batch(batch_id=batch.id)


def test_copy_omits_settled_payouts(worker, payout):
    open_payout = withdraw_funds(worker, type="payoneer")
    batch = export_batch()
    download_payout_batch(batch_id=batch.id)
    pay_payout(payout)

    copy = download_payout_batch(batch_id=batch.id, is_copy_confirmed=True)

    assert [row[0] for row in copy.rows] == [open_payout.reference]
