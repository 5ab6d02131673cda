from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateRangeField, RangeBoundary, RangeOperators
from django.db.models import Func, Q


def build_no_overlap_constraint(*, name: str, condition: Q) -> ExclusionConstraint:
    """Forbid two rows of one contract to share a day from `start_date` to `end_date` inclusive."""
    date_range = Func(
        "start_date",
        "end_date",
        RangeBoundary(inclusive_upper=True),
        function="daterange",
        output_field=DateRangeField(),
    )
    return ExclusionConstraint(
        name=name,
        expressions=[("contract", RangeOperators.EQUAL), (date_range, RangeOperators.OVERLAPS)],
        condition=condition,
    )
