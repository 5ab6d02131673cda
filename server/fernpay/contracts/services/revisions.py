"""A revision identifies the terms and the document that a worker reads and signs."""

from http import HTTPStatus

from django.core.files.storage import default_storage
from django.db import transaction

from fernpay.contracts.models import Contract
from fernpay.core.errors import DomainError
from fernpay.notifications.models import Resource
from fernpay.notifications.services import announce_changes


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
