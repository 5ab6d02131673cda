from rest_framework import serializers

from fernpay.auto_withdrawals.models import AmountMode, AutoWithdrawalRule, AutoWithdrawalRun
from fernpay.core.amount_parser import MAX_AMOUNT_MINOR
from fernpay.core.serializers import CamelCaseSerializer, OutputSerializer
from fernpay.ledger.models import Transaction
from fernpay.withdrawals.serializers import DestinationSerializer


class AutoWithdrawalTermsSerializer(CamelCaseSerializer):
    destination_id = serializers.UUIDField()
    mode = serializers.ChoiceField(AmountMode.choices)
    percentage = serializers.IntegerField(required=False, allow_null=True)
    fixed_cents = serializers.IntegerField(
        required=False, allow_null=True, max_value=MAX_AMOUNT_MINOR
    )


class AutoWithdrawalRuleSerializer(OutputSerializer[AutoWithdrawalRule]):
    destination = DestinationSerializer(allow_null=True, help_text="Null after it is deleted.")

    class Meta:
        model = AutoWithdrawalRule
        fields = ["destination", "mode", "percentage", "fixed_cents", "created_at"]


class AutoWithdrawalSerializer(CamelCaseSerializer):
    rule = AutoWithdrawalRuleSerializer(allow_null=True, help_text="Null while it is off.")
    next_premium_cents = serializers.IntegerField()
    last_pay_cents = serializers.IntegerField(allow_null=True)
    minimum_cents = serializers.IntegerField()


class RunTransactionSerializer(OutputSerializer[Transaction]):
    class Meta:
        model = Transaction
        fields = ["id", "amount_cents", "counterparty", "status"]


class AutoWithdrawalRunSerializer(OutputSerializer[AutoWithdrawalRun]):
    credit = RunTransactionSerializer()
    withdrawal = RunTransactionSerializer(
        source="withdrawal.transaction", allow_null=True, help_text="Null if the run was skipped."
    )

    class Meta:
        model = AutoWithdrawalRun
        fields = ["id", "credit", "withdrawal", "reason", "created_at"]
