from django.db import models


class FxRate(models.Model):
    currency = models.CharField(primary_key=True, max_length=3)
    rate = models.DecimalField(max_digits=20, decimal_places=10, help_text="Units per US dollar.")
    fetched_at = models.DateTimeField()

    class Meta:
        verbose_name = "exchange rate"
        constraints = [models.CheckConstraint(condition=models.Q(rate__gt=0), name="rate_positive")]

    def __str__(self) -> str:
        return self.currency
