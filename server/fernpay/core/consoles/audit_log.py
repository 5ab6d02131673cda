from django.contrib.admin.models import LogEntry
from unfold.decorators import display

from fernpay.core.consoles.admin import ServiceAdmin
from fernpay.core.consoles.display import build_column, render_with_caption


class BaseAuditLogAdmin(ServiceAdmin):
    """The entries that `ServiceAdmin.run_action` writes. A subclass limits the rows."""

    list_title = "Audit log"
    list_description = "Who did what in this console. Entries cannot be changed or removed."
    empty_text = "Every change made in this console is listed here."
    list_display = ["time", "render_author", "change"]
    list_display_links = None
    list_select_related = ["user"]
    fields = ["time", "render_author", "change"]
    search_fields = ["change_message", "user__full_name", "user__email"]
    search_help_text = "Search by person or change"
    ordering = ["-id"]
    sortable_by = ()

    time = build_column("When", "action_time")
    change = build_column("What", "change_message")

    @display(description="Who")
    def render_author(self, entry: LogEntry) -> str:
        return render_with_caption(entry.user, entry.user.email)
