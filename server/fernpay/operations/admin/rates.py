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
from fernpay.core.consoles.display import render_badge, render_with_caption
from fernpay.core.consoles.forms import ActionForm
from fernpay.core.consoles.sections import Link, Notice, Section
from fernpay.core.currencies import USD
from fernpay.fx import expiry
from fernpay.fx.models import FxRate, HeldRate
from fernpay.fx.rate_files import import_rate_file
from fernpay.fx.updates import MAX_RATE_CHANGE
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


class BaseRateAdmin(ServiceAdmin):
    ordering = ["currency"]

    @admin.display(description="Currency", ordering="currency")
    def render_currency(self, row: FxRate | HeldRate) -> str:
        return render_with_caption(row.currency, get_currency_name(row.currency, locale="en"))


@admin.register(FxRate, site=operations_site)
class FxRateAdmin(BaseRateAdmin):
    list_description = "Quotes, expenses and payroll use these rates without a markup."
    empty_title = "No rates yet"
    empty_text = "Import a file, or connect Wise to load rates automatically."
    list_display = ["render_currency", "format_current_rate", "format_age", "render_status"]
    list_display_links = None
    fields = ["currency", "format_current_rate", "format_age"]
    search_fields = ["currency"]
    search_help_text = "Search by currency code"
    actions_list = ["import_rates"]

    @admin.display(description="Per US dollar", ordering="rate")
    def format_current_rate(self, row: FxRate) -> str:
        return format_rate(row.rate)

    @admin.display(description="Updated", ordering="fetched_at")
    def format_age(self, row: FxRate) -> str:
        return naturaltime(row.fetched_at)

    @admin.display(description="Status")
    def render_status(self, row: FxRate) -> str:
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
