import io

import pytest

from fernpay.core.errors import DomainError
from fernpay.ledger.tests.factories import get_balances
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.serializers import WithdrawalSerializer
from fernpay.withdrawals.services.batch_results import ImportSummary, import_batch_results
from fernpay.withdrawals.services.batches import create_payout_batch
from fernpay.withdrawals.services.destinations import erase_destinations
from fernpay.withdrawals.tests.factories import withdraw_funds


@pytest.fixture
def batch(worker):
    """Two exported payouts of $100, FP-1 and FP-2."""
    for reference in ["FP-1", "FP-2"]:
        payout = withdraw_funds(worker, type="crypto")
        Withdrawal.objects.filter(id=payout.id).update(reference=reference)
    return create_payout_batch(destination_type="crypto")


def import_lines(batch, *lines):
    text = "\n".join(["Reference,Result,Payout reference,Failure reason", *lines])
    return import_batch_results(batch=batch, file=io.BytesIO(text.encode()))


def test_import_settles_paid_and_failed_rows(worker, batch):
    import_lines(batch, "fp 1,PAID,0xabc,", "FP-2, Failed ,,Invalid details")

    assert get_balances(worker) == (40_000, 0)


def test_worker_sees_imported_transaction_hash(batch):
    import_lines(batch, "FP-1,paid,0xabc,")

    payout = batch.withdrawals.get(reference="FP-1")
    assert WithdrawalSerializer(payout).data["payoutReference"] == "0xabc"


def test_row_without_result_stays_open(batch):
    summary = import_lines(batch, "FP-1,paid,0xabc,", "FP-2,,,")

    assert summary == ImportSummary(paid_count=1, failed_count=0, open_count=1)


def test_repeated_import_changes_nothing(worker, batch):
    import_lines(batch, "FP-1,failed,,")

    assert import_lines(batch, "FP-1,failed,,").failed_count == 0
    assert get_balances(worker) == (40_000, 10_000)


@pytest.mark.parametrize(
    ("line", "expected_text"),
    [
        ("FP-9,paid,0xdef,", "isn’t a payout in"),
        ("FP-2,maybe,,", "must be paid or failed"),
        ("FP-2,,0xdef,", "must be paid or failed"),
        ("FP-2,paid,,", "needs a payout reference"),
        ("FP-2,paid,1.23457E+17,", "rounded the payout reference"),
        ("FP-2,failed,,Amara moved", "Failure reason must be one of"),
        ("FP-1,failed,,", "another result in an earlier row"),
    ],
)
def test_invalid_row_refuses_whole_file(worker, batch, line, expected_text):
    with pytest.raises(DomainError, match=f"Row 3: .*{expected_text}"):
        import_lines(batch, "FP-1,paid,0xabc,", line)

    assert get_balances(worker) == (30_000, 20_000)


@pytest.mark.parametrize(
    ("line", "expected_text"),
    [("FP-1,failed,,", "already marked as paid"), ("FP-1,paid,0xdef,", "Was it paid twice")],
)
def test_result_that_contradicts_record_is_refused(batch, line, expected_text):
    import_lines(batch, "FP-1,paid,0xabc,")

    with pytest.raises(DomainError, match=expected_text):
        import_lines(batch, line)


def test_recorded_row_of_erased_worker_does_not_refuse_file(worker, batch):
    import_lines(batch, "FP-1,paid,0xabc,")
    erase_destinations(user=worker)

    assert import_lines(batch, "FP-1,paid,0xabc,", "FP-2,paid,0xdef,").paid_count == 1
