"""Finds the prices on a receipt and pairs them with their labels."""

import re
from dataclasses import dataclass
from decimal import Decimal

from fernpay.ocr.extraction.labels import Role, classify_label
from fernpay.ocr.layout import Line
from fernpay.ocr.text import split_words

NON_PRICE = re.compile(
    r"""
    \d{1,4}([./-])\d{1,2}\1(?:\d{4}|\d{2})(?!\d)  # date
    | \d+[年月日時分点]
    | \d+(?:\.00)?\ ?x?\ ?(?:item|pcs|arti[ck])   # count
    | \d{1,2}:\d{2}(?::\d{2})?                    # time
    | \d+(?:[.,]\d+)?\ ?%                         # percentage
    | (?:\#|[*x]{4}\ ?)\d+(?![\d.,])              # reference or masked card number
    | (?<![\d.,])\d+(?:[/-]\d+)+(?![\d.,])        # phone or document number
    """,
    re.VERBOSE,
)
NUMBER = re.compile(
    r"""
    (?P<sign>[$£¥\u20a0-\u20bf]\ *)?
    (?<!\d)
    (?P<integer>
        [1-9]\d?(?:,\d{2})+,\d{3}                 # Indian grouping
        | [1-9]\d{0,2}(?:(?:[.,]\ ?|['’\ ])\d{3})+
        | \d+
    )
    (?:\ ?[.,]\ ?(?P<cents>\d{2}) | [.,](?P<fraction>\d{1,4}) | (?P<dash>[.,:]-))?
    (?!\d)
    """,
    re.VERBOSE,
)
MAX_UNGROUPED_DIGIT_COUNT = 7
MAX_DIGIT_COUNT = 10
MAX_CURRENCY_LABEL_LENGTH = 3


@dataclass(frozen=True)
class Price:
    value: Decimal
    has_decimals: bool
    # Decimals, grouping or a currency sign tell a price from a count or a code.
    is_formatted: bool


@dataclass(frozen=True)
class PricedLine:
    role: Role | None
    prices: list[Price]

    @property
    def price(self) -> Price:
        """The line's own price, among quantities, unit prices and tax codes."""
        return max(self.prices, key=lambda price: (price.is_formatted, price.value))

    @property
    def value(self) -> Decimal:
        return self.price.value


def find_priced_lines(lines: list[Line], *, digits: int) -> list[PricedLine]:
    """Return the lines that hold a number. `digits` is the currency's count of decimal places."""
    candidates = [
        PricedLine(classify_label(line.folded_text), find_prices(line.folded_text, digits=digits))
        for line in lines
    ]
    # A label without a price applies to a bare price on the next line, or else the previous one.
    for index, label in enumerate(candidates):
        if label.role is None or label.prices:
            continue
        for neighbor_index in (index + 1, index - 1):
            if 0 <= neighbor_index < len(lines) and _has_no_label(lines[neighbor_index]):
                neighbor = candidates[neighbor_index]
                if neighbor.prices and neighbor.role is None:
                    candidates[neighbor_index] = PricedLine(label.role, neighbor.prices)
                    break
    return [candidate for candidate in candidates if candidate.prices]


def find_prices(folded_text: str, *, digits: int) -> list[Price]:
    text = re.sub(r"(?<=[\d.,])o(?![a-z])|o(?=[.,]\d\d)", "0", folded_text)
    prices = (_parse_price(match, digits) for match in NUMBER.finditer(NON_PRICE.sub("  ", text)))
    return [price for price in prices if price]


def _parse_price(match: re.Match[str], digits: int) -> Price | None:
    groups = re.findall(r"\d+", match["integer"])
    fraction = match["cents"] or match["fraction"] or ""
    if digits == 3 and not fraction and len(groups) > 1:
        fraction = groups.pop()
    integer = "".join(groups)
    is_identifier = len(groups[0]) > MAX_UNGROUPED_DIGIT_COUNT or re.match(r"0\d", integer)
    if is_identifier or len(integer) > MAX_DIGIT_COUNT:
        return None
    if len(fraction) > max(digits, 2):
        return None
    has_decimals = bool(fraction or match["dash"])
    is_formatted = has_decimals or len(groups) > 1 or bool(match["sign"])
    return Price(Decimal(f"{integer}.{fraction}"), has_decimals, is_formatted)


def _has_no_label(line: Line) -> bool:
    return len("".join(split_words(line.text))) <= MAX_CURRENCY_LABEL_LENGTH
