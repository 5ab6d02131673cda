"""Every time off write locks the contract first, which serializes the balance checks."""

from uuid import UUID

from fernpay.contracts.models import Contract
from fernpay.timeoff.models import TimeOffRequest


def lock_contract(contract_id: UUID) -> Contract:
    return Contract.objects.select_for_update(no_key=True).get(id=contract_id)


def lock_time_off(time_off: TimeOffRequest) -> TimeOffRequest:
    """Lock the contract of `time_off` and return the request's current state."""
    return lock_contract(time_off.contract_id).time_off_requests.get(id=time_off.id)
