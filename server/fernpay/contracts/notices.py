from typing import cast
from uuid import UUID

from fernpay.contracts.models import Contract
from fernpay.notifications.models import Category, Notification, Resource
from fernpay.notifications.services import notify


def build_notification(contract: Contract, *, title: str, body: str) -> Notification:
    """Return an unsaved notification for the worker of a linked `contract`."""
    return Notification(
        user_id=cast(UUID, contract.user_id),
        category=Category.CONTRACTS,
        title=title,
        body=body,
        link=f"contracts/{contract.id}",
        resources=[Resource.CONTRACTS, Resource.SESSION, Resource.WALLET, Resource.TIMEOFF],
    )


def notify_worker(contract: Contract, *, title: str, body: str) -> None:
    """Notify the worker of `contract`, if it has one."""
    if contract.user_id:
        notify(build_notification(contract, title=title, body=body))
