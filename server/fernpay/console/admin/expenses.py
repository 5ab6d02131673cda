from dataclasses import dataclass
from typing import Any

from django.contrib import admin
from django.db.models import OuterRef, QuerySet, Subquery
from django.http import HttpRequest, HttpResponse
from django.utils.html import format_html_join

from fernpay.console.admin.review_queue import ReviewQueueAdmin, list_review_facts
from fernpay.console.site import console_site
from fernpay.core.consoles.display import (
    build_money_column,
    build_status_column,
    render_badge,
    render_with_caption,
)
from fernpay.core.consoles.sections import FactList, Link, Notice, Section
from fernpay.core.currencies import USD
from fernpay.core.money import convert_to_usd_cents, format_money
from fernpay.expenses.models import Expense, ExpenseStatus
from fernpay.expenses.selectors import build_duplicate_subquery
from fernpay.expenses.services.review import approve_expense, reject_expense
from fernpay.expenses.views import build_receipt_response
from fernpay.fx.services import find_rate
from fernpay.payroll.formatting import format_rate


@dataclass(frozen=True)
class ReceiptImage(Section):
    template_name = "console/expenses/receipt.html"

    url: str


@admin.register(Expense, site=console_site)
class ExpenseAdmin(ReviewQueueAdmin):
    pending_status = ExpenseStatus.SUBMITTED
    reviewed_statuses = [ExpenseStatus.APPROVED, ExpenseStatus.REJECTED, ExpenseStatus.REIMBURSED]

    list_description = "An approved expense is paid in US dollars with the next payroll run."
    empty_text = "Expenses appear here when workers submit them."
    list_display = ["worker", "purchase", "date", "amount", "usd_amount", "state", "warnings"]
    search_fields = ["contract__full_name__unaccent", "merchant__unaccent"]
    search_help_text = "Search by worker or merchant"
    extra_routes = {"serve_receipt": "<str:object_id>/receipt/"}

    amount = build_money_column("Amount", "amount_minor", currency_path="currency")
    usd_amount = build_money_column("In USD", "usd_cents")
    state = build_status_column(
        {
            ExpenseStatus.SUBMITTED: "warning",
            ExpenseStatus.APPROVED: "info",
            ExpenseStatus.REJECTED: "danger",
            ExpenseStatus.REIMBURSED: "success",
        }
    )

    @admin.display(description="Merchant", ordering="merchant")
    def purchase(self, expense: Expense) -> str:
        return render_with_caption(expense.merchant, expense.get_category_display())

    @admin.display(description="Check")
    def warnings(self, expense: Any) -> str:
        badges = []
        if expense.duplicate_of_id:
            badges.append(render_badge("Possible duplicate", "danger"))
        if not expense.receipt:
            badges.append(render_badge("No receipt"))
        return format_html_join(" ", "{}", ([badge] for badge in badges))

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        duplicates = (
            build_duplicate_subquery()
            .filter(contract=OuterRef("contract"))
            .exclude(status=ExpenseStatus.DRAFT)
            .order_by("-submitted_at")
        )
        expenses: QuerySet[Any] = (
            super()
            .get_queryset(request)
            .annotate(duplicate_of_id=Subquery(duplicates.values("id")[:1]))
        )
        return expenses.exclude(status=ExpenseStatus.DRAFT)

    def serve_receipt(self, request: HttpRequest, object_id: str) -> HttpResponse:
        return build_receipt_response(self.get_object_or_404(request, object_id))

    def apply_decision(self, expense: Expense, /, *, decision: str, **review: Any) -> Expense:
        service = approve_expense if decision == "approve" else reject_expense
        return service(expense=expense, **review)

    def get_sections(self, request: HttpRequest, expense: Any) -> list[Section]:
        facts = [
            ("Worker", expense.contract),
            ("Merchant", expense.merchant),
            ("Date", expense.date),
            ("Category", expense.get_category_display()),
            ("Amount", format_money(expense.amount_minor, expense.currency)),
            ("In USD", describe_conversion(expense)),
            ("Status", self.state(expense)),
            *list_review_facts(expense),
        ]
        receipt_url = self.get_page_url("serve_receipt", expense.id) if expense.receipt else ""
        sections = [FactList("Claim", facts), ReceiptImage(receipt_url)]
        if expense.duplicate_of_id:
            text = "Possible duplicate: an earlier expense has the same date, amount and currency."
            link = Link("See that expense", self.get_page_url("change", expense.duplicate_of_id))
            sections.insert(0, Notice(text, "warning", link))
        return sections


def describe_conversion(expense: Expense) -> str:
    """Describe the stored conversion or, without one, the conversion that approval would store."""
    rate = expense.rate or find_rate(expense.currency)
    if rate is None:
        return f"Waiting for a {expense.currency} exchange rate"
    usd_cents = convert_to_usd_cents(expense.amount_minor, currency=expense.currency, rate=rate)
    if expense.currency == USD:
        return format_money(usd_cents)
    return f"{format_money(usd_cents)} at {format_rate(rate, expense.currency)}"
