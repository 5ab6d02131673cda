"""Imports the results that the operator has added to a batch file."""

import re
from dataclasses import dataclass
from typing import IO

from django.db.transaction import atomic

from fernpay.core.errors import DomainError
from fernpay.core.spreadsheets import Row, read_table, to_match_key
from fernpay.withdrawals.choices import FailureCode, PayoutState
from fernpay.withdrawals.models import PayoutBatch, Withdrawal
from fernpay.withdrawals.services.settlement import (
    Failed,
    Paid,
    lock_withdrawals,
    settle_withdrawals,
)

REFERENCE_COLUMN = "Reference"
RESULT_COLUMN = "Result"
PAYOUT_REFERENCE_COLUMN = "Payout reference"
FAILURE_REASON_COLUMN = "Failure reason"
RESULT_COLUMNS = [RESULT_COLUMN, PAYOUT_REFERENCE_COLUMN, FAILURE_REASON_COLUMN]

MAX_PAYOUT_REFERENCE_LENGTH = 200
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
# A spreadsheet keeps only this many digits of a number.
MAX_NUMBER_CELL_DIGITS = 15
FAILURE_REASON_NAMES = ", ".join(code.replace("_", " ") for code in FailureCode)


@dataclass(frozen=True)
class ImportSummary:
    paid_count: int
    failed_count: int
    open_count: int


class RowError(DomainError):
    def __init__(self, row: Row, problem: str) -> None:
        reason = f"Row {row.number}: {problem} Nothing was imported."
        super().__init__("invalid_results", reason, field="file")


@atomic
def import_batch_results(*, batch: PayoutBatch, file: IO[bytes]) -> ImportSummary:
    """Apply every result in `file`, or none. A result that is already recorded is skipped."""
    rows = read_table(
        file,
        required_columns=[REFERENCE_COLUMN, RESULT_COLUMN],
        optional_columns=[PAYOUT_REFERENCE_COLUMN, FAILURE_REASON_COLUMN],
    )
    payouts = lock_withdrawals(batch.withdrawals.all())
    payouts_by_reference = {to_match_key(payout.reference): payout for payout in payouts}
    results: dict[Withdrawal, Paid | Failed] = {}
    for row in rows:
        if not any(row.cells[column] for column in RESULT_COLUMNS):
            continue
        payout = payouts_by_reference.get(to_match_key(row.cells[REFERENCE_COLUMN]))
        if payout is None:
            raise RowError(row, f"“{row.cells[REFERENCE_COLUMN]}” isn’t a payout in {batch}.")
        result = _parse_result(row)
        if payout.state != PayoutState.EXPORTED:
            _check_matches_record(row, payout, result)
        elif results.setdefault(payout, result) != result:
            raise RowError(row, f"{payout} has another result in an earlier row.")

    settle_withdrawals(results)
    paid_count = sum(isinstance(result, Paid) for result in results.values())
    return ImportSummary(
        paid_count=paid_count,
        failed_count=len(results) - paid_count,
        open_count=sum(payout.state == PayoutState.EXPORTED for payout in payouts),
    )


def _parse_result(row: Row) -> Paid | Failed:
    match to_match_key(row.cells[RESULT_COLUMN]):
        case "paid":
            return Paid(_parse_payout_reference(row))
        case "failed":
            return Failed(_parse_failure_code(row))
        case _:
            raise RowError(row, f"Result must be paid or failed, not “{row.cells[RESULT_COLUMN]}”.")


def _parse_payout_reference(row: Row) -> str:
    text = row.cells[PAYOUT_REFERENCE_COLUMN]
    if not 0 < len(text) <= MAX_PAYOUT_REFERENCE_LENGTH:
        raise RowError(
            row,
            "A paid payout needs a payout reference or transaction hash of up to "
            f"{MAX_PAYOUT_REFERENCE_LENGTH} characters.",
        )
    is_long_number = (
        PAYOUT_REFERENCE_COLUMN in row.number_columns and len(text) > MAX_NUMBER_CELL_DIGITS
    )
    if is_long_number or SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise RowError(
            row, f"The spreadsheet rounded the payout reference to {text}. Enter it as text."
        )
    return text


def _parse_failure_code(row: Row) -> FailureCode:
    text = row.cells[FAILURE_REASON_COLUMN] or FailureCode.NOT_SENT
    for code in FailureCode:
        if to_match_key(text) in (to_match_key(code), to_match_key(code.label)):
            return code
    raise RowError(row, f"Failure reason must be one of {FAILURE_REASON_NAMES}, not “{text}”.")


def _check_matches_record(row: Row, payout: Withdrawal, result: Paid | Failed) -> None:
    if isinstance(result, Failed) != (payout.state == PayoutState.FAILED):
        raise RowError(row, f"{payout} is already marked as {payout.state}.")
    # The stored reference is empty after the erasure of the worker's data.
    if isinstance(result, Paid) and payout.payout_reference not in (result.payout_reference, ""):
        raise RowError(
            row, f"{payout} was already paid as {payout.payout_reference}. Was it paid twice?"
        )
