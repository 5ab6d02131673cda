from django.contrib import admin

from fernpay.contracts.models import Deposit
from fernpay.core.consoles.admin import ServiceAdmin
from fernpay.core.consoles.display import build_column, build_money_column
from fernpay.operations.site import operations_site


@admin.register(Deposit, site=operations_site)
class DepositAdmin(ServiceAdmin):
    list_description = "Compare these with the bank statement. Record one on its employer’s page."
    empty_title = "No deposits yet"
    empty_text = "Open an employer to record the first one."
    list_display = ["time", "employer", "reference", "amount"]
    list_display_links = None
    list_select_related = ["employer", "transfer"]
    fields = ["time", "employer", "reference", "amount"]
    search_fields = ["employer__name", "reference"]
    search_help_text = "Search by employer or bank reference"
    ordering = ["-created_at"]

    time = build_column("Recorded", "created_at")
    amount = build_money_column("Amount", "transfer.amount_cents")
