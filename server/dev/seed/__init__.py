"""Sample data, created by calling the real services under a moving clock."""

import time_machine
from django.db import transaction
from django.utils import timezone

from dev.seed import (
    cards,
    contracts,
    expenses,
    insurance,
    notifications,
    payroll,
    timeoff,
    withdrawals,
)
from dev.seed.rates import store_sample_rates
from dev.seed.scenario import create_scenario
from fernpay.contracts.models import Employer

FEATURES = [contracts, payroll, withdrawals, cards, expenses, timeoff, insurance, notifications]


@transaction.atomic
def seed_once() -> None:
    if Employer.objects.exists():
        return
    now = timezone.now()
    store_sample_rates()
    scenario = create_scenario(today=now.date())
    events = [event for feature in FEATURES for event in feature.list_events(scenario)]
    for event in sorted(events, key=lambda event: event.time):
        if event.time <= now:
            with time_machine.travel(event.time):
                event.action()
