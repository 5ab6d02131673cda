"""Sends a payout to its provider. Each step commits, so a killed process resumes from the last."""

import logging
from datetime import timedelta
from functools import partial
from uuid import UUID

from django.db.transaction import atomic
from django.utils import timezone

from fernpay.withdrawals.choices import FailureCode, PayoutState, Provider
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.providers.base import (
    PayoutRejectedError,
    ProviderError,
    ProviderUnavailableError,
    UnsupportedRouteError,
    translate_parse_errors,
)
from fernpay.withdrawals.providers.registry import get_provider
from fernpay.withdrawals.selectors import list_due_submissions
from fernpay.withdrawals.services.provider_calls import (
    acquire_lease,
    lock_if_leased,
    request_review,
    schedule_retry,
)
from fernpay.withdrawals.services.settlement import fail_withdrawal

logger = logging.getLogger(__name__)

# Well within the 30 days for which PayPal remembers an idempotency key.
RESUBMISSION_WINDOW = timedelta(days=3)


def submit_payout(*, withdrawal_id: UUID) -> None:
    """Make one attempt, if one is due."""
    leased = _start_attempt(withdrawal_id)
    if leased is None:
        return
    try:
        with translate_parse_errors(leased):
            get_provider(leased.provider).submit_payout(leased, partial(_save_payout_id, leased))
    except (ProviderError, ProviderUnavailableError) as error:
        schedule_retry(leased, error)
    except UnsupportedRouteError as error:
        _move_to_operator_queue(leased, str(error))
    except PayoutRejectedError as error:
        logger.warning("Payout %s was rejected: %s", leased.reference, error)
        _record_rejection(leased)
    else:
        _record_acceptance(leased)


# durable=True raises inside another transaction, which would stay open during the HTTP calls.
@atomic(durable=True)
def _start_attempt(withdrawal_id: UUID) -> Withdrawal | None:
    withdrawal = acquire_lease(list_due_submissions(), withdrawal_id)
    if withdrawal is None:
        return None
    withdrawal.first_attempt_at = withdrawal.first_attempt_at or timezone.now()
    if timezone.now() - withdrawal.first_attempt_at > RESUBMISSION_WINDOW:
        _stop_resubmission(withdrawal)
        return None
    withdrawal.state = PayoutState.SUBMITTING
    withdrawal.attempt_count += 1
    withdrawal.save()
    return withdrawal


def _stop_resubmission(withdrawal: Withdrawal) -> None:
    withdrawal.state = PayoutState.UNCONFIRMED
    withdrawal.next_call_at = timezone.now() if withdrawal.provider_payout_id else None
    withdrawal.save()
    request_review(
        withdrawal,
        f"{withdrawal.get_provider_display()} has not confirmed this payout in "
        f"{RESUBMISSION_WINDOW.days} days, so it is no longer resent. Ask them what happened.",
    )


@atomic
def _save_payout_id(leased: Withdrawal, payout_id: str) -> None:
    withdrawal = lock_if_leased(leased)
    if withdrawal is None:
        raise ProviderUnavailableError("the lease expired before the provider answered")
    withdrawal.provider_payout_id = payout_id
    withdrawal.save(update_fields=["provider_payout_id"])


@atomic
def _record_acceptance(leased: Withdrawal) -> None:
    if withdrawal := lock_if_leased(leased):
        withdrawal.state = PayoutState.SUBMITTED
        withdrawal.review_reason = ""
        withdrawal.next_call_at = timezone.now()
        withdrawal.save()


@atomic
def _record_rejection(leased: Withdrawal) -> None:
    if lock_if_leased(leased):
        fail_withdrawal(withdrawal_id=leased.id, failure_code=FailureCode.NOT_SENT)


@atomic
def _move_to_operator_queue(leased: Withdrawal, reason: str) -> None:
    if withdrawal := lock_if_leased(leased):
        withdrawal.provider = Provider.OPERATOR
        withdrawal.reroute_reason = reason
        withdrawal.state = PayoutState.QUEUED
        withdrawal.review_reason = ""
        withdrawal.next_call_at = None
        withdrawal.save()
