from typing import TYPE_CHECKING

from django.core.cache import caches
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle

if TYPE_CHECKING:
    # rest_framework.views imports this module while it defines APIView.
    from rest_framework.views import APIView


class SessionRateThrottle(SimpleRateThrottle):
    """Limits all requests of a session. Each process counts in memory, so a read writes nothing.

    A limit per worker would let a stolen token keep its owner from revoking it.
    """

    scope = "session"
    cache = caches["process"]

    def get_cache_key(self, request: Request, view: "APIView") -> str | None:
        return f"{self.scope}:{request.auth.pk}" if request.auth else None
