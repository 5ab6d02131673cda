from django.db import models
from django.db.models import F, Q

from fernpay.core.encryption import EncryptedJSONField
from fernpay.core.models import BaseModel
from fernpay.ledger.models import Transaction
from fernpay.users.models import User

MAX_PIN_FAILURE_COUNT = 3


class CardKey(models.Model):
    """The one row that holds the HMAC key of number hashes, security codes and PIN hashes.

    ENCRYPTION_KEYS only wrap this key, so rotating them changes none of the derived values.
    """

    secret = EncryptedJSONField()

    def __str__(self) -> str:
        return "Card key"


class CardKind(models.TextChoices):
    VIRTUAL = "virtual"
    PHYSICAL = "physical"


class CardState(models.TextChoices):
    ORDERED = "ordered"
    SHIPPED = "shipped"
    INACTIVE = "inactive", "Delivered"
    ACTIVE = "active"
    FROZEN = "frozen"
    CANCELLED = "cancelled"


class Card(BaseModel):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="cards")
    kind = models.CharField(choices=CardKind)
    state = models.CharField(choices=CardState)
    number = EncryptedJSONField(null=True, help_text="Empty after the worker's data is erased.")
    number_hash = models.CharField(max_length=64, unique=True, null=True, blank=True)
    last4 = models.CharField(max_length=4)
    expires_on = models.DateField(help_text="Last day on which the card works.")
    is_expiry_announced = models.BooleanField(default=False)
    limit_monthly_cents = models.PositiveBigIntegerField(null=True)
    pin_hash = models.CharField(max_length=64, blank=True)
    pin_failure_count = models.PositiveSmallIntegerField(default=0)
    activation_failure_count = models.PositiveSmallIntegerField(default=0)
    activation_locked_until = models.DateTimeField(null=True)
    delivery_address = EncryptedJSONField(null=True)
    tracking_number = models.CharField(max_length=100, blank=True)
    shipped_at = models.DateTimeField(null=True)
    delivered_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "kind"],
                condition=~Q(state=CardState.CANCELLED),
                name="card_one_live_per_kind",
            ),
        ]
        indexes = [
            models.Index(
                fields=["expires_on"], condition=~Q(state=CardState.CANCELLED), name="card_expiry"
            ),
            models.Index(
                fields=["state", "created_at"],
                condition=Q(kind=CardKind.PHYSICAL),
                name="card_order_queue",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_kind_display()} card"

    @property
    def expiry(self) -> str:
        return f"{self.expires_on:%m/%y}"

    @property
    def is_activated(self) -> bool:
        return self.state in (CardState.ACTIVE, CardState.FROZEN)

    @property
    def is_expired(self) -> bool:
        return self.expires_on < self.user.get_today()

    @property
    def is_pin_blocked(self) -> bool:
        return self.pin_failure_count >= MAX_PIN_FAILURE_COUNT


class DeclineCode(models.TextChoices):
    """The label is the reason that the worker reads."""

    UNKNOWN_CARD = "unknown_card", "No card has this number"
    FROZEN = "frozen", "The card was frozen"
    NOT_ACTIVE = "not_active", "The card wasn’t active"
    EXPIRED = "expired", "The card had expired"
    ACCOUNT_SUSPENDED = "account_suspended", "Your account was paused"
    WRONG_CODE = "wrong_code", "Wrong expiry date or security code"
    ONLINE_ONLY = "online_only", "A virtual card works only online"
    WRONG_PIN = "wrong_pin", "Wrong PIN"
    PIN_BLOCKED = "pin_blocked", "The PIN was blocked"
    RATE_UNAVAILABLE = "rate_unavailable", "We had no current exchange rate"
    LIMIT_EXCEEDED = "limit_exceeded", "Over your monthly limit"
    INSUFFICIENT_FUNDS = "insufficient_funds", "Not enough money in your balance"


class SpendState(models.TextChoices):
    DECLINED = "declined"
    AUTHORIZED = "authorized"
    RELEASED = "released"
    CAPTURED = "captured"


class CardSpend(BaseModel):
    """One authorization and its outcome. Each `*_minor` amount is in `currency`."""

    card = models.ForeignKey(Card, on_delete=models.PROTECT, related_name="spends", db_index=False)
    transaction = models.OneToOneField(
        Transaction, on_delete=models.PROTECT, related_name="card_spend"
    )
    authorization_id = models.CharField(max_length=100)
    state = models.CharField(choices=SpendState)
    decline_code = models.CharField(choices=DeclineCode, blank=True)
    currency = models.CharField(max_length=3)
    rate = models.DecimalField(
        max_digits=24,
        decimal_places=12,
        null=True,
        help_text="Units of `currency` per USD. The capture and the refunds use it too.",
    )
    authorized_minor = models.PositiveBigIntegerField()
    captured_minor = models.PositiveBigIntegerField(default=0)
    refunded_minor = models.PositiveBigIntegerField(default=0)
    net_cents = models.PositiveBigIntegerField(
        help_text="Reserved or debited from the wallet, less refunds. Counts against the limit."
    )
    loss_cents = models.PositiveBigIntegerField(
        default=0, help_text="Paid by the losses account, less refunds."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["authorization_id"], name="card_spend_id_unique"),
            models.CheckConstraint(
                condition=Q(refunded_minor__lte=F("captured_minor")),
                name="card_spend_refund_within_capture",
            ),
        ]
        indexes = [
            models.Index(fields=["card", "created_at"], name="card_spend_month"),
            models.Index(
                fields=["created_at"],
                condition=Q(state=SpendState.AUTHORIZED),
                name="card_spend_open_holds",
            ),
        ]

    def __str__(self) -> str:
        return self.authorization_id


class CardRefund(BaseModel):
    spend = models.ForeignKey(CardSpend, on_delete=models.PROTECT, related_name="refunds")
    refund_id = models.CharField(max_length=100)
    amount_minor = models.PositiveBigIntegerField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["refund_id"], name="card_refund_id_unique")]

    def __str__(self) -> str:
        return self.refund_id
