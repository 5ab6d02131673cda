"""Renders every API error as `{code, reason, fieldErrors}`."""

from collections.abc import Iterator
from typing import Any

from django.http import Http404
from inflection import camelize, humanize, underscore
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from fernpay.core.errors import DomainError, build_error_body

CODE_AND_REASON_BY_STATUS = {
    401: ("invalid_session", "Your session has ended. Please sign in again."),
    404: ("not_found", "We couldn’t find that. It may have been removed."),
    429: ("throttled", "That was too many attempts. Wait a little and try again."),
}


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, DomainError):
        return build_error_response(error)
    if isinstance(error, Http404):
        error = exceptions.NotFound()
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = _describe_api_exception(error)
    return response


def build_error_response(error: DomainError) -> Response:
    field_errors = {camelize(error.field, False): [error.reason]} if error.field else {}
    return Response(build_error_body(error.code, error.reason, field_errors), status=error.status)


def _describe_api_exception(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, exceptions.ValidationError):
        return _describe_validation_error(error)
    code, reason = CODE_AND_REASON_BY_STATUS.get(
        error.status_code, (error.default_code, str(error.detail))
    )
    return build_error_body(code, reason)


def _describe_validation_error(error: exceptions.ValidationError) -> dict[str, Any]:
    messages = list(_flatten_messages(error.detail, path=()))
    field_errors: dict[str, list[str]] = {}
    for path, message in messages:
        if path:
            field_errors.setdefault(".".join(path), []).append(message)
    path, message = messages[0]
    reason = f"{humanize(underscore(path[-1]))}: {message}" if path else message
    return build_error_body("invalid_input", reason, field_errors)


def _flatten_messages(detail: Any, path: tuple[str, ...]) -> Iterator[tuple[tuple[str, ...], str]]:
    if isinstance(detail, dict):
        for key, value in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from _flatten_messages(
                value, (*path, camelize(str(key), False)) if is_field else path
            )
    elif isinstance(detail, list):
        for index, value in enumerate(detail):
            is_message = isinstance(value, str)
            yield from _flatten_messages(value, path if is_message else (*path, str(index)))
    else:
        yield path, str(detail)
