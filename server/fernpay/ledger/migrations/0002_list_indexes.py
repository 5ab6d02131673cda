from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("ledger", "0001_initial"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="transaction",
            index=models.Index(
                condition=models.Q(("type", "card_spend"), _negated=True),
                fields=["wallet", "type", "-created_at", "-id"],
                name="transaction_by_type",
            ),
        ),
        migrations.AddIndex(
            model_name="transaction",
            index=models.Index(
                condition=models.Q(("status", "completed"), _negated=True),
                fields=["wallet", "status", "-created_at", "-id"],
                name="transaction_by_status",
            ),
        ),
    ]
