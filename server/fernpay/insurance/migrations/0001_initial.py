import uuid

import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("ledger", "0001_initial"),
        ("users", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="InsurancePlan",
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
                ("name", models.CharField(max_length=60)),
                ("tier", models.CharField(max_length=30)),
                ("premium_cents", models.PositiveBigIntegerField()),
                ("dependent_premium_cents", models.PositiveBigIntegerField()),
                ("coverage", models.TextField(help_text="One benefit per line.")),
                (
                    "is_on_sale",
                    models.BooleanField(
                        default=True, help_text="Existing policies renew either way."
                    ),
                ),
            ],
            options={
                "ordering": ["premium_cents", "name"],
                "constraints": [
                    models.UniqueConstraint(
                        django.db.models.functions.text.Lower("name"), name="plan_name_unique"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("premium_cents__gt", 0)), name="plan_premium_positive"
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="Policy",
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
                            ("active", "Active"),
                            ("cancelled", "Cancelled"),
                            ("lapsed", "Lapsed"),
                        ],
                        default="active",
                    ),
                ),
                (
                    "is_open",
                    models.BooleanField(
                        default=True,
                        help_text="A cancelled policy stays open until it is settled on `renews_on`.",
                    ),
                ),
                ("start_date", models.DateField()),
                (
                    "end_date",
                    models.DateField(help_text="Last day of cover, unless active.", null=True),
                ),
                (
                    "renews_on",
                    models.DateField(help_text="First day that is not paid for. Always a 1st."),
                ),
                (
                    "refund_due_cents",
                    models.PositiveBigIntegerField(
                        help_text="The price of the days before `start_date`, until it is refunded."
                    ),
                ),
                (
                    "first_failed_on",
                    models.DateField(help_text="First failure of the due renewal.", null=True),
                ),
                ("last_failed_on", models.DateField(null=True)),
                (
                    "plan",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="policies",
                        to="insurance.insuranceplan",
                    ),
                ),
                (
                    "purchase",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="ledger.transaction",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="policies",
                        to="users.user",
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "policies",
            },
        ),
        migrations.CreateModel(
            name="Dependent",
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
                ("name", models.CharField(max_length=200)),
                (
                    "relation",
                    models.CharField(
                        choices=[
                            ("spouse", "Spouse"),
                            ("child", "Child"),
                            ("parent", "Parent"),
                            ("other", "Other"),
                        ]
                    ),
                ),
                ("birth_date", models.DateField()),
                ("start_date", models.DateField()),
                (
                    "end_date",
                    models.DateField(help_text="Last day of cover, once removed.", null=True),
                ),
                (
                    "policy",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="dependents",
                        to="insurance.policy",
                    ),
                ),
            ],
            options={
                "ordering": ["created_at"],
            },
        ),
        migrations.AddIndex(
            model_name="policy",
            index=models.Index(
                condition=models.Q(("is_open", True)), fields=["renews_on"], name="policy_renewals"
            ),
        ),
        migrations.AddConstraint(
            model_name="policy",
            constraint=models.UniqueConstraint(
                condition=models.Q(("is_open", True)),
                fields=("user",),
                name="one_open_policy_per_user",
            ),
        ),
        migrations.AddConstraint(
            model_name="policy",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("end_date", None), ("is_open", True), ("status", "active")),
                    models.Q(
                        models.Q(("status", "active"), _negated=True), ("end_date__isnull", False)
                    ),
                    _connector="OR",
                ),
                name="policy_has_end_date_unless_active",
            ),
        ),
    ]
