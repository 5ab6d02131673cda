"""Keyword matching that ignores case and accents."""

import re
import tomllib
import unicodedata
from functools import cache
from importlib.resources import files
from typing import Any

GREEK_HOMOGLYPHS = "ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ"
LATIN_HOMOGLYPHS = "ABEZHIKMNOPTYX"
FOLD_TRANSLATION = {
    # The engine often returns a Greek capital as the Latin capital of the same shape.
    **str.maketrans(GREEK_HOMOGLYPHS.lower() + "λ∑", LATIN_HOMOGLYPHS.lower() + "aσ"),
    # Unicode does not decompose these into a base letter and an accent.
    **str.maketrans("łøđıð", "lodid"),
}
CJK_CHARACTER = re.compile(r"[\u3040-\u30ff\u4e00-\u9fff]")


@cache
def load_keyword_file(name: str) -> dict[str, Any]:
    return tomllib.loads((files("fernpay.ocr") / "data" / f"{name}.toml").read_text("utf-8"))


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = re.sub(r"[\u0300-\u036f]", "", decomposed).translate(FOLD_TRANSLATION)
    return unicodedata.normalize("NFC", unaccented)


def split_words(text: str) -> list[str]:
    return re.findall(r"[^\W\d_]+", text)


def split_keywords(keywords: str) -> list[str]:
    return [fold_text(keyword.strip()) for keyword in keywords.split(",") if keyword.strip()]


@cache
def compile_keywords(keywords: str) -> re.Pattern[str]:
    """Compile comma-separated `keywords` into a pattern for folded text.

    A keyword matches whole words, unless it starts or ends with `*`. Its spaces are optional, and
    CJK characters may have spaces between them, as they do on receipts.
    """
    longest_first = sorted(split_keywords(keywords), key=len, reverse=True)
    return re.compile("|".join(map(_build_keyword_pattern, longest_first)))


def _build_keyword_pattern(keyword: str) -> str:
    if CJK_CHARACTER.search(keyword):
        return " *".join(map(re.escape, keyword))
    start = "" if keyword.startswith("*") else "(?<![a-zα-ω])"
    end = "" if keyword.endswith("*") else "(?![a-zα-ω])"
    return start + r"[ .\-]*".join(map(re.escape, keyword.strip("*").split())) + end
