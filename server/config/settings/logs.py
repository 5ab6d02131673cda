"""Production logs: one JSON object a line on standard error."""

from typing import Any

import structlog

from fernpay.core.log_processors import add_task_name, format_exception, redact_library_message

LOGGED_ATTRIBUTES = ["method", "route", "status", "duration_ms"]

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": structlog.stdlib.ProcessorFormatter,
            "foreign_pre_chain": [
                structlog.contextvars.merge_contextvars,
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.stdlib.ExtraAdder(allow=LOGGED_ATTRIBUTES),
                structlog.processors.TimeStamper(fmt="iso"),
                add_task_name,
                redact_library_message,
                structlog.processors.ExceptionRenderer(format_exception),
            ],
            "processor": structlog.processors.JSONRenderer(),
        },
    },
    "handlers": {"stream": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["stream"], "level": "WARNING"},
    "loggers": {
        "fernpay": {"level": "INFO"},
        # Django's warnings about 4xx responses contain the path, which can hold a token.
        "django": {"handlers": [], "level": "ERROR"},
        # So does daphne's warning about a request that outlives its connection.
        "daphne": {"level": "ERROR"},
    },
}

CELERY_WORKER_HIJACK_ROOT_LOGGER = False
