from dataclasses import dataclass
from typing import Generic, TypeVar

ValueT = TypeVar("ValueT")

# The app asks the worker to check a field with a lower confidence.
REVIEW_THRESHOLD = 0.6


@dataclass(frozen=True)
class Suggestion(Generic[ValueT]):
    """A value read from a receipt, or None, with a confidence from 0 to 1."""

    value: ValueT | None = None
    confidence: float = 0.0

    @property
    def is_confident(self) -> bool:
        return self.confidence >= REVIEW_THRESHOLD
