"""The grid of who is away in a month: a row per contract with leave, a column per day."""

from dataclasses import dataclass
from datetime import date
from typing import Any

from django import forms
from django.core.paginator import Paginator
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db.models import Exists, OuterRef, Prefetch
from django.http import HttpRequest
from django.utils import timezone

from fernpay.console.site import get_employer
from fernpay.contracts.models import Contract
from fernpay.core.dates import ONE_DAY, get_month_end, is_working_day
from fernpay.timeoff.models import TimeOffRequest
from fernpay.timeoff.selectors import list_active_requests

ROWS_PER_PAGE = 50


class MonthForm(forms.Form):
    month = forms.DateField(
        input_formats=["%Y-%m"],
        validators=[MinValueValidator(date(2000, 1, 1)), MaxValueValidator(date(2999, 12, 1))],
    )


@dataclass(frozen=True)
class DayCell:
    day: date
    time_off: TimeOffRequest | None = None

    @property
    def is_weekend(self) -> bool:
        return not is_working_day(self.day)


def build_month_context(request: HttpRequest) -> dict[str, Any]:
    today = timezone.localdate()
    form = MonthForm(request.GET)
    first_day = form.cleaned_data["month"] if form.is_valid() else today.replace(day=1)
    last_day = get_month_end(first_day)
    days = [first_day.replace(day=number) for number in range(1, last_day.day + 1)]

    requests = list_active_requests(start_date=first_day, end_date=last_day)
    contracts = (
        get_employer(request)
        .contracts.filter(Exists(requests.filter(contract=OuterRef("id"))))
        .prefetch_related(Prefetch("time_off_requests", requests))
        .order_by("full_name", "id")
    )
    page = Paginator(contracts, ROWS_PER_PAGE).get_page(request.GET.get("page"))
    return {
        "today": today,
        "month": first_day,
        "previous_month": first_day - ONE_DAY,
        "next_month": last_day + ONE_DAY,
        "header_cells": [DayCell(day) for day in days],
        "rows": [(contract, [_build_cell(contract, day) for day in days]) for contract in page],
        "page": page,
    }


def _build_cell(contract: Contract, day: date) -> DayCell:
    for time_off in contract.time_off_requests.all():
        if is_working_day(day) and time_off.start_date <= day <= time_off.end_date:
            return DayCell(day, time_off)
    return DayCell(day)
