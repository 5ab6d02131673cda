from fernpay.notifications.models import Notification, OperatorAlert


def notify(*notifications: Notification) -> None:
    """Record unsaved `notifications` in the caller's transaction."""
    Notification.objects.bulk_create(notifications, batch_size=5000)


def alert_operator(*, subject: str, body: str) -> None:
    """Record a message for the operator in the caller's transaction."""
    OperatorAlert.objects.create(subject=subject, body=body)
