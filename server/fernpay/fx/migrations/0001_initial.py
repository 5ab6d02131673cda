from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="FxRate",
            fields=[
                ("currency", models.CharField(max_length=3, primary_key=True, serialize=False)),
                (
                    "rate",
                    models.DecimalField(
                        decimal_places=10, help_text="Units per US dollar.", max_digits=20
                    ),
                ),
                ("fetched_at", models.DateTimeField()),
            ],
            options={
                "verbose_name": "exchange rate",
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("rate__gt", 0)), name="rate_positive"
                    )
                ],
            },
        ),
    ]
