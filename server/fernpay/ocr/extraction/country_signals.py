"""Scores the countries in which a receipt may have been printed."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator
from functools import cache
from itertools import chain

import phonenumbers
from stdnum import vatin

from fernpay.core.countries import get_country_names
from fernpay.ocr.extraction import locales
from fernpay.ocr.extraction.currency_marks import (
    FORMATTED_PRICE,
    find_currency_marks,
    get_mark_countries,
    is_abbreviation,
)
from fernpay.ocr.layout import Line
from fernpay.ocr.text import compile_keywords, fold_text, load_keyword_file, split_words

LANGUAGES_BY_SCRIPT = {
    r"[\u3040-\u30ff]": ["ja"],
    r"[\u4e00-\u9fff]{2}": ["ja", "zh"],
    r"[Α-Ω]": ["el"],
}
MIN_SCRIPT_MATCH_COUNT = 5
# Each kind of signal counts at most this many times for a country.
MAX_SIGNAL_COUNT = 2
COUNTRY_BY_PREFIX = {"UK": "GB", "EL": "GR"}
# Country domains that are sold worldwide.
GENERIC_DOMAINS = {"AI", "CC", "CO", "FM", "GL", "IO", "LY", "ME", "SO", "TO", "TV"}
# Keywords of other languages that English receipts print too.
ENGLISH_WORDS = {"bar", "base", "carte", "cb", "dan", "ht", "resto", "sum", "paragon"}
PHONE_NUMBER = re.compile(
    r"\b(?:tel|tlf|ph|fon)[a-z]*[ .:)nor-]*(\(?\d[\d ()./-]{6,16}\d)"
    r"|(\(?\b\d{3}[). -]+\d{3}[.-]\d{4}\b)"
)


def score_countries(lines: list[Line]) -> dict[str, float]:
    """Return the weight of evidence for each country that has any."""
    text = "\n".join(line.text for line in lines)
    folded_text = fold_text(text)
    marks = find_currency_marks(lines)
    weighted_signals: list[tuple[float, Iterable[set[str]]]] = [
        (5, _find_vat_numbers(text)),
        (4, _find_international_phone_numbers(text)),
        (4, [get_mark_countries(mark) for mark in marks if not is_abbreviation(mark)][:1]),
        (
            2.5,
            [get_mark_countries(mark) for mark in marks if is_abbreviation(mark) and len(mark) > 1],
        ),
        (3, _find_postal_codes(text)),
        (2.5, _find_domains(folded_text)),
        (2.5, _find_tax_names(folded_text)),
        (3, _find_scripts(text)),
        (1.5, _find_words(folded_text)),
        (1.5, _find_places(lines)),
        (1.5, _find_whole_thousands(text)),
        (1, _find_national_phone_number(folded_text)),
    ]
    scores: dict[str, float] = defaultdict(float)
    for weight, signals in weighted_signals:
        for country, signal_count in Counter(chain.from_iterable(signals)).items():
            if country in get_country_names():
                scores[country] += weight * min(signal_count, MAX_SIGNAL_COUNT)
    return dict(scores)


def _find_vat_numbers(text: str) -> Iterator[set[str]]:
    for number in set(re.findall(r"\b[A-Z]{2}[UE]?[ -]?\d[\d .B]{6,14}\d", text)):
        if vatin.is_valid(number):
            yield {COUNTRY_BY_PREFIX.get(number[:2], number[:2])}


def _find_international_phone_numbers(text: str) -> Iterator[set[str]]:
    for match in phonenumbers.PhoneNumberMatcher(text, None):
        yield {phonenumbers.region_code_for_number(match.number) or ""}


def _find_national_phone_number(folded_text: str) -> Iterator[set[str]]:
    if match := PHONE_NUMBER.search(folded_text):
        yield {
            country
            for country in phonenumbers.SUPPORTED_REGIONS
            if phonenumbers.PhoneNumberMatcher(match[1] or match[2], country).has_next()
        }


def _find_postal_codes(text: str) -> Iterator[set[str]]:
    for country, pattern in locales.get_postal_patterns().items():
        if pattern.search(text):
            yield {country}


def _find_domains(folded_text: str) -> Iterator[set[str]]:
    suffixes = re.findall(r"(?:www\.|//|@)[a-z][a-z\d.-]+\.([a-z]{2})(?![a-z\d.])", folded_text)
    for suffix in set(map(str.upper, suffixes)) - GENERIC_DOMAINS:
        yield {COUNTRY_BY_PREFIX.get(suffix, suffix)}


def _find_tax_names(folded_text: str) -> Iterator[set[str]]:
    for countries, keywords in load_keyword_file("countries").items():
        if compile_keywords(keywords).search(folded_text):
            yield set(countries.split())


def _find_scripts(text: str) -> Iterator[set[str]]:
    for pattern, languages in LANGUAGES_BY_SCRIPT.items():
        if len(re.findall(pattern, text)) >= MIN_SCRIPT_MATCH_COUNT:
            yield set().union(*map(locales.get_language_countries, languages))


def _find_words(folded_text: str) -> Iterator[set[str]]:
    """Yield the countries of the language with the most words, once for each word."""
    word_counts = {
        language: len({word for word in pattern.findall(folded_text) if word not in ENGLISH_WORDS})
        for language, pattern in _get_language_patterns().items()
    }
    highest_count = max(word_counts.values())
    languages = [language for language, count in word_counts.items() if count == highest_count]
    yield from [set().union(*map(locales.get_language_countries, languages))] * highest_count


def _find_whole_thousands(text: str) -> Iterator[set[str]]:
    """Yield the countries without minor units in cash, if most prices look like "45.000"."""
    grouped_count = len(re.findall(r"\d\d[.,]\d{3}(?![\d.,])", text))
    if grouped_count > len(re.findall(r"\d[.,]\d\d(?![\d.,])", text)):
        yield locales.get_countries_without_cents()


def _find_places(lines: list[Line]) -> Iterator[set[str]]:
    countries_by_place = locales.get_countries_by_place()
    phrases = set()
    for line in lines:
        # A place beside a price is part of a dish's or a product's name.
        if not FORMATTED_PRICE.search(line.text):
            words = split_words(line.folded_text)
            phrases |= {
                " ".join(words[index : index + word_count])
                for index in range(len(words))
                for word_count in (1, 2, 3)
            }
    return (countries_by_place[place] for place in phrases & countries_by_place.keys())


@cache
def _get_language_patterns() -> dict[str, re.Pattern[str]]:
    """English is left out, because receipts use it in every country."""
    return {
        language: compile_keywords(",".join(labels.values()))
        for language, labels in load_keyword_file("labels").items()
        if language != "en"
    }
