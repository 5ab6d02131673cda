from django.contrib.postgres.fields import ArrayField
from django.db import models

from fernpay.core.models import BaseModel
from fernpay.users.models import User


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


class Notification(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="notifications")
    category = models.CharField(choices=Category)
    title = models.TextField()
    body = models.TextField()
    link = models.CharField(blank=True, help_text='Deep link path, such as "transactions/<id>".')
    resources = ArrayField(
        models.CharField(choices=Resource), default=list, help_text="What the app must refetch."
    )

    def __str__(self) -> str:
        return self.title


class OperatorAlert(BaseModel):
    subject = models.TextField()
    body = models.TextField()

    def __str__(self) -> str:
        return self.subject
