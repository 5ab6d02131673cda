from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import date
from decimal import Decimal

from django.db import transaction
from django.utils import timezone

from fernpay.contracts.models import Allowance, Contract, ContractStatus, ContractType, Employer
from fernpay.contracts.services.linking import link_contracts
from fernpay.core.errors import DomainError

DEFAULT_ANNUAL_LEAVE_DAYS = Decimal(20)


@dataclass(frozen=True, kw_only=True)
class ContractTerms:
    email: str
    full_name: str
    role: str
    type: str
    start_date: date
    end_date: date | None = None
    base_salary_minor: int
    pay_currency: str
    pay_frequency: str
    annual_leave_days: Decimal = DEFAULT_ANNUAL_LEAVE_DAYS


def validate_terms(terms: ContractTerms) -> None:
    if terms.type == ContractType.FIXED and terms.end_date is None:
        raise DomainError("invalid_terms", "A fixed term needs an end date.", field="end_date")
    if terms.end_date and terms.end_date < terms.start_date:
        raise DomainError("invalid_terms", "The end is before the start.", field="end_date")
    if terms.type != ContractType.MILESTONE and terms.base_salary_minor <= 0:
        raise DomainError("invalid_terms", "Enter a salary above zero.", field="base_salary")


@transaction.atomic
def create_contracts(
    *, employer: Employer, terms_list: Sequence[ContractTerms], is_signed_elsewhere: bool
) -> list[Contract]:
    """Create all the contracts or none, and link each to its worker if that worker exists."""
    for terms in terms_list:
        validate_terms(terms)
    contracts = Contract.objects.bulk_create(
        Contract(
            **asdict(terms) | {"email": terms.email.lower()},
            employer=employer,
            status=ContractStatus.ACTIVE
            if is_signed_elsewhere
            else ContractStatus.PENDING_SIGNATURE,
            signed_at=timezone.now() if is_signed_elsewhere else None,
        )
        for terms in terms_list
    )
    link_contracts(emails=[contract.email for contract in contracts])
    return contracts


def create_contract(
    *, employer: Employer, terms: ContractTerms, is_signed_elsewhere: bool
) -> Contract:
    (contract,) = create_contracts(
        employer=employer, terms_list=[terms], is_signed_elsewhere=is_signed_elsewhere
    )
    contract.refresh_from_db()
    return contract


def add_allowance(*, contract: Contract, name: str, amount_minor: int, frequency: str) -> Allowance:
    if amount_minor <= 0:
        raise DomainError("invalid_amount", "Enter an amount above zero.", field="amount")
    return Allowance.objects.create(
        contract=contract, name=name, amount_minor=amount_minor, frequency=frequency
    )
