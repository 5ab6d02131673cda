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
                (
                    "email_due_at",
                    models.DateTimeField(
                        db_index=True,
                        default=django.utils.timezone.now,
                        help_text="Next attempt. Null when finished.",
                        null=True,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="PushTicket",
            fields=[
                (
                    "id",
                    models.CharField(
                        help_text="Assigned by Expo.", primary_key=True, serialize=False
                    ),
                ),
                ("push_token_id", models.UUIDField()),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
            ],
        ),
        migrations.CreateModel(
            name="LiveConnection",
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
                ("channel_name", models.CharField(unique=True)),
                (
                    "change_count",
                    models.IntegerField(default=0, help_text="Changes published, received or not."),
                ),
                (
                    "session",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="users.devicesession",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="PushToken",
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
                ("token", models.CharField(max_length=200, unique=True)),
                (
                    "session",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="push_token",
                        to="users.devicesession",
                    ),
                ),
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
                                ("notifications", "Notifications"),
                            ]
                        ),
                        default=list,
                        help_text="What the app must refetch.",
                        size=None,
                    ),
                ),
                ("read_at", models.DateTimeField(null=True)),
                (
                    "push_due_at",
                    models.DateTimeField(help_text="Next attempt. Null when finished.", null=True),
                ),
                (
                    "email_due_at",
                    models.DateTimeField(help_text="Next attempt. Null when finished.", null=True),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="notifications",
                        to="users.user",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["user", "-created_at", "-id"], name="notification_list"),
                    models.Index(
                        condition=models.Q(("read_at", None)),
                        fields=["user"],
                        name="notification_unread",
                    ),
                    models.Index(
                        condition=models.Q(("push_due_at__isnull", False)),
                        fields=["push_due_at"],
                        name="notification_push_due",
                    ),
                    models.Index(
                        condition=models.Q(("email_due_at__isnull", False)),
                        fields=["email_due_at"],
                        name="notification_email_due",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="NotificationPreference",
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
                ("is_push_enabled", models.BooleanField()),
                ("is_email_enabled", models.BooleanField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="notification_preferences",
                        to="users.user",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("user", "category"), name="preference_unique"),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("is_email_enabled", True),
                            models.Q(("category", "security"), _negated=True),
                            _connector="OR",
                        ),
                        name="security_email_enabled",
                    ),
                ],
            },
        ),
    ]
