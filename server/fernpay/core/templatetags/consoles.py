from typing import Any

from django import template
from django.contrib.admin.views.main import ChangeList

MAX_TAB_COUNT = 8

register = template.Library()


@register.simple_tag
def get_filter_tabs(change_list: ChangeList) -> list[Any]:
    """Return the choices of the first list filter, if they are links that fit in one row."""
    if not change_list.filter_specs:
        return []
    choices = list(change_list.filter_specs[0].choices(change_list))
    are_links = all("query_string" in choice for choice in choices)
    return choices if are_links and len(choices) <= MAX_TAB_COUNT else []
