"""At-least-once delivery of rows that have a due time per channel.

A row is claimed by moving its due time to that of its next attempt, and finished by clearing it.
So no lock is held during a network call, and a failure or a killed process needs no cleanup.
"""

import logging
import time
from collections.abc import Callable, Iterable, Sequence
from datetime import datetime, timedelta
from typing import TypeVar

from django.db import transaction
from django.db.models import Case, DateTimeField, F, QuerySet, Value, When
from django.db.models.functions import Greatest
from django.utils import timezone

from fernpay.notifications.models import Notification, OperatorAlert

logger = logging.getLogger(__name__)

RowT = TypeVar("RowT", Notification, OperatorAlert)

BATCH_SIZE = 100
# Under the period of deliver_pending_notifications, so that a backlog occupies one worker process.
TIME_LIMIT_SECONDS = 50
MIN_RETRY_DELAY = timedelta(minutes=3)
RETRY_PERIOD = timedelta(days=4)


def deliver_rows(
    rows: QuerySet[RowT],
    *,
    due_field: str,
    send_batch: Callable[[Sequence[RowT]], Iterable[RowT]],
    due_at: datetime | None = None,
) -> None:
    """Deliver the `rows` that are due: all, or only those whose due time equals `due_at`.

    `send_batch` yields each row that needs no further attempt. It raises OSError, the base class
    of the errors of smtplib and requests, when the service is unavailable.
    """
    due_filter = {due_field: due_at} if due_at else {f"{due_field}__lte": timezone.now()}
    due_rows = rows.filter(**due_filter)
    deadline = time.monotonic() + TIME_LIMIT_SECONDS
    while time.monotonic() < deadline and (batch := _claim_batch(due_rows, due_field)):
        finished_ids = []
        try:
            for row in send_batch(batch):
                finished_ids.append(row.id)
        except OSError as error:
            logger.warning("Delivery by %s failed and will be retried: %r", due_field, error)
            return
        finally:
            rows.filter(id__in=finished_ids).update(**{due_field: None})


@transaction.atomic
def _claim_batch(due_rows: QuerySet[RowT], due_field: str) -> list[RowT]:
    unlocked_rows = due_rows.select_for_update(skip_locked=True, of=["self"])
    batch = list(unlocked_rows.order_by(due_field)[:BATCH_SIZE])
    claimed_rows = due_rows.model.objects.filter(id__in=[row.id for row in batch])
    claimed_rows.update(**{due_field: _build_next_attempt_time()})
    return batch


def _build_next_attempt_time() -> Case:
    """Wait as long as the row is old, which doubles each delay. NULL after RETRY_PERIOD."""
    now = timezone.now()
    delay = Greatest(Value(now) - F("created_at"), Value(MIN_RETRY_DELAY))
    return Case(
        When(created_at__gt=now - RETRY_PERIOD, then=Value(now) + delay),
        output_field=DateTimeField(),
    )
