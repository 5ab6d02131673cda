from fernpay.contracts.services.locks import lock_contract
from fernpay.timeoff.models import TimeOffRequest


def lock_time_off(time_off: TimeOffRequest) -> TimeOffRequest:
    """Lock the contract of `time_off` and return the request's current state.

    Every time off write takes that lock, which serializes the overlap and balance checks.
    """
    lock_contract(time_off.contract)
    return time_off.contract.time_off_requests.get(id=time_off.id)
