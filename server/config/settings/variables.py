"""Reads environment variables. A blank variable counts as unset."""

import os

from django.core.exceptions import ImproperlyConfigured


def read_variable(name: str, *, default: str | None = None) -> str:
    value = os.environ.get(name, "").strip() or default
    if value is None:
        raise ImproperlyConfigured(f"{name} must be set")
    return value


def read_list(name: str, *, default: str | None = None) -> list[str]:
    items = read_variable(name, default=default).replace(",", " ").split()
    if default is None and not items:
        raise ImproperlyConfigured(f"{name} must have at least one item")
    return items
