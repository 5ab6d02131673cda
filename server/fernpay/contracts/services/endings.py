from datetime import date

from django.db import transaction
from django.utils import timezone

from fernpay.contracts.duplicates import check_no_overlap
from fernpay.contracts.models import Contract, ContractStatus
from fernpay.contracts.notices import notify_worker
from fernpay.contracts.pay_calendar import get_contract_today
from fernpay.contracts.selectors import OPEN_STATUSES
from fernpay.contracts.services.locks import lock_contract, lock_employer, lock_open_contract
from fernpay.contracts.services.revisions import start_revision
from fernpay.core.background import process_each
from fernpay.core.dates import format_date
from fernpay.core.errors import DomainError
from fernpay.users.models import User

RETENTION_NOTICE = "Your balance and documents stay in Fernpay."


@transaction.atomic
def end_contract(*, contract: Contract, end_date: date) -> None:
    """Make `end_date` the last day of an active contract, which stays active through that day."""
    lock_employer(contract.employer_id)
    lock_open_contract(contract)
    if contract.status != ContractStatus.ACTIVE:
        raise DomainError("contract_not_signed", "This offer isn’t signed. Withdraw it instead.")
    if end_date < contract.start_date:
        raise DomainError("invalid_date", "The end is before the start.", field="end_date")
    contract.end_date = end_date
    check_no_overlap(contract, field="end_date")
    contract.save(update_fields=["end_date"])
    start_revision(contract)
    _end_contract_if_expired(contract)
    if contract.status == ContractStatus.ACTIVE:
        notify_worker(
            contract,
            title="Your contract has an end date",
            body=f"Your last day with {contract.employer.name} is {format_date(end_date)}.",
        )


@transaction.atomic
def terminate_contract(*, contract: Contract, note: str) -> None:
    """Make today the last day of an active contract, or withdraw an offer."""
    lock_open_contract(contract)
    _mark_terminated(contract, note)
    employer_name = contract.employer.name
    if contract.signed_at:
        title = "Your contract was terminated"
        body = f"{employer_name} terminated your contract as {contract.role}. {RETENTION_NOTICE}"
    else:
        title = "An offer was withdrawn"
        body = f"{employer_name} withdrew its offer for the role of {contract.role}."
    notify_worker(contract, title=title, body=body)


@transaction.atomic
def close_worker_contracts(*, user: User) -> None:
    """Close every open contract of a worker whose data is being erased, without notifications."""
    open_contracts = user.contracts.filter(status__in=OPEN_STATUSES).order_by("id")
    for contract in open_contracts.select_for_update(no_key=True):
        _mark_terminated(contract, "The worker deleted their Fernpay account.")


def end_expired_contracts() -> None:
    """End each active contract whose last day has passed in its worker's time zone."""
    # No time zone is more than a day ahead of UTC.
    candidates = Contract.objects.filter(
        status=ContractStatus.ACTIVE, end_date__lte=timezone.localdate()
    )
    process_each(candidates, _end_contract_if_expired)


@transaction.atomic
def _end_contract_if_expired(contract: Contract) -> None:
    lock_contract(contract)
    if contract.status != ContractStatus.ACTIVE or contract.end_date is None:
        return
    if contract.end_date >= get_contract_today(contract=contract):
        return
    contract.status = ContractStatus.ENDED
    contract.save(update_fields=["status"])
    notify_worker(
        contract,
        title="Your contract has ended",
        body=f"Your last day with {contract.employer.name} was {format_date(contract.end_date)}. "
        f"{RETENTION_NOTICE}",
    )


def _mark_terminated(contract: Contract, note: str) -> None:
    if contract.signed_at:
        today = get_contract_today(contract=contract)
        contract.end_date = min(today, contract.end_date or today)
    else:
        contract.is_invitation_pending = False
    contract.status = ContractStatus.TERMINATED
    contract.termination_note = note
    contract.save(update_fields=["end_date", "is_invitation_pending", "status", "termination_note"])
    start_revision(contract)
