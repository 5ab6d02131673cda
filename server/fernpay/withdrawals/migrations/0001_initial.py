import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import fernpay.core.encryption


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("ledger", "0001_initial"),
        ("users", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="PayoutBatch",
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
                ("reference", models.CharField(unique=True)),
                (
                    "destination_type",
                    models.CharField(
                        choices=[
                            ("bank", "Bank account"),
                            ("wise", "Wise"),
                            ("paypal", "PayPal"),
                            ("payoneer", "Payoneer"),
                            ("crypto", "Crypto wallet"),
                        ]
                    ),
                ),
                ("downloaded_at", models.DateTimeField(null=True)),
            ],
            options={
                "verbose_name_plural": "payout batches",
            },
        ),
        migrations.CreateModel(
            name="PayoutMethod",
            fields=[
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("bank", "Bank account"),
                            ("wise", "Wise"),
                            ("paypal", "PayPal"),
                            ("payoneer", "Payoneer"),
                            ("crypto", "Crypto wallet"),
                        ],
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("fixed_fee_cents", models.PositiveIntegerField(default=0)),
                (
                    "fee_basis_points",
                    models.PositiveIntegerField(
                        default=0, help_text="Hundredths of a percent of the source amount."
                    ),
                ),
                ("business_days", models.PositiveSmallIntegerField()),
                (
                    "currencies",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=4), size=None
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Destination",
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
                    "type",
                    models.CharField(
                        choices=[
                            ("bank", "Bank account"),
                            ("wise", "Wise"),
                            ("paypal", "PayPal"),
                            ("payoneer", "Payoneer"),
                            ("crypto", "Crypto wallet"),
                        ]
                    ),
                ),
                ("label", models.CharField(max_length=60)),
                ("currency", models.CharField(max_length=4)),
                ("details", fernpay.core.encryption.EncryptedJSONField()),
                (
                    "verified",
                    models.BooleanField(
                        default=True,
                        help_text="The details are valid and no payout to them has been refused.",
                    ),
                ),
                (
                    "version",
                    models.PositiveIntegerField(
                        default=1,
                        help_text="Incremented by each edit, which invalidates earlier quotes.",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="destinations",
                        to="users.user",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Withdrawal",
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
                ("reference", models.CharField(unique=True)),
                (
                    "destination_type",
                    models.CharField(
                        choices=[
                            ("bank", "Bank account"),
                            ("wise", "Wise"),
                            ("paypal", "PayPal"),
                            ("payoneer", "Payoneer"),
                            ("crypto", "Crypto wallet"),
                        ]
                    ),
                ),
                (
                    "destination_details",
                    fernpay.core.encryption.EncryptedJSONField(
                        help_text="A copy made at confirmation. Null after the worker's data is erased.",
                        null=True,
                    ),
                ),
                ("source_cents", models.BigIntegerField()),
                ("fee_cents", models.BigIntegerField()),
                ("rate", models.DecimalField(decimal_places=10, max_digits=20)),
                ("target_currency", models.CharField(max_length=4)),
                ("target_amount_minor", models.BigIntegerField()),
                ("quote_expires_at", models.DateTimeField()),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("queued", "Waiting"),
                            ("exported", "Exported"),
                            ("submitting", "Sending"),
                            ("submitted", "Sent"),
                            ("unconfirmed", "Unconfirmed"),
                            ("paid", "Paid"),
                            ("failed", "Failed"),
                            ("returned", "Returned"),
                        ],
                        default="queued",
                    ),
                ),
                (
                    "provider",
                    models.CharField(
                        choices=[("operator", "Operator"), ("paypal", "PayPal"), ("wise", "Wise")]
                    ),
                ),
                ("provider_payout_id", models.CharField(blank=True)),
                (
                    "provider_status",
                    models.CharField(blank=True, help_text="The last one, in its own words."),
                ),
                (
                    "provider_confirmation",
                    models.CharField(
                        blank=True,
                        help_text="The evidence on which the operator settled it.",
                        max_length=200,
                    ),
                ),
                (
                    "attempt_count",
                    models.PositiveIntegerField(default=0, help_text="Submissions started."),
                ),
                ("first_attempt_at", models.DateTimeField(null=True)),
                (
                    "next_call_at",
                    models.DateTimeField(
                        help_text="When to submit to or poll the provider next. Null means never.",
                        null=True,
                    ),
                ),
                (
                    "review_reason",
                    models.CharField(blank=True, help_text="If set, the operator must act."),
                ),
                ("overdue_notified_at", models.DateTimeField(null=True)),
                (
                    "payout_reference",
                    models.CharField(
                        blank=True,
                        help_text="The payout service's reference or transaction hash.",
                        max_length=200,
                    ),
                ),
                (
                    "failure_code",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("invalid_details", "The account details weren’t accepted"),
                            ("account_closed", "The account is closed or can’t receive payments"),
                            ("unclaimed", "The payment wasn’t claimed in time"),
                            ("refused", "The receiving bank or service refused the payment"),
                            ("not_sent", "We couldn’t send the payment"),
                        ],
                    ),
                ),
                ("returned_cents", models.BigIntegerField(null=True)),
                (
                    "batch",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="withdrawals",
                        to="withdrawals.payoutbatch",
                    ),
                ),
                (
                    "destination",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="withdrawals",
                        to="withdrawals.destination",
                    ),
                ),
                (
                    "transaction",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="withdrawal",
                        to="ledger.transaction",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="withdrawals",
                        to="users.user",
                    ),
                ),
            ],
            options={
                "verbose_name": "payout",
                "indexes": [
                    models.Index(fields=["-created_at", "-id"], name="withdrawal_history"),
                    models.Index(
                        condition=models.Q(
                            (
                                "state__in",
                                ("queued", "exported", "submitting", "submitted", "unconfirmed"),
                            )
                        ),
                        fields=["state", "provider"],
                        name="withdrawal_open",
                    ),
                    models.Index(
                        condition=models.Q(("next_call_at__isnull", False)),
                        fields=["state", "next_call_at"],
                        name="withdrawal_next_call",
                    ),
                    models.Index(
                        condition=models.Q(("review_reason", ""), _negated=True),
                        fields=["review_reason"],
                        name="withdrawal_review",
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            ("fee_cents__gte", 0),
                            ("fee_cents__lt", models.F("source_cents")),
                            ("target_amount_minor__gt", 0),
                        ),
                        name="withdrawal_amounts_valid",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("returned_cents__gt", 0),
                            ("returned_cents__lte", models.F("source_cents")),
                        ),
                        name="withdrawal_return_within_source",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("provider", "operator"), ("provider_payout_id", "")),
                            models.Q(
                                models.Q(("provider", "operator"), _negated=True), ("batch", None)
                            ),
                            _connector="OR",
                        ),
                        name="withdrawal_has_one_payer",
                    ),
                ],
            },
        ),
    ]
