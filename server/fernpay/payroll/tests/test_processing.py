from unittest.mock import patch

import pytest
from django.db import OperationalError, connection, transaction

from fernpay.core.tests.concurrency import run_concurrently
from fernpay.ledger.services import post_transfers
from fernpay.ledger.tests.factories import get_balances
from fernpay.notifications.models import OperatorAlert
from fernpay.payroll.models import RunStatus
from fernpay.payroll.progress import get_progress_percent, report_progress
from fernpay.payroll.services import posting
from fernpay.payroll.services.runs import confirm_run
from fernpay.payroll.tasks import process_payroll_run, resume_payroll_runs
from fernpay.payroll.tests.runs import fund_employer, preview_run

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def run(employer, contract):
    """A confirmed run whose Celery message was lost."""
    fund_employer(employer, 1_000_000)
    run = preview_run(employer)
    with patch.object(process_payroll_run, "delay"):
        confirm_run(run=run, fingerprint=run.fingerprint)
    return run


def test_run_is_resumed_after_a_lost_message(run, worker):
    resume_payroll_runs()

    assert get_balances(worker) == (300_000, 0)


def test_run_is_paid_once_after_losing_its_connection_before_commit(run, worker):
    def post_and_disconnect(transfers):
        post_transfers(transfers)
        connection.cursor().execute("SELECT pg_terminate_backend(pg_backend_pid())")

    with (
        patch.object(posting, "post_transfers", post_and_disconnect),
        pytest.raises(OperationalError),
    ):
        process_payroll_run(run.id)

    resume_payroll_runs()

    assert get_balances(worker) == (300_000, 0)


def test_duplicate_messages_pay_once(run, worker):
    run_concurrently([lambda: process_payroll_run(run.id)] * 4)

    assert get_balances(worker) == (300_000, 0)


def test_unexpected_exception_fails_the_run_and_alerts_the_operator(run):
    with patch.object(posting, "post_transfers", side_effect=KeyError), pytest.raises(KeyError):
        process_payroll_run(run.id)

    run.refresh_from_db()
    assert run.status == RunStatus.FAILED
    assert OperatorAlert.objects.get().subject == "A payroll run failed"


def test_progress_is_committed_outside_the_run_transaction(run):
    with transaction.atomic():
        report_progress(run, 40)
        transaction.set_rollback(True)

    assert get_progress_percent(run) == 40
