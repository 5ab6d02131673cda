from collections.abc import Mapping
from datetime import date

from django.db import transaction

from fernpay.console.contract_import.parsing import CellError, InvalidRowsError
from fernpay.contracts.models import Contract, ContractStatus, Employer
from fernpay.contracts.services.contracts import ContractTerms, create_contracts


@transaction.atomic
def import_contracts(
    *, employer: Employer, terms_by_row: Mapping[int, ContractTerms], is_signed_elsewhere: bool
) -> list[Contract]:
    """Create every contract that `employer` does not have yet, or none."""
    # The lock makes a concurrent import of the same file see the contracts of this one.
    Employer.objects.select_for_update(no_key=True).get(id=employer.id)
    return create_contracts(
        employer=employer,
        terms_list=select_new_terms(employer=employer, terms_by_row=terms_by_row),
        is_signed_elsewhere=is_signed_elsewhere,
    )


def select_new_terms(
    *, employer: Employer, terms_by_row: Mapping[int, ContractTerms]
) -> list[ContractTerms]:
    """Skip the rows that exist already. A near match is an error, since it could be paid twice."""
    contracts = list(employer.contracts.all())
    payable = [contract for contract in contracts if contract.status != ContractStatus.TERMINATED]
    existing_terms = {(_get_identity(contract), _get_pay(contract)) for contract in contracts}
    existing_identities = {_get_identity(contract) for contract in payable}
    emails_by_name = {_get_name_identity(contract): contract.email for contract in payable}

    first_row_numbers: dict[object, int] = {}
    new_terms = []
    errors = []
    for row_number, terms in terms_by_row.items():
        identity = _get_identity(terms)
        if first_row_numbers.setdefault(identity, row_number) != row_number:
            reason = f"Row {first_row_numbers[identity]} has the same email, role and start date."
        elif (identity, _get_pay(terms)) in existing_terms:
            continue
        elif identity in existing_identities:
            reason = "This contract exists with other pay. Change it on its page, not by import."
        elif other_email := emails_by_name.get(_get_name_identity(terms)):
            reason = f"A contract with this name, role and start date exists for {other_email}."
        else:
            new_terms.append(terms)
            continue
        errors.append(CellError(row_number, "email", terms.email, reason))
    if errors:
        raise InvalidRowsError(errors)
    return new_terms


def _get_identity(terms: Contract | ContractTerms) -> tuple[str, str, date]:
    return terms.email, terms.role.casefold(), terms.start_date


def _get_name_identity(terms: Contract | ContractTerms) -> tuple[str, str, date]:
    """Identify a contract whose address was corrected after its import."""
    return terms.full_name.casefold(), terms.role.casefold(), terms.start_date


def _get_pay(terms: Contract | ContractTerms) -> tuple[str, int, str, str]:
    return terms.type, terms.base_salary_minor, terms.pay_currency, terms.pay_frequency
