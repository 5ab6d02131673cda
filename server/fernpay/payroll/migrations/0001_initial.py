import uuid

import django.contrib.postgres.constraints
import django.contrib.postgres.fields
import django.contrib.postgres.fields.ranges
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("contracts", "0001_initial"),
        ("expenses", "0001_initial"),
        ("ledger", "0001_initial"),
        ("timeoff", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="OneOffPayment",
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
                    "kind",
                    models.CharField(
                        choices=[("milestone", "Milestone"), ("adjustment", "Adjustment")]
                    ),
                ),
                ("description", models.CharField(max_length=200)),
                (
                    "amount_minor",
                    models.BigIntegerField(help_text="In the contract's pay currency."),
                ),
                (
                    "contract",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="one_off_payments",
                        to="contracts.contract",
                    ),
                ),
            ],
            options={
                "ordering": ["created_at"],
            },
        ),
        migrations.CreateModel(
            name="PayrollRun",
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
                    "kind",
                    models.CharField(
                        choices=[
                            ("monthly", "Monthly"),
                            ("biweekly", "Biweekly"),
                            ("weekly", "Weekly"),
                            ("off_cycle", "Off-cycle"),
                        ]
                    ),
                ),
                (
                    "start_date",
                    models.DateField(help_text="All three dates of an off-cycle run are the same."),
                ),
                ("end_date", models.DateField()),
                ("payday", models.DateField()),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("calculating", "Calculating"),
                            ("ready", "Ready to confirm"),
                            ("paying", "Paying"),
                            ("paid", "Paid"),
                            ("failed", "Needs attention"),
                        ],
                        default="calculating",
                    ),
                ),
                (
                    "failure_reason",
                    models.TextField(blank=True, help_text="Why the last attempt was refused."),
                ),
                (
                    "fingerprint",
                    models.CharField(blank=True, help_text="SHA-256 of the previewed payslips."),
                ),
                ("payslip_count", models.PositiveIntegerField(default=0)),
                ("total_cents", models.PositiveBigIntegerField(default=0)),
                ("confirmed_at", models.DateTimeField(null=True)),
                (
                    "employer",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="payroll_runs",
                        to="contracts.employer",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Payslip",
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
                    "start_date",
                    models.DateField(
                        help_text="First paid day. Empty without a salary.", null=True
                    ),
                ),
                ("end_date", models.DateField(null=True)),
                ("net_cents", models.BigIntegerField(help_text="The sum of its lines.")),
                (
                    "contract",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="payslips",
                        to="contracts.contract",
                    ),
                ),
                (
                    "run",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="payslips",
                        to="payroll.payrollrun",
                    ),
                ),
                (
                    "transaction",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="payslip",
                        to="ledger.transaction",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="PayslipLine",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("salary", "Salary"),
                            ("allowance", "Allowance"),
                            ("one_off_allowance", "One-off allowance"),
                            ("milestone", "Milestone"),
                            ("adjustment", "Adjustment"),
                            ("unpaid_leave", "Unpaid leave"),
                            ("revoked_leave", "Unpaid leave revoked"),
                            ("expense", "Expense"),
                            ("carried_forward", "Carried forward"),
                        ]
                    ),
                ),
                ("description", models.CharField()),
                ("detail", models.CharField(blank=True)),
                ("amount_minor", models.BigIntegerField(help_text="Negative for a deduction.")),
                ("currency", models.CharField(max_length=3)),
                (
                    "rate",
                    models.DecimalField(
                        decimal_places=10, help_text="Units per US dollar.", max_digits=20
                    ),
                ),
                ("usd_cents", models.BigIntegerField()),
                (
                    "leave_end_date",
                    models.DateField(help_text="Last day of `leave` in this line.", null=True),
                ),
                (
                    "carried_payslip",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="carrying_lines",
                        to="payroll.payslip",
                    ),
                ),
                (
                    "expense",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="expenses.expense",
                    ),
                ),
                (
                    "leave",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="timeoff.timeoffrequest",
                    ),
                ),
                (
                    "one_off_allowance",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="contracts.allowance",
                    ),
                ),
                (
                    "one_off_payment",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="payroll.oneoffpayment",
                    ),
                ),
                (
                    "payslip",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="lines",
                        to="payroll.payslip",
                    ),
                ),
            ],
            options={
                "ordering": ["id"],
                "default_related_name": "payslip_lines",
            },
        ),
        migrations.CreateModel(
            name="RunEntry",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("net_cents", models.BigIntegerField()),
                ("previous_net_cents", models.BigIntegerField(null=True)),
                ("lines", models.JSONField(help_text="A list of EntryLine dictionaries.")),
                (
                    "changes",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(),
                        help_text="Differences from the previous period.",
                        size=None,
                    ),
                ),
                (
                    "contract",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="run_entries",
                        to="contracts.contract",
                    ),
                ),
                (
                    "run",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="entries",
                        to="payroll.payrollrun",
                    ),
                ),
            ],
        ),
        migrations.AddConstraint(
            model_name="oneoffpayment",
            constraint=models.CheckConstraint(
                condition=models.Q(("amount_minor", 0), _negated=True),
                name="one_off_amount_not_zero",
            ),
        ),
        migrations.AddConstraint(
            model_name="payrollrun",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "paid"), _negated=True),
                fields=("employer", "kind", "start_date"),
                name="run_one_open_per_period",
            ),
        ),
        migrations.AddConstraint(
            model_name="payrollrun",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "paying")),
                fields=("employer",),
                name="run_one_paying",
            ),
        ),
        migrations.AddIndex(
            model_name="payslip",
            index=models.Index(
                condition=models.Q(("net_cents__lt", 0)),
                fields=["contract"],
                name="payslip_negative",
            ),
        ),
        migrations.AddConstraint(
            model_name="payslip",
            constraint=django.contrib.postgres.constraints.ExclusionConstraint(
                condition=models.Q(("start_date__isnull", False)),
                expressions=[
                    ("contract", "="),
                    (
                        models.Func(
                            "start_date",
                            "end_date",
                            django.contrib.postgres.fields.ranges.RangeBoundary(
                                inclusive_upper=True
                            ),
                            function="daterange",
                            output_field=django.contrib.postgres.fields.ranges.DateRangeField(),
                        ),
                        "&&",
                    ),
                ],
                name="payslip_no_overlap",
            ),
        ),
        migrations.AddConstraint(
            model_name="payslip",
            constraint=models.CheckConstraint(
                condition=models.Q(("end_date__gte", models.F("start_date"))),
                name="payslip_dates_ordered",
            ),
        ),
        migrations.AddConstraint(
            model_name="payslip",
            constraint=models.CheckConstraint(
                condition=models.Q(("net_cents__gt", 0), ("transaction", None), _connector="OR"),
                name="payslip_credit_positive",
            ),
        ),
        migrations.AddConstraint(
            model_name="payslipline",
            constraint=models.UniqueConstraint(
                condition=models.Q(("one_off_allowance__isnull", False)),
                fields=("one_off_allowance",),
                name="line_one_off_allowance_once",
            ),
        ),
        migrations.AddConstraint(
            model_name="payslipline",
            constraint=models.UniqueConstraint(
                condition=models.Q(("one_off_payment__isnull", False)),
                fields=("one_off_payment",),
                name="line_one_off_payment_once",
            ),
        ),
        migrations.AddConstraint(
            model_name="payslipline",
            constraint=models.UniqueConstraint(
                condition=models.Q(("expense__isnull", False)),
                fields=("expense",),
                name="line_expense_once",
            ),
        ),
        migrations.AddConstraint(
            model_name="payslipline",
            constraint=models.UniqueConstraint(
                condition=models.Q(("leave__isnull", False)),
                fields=("leave", "leave_end_date", "kind"),
                name="line_leave_once",
            ),
        ),
        migrations.AddConstraint(
            model_name="payslipline",
            constraint=models.UniqueConstraint(
                condition=models.Q(("carried_payslip__isnull", False)),
                fields=("carried_payslip",),
                name="line_carried_payslip_once",
            ),
        ),
        migrations.AddConstraint(
            model_name="runentry",
            constraint=models.UniqueConstraint(fields=("run", "contract"), name="entry_unique"),
        ),
    ]
