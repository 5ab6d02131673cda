"""Totals for the employer's dashboard, each from a constant number of queries."""

from collections import Counter
from datetime import date
from typing import Any, NamedTuple

from dateutil.relativedelta import relativedelta
from django.db.models import OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce, TruncMonth
from django.utils import timezone

from fernpay.contracts.models import (
    Allowance,
    AllowanceFrequency,
    Contract,
    ContractStatus,
    ContractType,
    Employer,
    PayFrequency,
    SalaryChange,
)
from fernpay.contracts.pay_calendar import PERIODS_PER_MONTH, PayPeriod
from fernpay.core.money import convert_to_usd_cents, round_half_up
from fernpay.expenses.models import Expense, ExpenseStatus
from fernpay.fx.services import get_rate
from fernpay.payroll.models import OneOffPayment
from fernpay.payroll.selectors import get_next_period, get_paid_runs

MONTH_COUNT = 12


class MonthlyTotal(NamedTuple):
    month: date
    total_cents: int


def get_monthly_costs(*, employer: Employer) -> list[MonthlyTotal]:
    """Return the paid totals of the last 12 months by payday, oldest first."""
    current_month = timezone.localdate().replace(day=1)
    months = [current_month - relativedelta(months=offset) for offset in range(MONTH_COUNT)]
    runs = get_paid_runs(employer=employer)
    totals = dict(runs.values_list(TruncMonth("payday")).annotate(Sum("total_cents")))
    return [MonthlyTotal(month, totals.get(month, 0)) for month in reversed(months)]


def estimate_next_run_cost_cents(*, employer: Employer) -> int:
    """Estimate the run with the earliest payday, without proration or unpaid leave."""
    frequency, period = get_next_run_period(employer=employer)
    contracts = employer.contracts.filter(
        signed_at__isnull=False, pay_frequency=frequency, start_date__lte=period.end_date
    )
    amounts_minor = _sum_periodic_pay(contracts, frequency, period)
    allowances = Allowance.objects.filter(frequency=AllowanceFrequency.ONE_OFF)
    for one_offs in (allowances, OneOffPayment.objects.all()):
        unpaid_one_offs = one_offs.filter(contract__in=contracts, payslip_lines=None)
        amounts_minor.update(_sum_by_currency(unpaid_one_offs))
    pay_cents = sum(
        convert_to_usd_cents(amount_minor, currency=currency, rate=get_rate(currency))
        for currency, amount_minor in amounts_minor.items()
    )
    expenses = Expense.objects.filter(contract__in=contracts, status=ExpenseStatus.APPROVED)
    expense_cents: int = expenses.aggregate(cents=Sum("usd_cents", default=0))["cents"]
    return max(pay_cents + expense_cents, 0)


def get_next_run_period(*, employer: Employer) -> tuple[str, PayPeriod]:
    """Return the frequency and period of the unpaid run with the earliest payday."""
    active_contracts = employer.contracts.filter(status=ContractStatus.ACTIVE)
    frequencies = active_contracts.values_list("pay_frequency", flat=True).distinct()
    today = timezone.localdate()
    periods = {
        frequency: get_next_period(employer=employer, frequency=frequency, today=today)
        for frequency in sorted(frequencies) or [PayFrequency.MONTHLY]
    }
    return min(periods.items(), key=lambda item: item[1].payday)


def _sum_periodic_pay(
    contracts: QuerySet[Contract], frequency: str, period: PayPeriod
) -> Counter[str]:
    has_not_ended = Q(end_date=None) | Q(end_date__gte=period.start_date)
    contracts = contracts.filter(has_not_ended).exclude(type=ContractType.MILESTONE)
    salary_changes = SalaryChange.objects.filter(
        contract=OuterRef("id"), effective_date__lte=period.end_date
    ).order_by("-effective_date")
    salary = Coalesce(Subquery(salary_changes.values("base_salary_minor")[:1]), "base_salary_minor")
    amounts_minor = Counter(dict(contracts.values_list("pay_currency").annotate(total=Sum(salary))))

    allowances = Allowance.objects.filter(
        has_not_ended,
        contract__in=contracts,
        frequency=AllowanceFrequency.MONTHLY,
        start_date__lte=period.end_date,
    )
    for currency, monthly_minor in _sum_by_currency(allowances).items():
        amounts_minor[currency] += round_half_up(monthly_minor / PERIODS_PER_MONTH[frequency])
    return amounts_minor


def _sum_by_currency(rows: QuerySet[Any]) -> dict[str, int]:
    return dict(rows.values_list("contract__pay_currency").annotate(Sum("amount_minor")))
