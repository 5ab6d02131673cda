from fernpay.users.models import User

# The badge shows "99+", so counting further only costs time.
MAX_UNREAD_COUNT = 100


def count_unread_notifications(*, user: User) -> int:
    return user.notifications.filter(read_at=None)[:MAX_UNREAD_COUNT].count()
