from datetime import datetime
from typing import cast

import pgtrigger
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from fernpay.core.models import BaseModel
from fernpay.users.models import User


class SystemAccount(models.IntegerChoices):
    """Primary keys of the accounts that stand for the outside world.

    They store no balance, so they are never locked or updated.
    """

    DEPOSITS = -1
    PAYOUTS = -2
    CARD_SETTLEMENT = -3
    INSURER = -4
    FEES = -5
    LOSSES = -6
    HELD_CREDITS = -7


class AccountKind(models.TextChoices):
    AVAILABLE = "available"
    PENDING = "pending"
    FUNDING = "funding"
    SYSTEM = "system"


class LedgerAccount(models.Model):
    kind = models.CharField(choices=AccountKind)
    balance_cents = models.BigIntegerField(null=True, default=0)
    updated_at = models.DateTimeField(default=timezone.now)
    is_closed = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(balance_cents__gte=0), name="account_balance_not_negative"
            ),
            models.CheckConstraint(
                condition=Q(kind=AccountKind.SYSTEM) ^ Q(balance_cents__isnull=False),
                name="account_has_balance_unless_system",
            ),
        ]

    def __str__(self) -> str:
        if self.kind == AccountKind.SYSTEM:
            return SystemAccount(self.id).label
        return f"{self.get_kind_display()} account {self.id}"

    def get_balance_cents(self) -> int:
        """Return the stored balance of a wallet or funding account."""
        return cast(int, self.balance_cents)


class Wallet(BaseModel):
    user = models.OneToOneField(User, on_delete=models.PROTECT, related_name="wallet")
    available_account = models.OneToOneField(
        LedgerAccount, on_delete=models.PROTECT, related_name="+"
    )
    pending_account = models.OneToOneField(
        LedgerAccount, on_delete=models.PROTECT, related_name="+"
    )

    def __str__(self) -> str:
        return f"Wallet {self.id}"

    @property
    def available_cents(self) -> int:
        return self.available_account.get_balance_cents()

    @property
    def pending_cents(self) -> int:
        return self.pending_account.get_balance_cents()

    @property
    def updated_at(self) -> datetime:
        return max(self.available_account.updated_at, self.pending_account.updated_at)


class TransactionType(models.TextChoices):
    PAYROLL_IN = "payroll_in", "Pay"
    CARD_SPEND = "card_spend", "Card payment"
    WITHDRAWAL = "withdrawal"
    INSURANCE_PREMIUM = "insurance_premium", "Insurance premium"
    REFUND = "refund"
    FEE = "fee"


class TransactionStatus(models.TextChoices):
    PENDING = "pending"
    PROCESSING = "processing"
    COMPLETED = "completed"
    FAILED = "failed"
    REVERSED = "reversed"


UNSETTLED_STATUSES = (TransactionStatus.PENDING, TransactionStatus.PROCESSING)


class Transaction(BaseModel):
    """An entry in the worker's history. Its transfers, if it has any, move the money."""

    wallet = models.ForeignKey(
        Wallet, on_delete=models.PROTECT, related_name="transactions", db_index=False
    )
    type = models.CharField(choices=TransactionType)
    status = models.CharField(choices=TransactionStatus)
    amount_cents = models.BigIntegerField(help_text="Negative for an outflow.")
    counterparty = models.CharField(help_text="Never personal data: the ledger outlives deletion.")
    failure_reason = models.CharField(blank=True)
    foreign_currency = models.CharField(blank=True, help_text="Currency at the counterparty.")
    foreign_amount_minor = models.BigIntegerField(null=True)
    expected_on = models.DateField(null=True)
    settled_at = models.DateTimeField(null=True)
    original = models.ForeignKey(
        "self", null=True, on_delete=models.PROTECT, related_name="refunds", db_index=False
    )

    class Meta:
        indexes = [
            models.Index(fields=["wallet", "-created_at", "-id"], name="transaction_history"),
            # For the list's filters. A common value fills a page from the index above.
            models.Index(
                fields=["wallet", "type", "-created_at", "-id"],
                condition=~Q(type=TransactionType.CARD_SPEND),
                name="transaction_by_type",
            ),
            models.Index(
                fields=["wallet", "status", "-created_at", "-id"],
                condition=~Q(status=TransactionStatus.COMPLETED),
                name="transaction_by_status",
            ),
            models.Index(
                fields=["original"], condition=Q(original__isnull=False), name="transaction_refunds"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_type_display()}: {self.counterparty}"


class TransactionEvent(models.Model):
    """A change of status. A transaction that never changed has no event."""

    transaction = models.ForeignKey(Transaction, on_delete=models.PROTECT, related_name="events")
    previous_status = models.CharField(choices=TransactionStatus)
    status = models.CharField(choices=TransactionStatus)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return f"{self.previous_status} to {self.status}"


class Transfer(models.Model):
    """A movement of money between two accounts. Only `post_transfers` saves one."""

    source = models.ForeignKey(LedgerAccount, on_delete=models.PROTECT, related_name="debits")
    destination = models.ForeignKey(LedgerAccount, on_delete=models.PROTECT, related_name="credits")
    amount_cents = models.BigIntegerField()
    transaction = models.ForeignKey(
        Transaction, null=True, on_delete=models.PROTECT, related_name="transfers"
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(amount_cents__gt=0), name="transfer_amount_positive"
            ),
            models.CheckConstraint(
                condition=~Q(source=F("destination")), name="transfer_accounts_differ"
            ),
        ]
        triggers = [
            pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete),
        ]

    def __str__(self) -> str:
        return f"Transfer {self.id}"


class HeldCredit(BaseModel):
    """Money that arrived for a closed wallet and waits for the operator to pay it out."""

    account = models.ForeignKey(LedgerAccount, on_delete=models.PROTECT, related_name="+")
    transfer = models.OneToOneField(Transfer, on_delete=models.PROTECT, related_name="+")
    paid_out_at = models.DateTimeField(null=True)
    payout_reference = models.CharField(max_length=200, blank=True)

    def __str__(self) -> str:
        return f"Held credit {self.transfer_id}"
