from datetime import date

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from fernpay.contracts.models import (
    Allowance,
    AllowanceFrequency,
    Contract,
    ContractStatus,
    ContractType,
    Employer,
    EmployerMembership,
    PayFrequency,
)
from fernpay.contracts.terms import ContractTerms
from fernpay.ledger.accounts import create_funding_account
from fernpay.ledger.tests.factories import create_worker
from fernpay.users.tests.factories import StaffUserFactory


class EmployerFactory(DjangoModelFactory):
    class Meta:
        model = Employer

    name = factory.Sequence(lambda index: f"Employer {index}")
    pay_anchor_date = date(2027, 1, 4)
    funding_account = factory.LazyFunction(create_funding_account)


class EmployerMembershipFactory(DjangoModelFactory):
    class Meta:
        model = EmployerMembership

    employer = factory.SubFactory(EmployerFactory)
    staff_user = factory.SubFactory(StaffUserFactory)


class ContractFactory(DjangoModelFactory):
    """An active contract of $3,000 a month."""

    class Meta:
        model = Contract

    employer = factory.SubFactory(EmployerFactory)
    user = factory.LazyFunction(create_worker)
    email = factory.SelfAttribute("user.email")
    full_name = "Amara Okafor"
    role = "Product designer"
    type = ContractType.ONGOING
    status = ContractStatus.ACTIVE
    start_date = date(2025, 1, 1)
    base_salary_minor = 300_000
    pay_currency = "USD"
    pay_frequency = PayFrequency.MONTHLY
    annual_leave_days = 20
    signed_at = factory.LazyFunction(timezone.now)


class OfferFactory(ContractFactory):
    status = ContractStatus.PENDING_SIGNATURE
    signed_at = None


class AllowanceFactory(DjangoModelFactory):
    """$150 a month for the whole contract."""

    class Meta:
        model = Allowance

    contract = factory.SubFactory(ContractFactory)
    name = "Home office"
    amount_minor = 15_000
    frequency = AllowanceFrequency.MONTHLY
    start_date = factory.SelfAttribute("contract.start_date")


class TermsFactory(factory.Factory):
    class Meta:
        model = ContractTerms

    email = "linh@example.com"
    full_name = "Linh Nguyễn"
    role = "Data engineer"
    type = ContractType.ONGOING
    start_date = date(2027, 3, 1)
    base_salary_minor = 300_000
    pay_currency = "USD"
    pay_frequency = PayFrequency.MONTHLY
