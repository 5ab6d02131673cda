from datetime import date

from django.db import transaction

from fernpay.contracts.models import Deposit, Employer, EmployerMembership
from fernpay.core.errors import DomainError
from fernpay.ledger.accounts import create_funding_account
from fernpay.ledger.models import SystemAccount, Transfer
from fernpay.ledger.services import post_transfers
from fernpay.users.models import StaffUser


@transaction.atomic
def create_employer(*, name: str, pay_anchor_date: date) -> Employer:
    if Employer.objects.filter(name__iexact=name).exists():
        raise DomainError("employer_exists", "An employer has this name already.", field="name")
    return Employer.objects.create(
        name=name, pay_anchor_date=pay_anchor_date, funding_account=create_funding_account()
    )


@transaction.atomic
def add_employer_admin(*, employer: Employer, email: str, full_name: str) -> StaffUser:
    """Create a console login without a password. Its owner sets one from an emailed link."""
    if StaffUser.objects.filter(email__iexact=email).exists():
        raise DomainError("admin_exists", "This address already has a login.", field="email")
    staff_user = StaffUser(email=email.lower(), full_name=full_name)
    staff_user.set_unusable_password()
    staff_user.save()
    EmployerMembership.objects.create(employer=employer, staff_user=staff_user)
    return staff_user


@transaction.atomic
def record_deposit(*, employer: Employer, amount_cents: int, reference: str) -> Deposit:
    if amount_cents <= 0:
        raise DomainError("invalid_amount", "Enter an amount above zero.", field="amount_cents")
    reference = "".join(reference.upper().split())
    transfer = Transfer(
        source_id=SystemAccount.DEPOSITS,
        destination_id=employer.funding_account_id,
        amount_cents=amount_cents,
    )
    # post_transfers locks the funding account, which serializes the duplicate check below.
    post_transfers([transfer])
    if employer.deposits.filter(reference=reference).exists():
        raise DomainError(
            "duplicate_deposit", "A deposit with this reference is recorded.", field="reference"
        )
    return Deposit.objects.create(employer=employer, transfer=transfer, reference=reference)
