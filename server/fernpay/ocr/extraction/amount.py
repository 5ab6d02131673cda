"""Chooses the total: each value scores for its labels and for the sums that confirm it."""

from collections import defaultdict
from decimal import Decimal
from itertools import accumulate, combinations

from fernpay.ocr.extraction.labels import Role
from fernpay.ocr.extraction.prices import PricedLine, find_priced_lines
from fernpay.ocr.extraction.suggestion import Suggestion
from fernpay.ocr.layout import Line

SCORE_BY_ROLE = {
    Role.PAYABLE: 4.5,
    Role.TOTAL: 3.5,
    Role.CARD: 2.0,
    Role.SUBTOTAL: 1.0,
    Role.CASH: 1.0,
    None: 0.3,
}
TOTAL_ROLES = (Role.PAYABLE, Role.TOTAL, Role.SUBTOTAL)
CASH_MINUS_CHANGE_SCORE = 3.0
ADJUSTED_SUBTOTAL_SCORE = 2.0
ITEM_SUM_SCORE = 1.0
NET_PLUS_TAX_SCORE = 1.5
LARGEST_VALUE_SCORE = 0.7
REPETITION_SCORE = 0.3
MAX_REPETITION_COUNT = 3
MAX_ADJUSTMENT_COUNT = 5
# A score, or a margin over the next value, at which that factor of the confidence reaches 1.
CONCLUSIVE_SCORE = 5.5
CONCLUSIVE_MARGIN = 2.5
MAX_CONFIDENCE = 0.99


def extract_amount(lines: list[Line], *, digits: int) -> Suggestion[Decimal]:
    """Return the total. `digits` is the currency's count of decimal places."""
    priced_lines = _drop_counts(find_priced_lines(lines, digits=digits), digits)
    scores = _score_values(priced_lines)
    if not scores:
        return Suggestion()
    total = max(scores, key=lambda value: (scores[value], value))
    score = scores.pop(total)
    margin = score - max(scores.values(), default=0)
    return Suggestion(
        total, min(score / CONCLUSIVE_SCORE, margin / CONCLUSIVE_MARGIN, MAX_CONFIDENCE)
    )


def _drop_counts(lines: list[PricedLine], digits: int) -> list[PricedLine]:
    """Where totals have decimals, drop bare integers, except for a total rounded to a unit."""
    totals = [line for line in lines if line.role in (*TOTAL_ROLES, Role.CASH)] or lines
    decimal_totals = [line.value for line in totals if line.price.has_decimals]
    if digits == 0 or not decimal_totals:
        return lines

    def is_rounded_total(line: PricedLine) -> bool:
        return line.role in TOTAL_ROLES and any(
            abs(line.value - total) < 1 for total in decimal_totals
        )

    return [line for line in lines if line.price.is_formatted or is_rounded_total(line)]


def _score_values(lines: list[PricedLine]) -> dict[Decimal, float]:
    lines_by_value = defaultdict(list)
    for line in lines:
        if line.value > 0 and line.role in SCORE_BY_ROLE:
            lines_by_value[line.value].append(line)
    scores = {value: _score_labels(matches) for value, matches in lines_by_value.items()}
    for values, score in [
        (_subtract_change(lines), CASH_MINUS_CHANGE_SCORE),
        (_find_adjusted_subtotals(lines), ADJUSTED_SUBTOTAL_SCORE),
        (_find_item_sums(lines), ITEM_SUM_SCORE),
        (_add_net_and_tax(lines), NET_PLUS_TAX_SCORE),
        (_find_largest_value(lines), LARGEST_VALUE_SCORE),
    ]:
        for value in values & scores.keys():
            scores[value] += score
    return scores


def _score_labels(lines: list[PricedLine]) -> float:
    score_by_role: dict[Role | None, float] = defaultdict(float)
    for line in lines:
        # Several prices beside "total" are the last row of a tax table.
        is_table_row = len({price for price in line.prices if price.has_decimals}) > 1
        score = SCORE_BY_ROLE[line.role] / (3 if is_table_row else 1)
        score_by_role[line.role] = max(score_by_role[line.role], score)
    repetition_count = min(len(lines) - 1, MAX_REPETITION_COUNT)
    return sum(score_by_role.values()) + REPETITION_SCORE * repetition_count


def _subtract_change(lines: list[PricedLine]) -> set[Decimal]:
    """Return the cash handed over, which is printed shortly before the change, minus the change."""
    return {
        payment.value - change.value
        for index, change in enumerate(lines)
        if change.role is Role.CHANGE
        for payment in lines[max(index - 3, 0) : index]
        if payment.role in (Role.CASH, Role.CARD) or payment is lines[index - 1]
    }


def _find_adjusted_subtotals(lines: list[PricedLine]) -> set[Decimal]:
    """Return the values that equal an earlier total plus or minus the lines between the two."""
    subtotals, results = set(), set()
    for index, subtotal in enumerate(lines):
        if subtotal.role not in TOTAL_ROLES:
            continue
        sums = {subtotal.value}
        for line in lines[index + 1 : index + MAX_ADJUSTMENT_COUNT + 2]:
            if line.role in (Role.CASH, Role.CHANGE):
                break
            if line.value in sums - {subtotal.value} and line.role in SCORE_BY_ROLE:
                subtotals.add(subtotal.value)
                results.add(line.value)
            elif line.value < subtotal.value:
                sums |= {value + sign * line.value for value in sums for sign in _get_signs(line)}
    return results - subtotals


def _get_signs(adjustment: PricedLine) -> tuple[int, ...]:
    """A minus sign is often lost in recognition, so only a tax is known to be added."""
    if adjustment.role in TOTAL_ROLES:
        return ()
    return (1,) if adjustment.role is Role.TAX else (1, -1)


def _find_item_sums(lines: list[PricedLine]) -> set[Decimal]:
    """Return the values that equal the sum of two or more lines directly above them."""
    return {
        line.value
        for index, line in enumerate(lines)
        if line.role is not Role.CASH
        and line.value
        in list(accumulate(item.value for item in reversed(lines[:index]) if item.role is None))[1:]
    }


def _add_net_and_tax(lines: list[PricedLine]) -> set[Decimal]:
    """Return the sums of two prices on one line, as in a row of a tax table."""
    return {
        first.value + second.value
        for line in lines
        for first, second in combinations(line.prices, 2)
        if first.has_decimals and second.has_decimals and first.value and second.value
    }


def _find_largest_value(lines: list[PricedLine]) -> set[Decimal]:
    prices = [
        line.price
        for line in lines
        if line.role in SCORE_BY_ROLE and line.role is not Role.CASH and line.price.is_formatted
    ]
    return {max(price.value for price in prices)} if prices else set()
