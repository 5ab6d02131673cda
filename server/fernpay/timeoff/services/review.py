"""The employer admin's decisions.

`submitted_at` identifies the version that the reviewer saw. A decision on a request that has been
edited since is refused.
"""

from datetime import datetime

from django.db import transaction
from django.utils import timezone

from fernpay.core.errors import DomainError
from fernpay.notifications.models import Category, Notification, Resource
from fernpay.notifications.services import notify
from fernpay.timeoff.models import TimeOffRequest, TimeOffStatus
from fernpay.timeoff.services.locks import lock_time_off
from fernpay.users.models import StaffUser

NOTIFICATION_TITLES = {
    TimeOffStatus.APPROVED: "Time off approved",
    TimeOffStatus.REJECTED: "Time off rejected",
    TimeOffStatus.CANCELLED: "Time off revoked",
}


@transaction.atomic
def approve_time_off(
    *, time_off: TimeOffRequest, submitted_at: datetime, reviewer: StaffUser, note: str = ""
) -> TimeOffRequest:
    time_off = _lock_pending_request(time_off, submitted_at)
    return _record_review(time_off, TimeOffStatus.APPROVED, reviewer, note)


@transaction.atomic
def reject_time_off(
    *, time_off: TimeOffRequest, submitted_at: datetime, reviewer: StaffUser, note: str
) -> TimeOffRequest:
    if not note.strip():
        raise DomainError("note_required", "Say why you are rejecting it.", field="note")
    time_off = _lock_pending_request(time_off, submitted_at)
    return _record_review(time_off, TimeOffStatus.REJECTED, reviewer, note)


@transaction.atomic
def revoke_time_off(*, time_off: TimeOffRequest, reviewer: StaffUser, note: str) -> TimeOffRequest:
    """Cancel approved leave, which restores its days."""
    if not note.strip():
        raise DomainError("note_required", "Say why you are revoking it.", field="note")
    time_off = lock_time_off(time_off)
    if time_off.status != TimeOffStatus.APPROVED:
        raise DomainError("time_off_not_approved", "Only approved leave can be revoked.")
    return _record_review(time_off, TimeOffStatus.CANCELLED, reviewer, note)


def _lock_pending_request(time_off: TimeOffRequest, submitted_at: datetime) -> TimeOffRequest:
    time_off = lock_time_off(time_off)
    if time_off.status != TimeOffStatus.PENDING:
        raise DomainError(
            "time_off_not_pending", f"This request has already been {time_off.status}."
        )
    if time_off.submitted_at != submitted_at:
        raise DomainError(
            "time_off_changed", "This request changed after you opened it. Check it again."
        )
    return time_off


def _record_review(
    time_off: TimeOffRequest, status: TimeOffStatus, reviewer: StaffUser, note: str
) -> TimeOffRequest:
    time_off.status = status
    time_off.reviewer = reviewer
    time_off.reviewer_note = note
    time_off.reviewed_at = timezone.now()
    time_off.save()
    if time_off.contract.user_id:
        notify(
            Notification(
                user_id=time_off.contract.user_id,
                category=Category.REVIEWS,
                title=NOTIFICATION_TITLES[status],
                body=f"{time_off}: “{note}”" if note else f"{time_off}.",
                link=f"time-off/{time_off.id}",
                resources=[Resource.TIMEOFF],
            )
        )
    return time_off
