from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Count, Q, QuerySet, Sum
from django.http import HttpRequest, HttpResponse
from django.urls import reverse
from django.utils.safestring import SafeString
from unfold.decorators import action
from unfold.enums import ActionVariant

from fernpay.core.consoles.admin import ActionResult, ServiceAdmin
from fernpay.core.consoles.display import build_column, render_badge, render_link, render_money
from fernpay.core.consoles.forms import ActionForm
from fernpay.core.consoles.sections import Link, Notice, Section, Table
from fernpay.core.errors import DomainError
from fernpay.operations.admin.payouts.batch_files import FileFormat, build_batch_response
from fernpay.operations.admin.payouts.sections import render_state
from fernpay.operations.site import operations_site
from fernpay.withdrawals.choices import DestinationType, PayoutState
from fernpay.withdrawals.models import PayoutBatch
from fernpay.withdrawals.selectors import list_exportable_payouts
from fernpay.withdrawals.services.batch_results import FAILURE_REASON_NAMES, import_batch_results
from fernpay.withdrawals.services.batches import (
    MAX_BATCH_SIZE,
    create_payout_batch,
    download_payout_batch,
)


def list_type_choices() -> list[tuple[str, str]]:
    """Return the destination types with their queue lengths, longest first."""
    counts = dict(list_exportable_payouts().values_list("destination_type").annotate(Count("id")))
    return [
        (value, f"{label} ({counts.get(value, 0):,} waiting)")
        for value, label in sorted(DestinationType.choices, key=lambda row: -counts.get(row[0], 0))
    ]


class ExportForm(ActionForm):
    destination_type = forms.ChoiceField(label="Method", choices=list_type_choices)


class DownloadForm(ActionForm):
    file_format = forms.ChoiceField(label="Format", choices=FileFormat.choices)


class CopyDownloadForm(DownloadForm):
    is_copy_confirmed = forms.BooleanField(
        label="I have checked that none of these payouts was sent from the first file",
        error_messages={"required": "This batch was already downloaded. Confirm to get a copy."},
    )


class ResultsForm(ActionForm):
    file = forms.FileField(label="CSV or Excel file")


@admin.display(description="Status")
def render_batch_status(batch: Any) -> SafeString:
    if not batch.open_count:
        return render_badge("Settled", "success")
    if not batch.downloaded_at:
        return render_badge("Not downloaded", "warning")
    return render_badge(f"{batch.open_count:,} without a result", "info")


@admin.register(PayoutBatch, site=operations_site)
class PayoutBatchAdmin(ServiceAdmin):
    list_description = "Export waiting payouts, pay them from the file, then import the results."
    empty_title = "No batches yet"
    empty_text = "Export a batch when payouts are waiting."
    list_display = ["reference", "destination_type", "exported", "payouts", render_batch_status]
    search_fields = ["reference"]
    search_help_text = "Search by reference"
    ordering = ["-created_at"]
    actions_list = ["export_batch"]
    actions_detail = ["download_file", "import_results"]

    exported = build_column("Exported", "created_at")
    payouts = build_column("Payouts", "payout_count")

    def get_queryset(self, request: HttpRequest) -> QuerySet[PayoutBatch]:
        return PayoutBatch.objects.annotate(
            payout_count=Count("withdrawals"),
            open_count=Count("withdrawals", filter=Q(withdrawals__state=PayoutState.EXPORTED)),
        )

    def get_sections(self, request: HttpRequest, batch: Any) -> list[Section]:
        totals = batch.withdrawals.values_list("target_currency").annotate(
            Count("id"), Sum("target_amount_minor")
        )
        sections: list[Section] = [
            Table(
                f"{batch.get_destination_type_display()} totals",
                ["Currency", "Payouts", "Amount"],
                [
                    [currency, count, render_money(total_minor, currency)]
                    for currency, count, total_minor in totals.order_by("target_currency")
                ],
            ),
            Table(
                "Payouts",
                ["Reference", "Worker", "To", "Status", "Amount"],
                [
                    [
                        render_link(
                            payout,
                            reverse("operations:withdrawals_withdrawal_change", args=[payout.id]),
                        ),
                        payout.user,
                        payout.destination_summary,
                        render_state(payout),
                        render_money(payout.target_amount_minor, payout.target_currency),
                    ]
                    for payout in batch.withdrawals.select_related("user").order_by("created_at")
                ],
            ),
        ]
        if batch.open_count and not batch.downloaded_at:
            link = Link("Download", self.get_page_url("download_file", batch.id))
            sections.insert(0, Notice("Nobody has downloaded this batch yet.", "warning", link))
        return sections

    def is_action_available(self, request: HttpRequest, batch: Any, name: str) -> bool:
        return bool(batch.open_count)

    @action(description="Export batch", url_path="new", variant=ActionVariant.PRIMARY)
    def export_batch(self, request: HttpRequest) -> HttpResponse:
        def submit(values: dict[str, Any]) -> ActionResult:
            batch = create_payout_batch(**values)
            message = f"Exported {batch.get_destination_type_display()} payouts in {batch}."
            return ActionResult(batch, message, self.get_page_url("change", batch.id))

        return self.run_action(
            request,
            title="Export batch",
            description=(
                f"The batch takes the oldest waiting payouts, up to {MAX_BATCH_SIZE:,}. "
                "They can’t be exported again."
            ),
            form_class=ExportForm,
            submit_label="Export",
            submit=submit,
        )

    @action(description="Download", url_path="download")
    def download_file(self, request: HttpRequest, object_id: str) -> HttpResponse:
        """Answer the form with a file. `run_action` would store the details for replay."""
        batch = self.get_object_or_404(request, object_id)
        form = (CopyDownloadForm if batch.downloaded_at else DownloadForm)(request.POST or None)
        if form.is_valid():
            try:
                batch_file = download_payout_batch(
                    batch_id=batch.id, is_copy_confirmed="is_copy_confirmed" in form.cleaned_data
                )
            except DomainError as error:
                form.add_domain_error(error)
            else:
                self.log_change(request, batch, f"Downloaded {batch_file.name}.")
                return build_batch_response(batch_file, form.cleaned_data["file_format"])
        context = {
            "title": f"Download {batch}",
            "description": "The file has the full details of the payouts without a result.",
            "summary": [("First downloaded", batch.downloaded_at)] if batch.downloaded_at else [],
            "form": form,
            "submit_label": "Download a copy" if batch.downloaded_at else "Download",
            "is_destructive": bool(batch.downloaded_at),
            "cancel_url": self.get_page_url("change", batch.id),
        }
        return self.render_page(request, "core/consoles/action.html", context)

    @action(description="Import results", url_path="results", variant=ActionVariant.PRIMARY)
    def import_results(self, request: HttpRequest, object_id: str) -> HttpResponse:
        batch = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            summary = import_batch_results(batch=batch, **values)
            message = (
                f"Imported results for {batch}: {summary.paid_count:,} paid, "
                f"{summary.failed_count:,} failed, {summary.open_count:,} still without a result."
            )
            return ActionResult(batch, message, self.get_page_url("change", batch.id))

        return self.run_action(
            request,
            title=f"Import results for {batch}",
            description="Fill in the batch file’s last three columns. Rows left empty stay open.",
            summary=[
                ("Result", "paid or failed"),
                ("Payout reference", "If paid: the reference or transaction hash"),
                ("Failure reason", f"If failed: {FAILURE_REASON_NAMES}"),
            ],
            form_class=ResultsForm,
            submit_label="Import",
            submit=submit,
        )
