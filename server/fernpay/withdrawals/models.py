from datetime import date
from decimal import Decimal
from typing import cast

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from fernpay.core.encryption import EncryptedJSONField
from fernpay.core.models import BaseModel
from fernpay.ledger.models import Transaction
from fernpay.users.models import User
from fernpay.withdrawals.choices import (
    OPEN_STATES,
    DestinationType,
    FailureCode,
    PayoutState,
    Provider,
)
from fernpay.withdrawals.currencies import to_payout_decimal
from fernpay.withdrawals.details import summarize_details


class PayoutMethod(models.Model):
    """The terms of one destination type, which the operator edits."""

    type = models.CharField(primary_key=True, choices=DestinationType)
    fixed_fee_cents = models.PositiveIntegerField(default=0)
    fee_basis_points = models.PositiveIntegerField(
        default=0, help_text="Hundredths of a percent of the source amount."
    )
    business_days = models.PositiveSmallIntegerField()
    currencies = ArrayField(models.CharField(max_length=4))

    def __str__(self) -> str:
        return self.get_type_display()


class Destination(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="destinations")
    type = models.CharField(choices=DestinationType)
    label = models.CharField(max_length=60)
    currency = models.CharField(max_length=4)
    details = EncryptedJSONField()
    verified = models.BooleanField(
        default=True, help_text="The details are valid and no payout to them has been refused."
    )
    version = models.PositiveIntegerField(
        default=1, help_text="Incremented by each edit, which invalidates earlier quotes."
    )

    def __str__(self) -> str:
        return self.label

    @property
    def summary(self) -> str:
        return summarize_details(self.details)


class PayoutBatch(BaseModel):
    """Payouts from the operator queue that were exported together."""

    reference = models.CharField(unique=True)
    destination_type = models.CharField(choices=DestinationType)
    downloaded_at = models.DateTimeField(null=True)

    class Meta:
        verbose_name_plural = "payout batches"

    def __str__(self) -> str:
        return self.reference


class Withdrawal(BaseModel):
    """An accepted quote and its payout. `id` is the ID of the quote, so a quote works once."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="withdrawals")
    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, related_name="withdrawal"
    )
    reference = models.CharField(unique=True)
    destination = models.ForeignKey(
        Destination, null=True, on_delete=models.SET_NULL, related_name="withdrawals"
    )
    destination_type = models.CharField(choices=DestinationType)
    destination_details = EncryptedJSONField(
        null=True, help_text="A copy made at confirmation. Null after the worker's data is erased."
    )
    source_cents = models.BigIntegerField()
    fee_cents = models.BigIntegerField()
    rate = models.DecimalField(max_digits=20, decimal_places=10)
    target_currency = models.CharField(max_length=4)
    target_amount_minor = models.BigIntegerField()
    quote_expires_at = models.DateTimeField()

    state = models.CharField(choices=PayoutState, default=PayoutState.QUEUED)
    provider = models.CharField(choices=Provider)
    reroute_reason = models.CharField(
        blank=True, help_text="Why the configured provider left this payout to the operator."
    )
    batch = models.ForeignKey(
        PayoutBatch, null=True, on_delete=models.PROTECT, related_name="withdrawals"
    )
    provider_payout_id = models.CharField(blank=True)
    provider_status = models.CharField(blank=True, help_text="The last one, in its own words.")
    provider_confirmation = models.CharField(
        max_length=200, blank=True, help_text="The evidence on which the operator settled it."
    )
    attempt_count = models.PositiveIntegerField(default=0, help_text="Submissions started.")
    first_attempt_at = models.DateTimeField(null=True)
    next_call_at = models.DateTimeField(
        null=True, help_text="When to submit to or poll the provider next. Null means never."
    )
    review_reason = models.CharField(blank=True, help_text="If set, the operator must act.")
    overdue_notified_at = models.DateTimeField(null=True)

    payout_reference = models.CharField(
        max_length=200, blank=True, help_text="The payout service's reference or transaction hash."
    )
    failure_code = models.CharField(choices=FailureCode, blank=True)
    returned_cents = models.BigIntegerField(null=True)

    class Meta:
        verbose_name = "payout"
        indexes = [
            models.Index(fields=["-created_at", "-id"], name="withdrawal_history"),
            models.Index(
                fields=["state", "provider"],
                condition=Q(state__in=OPEN_STATES),
                name="withdrawal_open",
            ),
            models.Index(
                fields=["state", "next_call_at"],
                condition=Q(next_call_at__isnull=False),
                name="withdrawal_next_call",
            ),
            models.Index(
                fields=["review_reason"], condition=~Q(review_reason=""), name="withdrawal_review"
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(
                    fee_cents__gte=0, fee_cents__lt=F("source_cents"), target_amount_minor__gt=0
                ),
                name="withdrawal_amounts_valid",
            ),
            models.CheckConstraint(
                condition=Q(returned_cents__gt=0, returned_cents__lte=F("source_cents")),
                name="withdrawal_return_within_source",
            ),
            models.CheckConstraint(
                condition=Q(provider=Provider.OPERATOR, provider_payout_id="")
                | (~Q(provider=Provider.OPERATOR) & Q(batch=None)),
                name="withdrawal_has_one_payer",
            ),
        ]

    def __str__(self) -> str:
        return self.reference

    @property
    def target_amount(self) -> Decimal:
        return to_payout_decimal(
            self.target_amount_minor,
            destination_type=self.destination_type,
            currency=self.target_currency,
        )

    @property
    def destination_summary(self) -> str:
        return summarize_details(self.destination_details) if self.destination_details else ""

    @property
    def expected_on(self) -> date:
        return cast(date, self.transaction.expected_on)

    @property
    def is_overdue(self) -> bool:
        return self.state in OPEN_STATES and self.expected_on < self.user.get_today()
