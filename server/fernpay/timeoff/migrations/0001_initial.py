import uuid

import django.contrib.postgres.constraints
import django.contrib.postgres.fields.ranges
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.contrib.postgres.operations import BtreeGistExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("contracts", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        BtreeGistExtension(),
        migrations.CreateModel(
            name="LeaveContract",
            fields=[],
            options={
                "verbose_name": "leave balance",
                "proxy": True,
                "indexes": [],
                "constraints": [],
            },
            bases=("contracts.contract",),
        ),
        migrations.CreateModel(
            name="LeaveEntitlement",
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
                ("year", models.PositiveSmallIntegerField()),
                ("covers_later_years", models.BooleanField()),
                ("days", models.DecimalField(decimal_places=1, max_digits=4)),
                (
                    "contract",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="leave_entitlements",
                        to="contracts.contract",
                    ),
                ),
            ],
            options={
                "ordering": ["-created_at"],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("days__gte", 0)), name="leave_entitlement_not_negative"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="TimeOffRequest",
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
                    "leave_type",
                    models.CharField(
                        choices=[
                            ("annual", "Annual"),
                            ("sick", "Sick"),
                            ("unpaid", "Unpaid"),
                            ("other", "Other"),
                        ]
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("approved", "Approved"),
                            ("rejected", "Rejected"),
                            ("cancelled", "Cancelled"),
                        ]
                    ),
                ),
                ("start_date", models.DateField()),
                ("end_date", models.DateField()),
                ("half_day", models.BooleanField(default=False)),
                (
                    "days",
                    models.DecimalField(decimal_places=1, help_text="Working days.", max_digits=4),
                ),
                ("note", models.CharField(blank=True, max_length=1000)),
                (
                    "submitted_at",
                    models.DateTimeField(
                        default=django.utils.timezone.now, help_text="Time of the latest edit."
                    ),
                ),
                ("reviewer_note", models.CharField(blank=True, max_length=1000)),
                (
                    "reviewed_at",
                    models.DateTimeField(
                        help_text="A cancelled request has it only if an admin revoked it.",
                        null=True,
                    ),
                ),
                (
                    "contract",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="time_off_requests",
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
                "verbose_name": "time off request",
                "verbose_name_plural": "time off",
                "indexes": [
                    models.Index(
                        fields=["contract", "-start_date", "-id"], name="time_off_latest_first"
                    ),
                    models.Index(fields=["status", "start_date"], name="time_off_review_queue"),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("end_date__gte", models.F("start_date"))),
                        name="time_off_dates_ordered",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("half_day", False),
                            ("end_date", models.F("start_date")),
                            _connector="OR",
                        ),
                        name="time_off_half_day_is_one_date",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("days__gt", 0)), name="time_off_days_positive"
                    ),
                    django.contrib.postgres.constraints.ExclusionConstraint(
                        condition=models.Q(("status__in", ("pending", "approved"))),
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
                        name="time_off_no_overlap",
                    ),
                ],
            },
        ),
    ]
