from decimal import Decimal

from django.db import models

from fernpay.core.models import BaseModel

RATE_DECIMAL_PLACES = 10
MAX_RATE = Decimal(10**9)


class FxRate(models.Model):
    currency = models.CharField(primary_key=True, max_length=3)
    rate = models.DecimalField(
        max_digits=20, decimal_places=RATE_DECIMAL_PLACES, help_text="Units per US dollar."
    )
    fetched_at = models.DateTimeField()
    is_expiry_reported = models.BooleanField(
        default=False, help_text="The operator was told that this rate is about to go stale."
    )

    class Meta:
        verbose_name = "exchange rate"
        constraints = [models.CheckConstraint(condition=models.Q(rate__gt=0), name="rate_positive")]

    def __str__(self) -> str:
        return self.currency


class RateSource(models.TextChoices):
    WISE = "wise"
    FILE = "file", "Imported file"


class HeldRate(BaseModel):
    """The latest implausible rate of a currency. It is not used until the operator confirms it."""

    currency = models.CharField(max_length=3, unique=True)
    rate = models.DecimalField(max_digits=20, decimal_places=RATE_DECIMAL_PLACES)
    previous_rate = models.DecimalField(
        max_digits=20, decimal_places=RATE_DECIMAL_PLACES, null=True
    )
    source = models.CharField(choices=RateSource)
    fetched_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Held {self.currency} rate"
