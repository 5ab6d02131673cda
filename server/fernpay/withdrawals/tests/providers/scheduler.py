from datetime import timedelta

import time_machine
from django.utils import timezone

from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.tasks import poll_payouts, submit_pending_payouts


def run_tasks(**offset):
    """Run the periodic tasks at `offset` from now, such as hours=1. Return the first payout."""
    with time_machine.travel(timezone.now() + timedelta(**offset)):
        submit_pending_payouts()
        poll_payouts()
    return Withdrawal.objects.earliest("created_at")


def run_until_paid(provider):
    run_tasks()
    provider.deliver_payments()
    return run_tasks(hours=1)
