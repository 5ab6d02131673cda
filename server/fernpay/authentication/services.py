from http import HTTPStatus

from django.db import transaction

from fernpay.authentication.google import GoogleIdentity
from fernpay.contracts.services.linking import confirm_email
from fernpay.core.errors import DomainError
from fernpay.ledger.accounts import create_wallet
from fernpay.notifications.models import Category, Notification, Resource
from fernpay.notifications.services import notify
from fernpay.users.models import DeletionStatus, DeviceSession, User
from fernpay.users.sessions import SessionCredentials, create_session, revoke_sessions


@transaction.atomic
def sign_in(
    *, identity: GoogleIdentity, device_name: str = "", country: str = "", time_zone: str = ""
) -> SessionCredentials:
    """Create a session, and on the first sign-in also the worker and their wallet."""
    user, is_new = User.objects.select_for_update(no_key=True).get_or_create(
        google_subject=identity.subject,
        defaults={"email": identity.email, "full_name": identity.full_name, "country": country},
    )
    if user.deletion_status == DeletionStatus.PROCESSING:
        raise DomainError(
            "deletion_in_progress",
            "Your data is being deleted. You can start again once that is done.",
            status=HTTPStatus.FORBIDDEN,
        )
    if is_new:
        create_wallet(user=user)
    else:
        _notify_of_sign_in(user, device_name)

    if user.email != identity.email:
        user.email = identity.email
        user.is_email_confirmed = False
    user.time_zone = time_zone or user.time_zone
    user.save(update_fields=["email", "is_email_confirmed", "time_zone"])
    if identity.is_email_authoritative:
        confirm_email(user=user)
    return create_session(user=user, device_name=device_name)


def sign_out(*, session: DeviceSession) -> None:
    revoke_sessions(sessions=DeviceSession.objects.filter(id=session.id))


def _notify_of_sign_in(user: User, device_name: str) -> None:
    notify(
        Notification(
            user=user,
            category=Category.SECURITY,
            title="New sign-in",
            body=f"Your account was opened on {device_name or 'a new device'}. "
            "If this wasn’t you, sign that device out in Settings.",
            link="settings/devices",
            resources=[Resource.SESSION],
        )
    )
