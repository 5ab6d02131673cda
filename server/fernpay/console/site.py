from typing import Any, cast

from django.db.models import QuerySet
from django.http import HttpRequest

from fernpay.authentication.staff.site import StaffSite
from fernpay.contracts.models import Employer
from fernpay.core.consoles.admin import ServiceAdmin
from fernpay.users.models import StaffUser


class ConsoleSite(StaffSite):
    settings_name = "UNFOLD_CONSOLE"

    def has_permission(self, request: HttpRequest) -> bool:
        return super().has_permission(request) and hasattr(request.user, "membership")


console_site = ConsoleSite(name="console")


def get_employer(request: HttpRequest) -> Employer:
    return cast(StaffUser, request.user).membership.employer


class EmployerScopedAdmin(ServiceAdmin):
    """Base of every employer console page: its rows belong to the signed-in admin's employer."""

    employer_lookup = "employer"

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        queryset: QuerySet[Any] = super().get_queryset(request)
        return queryset.filter(**{self.employer_lookup: get_employer(request)})
