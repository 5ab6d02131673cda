import io
from datetime import date

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from factory.django import DjangoModelFactory
from PIL import Image

from fernpay.contracts.tests.factories import ContractFactory
from fernpay.expenses.models import Expense, ExpenseCategory, ExpenseStatus


class ExpenseFactory(DjangoModelFactory):
    """A submitted expense of $15.70."""

    class Meta:
        model = Expense

    contract = factory.SubFactory(ContractFactory)
    status = ExpenseStatus.SUBMITTED
    merchant = "Café Lumen"
    date = date(2027, 1, 7)
    amount_minor = factory.LazyAttribute(lambda expense: expense.usd_cents or 1570)
    currency = "USD"
    rate = 1
    usd_cents = 1570
    category = ExpenseCategory.MEALS
    submitted_at = factory.LazyFunction(timezone.now)


def build_receipt_upload(*, size=(60, 80), image_format="JPEG", **save_options):
    content = io.BytesIO()
    Image.new("RGB", size, "white").save(content, image_format, **save_options)
    return SimpleUploadedFile(f"receipt.{image_format.lower()}", content.getvalue())
