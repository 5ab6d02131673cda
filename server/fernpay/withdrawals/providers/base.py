"""The interface of a payout provider.

The operator reads the error messages, which must not contain a destination's details.
"""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from enum import Enum, auto
from http import HTTPStatus
from typing import Protocol

import requests

from fernpay.withdrawals.choices import FailureCode
from fernpay.withdrawals.models import Withdrawal


class Outcome(Enum):
    IN_PROGRESS = auto()
    # In progress until the worker claims the money from the provider.
    UNCLAIMED = auto()
    PAID = auto()
    # The money is back with us. After PAID, this is a return.
    FAILED = auto()
    # The worker was paid, and sent some or all of the money back.
    REFUNDED = auto()
    UNKNOWN = auto()


@dataclass(frozen=True)
class PayoutStatus:
    """`returned_cents` is the USD that came back, or None if the provider does not say."""

    outcome: Outcome
    provider_status: str
    payout_reference: str = ""
    failure_code: FailureCode = FailureCode.REFUSED
    returned_cents: int | None = None


class ProviderError(Exception):
    """The outcome is unknown and the operator must act. The call is repeated."""


class ProviderUnavailableError(Exception):
    """The outcome is unknown for a transient reason. The call is repeated."""

    def __init__(self, message: str, *, retry_after_seconds: int = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class PayoutRejectedError(Exception):
    """The provider has not paid and never will."""


class UnsupportedRouteError(Exception):
    """The provider cannot pay this destination, and nothing has been funded."""


class PayoutProvider(Protocol):
    def submit_payout(self, withdrawal: Withdrawal, save_payout_id: Callable[[str], None]) -> None:
        """Create and fund the payout. A repeat, after a failure at any point, pays at most once.

        `save_payout_id` commits the provider's ID, or raises if the payout must not proceed.
        """

    def fetch_status(self, withdrawal: Withdrawal) -> PayoutStatus:
        """Return the status of the payout `withdrawal.provider_payout_id`."""


def send_request(send: Callable[[], requests.Response]) -> requests.Response:
    """Call `send`, and raise ProviderUnavailableError on a network error, a 429 or a 5xx."""
    try:
        response = send()
    except requests.RequestException as error:
        raise ProviderUnavailableError(type(error).__name__) from error
    status = response.status_code
    if status == HTTPStatus.TOO_MANY_REQUESTS or status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        retry_after = response.headers.get("Retry-After", "")
        raise ProviderUnavailableError(
            f"HTTP {status}", retry_after_seconds=int(retry_after) if retry_after.isdecimal() else 0
        )
    return response


@contextmanager
def translate_parse_errors(withdrawal: Withdrawal) -> Iterator[None]:
    """Raise ProviderError for a response body that is not JSON or lacks an expected field."""
    try:
        yield
    except (KeyError, requests.JSONDecodeError) as error:
        raise ProviderError(
            f"{withdrawal.get_provider_display()} sent a response in an unexpected format."
        ) from error
