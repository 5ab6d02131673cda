from decimal import Decimal

from django.db import transaction

from fernpay.contracts.models import Contract
from fernpay.contracts.services.locks import lock_contract
from fernpay.core.errors import DomainError
from fernpay.notifications.models import Category, Notification, Resource
from fernpay.notifications.services import notify
from fernpay.timeoff.balances import compute_balances
from fernpay.timeoff.day_counts import format_days
from fernpay.timeoff.models import LeaveEntitlement, LeaveType


@transaction.atomic
def set_entitlement(
    *, contract: Contract, year: int, days: Decimal, covers_later_years: bool = False
) -> LeaveEntitlement:
    """Set the annual leave of `year`. It cannot be less than the days already booked."""
    lock_contract(contract)
    last_year = year
    if covers_later_years:
        end_dates = contract.time_off_requests.values_list("end_date", flat=True)
        last_year = max([year, *(end_date.year for end_date in end_dates)])
    for covered_year in range(year, last_year + 1):
        _validate_booked_days(contract, covered_year, days)
    entitlement = contract.leave_entitlements.create(
        year=year, days=days, covers_later_years=covers_later_years
    )
    if contract.user_id:
        notify(
            Notification(
                user_id=contract.user_id,
                category=Category.CONTRACTS,
                title="Your leave allowance changed",
                body=f"{contract.employer.name} set your annual leave to {entitlement}.",
                link="time-off",
                resources=[Resource.TIMEOFF],
            )
        )
    return entitlement


def _validate_booked_days(contract: Contract, year: int, entitled_days: Decimal) -> None:
    used_days = compute_balances(contract=contract, year=year)[LeaveType.ANNUAL].used_days
    if used_days > entitled_days:
        raise DomainError(
            "entitlement_below_used",
            f"{contract.full_name} has {format_days(used_days)} approved or pending in {year}. "
            "Reject or revoke some leave first.",
            field="days",
        )
