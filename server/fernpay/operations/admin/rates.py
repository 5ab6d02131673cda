from decimal import Decimal
from typing import Any

from babel.numbers import get_currency_name
from django import forms
from django.contrib import admin
from django.contrib.humanize.templatetags.humanize import naturaltime
from django.http import HttpRequest, HttpResponse
from django.template.defaultfilters import pluralize
from django.urls import reverse
from django.utils import timezone
from django.utils.timesince import timeuntil
from unfold.decorators import action
from unfold.enums import ActionVariant

from fernpay.core.consoles.admin import ActionResult, ServiceAdmin
from fernpay.core.consoles.display import build_column, render_badge, render_with_caption
from fernpay.core.consoles.forms import ActionForm
from fernpay.core.consoles.sections import FactList, Link, Notice, Section
from fernpay.core.currencies import USD
from fernpay.fx import expiry
from fernpay.fx.models import FxRate, HeldRate
from fernpay.fx.rate_files import import_rate_file
from fernpay.fx.updates import MAX_RATE_CHANGE, confirm_held_rate, discard_held_rate
from fernpay.fx.wise import is_wise_configured
from fernpay.operations.site import operations_site


def get_rate_notices() -> list[Section]:
    """Return the warnings about rates, for the dashboard and the list of rates."""
    import_link = Link("Import rates", reverse("operations:fx_fxrate_import_rates"))
    aging_rates = list(expiry.get_aging_rates())
    stale_rates = [rate for rate in aging_rates if expiry.get_expiry_time(rate) < timezone.now()]
    expiring_rates = aging_rates[len(stale_rates) :]
    notices: list[Section] = []
    if not FxRate.objects.exists():
        text = "There are no exchange rates, so only US dollars can be paid or withdrawn."
        notices.append(Notice(text, "danger", import_link))
    if stale_rates:
        text = (
            f"Rates for {expiry.format_currency_list(stale_rates)} are stale. "
            "Withdrawals and payroll in those currencies have stopped."
        )
        notices.append(Notice(text, "danger", import_link))
    if expiring_rates:
        remaining_time = timeuntil(expiry.get_expiry_time(expiring_rates[0]))
        text = (
            f"Rates for {expiry.format_currency_list(expiring_rates)} go stale in {remaining_time}."
        )
        notices.append(Notice(text, "warning", import_link))
    if held_count := HeldRate.objects.count():
        text = (
            f"{held_count} new {pluralize(held_count, 'rate needs,rates need')} your confirmation."
        )
        link = Link("Review", reverse("operations:fx_heldrate_changelist"))
        notices.append(Notice(text, "warning", link))
    return notices


def format_rate(rate: Decimal | None) -> str:
    return "—" if rate is None else f"{rate.normalize():,f}"


class RateFileForm(ActionForm):
    file = forms.FileField(
        label="CSV or XLSX file",
        help_text="Two columns: currency and rate. For example, EUR and 0.92.",
    )


class HeldRateForm(ActionForm):
    expected_rate = forms.DecimalField(widget=forms.HiddenInput)


class BaseRateAdmin(ServiceAdmin):
    ordering = ["currency"]

    @admin.display(description="Currency", ordering="currency")
    def currency_name(self, row: FxRate | HeldRate) -> str:
        return render_with_caption(row.currency, get_currency_name(row.currency, locale="en"))


@admin.register(FxRate, site=operations_site)
class FxRateAdmin(BaseRateAdmin):
    list_description = "Quotes, expenses and payroll use these rates without a markup."
    empty_title = "No rates yet"
    empty_text = "Import a file, or connect Wise to load rates automatically."
    list_display = ["currency_name", "units", "updated", "state"]
    list_display_links = None
    fields = ["currency", "units", "updated"]
    search_fields = ["currency"]
    search_help_text = "Search by currency code"
    actions_list = ["import_rates"]

    @admin.display(description="Per US dollar", ordering="rate")
    def units(self, row: FxRate) -> str:
        return format_rate(row.rate)

    @admin.display(description="Updated", ordering="fetched_at")
    def updated(self, row: FxRate) -> str:
        return naturaltime(row.fetched_at)

    @admin.display(description="Status")
    def state(self, row: FxRate) -> str:
        if expiry.get_expiry_time(row) < timezone.now():
            return render_badge("Stale", "danger")
        if row.fetched_at < expiry.get_warning_cutoff():
            return render_badge("Going stale", "warning")
        return render_badge("Current", "success")

    def get_list_sections(self, request: HttpRequest) -> list[Section]:
        if is_wise_configured():
            return get_rate_notices()
        return [
            *get_rate_notices(),
            Notice("Wise is not connected. Rates change only when you import a file."),
        ]

    @action(
        description="Import rates", url_path="import", icon="upload", variant=ActionVariant.PRIMARY
    )
    def import_rates(self, request: HttpRequest) -> HttpResponse:
        def submit(values: dict[str, Any]) -> ActionResult:
            update = import_rate_file(file=values["file"])
            # An import has no row of its own, so the audit log files it under the base currency.
            return ActionResult(FxRate(currency=USD), update.summary)

        return self.run_action(
            request,
            title="Import rates",
            description=(
                "A rate is what one US dollar buys. One that is not positive, or has moved by more "
                f"than {MAX_RATE_CHANGE:.0%}, is held for your confirmation."
            ),
            form_class=RateFileForm,
            submit_label="Import rates",
            submit=submit,
        )


@admin.register(HeldRate, site=operations_site)
class HeldRateAdmin(BaseRateAdmin):
    list_description = "Until you confirm a new rate, the previous one is used while it is current."
    empty_title = "No rates are held"
    empty_text = (
        f"A rate appears here if it is not positive or moves by over {MAX_RATE_CHANGE:.0%}."
    )
    list_display = ["currency_name", "previous", "proposed", "movement", "source", "received"]
    actions_detail = ["discard_rate", "confirm_rate"]

    received = build_column("Received", "fetched_at")

    @admin.display(description="Previous rate")
    def previous(self, row: HeldRate) -> str:
        return format_rate(row.previous_rate)

    @admin.display(description="New rate")
    def proposed(self, row: HeldRate) -> str:
        return format_rate(row.rate)

    @admin.display(description="Change")
    def movement(self, row: HeldRate) -> str:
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
            ("Previous rate", self.previous(row)),
            ("New rate", self.proposed(row)),
            ("Change", self.movement(row)),
            ("Source", row.get_source_display()),
            ("Received", row.fetched_at),
        ]
