import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("ledger", "0001_initial"),
        ("users", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Contract",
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
                ("email", models.EmailField(db_index=True, max_length=254)),
                ("full_name", models.CharField(max_length=200)),
                ("role", models.CharField(max_length=200)),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("ongoing", "Ongoing"),
                            ("fixed", "Fixed term"),
                            ("milestone", "Milestone"),
                        ]
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("pending_signature", "Awaiting signature"),
                            ("active", "Active"),
                            ("ended", "Ended"),
                            ("terminated", "Terminated"),
                        ]
                    ),
                ),
                ("start_date", models.DateField()),
                ("end_date", models.DateField(null=True)),
                (
                    "base_salary_minor",
                    models.BigIntegerField(help_text="Per pay period, until a salary change."),
                ),
                ("pay_currency", models.CharField(max_length=3)),
                (
                    "pay_frequency",
                    models.CharField(
                        choices=[
                            ("monthly", "Monthly"),
                            ("biweekly", "Biweekly"),
                            ("weekly", "Weekly"),
                        ]
                    ),
                ),
                ("annual_leave_days", models.DecimalField(decimal_places=1, max_digits=4)),
                (
                    "signed_at",
                    models.DateTimeField(
                        help_text="A contract without it is never paid.", null=True
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        help_text="Empty until a worker proves that `email` is theirs.",
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="contracts",
                        to="users.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Allowance",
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
                ("name", models.CharField(max_length=100)),
                (
                    "amount_minor",
                    models.PositiveBigIntegerField(help_text="In the contract's pay currency."),
                ),
                (
                    "frequency",
                    models.CharField(choices=[("monthly", "Monthly"), ("one_off", "One-off")]),
                ),
                (
                    "contract",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="allowances",
                        to="contracts.contract",
                    ),
                ),
            ],
            options={
                "ordering": ["created_at"],
            },
        ),
        migrations.CreateModel(
            name="Employer",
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
                ("name", models.CharField(max_length=200, unique=True)),
                (
                    "pay_anchor_date",
                    models.DateField(help_text="First day of any weekly or biweekly pay period."),
                ),
                (
                    "funding_account",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="ledger.ledgeraccount",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddField(
            model_name="contract",
            name="employer",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="contracts",
                to="contracts.employer",
            ),
        ),
        migrations.CreateModel(
            name="EmployerMembership",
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
                    "employer",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="memberships",
                        to="contracts.employer",
                    ),
                ),
                (
                    "staff_user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="membership",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "verbose_name": "admin",
            },
        ),
        migrations.CreateModel(
            name="SalaryChange",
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
                ("effective_date", models.DateField(help_text="First day of a pay period.")),
                ("base_salary_minor", models.PositiveBigIntegerField()),
                (
                    "contract",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="salary_changes",
                        to="contracts.contract",
                    ),
                ),
            ],
            options={
                "ordering": ["effective_date"],
            },
        ),
        migrations.CreateModel(
            name="Deposit",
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
                    "reference",
                    models.CharField(
                        help_text="The bank's reference of the payment.", max_length=100
                    ),
                ),
                (
                    "transfer",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="ledger.transfer",
                    ),
                ),
                (
                    "employer",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="deposits",
                        to="contracts.employer",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("employer", "reference"), name="deposit_reference_unique"
                    )
                ],
            },
        ),
        migrations.AddConstraint(
            model_name="contract",
            constraint=models.CheckConstraint(
                condition=models.Q(("end_date__gte", models.F("start_date"))),
                name="contract_dates_ordered",
            ),
        ),
        migrations.AddConstraint(
            model_name="contract",
            constraint=models.CheckConstraint(
                condition=models.Q(("base_salary_minor__gte", 0)),
                name="contract_salary_not_negative",
            ),
        ),
        migrations.AddConstraint(
            model_name="salarychange",
            constraint=models.UniqueConstraint(
                fields=("contract", "effective_date"), name="salary_change_date_unique"
            ),
        ),
    ]
