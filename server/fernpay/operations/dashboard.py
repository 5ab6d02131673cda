from typing import Any

from django.db.models import Sum
from django.http import HttpRequest
from django.urls import reverse
from django.utils.text import Truncator

from fernpay.core.consoles.display import render_with_caption
from fernpay.core.consoles.sections import Figure, FigureRow, Link, Table
from fernpay.core.money import format_money
from fernpay.ledger.models import AccountKind, LedgerAccount
from fernpay.notifications.models import OperatorAlert
from fernpay.operations.admin.rates import get_rate_notices
from fernpay.operations.queues import get_queues

RECENT_ALERT_COUNT = 6
ALERT_PREVIEW_LENGTH = 200


def add_dashboard_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    sections = [
        *get_rate_notices(),
        _build_balances(),
        FigureRow([queue.build_figure() for queue in get_queues()]),
        _build_alerts(),
    ]
    return context | {"sections": sections}


def _build_balances() -> FigureRow:
    totals = dict(LedgerAccount.objects.values_list("kind").annotate(Sum("balance_cents")))
    labels = {
        AccountKind.AVAILABLE: "Workers’ balances",
        AccountKind.PENDING: "On its way out",
        AccountKind.FUNDING: "Employers’ accounts",
    }
    return FigureRow(
        [
            Figure(
                label,
                format_money(totals.get(kind, 0)),
                url=reverse("reconciliation"),
                is_primary=kind == AccountKind.AVAILABLE,
            )
            for kind, label in labels.items()
        ]
    )


def _build_alerts() -> Table:
    rows = [
        [
            render_with_caption(alert.subject, Truncator(alert.body).chars(ALERT_PREVIEW_LENGTH)),
            alert.created_at,
        ]
        for alert in OperatorAlert.objects.order_by("-created_at")[:RECENT_ALERT_COUNT]
    ]
    link = Link("See all", reverse("operations:notifications_operatoralert_changelist"))
    return Table("Latest alerts", ["Alert", "When"], rows, "Nothing has been reported.", link=link)
