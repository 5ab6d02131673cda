"""Celery's queues in production.

A Celery worker takes from its queues in turn, so a backlog in one does not hold up the others. A
payroll run occupies a process for minutes, so the Procfile gives that queue a worker of its own.
"""

from kombu import Queue

CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_QUEUES = [
    Queue(name, routing_key=name)
    for name in [
        CELERY_TASK_DEFAULT_QUEUE,
        "auto_withdrawals",
        "notifications",
        "payouts",
        "payroll",
    ]
]
CELERY_TASK_ROUTES = {
    "fernpay.auto_withdrawals.tasks.*": {"queue": "auto_withdrawals"},
    "fernpay.notifications.tasks.*": {"queue": "notifications"},
    "fernpay.withdrawals.tasks.*": {"queue": "payouts"},
    "fernpay.payroll.tasks.process_payroll_run": {"queue": "payroll"},
}
