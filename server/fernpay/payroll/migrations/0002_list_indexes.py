import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("contracts", "0001_initial"),
        ("ledger", "0002_list_indexes"),
        ("payroll", "0001_initial"),
    ]

    operations = [
        migrations.AlterField(
            model_name="payslip",
            name="contract",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="payslips",
                to="contracts.contract",
            ),
        ),
        migrations.AddIndex(
            model_name="payslip",
            index=models.Index(
                fields=["contract", "-created_at", "-id"], name="payslip_newest_first"
            ),
        ),
    ]
