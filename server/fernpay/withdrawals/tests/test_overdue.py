from datetime import UTC, datetime

import pytest
import time_machine

from fernpay.ledger.tests.factories import create_worker
from fernpay.notifications.models import Notification
from fernpay.withdrawals.serializers import WithdrawalSerializer
from fernpay.withdrawals.tasks import notify_overdue_withdrawals
from fernpay.withdrawals.tests.factories import pay_payout, withdraw_funds

LAST_HOUR_OF_EXPECTED_DAY = datetime(2027, 3, 3, 7, tzinfo=UTC)
FIRST_HOUR_OVERDUE = datetime(2027, 3, 3, 8, tzinfo=UTC)


@pytest.fixture
def withdrawal(db):
    """Expected on 2 March 2027 in Los Angeles."""
    with time_machine.travel(datetime(2027, 3, 1, 20, tzinfo=UTC)):
        return withdraw_funds(create_worker(balance_cents=10_000, time_zone="America/Los_Angeles"))


def send_notices_at(time):
    with time_machine.travel(time):
        notify_overdue_withdrawals()
    return list(Notification.objects.filter(title__contains="taking longer"))


def test_notice_has_reference_and_support_address(withdrawal, settings):
    [notice] = send_notices_at(FIRST_HOUR_OVERDUE)

    assert f"email {settings.SUPPORT_EMAIL} and quote {withdrawal.reference}" in notice.body


def test_notice_is_sent_once(withdrawal):
    send_notices_at(FIRST_HOUR_OVERDUE)

    assert len(send_notices_at(FIRST_HOUR_OVERDUE)) == 1


def test_no_notice_until_workers_day_ends(withdrawal):
    assert send_notices_at(LAST_HOUR_OF_EXPECTED_DAY) == []


def test_no_notice_after_payment(withdrawal):
    pay_payout(withdrawal)

    assert send_notices_at(FIRST_HOUR_OVERDUE) == []


@pytest.mark.parametrize(
    ("time", "expected"), [(LAST_HOUR_OF_EXPECTED_DAY, False), (FIRST_HOUR_OVERDUE, True)]
)
def test_serializer_reports_overdue(withdrawal, time, expected):
    with time_machine.travel(time):
        assert WithdrawalSerializer(withdrawal).data["isOverdue"] is expected
