import uuid

import django.db.models.deletion
import django.utils.timezone
import pgtrigger.compiler
import pgtrigger.migrations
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
                (
                    "end_date",
                    models.DateField(
                        help_text="Before `start_date` if the contract was terminated before it began.",
                        null=True,
                    ),
                ),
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
                    "signed_name",
                    models.CharField(
                        blank=True,
                        help_text="As the worker typed it. Empty if signed elsewhere.",
                        max_length=200,
                    ),
                ),
                ("declined_at", models.DateTimeField(null=True)),
                (
                    "termination_note",
                    models.CharField(
                        blank=True,
                        help_text="The worker's if declined, otherwise the employer's.",
                        max_length=500,
                    ),
                ),
                (
                    "revision",
                    models.PositiveIntegerField(
                        default=1,
                        help_text="Identifies the terms and document that the worker reads and signs.",
                    ),
                ),
                (
                    "document",
                    models.FileField(
                        blank=True,
                        help_text="Empty until uploaded or first rendered.",
                        upload_to="",
                    ),
                ),
                ("document_sha256", models.CharField(blank=True, max_length=64)),
                ("is_document_uploaded", models.BooleanField(default=False)),
                ("is_invitation_pending", models.BooleanField(default=False)),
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
                (
                    "employer",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="contracts",
                        to="contracts.employer",
                    ),
                ),
            ],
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
                    "start_date",
                    models.DateField(help_text="First day on which a monthly allowance accrues."),
                ),
                ("end_date", models.DateField(help_text="Last such day.", null=True)),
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
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("end_date__gte", models.F("start_date"))),
                        name="allowance_dates_ordered",
                    )
                ],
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
        migrations.AddIndex(
            model_name="contract",
            index=models.Index(
                condition=models.Q(("is_invitation_pending", True)),
                fields=["created_at"],
                name="contract_invitation_queue",
            ),
        ),
        migrations.AddConstraint(
            model_name="contract",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("end_date__gte", models.F("start_date")),
                    ("status", "terminated"),
                    _connector="OR",
                ),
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
        pgtrigger.migrations.AddTrigger(
            model_name="contract",
            trigger=pgtrigger.compiler.Trigger(
                name="signed_document_immutable",
                sql=pgtrigger.compiler.UpsertTriggerSql(
                    condition='WHEN (NOT (OLD."signed_name" = \'\') AND (OLD."document" IS DISTINCT FROM (NEW."document") OR OLD."document_sha256" IS DISTINCT FROM (NEW."document_sha256")))',
                    func="RAISE EXCEPTION 'pgtrigger: Cannot update rows from % table', TG_TABLE_NAME;",
                    hash="a5fa95df7c34c93f2db4a5fa55f34fe91139fa8d",
                    operation="UPDATE",
                    pgid="pgtrigger_signed_document_immutable_4b942",
                    table="contracts_contract",
                    when="BEFORE",
                ),
            ),
        ),
        migrations.AddConstraint(
            model_name="salarychange",
            constraint=models.UniqueConstraint(
                fields=("contract", "effective_date"), name="salary_change_date_unique"
            ),
        ),
    ]
