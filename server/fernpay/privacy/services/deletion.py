"""The states of a deletion request. The worker's row lock serializes every change of state."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from fernpay.core.background import process_each
from fernpay.core.dates import format_date
from fernpay.core.errors import DomainError
from fernpay.core.mail import build_email
from fernpay.ledger.accounts import close_wallet
from fernpay.notifications.models import Category, Notification, Resource
from fernpay.notifications.services import notify
from fernpay.privacy.models import DeletionRequest, RequestStatus
from fernpay.privacy.selectors import find_open_request, list_blockers
from fernpay.privacy.services.erasure import erase_worker_data
from fernpay.users.models import DeletionStatus, User
from fernpay.users.services import lock_user
from fernpay.users.sessions import revoke_sessions

CANCELLATION_PERIOD = timedelta(days=7)
OPEN_STATUSES = (RequestStatus.REQUESTED, RequestStatus.PROCESSING)
USER_STATUSES = {
    RequestStatus.REQUESTED: DeletionStatus.REQUESTED,
    RequestStatus.PROCESSING: DeletionStatus.PROCESSING,
    RequestStatus.DONE: DeletionStatus.DONE,
    RequestStatus.CANCELLED: DeletionStatus.NONE,
    RequestStatus.LAPSED: DeletionStatus.NONE,
}


@transaction.atomic
def request_deletion(*, user: User) -> User:
    """File a request, unless one is open, and return the updated worker."""
    user = lock_user(user)
    if user.deletion_status != DeletionStatus.NONE:
        return user
    if blockers := list_blockers(user=user):
        raise DomainError("deletion_blocked", " ".join(blocker.reason for blocker in blockers))
    request = DeletionRequest(user=user, due_at=timezone.now() + CANCELLATION_PERIOD)
    _save_status(request, RequestStatus.REQUESTED)
    due_date = timezone.localdate(request.due_at, ZoneInfo(user.time_zone))
    _notify_worker(
        user,
        title=f"Your data will be deleted on {format_date(due_date)}",
        body="Until then you can cancel the request in the app.",
    )
    return user


@transaction.atomic
def cancel_deletion(*, user: User) -> User:
    """Cancel the open request, if there is one, and return the updated worker."""
    user = lock_user(user)
    request = find_open_request(user=user)
    if request is None:
        return user
    if request.status != RequestStatus.REQUESTED:
        raise DomainError("deletion_in_progress", "The deletion has started and can’t be stopped.")
    _save_status(request, RequestStatus.CANCELLED)
    _notify_worker(user, title="Your deletion request was cancelled", body="Nothing was deleted.")
    return user


def advance_due_requests() -> None:
    """Take each due request one step: to `processing`, or from there to `done`.

    Erasure waits for the next run, so that API calls in flight at sign-out cannot write after it.
    """
    due_requests = DeletionRequest.objects.filter(closed_at=None, due_at__lte=timezone.now())
    process_each(due_requests.select_related("user"), _advance_request)


@transaction.atomic
def _advance_request(due_request: DeletionRequest) -> None:
    request = lock_user(due_request.user).deletion_requests.get(id=due_request.id)
    if request.status != due_request.status:
        return
    if request.status == RequestStatus.REQUESTED:
        _start_processing(request)
    else:
        _finish_processing(request)


def _start_processing(request: DeletionRequest) -> None:
    user = request.user
    try:
        close_wallet(user=user)
    except DomainError:
        _save_status(request, RequestStatus.LAPSED)
        _notify_worker(
            user,
            title="We haven’t deleted your data",
            body="Money arrived after you asked. Withdraw it, then ask again.",
        )
        return
    _save_status(request, RequestStatus.PROCESSING)
    revoke_sessions(sessions=user.sessions.all())


def _finish_processing(request: DeletionRequest) -> None:
    confirmation = build_email(
        to=request.user.email,
        subject="Your Fernpay data has been deleted",
        body="Your account is closed and your personal data is erased. Employers keep their "
        "contracts, payslips and reimbursed expenses. We keep a record of payments without "
        "your personal details.",
    )
    erase_worker_data(user=request.user)
    _save_status(request, RequestStatus.DONE)
    transaction.on_commit(confirmation.send, robust=True)


def _save_status(request: DeletionRequest, status: RequestStatus) -> None:
    request.status = status
    request.closed_at = None if status in OPEN_STATUSES else timezone.now()
    request.save()
    request.user.deletion_status = USER_STATUSES[status]
    request.user.save(update_fields=["deletion_status"])


def _notify_worker(user: User, *, title: str, body: str) -> None:
    notify(
        Notification(
            user_id=user.id,
            category=Category.SECURITY,
            title=title,
            body=body,
            link="settings/delete",
            resources=[Resource.SESSION, Resource.WALLET],
        )
    )
