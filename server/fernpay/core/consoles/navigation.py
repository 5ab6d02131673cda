from dataclasses import dataclass
from typing import Any

from django.db.models import Count, Min, QuerySet
from django.urls import reverse
from django.utils.timesince import timesince

from fernpay.core.consoles.sections import Figure


@dataclass(frozen=True)
class Queue:
    """Rows that wait for someone, and the page on which they are handled."""

    title: str
    rows: QuerySet[Any]
    url: str

    def build_figure(self) -> Figure:
        totals = self.rows.aggregate(count=Count("pk"), oldest=Min("created_at"))
        if not totals["count"]:
            return Figure(self.title, 0, "Nothing waiting", self.url)
        caption = f"Oldest: {timesince(totals['oldest'], depth=1)}"
        return Figure(self.title, f"{totals['count']:,}", caption, self.url)


def build_item(title: str, icon: str, route_name: str, *waiting: QuerySet[Any]) -> dict[str, Any]:
    """Return a sidebar item in django-unfold's format. Its badge counts the `waiting` rows."""
    return {
        "title": title,
        "icon": icon,
        "link": reverse(route_name),
        "badge": sum(rows.count() for rows in waiting),
        "badge_variant": "warning",
    }


def build_list_item(
    site_name: str, title: str, icon: str, model_label: str, *waiting: QuerySet[Any]
) -> dict[str, Any]:
    """Return the sidebar item of a list page. `model_label` is such as "contracts_deposit"."""
    return build_item(title, icon, f"{site_name}:{model_label}_changelist", *waiting)
