from functools import partial
from typing import Any

from django.http import HttpRequest

from fernpay.console.queues import get_queues
from fernpay.console.site import get_employer
from fernpay.core.consoles.navigation import build_item, build_list_item


def get_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    queues = get_queues(get_employer(request))
    build_list = partial(build_list_item, "console")
    groups = {
        "": [build_item("Dashboard", "space_dashboard", "console:index")],
        "People": [
            build_list("Contracts", "contract", "contracts_contract"),
            build_list("Expenses", "receipt_long", "expenses_expense", queues.expenses.rows),
            build_list("Time off", "sunny", "timeoff_timeoffrequest", queues.time_off.rows),
            build_list("Leave balances", "event_available", "timeoff_leavecontract"),
        ],
        "Money": [
            build_list("Payroll", "payments", "payroll_payrollrun"),
            build_list("Deposits", "account_balance", "contracts_deposit"),
        ],
        "Company": [
            build_list("Team", "group", "users_staffuser"),
            build_list("Audit log", "history", "admin_logentry"),
        ],
    }
    return [{"title": title, "items": items} for title, items in groups.items()]
