"""Kills a real Celery worker during a provider call, and lets a new one finish the payout."""

import json
import os
import signal
import subprocess
import sys
import time
import uuid

import pytest
from celery import Celery
from django.conf import settings as django_settings
from django.db import connection
from django.utils import timezone
from redis import Redis

from dev.providers.paypal import CREATE_PAYOUT, GET_PAYOUT
from dev.providers.server import FakeResponse
from dev.providers.wise import CREATE_TRANSFER, FUND_TRANSFER
from fernpay.ledger.tests.factories import get_balances
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.tasks import poll_payouts, submit_pending_payouts

REDIS_URL = os.environ.get("REDIS_URL")
TIMEOUT_SECONDS = 120

pytestmark = [
    pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set"),
    pytest.mark.django_db(transaction=True),
    pytest.mark.usefixtures("drop_first_task_message"),
]


@pytest.fixture
def broker():
    """A Celery client whose Redis keys have a prefix of their own."""
    key_prefix = f"test-{uuid.uuid4()}:"
    with Celery(broker=REDIS_URL, set_as_current=False, fixups=[]) as client:
        client.conf.broker_transport_options = {"global_keyprefix": key_prefix}
        yield client
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


@pytest.fixture
def start_celery_worker(broker, provider, settings):
    overrides = {
        **{
            name: getattr(settings, name)
            for name in dir(django_settings)
            if name.startswith(("PAYPAL_", "WISE_"))
        },
        "CELERY_BROKER_URL": REDIS_URL,
        "CELERY_BROKER_TRANSPORT_OPTIONS": broker.conf.broker_transport_options,
        "CELERY_TASK_DEFAULT_QUEUE": broker.conf.task_default_queue,
        "DATABASES": {"default": connection.settings_dict},
    }
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": f"{__package__}.celery_settings",
        "TEST_SETTINGS": json.dumps(overrides),
    }
    command = "-m celery --app=config worker --pool=solo --without-mingle --without-gossip"
    processes = []

    def start_process():
        processes.append(
            subprocess.Popen(
                [sys.executable, *command.split()], env=environment, cwd=settings.BASE_DIR
            )
        )
        return processes[-1]

    yield start_process
    for process in processes:
        process.kill()
        process.wait()


def send_periodic_tasks_until(broker, condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition not met in {TIMEOUT_SECONDS} seconds"
        broker.send_task(submit_pending_payouts.name)
        broker.send_task(poll_payouts.name)
        time.sleep(0.2)


def resume_payout_until(broker, **expected_fields):
    """Skip the wait for the lease or the next poll, and run the tasks."""
    Withdrawal.objects.update(next_call_at=timezone.now())
    send_periodic_tasks_until(broker, lambda: Withdrawal.objects.filter(**expected_fields).exists())


@pytest.mark.parametrize(
    ("provider_name", "line_pattern", "is_processed"),
    [
        ("paypal", CREATE_PAYOUT, False),
        ("paypal", CREATE_PAYOUT, True),
        ("paypal", GET_PAYOUT, True),
        ("wise", CREATE_TRANSFER, True),
        ("wise", FUND_TRANSFER, False),
        ("wise", FUND_TRANSFER, True),
    ],
)
def test_killed_celery_worker_pays_once_and_settles(
    worker, provider, payout, broker, start_celery_worker, line_pattern, is_processed
):
    process = start_celery_worker()

    def kill_before_response(process_request):
        process.kill()
        return process_request() if is_processed else FakeResponse(503)

    provider.intercept_next(line_pattern, kill_before_response)
    send_periodic_tasks_until(broker, lambda: process.poll() is not None)
    assert process.returncode == -signal.SIGKILL

    start_celery_worker()
    resume_payout_until(broker, provider_status__in=["PENDING", "processing"])
    provider.deliver_payments()
    resume_payout_until(broker, state="paid")

    assert provider.list_payments() == [(payout.target_amount, "EUR")]
    assert get_balances(worker) == (40_000, 0)
