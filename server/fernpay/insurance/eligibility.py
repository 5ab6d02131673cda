"""Who can be a dependent."""

import unicodedata
from collections.abc import Sequence
from datetime import date

from dateutil.relativedelta import relativedelta

from fernpay.core.errors import DomainError
from fernpay.insurance.models import Dependent, Relation

MAX_DEPENDENT_COUNT = 6
CHILD_AGE_LIMIT = 26
MAX_AGE = 120


def is_eligible(dependent: Dependent, day: date) -> bool:
    return dependent.relation != Relation.CHILD or _get_age(dependent, day) < CHILD_AGE_LIMIT


def is_same_person(first: Dependent, second: Dependent) -> bool:
    return first.birth_date == second.birth_date and _fold_name(first) == _fold_name(second)


def validate_dependent(
    dependent: Dependent, *, others: Sequence[Dependent], today: date, field_prefix: str = ""
) -> None:
    """Raise DomainError unless `dependent` can join `others` on a policy."""
    birth_date_field = f"{field_prefix}birth_date"
    if len(others) >= MAX_DEPENDENT_COUNT:
        raise DomainError(
            "too_many_dependents", f"A policy covers up to {MAX_DEPENDENT_COUNT} dependents."
        )
    if dependent.birth_date > today or _get_age(dependent, today) > MAX_AGE:
        raise DomainError(
            "invalid_birth_date",
            f"Check the date of birth of {dependent.name}.",
            field=birth_date_field,
        )
    if not is_eligible(dependent, today):
        raise DomainError(
            "child_too_old",
            f"Children must be under {CHILD_AGE_LIMIT}, so {dependent.name} can’t be added.",
            field=birth_date_field,
        )
    if any(is_same_person(dependent, other) for other in others):
        raise DomainError(
            "duplicate_dependent",
            f"{dependent.name} is already on this policy.",
            field=f"{field_prefix}name",
        )


def _get_age(dependent: Dependent, day: date) -> int:
    return relativedelta(day, dependent.birth_date).years


def _fold_name(dependent: Dependent) -> list[str]:
    return unicodedata.normalize("NFKC", dependent.name).casefold().split()
