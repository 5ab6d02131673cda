"""structlog processors that keep the values of a request or a row out of the log."""

import traceback

import psycopg
import redis
from celery import current_task
from django.core.exceptions import DisallowedHost, ImproperlyConfigured
from structlog.typing import EventDict, ExcInfo, WrappedLogger

# The first line of these messages names a host, a constraint or an attribute, but no value.
ERRORS_WITH_SAFE_MESSAGE = (
    AttributeError,
    ConnectionError,
    DisallowedHost,
    ImportError,
    ImproperlyConfigured,
    psycopg.IntegrityError,
    psycopg.OperationalError,
    redis.ConnectionError,
)


def add_task_name(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    if current_task:
        event["task"] = current_task.name
    return event


def redact_library_message(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    """Replace a library's report of an error, which quotes the exception or the request's path."""
    is_from_library = not event["logger"].startswith("fernpay.")
    if event["logger"] == "django.request" or (is_from_library and event.get("exc_info")):
        event["event"] = "error"
    return event


def format_exception(exc_info: ExcInfo) -> str:
    """Return the type and the stack of an exception and of each of its causes."""
    chain: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return "Caused by ".join(map(_describe_error, chain))


def _describe_error(error: BaseException) -> str:
    heading = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, ERRORS_WITH_SAFE_MESSAGE):
        first_line, _, _ = str(error).partition("\n")
        heading = f"{heading}: {first_line}"
    return "".join([heading, "\n", *traceback.format_tb(error.__traceback__)])
