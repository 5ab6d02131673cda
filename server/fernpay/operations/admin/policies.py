from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.utils.formats import date_format
from unfold.decorators import action

from fernpay.core.consoles.admin import ServiceAdmin
from fernpay.core.consoles.display import (
    build_column,
    render_badge,
    render_money,
    render_with_caption,
)
from fernpay.core.consoles.sections import FactList, Notice, Section, Table
from fernpay.core.dates import format_date
from fernpay.core.downloads import build_file_response
from fernpay.insurance.insured_list import render_insured_list
from fernpay.insurance.models import Policy, PolicyStatus
from fernpay.insurance.pricing import compute_renewal_cents
from fernpay.operations.site import operations_site


@admin.register(Policy, site=operations_site)
class PolicyAdmin(ServiceAdmin):
    empty_title = "No policies yet"
    empty_text = "A policy appears here when a worker buys a plan."
    list_display = [
        "render_holder",
        "plan",
        "render_status",
        "first_day",
        "format_paid_through",
        "render_next_premium",
    ]
    list_filter = ["status"]
    search_fields = ["user__full_name", "user__email"]
    search_help_text = "Search by name or email"
    ordering = ["-created_at"]
    actions_list = ["export_insured_list"]

    first_day = build_column("First day", "start_date")

    @admin.display(description="Policyholder", ordering="user__full_name")
    def render_holder(self, policy: Policy) -> str:
        return render_with_caption(policy.user, policy.user.email)

    @admin.display(description="Status", ordering="status")
    def render_status(self, policy: Policy) -> str:
        if policy.lapses_on:
            return render_badge("Overdue", "warning")
        if policy.status == PolicyStatus.ACTIVE:
            return render_badge("Active", "success")
        return render_badge(policy.get_status_display())

    @admin.display(description="Paid through", ordering="renews_on")
    def format_paid_through(self, policy: Policy) -> str:
        return date_format(policy.paid_through)

    @admin.display(description="Next premium")
    def render_next_premium(self, policy: Policy) -> str:
        is_active = policy.status == PolicyStatus.ACTIVE
        return render_money(compute_renewal_cents(policy) if is_active else None)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Policy]:
        return Policy.objects.select_related("plan", "user").prefetch_related("dependents")

    def get_sections(self, request: HttpRequest, policy: Policy) -> list[Section]:
        facts = [
            ("Policyholder", self.render_holder(policy)),
            ("Status", self.render_status(policy)),
            ("First day", policy.start_date),
            ("Paid through", policy.paid_through),
            ("Next premium", self.render_next_premium(policy)),
        ]
        dependent_rows = [
            [
                row.name,
                row.get_relation_display(),
                row.birth_date,
                row.end_date or policy.end_date or "—",
            ]
            for row in policy.dependents.all()
        ]
        sections: list[Section] = [
            FactList("Policy", facts),
            Table(
                "Dependents",
                ["Name", "Relation", "Born", "Last day"],
                dependent_rows,
                empty_text="This policy covers only its holder.",
                is_half_width=True,
            ),
        ]
        if policy.lapses_on:
            text = f"The premium is overdue. Unpaid, it lapses on {format_date(policy.lapses_on)}."
            sections.insert(0, Notice(text, "warning"))
        return sections

    @action(description="Export insured list", url_path="export", icon="download")
    def export_insured_list(self, request: HttpRequest) -> HttpResponse:
        today = timezone.localdate()
        self.log_change(request, request.user, "Exported the insured list.")
        return build_file_response(
            render_insured_list(day=today),
            file_name=f"insured-{today}.csv",
            content_type="text/csv",
        )
