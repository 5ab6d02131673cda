from collections.abc import Sequence
from typing import TypedDict, Unpack
from uuid import UUID

from fernpay.core.errors import DomainError
from fernpay.notifications.models import Category, Notification, NotificationPreference
from fernpay.users.models import User


class PreferenceChanges(TypedDict, total=False):
    is_push_enabled: bool
    is_email_enabled: bool


def list_preferences(*, user: User) -> list[NotificationPreference]:
    return _get_preferences([(user.id, category) for category in Category])


def pair_with_preferences(
    notifications: Sequence[Notification],
) -> list[tuple[Notification, NotificationPreference]]:
    keys = [(notification.user_id, notification.category) for notification in notifications]
    return list(zip(notifications, _get_preferences(keys), strict=True))


def update_preference(
    *, user: User, category: str, **changes: Unpack[PreferenceChanges]
) -> NotificationPreference:
    if category == Category.SECURITY and changes.get("is_email_enabled") is False:
        raise DomainError(
            "security_email_required",
            "Security emails protect your money, so they always stay on.",
            field="is_email_enabled",
        )
    preference, _ = NotificationPreference.objects.update_or_create(
        user=user,
        category=category,
        defaults=changes,
        create_defaults=_get_defaults(category) | changes,
    )
    return preference


def _get_preferences(keys: Sequence[tuple[UUID, str]]) -> list[NotificationPreference]:
    """Return the stored or the default preference of each (user_id, category), in one query."""
    stored = NotificationPreference.objects.filter(user_id__in={user_id for user_id, _ in keys})
    stored_by_key = {(preference.user_id, preference.category): preference for preference in stored}
    return [
        stored_by_key.get((user_id, category))
        or NotificationPreference(user_id=user_id, category=category, **_get_defaults(category))
        for user_id, category in keys
    ]


def _get_defaults(category: str) -> PreferenceChanges:
    # A worker can make many card payments a day, so mail about them is opt-in.
    return {"is_push_enabled": True, "is_email_enabled": category != Category.CARDS}
