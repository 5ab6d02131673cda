"""Chooses the merchant's name among the first lines, by position, size and repetition."""

import re
import unicodedata
from dataclasses import dataclass
from statistics import median

from rapidfuzz import fuzz

from fernpay.ocr.extraction.suggestion import Suggestion
from fernpay.ocr.layout import Line
from fernpay.ocr.text import (
    CJK_CHARACTER,
    GREEK_HOMOGLYPHS,
    LATIN_HOMOGLYPHS,
    compile_keywords,
    fold_text,
    load_keyword_file,
    split_words,
)

HEADER_LINE_COUNT = 8
MAX_NAME_LENGTH = 100
CONCLUSIVE_SCORE = 4.5
MAX_CONFIDENCE = 0.95
WEB_ADDRESS = re.compile(r"(?:www\.|https?://(?:www\.)?|\w@)([a-z\d-]{2,})\.[a-z]")
PRICE = re.compile(r"\d[.,]\d{2}|[$£¥€] ?\d")
# A registration number, a branch number or a price, and whatever follows it.
TRAILING_NUMBER = re.compile(r"\s*[(<][^()]*\d{4}.*|\s+(?:#\s?\d|\S?\d{4,}|\S?\d+[.,]\d\d).*")


@dataclass(frozen=True)
class Candidate:
    name: str
    score: float


def extract_merchant(lines: list[Line]) -> Suggestion[str]:
    candidates = [
        Candidate(name, _score_name(name, index, lines))
        for index in range(min(len(lines), HEADER_LINE_COUNT))
        if _is_name(name := _read_name(lines, index))
    ]
    best = max(candidates, key=lambda candidate: candidate.score, default=None)
    if best is None or best.score <= 0:
        return Suggestion()
    name = _restore_greek_letters(_remove_branch(_correct_logo(best.name, lines), lines))
    return Suggestion(name[:MAX_NAME_LENGTH], min(best.score / CONCLUSIVE_SCORE, MAX_CONFIDENCE))


def _find_keyword(kind: str, text: str) -> re.Match[str] | None:
    return compile_keywords(load_keyword_file("headers")[kind]).search(fold_text(text))


def _read_name(lines: list[Line], index: int) -> str:
    """Return the name on a line, joined with its other half if it wraps."""
    for start in (index - 1, index):
        if 0 <= start < len(lines) - 1 and _is_wrapped(lines[start], lines[start + 1]):
            return f"{_clean_name(lines[start])} {_clean_name(lines[start + 1])}"
    return _clean_name(lines[index])


def _clean_name(line: Line) -> str:
    # Small print beside a logo is not part of the name.
    tallest = max(box.height for box in line.boxes)
    words = " ".join(box.text for box in line.boxes if box.height > 0.6 * tallest).split()
    name = unicodedata.normalize("NFKC", " ".join(words))
    if greeting := _find_keyword("greetings", name):
        name = name[greeting.end() :]
    return TRAILING_NUMBER.sub("", name).strip(" *=-_~#:,!|")


def _is_wrapped(first_line: Line, second_line: Line) -> bool:
    first, second = _clean_name(first_line), _clean_name(second_line)
    if not _is_name(first) or _find_keyword("company_forms", first):
        return False
    company_form = _find_keyword("company_forms", second)
    if company_form is None or not 0.75 < first_line.height / second_line.height < 1.33:
        return False
    leading_words = fold_text(second)[: company_form.start()].split()
    return len(leading_words) <= 1 and not set(leading_words) & set(fold_text(first).split())


def _is_name(text: str) -> bool:
    letter_count = len("".join(split_words(text)))
    return (
        letter_count >= 2
        and letter_count > len(text.replace(" ", "")) / 2
        and bool(_find_keyword("company_forms", text) or not _find_keyword("boilerplate", text))
        and not WEB_ADDRESS.search(text.lower())
    )


def _score_name(name: str, index: int, lines: list[Line]) -> float:
    line = lines[index]
    key = _get_key(name)
    other_lines = [other for other in lines if other is not line and not _is_address(other.text)]
    is_short = len(key) < 4 and not CJK_CHARACTER.search(name)
    name_count_above = sum(_is_name(_clean_name(above)) for above in lines[:index])
    relative_height = line.height / median(other.height for other in lines)
    weighted_features = [
        (1.5, _find_keyword("company_forms", name)),
        (1.5, _find_keyword("greetings", line.text)),
        (1.5, any(fuzz.ratio(domain, key[: len(domain)]) > 85 for domain in _find_domains(lines))),
        (1, not is_short and any(key in _get_key(other.text) for other in other_lines)),
        (-1.5, is_short),
        (-1.5, name.islower() and " " in name),
        (-1, name.endswith("店")),  # A branch.
        (-1, any(_is_address(above.text) for above in lines[1:index])),
        (-2, _is_address(name)),
        (-2, ":" in name or "=" in name),
        (-2, any(PRICE.search(above.text) for above in lines[: index + 1])),
        (-2, len(lines) > 3 and PRICE.search(line.text)),
    ]
    return (
        2.5
        - 0.8 * name_count_above
        - 0.1 * index
        + 0.8 * min(relative_height, 2)
        - 10 * max(0.95 - line.score, 0)
        + sum(weight for weight, is_present in weighted_features if is_present)
    )


def _is_address(text: str) -> bool:
    return bool(
        re.search(r"\d{5}", text) or (re.search(r"\d", text) and _find_keyword("streets", text))
    )


def _correct_logo(name: str, lines: list[Line]) -> str:
    """Replace a misread logo with a similar word that both the text and the web address have."""
    key, domains = _get_key(name), _find_domains(lines)
    for line in lines:
        for word in split_words(line.text):
            word_key = _get_key(word)
            is_brand = word_key in domains and not WEB_ADDRESS.search(line.folded_text)
            if is_brand and word_key not in key and fuzz.ratio(word_key, key) > 60:
                return word
    return name


def _remove_branch(name: str, lines: list[Line]) -> str:
    """Shorten "Brand Branch" to the brand, if the web address or the street identifies either."""
    if _find_keyword("company_forms", name):
        return name
    words = name.split()
    domains = _find_domains(lines)
    addresses = [
        _get_key(line.text)
        for line in lines[:HEADER_LINE_COUNT]
        if _is_address(line.text) and _get_key(name) not in _get_key(line.text)
    ]
    for word_count in range(1, len(words)):
        brand, branch = " ".join(words[:word_count]), _get_key(" ".join(words[word_count:]))
        is_location = len(branch) > 4 and any(branch in address for address in addresses)
        if _get_key(brand) in domains or (is_location and len(brand) > 5):
            return brand
    return name


def _restore_greek_letters(name: str) -> str:
    if re.search(r"[Α-Ω]", name):
        return name.translate(str.maketrans(LATIN_HOMOGLYPHS, GREEK_HOMOGLYPHS))
    return name


def _find_domains(lines: list[Line]) -> set[str]:
    return {_get_key(domain) for line in lines for domain in WEB_ADDRESS.findall(line.folded_text)}


def _get_key(text: str) -> str:
    return re.sub(r"[\W_]", "", fold_text(text))
