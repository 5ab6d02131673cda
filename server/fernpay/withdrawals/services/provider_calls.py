"""What submission and polling share: leases, retries and escalation to the operator."""

import logging
from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.db.transaction import atomic
from django.utils import timezone

from fernpay.notifications.services import alert_operator
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.providers.base import ProviderError, ProviderUnavailableError
from fernpay.withdrawals.services.settlement import lock_withdrawal

logger = logging.getLogger(__name__)

# Longer than all of one attempt's HTTP timeouts. After it, another task resumes the payout.
LEASE_DURATION = timedelta(minutes=5)
MIN_CALL_INTERVAL = timedelta(minutes=1)
MAX_CALL_INTERVAL = timedelta(hours=1)
MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60


def get_call_interval(withdrawal: Withdrawal) -> timedelta:
    """Return half of the withdrawal's age, within limits, which backs off exponentially."""
    age = timezone.now() - withdrawal.created_at
    return min(max(age / 2, MIN_CALL_INTERVAL), MAX_CALL_INTERVAL)


def acquire_lease(due_withdrawals: QuerySet[Withdrawal], withdrawal_id: UUID) -> Withdrawal | None:
    """Return the withdrawal if it is still due, and stop other tasks from calling its provider."""
    locked_rows = due_withdrawals.select_for_update(of=["self"], no_key=True)
    withdrawal = locked_rows.filter(id=withdrawal_id).first()
    if withdrawal:
        withdrawal.next_call_at = timezone.now() + LEASE_DURATION
        withdrawal.save(update_fields=["next_call_at"])
    return withdrawal


def lock_if_leased(leased: Withdrawal) -> Withdrawal | None:
    """Lock the current row, or return None if another task or the operator has taken it over."""
    withdrawal = lock_withdrawal(leased.id)
    is_unchanged = (withdrawal.state, withdrawal.next_call_at) == (
        leased.state,
        leased.next_call_at,
    )
    return withdrawal if is_unchanged else None


@atomic
def schedule_retry(leased: Withdrawal, error: ProviderError | ProviderUnavailableError) -> None:
    logger.warning("Call to %s for %s failed: %s", leased.provider, leased.reference, error)
    withdrawal = lock_if_leased(leased)
    if withdrawal is None:
        return
    delay = get_call_interval(withdrawal)
    if isinstance(error, ProviderUnavailableError):
        retry_after_seconds = min(error.retry_after_seconds, MAX_RETRY_AFTER_SECONDS)
        delay = max(delay, timedelta(seconds=retry_after_seconds))
    else:
        request_review(withdrawal, str(error))
    withdrawal.next_call_at = timezone.now() + delay
    withdrawal.save()


def request_review(withdrawal: Withdrawal, reason: str) -> None:
    """Flag the locked `withdrawal`. A cause that affects many payouts sends one alert."""
    if not Withdrawal.objects.filter(review_reason=reason).exists():
        alert_operator(
            subject=f"Payout {withdrawal.reference} needs attention",
            body=f"{reason} Payouts lists every affected payout under Needs attention.",
        )
    withdrawal.review_reason = reason
    withdrawal.save(update_fields=["review_reason"])
