from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Count, Q, QuerySet
from django.forms import model_to_dict
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.utils.formats import date_format
from unfold.decorators import action
from unfold.enums import ActionVariant

from fernpay.core.consoles.admin import ActionResult, ServiceAdmin
from fernpay.core.consoles.display import (
    build_column,
    build_money_column,
    render_badge,
    render_money,
    render_with_caption,
)
from fernpay.core.consoles.forms import ActionForm, UsdAmountField
from fernpay.core.consoles.sections import FactList, Figure, FigureRow, Notice, Section, Table
from fernpay.core.dates import format_date
from fernpay.core.downloads import build_file_response
from fernpay.core.money import format_money, to_decimal
from fernpay.insurance.insured_list import render_insured_list
from fernpay.insurance.models import InsurancePlan, Policy, PolicyStatus
from fernpay.insurance.pricing import compute_renewal_cents
from fernpay.insurance.services.plans import create_plan, update_plan
from fernpay.operations.site import operations_site


class PlanForm(ActionForm):
    half_width_fields = ["name", "tier", "premium_cents", "dependent_premium_cents"]

    name = forms.CharField(max_length=60)
    tier = forms.CharField(max_length=30)
    premium_cents = UsdAmountField(label="Monthly premium, in USD")
    dependent_premium_cents = UsdAmountField(label="For each dependent, in USD")
    coverage = forms.CharField(
        max_length=1000, widget=forms.Textarea({"rows": 5}), help_text="One benefit per line."
    )
    is_on_sale = forms.BooleanField(
        label="Offer this plan to workers",
        required=False,
        initial=True,
        help_text="Existing policies renew either way.",
    )


def describe_prices(plan: InsurancePlan) -> str:
    dependent_price = format_money(plan.dependent_premium_cents)
    return f"{format_money(plan.premium_cents)} plus {dependent_price} for each dependent"


@admin.register(InsurancePlan, site=operations_site)
class InsurancePlanAdmin(ServiceAdmin):
    empty_title = "No plans yet"
    empty_text = "Add a plan, and workers can buy it in the app."
    list_display = ["name", "tier", "availability", "active_policies", "premium", "per_dependent"]
    ordering = ["premium_cents"]
    actions_list = ["add_plan"]
    actions_detail = ["edit_plan"]

    active_policies = build_column("Active policies", "active_policy_count")
    premium = build_money_column("Monthly premium", "premium_cents")
    per_dependent = build_money_column("Each dependent", "dependent_premium_cents")

    @admin.display(description="Status", ordering="is_on_sale")
    def availability(self, plan: InsurancePlan) -> str:
        return (
            render_badge("On sale", "success") if plan.is_on_sale else render_badge("Not offered")
        )

    def get_queryset(self, request: HttpRequest) -> QuerySet[InsurancePlan]:
        is_active = Q(policies__status=PolicyStatus.ACTIVE)
        return InsurancePlan.objects.annotate(
            active_policy_count=Count("policies", filter=is_active)
        )

    def get_sections(self, request: HttpRequest, plan: Any) -> list[Section]:
        figures = [
            Figure("Monthly premium", format_money(plan.premium_cents), is_primary=True),
            Figure("Each dependent", format_money(plan.dependent_premium_cents)),
            Figure("Active policies", f"{plan.active_policy_count:,}"),
        ]
        benefits = [[benefit] for benefit in plan.coverage.splitlines()]
        return [
            FigureRow(figures),
            FactList("Plan", [("Tier", plan.tier), ("Status", self.availability(plan))]),
            Table("Coverage", ["Benefit"], benefits, is_half_width=True),
        ]

    @action(description="Add plan", url_path="new", icon="add", variant=ActionVariant.PRIMARY)
    def add_plan(self, request: HttpRequest) -> HttpResponse:
        def submit(values: dict[str, Any]) -> ActionResult:
            plan = create_plan(**values)
            return ActionResult(plan, f"Added {plan} at {describe_prices(plan)}.")

        return self.run_action(
            request, title="Add plan", form_class=PlanForm, submit_label="Add plan", submit=submit
        )

    @action(description="Edit plan", url_path="edit", variant=ActionVariant.PRIMARY)
    def edit_plan(self, request: HttpRequest, object_id: str) -> HttpResponse:
        plan = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            update_plan(plan=plan, **values)
            availability = "on sale" if plan.is_on_sale else "not offered"
            return ActionResult(plan, f"Saved {plan}: {describe_prices(plan)}, {availability}.")

        prices = {
            "premium_cents": to_decimal(plan.premium_cents),
            "dependent_premium_cents": to_decimal(plan.dependent_premium_cents),
        }
        return self.run_action(
            request,
            title=f"Edit {plan}",
            description="Policyholders are told of a new price and pay it from their next renewal.",
            form_class=PlanForm,
            initial=model_to_dict(plan) | prices,
            submit_label="Save plan",
            submit=submit,
        )


@admin.register(Policy, site=operations_site)
class PolicyAdmin(ServiceAdmin):
    empty_title = "No policies yet"
    empty_text = "A policy appears here when a worker buys a plan."
    list_display = ["holder", "plan", "state", "first_day", "last_paid_day", "next_premium"]
    list_filter = ["status"]
    search_fields = ["user__full_name", "user__email"]
    search_help_text = "Search by name or email"
    ordering = ["-created_at"]
    actions_list = ["export_insured_list"]

    first_day = build_column("First day", "start_date")

    @admin.display(description="Policyholder", ordering="user__full_name")
    def holder(self, policy: Policy) -> str:
        return render_with_caption(policy.user, policy.user.email)

    @admin.display(description="Status", ordering="status")
    def state(self, policy: Policy) -> str:
        if policy.lapses_on:
            return render_badge("Overdue", "warning")
        if policy.status == PolicyStatus.ACTIVE:
            return render_badge("Active", "success")
        return render_badge(policy.get_status_display())

    @admin.display(description="Paid through", ordering="renews_on")
    def last_paid_day(self, policy: Policy) -> str:
        return date_format(policy.paid_through)

    @admin.display(description="Next premium")
    def next_premium(self, policy: Policy) -> str:
        is_active = policy.status == PolicyStatus.ACTIVE
        return render_money(compute_renewal_cents(policy) if is_active else None)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Policy]:
        return Policy.objects.select_related("plan", "user").prefetch_related("dependents")

    def get_sections(self, request: HttpRequest, policy: Policy) -> list[Section]:
        facts = [
            ("Policyholder", self.holder(policy)),
            ("Status", self.state(policy)),
            ("First day", policy.start_date),
            ("Paid through", policy.paid_through),
            ("Next premium", self.next_premium(policy)),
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
