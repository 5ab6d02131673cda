from typing import Any, TypeVar

from django.db.models import Model
from inflection import camelize
from rest_framework import serializers

ModelT = TypeVar("ModelT", bound=Model)


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Declares fields in snake_case and exposes them in camelCase.

    `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
    name, so validate a field of several words with a validator or in `validate`.
    """

    def get_fields(self) -> dict[str, Any]:
        fields = {}
        for name, field in super().get_fields().items():
            public_name = camelize(name, False)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = f"get_{name}"
            elif field.source is None and public_name != name:
                field.source = name
            fields[public_name] = field
        return fields


class OutputSerializer(CamelCaseSerializer, serializers.ModelSerializer[ModelT]):
    """Renders a model. Its fields are read-only, so the schema marks each as always present."""

    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for field in fields.values():
            field.read_only = True
        return fields


class ErrorBodySerializer(CamelCaseSerializer):
    code = serializers.CharField()
    reason = serializers.CharField()
    field_errors = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))


def validate_input(serializer_class: type[CamelCaseSerializer], data: Any) -> dict[str, Any]:
    """Return the validated `data` with snake_case keys, or raise ValidationError."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
