from datetime import date
from typing import Any

from rest_framework import serializers

from fernpay.cards.models import Card
from fernpay.cards.selectors import get_spent_this_month_cents
from fernpay.core.addresses import AddressSerializer
from fernpay.core.dates import ONE_DAY, get_month_end
from fernpay.core.money import format_money
from fernpay.core.serializers import CamelCaseSerializer, OutputSerializer

MAX_LIMIT_CENTS = 100_000_000


class DigitsField(serializers.CharField):
    """A string of `digit_count` digits, in any script and spacing. Cleans to ASCII digits."""

    def __init__(self, digit_count: int, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.digit_count = digit_count

    def to_internal_value(self, data: Any) -> str:
        digits = "".join(super().to_internal_value(data).replace("-", " ").split())
        if len(digits) != self.digit_count or not digits.isdecimal():
            raise serializers.ValidationError(f"Enter {self.digit_count} digits.")
        return str(int(digits)).zfill(self.digit_count)


class CardSerializer(OutputSerializer[Card]):
    holder_name = serializers.CharField(source="user.full_name")
    last4 = serializers.SerializerMethodField()
    spent_this_month_cents = serializers.SerializerMethodField()
    limit_resets_on = serializers.SerializerMethodField()
    delivery_address = AddressSerializer(allow_null=True)

    class Meta:
        model = Card
        fields = [
            "id",
            "kind",
            "state",
            "holder_name",
            "last4",
            "expiry",
            "limit_monthly_cents",
            "spent_this_month_cents",
            "limit_resets_on",
            "is_pin_blocked",
            "delivery_address",
            "tracking_number",
            "created_at",
            "shipped_at",
            "delivered_at",
        ]

    def get_last4(self, card: Card) -> str:
        """Empty until activation, for which the worker reads the digits from the card."""
        return card.last4 if card.is_activated else ""

    def get_spent_this_month_cents(self, card: Card) -> int:
        return get_spent_this_month_cents(card=card)

    def get_limit_resets_on(self, card: Card) -> date:
        return get_month_end(card.user.get_today()) + ONE_DAY


class CardDetailsSerializer(CamelCaseSerializer):
    number = serializers.CharField()
    expiry = serializers.CharField()
    security_code = serializers.CharField()


class CardFreezeSerializer(CamelCaseSerializer):
    frozen = serializers.BooleanField(default=True)


class CardLimitSerializer(CamelCaseSerializer):
    limit_monthly_cents = serializers.IntegerField(
        min_value=0,
        max_value=MAX_LIMIT_CENTS,
        allow_null=True,
        error_messages={"max_value": f"The highest limit is {format_money(MAX_LIMIT_CENTS)}."},
    )


class CardOrderSerializer(CamelCaseSerializer):
    address = AddressSerializer()


class CardReplacementSerializer(CamelCaseSerializer):
    address = AddressSerializer(required=False)


class CardPinSerializer(CamelCaseSerializer):
    pin = DigitsField(4)


class CardActivationSerializer(CardPinSerializer):
    last4 = DigitsField(4)
