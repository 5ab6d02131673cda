from rest_framework import serializers

from fernpay.contracts.models import Contract
from fernpay.core.serializers import CamelCaseSerializer, OutputSerializer
from fernpay.privacy.selectors import BlockerCode
from fernpay.users.models import DeletionStatus
from fernpay.withdrawals.serializers import RateField


class DeletionBlockerSerializer(CamelCaseSerializer):
    code = serializers.ChoiceField(BlockerCode.values)
    amount_cents = serializers.IntegerField()
    reason = serializers.CharField()


class OpenContractSerializer(OutputSerializer[Contract]):
    employer_name = serializers.CharField(source="employer.name")

    class Meta:
        model = Contract
        fields = ["id", "role", "employer_name"]


class DeletionOverviewSerializer(CamelCaseSerializer):
    deletion_status = serializers.ChoiceField(DeletionStatus.choices)
    due_at = serializers.DateTimeField(allow_null=True)
    blockers = DeletionBlockerSerializer(many=True)
    open_contracts = OpenContractSerializer(many=True)
    insurance_plan_name = serializers.CharField(allow_null=True)
    unpaid_expense_count = serializers.IntegerField()


class ClosingWithdrawalSerializer(CamelCaseSerializer):
    destination_id = serializers.UUIDField()


class ClosingEstimateSerializer(CamelCaseSerializer):
    source_cents = serializers.IntegerField()
    rate = RateField()
    target_currency = serializers.CharField()
    target_amount = serializers.CharField()
    expected_on = serializers.DateField()
