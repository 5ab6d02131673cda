from rest_framework import serializers

from fernpay.core.serializers import CamelCaseSerializer


class StatementQuerySerializer(CamelCaseSerializer):
    start_date = serializers.DateField()
    end_date = serializers.DateField(help_text="Inclusive. A future date means today.")


class StatementSerializer(CamelCaseSerializer):
    start_date = serializers.DateField()
    end_date = serializers.DateField()
    opening_cents = serializers.IntegerField()
    inflow_cents = serializers.IntegerField()
    outflow_cents = serializers.IntegerField(help_text="Zero or negative.")
    closing_cents = serializers.IntegerField()
    entry_count = serializers.IntegerField()


class IncomeLetterQuerySerializer(CamelCaseSerializer):
    addressee = serializers.CharField(max_length=80, allow_blank=True, default="")


class IncomeSummarySerializer(CamelCaseSerializer):
    worker_name = serializers.CharField()
    employer_names = serializers.ListField(
        child=serializers.CharField(), help_text="Empty if no letter can be issued."
    )
    month_count = serializers.IntegerField()
    total_cents = serializers.IntegerField()
    average_cents = serializers.IntegerField()
