from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from fernpay.core.models import BaseModel
from fernpay.users.models import DeviceSession, User


class Category(models.TextChoices):
    PAY = "pay"
    WITHDRAWALS = "withdrawals"
    CARDS = "cards"
    REVIEWS = "reviews"
    CONTRACTS = "contracts"
    INSURANCE = "insurance"
    SECURITY = "security"


class Resource(models.TextChoices):
    """Server data that the app caches. Each value is the first element of its query keys."""

    SESSION = "session"
    WALLET = "wallet"
    DESTINATIONS = "destinations"
    AUTO_WITHDRAWAL = "auto_withdrawal"
    CARDS = "cards"
    EXPENSES = "expenses"
    TIMEOFF = "timeoff"
    CONTRACTS = "contracts"
    INSURANCE = "insurance"
    PAYSLIPS = "payslips"
    NOTIFICATIONS = "notifications"


class Notification(BaseModel):
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    category = models.CharField(choices=Category)
    title = models.TextField()
    body = models.TextField()
    link = models.CharField(blank=True, help_text='Deep link path, such as "transactions/<id>".')
    resources = ArrayField(
        models.CharField(choices=Resource), default=list, help_text="What the app must refetch."
    )
    read_at = models.DateTimeField(null=True)
    push_due_at = models.DateTimeField(null=True, help_text="Next attempt. Null when finished.")
    email_due_at = models.DateTimeField(null=True, help_text="Next attempt. Null when finished.")

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at", "-id"], name="notification_list"),
            models.Index(fields=["user"], condition=Q(read_at=None), name="notification_unread"),
            models.Index(
                fields=["push_due_at"],
                condition=Q(push_due_at__isnull=False),
                name="notification_push_due",
            ),
            models.Index(
                fields=["email_due_at"],
                condition=Q(email_due_at__isnull=False),
                name="notification_email_due",
            ),
        ]

    def __str__(self) -> str:
        return self.title


class NotificationPreference(BaseModel):
    """A worker's choice for one category. Without a row, the category's defaults apply."""

    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notification_preferences", db_index=False
    )
    category = models.CharField(choices=Category)
    is_push_enabled = models.BooleanField()
    is_email_enabled = models.BooleanField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "category"], name="preference_unique"),
            models.CheckConstraint(
                condition=Q(is_email_enabled=True) | ~Q(category=Category.SECURITY),
                name="security_email_enabled",
            ),
        ]

    def __str__(self) -> str:
        return self.category


class PushToken(BaseModel):
    session = models.OneToOneField(
        DeviceSession, on_delete=models.CASCADE, related_name="push_token"
    )
    token = models.CharField(max_length=200, unique=True)

    def __str__(self) -> str:
        return f"Push token of session {self.session_id}"


class PushTicket(models.Model):
    """A push that Expo accepted and whose receipt has not been read."""

    id = models.CharField(primary_key=True, help_text="Assigned by Expo.")
    # Not a foreign key: a sign-out can delete the token while its push is in flight.
    push_token_id = models.UUIDField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.id


class LiveConnection(BaseModel):
    """The open WebSocket of a session."""

    session = models.OneToOneField(DeviceSession, on_delete=models.CASCADE, related_name="+")
    channel_name = models.CharField(unique=True)
    change_count = models.IntegerField(default=0, help_text="Changes published, received or not.")

    def __str__(self) -> str:
        return self.channel_name


class OperatorAlert(BaseModel):
    subject = models.TextField()
    body = models.TextField()
    email_due_at = models.DateTimeField(
        null=True,
        default=timezone.now,
        db_index=True,
        help_text="Next attempt. Null when finished.",
    )

    def __str__(self) -> str:
        return self.subject
