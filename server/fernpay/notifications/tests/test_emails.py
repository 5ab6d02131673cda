from datetime import timedelta
from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected

import pytest
from django.core.mail.backends.locmem import EmailBackend
from django.db import transaction

from fernpay.core.tests.concurrency import run_concurrently
from fernpay.notifications.models import Category, Notification
from fernpay.notifications.outbox import MIN_RETRY_DELAY
from fernpay.notifications.preferences import update_preference
from fernpay.notifications.services import alert_operator, notify
from fernpay.notifications.tasks import deliver_pending_notifications, send_emails
from fernpay.notifications.tests.factories import build_notification, create_notification
from fernpay.users.tests.factories import UserFactory


class FakeMailServer:
    def __init__(self):
        self.errors_by_recipient = {}
        self.attempt_count = 0

    def refuse_recipient(self, address, smtp_code):
        self.errors_by_recipient[address] = SMTPRecipientsRefused({address: (smtp_code, b"No")})


@pytest.fixture
def mail_server(monkeypatch):
    server = FakeMailServer()
    store_messages = EmailBackend.send_messages

    def send_messages(backend, messages):
        server.attempt_count += 1
        if error := server.errors_by_recipient.get(messages[0].to[0]):
            raise error
        return store_messages(backend, messages)

    monkeypatch.setattr(EmailBackend, "send_messages", send_messages)
    return server


def test_notify_sends_text_and_html_after_commit(
    worker, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        create_notification(worker, body="A & B paid you.")

    [message] = mailoutbox
    assert (message.to, message.subject) == ([worker.email], "You’ve been paid")
    assert "A & B paid you." in message.body
    assert "A &amp; B paid you." in message.alternatives[0].content


def test_rollback_sends_nothing(worker, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True), transaction.atomic():
        create_notification(worker)
        transaction.set_rollback(True)
    deliver_pending_notifications()

    assert mailoutbox == []


def test_new_notification_bypasses_backlog(worker, mailoutbox, django_capture_on_commit_callbacks):
    create_notification(worker, title="Backlog")

    with django_capture_on_commit_callbacks(execute=True):
        create_notification(worker, title="New sign-in")

    assert [message.subject for message in mailoutbox] == ["New sign-in"]


def test_delivered_message_is_not_repeated(worker, mailoutbox, advance_clock):
    create_notification(worker)
    deliver_pending_notifications()

    advance_clock(timedelta(days=1))
    deliver_pending_notifications()

    assert len(mailoutbox) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_tasks_send_each_message_once(worker, mailoutbox):
    Notification.objects.bulk_create(
        build_notification(worker, email_due_at=worker.created_at) for _ in range(250)
    )

    run_concurrently([send_emails] * 3)

    assert len(mailoutbox) == 250


def test_query_count_depends_on_batches_only(db, django_assert_max_num_queries, mailoutbox):
    notify(*map(build_notification, UserFactory.create_batch(100)))

    with django_assert_max_num_queries(9):
        send_emails()

    assert len(mailoutbox) == 100


def test_disconnect_within_batch_resends_only_unsent_messages(
    db, mail_server, mailoutbox, advance_clock
):
    users = UserFactory.create_batch(3)
    for user in users:
        create_notification(user)
    mail_server.errors_by_recipient[users[1].email] = SMTPServerDisconnected()
    deliver_pending_notifications()

    mail_server.errors_by_recipient.clear()
    advance_clock(MIN_RETRY_DELAY)
    deliver_pending_notifications()

    assert sorted(message.to for message in mailoutbox) == sorted([user.email] for user in users)


def test_refused_recipient_does_not_block_batch(worker, mail_server, mailoutbox):
    refused_user = UserFactory()
    mail_server.refuse_recipient(refused_user.email, 450)
    create_notification(refused_user)
    create_notification(worker)

    deliver_pending_notifications()

    assert [message.to for message in mailoutbox] == [[worker.email]]


@pytest.mark.parametrize(("smtp_code", "expected_attempt_count"), [(550, 1), (450, 6)])
def test_retries_of_refused_recipient_end(
    worker, mail_server, advance_clock, smtp_code, expected_attempt_count
):
    mail_server.refuse_recipient(worker.email, smtp_code)
    create_notification(worker)

    for delay_hours in [0, 1, 4, 16, 64, 256, 1024, 4096]:
        advance_clock(timedelta(hours=delay_hours))
        send_emails()

    assert mail_server.attempt_count == expected_attempt_count


def test_retry_waits_for_backoff(worker, mail_server):
    mail_server.refuse_recipient(worker.email, 450)
    create_notification(worker)

    send_emails()
    send_emails()

    assert mail_server.attempt_count == 1


def test_disabled_category_is_not_mailed(worker, mailoutbox):
    update_preference(user=worker, category=Category.PAY, is_email_enabled=False)
    create_notification(worker, category=Category.PAY)

    deliver_pending_notifications()

    assert mailoutbox == []


@pytest.mark.parametrize(
    ("category", "expected_count"), [(Category.PAY, 0), (Category.SECURITY, 1)]
)
def test_unconfirmed_address_gets_only_security_mail(db, mailoutbox, category, expected_count):
    create_notification(UserFactory(is_email_confirmed=False), category=category)

    deliver_pending_notifications()

    assert len(mailoutbox) == expected_count


def test_alert_operator_sends_mail_after_commit(
    db, settings, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        alert_operator(subject="Ledger check FAILED", body="Account 7 differs.")

    [message] = mailoutbox
    assert (message.to, message.subject) == ([settings.OPERATOR_EMAIL], "Ledger check FAILED")


def test_operator_alert_is_sent_after_outage(db, settings, mail_server, mailoutbox, advance_clock):
    mail_server.errors_by_recipient[settings.OPERATOR_EMAIL] = ConnectionRefusedError()
    alert_operator(subject="Ledger check FAILED", body="Account 7 differs.")
    deliver_pending_notifications()

    mail_server.errors_by_recipient.clear()
    advance_clock(MIN_RETRY_DELAY)
    deliver_pending_notifications()

    assert len(mailoutbox) == 1
