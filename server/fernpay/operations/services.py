from django.db import transaction

from fernpay.core.errors import DomainError
from fernpay.notifications.models import Category, Notification, Resource
from fernpay.notifications.services import notify
from fernpay.users.models import DeletionStatus, User
from fernpay.users.services import lock_user, set_suspension


@transaction.atomic
def suspend_worker(*, user: User, reason: str) -> None:
    if lock_user(user).deletion_status == DeletionStatus.DONE:
        raise DomainError("worker_deleted", "This worker’s data has been deleted.")
    set_suspension(user=user, reason=reason)
    body = f"You still receive pay, and your balance stays yours. The reason: {reason}"
    _notify_worker(user, title="Withdrawals and card payments are paused", body=body)


@transaction.atomic
def lift_suspension(*, user: User) -> None:
    set_suspension(user=user, reason="")
    body = "You can withdraw and pay by card again."
    _notify_worker(user, title="Your account is no longer paused", body=body)


def _notify_worker(user: User, *, title: str, body: str) -> None:
    notify(
        Notification(
            user_id=user.id,
            category=Category.SECURITY,
            title=title,
            body=body,
            link="home",
            resources=[Resource.SESSION, Resource.WALLET],
        )
    )
