from dataclasses import dataclass

from django.core.paginator import Page, Paginator
from django.db.models import Count, Exists, OuterRef, Q
from django.http import HttpRequest
from django.urls import reverse

from fernpay.console.admin.payroll.forms import encode_period
from fernpay.contracts.models import Employer
from fernpay.contracts.pay_calendar import PayPeriod
from fernpay.core.consoles.display import render_money, render_with_caption
from fernpay.core.consoles.sections import Figure, FigureRow, Link, Notice, Section, Table
from fernpay.core.dates import ONE_DAY, format_date
from fernpay.core.money import format_money
from fernpay.payroll import selectors
from fernpay.payroll.costs import get_next_run_period
from fernpay.payroll.formatting import format_period
from fernpay.payroll.missed_pay import get_runs_with_missed_contracts
from fernpay.payroll.models import PROCESSING_STATUSES, PayrollRun, RunEntry, RunStatus
from fernpay.payroll.progress import get_progress_percent

ENTRIES_PER_PAGE = 25
MAX_OMITTED_ROW_COUNT = 50
ENTRY_FILTERS = {
    "all": ("All", Q()),
    "changed": ("Changed", ~Q(changes=[])),
    "not_signed_in": ("Not signed in", Q(contract__user=None)),
    "nothing_due": ("Nothing due", Q(net_cents__lte=0)),
}


@dataclass(frozen=True)
class RunProgress(Section):
    template_name = "console/payroll/progress.html"

    run: PayrollRun
    percent: int


@dataclass(frozen=True)
class ConfirmationPrompt(Section):
    template_name = "console/payroll/confirmation_prompt.html"

    run: PayrollRun


@dataclass(frozen=True)
class EntryList(Section):
    """`tabs` holds the key, label and entry count of each filter."""

    template_name = "console/payroll/entries.html"

    page: Page[RunEntry]
    tabs: list[tuple[str, str, int]]
    selected_key: str
    search_text: str


def build_overview(employer: Employer, *, start_url: str) -> list[Section]:
    _, next_period = get_next_run_period(employer=employer)
    available_cents = selectors.get_available_funding_cents(employer=employer)
    figures = [
        Figure("Available funding", format_money(available_cents), is_primary=True),
        Figure("Next payday", format_date(next_period.payday), f"For {format_period(next_period)}"),
    ]
    if held_cents := selectors.get_held_cents(employer=employer):
        figures.append(Figure("Held pay", format_money(held_cents), "Paid as each worker signs in"))
    notices = [
        Notice(
            f"A contract was signed or extended after you paid {run}, and is still owed pay.",
            "warning",
            Link("Run it again", f"{start_url}?period={encode_period(run.kind, run.start_date)}"),
        )
        for run in get_runs_with_missed_contracts(employer=employer)
    ]
    return [*notices, FigureRow(figures)]


def build_run_sections(request: HttpRequest, run: PayrollRun) -> list[Section]:
    if run.status in PROCESSING_STATUSES:
        return [RunProgress(run, get_progress_percent(run))]
    sections: list[Section] = [Notice(run.failure_reason, "danger")] if run.failure_reason else []
    if run.status == RunStatus.FAILED:
        return sections
    if not run.payslip_count:
        return [*sections, Notice("There is nothing to pay in this run. You can discard it.")]

    previous_runs = selectors.list_previous_runs(run=run)
    figures = _build_figures(run, previous_runs)
    if run.status == RunStatus.READY:
        available_cents = selectors.get_available_funding_cents(employer=run.employer)
        figures.append(Figure("Available funding", format_money(available_cents)))
        sections += _warn_about_skipped_period(run, previous_runs)
        sections.append(_build_next_step(run, available_cents))
    sections += [FigureRow(figures), _build_entry_list(request, run)]
    return sections + _build_omitted_workers(run, previous_runs)


def _build_figures(run: PayrollRun, previous_runs: list[PayrollRun]) -> list[Figure]:
    total = format_money(run.total_cents)
    if run.status == RunStatus.PAID and run.confirmed_at:
        label, caption = "Total paid", f"On {format_date(run.confirmed_at)}"
    else:
        label, caption = "Total to pay", f"Payday is {format_date(run.payday)}"
    figures = [
        Figure(label, total, caption, is_primary=True),
        Figure("Payslips", f"{run.payslip_count:,}"),
    ]
    if previous_runs:
        period_runs = run.employer.payroll_runs.filter(
            kind=run.kind, start_date=run.start_date, created_at__lte=run.created_at
        )
        period_cents = sum(period_run.total_cents for period_run in period_runs)
        change_cents = period_cents - sum(previous.total_cents for previous in previous_runs)
        change = ("+" if change_cents > 0 else "") + format_money(change_cents)
        figures.append(Figure("Change", change, f"Since {previous_runs[0]}"))
    return figures


def _warn_about_skipped_period(run: PayrollRun, previous_runs: list[PayrollRun]) -> list[Section]:
    if not previous_runs or previous_runs[0].end_date + ONE_DAY == run.start_date:
        return []
    gap = PayPeriod(previous_runs[0].end_date + ONE_DAY, run.start_date - ONE_DAY)
    text = f"You haven’t paid {format_period(gap)}, and this run doesn’t include it."
    return [Notice(text, "warning")]


def _build_next_step(run: PayrollRun, available_cents: int) -> Section:
    if available_cents >= run.total_cents:
        return ConfirmationPrompt(run)
    missing = format_money(run.total_cents - available_cents)
    return Notice(
        f"Your funding is {missing} short. Add funds to confirm this run.",
        "warning",
        Link("Deposits", reverse("console:contracts_deposit_changelist")),
    )


def _build_entry_list(request: HttpRequest, run: PayrollRun) -> EntryList:
    search_text = request.GET.get("q", "").replace("\0", "").strip()
    entries = run.entries.select_related("contract").order_by("contract__full_name", "id")
    if search_text:
        entries = entries.filter(
            Q(contract__full_name__icontains=search_text)
            | Q(contract__email__icontains=search_text)
        )
    counts = entries.aggregate(
        **{key: Count("id", filter=condition) for key, (_, condition) in ENTRY_FILTERS.items()}
    )
    selected_key = request.GET.get("show", "all")
    _, condition = ENTRY_FILTERS.get(selected_key, ENTRY_FILTERS["all"])
    paginator = Paginator(entries.filter(condition), ENTRIES_PER_PAGE)
    return EntryList(
        page=paginator.get_page(request.GET.get("page")),
        tabs=[
            (key, label, counts[key]) for key, (label, _) in ENTRY_FILTERS.items() if counts[key]
        ],
        selected_key=selected_key,
        search_text=search_text,
    )


def _build_omitted_workers(run: PayrollRun, previous_runs: list[PayrollRun]) -> list[Section]:
    """Return a table of the contracts of the previous period that this period does not pay."""
    period_entries = RunEntry.objects.filter(
        run__kind=run.kind, run__start_date=run.start_date, contract=OuterRef("contract")
    )
    entries = RunEntry.objects.filter(~Exists(period_entries), run__in=previous_runs)
    entry_count = entries.count()
    if not entry_count:
        return []
    entries = entries.select_related("contract").order_by("contract__full_name")
    rows = [
        [
            render_with_caption(entry.contract.full_name, entry.contract.role),
            entry.contract.end_date,
            render_money(entry.net_cents),
        ]
        for entry in entries[:MAX_OMITTED_ROW_COUNT]
    ]
    title = f"In the last run but not in this one ({entry_count:,})"
    return [Table(title, ["Worker", "Last day", "Last pay"], rows)]
