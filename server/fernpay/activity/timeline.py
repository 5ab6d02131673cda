from dataclasses import dataclass
from datetime import date, datetime

from django.db import models

from fernpay.ledger.models import (
    UNSETTLED_STATUSES,
    Transaction,
    TransactionStatus,
    TransactionType,
)
from fernpay.ledger.status_text import get_status_text

# "{}" stands for the counterparty.
OPENING_TITLES: dict[str, str] = {
    TransactionType.PAYROLL_IN: "{} sent your pay",
    TransactionType.WITHDRAWAL: "Withdrawal confirmed",
    TransactionType.CARD_SPEND: "Card used at {}",
}
UPCOMING_TITLES: dict[str, str] = {
    TransactionType.WITHDRAWAL: "Arrives in your account",
    TransactionType.CARD_SPEND: "The merchant collects it",
}


class StepState(models.TextChoices):
    DONE = "done"
    CURRENT = "current"
    UPCOMING = "upcoming"
    FAILED = "failed"


@dataclass
class TimelineStep:
    title: str
    state: StepState
    occurred_at: datetime | None = None
    expected_on: date | None = None


def build_timeline(transaction: Transaction) -> list[TimelineStep]:
    steps = []
    if opening_title := OPENING_TITLES.get(transaction.type):
        title = opening_title.format(transaction.counterparty)
        steps.append(TimelineStep(title, StepState.DONE, transaction.created_at))

    for status, occurred_at in _get_status_history(transaction):
        title = get_status_text(transaction, status).timeline_title
        state = StepState.FAILED if status == TransactionStatus.FAILED else StepState.DONE
        steps.append(TimelineStep(title, state, occurred_at))

    if transaction.status in UNSETTLED_STATUSES:
        steps[-1].state = StepState.CURRENT
        title = UPCOMING_TITLES[transaction.type]
        steps.append(TimelineStep(title, StepState.UPCOMING, expected_on=transaction.expected_on))
    return steps


def _get_status_history(transaction: Transaction) -> list[tuple[str, datetime]]:
    events = list(transaction.events.all())
    initial_status = events[0].previous_status if events else transaction.status
    return [
        (initial_status, transaction.created_at),
        *((event.status, event.created_at) for event in events),
    ]
