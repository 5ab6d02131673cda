from django.db import transaction

from fernpay.contracts.models import Contract
from fernpay.core.errors import DomainError
from fernpay.payroll.models import OneOffKind, OneOffPayment
from fernpay.payroll.services.locks import lock_payroll


def add_milestone(*, contract: Contract, description: str, amount_minor: int) -> OneOffPayment:
    """Record a completed milestone, which the next run pays."""
    if amount_minor <= 0:
        raise DomainError("invalid_amount", "Enter an amount above zero.", field="amount")
    return _create_payment(contract, OneOffKind.MILESTONE, description, amount_minor)


def add_adjustment(*, contract: Contract, description: str, amount_minor: int) -> OneOffPayment:
    """Add `amount_minor` to the next run. A negative amount is a deduction."""
    if amount_minor == 0:
        raise DomainError("invalid_amount", "Enter an amount other than zero.", field="amount")
    return _create_payment(contract, OneOffKind.ADJUSTMENT, description, amount_minor)


@transaction.atomic
def remove_one_off_payment(*, payment: OneOffPayment) -> None:
    lock_payroll(employer_id=payment.contract.employer_id)
    if payment.payslip_lines.exists():
        raise DomainError("already_paid", "This has been paid. Correct it with an adjustment.")
    OneOffPayment.objects.filter(id=payment.id).delete()


def _create_payment(
    contract: Contract, kind: OneOffKind, description: str, amount_minor: int
) -> OneOffPayment:
    if contract.signed_at is None:
        raise DomainError("contract_not_signed", "Only a signed contract can be paid.")
    return OneOffPayment.objects.create(
        contract=contract, kind=kind, description=description, amount_minor=amount_minor
    )
