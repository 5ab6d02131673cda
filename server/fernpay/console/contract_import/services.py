from collections.abc import Mapping

from django.db import transaction

from fernpay.console.contract_import.parsing import CellError, InvalidRowsError
from fernpay.contracts.duplicates import Terms, find_duplicates, get_role_key
from fernpay.contracts.models import Contract, Employer
from fernpay.contracts.services.contracts import create_contracts
from fernpay.contracts.services.locks import lock_employer
from fernpay.contracts.terms import ContractTerms


@transaction.atomic
def import_contracts(
    *, employer: Employer, terms_by_row: Mapping[int, ContractTerms], is_signed_elsewhere: bool
) -> list[Contract]:
    """Create every contract that `employer` does not have yet, or none."""
    # The lock makes a concurrent import of the same file skip the contracts of this one.
    lock_employer(employer.id)
    return create_contracts(
        employer=employer,
        terms_list=select_new_terms(employer=employer, terms_by_row=terms_by_row),
        is_signed_elsewhere=is_signed_elsewhere,
    )


def select_new_terms(
    *, employer: Employer, terms_by_row: Mapping[int, ContractTerms]
) -> list[ContractTerms]:
    """Skip the rows that were imported before. Any other duplicate raises InvalidRowsError."""
    imported_keys = {_get_import_key(contract) for contract in employer.contracts.all()}
    new_terms_by_row = {
        row_number: terms
        for row_number, terms in terms_by_row.items()
        if _get_import_key(terms) not in imported_keys
    }
    reasons_by_row = find_duplicates(employer=employer, terms_by_row=new_terms_by_row)
    errors = [
        CellError(row_number, "email", terms_by_row[row_number].email, reason)
        for row_number, reason in reasons_by_row.items()
    ]
    if errors:
        raise InvalidRowsError(errors)
    return list(new_terms_by_row.values())


def _get_import_key(terms: Terms) -> tuple[object, ...]:
    pay = terms.type, terms.base_salary_minor, terms.pay_currency, terms.pay_frequency
    return get_role_key(terms), terms.start_date, pay
