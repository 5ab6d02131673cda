import uuid

import django.utils.timezone
from django.db import migrations, models

import fernpay.core.encryption


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="IdempotencyRecord",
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
                    "owner_id",
                    models.UUIDField(
                        help_text="ID of the worker or staff user that scopes the key."
                    ),
                ),
                ("key", models.CharField(max_length=100)),
                ("fingerprint", models.CharField(max_length=64)),
                ("result", fernpay.core.encryption.EncryptedJSONField(null=True)),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("owner_id", "key"), name="idempotency_key_unique"
                    )
                ],
            },
        ),
    ]
