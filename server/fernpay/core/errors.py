from http import HTTPStatus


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
