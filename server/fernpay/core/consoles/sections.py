"""The cards of a detail page or a dashboard. core/consoles/sections.html renders a list of them."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import ClassVar

from fernpay.core.consoles.display import Tone


class Section:
    template_name: ClassVar[str]


@dataclass(frozen=True)
class Link:
    label: str
    url: str


@dataclass(frozen=True)
class Figure:
    label: str
    value: object
    caption: object = ""
    url: str = ""
    is_primary: bool = False


@dataclass(frozen=True)
class FigureRow(Section):
    template_name = "core/consoles/sections/figure_row.html"

    figures: Sequence[Figure]


@dataclass(frozen=True)
class Notice(Section):
    template_name = "core/consoles/sections/notice.html"

    text: str
    tone: Tone = "info"
    link: Link | None = None


@dataclass(frozen=True)
class FactList(Section):
    """Labelled values. Two consecutive half-width sections share a row on a wide screen."""

    template_name = "core/consoles/sections/fact_list.html"

    title: str
    facts: Sequence[tuple[str, object]]
    is_half_width: bool = True


@dataclass(frozen=True)
class Table(Section):
    template_name = "core/consoles/sections/table.html"

    title: str
    columns: Sequence[str]
    rows: Sequence[Sequence[object]]
    empty_text: str = "Nothing yet."
    total_row: Sequence[object] = ()
    link: Link | None = None
    is_half_width: bool = False


@dataclass(frozen=True)
class BarChart(Section):
    """`bars` holds a label and a non-negative number of cents for each bar."""

    template_name = "core/consoles/sections/bar_chart.html"

    title: str
    bars: Sequence[tuple[str, int]]
    empty_text: str

    @property
    def max_cents(self) -> int:
        return max((amount_cents for _, amount_cents in self.bars), default=0)
