"""Kills a real Celery worker during a provider call, then runs the periodic tasks again."""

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
from redis import Redis

from dev.providers.paypal import CREATE_PAYOUT, GET_PAYOUT
from dev.providers.server import FakeResponse
from dev.providers.wise import CREATE_TRANSFER, FUND_TRANSFER
from fernpay.ledger.tests.factories import get_balances
from fernpay.withdrawals.tasks import poll_payouts, submit_pending_payouts
from fernpay.withdrawals.tests.providers.scheduler import run_tasks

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
def celery_process(broker, provider, settings):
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
    with subprocess.Popen(
        [sys.executable, *command.split()], env=environment, cwd=settings.BASE_DIR
    ) as process:
        yield process
        process.kill()


def send_periodic_tasks_until(broker, condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition not met in {TIMEOUT_SECONDS} seconds"
        broker.send_task(submit_pending_payouts.name)
        broker.send_task(poll_payouts.name)
        time.sleep(0.2)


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
    worker, provider, payout, broker, celery_process, line_pattern, is_processed
):
    def kill_before_response(process_request):
        celery_process.kill()
        return process_request() if is_processed else FakeResponse(503)

    provider.intercept_next(line_pattern, kill_before_response)
    send_periodic_tasks_until(broker, lambda: celery_process.poll() is not None)
    run_tasks(hours=1)
    provider.deliver_payments()
    run_tasks(hours=3)

    assert celery_process.returncode == -signal.SIGKILL
    assert provider.list_payments() == [(payout.target_amount, "EUR")]
    assert get_balances(worker) == (40_000, 0)
