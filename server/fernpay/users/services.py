from typing import TypedDict, Unpack

from fernpay.users.models import User


class ProfileChanges(TypedDict, total=False):
    full_name: str
    country: str
    time_zone: str
    theme_pref: str


def lock_user(user: User) -> User:
    """Return the current row of `user`, locked until the transaction ends."""
    return User.objects.select_for_update(no_key=True).get(id=user.id)


def update_profile(*, user: User, **changes: Unpack[ProfileChanges]) -> User:
    User.objects.filter(id=user.id).update(**changes)
    user.refresh_from_db()
    return user


def set_suspension(*, user: User, reason: str) -> None:
    """Suspend the withdrawals and card spends of `user`. An empty `reason` lifts the suspension."""
    user.suspension_reason = reason
    user.save(update_fields=["suspension_reason"])
