from typing import Any

from django.http import HttpRequest

from fernpay.console.queues import get_queues
from fernpay.console.site import get_employer
from fernpay.core.consoles.navigation import Queue, build_item


def get_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    queues = get_queues(get_employer(request))
    groups = {
        "": [build_item("Dashboard", "space_dashboard", "console:index")],
        "People": [
            _build_list_item("Contracts", "contract", "contracts_contract"),
            _build_list_item("Expenses", "receipt_long", "expenses_expense", queues.expenses),
            _build_list_item("Time off", "sunny", "timeoff_timeoffrequest", queues.time_off),
        ],
        "Money": [
            _build_list_item("Payroll", "payments", "payroll_payrollrun"),
            _build_list_item("Deposits", "account_balance", "contracts_deposit"),
        ],
        "Company": [
            _build_list_item("Team", "group", "users_staffuser"),
            _build_list_item("Audit log", "history", "admin_logentry"),
        ],
    }
    return [{"title": title, "items": items} for title, items in groups.items()]


def _build_list_item(
    title: str, icon: str, model: str, queue: Queue | None = None
) -> dict[str, Any]:
    return build_item(title, icon, f"console:{model}_changelist", queue)
