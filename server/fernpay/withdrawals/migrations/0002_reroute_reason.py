from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("withdrawals", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="withdrawal",
            name="reroute_reason",
            field=models.CharField(
                blank=True,
                help_text="Why the configured provider left this payout to the operator.",
            ),
        ),
    ]
