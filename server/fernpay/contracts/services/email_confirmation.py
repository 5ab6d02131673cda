"""Proof of an address that Google is not authoritative for.

A token counts only when the account that requested it presents it. Opening the link therefore
confirms nothing: not for a mail scanner, and not for the owner of the mailbox when someone else
has signed in with their address.
"""

from datetime import timedelta
from urllib.parse import urlencode

from django.conf import settings
from django.core.signing import BadSignature, SignatureExpired, TimestampSigner
from django.urls import reverse

from fernpay.contracts.services.linking import confirm_email
from fernpay.core.errors import DomainError
from fernpay.core.mail import build_email
from fernpay.users.models import User

TOKEN_TTL = timedelta(hours=1)


def create_confirmation_token(*, user: User) -> str:
    return _get_signer(user).sign("confirm")


def send_confirmation_link(*, user: User) -> None:
    if user.is_email_confirmed:
        raise DomainError("email_confirmed", "Your email address is already confirmed.")
    query = urlencode({"token": create_confirmation_token(user=user)})
    build_email(
        to=user.email,
        subject="Confirm your email address",
        body="Open this link on the phone where you signed in to Fernpay. It works for one hour."
        "\n\nDon’t share it: it gives access to the contracts and pay sent to this address. "
        "If you didn’t ask for it, you can ignore this email.",
        action_label="Confirm my address",
        action_url=f"{settings.PUBLIC_URL}{reverse('confirm_email')}?{query}",
    ).send()


def redeem_confirmation_token(*, user: User, token: str) -> None:
    try:
        _get_signer(user).unsign(token, max_age=TOKEN_TTL)
    except SignatureExpired as error:
        raise DomainError("link_expired", "This link has expired. Ask for a new one.") from error
    except BadSignature as error:
        raise DomainError(
            "link_invalid", "This link wasn’t sent for the account you’re signed in to."
        ) from error
    confirm_email(user=user)


def _get_signer(user: User) -> TimestampSigner:
    return TimestampSigner(salt=f"email-confirmation:{user.id}:{user.email}")
