"""Classifies a line by what its words say about the price on it."""

import re
from enum import StrEnum
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from fernpay.ocr.text import compile_keywords, load_keyword_file, split_keywords, split_words

MIN_FUZZY_KEYWORD_LENGTH = 5
# A count that shares its line with another label: "Total qty: 3   Total: 25.00".
ITEM_COUNT = re.compile(r"(total )?(qty|quantity|item\(?s?\)?)\W*[\d.]+ +(?=[a-z]{3})")


class Role(StrEnum):
    """In order of precedence: "total tax" is a tax, and "cash change" is change."""

    CHANGE = "change"
    PAYABLE = "payable"
    SUBTOTAL = "subtotal"
    OTHER = "other"
    TAX = "tax"
    SURCHARGE = "surcharge"
    CASH = "cash"
    TOTAL = "total"
    CARD = "card"


def classify_label(folded_text: str) -> Role | None:
    text = re.sub(r"(?<=[a-z])0|0(?=[a-z]{2})", "o", folded_text)
    text = re.sub(r"(?<=[a-z]{2})1(?![\d.,])", "l", text)
    text = ITEM_COUNT.sub("", text)
    return _match_keywords(text) or _match_misread_keyword(text)


def _match_keywords(text: str) -> Role | None:
    matches = [
        (role, set(range(*match.span())))
        for role in Role
        for match in compile_keywords(_get_keywords(role)).finditer(text)
    ]
    # A keyword inside a longer one does not count: "non tunai" (cashless) is not "tunai" (cash).
    roles = (role for role, span in matches if not any(span < other for _, other in matches))
    return next(roles, None)


def _match_misread_keyword(text: str) -> Role | None:
    """Match a label that differs from a keyword by one character."""
    role_by_keyword = _get_role_by_keyword()
    match = process.extractOne(
        "".join(split_words(text)),
        list(role_by_keyword),
        scorer=Levenshtein.distance,
        score_cutoff=1,
    )
    return role_by_keyword[match[0]] if match else None


@cache
def _get_keywords(role: Role) -> str:
    return ",".join(labels.get(role, "") for labels in load_keyword_file("labels").values())


@cache
def _get_role_by_keyword() -> dict[str, Role]:
    return {
        letters: role
        for role in Role
        for keyword in split_keywords(_get_keywords(role))
        if len(letters := "".join(split_words(keyword))) >= MIN_FUZZY_KEYWORD_LENGTH
    }
