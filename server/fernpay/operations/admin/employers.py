from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Count, Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.urls import reverse
from unfold.decorators import action
from unfold.enums import ActionVariant

from fernpay.authentication.staff.services import invite_employer_admin
from fernpay.authentication.staff.team import INVITATION_DESCRIPTION, InvitationForm, render_access
from fernpay.contracts.models import ContractStatus, Employer
from fernpay.contracts.services.employers import create_employer, record_deposit
from fernpay.core.consoles.admin import ActionResult, ServiceAdmin
from fernpay.core.consoles.display import (
    build_column,
    build_money_column,
    render_link,
    render_money,
    render_with_caption,
)
from fernpay.core.consoles.forms import ActionForm, UsdAmountField
from fernpay.core.consoles.sections import Figure, FigureRow, Link, Section, Table
from fernpay.core.money import format_money
from fernpay.operations.site import operations_site

RECENT_DEPOSIT_COUNT = 10


class EmployerForm(ActionForm):
    half_width_fields = ["full_name", "email"]

    name = forms.CharField(label="Company name", max_length=200)
    pay_anchor_date = forms.DateField(
        label="First day of a pay week",
        help_text="Weekly and biweekly pay periods count from this date. It cannot be changed.",
    )
    full_name = forms.CharField(label="Admin’s name", max_length=200)
    email = forms.EmailField(label="Admin’s email", max_length=254)


class DepositForm(ActionForm):
    amount_cents = UsdAmountField(label="Amount received, in USD")
    reference = forms.CharField(
        label="Bank reference", max_length=100, help_text="Each reference is accepted once."
    )


@admin.register(Employer, site=operations_site)
class EmployerAdmin(ServiceAdmin):
    empty_title = "No employers yet"
    empty_text = "Add an employer to invite its first admin."
    list_display = ["name", "active_contracts", "customer_since", "funding"]
    search_fields = ["name"]
    search_help_text = "Search by name"
    ordering = ["name"]
    actions_list = ["add_employer"]
    actions_detail = ["invite_admin", "add_deposit"]

    active_contracts = build_column("Active contracts", "active_contract_count")
    customer_since = build_column("Added", "created_at")
    funding = build_money_column("Funding", "funding_account.balance_cents")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Employer]:
        is_active = Q(contracts__status=ContractStatus.ACTIVE)
        return Employer.objects.select_related("funding_account").annotate(
            active_contract_count=Count("contracts", filter=is_active)
        )

    def get_sections(self, request: HttpRequest, employer: Any) -> list[Section]:
        funding = format_money(employer.funding_account.get_balance_cents())
        return [
            FigureRow(
                [
                    Figure("Funding", funding, is_primary=True),
                    Figure("Active contracts", f"{employer.active_contract_count:,}"),
                    Figure("Pay weeks count from", employer.pay_anchor_date),
                ]
            ),
            _build_deposit_table(employer),
            _build_admin_table(employer),
        ]

    @action(description="Add employer", url_path="new", icon="add", variant=ActionVariant.PRIMARY)
    def add_employer(self, request: HttpRequest) -> HttpResponse:
        def submit(values: dict[str, Any]) -> ActionResult:
            employer = create_employer(
                name=values["name"], pay_anchor_date=values["pay_anchor_date"]
            )
            staff_user = invite_employer_admin(
                employer=employer, email=values["email"], full_name=values["full_name"]
            )
            message = f"Added {employer} and invited {staff_user.email}."
            return ActionResult(employer, message, self.get_page_url("change", employer.id))

        return self.run_action(
            request,
            title="Add employer",
            description="The admin gets an email with a link to set up their sign-in.",
            form_class=EmployerForm,
            submit_label="Add and invite",
            submit=submit,
        )

    @action(description="Record deposit", url_path="deposit", variant=ActionVariant.PRIMARY)
    def add_deposit(self, request: HttpRequest, object_id: str) -> HttpResponse:
        employer = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            deposit = record_deposit(employer=employer, **values)
            amount = format_money(values["amount_cents"])
            message = f"Recorded a deposit of {amount} from {employer} ({deposit.reference})."
            return ActionResult(employer, message, self.get_page_url("change", employer.id))

        return self.run_action(
            request,
            title="Record deposit",
            description="Record only money that has reached the bank. This cannot be undone.",
            summary=[
                ("Employer", employer),
                ("Funding now", format_money(employer.funding_account.get_balance_cents())),
            ],
            form_class=DepositForm,
            submit_label="Record deposit",
            submit=submit,
        )

    @action(description="Invite admin", url_path="invite")
    def invite_admin(self, request: HttpRequest, object_id: str) -> HttpResponse:
        employer = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            staff_user = invite_employer_admin(employer=employer, **values)
            message = f"Invited {staff_user.email} as an admin of {employer}."
            return ActionResult(employer, message, self.get_page_url("change", employer.id))

        return self.run_action(
            request,
            title=f"Invite an admin of {employer}",
            description=INVITATION_DESCRIPTION,
            form_class=InvitationForm,
            submit_label="Send invitation",
            submit=submit,
        )


def _build_deposit_table(employer: Employer) -> Table:
    deposits = employer.deposits.select_related("transfer").order_by("-created_at")
    url = reverse("operations:contracts_deposit_changelist", query={"q": employer.name})
    return Table(
        "Recent deposits",
        ["Recorded", "Bank reference", "Amount"],
        [
            [row.created_at.date(), row.reference, render_money(row.transfer.amount_cents)]
            for row in deposits[:RECENT_DEPOSIT_COUNT]
        ],
        empty_text="Record a deposit when this employer’s money reaches the bank.",
        link=Link("See all", url),
        is_half_width=True,
    )


def _build_admin_table(employer: Employer) -> Table:
    rows = []
    for membership in employer.memberships.select_related("staff_user").order_by("created_at"):
        staff_user = membership.staff_user
        url = reverse("operations:users_staffuser_change", args=[staff_user.id])
        name = render_with_caption(render_link(staff_user, url), staff_user.email)
        rows.append([name, render_access(staff_user)])
    return Table("Admins", ["Name", "Status"], rows, is_half_width=True)
