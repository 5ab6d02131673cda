"""Errors outside DRF's views: a page for a browser, and the API's error body for other clients."""

from http import HTTPStatus

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views import defaults

from fernpay.core.error_responses import CODE_AND_REASON_BY_STATUS
from fernpay.core.errors import build_error_body


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    if _prefers_html(request):
        return defaults.bad_request(request, exception)
    return _build_response(HTTPStatus.BAD_REQUEST, "bad_request", "We couldn’t read this request.")


def handle_permission_denied(request: HttpRequest, exception: Exception) -> HttpResponse:
    if _prefers_html(request):
        return defaults.permission_denied(request, exception)
    return _build_response(HTTPStatus.FORBIDDEN, "permission_denied", "You can’t open this.")


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if _prefers_html(request):
        return defaults.page_not_found(request, exception)
    return _build_response(HTTPStatus.NOT_FOUND, *CODE_AND_REASON_BY_STATUS[HTTPStatus.NOT_FOUND])


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if _prefers_html(request):
        return defaults.server_error(request)
    reason = "Something went wrong on our side. Please try again."
    return _build_response(HTTPStatus.INTERNAL_SERVER_ERROR, "server_error", reason)


def _prefers_html(request: HttpRequest) -> bool:
    return request.get_preferred_type(["application/json", "text/html"]) == "text/html"


def _build_response(status: HTTPStatus, code: str, reason: str) -> JsonResponse:
    return JsonResponse(build_error_body(code, reason), status=status)
