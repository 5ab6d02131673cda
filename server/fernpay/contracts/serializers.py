from typing import Any

from django.conf import settings
from django.urls import reverse
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fernpay.contracts.compensation import Compensation, get_compensation
from fernpay.contracts.models import Allowance, Contract, PayFrequency, SalaryChange
from fernpay.contracts.pay_calendar import get_contract_today
from fernpay.core.money import to_decimal
from fernpay.core.serializers import CamelCaseSerializer, OutputSerializer


class PayAmountField(serializers.CharField):
    """Renders minor units as a decimal string in the pay currency of `instance.contract`."""

    def get_attribute(self, instance: Any) -> str:
        return str(to_decimal(getattr(instance, str(self.source)), instance.contract.pay_currency))


class AllowanceSerializer(OutputSerializer[Allowance]):
    amount = PayAmountField(source="amount_minor")

    class Meta:
        model = Allowance
        fields = ["id", "name", "amount", "frequency", "start_date", "end_date"]


class SalaryChangeSerializer(OutputSerializer[SalaryChange]):
    base_salary = PayAmountField(source="base_salary_minor")

    class Meta:
        model = SalaryChange
        fields = ["id", "effective_date", "base_salary"]


class EmploymentSerializer(CamelCaseSerializer):
    contract_id = serializers.UUIDField(source="contract.id")
    pay_currency = serializers.CharField(source="contract.pay_currency")
    pay_frequency = serializers.ChoiceField(PayFrequency.choices, source="contract.pay_frequency")
    base_salary = PayAmountField(source="base_salary_minor", help_text="Per pay period.")
    monthly_salary = PayAmountField(source="monthly_salary_minor")
    total_monthly = PayAmountField(source="total_monthly_minor")
    allowances = AllowanceSerializer(source="monthly_allowances", many=True)
    one_off_allowances = AllowanceSerializer(many=True)
    upcoming_allowances = AllowanceSerializer(many=True)
    upcoming_salary_changes = SalaryChangeSerializer(many=True)
    next_payday = serializers.DateField(allow_null=True)


class ContractSerializer(OutputSerializer[Contract]):
    employer_name = serializers.CharField(source="employer.name")
    base_salary = serializers.SerializerMethodField()
    employment = serializers.SerializerMethodField()
    document_url = serializers.SerializerMethodField()

    class Meta:
        model = Contract
        fields = [
            "id",
            "employer_name",
            "full_name",
            "role",
            "type",
            "status",
            "start_date",
            "end_date",
            "base_salary",
            "pay_currency",
            "pay_frequency",
            "annual_leave_days",
            "employment",
            "revision",
            "document_url",
            "document_sha256",
            "signed_at",
            "signed_name",
            "declined_at",
            "termination_note",
        ]

    def get_base_salary(self, contract: Contract) -> str:
        salary_minor = self._get_compensation(contract).base_salary_minor
        return str(to_decimal(salary_minor, contract.pay_currency))

    @extend_schema_field(EmploymentSerializer)
    def get_employment(self, contract: Contract) -> Any:
        return EmploymentSerializer(self._get_compensation(contract)).data

    def get_document_url(self, contract: Contract) -> str:
        path = reverse("contract_document", args=[contract.id])
        return f"{settings.PUBLIC_URL}{path}?revision={contract.revision}"

    def _get_compensation(self, contract: Contract) -> Compensation:
        return get_compensation(contract=contract, today=get_contract_today(contract=contract))


class ContractDocumentQuerySerializer(CamelCaseSerializer):
    revision = serializers.IntegerField(
        required=False, help_text="If given, any other revision is refused with 409."
    )


class ContractSignatureSerializer(CamelCaseSerializer):
    signed_name = serializers.CharField(max_length=200)
    revision = serializers.IntegerField(help_text="The revision whose document the worker read.")


class ContractDeclineSerializer(CamelCaseSerializer):
    note = serializers.CharField(max_length=500)


class EmailConfirmationSerializer(CamelCaseSerializer):
    token = serializers.CharField(max_length=200)
