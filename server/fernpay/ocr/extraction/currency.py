from datetime import date
from functools import partial

from fernpay.core.currencies import get_currencies
from fernpay.ocr.extraction.country import GUESSED_CONFIDENCE, CountryEvidence
from fernpay.ocr.extraction.currency_marks import (
    find_currency_marks,
    get_mark_countries,
    is_abbreviation,
)
from fernpay.ocr.extraction.locales import get_country_currency
from fernpay.ocr.extraction.suggestion import Suggestion
from fernpay.ocr.layout import Line

PRINTED_CONFIDENCE = 0.95


def extract_currency(lines: list[Line], *, evidence: CountryEvidence, day: date) -> Suggestion[str]:
    """Return the printed currency, or else that of the most probable country on `day`."""
    local_currency = evidence.infer_value(partial(get_country_currency, day=day))
    # An abbreviation, such as "kr" or "SR", is only a signal to the country: it may be a tax code.
    marks = [mark for mark in find_currency_marks(lines) if not is_abbreviation(mark)]
    if not marks:
        return local_currency

    countries = get_mark_countries(marks[0])
    for mark in marks:
        # A code settles a sign that it fits, such as CAD for $, but not a card's conversion.
        if mark in get_currencies() and (mark == marks[0] or countries & get_mark_countries(mark)):
            return Suggestion(mark, PRINTED_CONFIDENCE)

    sign_currency = evidence.infer_value(partial(get_country_currency, day=date.max), countries)
    if marks[0] == "$" and sign_currency.value != local_currency.value:
        # Cash registers print "$" by default in many countries that have no dollar.
        return Suggestion(local_currency.value, GUESSED_CONFIDENCE)
    return sign_currency
