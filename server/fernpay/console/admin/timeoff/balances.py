from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from unfold.decorators import action
from unfold.enums import ActionVariant

from fernpay.console.contract_terms import AnnualLeaveField
from fernpay.console.site import EmployerScopedAdmin, console_site
from fernpay.contracts.models import Contract
from fernpay.core.consoles.admin import ActionResult
from fernpay.core.consoles.display import build_column
from fernpay.core.consoles.forms import ActionForm
from fernpay.core.consoles.sections import Section, Table
from fernpay.timeoff.balances import (
    compute_balances,
    compute_remaining_days,
    get_entitled_days,
    prefetch_balance_rows,
)
from fernpay.timeoff.day_counts import format_days
from fernpay.timeoff.models import LeaveContract, LeaveType
from fernpay.timeoff.services.entitlements import set_entitlement


def get_current_year() -> int:
    return timezone.localdate().year


def list_year_choices() -> list[tuple[int, str]]:
    return [(year, str(year)) for year in range(get_current_year() - 1, get_current_year() + 2)]


class EntitlementForm(ActionForm):
    half_width_fields = ["year", "days"]

    year = forms.TypedChoiceField(choices=list_year_choices, coerce=int)
    days = AnnualLeaveField(label="Days of annual leave")
    covers_later_years = forms.BooleanField(
        label="Also apply to later years",
        help_text="Leave this off for days carried over, or for a part year.",
        required=False,
    )


@admin.register(LeaveContract, site=console_site)
class LeaveBalanceAdmin(EmployerScopedAdmin):
    list_description = "This year’s annual leave. Open a worker to change their entitlement."
    empty_title = "No balances yet"
    empty_text = "Each signed contract has a balance per calendar year."
    list_display = ["worker", "role", "entitled_days", "booked_days", "remaining_days"]
    search_fields = ["full_name__unaccent"]
    search_help_text = "Search by worker"
    ordering = ["full_name"]
    actions_detail = ["change_entitlement"]

    worker = build_column("Worker", "full_name")

    @admin.display(description="Entitlement")
    def entitled_days(self, contract: Contract) -> str:
        return format_days(get_entitled_days(contract=contract, year=get_current_year()))

    @admin.display(description="Approved or pending")
    def booked_days(self, contract: Contract) -> str:
        balances = compute_balances(contract=contract, year=get_current_year())
        return format_days(balances[LeaveType.ANNUAL].used_days)

    @admin.display(description="Left")
    def remaining_days(self, contract: Contract) -> str:
        return format_days(compute_remaining_days(contract=contract, year=get_current_year()))

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        contracts = (
            super()
            .get_queryset(request)
            .filter(signed_at__isnull=False)
            .exclude(end_date__year__lt=get_current_year())
        )
        return prefetch_balance_rows(contracts, first_year=get_current_year() - 1)

    def get_sections(self, request: HttpRequest, contract: Contract) -> list[Section]:
        years = [year for year, _ in list_year_choices() if year >= contract.start_date.year]
        return [
            Table(
                "Approved and pending leave",
                ["Year", "Entitlement", "Left", *LeaveType.labels],
                [build_year_row(contract, year) for year in years],
            )
        ]

    @action(
        description="Set entitlement",
        url_path="entitlement",
        icon="edit_calendar",
        variant=ActionVariant.PRIMARY,
    )
    def change_entitlement(self, request: HttpRequest, object_id: str) -> HttpResponse:
        contract = self.get_object_or_404(request, object_id)
        year = get_current_year()

        def submit(values: dict[str, Any]) -> ActionResult:
            entitlement = set_entitlement(contract=contract, **values)
            message = f"Set the annual leave of {contract.full_name} to {entitlement}."
            return ActionResult(contract, message, self.get_page_url("change", contract.id))

        return self.run_action(
            request,
            title=f"Annual leave of {contract.full_name}",
            form_class=EntitlementForm,
            initial={"year": year, "days": get_entitled_days(contract=contract, year=year)},
            submit_label="Set entitlement",
            submit=submit,
        )


def build_year_row(contract: Contract, year: int) -> list[str]:
    day_counts = [
        get_entitled_days(contract=contract, year=year),
        compute_remaining_days(contract=contract, year=year),
        *(balance.used_days for balance in compute_balances(contract=contract, year=year).values()),
    ]
    return [str(year), *map(format_days, day_counts)]
