from typing import Any

from rest_framework import serializers

from fernpay.core.countries import get_country_names
from fernpay.core.serializer_fields import get_time_zone_names
from fernpay.core.serializers import CamelCaseSerializer
from fernpay.users.serializers import UserSerializer


class SignInSerializer(CamelCaseSerializer):
    id_token = serializers.CharField(max_length=8192)
    device_name = serializers.CharField(max_length=100, allow_blank=True, default="")
    country = serializers.CharField(max_length=8, allow_blank=True, default="")
    time_zone = serializers.CharField(max_length=64, allow_blank=True, default="")

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        # Phones can report values such as region "419" or zone "GMT+01:00". They must not block
        # sign-in, so an unknown value counts as missing.
        country, time_zone = values["country"].upper(), values["time_zone"]
        return values | {
            "country": country if country in get_country_names() else "",
            "time_zone": time_zone if time_zone in get_time_zone_names() else "",
        }


class SessionSerializer(CamelCaseSerializer):
    awaiting = serializers.BooleanField(help_text="True while the worker has no contract.")
    user = UserSerializer()


class NewSessionSerializer(SessionSerializer):
    session_token = serializers.CharField()
    device_secret = serializers.CharField()


class StepUpSerializer(CamelCaseSerializer):
    device_secret = serializers.CharField(max_length=100, write_only=True)
    step_up_token = serializers.CharField(read_only=True)
