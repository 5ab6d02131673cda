from datetime import date
from fractions import Fraction

from django.db.models import Exists, F, Max, OuterRef

from fernpay.contracts.models import ContractType
from fernpay.contracts.pay_calendar import PayPeriod, get_contract_period, get_salary_minor
from fernpay.core.dates import ONE_DAY, count_working_days
from fernpay.payroll.calculation.drafts import DraftsByContractId, LineDraft, PayslipDraft
from fernpay.payroll.formatting import format_date_range
from fernpay.payroll.models import LineKind, PayslipLine
from fernpay.timeoff.day_counts import count_leave_days, format_days
from fernpay.timeoff.models import LeaveType, TimeOffRequest, TimeOffStatus


def deduct_unpaid_leave(drafts: DraftsByContractId, run_period: PayPeriod) -> None:
    """Deduct each day up to the end of `run_period` once, with a line per pay period."""
    requests = (
        TimeOffRequest.objects.filter(
            contract__in=drafts, leave_type=LeaveType.UNPAID, status=TimeOffStatus.APPROVED
        )
        .annotate(deducted_through=Max("payslip_lines__leave_end_date"))
        .order_by("start_date")
    )
    for request in requests:
        draft = drafts[request.contract_id]
        contract = draft.contract
        if contract.type == ContractType.MILESTONE:
            continue
        deducted_through: date | None = request.deducted_through
        start_date = deducted_through + ONE_DAY if deducted_through else request.start_date
        last_date = min(request.end_date, run_period.end_date, contract.end_date or date.max)
        while start_date <= last_date:
            period = get_contract_period(contract=contract, day=start_date)
            _add_deduction(draft, request, period, start_date, min(last_date, period.end_date))
            start_date = period.end_date + ONE_DAY


def refund_revoked_leave(drafts: DraftsByContractId) -> None:
    """Add the exact opposite of each deduction whose leave was revoked, at its original rate."""
    refunds = PayslipLine.objects.filter(
        kind=LineKind.REVOKED_LEAVE,
        leave=OuterRef("leave"),
        leave_end_date=OuterRef("leave_end_date"),
    )
    deductions = PayslipLine.objects.filter(
        ~Exists(refunds),
        kind=LineKind.UNPAID_LEAVE,
        leave__contract__in=drafts,
        leave__status=TimeOffStatus.CANCELLED,
    ).annotate(contract_id=F("leave__contract"))
    for deduction in deductions:
        drafts[deduction.contract_id].lines.append(
            LineDraft(
                kind=LineKind.REVOKED_LEAVE,
                description="Unpaid leave revoked",
                detail=deduction.detail,
                amount_minor=-deduction.amount_minor,
                currency=deduction.currency,
                rate=deduction.rate,
                usd_cents=-deduction.usd_cents,
                leave_id=deduction.leave_id,
                leave_end_date=deduction.leave_end_date,
            )
        )


def _add_deduction(
    draft: PayslipDraft,
    request: TimeOffRequest,
    period: PayPeriod,
    start_date: date,
    end_date: date,
) -> None:
    day_count = count_leave_days(start_date, end_date, half_day=request.half_day)
    if not day_count:
        return
    salary_minor = get_salary_minor(contract=draft.contract, day=period.end_date)
    day_rate_minor = Fraction(salary_minor, count_working_days(period.start_date, period.end_date))
    draft.add_pay_line(
        -day_rate_minor * Fraction(day_count),
        kind=LineKind.UNPAID_LEAVE,
        description="Unpaid leave",
        detail=f"{format_days(day_count)}, {format_date_range(start_date, end_date)}",
        leave_id=request.id,
        leave_end_date=end_date,
    )
