from rest_framework import serializers

from fernpay.core.serializers import CamelCaseSerializer, OutputSerializer
from fernpay.notifications.models import Category, Notification, NotificationPreference
from fernpay.notifications.selectors import MAX_UNREAD_COUNT


class NotificationSerializer(OutputSerializer[Notification]):
    class Meta:
        model = Notification
        fields = ["id", "category", "title", "body", "link", "resources", "created_at", "read_at"]


class UnreadCountSerializer(CamelCaseSerializer):
    unread_count = serializers.IntegerField(max_value=MAX_UNREAD_COUNT)


class MarkReadSerializer(CamelCaseSerializer):
    include_older = serializers.BooleanField(default=False)


class NotificationPreferenceSerializer(OutputSerializer[NotificationPreference]):
    class Meta:
        model = NotificationPreference
        fields = ["category", "is_push_enabled", "is_email_enabled"]


class NotificationPreferenceChangeSerializer(CamelCaseSerializer):
    category = serializers.ChoiceField(Category.choices)
    is_push_enabled = serializers.BooleanField(required=False)
    is_email_enabled = serializers.BooleanField(required=False)


class PushTokenSerializer(CamelCaseSerializer):
    token = serializers.RegexField(r"^Expo(nent)?PushToken\[[!-~]+\]$", max_length=200)
