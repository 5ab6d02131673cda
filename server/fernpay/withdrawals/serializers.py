from datetime import date
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fernpay.core.addresses import AddressSerializer
from fernpay.core.dates import add_working_days
from fernpay.core.serializer_fields import CurrencyField
from fernpay.core.serializers import CamelCaseSerializer, OutputSerializer
from fernpay.ledger.models import TransactionStatus
from fernpay.withdrawals.choices import CryptoNetwork, DestinationType
from fernpay.withdrawals.crypto import NETWORKS_BY_CURRENCY
from fernpay.withdrawals.models import Destination, PayoutMethod, Withdrawal
from fernpay.withdrawals.services.quotes import QUOTE_TTL_SECONDS, Quote, sign_quote


class RateField(serializers.DecimalField):
    def __init__(self) -> None:
        super().__init__(
            max_digits=None,
            decimal_places=None,
            normalize_output=True,
            help_text="Units of the target currency per US dollar.",
        )


class DestinationDetailsSerializer(CamelCaseSerializer):
    """The fields by type.

    bank: holderName, holderAddress, and iban or accountNumber with bankCode. wise: holderName and
    email. paypal and payoneer: email. crypto: network and address.
    """

    holder_name = serializers.CharField(max_length=140, required=False, allow_blank=True)
    holder_address = AddressSerializer(required=False)
    iban = serializers.CharField(max_length=80, required=False, allow_blank=True)
    account_number = serializers.CharField(max_length=80, required=False, allow_blank=True)
    bank_code = serializers.CharField(max_length=40, required=False, allow_blank=True)
    email = serializers.CharField(max_length=127, required=False, allow_blank=True)
    network = serializers.CharField(max_length=40, required=False, allow_blank=True)
    address = serializers.CharField(max_length=120, required=False, allow_blank=True)


class NewDestinationSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(DestinationType.choices)
    # Declared fields are moved off the class, so this does not replace Field.label.
    label = serializers.CharField(max_length=60, required=False, allow_blank=True)  # type: ignore[assignment]
    currency = CurrencyField(allow_stablecoins=True)
    details = DestinationDetailsSerializer()


class DestinationChangeSerializer(NewDestinationSerializer):
    """Each field is optional. `details` replaces all of the previous details."""

    def get_fields(self) -> dict[str, Any]:
        # partial=True would also make the fields of the nested address optional.
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return fields


class DestinationSerializer(OutputSerializer[Destination]):
    class Meta:
        model = Destination
        fields = ["id", "type", "label", "currency", "summary", "verified", "created_at"]


class UnmaskedDestinationSerializer(DestinationSerializer):
    details = DestinationDetailsSerializer()

    class Meta(DestinationSerializer.Meta):
        fields = [*DestinationSerializer.Meta.fields, "details"]


class CryptoNetworkSerializer(CamelCaseSerializer):
    code = serializers.ChoiceField(CryptoNetwork.choices)
    name = serializers.CharField()
    currencies = serializers.ListField(child=serializers.CharField())


class PayoutMethodSerializer(OutputSerializer[PayoutMethod]):
    expected_on = serializers.SerializerMethodField()
    networks = serializers.SerializerMethodField()

    class Meta:
        model = PayoutMethod
        fields = [
            "type",
            "fixed_fee_cents",
            "fee_basis_points",
            "business_days",
            "expected_on",
            "currencies",
            "networks",
        ]

    def get_expected_on(self, method: PayoutMethod) -> date:
        return add_working_days(self.context["user"].get_today(), method.business_days)

    @extend_schema_field(CryptoNetworkSerializer(many=True))
    def get_networks(self, method: PayoutMethod) -> list[dict[str, Any]]:
        networks = []
        for network in CryptoNetwork:
            currencies = [
                currency
                for currency in method.currencies
                if network in NETWORKS_BY_CURRENCY.get(currency, [])
            ]
            if currencies:
                networks.append({"code": network, "name": network.label, "currencies": currencies})
        return networks


class PayoutTermsSerializer(CamelCaseSerializer):
    minimum_cents = serializers.IntegerField()
    methods = PayoutMethodSerializer(many=True)


class QuoteQuerySerializer(CamelCaseSerializer):
    amount_cents = serializers.IntegerField()
    currency = CurrencyField(allow_stablecoins=True)
    destination_id = serializers.UUIDField(required=False)


class QuoteSerializer(CamelCaseSerializer):
    quote_token = serializers.SerializerMethodField()
    destination_id = serializers.UUIDField(allow_null=True)
    source_cents = serializers.IntegerField()
    fee_cents = serializers.IntegerField()
    rate = RateField()
    target_currency = serializers.CharField()
    target_amount = serializers.CharField()
    expected_on = serializers.DateField()
    quote_expires_at = serializers.DateTimeField(source="expires_at")
    expires_in_seconds = serializers.SerializerMethodField()

    def get_quote_token(self, quote: Quote) -> str | None:
        return sign_quote(user=self.context["user"], quote=quote) if quote.destination_id else None

    def get_expires_in_seconds(self, quote: Quote) -> int:
        return QUOTE_TTL_SECONDS


class NewWithdrawalSerializer(CamelCaseSerializer):
    quote_token = serializers.CharField(max_length=1000)


class WithdrawalSerializer(OutputSerializer[Withdrawal]):
    transaction_id = serializers.UUIDField()
    destination_id = serializers.UUIDField(allow_null=True)
    status = serializers.ChoiceField(TransactionStatus.choices, source="transaction.status")
    rate = RateField()
    target_amount = serializers.CharField()

    class Meta:
        model = Withdrawal
        fields = [
            "id",
            "transaction_id",
            "reference",
            "status",
            "destination_id",
            "destination_type",
            "destination_summary",
            "source_cents",
            "fee_cents",
            "rate",
            "target_currency",
            "target_amount",
            "quote_expires_at",
            "expected_on",
            "is_overdue",
            "payout_reference",
            "returned_cents",
            "created_at",
        ]
