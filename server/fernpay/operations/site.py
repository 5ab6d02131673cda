from typing import cast

from django.http import HttpRequest

from fernpay.authentication.staff.site import StaffSite
from fernpay.users.models import StaffUser


class OperationsSite(StaffSite):
    settings_name = "UNFOLD_OPERATIONS"

    def has_permission(self, request: HttpRequest) -> bool:
        return super().has_permission(request) and cast(StaffUser, request.user).is_operator


operations_site = OperationsSite(name="operations")
