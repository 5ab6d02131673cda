import io
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction

from fernpay.expenses.models import Expense, ExpenseStatus
from fernpay.ocr.images import load_image
from fernpay.users.models import User

MAX_RECEIPT_SIDE_PIXELS = 4000
JPEG_QUALITY = 85


@contextmanager
def store_receipt(upload: "UploadedFile[Any] | None") -> Iterator[str]:
    """Store `upload` as an upright JPEG without metadata and yield its storage name.

    Enter it before the database transaction opens. On exit the file is deleted unless an expense
    refers to it, so a refused or replayed request leaves no file.
    """
    if upload is None:
        yield ""
        return
    jpeg = io.BytesIO()
    image = load_image(upload, max_side=MAX_RECEIPT_SIDE_PIXELS, field="receipt")
    image.save(jpeg, "JPEG", quality=JPEG_QUALITY)
    name = default_storage.save(f"receipts/{uuid.uuid4()}.jpg", ContentFile(jpeg.getvalue()))
    try:
        yield name
    finally:
        if not Expense.objects.filter(receipt=name).exists():
            default_storage.delete(name)


def delete_receipt_on_commit(name: str) -> None:
    def delete_receipt() -> None:
        default_storage.delete(name)

    transaction.on_commit(delete_receipt, robust=True)


@transaction.atomic
def erase_unreimbursed_receipts(*, user: User) -> None:
    expenses = (
        Expense.objects.filter(contract__user=user)
        .exclude(status=ExpenseStatus.REIMBURSED)
        .exclude(receipt="")
    )
    for name in expenses.select_for_update(of=["self"]).values_list("receipt", flat=True):
        delete_receipt_on_commit(name)
    expenses.update(receipt="")
