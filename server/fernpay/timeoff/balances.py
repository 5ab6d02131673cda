from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Prefetch, QuerySet

from fernpay.contracts.models import Contract
from fernpay.timeoff.day_counts import count_days_by_year
from fernpay.timeoff.models import ACTIVE_STATUSES, LeaveType, TimeOffRequest, TimeOffStatus


@dataclass
class LeaveBalance:
    """`used_days` includes `pending_days`. `entitled_days` is None for a type without a cap."""

    contract_id: UUID
    year: int
    leave_type: str
    entitled_days: Decimal | None
    used_days: Decimal = Decimal(0)
    pending_days: Decimal = Decimal(0)


def prefetch_balance_rows(contracts: QuerySet[Contract], *, first_year: int) -> QuerySet[Contract]:
    """Prefetch what the balances of `first_year` and of later years are computed from."""
    requests = TimeOffRequest.objects.filter(end_date__year__gte=first_year)
    return contracts.prefetch_related("leave_entitlements", Prefetch("time_off_requests", requests))


def get_entitled_days(*, contract: Contract, year: int) -> Decimal:
    """Return the annual leave of `year`. Uses prefetched leave_entitlements."""
    for entitlement in contract.leave_entitlements.all():
        if entitlement.year == year or (entitlement.covers_later_years and entitlement.year < year):
            return entitlement.days
    return contract.annual_leave_days


def compute_balances(*, contract: Contract, year: int) -> dict[str, LeaveBalance]:
    """Return the balances of `year` by leave type. Uses prefetched time_off_requests."""
    balances = {
        leave_type: LeaveBalance(contract.id, year, leave_type, entitled_days=None)
        for leave_type in LeaveType.values
    }
    balances[LeaveType.ANNUAL].entitled_days = get_entitled_days(contract=contract, year=year)
    for time_off in contract.time_off_requests.all():
        days = count_days_by_year(
            time_off.start_date, time_off.end_date, half_day=time_off.half_day
        ).get(year, 0)
        if time_off.status in ACTIVE_STATUSES:
            balances[time_off.leave_type].used_days += days
        if time_off.status == TimeOffStatus.PENDING:
            balances[time_off.leave_type].pending_days += days
    return balances


def compute_remaining_days(*, contract: Contract, year: int) -> Decimal:
    """Return the annual leave of `year` that is neither approved nor pending."""
    used_days = compute_balances(contract=contract, year=year)[LeaveType.ANNUAL].used_days
    return get_entitled_days(contract=contract, year=year) - used_days
