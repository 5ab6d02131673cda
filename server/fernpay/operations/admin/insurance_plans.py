from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Count, Q, QuerySet
from django.forms import model_to_dict
from django.http import HttpRequest, HttpResponse
from unfold.decorators import action
from unfold.enums import ActionVariant

from fernpay.core.consoles.admin import ActionResult, ServiceAdmin
from fernpay.core.consoles.display import (
    build_column,
    build_money_column,
    render_badge,
)
from fernpay.core.consoles.forms import ActionForm, UsdAmountField
from fernpay.core.consoles.sections import FactList, Figure, FigureRow, Section, Table
from fernpay.core.money import format_money, to_decimal
from fernpay.insurance.models import InsurancePlan, PolicyStatus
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
    list_display = [
        "name",
        "tier",
        "render_availability",
        "active_policies",
        "premium",
        "per_dependent",
    ]
    ordering = ["premium_cents"]
    actions_list = ["add_plan"]
    actions_detail = ["edit_plan"]

    active_policies = build_column("Active policies", "active_policy_count")
    premium = build_money_column("Monthly premium", "premium_cents")
    per_dependent = build_money_column("Each dependent", "dependent_premium_cents")

    @admin.display(description="Status", ordering="is_on_sale")
    def render_availability(self, plan: InsurancePlan) -> str:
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
            FactList("Plan", [("Tier", plan.tier), ("Status", self.render_availability(plan))]),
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
