"""The worker's writes."""

from dataclasses import asdict, dataclass
from datetime import date
from decimal import Decimal
from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fernpay.contracts.selectors import resolve_signed_contract
from fernpay.contracts.services.locks import lock_contract
from fernpay.core.dates import format_date
from fernpay.core.errors import DomainError
from fernpay.timeoff.balances import compute_remaining_days
from fernpay.timeoff.day_counts import count_days_by_year, format_days
from fernpay.timeoff.models import LeaveType, TimeOffRequest, TimeOffStatus
from fernpay.timeoff.selectors import list_active_requests
from fernpay.timeoff.services.locks import lock_time_off
from fernpay.users.models import User

MAX_CALENDAR_DAYS = 366


@dataclass(frozen=True, kw_only=True)
class TimeOffDetails:
    leave_type: str
    start_date: date
    end_date: date
    half_day: bool = False
    note: str = ""


@transaction.atomic
def request_time_off(
    *, user: User, contract_id: UUID | None, details: TimeOffDetails
) -> TimeOffRequest:
    contract = resolve_signed_contract(user=user, contract_id=contract_id)
    lock_contract(contract)
    time_off = TimeOffRequest(contract=contract, status=TimeOffStatus.PENDING, **asdict(details))
    _validate_and_save_request(time_off, today=user.get_today())
    return time_off


@transaction.atomic
def update_time_off(
    *, user: User, time_off: TimeOffRequest, changes: dict[str, Any]
) -> TimeOffRequest:
    """Apply `changes`, keyed by TimeOffDetails field, to a pending request."""
    time_off = lock_time_off(time_off)
    _require_pending(time_off)
    for name, value in changes.items():
        setattr(time_off, name, value)
    time_off.submitted_at = timezone.now()
    _validate_and_save_request(time_off, today=user.get_today())
    return time_off


@transaction.atomic
def cancel_time_off(*, time_off: TimeOffRequest) -> TimeOffRequest:
    """Cancel a pending request. A repeat changes nothing."""
    time_off = lock_time_off(time_off)
    if time_off.status != TimeOffStatus.CANCELLED:
        _require_pending(time_off)
        time_off.status = TimeOffStatus.CANCELLED
        time_off.save(update_fields=["status"])
    return time_off


def _require_pending(time_off: TimeOffRequest) -> None:
    if time_off.status != TimeOffStatus.PENDING:
        raise DomainError(
            "time_off_not_pending",
            f"This request has been {time_off.status}, so it can’t be changed here.",
            status=HTTPStatus.CONFLICT,
        )


def _validate_and_save_request(time_off: TimeOffRequest, *, today: date) -> None:
    _validate_range(time_off, today=today)
    _validate_contract_dates(time_off)
    days_by_year = count_days_by_year(
        time_off.start_date, time_off.end_date, half_day=time_off.half_day
    )
    if not days_by_year:
        reason = "There’s no working day in these dates."
        raise DomainError("no_working_days", reason, field="end_date")
    _validate_no_overlap(time_off)
    time_off.days = sum(days_by_year.values(), Decimal(0))
    time_off.save()
    if time_off.leave_type == LeaveType.ANNUAL:
        _validate_saved_balance(time_off, days_by_year)


def _validate_range(time_off: TimeOffRequest, *, today: date) -> None:
    start_date, end_date = time_off.start_date, time_off.end_date
    if end_date < start_date:
        reason = "The last day can’t be before the first."
        raise DomainError("end_before_start", reason, field="end_date")
    if time_off.half_day and end_date != start_date:
        reason = "A half day starts and ends on the same date."
        raise DomainError("half_day_range", reason, field="half_day")
    if (end_date - start_date).days >= MAX_CALENDAR_DAYS:
        reason = "One request can cover a year at most."
        raise DomainError("range_too_long", reason, field="end_date")
    if end_date.year > today.year + 1:
        reason = f"You can book time off until the end of {today.year + 1}."
        raise DomainError("too_far_ahead", reason, field="end_date")


def _validate_contract_dates(time_off: TimeOffRequest) -> None:
    contract = time_off.contract
    if time_off.start_date < contract.start_date:
        reason = f"Your contract’s first day is {format_date(contract.start_date)}."
        raise DomainError("outside_contract", reason, field="start_date")
    if contract.end_date and time_off.end_date > contract.end_date:
        reason = f"Your contract’s last day is {format_date(contract.end_date)}."
        raise DomainError("outside_contract", reason, field="end_date")


def _validate_no_overlap(time_off: TimeOffRequest) -> None:
    other = (
        list_active_requests(start_date=time_off.start_date, end_date=time_off.end_date)
        .filter(contract=time_off.contract)
        .exclude(id=time_off.id)
        .first()
    )
    if other:
        raise DomainError(
            "time_off_overlap",
            f"This overlaps your {other.status} {other.leave_type} leave, {other.format_dates()}.",
        )


def _validate_saved_balance(time_off: TimeOffRequest, days_by_year: dict[int, Decimal]) -> None:
    """Check the balances that already include `time_off`. An error rolls the save back."""
    for year, days in days_by_year.items():
        remaining_days = compute_remaining_days(contract=time_off.contract, year=year)
        if remaining_days < 0:
            available_days = max(remaining_days + days, Decimal(0))
            raise DomainError(
                "insufficient_leave",
                f"This needs {format_days(days)}, and you have {format_days(available_days)} "
                f"of annual leave left in {year}.",
            )
