import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("ledger", "0001_initial"),
        ("users", "0001_initial"),
        ("withdrawals", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="AutoWithdrawalRule",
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
                    "mode",
                    models.CharField(
                        choices=[("all", "All"), ("percentage", "Percentage"), ("fixed", "Fixed")]
                    ),
                ),
                ("percentage", models.PositiveSmallIntegerField(null=True)),
                ("fixed_cents", models.PositiveBigIntegerField(null=True)),
                (
                    "destination",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="withdrawals.destination",
                    ),
                ),
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="auto_withdrawal",
                        to="users.user",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            ("mode", "percentage"), ("percentage__isnull", True), _connector="XOR"
                        ),
                        name="auto_withdrawal_percentage_matches_mode",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("mode", "fixed"), ("fixed_cents__isnull", True), _connector="XOR"
                        ),
                        name="auto_withdrawal_fixed_cents_matches_mode",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("percentage__range", (1, 100))),
                        name="auto_withdrawal_percentage_range",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="AutoWithdrawalRun",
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
                    "reason",
                    models.CharField(
                        blank=True,
                        help_text="Why the run was skipped, or sent less than the rule asks for.",
                    ),
                ),
                (
                    "credit",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="auto_withdrawal_run",
                        to="ledger.transaction",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="auto_withdrawal_runs",
                        to="users.user",
                    ),
                ),
                (
                    "withdrawal",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="withdrawals.withdrawal",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["user", "-created_at", "-id"], name="auto_withdrawal_history"
                    )
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            ("withdrawal__isnull", False),
                            models.Q(("reason", ""), _negated=True),
                            _connector="OR",
                        ),
                        name="skipped_auto_withdrawal_has_reason",
                    )
                ],
            },
        ),
    ]
