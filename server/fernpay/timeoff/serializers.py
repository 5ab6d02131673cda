from rest_framework import serializers

from fernpay.core.serializers import CamelCaseSerializer, OutputSerializer
from fernpay.timeoff.models import LeaveType, TimeOffRequest


class TimeOffSerializer(OutputSerializer[TimeOffRequest]):
    contract_id = serializers.UUIDField()
    employer_name = serializers.CharField(source="contract.employer.name")
    days = serializers.FloatField(help_text="Working days, a multiple of 0.5.")

    class Meta:
        model = TimeOffRequest
        fields = [
            "id",
            "contract_id",
            "employer_name",
            "leave_type",
            "status",
            "start_date",
            "end_date",
            "half_day",
            "days",
            "note",
            "reviewer_note",
            "submitted_at",
            "reviewed_at",
        ]


class LeaveBalanceSerializer(CamelCaseSerializer):
    contract_id = serializers.UUIDField()
    year = serializers.IntegerField()
    leave_type = serializers.ChoiceField(LeaveType.choices)
    entitled_days = serializers.FloatField(allow_null=True, help_text="Null if there is no cap.")
    used_days = serializers.FloatField(help_text="Approved and pending days.")
    pending_days = serializers.FloatField()


class TimeOffChangesSerializer(CamelCaseSerializer):
    """An omitted field keeps its value."""

    leave_type = serializers.ChoiceField(LeaveType.choices, required=False)
    start_date = serializers.DateField(required=False)
    end_date = serializers.DateField(required=False)
    half_day = serializers.BooleanField(required=False)
    note = serializers.CharField(max_length=1000, allow_blank=True, required=False)


class NewTimeOffSerializer(TimeOffChangesSerializer):
    """`contractId` may be omitted by a worker who has only ever signed one contract."""

    contract_id = serializers.UUIDField(required=False)
    leave_type = serializers.ChoiceField(LeaveType.choices)
    start_date = serializers.DateField()
    end_date = serializers.DateField()
