from collections.abc import Sequence

from django.db import transaction
from django.utils import timezone

from fernpay.contracts.duplicates import check_no_overlap, find_duplicates
from fernpay.contracts.models import (
    Contract,
    ContractStatus,
    Employer,
)
from fernpay.contracts.services.linking import link_contracts
from fernpay.contracts.services.locks import lock_contract, lock_employer
from fernpay.contracts.services.revisions import start_revision
from fernpay.contracts.tasks import send_pending_invitations
from fernpay.contracts.terms import ContractTerms, validate_terms
from fernpay.core.background import enqueue_on_commit
from fernpay.core.errors import DomainError

# The periodic task mails the remainder of a large import.
IMMEDIATE_INVITATION_COUNT = 100


@transaction.atomic
def create_contracts(
    *, employer: Employer, terms_list: Sequence[ContractTerms], is_signed_elsewhere: bool
) -> list[Contract]:
    """Create all the contracts or none. Notify each existing worker and invite the others."""
    for terms in terms_list:
        validate_terms(terms)
    lock_employer(employer.id)
    reasons = find_duplicates(employer=employer, terms_by_row=dict(enumerate(terms_list, start=1)))
    if reasons:
        raise DomainError("duplicate_contract", reasons[min(reasons)], field="email")

    status = ContractStatus.ACTIVE if is_signed_elsewhere else ContractStatus.PENDING_SIGNATURE
    signed_at = timezone.now() if is_signed_elsewhere else None
    contracts = Contract.objects.bulk_create(
        Contract(
            **vars(terms) | {"email": terms.email.lower()},
            employer=employer,
            status=status,
            signed_at=signed_at,
            is_invitation_pending=True,
        )
        for terms in terms_list
    )
    link_contracts(contracts=employer.contracts.all())
    enqueue_on_commit(send_pending_invitations, IMMEDIATE_INVITATION_COUNT)
    return contracts


def create_contract(
    *, employer: Employer, terms: ContractTerms, is_signed_elsewhere: bool
) -> Contract:
    (contract,) = create_contracts(
        employer=employer, terms_list=[terms], is_signed_elsewhere=is_signed_elsewhere
    )
    contract.refresh_from_db()
    return contract


@transaction.atomic
def resend_invitation(*, contract: Contract, email: str) -> None:
    """Invite the worker of an unlinked contract again, at the same or a corrected `email`."""
    lock_employer(contract.employer_id)
    lock_contract(contract)
    if contract.user_id:
        raise DomainError("contract_linked", "This worker has already signed in.")
    if contract.status == ContractStatus.TERMINATED and contract.signed_at is None:
        raise DomainError("contract_closed", "This offer was withdrawn.")
    contract.email = email.lower()
    check_no_overlap(contract, field="email")
    contract.is_invitation_pending = True
    contract.save(update_fields=["email", "is_invitation_pending"])
    start_revision(contract)
    link_contracts(contracts=Contract.objects.filter(id=contract.id))
    enqueue_on_commit(send_pending_invitations, IMMEDIATE_INVITATION_COUNT)
