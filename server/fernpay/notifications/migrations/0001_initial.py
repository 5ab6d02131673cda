import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("users", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="OperatorAlert",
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
                ("subject", models.TextField()),
                ("body", models.TextField()),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Notification",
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
                    "category",
                    models.CharField(
                        choices=[
                            ("pay", "Pay"),
                            ("withdrawals", "Withdrawals"),
                            ("cards", "Cards"),
                            ("reviews", "Reviews"),
                            ("contracts", "Contracts"),
                            ("insurance", "Insurance"),
                            ("security", "Security"),
                        ]
                    ),
                ),
                ("title", models.TextField()),
                ("body", models.TextField()),
                (
                    "link",
                    models.CharField(
                        blank=True, help_text='Deep link path, such as "transactions/<id>".'
                    ),
                ),
                (
                    "resources",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("session", "Session"),
                                ("wallet", "Wallet"),
                                ("destinations", "Destinations"),
                                ("auto_withdrawal", "Auto Withdrawal"),
                                ("cards", "Cards"),
                                ("expenses", "Expenses"),
                                ("timeoff", "Timeoff"),
                                ("contracts", "Contracts"),
                                ("insurance", "Insurance"),
                                ("payslips", "Payslips"),
                            ]
                        ),
                        default=list,
                        help_text="What the app must refetch.",
                        size=None,
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="notifications",
                        to="users.user",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
