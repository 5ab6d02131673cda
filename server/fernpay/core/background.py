from typing import Any

from celery import Task
from django.db import transaction


def enqueue_on_commit(task: "Task[..., Any]", *args: Any) -> None:
    """Enqueue `task` after the current transaction commits.

    A broker error is logged and not raised, because the write has already succeeded. Each caller
    therefore needs a periodic task that picks up the rows left pending.
    """

    def enqueue_task() -> None:
        task.delay(*args)

    transaction.on_commit(enqueue_task, robust=True)
