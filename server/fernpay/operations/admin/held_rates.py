from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from unfold.decorators import action
from unfold.enums import ActionVariant

from fernpay.core.consoles.admin import ActionResult
from fernpay.core.consoles.display import build_column, render_badge
from fernpay.core.consoles.forms import ActionForm
from fernpay.core.consoles.sections import FactList, Section
from fernpay.fx.models import HeldRate
from fernpay.fx.updates import MAX_RATE_CHANGE, confirm_held_rate, discard_held_rate
from fernpay.operations.admin.rates import BaseRateAdmin, format_rate
from fernpay.operations.site import operations_site


class HeldRateForm(ActionForm):
    expected_rate = forms.DecimalField(widget=forms.HiddenInput)


@admin.register(HeldRate, site=operations_site)
class HeldRateAdmin(BaseRateAdmin):
    list_description = "Until you confirm a new rate, the previous one is used while it is current."
    empty_title = "No rates are held"
    empty_text = (
        f"A rate appears here if it is not positive or moves by over {MAX_RATE_CHANGE:.0%}."
    )
    list_display = [
        "render_currency",
        "format_previous_rate",
        "format_new_rate",
        "render_rate_change",
        "source",
        "received",
    ]
    actions_detail = ["discard_rate", "confirm_rate"]

    received = build_column("Received", "fetched_at")

    @admin.display(description="Previous rate")
    def format_previous_rate(self, row: HeldRate) -> str:
        return format_rate(row.previous_rate)

    @admin.display(description="New rate")
    def format_new_rate(self, row: HeldRate) -> str:
        return format_rate(row.rate)

    @admin.display(description="Change")
    def render_rate_change(self, row: HeldRate) -> str:
        if row.rate <= 0 or row.previous_rate is None:
            return render_badge("Not positive", "danger")
        return render_badge(f"{row.rate / row.previous_rate - 1:+,.1%}", "warning")

    def get_sections(self, request: HttpRequest, row: HeldRate) -> list[Section]:
        return [FactList("Units per US dollar", self._list_facts(row))]

    def is_action_available(self, request: HttpRequest, row: HeldRate, name: str) -> bool:
        return name != "confirm_rate" or row.rate > 0

    @action(description="Confirm rate", url_path="confirm", variant=ActionVariant.PRIMARY)
    def confirm_rate(self, request: HttpRequest, object_id: str) -> HttpResponse:
        row = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            confirm_held_rate(currency=row.currency, **values)
            rate = format_rate(values["expected_rate"])
            return ActionResult(row, f"Confirmed {rate} {row.currency} per US dollar.")

        return self.run_action(
            request,
            title=f"Confirm the {row.currency} rate",
            description="Check it against another source. Withdrawals and payroll use it at once.",
            summary=self._list_facts(row),
            form_class=HeldRateForm,
            initial={"expected_rate": row.rate},
            submit_label="Confirm rate",
            submit=submit,
        )

    @action(description="Discard", url_path="discard")
    def discard_rate(self, request: HttpRequest, object_id: str) -> HttpResponse:
        row = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            discard_held_rate(currency=row.currency)
            return ActionResult(
                row, f"Discarded {format_rate(row.rate)} {row.currency} per US dollar."
            )

        return self.run_action(
            request,
            title=f"Discard the new {row.currency} rate",
            description="The previous rate stays in use until it is replaced or goes stale.",
            summary=self._list_facts(row),
            submit_label="Discard rate",
            submit=submit,
            is_destructive=True,
        )

    def _list_facts(self, row: HeldRate) -> list[tuple[str, object]]:
        return [
            ("Previous rate", self.format_previous_rate(row)),
            ("New rate", self.format_new_rate(row)),
            ("Change", self.render_rate_change(row)),
            ("Source", row.get_source_display()),
            ("Received", row.fetched_at),
        ]
