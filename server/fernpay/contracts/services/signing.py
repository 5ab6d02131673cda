from http import HTTPStatus

from django.db import transaction
from django.utils import timezone

from fernpay.contracts.models import Contract, ContractStatus
from fernpay.contracts.notices import notify_worker
from fernpay.contracts.services.locks import lock_contract
from fernpay.contracts.services.revisions import check_revision
from fernpay.core.errors import DomainError


@transaction.atomic
def sign_contract(*, contract: Contract, signed_name: str, revision: int) -> None:
    """Sign the stored document of `revision`, which is the one that the worker read."""
    _lock_offer(contract)
    check_revision(contract, revision)
    if not contract.document:
        raise DomainError("document_not_read", "Read the contract before you sign it.")
    contract.status = ContractStatus.ACTIVE
    contract.signed_at = timezone.now()
    contract.signed_name = " ".join(signed_name.split())
    contract.save(update_fields=["status", "signed_at", "signed_name"])
    notify_worker(
        contract,
        title="You signed your contract",
        body=f"Your contract with {contract.employer.name} as {contract.role} is active.",
    )


@transaction.atomic
def decline_contract(*, contract: Contract, note: str) -> None:
    _lock_offer(contract)
    contract.status = ContractStatus.TERMINATED
    contract.declined_at = timezone.now()
    contract.termination_note = note
    contract.save(update_fields=["status", "declined_at", "termination_note"])
    notify_worker(
        contract,
        title="You declined an offer",
        body=f"{contract.employer.name} can see your answer and your note.",
    )


def _lock_offer(contract: Contract) -> None:
    lock_contract(contract)
    if contract.status != ContractStatus.PENDING_SIGNATURE:
        reason = (
            "This contract is already signed." if contract.signed_at else "This offer is closed."
        )
        raise DomainError("offer_closed", reason, status=HTTPStatus.CONFLICT)
