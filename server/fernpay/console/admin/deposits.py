from django.contrib import admin
from django.http import HttpRequest

from fernpay.console.dashboard import build_funding_figure
from fernpay.console.site import EmployerScopedAdmin, console_site, get_employer
from fernpay.contracts.models import Deposit
from fernpay.core.consoles.display import build_column, build_money_column
from fernpay.core.consoles.sections import Figure, FigureRow, Section
from fernpay.core.money import format_money
from fernpay.payroll.selectors import get_held_cents


@admin.register(Deposit, site=console_site)
class DepositAdmin(EmployerScopedAdmin):
    list_description = "Your bank transfers to Fernpay appear here once they have arrived."
    empty_title = "No deposits yet"
    empty_text = "Payroll is paid from your deposits. Ask Fernpay support for the bank details."
    list_display = ["recorded", "bank_reference", "amount"]
    list_display_links = None
    list_select_related = ["transfer"]
    fields = ["recorded", "bank_reference", "amount"]
    search_fields = ["reference"]
    search_help_text = "Search by bank reference"
    ordering = ["-created_at"]

    recorded = build_column("Recorded", "created_at")
    bank_reference = build_column("Bank reference", "reference")
    amount = build_money_column("Amount", "transfer.amount_cents")

    def get_list_sections(self, request: HttpRequest) -> list[Section]:
        employer = get_employer(request)
        held_pay = format_money(get_held_cents(employer=employer))
        caption = "Pay of workers who haven’t signed in yet"
        return [FigureRow([build_funding_figure(employer), Figure("Held", held_pay, caption)])]
