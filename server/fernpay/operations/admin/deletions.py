from typing import Any

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from unfold.decorators import action

from fernpay.core.consoles.admin import ActionResult, ServiceAdmin
from fernpay.core.consoles.display import build_column, build_status_column, render_with_caption
from fernpay.core.consoles.sections import FactList, Notice, Section
from fernpay.core.money import format_money
from fernpay.operations.site import operations_site
from fernpay.privacy.models import DeletionRequest, RequestStatus
from fernpay.privacy.selectors import get_deletion_overview
from fernpay.privacy.services.deletion import cancel_deletion
from fernpay.users.models import User

EXPLANATIONS: dict[str, str] = {
    RequestStatus.REQUESTED: "The worker can cancel until it is due. It lapses if there is "
    "money in the wallet then.",
    RequestStatus.PROCESSING: "The wallet is closed and every device is signed out. The data "
    "is erased within an hour.",
    RequestStatus.DONE: "The personal data is erased. Money that still arrives goes to Held "
    "credits.",
    RequestStatus.CANCELLED: "The request was cancelled. Nothing was deleted.",
    RequestStatus.LAPSED: "Money arrived before the request was due. Nothing was deleted, and "
    "the worker was told.",
}


@admin.register(DeletionRequest, site=operations_site)
class DeletionRequestAdmin(ServiceAdmin):
    list_description = "Each request runs by itself 7 days after the worker files it."
    empty_title = "No deletion requests"
    empty_text = "A request appears here when a worker chooses “Delete my data” in the app."
    list_display = ["render_worker", "requested", "due", "closed", "state"]
    list_filter = ["status"]
    list_select_related = ["user"]
    search_fields = ["user__full_name", "user__email"]
    search_help_text = "Search by name or email"
    ordering = ["-created_at"]
    actions_detail = ["cancel_request"]

    requested = build_column("Requested", "created_at")
    due = build_column("Due", "due_at")
    closed = build_column("Closed", "closed_at")
    state = build_status_column(
        {
            RequestStatus.REQUESTED: "warning",
            RequestStatus.PROCESSING: "info",
            RequestStatus.DONE: "success",
        }
    )

    @admin.display(description="Worker", ordering="user__full_name")
    def render_worker(self, deletion: DeletionRequest) -> str:
        return render_with_caption(deletion.user, deletion.user.email)

    def get_sections(self, request: HttpRequest, deletion: DeletionRequest) -> list[Section]:
        facts = [
            ("Worker", self.render_worker(deletion)),
            ("Status", self.state(deletion)),
            ("Requested", deletion.created_at),
            ("Due", deletion.due_at),
            ("Closed", deletion.closed_at),
        ]
        sections = [Notice(EXPLANATIONS[deletion.status]), FactList("Request", facts)]
        if deletion.status == RequestStatus.REQUESTED:
            sections.append(describe_open_items(deletion.user))
        return sections

    def is_action_available(
        self, request: HttpRequest, deletion: DeletionRequest, name: str
    ) -> bool:
        return deletion.status == RequestStatus.REQUESTED

    @action(description="Cancel request", url_path="cancel")
    def cancel_request(self, request: HttpRequest, object_id: str) -> HttpResponse:
        deletion = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            cancel_deletion(user=deletion.user)
            return ActionResult(deletion, "Cancelled a deletion request.")

        return self.run_action(
            request,
            title="Cancel deletion request",
            description="Do this only when the worker asks for it. They are told by email.",
            summary=[("Worker", deletion.user), ("Due", deletion.due_at)],
            submit_label="Keep the account",
            submit=submit,
        )


def describe_open_items(user: User) -> FactList:
    overview = get_deletion_overview(user=user)
    wallet_cents = sum(blocker.amount_cents for blocker in overview.blockers)
    return FactList(
        "Still open",
        [
            ("Money in the wallet", format_money(wallet_cents)),
            ("Contracts", len(overview.open_contracts)),
            ("Insurance", overview.insurance_plan_name),
            ("Unpaid expenses", overview.unpaid_expense_count),
        ],
    )
