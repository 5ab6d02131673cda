from django.db import models
from django.db.models import Q

from fernpay.core.models import BaseModel
from fernpay.ledger.models import Transaction
from fernpay.users.models import User
from fernpay.withdrawals.models import Destination, Withdrawal


class AmountMode(models.TextChoices):
    ALL = "all"
    PERCENTAGE = "percentage"
    FIXED = "fixed"


class AutoWithdrawalRule(BaseModel):
    """Exists while auto-withdraw is on, and applies to pay credited since `created_at`."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="auto_withdrawal")
    destination = models.ForeignKey(
        Destination, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    mode = models.CharField(choices=AmountMode)
    percentage = models.PositiveSmallIntegerField(null=True)
    fixed_cents = models.PositiveBigIntegerField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(mode=AmountMode.PERCENTAGE) ^ Q(percentage__isnull=True),
                name="auto_withdrawal_percentage_matches_mode",
            ),
            models.CheckConstraint(
                condition=Q(mode=AmountMode.FIXED) ^ Q(fixed_cents__isnull=True),
                name="auto_withdrawal_fixed_cents_matches_mode",
            ),
            models.CheckConstraint(
                condition=Q(percentage__range=(1, 100)), name="auto_withdrawal_percentage_range"
            ),
        ]

    def __str__(self) -> str:
        return f"Auto-withdraw rule {self.id}"


class AutoWithdrawalRun(BaseModel):
    """The outcome for one credit. It commits with its withdrawal, so a credit is sent once."""

    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="auto_withdrawal_runs", db_index=False
    )
    credit = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, related_name="auto_withdrawal_run"
    )
    withdrawal = models.OneToOneField(
        Withdrawal, null=True, on_delete=models.PROTECT, related_name="+"
    )
    reason = models.CharField(
        blank=True, help_text="Why the run was skipped, or sent less than the rule asks for."
    )

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at", "-id"], name="auto_withdrawal_history")
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(withdrawal__isnull=False) | ~Q(reason=""),
                name="skipped_auto_withdrawal_has_reason",
            ),
        ]

    def __str__(self) -> str:
        return f"Auto-withdraw run {self.id}"
