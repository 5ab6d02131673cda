from rest_framework import serializers

from fernpay.core.serializers import CamelCaseSerializer, OutputSerializer
from fernpay.payroll.models import Payslip, PayslipLine


class PayslipSerializer(OutputSerializer[Payslip]):
    title = serializers.CharField(source="run")
    employer_name = serializers.CharField(source="run.employer.name")
    role = serializers.CharField(source="contract.role")
    payday = serializers.DateField(source="run.payday")
    paid_at = serializers.DateTimeField(source="transaction.created_at", allow_null=True)
    transaction_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Payslip
        fields = [
            "id",
            "title",
            "employer_name",
            "role",
            "start_date",
            "end_date",
            "payday",
            "paid_at",
            "net_cents",
            "transaction_id",
        ]


class PayslipLineSerializer(OutputSerializer[PayslipLine]):
    class Meta:
        model = PayslipLine
        fields = ["kind", "description", "detail", "conversion_text", "usd_cents"]


class PayslipDetailSerializer(PayslipSerializer):
    lines = PayslipLineSerializer(many=True)

    class Meta(PayslipSerializer.Meta):
        fields = [*PayslipSerializer.Meta.fields, "lines"]


class MonthlyEarningsSerializer(CamelCaseSerializer):
    month = serializers.DateField(help_text="First day of the month.")
    paid_cents = serializers.IntegerField()
    salary_cents = serializers.IntegerField()
    allowance_cents = serializers.IntegerField()
    milestone_cents = serializers.IntegerField()
    leave_cents = serializers.IntegerField()
    adjustment_cents = serializers.IntegerField()
    expense_cents = serializers.IntegerField()
