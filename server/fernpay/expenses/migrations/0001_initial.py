import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("contracts", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Expense",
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
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("draft", "Draft"),
                            ("submitted", "Submitted"),
                            ("approved", "Approved"),
                            ("rejected", "Rejected"),
                            ("reimbursed", "Reimbursed"),
                        ]
                    ),
                ),
                ("merchant", models.CharField(max_length=200)),
                ("date", models.DateField()),
                ("amount_minor", models.BigIntegerField()),
                ("currency", models.CharField(max_length=3)),
                (
                    "rate",
                    models.DecimalField(
                        decimal_places=10,
                        help_text="Units of `currency` per US dollar.",
                        max_digits=20,
                        null=True,
                    ),
                ),
                (
                    "usd_cents",
                    models.BigIntegerField(help_text="Empty until there is a rate.", null=True),
                ),
                (
                    "category",
                    models.CharField(
                        choices=[
                            ("travel", "Travel"),
                            ("meals", "Meals"),
                            ("equipment", "Equipment"),
                            ("software", "Software"),
                            ("other", "Other"),
                        ]
                    ),
                ),
                ("note", models.CharField(blank=True, max_length=1000)),
                ("receipt", models.FileField(blank=True, db_index=True, upload_to="")),
                ("ocr_confidence", models.FloatField(null=True)),
                ("submitted_at", models.DateTimeField(help_text="Time of the latest submission.")),
                ("reviewer_note", models.CharField(blank=True, max_length=1000)),
                ("reviewed_at", models.DateTimeField(null=True)),
                ("reimbursed_at", models.DateTimeField(null=True)),
                (
                    "contract",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="expenses",
                        to="contracts.contract",
                    ),
                ),
                (
                    "reviewer",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["contract", "-created_at", "-id"], name="expense_newest_first"
                    ),
                    models.Index(fields=["contract", "date"], name="expense_duplicates"),
                    models.Index(fields=["status", "submitted_at"], name="expense_review_queue"),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("amount_minor__gt", 0)), name="expense_amount_positive"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("usd_cents__isnull", False),
                            models.Q(("status__in", ["approved", "reimbursed"]), _negated=True),
                            _connector="OR",
                        ),
                        name="expense_approved_has_usd_cents",
                    ),
                ],
            },
        ),
    ]
