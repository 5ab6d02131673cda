"""Builds invented receipts from lines of text, in which "|" separates the columns."""

from datetime import date
from io import BytesIO

from django.core.files.base import ContentFile
from PIL import Image, ImageDraw, ImageFont

from fernpay.ocr.extraction.receipt import extract_fields
from fernpay.ocr.layout import TextBox

TODAY = date(2027, 6, 15)


def read_lines(*lines, worker_country=""):
    boxes = [
        TextBox(
            text=text.strip(),
            score=0.99,
            left=200 * column_index,
            right=200 * column_index + 150,
            center_y=30 * line_index,
            height=20,
        )
        for line_index, line in enumerate(lines)
        for column_index, text in enumerate(line.split("|"))
        if text.strip()
    ]
    return extract_fields(boxes, worker_country=worker_country, today=TODAY)


def draw_receipt(*lines):
    image = Image.new("RGB", (640, 50 * len(lines) + 100), "white")
    draw = ImageDraw.Draw(image)
    font = ImageFont.load_default(size=30)
    for index, line in enumerate(lines):
        label, _, price = line.partition("|")
        draw.text((40, 50 * index + 50), label, fill="black", font=font)
        draw.text((600, 50 * index + 50), price, fill="black", font=font, anchor="ra")
    return image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return ContentFile(buffer.getvalue(), name="upload")
