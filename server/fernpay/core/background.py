import logging
from collections.abc import Callable, Iterable
from typing import Any, TypeVar

from celery import Task
from django.db import transaction
from django.db.models import Model

logger = logging.getLogger(__name__)

RowT = TypeVar("RowT", bound=Model)


def enqueue_on_commit(task: "Task[..., Any]", *args: Any) -> None:
    """Enqueue `task` after the current transaction commits.

    A broker error is logged and not raised, because the write has already succeeded. Each caller
    therefore needs a periodic task that picks up the rows left pending.
    """

    def enqueue_task() -> None:
        task.delay(*args)

    transaction.on_commit(enqueue_task, robust=True)


def process_each(rows: Iterable[RowT], process_row: Callable[[RowT], object]) -> None:
    """Call `process_row`, which owns its transaction, for each of a periodic task's `rows`.

    An exception is logged and does not delay the other rows. The task's next run retries the row.
    """
    for row in rows:
        try:
            process_row(row)
        except Exception:
            logger.exception("Processing %s %s failed", type(row).__name__, row.pk)
