from fernpay.core.errors import DomainError
from fernpay.core.money import format_money


class FundingShortError(DomainError):
    def __init__(self, *, missing_cents: int) -> None:
        super().__init__(
            "funding_short",
            f"Your funding is {format_money(missing_cents)} short, so nobody was paid. "
            "Add funds, then confirm again.",
        )


class PreviewOutdatedError(DomainError):
    def __init__(self) -> None:
        super().__init__(
            "preview_outdated",
            "Something changed since your preview, so nobody was paid. "
            "Check the updated preview, then confirm again.",
        )
