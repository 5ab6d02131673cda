"""Asks a provider for a payout's status, until it is final and can no longer be returned."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db.transaction import atomic
from django.utils import timezone

from fernpay.notifications.services import notify
from fernpay.withdrawals.choices import PayoutState
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.notices import build_unclaimed_notice
from fernpay.withdrawals.providers.base import (
    Outcome,
    PayoutStatus,
    ProviderError,
    ProviderUnavailableError,
    translate_parse_errors,
)
from fernpay.withdrawals.providers.registry import get_provider
from fernpay.withdrawals.selectors import list_due_polls
from fernpay.withdrawals.services.provider_calls import (
    acquire_lease,
    get_call_interval,
    lock_if_leased,
    request_review,
    schedule_retry,
)
from fernpay.withdrawals.services.settlement import (
    complete_withdrawal,
    fail_withdrawal,
    return_withdrawal,
)

RETURN_WINDOW = timedelta(days=60)
RETURN_POLL_INTERVAL = timedelta(days=1)
# Longer than the 30 days for which PayPal holds an unclaimed payout.
MAX_TIME_IN_PROGRESS = timedelta(days=35)


def poll_payout(*, withdrawal_id: UUID) -> None:
    """Fetch and apply the status, if a poll is due."""
    leased = _start_poll(withdrawal_id)
    if leased is None:
        return
    try:
        with translate_parse_errors(leased):
            status = get_provider(leased.provider).fetch_status(leased)
    except (ProviderError, ProviderUnavailableError) as error:
        schedule_retry(leased, error)
    else:
        _apply_status(leased, status)


@atomic(durable=True)
def _start_poll(withdrawal_id: UUID) -> Withdrawal | None:
    withdrawal = acquire_lease(list_due_polls(), withdrawal_id)
    # Checked before the call, so that a payout whose polls always fail reaches the operator too.
    if withdrawal and _is_stalled(withdrawal) and not withdrawal.review_reason:
        request_review(
            withdrawal,
            f"{withdrawal.get_provider_display()} has not finished this payout in "
            f"{MAX_TIME_IN_PROGRESS.days} days.",
        )
    return withdrawal


@atomic
def _apply_status(leased: Withdrawal, status: PayoutStatus) -> None:
    withdrawal = lock_if_leased(leased)
    if withdrawal is None:
        return
    was_paid = status.outcome in (Outcome.PAID, Outcome.REFUNDED)
    if was_paid and withdrawal.state != PayoutState.PAID:
        withdrawal = complete_withdrawal(
            withdrawal_id=withdrawal.id, payout_reference=status.payout_reference
        )
    has_changed = status.provider_status != withdrawal.provider_status
    withdrawal.provider_status = status.provider_status
    withdrawal.next_call_at = _get_next_poll_time(withdrawal, status)
    withdrawal.save()

    match status.outcome:
        case Outcome.FAILED | Outcome.REFUNDED if withdrawal.state == PayoutState.PAID:
            _record_return(withdrawal, status)
        case Outcome.FAILED:
            fail_withdrawal(withdrawal_id=withdrawal.id, failure_code=status.failure_code)
        case Outcome.UNCLAIMED if has_changed:
            notify(build_unclaimed_notice(withdrawal))
        case _:
            _update_review(withdrawal, status)


def _get_next_poll_time(withdrawal: Withdrawal, status: PayoutStatus) -> datetime | None:
    now = timezone.now()
    paid_at = withdrawal.transaction.settled_at
    if paid_at is None:
        return now + get_call_interval(withdrawal)
    if status.outcome == Outcome.PAID and now - paid_at >= RETURN_WINDOW:
        return None
    return now + RETURN_POLL_INTERVAL


def _record_return(withdrawal: Withdrawal, status: PayoutStatus) -> None:
    if status.returned_cents is None:
        request_review(
            withdrawal,
            f"{withdrawal.get_provider_display()} reports that {withdrawal.reference} came back. "
            "Mark it as returned, with the USD received.",
        )
        return
    return_withdrawal(
        withdrawal_id=withdrawal.id,
        returned_cents=min(status.returned_cents, withdrawal.source_cents),
        failure_code=status.failure_code,
    )


def _update_review(withdrawal: Withdrawal, status: PayoutStatus) -> None:
    if status.outcome == Outcome.UNKNOWN:
        request_review(
            withdrawal,
            f"{withdrawal.get_provider_display()} reports an unknown status: "
            f"{status.provider_status}.",
        )
    elif withdrawal.review_reason and not _is_stalled(withdrawal):
        withdrawal.review_reason = ""
        withdrawal.save(update_fields=["review_reason"])


def _is_stalled(withdrawal: Withdrawal) -> bool:
    if withdrawal.state == PayoutState.SUBMITTED and withdrawal.first_attempt_at:
        return timezone.now() - withdrawal.first_attempt_at > MAX_TIME_IN_PROGRESS
    return withdrawal.state == PayoutState.UNCONFIRMED
