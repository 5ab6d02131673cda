"""The list of covered people that the operator sends to the insurer."""

from collections.abc import Iterator
from datetime import date

from django.db.models import Prefetch, Q

from fernpay.core.downloads import render_csv
from fernpay.insurance.models import Dependent, Policy

HEADER = [
    "Policy",
    "Plan",
    "Policyholder",
    "Email",
    "Country",
    "Paid through",
    "Insured person",
    "Relation",
    "Date of birth",
    "First day",
    "Last day",
]


def render_insured_list(*, day: date) -> bytes:
    """Return a CSV file with one row per person covered on `day`."""
    return render_csv(HEADER, _generate_rows(day))


def _generate_rows(day: date) -> Iterator[list[object]]:
    is_covered = Q(start_date__lte=day) & (Q(end_date=None) | Q(end_date__gte=day))
    policies = (
        Policy.objects.filter(is_covered)
        .select_related("plan", "user")
        .prefetch_related(Prefetch("dependents", Dependent.objects.filter(is_covered)))
        .order_by("user__full_name", "id")
    )
    for policy in policies.iterator(chunk_size=2000):
        user = policy.user
        shared_cells = [
            policy.id,
            policy.plan.name,
            str(user),
            user.email,
            user.country,
            policy.paid_through,
        ]
        yield [*shared_cells, str(user), "Policyholder", "", policy.start_date, policy.end_date]
        for dependent in policy.dependents.all():
            yield [
                *shared_cells,
                dependent.name,
                dependent.get_relation_display(),
                dependent.birth_date,
                dependent.start_date,
                dependent.end_date or policy.end_date,
            ]
