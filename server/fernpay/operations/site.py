from django.http import HttpRequest
from unfold.sites import UnfoldAdminSite


class OperationsSite(UnfoldAdminSite):
    settings_name = "UNFOLD_OPERATIONS"

    def has_permission(self, request: HttpRequest) -> bool:
        return request.user.is_authenticated and request.user.is_active and request.user.is_operator


operations_site = OperationsSite(name="operations")
