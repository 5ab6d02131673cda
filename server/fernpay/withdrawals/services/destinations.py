from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from django.db.transaction import atomic

from fernpay.core.errors import DomainError
from fernpay.notifications.models import Category, Notification, Resource
from fernpay.notifications.services import notify
from fernpay.users.models import User
from fernpay.withdrawals.choices import REFUSAL_CODES
from fernpay.withdrawals.details import Details, normalize_details
from fernpay.withdrawals.models import Destination
from fernpay.withdrawals.services.payout_methods import get_payout_method

MAX_DESTINATION_COUNT = 50


@atomic
def create_destination(
    *, user: User, type: str, currency: str, details: Details, label: str = ""
) -> Destination:
    if user.destinations.count() >= MAX_DESTINATION_COUNT:
        raise DomainError(
            "too_many_destinations",
            f"You can save up to {MAX_DESTINATION_COUNT} destinations. Delete one first.",
        )
    destination = Destination(user=user, type=type, label=label, currency=currency, details=details)
    _validate_and_save(destination)
    _notify_change(destination, "added")
    return destination


@atomic
def update_destination(
    *,
    user: User,
    destination_id: UUID,
    type: str | None = None,
    currency: str | None = None,
    details: Details | None = None,
    label: str | None = None,
) -> Destination:
    """Change the values that are not None. `details` replaces all of the previous details."""
    destination = lock_destination(user=user, destination_id=destination_id)
    destination.type = type or destination.type
    destination.currency = currency or destination.currency
    destination.details = destination.details if details is None else details
    destination.label = destination.label if label is None else label
    destination.version += 1
    _validate_and_save(destination)
    _notify_change(destination, "changed")
    return destination


@atomic
def delete_destination(*, user: User, destination_id: UUID) -> None:
    destination = lock_destination(user=user, destination_id=destination_id)
    _notify_change(destination, "deleted")
    destination.delete()


@atomic
def erase_destinations(*, user: User) -> None:
    """Erase the saved destinations of `user`, and what identifies them in past withdrawals."""
    user.destinations.all().delete()
    user.withdrawals.update(destination_details=None, payout_reference="", provider_confirmation="")


def lock_destination(*, user: User, destination_id: UUID) -> Destination:
    destination = user.destinations.select_for_update(no_key=True).filter(id=destination_id).first()
    if destination is None:
        raise DomainError(
            "not_found",
            "We couldn’t find that destination. It may have been deleted.",
            status=HTTPStatus.NOT_FOUND,
        )
    return destination


def lock_destinations(destinations: QuerySet[Destination]) -> None:
    """Lock `destinations` before the rows that refer to them, in the order that deletion uses."""
    list(destinations.order_by("id").select_for_update(no_key=True).values_list("id"))


def _validate_and_save(destination: Destination) -> None:
    get_payout_method(destination_type=destination.type, currency=destination.currency)
    destination.label = " ".join(destination.label.split()) or destination.get_type_display()
    destination.details = normalize_details(
        destination_type=destination.type,
        currency=destination.currency,
        details=destination.details,
    )
    refused_details = destination.user.withdrawals.filter(
        destination_type=destination.type,
        target_currency=destination.currency,
        failure_code__in=REFUSAL_CODES,
    ).values_list("destination_details", flat=True)
    destination.verified = destination.details not in list(refused_details)
    destination.save()


def _notify_change(destination: Destination, past_participle: str) -> None:
    notify(
        Notification(
            user_id=destination.user_id,
            category=Category.SECURITY,
            title=f"Withdrawal destination {past_participle}",
            body=(
                f"{destination.get_type_display()} ({destination.summary}, {destination.currency}) "
                f"was {past_participle}. If this wasn’t you, sign out your other devices in "
                "Settings and contact us right away."
            ),
            link="destinations",
            resources=[Resource.DESTINATIONS, Resource.AUTO_WITHDRAWAL],
        )
    )
