from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet, Subquery

from fernpay.contracts.models import Contract, ContractStatus
from fernpay.contracts.notices import build_notification
from fernpay.notifications.models import Notification
from fernpay.notifications.services import notify
from fernpay.users.models import DeletionStatus, User


@transaction.atomic
def link_contracts(*, contracts: QuerySet[Contract]) -> None:
    """Give each unlinked one of `contracts` to the worker who has confirmed its address.

    An offer that was withdrawn before anyone saw it stays unlinked.
    """
    owners = User.objects.filter(
        email=OuterRef("email"),
        is_email_confirmed=True,
        deletion_status__in=[DeletionStatus.NONE, DeletionStatus.REQUESTED],
    )
    linkable_ids = list(
        contracts.filter(Exists(owners), user=None)
        .exclude(status=ContractStatus.TERMINATED, signed_at=None)
        .order_by("id")
        .select_for_update(no_key=True)
        .values_list("id", flat=True)
    )
    if not linkable_ids:
        return
    linked = Contract.objects.filter(Exists(owners), id__in=linkable_ids)
    linked.update(user=Subquery(owners.values("id")[:1]), is_invitation_pending=False)
    notify(*map(_build_arrival_notification, linked.select_related("employer")))


@transaction.atomic
def confirm_email(*, user: User) -> None:
    """Record that `user` owns their address now, and link the contracts sent to it.

    An address can pass to another Google account, whose previous owner gets no new contracts.
    """
    User.objects.filter(email=user.email).exclude(id=user.id).update(is_email_confirmed=False)
    user.is_email_confirmed = True
    user.save(update_fields=["is_email_confirmed"])
    link_contracts(contracts=Contract.objects.filter(email=user.email))


def _build_arrival_notification(contract: Contract) -> Notification:
    if contract.status == ContractStatus.PENDING_SIGNATURE:
        return build_notification(
            contract,
            title="A contract is ready to sign",
            body=f"{contract.employer.name} offers you the role of {contract.role}.",
        )
    return build_notification(
        contract,
        title="Your contract is here",
        body=f"{contract.employer.name} added your contract as {contract.role}.",
    )
