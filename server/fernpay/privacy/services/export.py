import io
import json
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from django.core.serializers.json import DjangoJSONEncoder
from django.template.loader import render_to_string

from fernpay.contracts.services.documents import read_document
from fernpay.core.dates import format_date
from fernpay.expenses.models import Expense
from fernpay.notifications.models import Category, Notification
from fernpay.notifications.services import notify
from fernpay.privacy.worker_tables import WORKER_TABLES, WorkerTable
from fernpay.users.models import User


def export_worker_data(*, user: User) -> bytes:
    """Return a ZIP file of the rows and stored files of `user`, who gets a security notice."""
    content = io.BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED) as archive:
        context = {"export_date": format_date(user.get_today())}
        archive.writestr("README.txt", render_to_string("privacy/export_readme.txt", context))
        for table in WORKER_TABLES:
            archive.writestr(f"data/{table.name}.json", _serialize_table(table, user))
        for contract in user.contracts.all():
            archive.writestr(f"contracts/{contract.id}.pdf", read_document(contract=contract))
        for expense in Expense.objects.filter(contract__user=user).exclude(receipt=""):
            with expense.receipt.open() as receipt:
                archive.writestr(f"receipts/{expense.id}.jpg", receipt.read(), ZIP_STORED)
    notify(
        Notification(
            user_id=user.id,
            category=Category.SECURITY,
            title="Your data was downloaded",
            body="If this wasn’t you, sign your other devices out in Settings.",
            link="settings/devices",
        )
    )
    return content.getvalue()


def _serialize_table(table: WorkerTable, user: User) -> str:
    field_names = [
        field.attname for field in table.model._meta.fields if field.name not in table.secret_fields
    ]
    rows = table.get_rows(user).order_by("created_at" if "created_at" in field_names else "pk")
    values = list(rows.values(*field_names, *table.related_fields))
    return json.dumps(values, cls=DjangoJSONEncoder, ensure_ascii=False, indent=2)
