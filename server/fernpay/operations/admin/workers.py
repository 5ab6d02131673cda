from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.urls import reverse
from unfold.decorators import action, display
from unfold.enums import ActionVariant

from fernpay.core.consoles.admin import ActionResult, ServiceAdmin
from fernpay.core.consoles.display import (
    Tone,
    build_money_column,
    render_badge,
    render_money,
    render_with_caption,
)
from fernpay.core.consoles.forms import ActionForm
from fernpay.core.consoles.sections import FactList, Figure, FigureRow, Link, Notice, Section, Table
from fernpay.core.countries import get_country_names
from fernpay.core.money import format_money
from fernpay.ledger.models import TransactionStatus
from fernpay.operations import services
from fernpay.operations.site import operations_site
from fernpay.users.models import DeletionStatus, User

RECENT_TRANSACTION_COUNT = 15
TRANSACTION_TONES: dict[str, Tone] = {
    TransactionStatus.PENDING: "warning",
    TransactionStatus.PROCESSING: "info",
    TransactionStatus.COMPLETED: "success",
    TransactionStatus.FAILED: "danger",
    TransactionStatus.REVERSED: "neutral",
}


def get_worker_reference(user: User) -> str:
    """Identify `user` in the audit log, which outlives the erasure of their name."""
    return user.id.hex[:8].upper()


class SuspensionForm(ActionForm):
    reason = forms.CharField(
        max_length=300, widget=forms.Textarea, help_text="The worker sees these exact words."
    )


class SuspensionFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("suspended", "Suspended")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[User]) -> QuerySet[User]:
        return queryset.exclude(suspension_reason="") if self.value() else queryset


@admin.register(User, site=operations_site)
class WorkerAdmin(ServiceAdmin):
    empty_title = "No workers yet"
    empty_text = "A worker appears here after their first sign-in to the app."
    list_display = ["render_worker", "get_country_name", "available", "pending", "render_status"]
    list_filter = [SuspensionFilter]
    list_select_related = ["wallet__available_account", "wallet__pending_account"]
    search_fields = ["full_name", "email", "^id"]
    search_help_text = "Search by name, email or reference"
    ordering = ["-created_at"]
    actions_detail = ["suspend_worker", "lift_suspension"]

    available = build_money_column("Available", "wallet.available_account.balance_cents")
    pending = build_money_column("Pending", "wallet.pending_account.balance_cents")

    @display(description="Worker", ordering="full_name")
    def render_worker(self, user: User) -> str:
        return render_with_caption(user, user.email)

    @display(description="Country", ordering="country")
    def get_country_name(self, user: User) -> str | None:
        return get_country_names().get(user.country)

    @display(description="Status")
    def render_status(self, user: User) -> str:
        if user.deletion_status in (DeletionStatus.PROCESSING, DeletionStatus.DONE):
            return render_badge("Deleted")
        if user.suspension_reason:
            return render_badge("Suspended", "danger")
        if user.deletion_status == DeletionStatus.REQUESTED:
            return render_badge("Deletion requested", "warning")
        return render_badge("Active", "success")

    def get_sections(self, request: HttpRequest, user: User) -> list[Section]:
        reason = user.suspension_reason
        contracts = user.contracts.select_related("employer").order_by("-start_date")
        return [
            *([Notice(f"Suspended: {reason}", "danger")] if reason else []),
            FigureRow(
                [
                    Figure("Available", format_money(user.wallet.available_cents), is_primary=True),
                    Figure("Pending", format_money(user.wallet.pending_cents)),
                ]
            ),
            FactList(
                "Profile",
                [
                    ("Status", self.render_status(user)),
                    ("Email", user.email),
                    ("Country", self.get_country_name(user)),
                    ("Joined", user.created_at.date()),
                    ("Reference", get_worker_reference(user)),
                ],
            ),
            Table(
                "Contracts",
                ["Employer", "Role", "Status"],
                [[row.employer, row.role, row.get_status_display()] for row in contracts],
                empty_text="No employer has invited this worker.",
                is_half_width=True,
            ),
            _build_transaction_table(user),
        ]

    def is_action_available(self, request: HttpRequest, user: User, name: str) -> bool:
        return name == ("lift_suspension" if user.suspension_reason else "suspend_worker")

    @action(description="Suspend", url_path="suspend", icon="pause_circle")
    def suspend_worker(self, request: HttpRequest, object_id: str) -> HttpResponse:
        user = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            services.suspend_worker(user=user, reason=values["reason"])
            return self._build_result(user, "Suspended")

        return self.run_action(
            request,
            title=f"Suspend {user}",
            description="New withdrawals and card payments are refused. Pay still arrives.",
            form_class=SuspensionForm,
            submit_label="Suspend and notify",
            is_destructive=True,
            submit=submit,
        )

    @action(description="Lift suspension", url_path="resume", variant=ActionVariant.PRIMARY)
    def lift_suspension(self, request: HttpRequest, object_id: str) -> HttpResponse:
        user = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            services.lift_suspension(user=user)
            return self._build_result(user, "Lifted the suspension of")

        return self.run_action(
            request,
            title="Lift suspension",
            summary=[("Worker", user), ("Suspended because", user.suspension_reason)],
            submit_label="Lift and notify",
            submit=submit,
        )

    def _build_result(self, user: User, change: str) -> ActionResult:
        message = f"{change} worker {get_worker_reference(user)}."
        return ActionResult(user.wallet, message, self.get_page_url("change", user.id))


def _build_transaction_table(user: User) -> Table:
    transactions = user.wallet.transactions.order_by("-created_at", "-id")
    rows = [
        [
            render_with_caption(row.counterparty, row.get_type_display()),
            row.created_at,
            render_badge(row.get_status_display(), TRANSACTION_TONES[row.status]),
            render_money(row.amount_cents),
        ]
        for row in transactions[:RECENT_TRANSACTION_COUNT]
    ]
    url = reverse("operations:ledger_transfer_changelist", query={"q": get_worker_reference(user)})
    columns = ["Transaction", "When", "Status", "Amount"]
    return Table("Recent activity", columns, rows, link=Link("See in the ledger", url))
