from collections.abc import Sequence

from django.db.models import Exists, OuterRef, Subquery

from fernpay.contracts.models import Contract
from fernpay.users.models import DeletionStatus, User


def link_contracts(*, emails: Sequence[str]) -> None:
    """Give each unlinked contract for `emails` to the worker who has confirmed that address."""
    owners = User.objects.filter(
        email=OuterRef("email"),
        is_email_confirmed=True,
        deletion_status__in=[DeletionStatus.NONE, DeletionStatus.REQUESTED],
    )
    Contract.objects.filter(Exists(owners), user=None, email__in=emails).update(
        user=Subquery(owners.values("id"))
    )


def confirm_email(*, user: User) -> None:
    """Record that `user` owns their address now, and link the contracts sent to it.

    An address can pass to another Google account, whose previous owner gets no new contracts.
    """
    User.objects.filter(email=user.email).exclude(id=user.id).update(is_email_confirmed=False)
    user.is_email_confirmed = True
    user.save(update_fields=["is_email_confirmed"])
    link_contracts(emails=[user.email])
