from typing import Any

from allauth.account.adapter import DefaultAccountAdapter
from allauth.mfa.adapter import DefaultMFAAdapter
from allauth.mfa.utils import is_mfa_enabled
from django.core.mail import EmailMessage
from django.http import HttpRequest

from fernpay.authentication.staff.second_factor import get_console_url, has_recent_second_factor
from fernpay.core.encryption import get_cipher
from fernpay.core.mail import build_email
from fernpay.users.models import StaffUser


class AccountAdapter(DefaultAccountAdapter):
    error_messages = DefaultAccountAdapter.error_messages | {
        "email_password_mismatch": "That email and password don’t match.",
        "too_many_login_attempts": "Too many wrong attempts. Try again in 15 minutes.",
    }

    def get_login_redirect_url(self, request: HttpRequest) -> str:
        return get_console_url(request)

    def get_password_change_redirect_url(self, request: HttpRequest) -> str:
        return get_console_url(request)

    def is_reauthentication_required(self, **kwargs: Any) -> bool:
        """Skip the password prompt during enrollment and just after a correct code."""
        return is_mfa_enabled(self.request.user) and not has_recent_second_factor(self.request)

    def render_mail(self, template_prefix: str, email: str, *args: Any) -> EmailMessage:
        message = super().render_mail(template_prefix, email, *args)
        return build_email(to=email, subject=message.subject.capitalize(), body=message.body)

    def send_password_reset_mail(
        self, user: StaffUser, email: str, context: dict[str, Any]
    ) -> None:
        build_email(
            to=user.email,
            subject="Reset your Fernpay password",
            body="If you didn’t ask for this, ignore this email. Your password stays the same.",
            action_label="Choose a new password",
            action_url=context["password_reset_url"],
        ).send()


class MFAAdapter(DefaultMFAAdapter):
    def encrypt(self, text: str) -> str:
        return get_cipher().encrypt(text.encode()).decode()

    def decrypt(self, encrypted_text: str) -> str:
        return get_cipher().decrypt(encrypted_text).decode()
