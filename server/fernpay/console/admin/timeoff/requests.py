from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from unfold.decorators import action

from fernpay.console.admin.review_queue import ReviewQueueAdmin, get_reviewer, list_review_facts
from fernpay.console.admin.timeoff.month_view import build_month_context
from fernpay.console.site import console_site
from fernpay.core.consoles.admin import ActionResult
from fernpay.core.consoles.display import build_column, build_status_column, render_link
from fernpay.core.consoles.forms import ActionForm
from fernpay.core.consoles.sections import FactList, Link, Section, Table
from fernpay.timeoff.balances import compute_remaining_days
from fernpay.timeoff.day_counts import format_days
from fernpay.timeoff.models import LeaveType, TimeOffRequest, TimeOffStatus
from fernpay.timeoff.selectors import list_active_requests
from fernpay.timeoff.services.review import approve_time_off, reject_time_off, revoke_time_off

MAX_COLLEAGUE_COUNT = 10


class RevocationForm(ActionForm):
    note = forms.CharField(label="Note to the worker", max_length=1000, widget=forms.Textarea)


@admin.register(TimeOffRequest, site=console_site)
class TimeOffRequestAdmin(ReviewQueueAdmin):
    pending_status = TimeOffStatus.PENDING
    reviewed_statuses = [TimeOffStatus.APPROVED, TimeOffStatus.REJECTED, TimeOffStatus.CANCELLED]

    list_description = "Approved unpaid leave is deducted by the payroll run that covers it."
    empty_text = "Requests appear here when workers ask for time off."
    list_display = ["worker", "leave_type", "first_day", "last_day", "working_days", "state"]
    search_fields = ["contract__full_name__unaccent"]
    search_help_text = "Search by worker"
    actions_list = ["show_month"]
    actions_detail = ["revoke"]

    first_day = build_column("First day", "start_date")
    last_day = build_column("Last day", "end_date")
    state = build_status_column(
        {
            TimeOffStatus.PENDING: "warning",
            TimeOffStatus.APPROVED: "success",
            TimeOffStatus.REJECTED: "danger",
        }
    )

    @admin.display(description="Working days", ordering="days")
    def working_days(self, time_off: TimeOffRequest) -> str:
        return format_days(time_off.days)

    def apply_decision(
        self, time_off: TimeOffRequest, /, *, decision: str, **review: Any
    ) -> TimeOffRequest:
        service = approve_time_off if decision == "approve" else reject_time_off
        return service(time_off=time_off, **review)

    def get_sections(self, request: HttpRequest, time_off: TimeOffRequest) -> list[Section]:
        facts = [
            ("Worker", time_off.contract),
            ("Leave type", time_off.get_leave_type_display()),
            ("Dates", time_off.format_dates()),
            ("Working days", format_days(time_off.days)),
            *list_balance_facts(time_off),
            ("Status", self.state(time_off)),
            *list_review_facts(time_off),
        ]
        return [FactList("Request", facts), self._build_colleague_table(time_off)]

    def _build_colleague_table(self, time_off: TimeOffRequest) -> Table:
        overlapping_requests = (
            list_active_requests(start_date=time_off.start_date, end_date=time_off.end_date)
            .filter(contract__employer=time_off.contract.employer_id)
            .exclude(contract=time_off.contract)
            .select_related("contract")
        )
        month_url = f"{self.get_page_url('show_month')}?month={time_off.start_date:%Y-%m}"
        return Table(
            "Also away",
            ["Worker", "Dates", "Status"],
            [
                [
                    render_link(other.contract.full_name, self.get_page_url("change", other.id)),
                    other.format_dates(),
                    self.state(other),
                ]
                for other in overlapping_requests[:MAX_COLLEAGUE_COUNT]
            ],
            empty_text="Nobody else is away on these dates.",
            link=Link("See the month", month_url),
            is_half_width=True,
        )

    @action(description="Who is away", url_path="month", icon="calendar_month")
    def show_month(self, request: HttpRequest) -> HttpResponse:
        context = {"title": "Who is away", **build_month_context(request)}
        return self.render_page(request, "console/timeoff/month.html", context)

    def is_action_available(
        self, request: HttpRequest, time_off: TimeOffRequest, name: str
    ) -> bool:
        return time_off.status == TimeOffStatus.APPROVED

    @action(description="Revoke", url_path="revoke", icon="undo")
    def revoke(self, request: HttpRequest, object_id: str) -> HttpResponse:
        time_off = self.get_object_or_404(request, object_id)
        worker_name = time_off.contract.full_name

        def submit(values: dict[str, Any]) -> ActionResult:
            revoke_time_off(time_off=time_off, reviewer=get_reviewer(request), **values)
            return ActionResult(time_off, f"Revoked for {worker_name}: {time_off}.")

        return self.run_action(
            request,
            title="Revoke leave",
            description="The days return to the worker’s balance. "
            "The next payroll run pays back any unpaid leave that was deducted.",
            summary=[("Worker", worker_name), ("Leave", time_off)],
            form_class=RevocationForm,
            submit_label="Revoke leave",
            submit=submit,
            is_destructive=True,
        )


def list_balance_facts(time_off: TimeOffRequest) -> list[tuple[str, object]]:
    if time_off.leave_type != LeaveType.ANNUAL or time_off.status != TimeOffStatus.PENDING:
        return []
    return [
        (
            f"Left in {year} if approved",
            format_days(compute_remaining_days(contract=time_off.contract, year=year)),
        )
        for year in range(time_off.start_date.year, time_off.end_date.year + 1)
    ]
