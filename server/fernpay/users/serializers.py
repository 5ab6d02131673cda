from django.conf import settings
from rest_framework import serializers

from fernpay.core.serializer_fields import CountryField, TimeZoneField
from fernpay.core.serializers import CamelCaseSerializer, OutputSerializer
from fernpay.users.models import ThemePreference, User


class UserSerializer(OutputSerializer[User]):
    support_email = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "is_email_confirmed",
            "full_name",
            "country",
            "time_zone",
            "theme_pref",
            "deletion_status",
            "suspension_reason",
            "support_email",
            "created_at",
        ]

    def get_support_email(self, user: User) -> str:
        return settings.SUPPORT_EMAIL


class ProfileSerializer(CamelCaseSerializer):
    full_name = serializers.CharField(max_length=200, required=False)
    country = CountryField(required=False)
    time_zone = TimeZoneField(required=False)
    theme_pref = serializers.ChoiceField(ThemePreference.choices, required=False)
