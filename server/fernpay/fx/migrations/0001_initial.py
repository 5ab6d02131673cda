import uuid

import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="HeldRate",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("currency", models.CharField(max_length=3, unique=True)),
                ("rate", models.DecimalField(decimal_places=10, max_digits=20)),
                ("previous_rate", models.DecimalField(decimal_places=10, max_digits=20, null=True)),
                ("source", models.CharField(choices=[("wise", "Wise"), ("file", "Imported file")])),
                ("fetched_at", models.DateTimeField()),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="FxRate",
            fields=[
                ("currency", models.CharField(max_length=3, primary_key=True, serialize=False)),
                (
                    "rate",
                    models.DecimalField(
                        decimal_places=10, help_text="Units per US dollar.", max_digits=20
                    ),
                ),
                ("fetched_at", models.DateTimeField()),
                (
                    "is_expiry_reported",
                    models.BooleanField(
                        default=False,
                        help_text="The operator was told that this rate is about to go stale.",
                    ),
                ),
            ],
            options={
                "verbose_name": "exchange rate",
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("rate__gt", 0)), name="rate_positive"
                    )
                ],
            },
        ),
    ]
