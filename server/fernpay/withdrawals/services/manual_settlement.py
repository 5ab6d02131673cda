"""Settlement by the operator. A payout that went to a provider needs its confirmation."""

from uuid import UUID

from django.db.transaction import atomic

from fernpay.core.errors import DomainError
from fernpay.withdrawals.choices import PayoutState, Provider
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.services.settlement import (
    complete_withdrawal,
    fail_withdrawal,
    lock_withdrawal,
    return_withdrawal,
)


@atomic
def mark_paid(
    *, withdrawal_id: UUID, payout_reference: str, provider_confirmation: str = ""
) -> Withdrawal:
    _record_confirmation(withdrawal_id, provider_confirmation)
    return complete_withdrawal(withdrawal_id=withdrawal_id, payout_reference=payout_reference)


@atomic
def mark_failed(
    *, withdrawal_id: UUID, failure_code: str, provider_confirmation: str = ""
) -> Withdrawal:
    _record_confirmation(withdrawal_id, provider_confirmation)
    return fail_withdrawal(withdrawal_id=withdrawal_id, failure_code=failure_code)


@atomic
def mark_returned(
    *, withdrawal_id: UUID, returned_cents: int, failure_code: str, provider_confirmation: str = ""
) -> Withdrawal:
    _record_confirmation(withdrawal_id, provider_confirmation)
    return return_withdrawal(
        withdrawal_id=withdrawal_id, returned_cents=returned_cents, failure_code=failure_code
    )


def was_sent_to_provider(withdrawal: Withdrawal) -> bool:
    return withdrawal.provider != Provider.OPERATOR and withdrawal.attempt_count > 0


def is_in_progress_at_provider(withdrawal: Withdrawal) -> bool:
    """Return whether the provider may still pay and is expected to report the outcome itself."""
    if withdrawal.state == PayoutState.SUBMITTED:
        return not withdrawal.review_reason
    return withdrawal.state == PayoutState.SUBMITTING


def _record_confirmation(withdrawal_id: UUID, provider_confirmation: str) -> None:
    withdrawal = lock_withdrawal(withdrawal_id)
    if not was_sent_to_provider(withdrawal):
        return
    provider_name = withdrawal.get_provider_display()
    if is_in_progress_at_provider(withdrawal):
        raise DomainError(
            "payout_in_progress",
            f"{provider_name} may still pay this, so it can’t be settled by hand yet.",
        )
    if not provider_confirmation:
        raise DomainError(
            "provider_confirmation_required",
            f"Enter {provider_name}’s confirmation of this outcome.",
            field="provider_confirmation",
        )
    withdrawal.provider_confirmation = provider_confirmation
    withdrawal.save(update_fields=["provider_confirmation"])
