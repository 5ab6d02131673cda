"""Test logins for the app's login picker, and new workers for end-to-end tests."""

import uuid
from datetime import date
from decimal import Decimal

from django.db import transaction
from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.accounts import WORKER_ACCOUNTS, WorkerAccount, register_worker
from fernpay.contracts.models import ContractType, Employer, PayFrequency
from fernpay.contracts.services.contracts import create_contract
from fernpay.contracts.services.employers import add_employer_admin, create_employer, record_deposit
from fernpay.contracts.terms import ContractTerms
from fernpay.core.serializer_fields import CountryField, TimeZoneField
from fernpay.core.serializers import CamelCaseSerializer, validate_input
from fernpay.ledger.models import Transaction, TransactionStatus, TransactionType, Transfer
from fernpay.ledger.services import create_transactions, post_transfers
from fernpay.users.models import User

MONTHLY_SALARY_CENTS = 200_000
PAY_ANCHOR_DATE = date(2027, 1, 4)


class DevAPIView(APIView):
    """A public JSON endpoint that is not part of openapi.yaml."""

    authentication_classes = []
    permission_classes = []
    schema = None


class NewWorkerSerializer(CamelCaseSerializer):
    full_name = serializers.CharField(default="Alex Morgan")
    balance_cents = serializers.IntegerField(min_value=0, default=0)
    annual_days = serializers.DecimalField(max_digits=4, decimal_places=1, default=Decimal(20))
    country = CountryField(default="GB")
    time_zone = TimeZoneField(default="UTC")
    has_contract = serializers.BooleanField(default=True)


class WorkersView(DevAPIView):
    def get(self, request: Request) -> Response:
        return Response([describe_account(account) for account in WORKER_ACCOUNTS])

    @transaction.atomic
    def post(self, request: Request) -> Response:
        values = validate_input(NewWorkerSerializer, request.data)
        suffix = uuid.uuid4().hex[:8]
        email = f"worker-{suffix}@example.com"
        account = WorkerAccount(email, values["full_name"], values["country"], values["time_zone"])
        user = register_worker(account)
        # With an employer of their own, a payroll run for one test worker pays no other.
        employer = create_employer(name=f"Acme {suffix}", pay_anchor_date=PAY_ANCHOR_DATE)
        admin = add_employer_admin(
            employer=employer, email=f"admin-{suffix}@example.com", full_name="Jordan Lee"
        )
        if values["has_contract"]:
            hire_worker(user, employer, values["annual_days"])
        if values["balance_cents"]:
            post_opening_balance(user, employer, values["balance_cents"])
        employment = {"employerName": employer.name, "adminEmail": admin.email}
        return Response(describe_account(account) | employment, status=201)


def describe_account(account: WorkerAccount) -> dict[str, str]:
    return {
        "idToken": account.create_id_token(),
        "email": account.email,
        "fullName": account.full_name,
        "description": account.description,
    }


def hire_worker(user: User, employer: Employer, annual_leave_days: Decimal) -> None:
    terms = ContractTerms(
        email=user.email,
        full_name=user.full_name,
        role="Support engineer",
        type=ContractType.ONGOING,
        start_date=date(user.get_today().year - 1, 1, 1),
        base_salary_minor=MONTHLY_SALARY_CENTS,
        pay_currency="USD",
        pay_frequency=PayFrequency.MONTHLY,
        annual_leave_days=annual_leave_days,
    )
    create_contract(employer=employer, terms=terms, is_signed_elsewhere=True)


def post_opening_balance(user: User, employer: Employer, amount_cents: int) -> None:
    record_deposit(employer=employer, amount_cents=amount_cents, reference=f"TEST-{user.id}")
    credit = Transaction(
        wallet=user.wallet,
        type=TransactionType.PAYROLL_IN,
        status=TransactionStatus.COMPLETED,
        amount_cents=amount_cents,
        counterparty=employer.name,
    )
    transfer = Transfer(
        source_id=employer.funding_account_id,
        destination_id=user.wallet.available_account_id,
        amount_cents=amount_cents,
        transaction=credit,
    )
    create_transactions([credit])
    post_transfers([transfer])


urlpatterns = [path("workers", WorkersView.as_view())]
