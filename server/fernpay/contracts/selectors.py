from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from fernpay.contracts.models import Contract, ContractStatus
from fernpay.core.errors import DomainError
from fernpay.users.models import User

OPEN_STATUSES = (ContractStatus.PENDING_SIGNATURE, ContractStatus.ACTIVE)


def is_awaiting_invitation(*, user: User) -> bool:
    return not user.contracts.exists()


def get_contracts(*, user: User) -> QuerySet[Contract]:
    """Return the contracts of `user`, latest first, with the relations that make up their pay."""
    return (
        user.contracts.select_related("employer")
        .prefetch_related("allowances", "salary_changes")
        .order_by("-start_date", "-created_at")
    )


def list_contract_ids(*, user: User) -> list[UUID]:
    """Return the IDs to filter a worker's rows by.

    With a single ID, PostgreSQL reads a page in index order. After a join it sorts every row.
    """
    return list(user.contracts.values_list("id", flat=True))


def resolve_signed_contract(*, user: User, contract_id: UUID | None) -> Contract:
    """Return the contract that an expense or a leave request belongs to.

    `contract_id` may be None if `user` has only ever signed one contract.
    """
    contracts = user.contracts.filter(signed_at__isnull=False).select_related("employer")
    if contract_id is not None:
        return get_object_or_404(contracts, id=contract_id)
    match list(contracts[:2]):
        case [contract]:
            return contract
        case []:
            raise DomainError("no_contract", "You need a signed contract first.")
        case _:
            raise DomainError("contract_required", "Choose a contract.", field="contract_id")
