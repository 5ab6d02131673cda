"""A service that needs both locks takes the employer's before the contract's."""

from uuid import UUID

from fernpay.contracts.models import Contract, Employer
from fernpay.contracts.selectors import OPEN_STATUSES
from fernpay.core.errors import DomainError


def lock_employer(employer_id: UUID) -> Employer:
    return Employer.objects.select_for_update(no_key=True).get(id=employer_id)


def lock_contract(contract: Contract) -> None:
    """Lock the row of `contract` and reload the instance."""
    contract.refresh_from_db(from_queryset=Contract.objects.select_for_update(no_key=True))


def lock_open_contract(contract: Contract) -> None:
    lock_contract(contract)
    if contract.status not in OPEN_STATUSES:
        raise DomainError("contract_closed", "This contract is over and can’t be changed.")
