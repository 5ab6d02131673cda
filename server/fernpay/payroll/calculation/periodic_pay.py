"""Salary and monthly allowances, prorated by working days."""

from datetime import date
from fractions import Fraction

from fernpay.contracts.models import Allowance, AllowanceFrequency
from fernpay.contracts.pay_calendar import PERIODS_PER_MONTH, PayPeriod, get_salary_minor
from fernpay.core.dates import count_working_days
from fernpay.payroll.calculation.drafts import DraftsByContractId, PayslipDraft
from fernpay.payroll.models import LineKind


def add_salaries(drafts: DraftsByContractId, period: PayPeriod) -> None:
    for draft in drafts.values():
        if draft.start_date and draft.end_date:
            _add_prorated_line(
                draft,
                period,
                kind=LineKind.SALARY,
                description="Base salary",
                period_amount_minor=get_salary_minor(contract=draft.contract, day=period.end_date),
                day_count=count_working_days(draft.start_date, draft.end_date),
            )


def add_monthly_allowances(drafts: DraftsByContractId, period: PayPeriod) -> None:
    allowances = Allowance.objects.filter(contract__in=drafts, frequency=AllowanceFrequency.MONTHLY)
    for allowance in allowances.order_by("created_at", "id"):
        draft = drafts[allowance.contract_id]
        if not (draft.start_date and draft.end_date):
            continue
        periods_per_month = PERIODS_PER_MONTH[draft.contract.pay_frequency]
        _add_prorated_line(
            draft,
            period,
            kind=LineKind.ALLOWANCE,
            description=allowance.name,
            period_amount_minor=allowance.amount_minor / periods_per_month,
            day_count=count_working_days(
                max(draft.start_date, allowance.start_date),
                min(draft.end_date, allowance.end_date or date.max),
            ),
        )


def _add_prorated_line(
    draft: PayslipDraft,
    period: PayPeriod,
    *,
    kind: LineKind,
    description: str,
    period_amount_minor: int | Fraction,
    day_count: int,
) -> None:
    period_day_count = count_working_days(period.start_date, period.end_date)
    if day_count == period_day_count:
        draft.add_pay_line(period_amount_minor, kind=kind, description=description)
    elif day_count:
        draft.add_pay_line(
            period_amount_minor * Fraction(day_count, period_day_count),
            kind=kind,
            description=description,
            detail=f"{day_count} of {period_day_count} working days",
        )
