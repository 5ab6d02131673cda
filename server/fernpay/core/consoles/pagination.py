from typing import Any

from django.core.paginator import Paginator
from django.db.models import QuerySet


class DeferredJoinPaginator(Paginator[Any]):
    """Selects the page's primary keys first, so that skipped rows are not joined or annotated."""

    object_list: QuerySet[Any]

    def page(self, number: int | str) -> Any:
        page: Any = super().page(number)
        page.object_list = self.object_list.filter(pk__in=page.object_list.values("pk"))
        return page
