"""Limits on the size and the nesting of a request body."""

from collections.abc import Callable, Mapping
from http import HTTPStatus
from typing import IO, Any

from django.http import HttpRequest, HttpResponseBase, JsonResponse
from django.template.defaultfilters import filesizeformat
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from fernpay.core.errors import build_error_body

MAX_BODY_BYTES = 64 * 1024
# Above the limit of every single upload, whose own check names the file in its refusal.
MAX_MULTIPART_BODY_BYTES = 20 * 1024 * 1024
MAX_JSON_DEPTH = 8


class BodySizeLimitMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        # DRF would treat a chunked body as empty, and apply the defaults of its fields.
        if "HTTP_TRANSFER_ENCODING" in request.META:
            return JsonResponse(
                build_error_body("length_required", "Send a Content-Length header."),
                status=HTTPStatus.LENGTH_REQUIRED,
            )
        is_multipart = request.content_type == "multipart/form-data"
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_BODY_BYTES
        if int(request.META.get("CONTENT_LENGTH") or 0) > max_bytes:
            reason = f"This is too large to send. The limit is {filesizeformat(max_bytes)}."
            return JsonResponse(
                build_error_body("body_too_large", reason),
                status=HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            )
        return self.get_response(request)


class DepthLimitedJSONParser(JSONParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        depth_error = ParseError(f"JSON may be nested at most {MAX_JSON_DEPTH} levels deep.")
        try:
            value = super().parse(stream, media_type, parser_context)
        except RecursionError:
            raise depth_error from None
        if _exceeds_depth(value, MAX_JSON_DEPTH):
            raise depth_error
        return value


def _exceeds_depth(value: Any, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(_exceeds_depth(child, max_depth - 1) for child in children)
