"""Exports of the operator queue. A payout joins one batch, once."""

from dataclasses import dataclass
from uuid import UUID

from django.db.transaction import atomic
from django.utils import timezone

from fernpay.core.errors import DomainError
from fernpay.withdrawals.choices import DestinationType, PayoutState
from fernpay.withdrawals.details import label_details
from fernpay.withdrawals.models import PayoutBatch, Withdrawal
from fernpay.withdrawals.references import generate_reference
from fernpay.withdrawals.selectors import list_exportable_payouts
from fernpay.withdrawals.services.batch_results import REFERENCE_COLUMN, RESULT_COLUMNS

MAX_BATCH_SIZE = 1000


@dataclass(frozen=True)
class BatchFile:
    name: str
    header: list[str]
    rows: list[list[str]]


@atomic
def create_payout_batch(*, destination_type: str, withdrawal_id: UUID | None = None) -> PayoutBatch:
    """Move the oldest waiting payouts of `destination_type`, or only one, to a new batch."""
    payouts = list_exportable_payouts().filter(destination_type=destination_type)
    if withdrawal_id:
        payouts = payouts.filter(id=withdrawal_id)
    locked_payouts = payouts.select_for_update(of=["self"], no_key=True, skip_locked=True)
    payout_ids = [
        row.id for row in locked_payouts.only("id").order_by("created_at")[:MAX_BATCH_SIZE]
    ]
    if not payout_ids:
        raise DomainError(
            "nothing_to_export",
            f"Nothing to {DestinationType(destination_type).label} is waiting to be exported.",
        )
    batch = PayoutBatch.objects.create(
        reference=generate_reference("BATCH"), destination_type=destination_type
    )
    Withdrawal.objects.filter(id__in=payout_ids).update(batch=batch, state=PayoutState.EXPORTED)
    return batch


@atomic
def download_payout_batch(*, batch_id: UUID, is_copy_confirmed: bool = False) -> BatchFile:
    """Return the batch's unsettled payouts. A repeat needs `is_copy_confirmed`."""
    batch = PayoutBatch.objects.select_for_update(no_key=True).get(id=batch_id)
    is_copy = batch.downloaded_at is not None
    if is_copy and not is_copy_confirmed:
        raise DomainError(
            "already_downloaded", "This batch was already downloaded, and may have been paid."
        )
    payouts = batch.withdrawals.filter(state=PayoutState.EXPORTED).order_by("created_at")
    rows = [_build_row(payout) for payout in payouts]
    if not rows:
        raise DomainError("nothing_to_export", "Every payout in this batch has been settled.")
    batch.downloaded_at = batch.downloaded_at or timezone.now()
    batch.save(update_fields=["downloaded_at"])
    return BatchFile(
        name=f"COPY-OF-{batch.reference}" if is_copy else batch.reference,
        header=list(rows[0]),
        rows=[list(row.values()) for row in rows],
    )


def _build_row(payout: Withdrawal) -> dict[str, str]:
    return {
        REFERENCE_COLUMN: payout.reference,
        "Amount": str(payout.target_amount),
        "Currency": payout.target_currency,
        **label_details(payout.destination_type, payout.destination_details),
        "Note": payout.reroute_reason,
        **dict.fromkeys(RESULT_COLUMNS, ""),
    }
