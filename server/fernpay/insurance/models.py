from datetime import date, timedelta

from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower

from fernpay.core.dates import ONE_DAY
from fernpay.core.models import BaseModel
from fernpay.ledger.models import Transaction
from fernpay.users.models import User

GRACE_PERIOD = timedelta(days=7)


class InsurancePlan(BaseModel):
    name = models.CharField(max_length=60)
    tier = models.CharField(max_length=30)
    premium_cents = models.PositiveBigIntegerField()
    dependent_premium_cents = models.PositiveBigIntegerField()
    coverage = models.TextField(help_text="One benefit per line.")
    is_on_sale = models.BooleanField(default=True, help_text="Existing policies renew either way.")

    class Meta:
        ordering = ["premium_cents", "name"]
        constraints = [
            models.UniqueConstraint(Lower("name"), name="plan_name_unique"),
            models.CheckConstraint(condition=Q(premium_cents__gt=0), name="plan_premium_positive"),
        ]

    def __str__(self) -> str:
        return self.name


class PolicyStatus(models.TextChoices):
    ACTIVE = "active"
    CANCELLED = "cancelled"
    LAPSED = "lapsed"


class Policy(BaseModel):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="policies")
    plan = models.ForeignKey(InsurancePlan, on_delete=models.PROTECT, related_name="policies")
    status = models.CharField(choices=PolicyStatus, default=PolicyStatus.ACTIVE)
    is_open = models.BooleanField(
        default=True, help_text="A cancelled policy stays open until it is settled on `renews_on`."
    )
    start_date = models.DateField()
    end_date = models.DateField(null=True, help_text="Last day of cover, unless active.")
    renews_on = models.DateField(help_text="First day that is not paid for. Always a 1st.")
    purchase = models.OneToOneField(Transaction, on_delete=models.PROTECT, related_name="+")
    refund_due_cents = models.PositiveBigIntegerField(
        help_text="The price of the days before `start_date`, until it is refunded."
    )
    first_failed_on = models.DateField(null=True, help_text="First failure of the due renewal.")
    last_failed_on = models.DateField(null=True)

    class Meta:
        verbose_name_plural = "policies"
        indexes = [
            models.Index(fields=["renews_on"], condition=Q(is_open=True), name="policy_renewals"),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["user"], condition=Q(is_open=True), name="one_open_policy_per_user"
            ),
            models.CheckConstraint(
                condition=Q(status=PolicyStatus.ACTIVE, is_open=True, end_date=None)
                | (~Q(status=PolicyStatus.ACTIVE) & Q(end_date__isnull=False)),
                name="policy_has_end_date_unless_active",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.plan} for {self.user}"

    @property
    def paid_through(self) -> date:
        return self.renews_on - ONE_DAY

    @property
    def lapses_on(self) -> date | None:
        """Return the day of the last attempt at an overdue renewal."""
        if self.status != PolicyStatus.ACTIVE or self.first_failed_on is None:
            return None
        return self.first_failed_on + GRACE_PERIOD


class Relation(models.TextChoices):
    SPOUSE = "spouse"
    CHILD = "child"
    PARENT = "parent"
    OTHER = "other"


class Dependent(BaseModel):
    policy = models.ForeignKey(Policy, on_delete=models.CASCADE, related_name="dependents")
    name = models.CharField(max_length=200)
    relation = models.CharField(choices=Relation)
    birth_date = models.DateField()
    start_date = models.DateField()
    end_date = models.DateField(null=True, help_text="Last day of cover, once removed.")

    class Meta:
        ordering = ["created_at"]

    def __str__(self) -> str:
        return self.name
