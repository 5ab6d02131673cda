"""Infers what depends on the receipt's country, such as its currency and its date order."""

from collections.abc import Callable
from dataclasses import dataclass

from fernpay.ocr.extraction.suggestion import Suggestion

# The worker's country outweighs one weak signal, such as a single word or place name.
WORKER_COUNTRY_SCORE = 1.75
# Decides between countries with equal evidence: the largest user of each shared signal comes first.
DEFAULT_COUNTRIES = ["US", "GB", "DE", "FR", "ES", "IT", "NL", "BR", "IN", "ID", "JP", "CN", "SE"]
MIN_CONCLUSIVE_SCORE = 2.5
MIN_CONCLUSIVE_MARGIN = 1
INFERRED_CONFIDENCE = 0.8
GUESSED_CONFIDENCE = 0.4


@dataclass(frozen=True)
class CountryEvidence:
    scores: dict[str, float]
    worker_country: str

    def infer_value(
        self, get_value: Callable[[str], str | None], countries: set[str] | None = None
    ) -> Suggestion[str]:
        """Return `get_value` of the most probable country, optionally among `countries`.

        The result is confident if the receipt itself supports that country, and each country with
        another value is clearly less probable.
        """
        candidates = countries or {*self.scores, self.worker_country} - {""}
        country_by_value: dict[str, str] = {}
        for country in sorted(candidates, key=self._get_sort_key):
            if value := get_value(country):
                country_by_value.setdefault(value, country)
        if not country_by_value:
            return Suggestion()
        (value, country), *alternatives = country_by_value.items()
        next_score = max((self._get_score(other) for _, other in alternatives), default=0)
        is_conclusive = (
            self.scores.get(country, 0) >= MIN_CONCLUSIVE_SCORE
            and self._get_score(country) - next_score >= MIN_CONCLUSIVE_MARGIN
        )
        return Suggestion(value, INFERRED_CONFIDENCE if is_conclusive else GUESSED_CONFIDENCE)

    def _get_score(self, country: str) -> float:
        return self.scores.get(country, 0) + WORKER_COUNTRY_SCORE * (country == self.worker_country)

    def _get_sort_key(self, country: str) -> tuple[float, int, str]:
        return -self._get_score(country), [*DEFAULT_COUNTRIES, country].index(country), country
