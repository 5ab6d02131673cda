"""Values and columns for console tables. Every function escapes its text."""

from collections.abc import Mapping
from operator import attrgetter
from typing import Any, Literal

from django.contrib.admin import display
from django.utils.html import format_html
from django.utils.safestring import SafeString

from fernpay.core.currencies import USD
from fernpay.core.money import format_money

Tone = Literal["success", "warning", "danger", "info", "neutral"]


def render_badge(text: object, tone: Tone = "neutral") -> SafeString:
    return format_html('<span class="badge tone-{}">{}</span>', tone, text)


def render_money(amount_minor: int | None, currency: str = USD) -> SafeString:
    """Return an amount that aligns its table column to the right."""
    text = "—" if amount_minor is None else format_money(amount_minor, currency)
    return format_html('<span class="money">{}</span>', text)


def render_link(text: object, url: str) -> SafeString:
    return format_html('<a class="link" href="{}">{}</a>', url, text)


def render_with_caption(text: object, caption: object) -> SafeString:
    return format_html('<span class="captioned">{} <small>{}</small></span>', text, caption)


def build_money_column(title: str, amount_path: str, *, currency_path: str = "") -> Any:
    """Return a sortable admin method. A path is a dotted one, such as "transfer.amount_cents"."""

    @display(description=title, ordering=amount_path.replace(".", "__"))
    def render_cell(model_admin: Any, row: Any) -> SafeString:
        currency = attrgetter(currency_path)(row) if currency_path else USD
        return render_money(attrgetter(amount_path)(row), currency)

    return render_cell


def build_status_column(
    tones: Mapping[Any, Tone], *, field_name: str = "status", title: str = "Status"
) -> Any:
    """Return an admin method that shows a choice as a badge, neutral unless it is in `tones`."""

    @display(description=title, ordering=field_name)
    def render_cell(model_admin: Any, row: Any) -> SafeString:
        label = getattr(row, f"get_{field_name}_display")()
        return render_badge(label, tones.get(getattr(row, field_name), "neutral"))

    return render_cell


def build_column(title: str, path: str) -> Any:
    """Return a sortable admin method that shows the field at the dotted `path` under `title`."""

    @display(description=title, ordering=path.replace(".", "__"))
    def get_cell(model_admin: Any, row: Any) -> Any:
        return attrgetter(path)(row)

    return get_cell
