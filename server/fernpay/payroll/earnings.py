"""What a worker sees of payroll."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from typing import Any

from django.db.models import Q, QuerySet, Sum
from django.db.models.functions import TruncMonth

from fernpay.contracts.selectors import list_contract_ids
from fernpay.payroll.models import LineKind, Payslip, PayslipLine
from fernpay.users.models import User

LINE_KINDS_BY_TOTAL = {
    "salary_cents": [LineKind.SALARY],
    "allowance_cents": [LineKind.ALLOWANCE, LineKind.ONE_OFF_ALLOWANCE],
    "milestone_cents": [LineKind.MILESTONE],
    "leave_cents": [LineKind.UNPAID_LEAVE, LineKind.REVOKED_LEAVE],
    "adjustment_cents": [LineKind.ADJUSTMENT, LineKind.CARRIED_FORWARD],
    "expense_cents": [LineKind.EXPENSE],
}


@dataclass(frozen=True)
class MonthlyEarnings:
    """What was credited for the paydays of `month`. The parts add up to `paid_cents`."""

    month: date
    paid_cents: int
    salary_cents: int
    allowance_cents: int
    milestone_cents: int
    leave_cents: int
    adjustment_cents: int
    expense_cents: int


def get_payslips(*, user: User) -> QuerySet[Payslip]:
    payslips = Payslip.objects.filter(contract__in=list_contract_ids(user=user))
    return payslips.select_related("run__employer", "contract", "transaction")


def list_monthly_earnings(*, user: User) -> list[MonthlyEarnings]:
    """Return each month that has a payslip, oldest first."""
    is_credited = Q(payslip__transaction__isnull=False)
    totals = {
        name: Sum("usd_cents", filter=is_credited & Q(kind__in=kinds), default=0)
        for name, kinds in LINE_KINDS_BY_TOTAL.items()
    }
    rows: Iterable[Mapping[str, Any]] = (
        PayslipLine.objects.filter(payslip__contract__user=user)
        .values(month=TruncMonth("payslip__run__payday"))
        .annotate(paid_cents=Sum("usd_cents", filter=is_credited, default=0), **totals)
        .order_by("month")
    )
    return [MonthlyEarnings(**row) for row in rows]
