from collections.abc import Mapping, Sequence

from fernpay.console.contract_import.parsing import CellError
from fernpay.console.contract_import.services import select_new_terms
from fernpay.contracts.models import ContractType, Employer, PayFrequency
from fernpay.contracts.selectors import OPEN_STATUSES
from fernpay.contracts.terms import DEFAULT_ANNUAL_LEAVE_DAYS, ContractTerms
from fernpay.core.consoles.display import render_money, render_with_caption
from fernpay.core.consoles.sections import Figure, FigureRow, Link, Notice, Section, Table

PREVIEW_ROW_COUNT = 50
EXAMPLE_EMAIL_COUNT = 3

COLUMN_GUIDE = [
    ("email, full_name, role", "The address of the worker’s Google account, their name and job"),
    ("type", "ongoing, fixed or milestone"),
    ("start_date", "A date, such as 2027-03-15"),
    ("base_salary, pay_currency", "The pay per period and its currency, such as 4200.00 and USD"),
    ("pay_frequency", "monthly, biweekly or weekly"),
    ("end_date (optional)", "The last day. A fixed contract needs it"),
    ("annual_leave_days (optional)", f"{DEFAULT_ANNUAL_LEAVE_DAYS} if empty"),
]


def build_column_guide(template_url: str) -> Table:
    link = Link("Download the template", template_url)
    return Table("One contract per row", ["Columns", "Content"], COLUMN_GUIDE, link=link)


def build_error_table(errors: Sequence[CellError]) -> Table:
    rows = [[error.row_number, error.column, error.value or None, error.reason] for error in errors]
    return Table("Cells to fix", ["Row", "Column", "Value", "What to do"], rows)


def build_preview(employer: Employer, terms_by_row: Mapping[int, ContractTerms]) -> list[Section]:
    new_terms = select_new_terms(employer=employer, terms_by_row=terms_by_row)
    is_truncated = len(new_terms) > PREVIEW_ROW_COUNT
    return [
        FigureRow(
            [
                Figure("New contracts", f"{len(new_terms):,}", is_primary=True),
                Figure("Already in Fernpay", f"{len(terms_by_row) - len(new_terms):,}"),
            ]
        ),
        *_build_second_contract_notices(employer, new_terms),
        Table(
            f"The first {PREVIEW_ROW_COUNT} contracts" if is_truncated else "Contracts to import",
            ["Worker", "Role", "First day", "Last day", "Paid", "Salary"],
            [_build_preview_row(terms) for terms in new_terms[:PREVIEW_ROW_COUNT]],
            empty_text="Every contract in this file is in Fernpay already.",
        ),
    ]


def _build_second_contract_notices(
    employer: Employer, new_terms: Sequence[ContractTerms]
) -> list[Notice]:
    open_contracts = employer.contracts.filter(status__in=OPEN_STATUSES)
    emails = sorted(
        {terms.email for terms in new_terms} & set(open_contracts.values_list("email", flat=True))
    )
    if not emails:
        return []
    text = (
        f"This file gives {len(emails):,} of your workers a second contract, and payroll pays "
        f"both. For example: {', '.join(emails[:EXAMPLE_EMAIL_COUNT])}."
    )
    return [Notice(text, "warning")]


def _build_preview_row(terms: ContractTerms) -> list[object]:
    is_milestone = terms.type == ContractType.MILESTONE
    return [
        render_with_caption(terms.full_name, terms.email),
        render_with_caption(terms.role, ContractType(terms.type).label),
        terms.start_date,
        terms.end_date,
        "By milestone" if is_milestone else PayFrequency(terms.pay_frequency).label,
        render_money(None if is_milestone else terms.base_salary_minor, terms.pay_currency),
    ]
