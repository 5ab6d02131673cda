"""Finds the date of purchase, reading ambiguous digits in the country's order."""

import re
from collections import defaultdict
from collections.abc import Iterator
from datetime import date, timedelta
from functools import cache
from itertools import product

from babel import Locale
from rapidfuzz import fuzz, process

from fernpay.core.dates import ONE_DAY
from fernpay.ocr.extraction.country import CountryEvidence
from fernpay.ocr.extraction.locales import get_locale
from fernpay.ocr.extraction.suggestion import Suggestion
from fernpay.ocr.layout import Line
from fernpay.ocr.text import compile_keywords, fold_text, load_keyword_file

# The engine may drop the space between a date and the time after it.
END = r"(?:(?=\d\d:\d\d)|(?![\d:]))"
YEAR = rf"(?P<year>20\d\d|\d\d(?![.,]\d)){END}"
NUMERIC_DATE = re.compile(
    r"(?<!\d)(?<!\d[./-])(20\d\d|\d\d?) ?([./-]) ?(\d\d?) ?\2 ?"
    rf"(20\d\d(?=\d[a-z])|(?:20\d\d|\d\d?){END})(?![/-]\d+[/-])"
)
MISREAD_DOTTED_DATE = re.compile(r"\b(\d\d)[., ](\d\d)[., ](20\d\d)\b")
CJK_DATE = re.compile(r"(令和|平成)? *(\d{1,4}) *年 *(\d\d?) *月 *(\d\d?)")
YEAR_OFFSET_BY_ERA = {"令和": 2018, "平成": 1988}
# A digit before the letters is a misread first letter.
MONTH = r"(?P<month>\d?[^\W\d_]{3,})"
DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th|er)?"
NAMED_MONTH_DATES = [
    re.compile(rf"(?<![\d:]){DAY}[ ./-]*(?:de )?{MONTH}[ .,/'-]*(?:del? )?{YEAR}"),
    re.compile(rf"{MONTH}[ ./-]*{DAY}[ .,/'-]+{YEAR}"),
]
TIME = re.compile(r"\d:\d\d")
DATE_LABELS = (
    "date, dated, datum, fecha, data, dato, tarih, tanggal, tarikh, paid, issued, 日付, 日期"
)
OTHER_DATE_LABELS = """due, exp*, valid*, until, through, thru, before, return*, period, renew*,
    gültig, bis, hasta, vence*, jusqu*, accredit*, permit, 期限, 有效"""
MAX_AGE = timedelta(days=25 * 365)
# Expenses may be claimed for a year. A receipt from across the date line may be dated tomorrow.
CLAIM_PERIOD = timedelta(days=365)
UNAMBIGUOUS_CONFIDENCE = 0.9
AMBIGUOUS_CONFIDENCE = 0.5


def extract_date(lines: list[Line], *, evidence: CountryEvidence, today: date) -> Suggestion[date]:
    order = evidence.infer_value(_get_field_order)
    scores: dict[date, float] = defaultdict(float)
    unambiguous_dates = set()
    for line in lines:
        for readings in _find_dates(line.folded_text, order.value or "dmy"):
            plausible = [day for day in readings if today - MAX_AGE <= day <= today + ONE_DAY]
            if not order.is_confident:
                plausible.sort(key=lambda day: day < today - CLAIM_PERIOD)
            if len(set(plausible)) == 1:
                unambiguous_dates.add(plausible[0])
            for rank, day in enumerate(dict.fromkeys(plausible)):
                scores[day] += _score_line(line) * (0.6 if rank else 1)
    if not scores:
        return Suggestion()
    day = max(scores, key=lambda day: scores[day])
    is_unambiguous = order.is_confident or day in unambiguous_dates
    return Suggestion(day, UNAMBIGUOUS_CONFIDENCE if is_unambiguous else AMBIGUOUS_CONFIDENCE)


def _score_line(line: Line) -> float:
    if compile_keywords(OTHER_DATE_LABELS).search(line.folded_text):
        return 0.2
    has_label = compile_keywords(DATE_LABELS).search(line.folded_text)
    return 1 + bool(has_label) + bool(TIME.search(line.text))


def _find_dates(text: str, order: str) -> Iterator[list[date]]:
    """Yield the possible readings of each date in `text`, the most probable first."""
    text = MISREAD_DOTTED_DATE.sub(r"\1.\2.\3", text)
    for first, separator, second, third in NUMERIC_DATE.findall(text):
        readings = []
        for candidate_order in _list_orders(first, separator, order):
            fields = dict(zip(candidate_order, (first, second, third), strict=True))
            if len(fields["y"]) > 1:
                readings += _build_dates(int(fields["y"]), int(fields["m"]), int(fields["d"]))
        yield readings
    for era, year, month, day in CJK_DATE.findall(text):
        yield _build_dates(int(year) + YEAR_OFFSET_BY_ERA.get(era, 0), int(month), int(day))
    for pattern in NAMED_MONTH_DATES:
        for match in pattern.finditer(text):
            if month := _find_month(match["month"]):
                yield _build_dates(int(match["year"]), month, int(match["day"]))


def _list_orders(first_field: str, separator: str, country_order: str) -> list[str]:
    if len(first_field) == 4:
        return ["ymd"]
    # Countries that write the year first also write day.month.year, with dots.
    if separator == "." and country_order == "ymd":
        return ["dmy", "ymd"]
    return [country_order, "dmy", "mdy"]


def _build_dates(year: int, month: int, day: int) -> list[date]:
    """Return the date in a list, which is empty if there is no such date."""
    try:
        return [date(year + 2000 if year < 100 else year, month, day)]
    except ValueError:
        return []


def _get_field_order(country: str) -> str:
    pattern = get_locale(country).date_formats["short"].pattern.lower()
    return "".join(sorted("dmy", key=pattern.index))


def _find_month(word: str) -> int | None:
    month_by_name = _get_month_by_name()
    match = process.extractOne(word, list(month_by_name), scorer=fuzz.ratio, score_cutoff=80)
    return month_by_name[match[0]] if match else None


@cache
def _get_month_by_name() -> dict[str, int]:
    month_by_name: dict[str, int] = {}
    for language in load_keyword_file("labels"):
        for context, width in product(("format", "stand-alone"), ("wide", "abbreviated")):
            for month, name in Locale(language).months[context][width].items():
                month_by_name.setdefault(fold_text(name).rstrip("."), month)
    return month_by_name
