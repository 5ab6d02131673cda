"""The steps that every change to a contract shares."""

from http import HTTPStatus

from fernpay.contracts.models import Contract, ContractStatus
from fernpay.core.errors import DomainError

OPEN_STATUSES = (ContractStatus.PENDING_SIGNATURE, ContractStatus.ACTIVE)


def lock_contract(contract: Contract) -> None:
    """Lock the row of `contract` and reload the instance."""
    contract.refresh_from_db(from_queryset=Contract.objects.select_for_update(no_key=True))


def lock_open_contract(contract: Contract) -> None:
    lock_contract(contract)
    if contract.status not in OPEN_STATUSES:
        raise DomainError("contract_closed", "This contract is over and can’t be changed.")


def start_revision(contract: Contract) -> None:
    """Invalidate what the worker has read of a locked `contract` whose terms have changed.

    The document of a contract signed in the app never changes.
    """
    if contract.signed_name:
        return
    contract.revision += 1
    if not contract.is_document_uploaded:
        contract.document = ""
        contract.document_sha256 = ""
    contract.save(update_fields=["revision", "document", "document_sha256"])


def check_revision(contract: Contract, expected_revision: int) -> None:
    if contract.revision != expected_revision:
        raise DomainError(
            "contract_changed",
            f"{contract.employer.name} has changed this contract. Please read the new version.",
            status=HTTPStatus.CONFLICT,
        )
