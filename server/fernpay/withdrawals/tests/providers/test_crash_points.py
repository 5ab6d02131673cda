"""Stops the tasks at each SQL write, and before and after each HTTP call, then resumes."""

from contextlib import suppress
from itertools import count
from unittest.mock import patch

import pytest
import requests
from django.db import connection

from fernpay.ledger.tests.factories import create_worker, get_balances
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.tests.factories import withdraw_funds
from fernpay.withdrawals.tests.providers.scheduler import run_tasks


class SimulatedCrash(BaseException):
    """Not an Exception, so that no handler in the code under test can catch it."""


class CrashInjector:
    def __init__(self, crash_index):
        self.remaining_step_count = crash_index

    @property
    def has_crashed(self):
        return self.remaining_step_count < 0

    def count_step(self):
        self.remaining_step_count -= 1
        if self.remaining_step_count == -1:
            raise SimulatedCrash

    def execute_sql(self, execute, sql, *args):
        # A crash at a read leaves the same committed rows as a crash at an adjacent write.
        if sql.startswith(("INSERT", "UPDATE", "DELETE")):
            self.count_step()
        return execute(sql, *args)

    def send_request(self, *args, **kwargs):
        self.count_step()
        response = requests.api.request(*args, **kwargs)
        self.count_step()
        return response

    def run_tasks(self, **offset):
        with (
            connection.execute_wrapper(self.execute_sql),
            patch("requests.request", self.send_request),
            suppress(SimulatedCrash),
        ):
            run_tasks(**offset)


@pytest.mark.parametrize(
    ("provider_action", "expected_available_cents"),
    [("deliver_payments", 0), ("refund_payments", 10_000)],
)
def test_crash_at_any_step_pays_once_and_settles(
    db, provider, provider_name, provider_action, expected_available_cents
):
    for crash_index in count():
        user = create_worker(balance_cents=10_000)
        withdraw_funds(user, type=provider_name)
        injector = CrashInjector(crash_index)

        for hour in (0, 2, 4):
            injector.run_tasks(hours=hour)
            getattr(provider, provider_action)()

        assert len(provider.list_payments()) == crash_index + 1
        assert get_balances(user) == (expected_available_cents, 0)
        if not injector.has_crashed:
            break
        # Stop polling for returns, so that the next payout's steps are the only ones counted.
        Withdrawal.objects.update(next_call_at=None)
