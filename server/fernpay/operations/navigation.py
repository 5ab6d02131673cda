from typing import Any

from django.http import HttpRequest


def get_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    return []
