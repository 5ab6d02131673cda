from functools import partial
from typing import Any

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.utils.text import slugify
from unfold.decorators import action
from unfold.enums import ActionVariant

from fernpay.console.admin.payroll.export import render_run_csv
from fernpay.console.admin.payroll.forms import ConfirmRunForm, StartRunForm
from fernpay.console.admin.payroll.sections import build_overview, build_run_sections
from fernpay.console.site import EmployerScopedAdmin, console_site, get_employer
from fernpay.core.consoles.admin import ActionResult
from fernpay.core.consoles.display import build_money_column, build_status_column
from fernpay.core.consoles.sections import Section
from fernpay.core.downloads import build_file_response
from fernpay.core.money import format_money
from fernpay.payroll.models import PROCESSING_STATUSES, PayrollRun, RunStatus
from fernpay.payroll.selectors import get_available_funding_cents
from fernpay.payroll.services.runs import confirm_run, discard_run, start_run

PROGRESS_REFRESH_SECONDS = 2
ACTIONS_BY_STATUS: dict[str, list[str]] = {
    RunStatus.READY: ["discard", "recalculate", "export"],
    RunStatus.FAILED: ["discard", "recalculate"],
    RunStatus.PAID: ["export"],
}


@admin.register(PayrollRun, site=console_site)
class PayrollRunAdmin(EmployerScopedAdmin):
    list_title = "Payroll"
    empty_title = "No payroll runs yet"
    empty_text = "Start a run to preview everyone’s pay. Nothing is paid until you confirm it."
    change_form_template = "console/payroll/run.html"
    list_display = ["period", "schedule", "payday", "payslips", "state", "total"]
    ordering = ["-created_at"]
    actions_list = ["start"]
    actions_detail = ["discard", "recalculate", "export"]
    # The preview itself links to this page, so that the link carries its fingerprint.
    extra_routes = {"confirm": "<str:object_id>/confirm/"}

    total = build_money_column("Total", "total_cents")
    state = build_status_column(
        {
            RunStatus.READY: "warning",
            RunStatus.PAYING: "info",
            RunStatus.PAID: "success",
            RunStatus.FAILED: "danger",
        }
    )

    @admin.display(description="Pay period", ordering="start_date")
    def period(self, run: PayrollRun) -> str:
        return str(run)

    @admin.display(ordering="kind")
    def schedule(self, run: PayrollRun) -> str:
        return run.get_kind_display()

    @admin.display(ordering="payslip_count")
    def payslips(self, run: PayrollRun) -> str:
        return f"{run.payslip_count:,}"

    def get_list_sections(self, request: HttpRequest) -> list[Section]:
        return build_overview(get_employer(request), start_url=self.get_page_url("start"))

    def get_sections(self, request: HttpRequest, run: PayrollRun) -> list[Section]:
        return build_run_sections(request, run)

    def is_action_available(self, request: HttpRequest, run: PayrollRun, name: str) -> bool:
        return name in ACTIONS_BY_STATUS.get(run.status, [])

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> Any:
        response = super().render_change_form(request, context, *args, **kwargs)
        if context["original"].status in PROCESSING_STATUSES:
            response["Refresh"] = PROGRESS_REFRESH_SECONDS
        return response

    @action(description="Start a run", icon="add", variant=ActionVariant.PRIMARY)
    def start(self, request: HttpRequest) -> HttpResponse:
        employer = get_employer(request)

        def submit(values: dict[str, Any]) -> ActionResult:
            kind, day = values["period"]
            run = start_run(employer=employer, kind=kind, day=day)
            return self._build_result(run, f"Started a payroll preview for {run}.")

        return self.run_action(
            request,
            title="Start a run",
            description="You’ll see a preview first. Nothing is paid until you confirm it.",
            form_class=partial(StartRunForm, employer=employer),
            initial=request.GET.dict(),
            submit_label="Preview",
            submit=submit,
        )

    def confirm(self, request: HttpRequest, object_id: str) -> HttpResponse:
        run = self.get_object_or_404(request, object_id)
        total = format_money(run.total_cents)
        available_cents = get_available_funding_cents(employer=run.employer)

        def submit(values: dict[str, Any]) -> ActionResult:
            confirm_run(run=run, fingerprint=values["fingerprint"])
            return self._build_result(run, f"Confirmed payroll of {total} for {run}.")

        return self.run_action(
            request,
            title="Confirm payroll",
            description="Everyone is paid at once. This cannot be undone.",
            summary=[
                ("Pay period", run),
                ("Payslips", f"{run.payslip_count:,}"),
                ("Available funding", format_money(available_cents)),
                ("Total to pay", total),
            ],
            form_class=ConfirmRunForm,
            initial={"fingerprint": request.GET.get("fingerprint", run.fingerprint)},
            submit_label=f"Pay {total}",
            submit=submit,
        )

    @action(description="Recalculate", icon="refresh")
    def recalculate(self, request: HttpRequest, object_id: str) -> HttpResponse:
        run = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            open_run = start_run(employer=run.employer, kind=run.kind, day=run.start_date)
            return self._build_result(open_run, f"Recalculated the payroll preview for {run}.")

        return self.run_action(
            request,
            title="Recalculate preview",
            description="The preview will use the latest contracts, approvals and exchange rates.",
            summary=[("Pay period", run)],
            submit_label="Recalculate",
            submit=submit,
        )

    @action(description="Discard", icon="delete")
    def discard(self, request: HttpRequest, object_id: str) -> HttpResponse:
        run = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            discard_run(run=run)
            return ActionResult(run.employer, f"Discarded the payroll preview for {run}.")

        return self.run_action(
            request,
            title="Discard preview",
            description="Nobody is paid. Everything in it stays due until you run payroll again.",
            summary=[("Pay period", run)],
            submit_label="Discard",
            is_destructive=True,
            submit=submit,
        )

    @action(description="Export CSV", icon="download")
    def export(self, request: HttpRequest, object_id: str) -> HttpResponse:
        run = self.get_object_or_404(request, object_id)
        suffix = "" if run.status == RunStatus.PAID else "-preview"
        return build_file_response(
            render_run_csv(run),
            file_name=f"payroll-{slugify(run)}{suffix}.csv",
            content_type="text/csv",
        )

    def _build_result(self, run: PayrollRun, message: str) -> ActionResult:
        return ActionResult(run, message, self.get_page_url("change", run.id))
