from datetime import date

from django.db.models import QuerySet

from fernpay.contracts.selectors import list_contract_ids
from fernpay.timeoff.balances import LeaveBalance, compute_balances, prefetch_balance_rows
from fernpay.timeoff.models import ACTIVE_STATUSES, TimeOffRequest
from fernpay.users.models import User


def list_worker_requests(*, user: User) -> QuerySet[TimeOffRequest]:
    requests = TimeOffRequest.objects.filter(contract__in=list_contract_ids(user=user))
    return requests.select_related("contract__employer")


def list_active_requests(*, start_date: date, end_date: date) -> QuerySet[TimeOffRequest]:
    """Return the pending and approved requests that overlap the range. The caller scopes them."""
    return TimeOffRequest.objects.filter(
        status__in=ACTIVE_STATUSES, start_date__lte=end_date, end_date__gte=start_date
    ).order_by("start_date")


def list_worker_balances(*, user: User) -> list[LeaveBalance]:
    """Return each signed contract's balances of the current, the next and the previous year."""
    current_year = user.get_today().year
    contracts = user.contracts.filter(signed_at__isnull=False).order_by("-start_date")
    return [
        balance
        for contract in prefetch_balance_rows(contracts, first_year=current_year - 1)
        for year in (current_year, current_year + 1, current_year - 1)
        for balance in compute_balances(contract=contract, year=year).values()
    ]
