import pytest
from django.core.files.base import ContentFile
from PIL import ExifTags, Image

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.ocr.images import load_image
from fernpay.ocr.tests.receipts import encode_image


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_load_image_applies_exif_orientation(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    upload = encode_image(Image.new("RGB", (128, 64)), image_format, exif=exif.tobytes())

    assert load_image(upload).size == (64, 128)


def test_load_image_drops_metadata():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    upload = encode_image(Image.new("RGB", (8, 8)), "JPEG", exif=exif, comment="At home")

    assert load_image(upload).info == {}


def test_load_image_scales_down_to_max_side():
    upload = encode_image(Image.new("RGB", (400, 1000)), "JPEG")

    assert load_image(upload, max_side=100).size == (40, 100)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("I;16", 0x4000, "PNG", (64, 64, 64)),
        ("1", 0, "PNG", (0, 0, 0)),
        ("CMYK", (0, 0, 0, 255), "JPEG", (0, 0, 0)),
    ],
)
def test_load_image_converts_to_rgb(mode, color, image_format, expected_color):
    upload = encode_image(Image.new(mode, (8, 8), color), image_format)

    assert load_image(upload).getpixel((0, 0)) == expected_color


def test_load_image_rejects_other_formats():
    with raises_domain_error("unsupported_image"):
        load_image(encode_image(Image.new("RGB", (8, 8)), "GIF"))


def test_load_image_rejects_file_over_15_megabytes():
    with raises_domain_error("image_too_large"):
        load_image(ContentFile(bytes(15 * 2**20 + 1)))


@pytest.mark.parametrize("size", [(10_000, 6_001), (20_000, 10_000)])
def test_load_image_rejects_over_60_megapixels(size):
    with raises_domain_error("too_many_pixels"):
        load_image(encode_image(Image.new("1", size), "PNG"))


def test_load_image_rejects_truncated_file():
    content = encode_image(Image.effect_noise((200, 200), 50), "JPEG").read()

    with raises_domain_error("damaged_image"):
        load_image(ContentFile(content[: len(content) // 2]))
