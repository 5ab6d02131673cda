"""Arranges recognized text boxes into the lines of a receipt."""

import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property
from itertools import combinations, product
from statistics import fmean

from fernpay.ocr.text import fold_text

# Two spaces, so that the digits of adjacent columns never read as one grouped number.
COLUMN_GAP = "  "
MAX_LINE_OFFSET = 0.55


@dataclass(frozen=True)
class TextBox:
    """A run of text. Coordinates are in pixels, after the page is rotated upright."""

    text: str
    score: float
    left: float
    right: float
    center_y: float
    height: float


@dataclass(frozen=True)
class Line:
    """The boxes of one printed line, from left to right."""

    boxes: tuple[TextBox, ...]

    @cached_property
    def text(self) -> str:
        return unicodedata.normalize("NFKC", COLUMN_GAP.join(box.text for box in self.boxes))

    @cached_property
    def folded_text(self) -> str:
        return fold_text(self.text)

    @property
    def height(self) -> float:
        return max(self.boxes, key=lambda box: box.right - box.left).height

    @property
    def score(self) -> float:
        return fmean([box.score for box in self.boxes], [len(box.text) for box in self.boxes])


def group_lines(boxes: Iterable[TextBox]) -> list[Line]:
    """Return the lines from top to bottom.

    The most closely aligned pairs join first, and boxes in the same column never join, so a price
    on curled paper stays with its own label.
    """
    boxes = sorted(boxes, key=lambda box: box.center_y)
    group_by_box = {box: frozenset([box]) for box in boxes}
    pairs = [pair for pair in combinations(boxes, 2) if _get_offset(*pair) < MAX_LINE_OFFSET]
    for first, second in sorted(pairs, key=lambda pair: _get_offset(*pair)):
        first_group, second_group = group_by_box[first], group_by_box[second]
        if all(_can_share_line(*pair) for pair in product(first_group, second_group)):
            group = first_group | second_group
            group_by_box.update(dict.fromkeys(group, group))
    return [
        Line(tuple(sorted(group, key=lambda box: box.left)))
        for group in sorted(
            dict.fromkeys(group_by_box.values()),
            key=lambda group: fmean(box.center_y for box in group),
        )
    ]


def _get_offset(first: TextBox, second: TextBox) -> float:
    """Return the vertical distance between the centers, in mean box heights."""
    return abs(first.center_y - second.center_y) * 2 / (first.height + second.height)


def _can_share_line(first: TextBox, second: TextBox) -> bool:
    overlap = min(first.right, second.right) - max(first.left, second.left)
    narrower_width = min(first.right - first.left, second.right - second.left)
    return overlap < narrower_width / 2 and _get_offset(first, second) < 2 * MAX_LINE_OFFSET
