from collections.abc import Callable
from http import HTTPStatus

from django.db import DatabaseError, connection
from django.http import HttpRequest, HttpResponseBase, JsonResponse


class HealthCheckMiddleware:
    """Answers /health (the process runs) and /ready (PostgreSQL answers).

    It is the first middleware because load balancers probe by IP address over plain HTTP, which
    the host check and the HTTPS redirect would refuse. Redis is not checked: no request needs it.
    """

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        if request.path not in ("/health", "/ready"):
            return self.get_response(request)
        if request.path == "/ready" and not is_database_available():
            return JsonResponse({"status": "unavailable"}, status=HTTPStatus.SERVICE_UNAVAILABLE)
        return JsonResponse({"status": "ok"})


def is_database_available() -> bool:
    try:
        connection.ensure_connection()
    except DatabaseError:
        return False
    return connection.is_usable()
