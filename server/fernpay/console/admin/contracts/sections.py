"""The content of a contract's page."""

from django.urls import reverse
from django.utils import timezone

from fernpay.contracts.models import (
    Allowance,
    AllowanceFrequency,
    Contract,
    ContractStatus,
    ContractType,
)
from fernpay.contracts.pay_calendar import get_next_payday, get_salary_minor
from fernpay.contracts.selectors import OPEN_STATUSES
from fernpay.core.consoles.display import (
    Tone,
    render_badge,
    render_link,
    render_money,
    render_with_caption,
)
from fernpay.core.consoles.sections import FactList, Figure, FigureRow, Link, Notice, Section, Table
from fernpay.core.dates import format_date
from fernpay.core.money import format_money
from fernpay.payroll.selectors import get_paid_through_date
from fernpay.timeoff.day_counts import format_days

STATUS_TONES: dict[str, Tone] = {
    ContractStatus.PENDING_SIGNATURE: "warning",
    ContractStatus.ACTIVE: "success",
    ContractStatus.TERMINATED: "danger",
}


def build_contract_sections(contract: Contract) -> list[Section]:
    return [
        *_build_notices(contract),
        _build_figures(contract),
        _build_terms(contract),
        _build_allowances(contract),
        _build_salary_history(contract),
        _build_payments(contract),
    ]


def get_current_salary_minor(contract: Contract) -> int | None:
    if contract.type == ContractType.MILESTONE:
        return None
    return get_salary_minor(contract=contract, day=max(timezone.localdate(), contract.start_date))


def _get_action_url(name: str, *args: object) -> str:
    return reverse(f"console:contracts_contract_{name}", args=args)


def _build_notices(contract: Contract) -> list[Notice]:
    notices = []
    if contract.status == ContractStatus.TERMINATED:
        event = "The worker declined this offer." if contract.declined_at else "Terminated."
        notices.append(Notice(f"{event} {contract.termination_note}", "danger"))
    if contract.user_id is None and (contract.signed_at or contract.status in OPEN_STATUSES):
        text = f"Nobody has signed in as {contract.email} yet. Any pay is held until they do."
        link = Link("Resend or correct", _get_action_url("resend_invitation", contract.id))
        notices.append(Notice(text, "info", link))
    return notices


def _build_figures(contract: Contract) -> FigureRow:
    salary_minor = get_current_salary_minor(contract)
    if salary_minor is None:
        pay = Figure("Pay", "By milestone", is_primary=True)
    else:
        label = f"{contract.get_pay_frequency_display()} salary"
        pay = Figure(label, format_money(salary_minor, contract.pay_currency), is_primary=True)
    next_payday = get_next_payday(contract=contract, today=timezone.localdate())
    return FigureRow(
        [
            pay,
            Figure("Next payday", next_payday or "—"),
            Figure("Paid through", get_paid_through_date(contract=contract) or "—"),
        ]
    )


def _build_terms(contract: Contract) -> FactList:
    return FactList(
        "Terms",
        [
            (
                "Status",
                render_badge(
                    contract.get_status_display(), STATUS_TONES.get(contract.status, "neutral")
                ),
            ),
            ("Email", contract.email),
            ("Type", contract.get_type_display()),
            ("First day", contract.start_date),
            ("Last day", contract.end_date),
            ("Annual leave", format_days(contract.annual_leave_days)),
            ("Signature", _describe_signature(contract)),
            ("PDF", render_link("Download", _get_action_url("download_document", contract.id))),
        ],
    )


def _describe_signature(contract: Contract) -> str:
    if contract.signed_at is None:
        return "Not signed"
    if not contract.signed_name:
        return "Signed elsewhere"
    return f"{contract.signed_name}, {format_date(contract.signed_at.date())}"


def _build_salary_history(contract: Contract) -> Table:
    salaries_minor = {contract.start_date: contract.base_salary_minor} | {
        max(change.effective_date, contract.start_date): change.base_salary_minor
        for change in contract.salary_changes.all()
    }
    rows = [
        [start_date, render_money(salary_minor, contract.pay_currency)]
        for start_date, salary_minor in reversed(salaries_minor.items())
    ]
    return Table(
        "Salary history",
        ["From", "Per pay period"],
        [] if contract.type == ContractType.MILESTONE else rows,
        empty_text="A milestone contract has no salary.",
        is_half_width=True,
    )


def _build_allowances(contract: Contract) -> Table:
    rows = [
        [
            render_with_caption(allowance.name, allowance.get_frequency_display()),
            allowance.start_date,
            allowance.end_date or _render_end_link(contract, allowance),
            render_money(allowance.amount_minor, contract.pay_currency),
        ]
        for allowance in contract.allowances.all()
    ]
    columns = ["Name", "From", "Until", "Amount"]
    return Table("Allowances", columns, rows, "Add one under “Change pay”.", is_half_width=True)


def _render_end_link(contract: Contract, allowance: Allowance) -> str | None:
    if allowance.frequency != AllowanceFrequency.MONTHLY or contract.status not in OPEN_STATUSES:
        return None
    return render_link("Set an end", _get_action_url("end_allowance", contract.id, allowance.id))


def _build_payments(contract: Contract) -> Table:
    rows = [
        [
            render_with_caption(payment.description, payment.get_kind_display()),
            render_badge("Paid", "success")
            if payment.payslip_lines.all()
            else render_with_caption(
                "In the next run",
                render_link("Remove", _get_action_url("remove_payment", contract.id, payment.id)),
            ),
            render_money(payment.amount_minor, contract.pay_currency),
        ]
        for payment in contract.one_off_payments.prefetch_related("payslip_lines").reverse()
    ]
    return Table(
        "Milestones and adjustments",
        ["Description", "Status", "Amount"],
        rows,
        empty_text="None yet. On a signed contract, add these under “Change pay”.",
        is_half_width=True,
    )
