import uuid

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
            name="CardKey",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("secret", fernpay.core.encryption.EncryptedJSONField()),
            ],
        ),
        migrations.CreateModel(
            name="Card",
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
                    models.CharField(choices=[("virtual", "Virtual"), ("physical", "Physical")]),
                ),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("ordered", "Ordered"),
                            ("shipped", "Shipped"),
                            ("inactive", "Delivered"),
                            ("active", "Active"),
                            ("frozen", "Frozen"),
                            ("cancelled", "Cancelled"),
                        ]
                    ),
                ),
                (
                    "number",
                    fernpay.core.encryption.EncryptedJSONField(
                        help_text="Empty after the worker's data is erased.", null=True
                    ),
                ),
                (
                    "number_hash",
                    models.CharField(blank=True, max_length=64, null=True, unique=True),
                ),
                ("last4", models.CharField(max_length=4)),
                ("expires_on", models.DateField(help_text="Last day on which the card works.")),
                ("is_expiry_announced", models.BooleanField(default=False)),
                ("limit_monthly_cents", models.PositiveBigIntegerField(null=True)),
                ("pin_hash", models.CharField(blank=True, max_length=64)),
                ("pin_failure_count", models.PositiveSmallIntegerField(default=0)),
                ("activation_failure_count", models.PositiveSmallIntegerField(default=0)),
                ("activation_locked_until", models.DateTimeField(null=True)),
                ("delivery_address", fernpay.core.encryption.EncryptedJSONField(null=True)),
                ("tracking_number", models.CharField(blank=True, max_length=100)),
                ("shipped_at", models.DateTimeField(null=True)),
                ("delivered_at", models.DateTimeField(null=True)),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="cards",
                        to="users.user",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="CardSpend",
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
                ("authorization_id", models.CharField(max_length=100)),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("declined", "Declined"),
                            ("authorized", "Authorized"),
                            ("released", "Released"),
                            ("captured", "Captured"),
                        ]
                    ),
                ),
                (
                    "decline_code",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("unknown_card", "No card has this number"),
                            ("frozen", "The card was frozen"),
                            ("not_active", "The card wasn’t active"),
                            ("expired", "The card had expired"),
                            ("account_suspended", "Your account was paused"),
                            ("wrong_code", "Wrong expiry date or security code"),
                            ("online_only", "A virtual card works only online"),
                            ("wrong_pin", "Wrong PIN"),
                            ("pin_blocked", "The PIN was blocked"),
                            ("rate_unavailable", "We had no current exchange rate"),
                            ("limit_exceeded", "Over your monthly limit"),
                            ("insufficient_funds", "Not enough money in your balance"),
                        ],
                    ),
                ),
                ("currency", models.CharField(max_length=3)),
                (
                    "rate",
                    models.DecimalField(
                        decimal_places=12,
                        help_text="Units of `currency` per USD. The capture and the refunds use it too.",
                        max_digits=24,
                        null=True,
                    ),
                ),
                ("authorized_minor", models.PositiveBigIntegerField()),
                ("captured_minor", models.PositiveBigIntegerField(default=0)),
                ("refunded_minor", models.PositiveBigIntegerField(default=0)),
                (
                    "net_cents",
                    models.PositiveBigIntegerField(
                        help_text="Reserved or debited from the wallet, less refunds. Counts against the limit."
                    ),
                ),
                (
                    "loss_cents",
                    models.PositiveBigIntegerField(
                        default=0, help_text="Paid by the losses account, less refunds."
                    ),
                ),
                (
                    "card",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="spends",
                        to="cards.card",
                    ),
                ),
                (
                    "transaction",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="card_spend",
                        to="ledger.transaction",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="CardRefund",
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
                ("refund_id", models.CharField(max_length=100)),
                ("amount_minor", models.PositiveBigIntegerField()),
                (
                    "spend",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="refunds",
                        to="cards.cardspend",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="card",
            index=models.Index(
                condition=models.Q(("state", "cancelled"), _negated=True),
                fields=["expires_on"],
                name="card_expiry",
            ),
        ),
        migrations.AddIndex(
            model_name="card",
            index=models.Index(
                condition=models.Q(("kind", "physical")),
                fields=["state", "created_at"],
                name="card_order_queue",
            ),
        ),
        migrations.AddConstraint(
            model_name="card",
            constraint=models.UniqueConstraint(
                condition=models.Q(("state", "cancelled"), _negated=True),
                fields=("user", "kind"),
                name="card_one_live_per_kind",
            ),
        ),
        migrations.AddIndex(
            model_name="cardspend",
            index=models.Index(fields=["card", "created_at"], name="card_spend_month"),
        ),
        migrations.AddIndex(
            model_name="cardspend",
            index=models.Index(
                condition=models.Q(("state", "authorized")),
                fields=["created_at"],
                name="card_spend_open_holds",
            ),
        ),
        migrations.AddConstraint(
            model_name="cardspend",
            constraint=models.UniqueConstraint(
                fields=("authorization_id",), name="card_spend_id_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="cardspend",
            constraint=models.CheckConstraint(
                condition=models.Q(("refunded_minor__lte", models.F("captured_minor"))),
                name="card_spend_refund_within_capture",
            ),
        ),
        migrations.AddConstraint(
            model_name="cardrefund",
            constraint=models.UniqueConstraint(fields=("refund_id",), name="card_refund_id_unique"),
        ),
    ]
