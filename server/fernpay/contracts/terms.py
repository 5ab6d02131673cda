from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from fernpay.contracts.models import ContractType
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
