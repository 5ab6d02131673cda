from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from unfold.sites import UnfoldAdminSite

from fernpay.authentication.staff.second_factor import (
    get_console_url,
    has_second_factor,
    redirect_to_next_step,
)

UNUSED_ROUTE_NAMES = {"app_list", "password_change", "password_change_done", "view_on_site"}


class StaffSite(UnfoldAdminSite):
    """An admin site without a login form or a list of Django apps."""

    index_template = "core/consoles/page.html"
    index_title = "Dashboard"

    def has_permission(self, request: HttpRequest) -> bool:
        return has_second_factor(request)

    def login(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        if has_second_factor(request):
            return redirect(get_console_url(request))
        return redirect_to_next_step(request, request.GET.get("next", ""))

    def get_app_list(self, request: HttpRequest, app_label: str | None = None) -> list[Any]:
        return []

    def search(self, request: HttpRequest, extra_context: Any = None) -> Any:
        # django-unfold's templates need this route, whose results would link to the app list.
        return HttpResponse()

    def get_urls(self) -> list[Any]:
        patterns = super().get_urls()
        return [item for item in patterns if getattr(item, "name", None) not in UNUSED_ROUTE_NAMES]
