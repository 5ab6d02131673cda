from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fernpay.activity.timeline import StepState, build_timeline
from fernpay.cards.models import CardSpend
from fernpay.contracts.models import Contract
from fernpay.core.currencies import USD
from fernpay.core.money import to_decimal
from fernpay.core.serializers import CamelCaseSerializer, OutputSerializer
from fernpay.ledger.models import Transaction, TransactionStatus, Wallet
from fernpay.ledger.status_text import get_status_text
from fernpay.withdrawals.serializers import WithdrawalSerializer


class WalletSerializer(OutputSerializer[Wallet]):
    currency = serializers.CharField(default=USD)

    class Meta:
        model = Wallet
        fields = ["id", "currency", "available_cents", "pending_cents", "updated_at"]


class TransactionSerializer(OutputSerializer[Transaction]):
    status_text = serializers.SerializerMethodField()
    foreign_amount = serializers.SerializerMethodField()

    class Meta:
        model = Transaction
        fields = [
            "id",
            "type",
            "status",
            "status_text",
            "amount_cents",
            "counterparty",
            "failure_reason",
            "foreign_amount",
            "foreign_currency",
            "created_at",
            "settled_at",
        ]

    def get_status_text(self, transaction: Transaction) -> str:
        return get_status_text(transaction).sentence

    def get_foreign_amount(self, transaction: Transaction) -> str | None:
        if transaction.foreign_amount_minor is None:
            return None
        return str(to_decimal(transaction.foreign_amount_minor, transaction.foreign_currency))


class TimelineStepSerializer(CamelCaseSerializer):
    title = serializers.CharField()
    state = serializers.ChoiceField(StepState.choices)
    occurred_at = serializers.DateTimeField(allow_null=True)
    expected_on = serializers.DateField(allow_null=True)


class CardSpendSummarySerializer(OutputSerializer[CardSpend]):
    card_last4 = serializers.CharField(source="card.last4")

    class Meta:
        model = CardSpend
        fields = ["card_last4", "rate"]


class TransactionDetailSerializer(TransactionSerializer):
    fee_cents = serializers.SerializerMethodField()
    withdrawal = WithdrawalSerializer(allow_null=True)
    card_spend = CardSpendSummarySerializer(allow_null=True)
    payslip_id = serializers.UUIDField(source="payslip.id", allow_null=True)
    timeline = serializers.SerializerMethodField()
    original = TransactionSerializer(allow_null=True)
    refunds = TransactionSerializer(many=True)

    class Meta(TransactionSerializer.Meta):
        fields = [
            *TransactionSerializer.Meta.fields,
            "fee_cents",
            "timeline",
            "withdrawal",
            "card_spend",
            "payslip_id",
            "original",
            "refunds",
        ]

    def get_fee_cents(self, transaction: Transaction) -> int:
        """Only a withdrawal has a fee, and a failed one has had it refunded."""
        has_fee = (
            hasattr(transaction, "withdrawal") and transaction.status != TransactionStatus.FAILED
        )
        return transaction.withdrawal.fee_cents if has_fee else 0

    @extend_schema_field(TimelineStepSerializer(many=True))
    def get_timeline(self, transaction: Transaction) -> Any:
        return TimelineStepSerializer(build_timeline(transaction), many=True).data


class UnsignedContractSerializer(OutputSerializer[Contract]):
    employer_name = serializers.CharField(source="employer.name")

    class Meta:
        model = Contract
        fields = ["id", "role", "employer_name"]


class HomeSerializer(CamelCaseSerializer):
    wallet = WalletSerializer()
    transactions = TransactionSerializer(many=True)
    next_payday = serializers.DateField(allow_null=True)
    unsigned_contracts = UnsignedContractSerializer(many=True)
