"""Finds contracts that would pay one person twice. A writer holds the employer's lock."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import date

from django.db.models import F, Q, QuerySet

from fernpay.contracts.models import Contract, ContractStatus, Employer
from fernpay.contracts.terms import ContractTerms
from fernpay.core.dates import format_date
from fernpay.core.errors import DomainError

Terms = Contract | ContractTerms


def find_duplicates(
    *, employer: Employer, terms_by_row: Mapping[int, ContractTerms]
) -> dict[int, str]:
    """Return a reason for each row that duplicates a stored contract or an earlier row."""
    contracts = _get_payable_contracts(employer).filter(
        Q(email__in={terms.email.lower() for terms in terms_by_row.values()})
        | Q(start_date__in={terms.start_date for terms in terms_by_row.values()})
    )
    emails_by_name_key = {_get_name_key(contract): contract.email for contract in contracts}
    reasons_by_role_key: dict[tuple[str, str], dict[Terms, str]] = defaultdict(dict)
    for contract in contracts:
        reasons_by_role_key[get_role_key(contract)][contract] = _describe_overlap(contract)

    reasons_by_row = {}
    for row_number, terms in terms_by_row.items():
        reasons = reasons_by_role_key[get_role_key(terms)]
        if other := next((other for other in reasons if _has_common_day(terms, other)), None):
            reasons_by_row[row_number] = reasons[other]
        elif email := emails_by_name_key.get(_get_name_key(terms)):
            reasons_by_row[row_number] = (
                f"A contract with this name, role and start date exists for {email}. "
                "If this is someone else, add a middle name or an initial."
            )
        else:
            reasons[terms] = f"Row {row_number} has the same email and role, and its dates overlap."
    return reasons_by_row


def check_no_overlap(contract: Contract, *, field: str) -> None:
    """Refuse an unsaved change of `field` that makes `contract` overlap another for its role."""
    others = _get_payable_contracts(contract.employer).filter(email=contract.email)
    for other in others.exclude(id=contract.id):
        if get_role_key(other) == get_role_key(contract) and _has_common_day(contract, other):
            raise DomainError("duplicate_contract", _describe_overlap(other), field=field)


def get_role_key(terms: Terms) -> tuple[str, str]:
    return terms.email.lower(), _normalize_text(terms.role)


def _get_name_key(terms: Terms) -> tuple[str, str, date]:
    """Identify a person who was entered under two addresses."""
    return _normalize_text(terms.full_name), _normalize_text(terms.role), terms.start_date


def _normalize_text(text: str) -> str:
    return " ".join(text.casefold().split())


def _get_payable_contracts(employer: Employer) -> QuerySet[Contract]:
    """A terminated contract still pays the days up to its termination, if it was signed."""
    pays_no_day = Q(signed_at=None) | Q(end_date__lt=F("start_date"))
    return employer.contracts.exclude(pays_no_day, status=ContractStatus.TERMINATED)


def _has_common_day(first: Terms, second: Terms) -> bool:
    earlier_end_date = min(first.end_date or date.max, second.end_date or date.max)
    return max(first.start_date, second.start_date) <= earlier_end_date


def _describe_overlap(contract: Contract) -> str:
    until = f" to {format_date(contract.end_date)}" if contract.end_date else ""
    return (
        f"{contract.email} already has a contract as {contract.role} from "
        f"{format_date(contract.start_date)}{until}. Payroll would pay the same days twice."
    )
