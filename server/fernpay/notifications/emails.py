import logging
from collections.abc import Iterator, Sequence
from smtplib import SMTPDataError, SMTPRecipientsRefused
from typing import TypeVar

from django.conf import settings
from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.base import BaseEmailBackend

from fernpay.core.mail import build_email
from fernpay.notifications.models import (
    Category,
    Notification,
    NotificationPreference,
    OperatorAlert,
)
from fernpay.notifications.preferences import pair_with_preferences

logger = logging.getLogger(__name__)

RowT = TypeVar("RowT")

MIN_PERMANENT_SMTP_CODE = 500


def email_notifications(notifications: Sequence[Notification]) -> Iterator[Notification]:
    """Mail `notifications` and yield each one that needs no further attempt."""
    messages: dict[Notification, EmailMessage] = {}
    for notification, preference in pair_with_preferences(notifications):
        if _should_email(notification, preference):
            messages[notification] = build_email(
                to=notification.user.email, subject=notification.title, body=notification.body
            )
        else:
            yield notification
    yield from _send_messages(messages)


def email_operator_alerts(alerts: Sequence[OperatorAlert]) -> Iterator[OperatorAlert]:
    """Mail `alerts` and yield each one that needs no further attempt."""
    return _send_messages({alert: _build_alert_email(alert) for alert in alerts})


def _should_email(notification: Notification, preference: NotificationPreference) -> bool:
    if notification.category == Category.SECURITY:
        return True
    # An unconfirmed address may be someone else's, who must not learn about the worker's money.
    return preference.is_email_enabled and notification.user.is_email_confirmed


def _build_alert_email(alert: OperatorAlert) -> EmailMessage:
    return build_email(
        to=settings.OPERATOR_EMAIL,
        subject=alert.subject,
        body=alert.body,
        action_label="Open the operator console",
        action_url=f"{settings.PUBLIC_URL}/operations/",
    )


def _send_messages(messages: dict[RowT, EmailMessage]) -> Iterator[RowT]:
    if not messages:
        return
    with get_connection() as connection:
        for row, message in messages.items():
            if send_message(connection, message):
                yield row


def send_message(connection: BaseEmailBackend, message: EmailMessage) -> bool:
    """Return False if the server deferred `message`. One refusal must not stop the batch."""
    try:
        connection.send_messages([message])
    except SMTPRecipientsRefused as error:
        [(smtp_code, _)] = error.recipients.values()
    except SMTPDataError as error:
        smtp_code = error.smtp_code
    except ValueError:
        logger.warning("Dropped a message because its recipient address is malformed")
        return True
    else:
        return True
    logger.warning("The mail server refused a message with smtp_code %d", smtp_code)
    return smtp_code >= MIN_PERMANENT_SMTP_CODE
