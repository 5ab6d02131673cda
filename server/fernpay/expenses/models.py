from decimal import Decimal

from django.db import models
from django.db.models import Q

from fernpay.contracts.models import Contract
from fernpay.core.models import BaseModel
from fernpay.core.money import convert_to_usd_cents, format_money
from fernpay.users.models import StaffUser


class ExpenseCategory(models.TextChoices):
    TRAVEL = "travel"
    MEALS = "meals"
    EQUIPMENT = "equipment"
    SOFTWARE = "software"
    OTHER = "other"


class ExpenseStatus(models.TextChoices):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    REIMBURSED = "reimbursed"


EDITABLE_STATUSES = (ExpenseStatus.DRAFT, ExpenseStatus.REJECTED)


class Expense(BaseModel):
    contract = models.ForeignKey(Contract, on_delete=models.PROTECT, related_name="expenses")
    status = models.CharField(choices=ExpenseStatus)
    merchant = models.CharField(max_length=200)
    date = models.DateField()
    amount_minor = models.BigIntegerField()
    currency = models.CharField(max_length=3)
    rate = models.DecimalField(
        max_digits=20, decimal_places=10, null=True, help_text="Units of `currency` per US dollar."
    )
    usd_cents = models.BigIntegerField(null=True, help_text="Empty until there is a rate.")
    category = models.CharField(choices=ExpenseCategory)
    note = models.CharField(max_length=1000, blank=True)
    receipt = models.FileField(blank=True, db_index=True)
    ocr_confidence = models.FloatField(null=True)
    submitted_at = models.DateTimeField(help_text="Time of the latest submission.")
    reviewer = models.ForeignKey(StaffUser, null=True, on_delete=models.PROTECT, related_name="+")
    reviewer_note = models.CharField(max_length=1000, blank=True)
    reviewed_at = models.DateTimeField(null=True)
    reimbursed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["contract", "-created_at", "-id"], name="expense_newest_first"),
            models.Index(
                fields=["contract"],
                condition=~Q(status=ExpenseStatus.REIMBURSED),
                name="expense_unreimbursed",
            ),
            models.Index(fields=["contract", "date"], name="expense_duplicates"),
            models.Index(fields=["status", "submitted_at"], name="expense_review_queue"),
        ]
        constraints = [
            models.CheckConstraint(condition=Q(amount_minor__gt=0), name="expense_amount_positive"),
            models.CheckConstraint(
                condition=Q(usd_cents__isnull=False)
                | ~Q(status__in=[ExpenseStatus.APPROVED, ExpenseStatus.REIMBURSED]),
                name="expense_approved_has_usd_cents",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.merchant}, {format_money(self.amount_minor, self.currency)}"

    def set_rate(self, rate: Decimal | None) -> None:
        """Set `rate` and the `usd_cents` that follows from it, without saving."""
        self.rate = rate
        self.usd_cents = (
            convert_to_usd_cents(self.amount_minor, currency=self.currency, rate=rate)
            if rate
            else None
        )
