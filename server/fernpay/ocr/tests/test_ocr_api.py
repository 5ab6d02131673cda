from threading import BoundedSemaphore

import pytest
from django.core.files.base import ContentFile
from PIL import Image

from fernpay.ocr import services
from fernpay.ocr.tests.receipts import TODAY, draw_receipt, encode_image

RECEIPT_LINES = [
    "Cafe Lumen",
    "14 Fern Street, London N1 9GU",
    "05/01/2026 09:41",
    "Flat white | 3.90",
    "Avocado toast | 8.50",
    "TOTAL | 12.40 GBP",
]


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(TODAY)


def post_image(client, upload):
    return client.post("/ocr", {"image": upload}, format="multipart")


@pytest.mark.parametrize("angle", [0, 8, 90, 180, 270])
def test_ocr_reads_a_receipt_at_any_rotation(api_client, angle):
    image = draw_receipt(*RECEIPT_LINES).rotate(angle, expand=True, fillcolor="white")
    expected_fields = {
        "merchant": "Cafe Lumen",
        "date": "2026-01-05",
        "amount": "12.40",
        "currency": "GBP",
        "category": "meals",
    }

    body = post_image(api_client, encode_image(image)).json()

    assert {name: body[name] for name in expected_fields} == expected_fields


@pytest.mark.parametrize("size", [(400, 400), (1, 1), (3000, 2)])
def test_image_without_text_gives_empty_fields(api_client, size):
    body = post_image(api_client, encode_image(Image.new("RGB", size, "white"))).json()

    assert (body["merchant"], body["amount"], body["confidence"]) == (None, None, 0)


def test_ocr_names_the_accepted_formats(api_client):
    response = post_image(api_client, ContentFile(b"%PDF-1.7", name="receipt.jpg"))

    assert response.json()["reason"] == "This file isn’t a JPEG, PNG, WebP or HEIC photo."


def test_request_over_the_concurrency_limit_is_refused(api_client, monkeypatch):
    monkeypatch.setattr(services, "reading_semaphore", BoundedSemaphore(0))

    response = post_image(api_client, encode_image(draw_receipt()))

    assert (response.status_code, response.json()["code"]) == (503, "ocr_busy")


def test_refused_image_releases_the_semaphore(api_client):
    for _ in range(services.MAX_CONCURRENT_READINGS + 1):
        response = post_image(api_client, ContentFile(b"text", name="receipt.jpg"))

    assert response.json()["code"] == "unsupported_image"


def test_ocr_requires_a_session(client, db):
    assert client.post("/ocr").status_code == 401
