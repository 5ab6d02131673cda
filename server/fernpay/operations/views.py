from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse

from fernpay.core.consoles.display import render_money
from fernpay.core.consoles.sections import Figure, FigureRow, Notice, Table
from fernpay.core.money import format_money
from fernpay.operations.reconciliation import reconcile_ledger
from fernpay.operations.site import operations_site

BALANCED_NOTICE = Notice("What Fernpay owes equals what came in less what went out.", "success")
UNBALANCED_NOTICE = Notice(
    "The balances don’t match the transfers. Stop paying out, and run “manage.py verify_ledger” "
    "to find the accounts.",
    "danger",
)


def show_reconciliation(request: HttpRequest) -> HttpResponse:
    result = reconcile_ledger()
    sections = [
        UNBALANCED_NOTICE if result.difference_cents else BALANCED_NOTICE,
        FigureRow(
            [
                Figure("Owed", format_money(result.owed_cents), is_primary=True),
                Figure("Came in less went out", format_money(result.net_flow_cents)),
                Figure("Difference", format_money(result.difference_cents)),
            ]
        ),
        _build_table("Owed to workers and employers", result.liabilities),
        _build_table("Came in and went out", result.flows),
    ]
    request.current_app = operations_site.name
    context = operations_site.each_context(request) | {"title": "Reconciliation"}
    return TemplateResponse(request, "core/consoles/page.html", context | {"sections": sections})


def _build_table(title: str, cents_by_label: dict[str, int]) -> Table:
    return Table(
        title,
        ["Item", "Amount"],
        [[label, render_money(cents)] for label, cents in cents_by_label.items()],
        total_row=["Total", render_money(sum(cents_by_label.values()))],
        is_half_width=True,
    )
