from http import HTTPStatus
from typing import Any


class DomainError(Exception):
    """A violated product rule.

    `code` is stable and meant for programs; `reason` is a sentence for the user. `field` is the
    snake_case path of the input at fault, such as "details.holder_name".
    """

    def __init__(
        self,
        code: str,
        reason: str,
        *,
        field: str | None = None,
        status: HTTPStatus = HTTPStatus.UNPROCESSABLE_ENTITY,
    ) -> None:
        super().__init__(code, reason)
        self.code = code
        self.reason = reason
        self.field = field
        self.status = status


def build_error_body(
    code: str, reason: str, field_errors: dict[str, list[str]] | None = None
) -> dict[str, Any]:
    return {"code": code, "reason": reason, "fieldErrors": field_errors or {}}
