from fernpay.ocr.extraction.suggestion import Suggestion
from fernpay.ocr.layout import Line
from fernpay.ocr.text import compile_keywords, fold_text, load_keyword_file

DEFAULT_CATEGORY = "other"
CATEGORIES = [*load_keyword_file("categories"), DEFAULT_CATEGORY]
MERCHANT_KEYWORD_SCORE = 2


def extract_category(lines: list[Line], *, merchant: str) -> Suggestion[str]:
    """Return the category with the most distinct keywords. Those in `merchant` count extra."""
    text = "\n".join(line.folded_text for line in lines)
    scores = {}
    for category, keywords in load_keyword_file("categories").items():
        pattern = compile_keywords(keywords)
        is_in_merchant = bool(pattern.search(fold_text(merchant)))
        scores[category] = len(set(pattern.findall(text))) + MERCHANT_KEYWORD_SCORE * is_in_merchant
    category = max(scores, key=lambda category: scores[category])
    if scores[category] == 0:
        return Suggestion(DEFAULT_CATEGORY)
    return Suggestion(category, scores[category] / (sum(scores.values()) + 0.5))
