from rest_framework import serializers

from fernpay.core.serializers import CamelCaseSerializer
from fernpay.ocr.extraction.category import CATEGORIES


class ReceiptImageSerializer(CamelCaseSerializer):
    image = serializers.FileField(help_text="JPEG, PNG, WebP or HEIC; up to 15 MB and 60 MP.")


class FieldConfidenceSerializer(CamelCaseSerializer):
    merchant = serializers.FloatField(source="merchant.confidence")
    date = serializers.FloatField(source="date.confidence")
    amount = serializers.FloatField(source="amount.confidence")
    currency = serializers.FloatField(source="currency.confidence")
    category = serializers.FloatField(source="category.confidence")


class ReceiptReadingSerializer(CamelCaseSerializer):
    merchant = serializers.CharField(source="merchant.value", allow_null=True)
    date = serializers.DateField(source="date.value", allow_null=True)
    amount = serializers.CharField(source="amount.value", allow_null=True, help_text="A decimal.")
    currency = serializers.CharField(
        source="currency.value",
        allow_null=True,
        help_text="An old receipt may be in a currency that has since been withdrawn.",
    )
    category = serializers.ChoiceField(CATEGORIES, source="category.value")
    confidence = serializers.FloatField(help_text="Of the amount with its currency, from 0 to 1.")
    field_confidence = FieldConfidenceSerializer(source="*")
