"""Delivery tasks. `due_at` selects the rows of one `notify` call, which bypass any backlog."""

from datetime import datetime

from celery import shared_task

from fernpay.notifications.emails import email_notifications, email_operator_alerts
from fernpay.notifications.live import remove_stale_connections
from fernpay.notifications.models import Notification, OperatorAlert
from fernpay.notifications.outbox import deliver_rows
from fernpay.notifications.pushes import (
    process_receipts,
    push_notifications,
    remove_expired_push_tokens,
)


@shared_task
def send_pushes(due_at: datetime | None = None) -> None:
    rows = Notification.objects.all()
    deliver_rows(rows, due_field="push_due_at", send_batch=push_notifications, due_at=due_at)


@shared_task
def send_emails(due_at: datetime | None = None) -> None:
    rows = Notification.objects.select_related("user")
    deliver_rows(rows, due_field="email_due_at", send_batch=email_notifications, due_at=due_at)


@shared_task
def send_operator_alerts() -> None:
    rows = OperatorAlert.objects.all()
    deliver_rows(rows, due_field="email_due_at", send_batch=email_operator_alerts)


@shared_task
def deliver_pending_notifications() -> None:
    """Deliver what a lost task, a failed attempt or a time limit left pending."""
    send_operator_alerts.delay()
    send_pushes.delay()
    send_emails.delay()
    remove_stale_connections()


@shared_task
def check_push_receipts() -> None:
    remove_expired_push_tokens()
    process_receipts()
