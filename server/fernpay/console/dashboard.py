from datetime import timedelta
from typing import Any

from django.http import HttpRequest
from django.urls import reverse
from django.utils import timezone

from fernpay.console.queues import get_queues
from fernpay.console.site import get_employer
from fernpay.contracts.models import Employer
from fernpay.core.consoles.display import render_link, render_with_caption
from fernpay.core.consoles.navigation import Queue
from fernpay.core.consoles.sections import BarChart, Figure, FigureRow, Link, Notice, Section, Table
from fernpay.core.dates import format_date
from fernpay.core.errors import DomainError
from fernpay.core.money import format_money
from fernpay.payroll import costs
from fernpay.payroll.formatting import format_date_range
from fernpay.payroll.selectors import get_available_funding_cents
from fernpay.timeoff.models import TimeOffStatus
from fernpay.timeoff.selectors import list_active_requests

ABSENCE_HORIZON = timedelta(days=14)
MAX_ROW_COUNT = 6


def add_dashboard_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    employer = get_employer(request)
    queues = get_queues(employer)
    sections = [
        *_build_funding_sections(employer, [queues.expenses, queues.time_off]),
        _build_cost_chart(employer),
        _build_absences(employer),
        _build_unsigned_contracts(queues.unsigned_contracts),
    ]
    return context | {"title": employer.name, "sections": sections}


def build_funding_figure(employer: Employer) -> Figure:
    funding = format_money(get_available_funding_cents(employer=employer))
    url = reverse("console:contracts_deposit_changelist")
    return Figure("Funding", funding, "Available for payroll", url, is_primary=True)


def _build_funding_sections(employer: Employer, review_queues: list[Queue]) -> list[Section]:
    notices = []
    try:
        cost_cents = costs.estimate_next_run_cost_cents(employer=employer)
    except DomainError as error:
        cost = "—"
        notices.append(Notice(f"The next payroll can’t be estimated. {error.reason}", "warning"))
    else:
        cost = format_money(cost_cents)
        missing_cents = cost_cents - get_available_funding_cents(employer=employer)
        if missing_cents > 0:
            text = f"Deposit about {format_money(missing_cents)} more to cover the next payroll."
            notices.append(Notice(text, "warning"))
    _, period = costs.get_next_run_period(employer=employer)
    next_run = Figure(
        "Next payroll, estimated",
        cost,
        f"Due {format_date(period.payday)}",
        reverse("console:payroll_payrollrun_changelist"),
    )
    reviews = [queue.build_figure() for queue in review_queues]
    return [*notices, FigureRow([build_funding_figure(employer), next_run, *reviews])]


def _build_cost_chart(employer: Employer) -> BarChart:
    totals = costs.get_monthly_costs(employer=employer)
    return BarChart(
        "Payroll cost by month",
        [(f"{total.month:%b %Y}", total.total_cents) for total in totals],
        empty_text="The chart starts with your first payroll run.",
    )


def _build_absences(employer: Employer) -> Table:
    today = timezone.localdate()
    requests = list_active_requests(start_date=today, end_date=today + ABSENCE_HORIZON)
    absences = requests.filter(contract__employer=employer, status=TimeOffStatus.APPROVED)
    rows = [
        [
            render_with_caption(absence.contract.full_name, absence.contract.role),
            absence.get_leave_type_display(),
            format_date_range(absence.start_date, absence.end_date),
        ]
        for absence in absences.select_related("contract")[:MAX_ROW_COUNT]
    ]
    return Table(
        "Who is away",
        ["Worker", "Leave", "Dates"],
        rows,
        empty_text="Nobody is away in the next two weeks.",
        link=Link("See the calendar", reverse("console:timeoff_timeoffrequest_show_month")),
        is_half_width=True,
    )


def _build_unsigned_contracts(queue: Queue) -> Table:
    rows = []
    for contract in queue.rows.order_by("start_date")[:MAX_ROW_COUNT]:
        url = reverse("console:contracts_contract_change", args=[contract.id])
        worker = render_with_caption(render_link(contract.full_name, url), contract.role)
        rows.append([worker, contract.start_date])
    return Table(
        queue.title,
        ["Worker", "First day"],
        rows,
        empty_text="No offer is waiting for a signature.",
        link=Link("See all", queue.url),
        is_half_width=True,
    )
