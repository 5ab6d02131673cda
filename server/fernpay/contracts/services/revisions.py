"""The steps that every change to a contract shares."""

from http import HTTPStatus

from django.core.files.storage import default_storage
from django.db import transaction

from fernpay.contracts.models import Contract, ContractStatus
from fernpay.core.errors import DomainError
from fernpay.notifications.models import Resource
from fernpay.notifications.services import announce_changes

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
        discard_document(contract)
    contract.save(update_fields=["revision", "document", "document_sha256", "is_document_uploaded"])
    if contract.user_id:
        announce_changes(user_ids=[contract.user_id], resources=[Resource.CONTRACTS])


def discard_document(contract: Contract) -> None:
    """Detach the document from `contract`, without saving, and delete the file after commit."""
    if name := contract.document.name:
        transaction.on_commit(lambda: default_storage.delete(name), robust=True)
    contract.document = ""
    contract.document_sha256 = ""


def check_revision(contract: Contract, expected_revision: int) -> None:
    if contract.revision != expected_revision:
        raise DomainError(
            "contract_changed",
            f"{contract.employer.name} has changed this contract. Please read the new version.",
            status=HTTPStatus.CONFLICT,
        )
