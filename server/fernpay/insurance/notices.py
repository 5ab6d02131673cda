from fernpay.insurance.models import Policy
from fernpay.notifications.models import Category, Notification, Resource
from fernpay.notifications.services import notify


def notify_holders(*policies: Policy, title: str, body: str) -> None:
    notifications = [
        Notification(
            user_id=policy.user_id,
            category=Category.INSURANCE,
            title=title,
            body=body,
            link="insurance",
            resources=[Resource.INSURANCE, Resource.WALLET],
        )
        for policy in policies
    ]
    notify(*notifications)
