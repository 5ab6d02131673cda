from typing import Any

from drf_spectacular.openapi import AutoSchema

from fernpay.core.serializers import ErrorBodySerializer


class AppSchema(AutoSchema):
    """Tags each operation with its Django app and documents the shared error body."""

    def get_tags(self) -> list[str]:
        _, app_name, *_ = type(self.view).__module__.split(".")
        return [app_name]

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_body = self.resolve_serializer(ErrorBodySerializer, "response")
            operation["responses"]["default"] = {
                "description": "The request was refused or failed.",
                "content": {"application/json": {"schema": error_body.ref}},
            }
        return operation
