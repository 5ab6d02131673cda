from http import HTTPStatus
from threading import BoundedSemaphore
from typing import Any

from django.core.files import File

from fernpay.core.errors import DomainError
from fernpay.ocr.extraction.receipt import ReceiptReading, extract_fields
from fernpay.ocr.images import load_image
from fernpay.ocr.recognition import MAX_IMAGE_SIDE, recognize_text
from fernpay.users.models import User

MAX_CONCURRENT_READINGS = 2

# The limit is per process, like the CPU time and memory that it protects.
reading_semaphore = BoundedSemaphore(MAX_CONCURRENT_READINGS)


def read_receipt(*, user: User, upload: "File[Any]") -> ReceiptReading:
    """Return the fields of the receipt in `upload`. A request over the limit does not wait."""
    if not reading_semaphore.acquire(blocking=False):
        raise DomainError(
            "ocr_busy",
            "We’re reading a lot of receipts right now. Try again, or enter the details yourself.",
            status=HTTPStatus.SERVICE_UNAVAILABLE,
        )
    try:
        boxes = recognize_text(load_image(upload, max_side=MAX_IMAGE_SIDE))
        return extract_fields(boxes, worker_country=user.country, today=user.get_today())
    finally:
        reading_semaphore.release()
