"""Finds the currency codes and symbols printed beside prices."""

import re
from collections import Counter, defaultdict
from datetime import date
from functools import cache

from babel.numbers import get_currency_symbol

from fernpay.core.countries import get_country_names
from fernpay.core.currencies import get_currencies
from fernpay.ocr.extraction.labels import Role, classify_label
from fernpay.ocr.extraction.locales import get_country_currency, get_locale
from fernpay.ocr.layout import Line
from fernpay.ocr.text import fold_text

SIGN = r"[$£¥円元\u20a0-\u20bf]"
MARK = rf"(?<![a-z])(?:[a-z]{{0,2}}{SIGN}|s/|[a-z]{{2,5}}(?![a-z]))|{SIGN}"
MARK_BESIDE_NUMBER = re.compile(rf"({MARK})(?=[.:) ]*-?\d)|(?<=\d) *({MARK})")
FORMATTED_PRICE = re.compile(r"\d[.,]\d{2}")
# ISO codes that are also words, units or company forms. They count only beside a total.
WORD_LIKE_CODE = re.compile("ALL|AMD|BAM|BHD|BOB|CUP|GEL|KGS|MAD|MOP|PEN|RUB|SOS|SVC|TOP|TRY")
TOTAL_MARK_WEIGHT = 3
CODE_BY_SPELLING = {"£": "GBP", "euro": "EUR", "euros": "EUR"}
# Spellings on receipts that CLDR does not list.
COUNTRIES_BY_INFORMAL_SYMBOL = {
    "円": "JP",
    "元": "CN TW",
    "rmb": "CN",
    "rs": "IN LK MU NP PK",
    "tl": "TR",
    "tk": "BD",
    "kshs": "KE",
    "dhs": "AE MA",
    "sfr": "CH",
    "s$": "SG",
    "$": "HK TW",
}


def find_currency_marks(lines: list[Line]) -> list[str]:
    """Return ISO codes, in upper case, and folded symbols, the most prominent first."""
    weights: Counter[str] = Counter()
    for line in lines:
        is_total = classify_label(line.folded_text) in (Role.PAYABLE, Role.TOTAL)
        has_price = FORMATTED_PRICE.search(line.text)
        for match in MARK_BESIDE_NUMBER.finditer(line.folded_text):
            spelling = match[1] or match[2]
            mark = CODE_BY_SPELLING.get(spelling, spelling)
            if mark.upper() in get_currencies():
                mark = mark.upper()
            elif not get_mark_countries(mark):
                continue
            if is_total:
                weights[mark] += TOTAL_MARK_WEIGHT
            elif re.search(SIGN, mark) or (has_price and not WORD_LIKE_CODE.fullmatch(mark)):
                weights[mark] += 1
    return [mark for mark, _ in weights.most_common()]


def is_abbreviation(mark: str) -> bool:
    return mark.isalpha() and mark.islower()


def get_mark_countries(mark: str) -> set[str]:
    return _get_countries_by_symbol().get(mark, set())


@cache
def _get_countries_by_symbol() -> dict[str, set[str]]:
    """Return the countries by each folded symbol, and the ISO code, of their present currency."""
    countries_by_symbol = defaultdict(set)
    for country in get_country_names():
        if currency := get_country_currency(country, date.max):
            countries_by_symbol[currency].add(country)
            for locale in (get_locale(country), "en", "en_001"):
                symbol = fold_text(get_currency_symbol(currency, locale)).rstrip(".")
                countries_by_symbol[symbol].add(country)
    for symbol, countries in COUNTRIES_BY_INFORMAL_SYMBOL.items():
        countries_by_symbol[symbol].update(countries.split())
    return dict(countries_by_symbol)
