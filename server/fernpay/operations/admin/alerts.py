from django.contrib import admin

from fernpay.core.consoles.admin import ServiceAdmin
from fernpay.core.consoles.display import build_column
from fernpay.notifications.models import OperatorAlert
from fernpay.operations.site import operations_site


@admin.register(OperatorAlert, site=operations_site)
class AlertAdmin(ServiceAdmin):
    list_title = "Alerts"
    list_description = "Each alert is also emailed to the operations address."
    empty_title = "No alerts"
    empty_text = "Ledger checks, and anything that needs a person, are reported here."
    list_display = ["time", "subject", "details"]
    list_display_links = None
    fields = ["time", "subject", "details"]
    search_fields = ["subject", "body"]
    search_help_text = "Search alerts"
    ordering = ["-created_at"]
    sortable_by = ()

    time = build_column("When", "created_at")
    details = build_column("Details", "body")
