from functools import partial
from typing import Any

from django.http import HttpRequest

from fernpay.core.consoles.navigation import build_item, build_list_item
from fernpay.fx.models import HeldRate
from fernpay.operations.queues import get_queues

COLLAPSED_GROUPS = {"Pricing", "Oversight"}


def get_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    queues = get_queues()
    open_payouts = [queues.payouts.rows, queues.payout_reviews.rows]
    build_list = partial(build_list_item, "operations")
    groups = {
        "": [build_item("Dashboard", "space_dashboard", "operations:index")],
        "Queues": [
            build_list("Payouts", "send_money", "withdrawals_withdrawal", *open_payouts),
            build_list("Payout batches", "stacks", "withdrawals_payoutbatch"),
            build_list("Card orders", "credit_card", "cards_card", queues.card_orders.rows),
            build_list("Held credits", "lock_clock", "ledger_heldcredit", queues.held_credits.rows),
            build_list("Held rates", "rule", "fx_heldrate", HeldRate.objects.all()),
            build_list("Deletion requests", "person_remove", "privacy_deletionrequest"),
        ],
        "Customers": [
            build_list("Employers", "apartment", "contracts_employer"),
            build_list("Workers", "group", "users_user"),
            build_list("Policies", "health_and_safety", "insurance_policy"),
        ],
        "Money": [
            build_list("Deposits", "account_balance", "contracts_deposit"),
            build_list("Ledger", "menu_book", "ledger_transfer"),
            build_item("Reconciliation", "balance", "reconciliation"),
        ],
        "Pricing": [
            build_list("Fees and currencies", "percent", "withdrawals_payoutmethod"),
            build_list("Exchange rates", "currency_exchange", "fx_fxrate"),
            build_list("Insurance plans", "medical_services", "insurance_insuranceplan"),
        ],
        "Oversight": [
            build_list("Alerts", "notifications", "notifications_operatoralert"),
            build_list("Logins", "key", "users_staffuser"),
            build_list("Audit log", "history", "admin_logentry"),
        ],
    }
    return [
        {"title": title, "items": items, "collapsible": title in COLLAPSED_GROUPS}
        for title, items in groups.items()
    ]
