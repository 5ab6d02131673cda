import re
from decimal import Decimal
from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.template.defaultfilters import pluralize
from unfold.decorators import action
from unfold.enums import ActionVariant
from unfold.widgets import UnfoldAdminTextareaWidget

from fernpay.core.consoles.admin import ActionResult, ServiceAdmin
from fernpay.core.consoles.forms import ActionForm, UsdAmountField
from fernpay.core.consoles.sections import Figure, FigureRow, Section, Table
from fernpay.core.currencies import get_currencies
from fernpay.core.money import format_money, to_decimal
from fernpay.operations.site import operations_site
from fernpay.withdrawals.models import PayoutMethod
from fernpay.withdrawals.providers.registry import get_configured_provider
from fernpay.withdrawals.services.payout_methods import update_payout_method


class PayoutMethodForm(ActionForm):
    half_width_fields = ["fixed_fee_cents", "fee_percent"]

    fixed_fee_cents = UsdAmountField(label="Fixed fee, in USD")
    fee_percent = forms.DecimalField(
        label="Percentage fee", min_value=0, max_value=100, decimal_places=2
    )
    business_days = forms.IntegerField(label="Business days to arrive", min_value=1, max_value=30)
    currencies = forms.CharField(
        widget=UnfoldAdminTextareaWidget({"rows": 8}),
        required=False,
        max_length=2000,
        help_text="Codes separated by spaces or commas. With none, workers can’t use this method.",
    )

    def clean_currencies(self) -> list[str]:
        return re.findall(r"\w+", self.cleaned_data["currencies"].upper())


def get_fee_percent(method: PayoutMethod) -> Decimal:
    return Decimal(method.fee_basis_points) / 100


@admin.display(description="Fee")
def format_fee(method: PayoutMethod) -> str:
    parts = []
    if method.fixed_fee_cents:
        parts.append(format_money(method.fixed_fee_cents))
    if method.fee_basis_points:
        parts.append(f"{get_fee_percent(method)}%")
    return " + ".join(parts) or "Free"


@admin.display(description="Arrives in")
def format_business_days(method: PayoutMethod) -> str:
    return f"{method.business_days} business day{pluralize(method.business_days)}"


@admin.display(description="Paid by")
def get_provider_name(method: PayoutMethod) -> str:
    return get_configured_provider(method.type).label


@admin.display(description="Currencies")
def count_currencies(method: PayoutMethod) -> int:
    return len(method.currencies)


@admin.register(PayoutMethod, site=operations_site)
class PayoutMethodAdmin(ServiceAdmin):
    list_title = "Fees and currencies"
    list_description = "The exchange rate has no markup, so the fee is a withdrawal’s whole cost."
    list_display = ["type", format_fee, format_business_days, count_currencies, get_provider_name]
    ordering = ["type"]
    actions_detail = ["edit_terms"]

    def get_sections(self, request: HttpRequest, method: PayoutMethod) -> list[Section]:
        return [
            FigureRow(
                [
                    Figure("Fee", format_fee(method), is_primary=True),
                    Figure("Arrives in", format_business_days(method)),
                    Figure("Paid by", get_provider_name(method)),
                ]
            ),
            Table(
                "Currencies",
                ["Code", "Name"],
                [[code, get_currencies()[code].name] for code in method.currencies],
                empty_text="Workers can’t use this method until it has a currency.",
            ),
        ]

    @action(description="Edit", url_path="edit", variant=ActionVariant.PRIMARY)
    def edit_terms(self, request: HttpRequest, object_id: str) -> HttpResponse:
        method = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            updated = update_payout_method(
                destination_type=method.type,
                fixed_fee_cents=values["fixed_fee_cents"],
                fee_basis_points=int(values["fee_percent"] * 100),
                business_days=values["business_days"],
                currencies=values["currencies"],
            )
            message = (
                f"Changed {updated} withdrawals. Fee: {format_fee(updated)}. "
                f"Arrival: {format_business_days(updated)}. "
                f"Currencies: {count_currencies(updated)}."
            )
            return ActionResult(updated, message)

        return self.run_action(
            request,
            title=f"Edit {method} withdrawals",
            description="Changes apply to new quotes.",
            form_class=PayoutMethodForm,
            initial={
                "fixed_fee_cents": to_decimal(method.fixed_fee_cents),
                "fee_percent": get_fee_percent(method),
                "business_days": method.business_days,
                "currencies": " ".join(method.currencies),
            },
            submit_label="Save",
            submit=submit,
        )
