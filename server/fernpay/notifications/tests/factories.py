from fernpay.notifications.models import Category, Notification, Resource
from fernpay.notifications.services import notify, register_push_token
from fernpay.users.sessions import create_session


def build_notification(user, **fields):
    defaults = {
        "category": Category.PAY,
        "title": "You’ve been paid",
        "body": "Northwind Labs paid you $2,000.00.",
        "link": "home",
        "resources": [Resource.WALLET],
    }
    return Notification(user=user, **defaults | fields)


def create_notification(user, **fields):
    """Call `notify`. In a test that never commits, the notification stays pending."""
    notification = build_notification(user, **fields)
    notify(notification)
    return notification


def register_device(user):
    """Sign `user` in on a new phone and return its push token."""
    session = create_session(user=user).session
    token = f"ExponentPushToken[{session.id}]"
    register_push_token(session=session, token=token)
    return token
