import io
from datetime import date

from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils.text import slugify
from PIL import Image, ImageDraw, ImageFont

WIDTH, HEIGHT, MARGIN = 600, 760, 48
PAPER_COLOR, INK_COLOR = "#FAF7EF", "#26241F"


def draw_receipt(*, merchant: str, day: date, item: str, total: str) -> SimpleUploadedFile:
    image = Image.new("RGB", (WIDTH, HEIGHT), PAPER_COLOR)
    draw = ImageDraw.Draw(image)

    def draw_text(x: int, y: int, text: str, size: int, anchor: str) -> None:
        draw.text((x, y), text, INK_COLOR, ImageFont.load_default(size), anchor)

    def draw_row(y: int, label: str, value: str, size: int = 26) -> None:
        draw_text(MARGIN, y, label, size, "lm")
        draw_text(WIDTH - MARGIN, y, value, size, "rm")

    # Pillow's bundled font has no accented letters.
    draw_text(WIDTH // 2, 100, slugify(merchant).replace("-", " ").upper(), 46, "mm")
    draw_row(200, f"{day:%d %b %Y}", f"No. {day:%j}48")
    draw_row(310, item, total)
    draw_row(440, "TOTAL", total, 36)
    draw_row(510, "Card", total)
    draw_text(WIDTH // 2, 660, "Thank you", 26, "mm")
    for y in (250, 375, 580):
        draw.line([(MARGIN, y), (WIDTH - MARGIN, y)], INK_COLOR, 2)
    content = io.BytesIO()
    image.save(content, "JPEG")
    return SimpleUploadedFile("receipt.jpg", content.getvalue())
