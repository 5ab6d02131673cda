from allauth.account.forms import default_token_generator
from allauth.account.utils import user_pk_to_url_str
from allauth.mfa.models import Authenticator
from django.conf import settings
from django.db import transaction
from django.urls import reverse

from fernpay.contracts.models import Employer
from fernpay.contracts.services.employers import add_employer_admin
from fernpay.core.errors import DomainError
from fernpay.core.mail import build_email
from fernpay.users.models import StaffUser


@transaction.atomic
def invite_employer_admin(*, employer: Employer, email: str, full_name: str) -> StaffUser:
    staff_user = add_employer_admin(employer=employer, email=email, full_name=full_name)
    reset_access(staff_user=staff_user)
    return staff_user


@transaction.atomic
def invite_operator(*, email: str, full_name: str) -> StaffUser:
    staff_user, is_new = StaffUser.objects.get_or_create(
        email=email.lower(), defaults={"full_name": full_name, "is_operator": True}
    )
    if not is_new:
        raise DomainError("admin_exists", "This address already has a login.", field="email")
    reset_access(staff_user=staff_user)
    return staff_user


@transaction.atomic
def reset_access(*, staff_user: StaffUser) -> None:
    """Discard the credentials of `staff_user` and mail a link with which to set new ones."""
    _discard_credentials(staff_user, is_active=True)
    purpose = (
        "to operate Fernpay"
        if staff_user.is_operator
        else f"to manage contracts and payroll for {staff_user.membership.employer}"
    )
    message = build_email(
        to=staff_user.email,
        subject="Set up your Fernpay sign-in",
        body=f"You have been invited {purpose}.\n\n"
        "Choose a password, then connect an authenticator app. The link works once, for 3 days.",
        action_label="Set up sign-in",
        action_url=build_invitation_url(staff_user=staff_user),
    )
    transaction.on_commit(message.send, robust=True)


@transaction.atomic
def remove_access(*, staff_user: StaffUser) -> None:
    _discard_credentials(staff_user, is_active=False)


def build_invitation_url(*, staff_user: StaffUser) -> str:
    arguments = [user_pk_to_url_str(staff_user), default_token_generator.make_token(staff_user)]
    return f"{settings.PUBLIC_URL}{reverse('account_reset_password_from_key', args=arguments)}"


def _discard_credentials(staff_user: StaffUser, *, is_active: bool) -> None:
    # A new password hash also invalidates every session and every earlier link.
    staff_user.set_unusable_password()
    staff_user.is_active = is_active
    staff_user.save(update_fields=["password", "is_active"])
    Authenticator.objects.filter(user=staff_user).delete()
