from rest_framework import serializers

from fernpay.core.serializers import CamelCaseSerializer


class FxRatesSerializer(CamelCaseSerializer):
    base = serializers.CharField()
    rates = serializers.DictField(child=serializers.FloatField())
    fetched_at = serializers.DateTimeField(allow_null=True, help_text="Time of the oldest rate.")
