"""Stand-in for the mail server."""

from collections.abc import Sequence
from mailbox import Maildir

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend


def open_mailbox() -> Maildir:
    settings.DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
    return Maildir(settings.DATA_DIRECTORY / "mail")


class MaildirBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        mailbox = open_mailbox()
        for email_message in email_messages:
            mailbox.add(email_message.message().as_bytes())
        return len(email_messages)
