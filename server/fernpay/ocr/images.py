"""Decodes uploaded photos within the limits on format, file size and pixel count."""

from typing import Any

from django.core.files import File
from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from fernpay.core.errors import DomainError

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
MAX_FILE_MEGABYTES = 15
MAX_MEGAPIXELS = 60
REASON_BY_CODE = {
    "image_too_large": f"This photo is over {MAX_FILE_MEGABYTES} MB. Choose a smaller one.",
    "too_many_pixels": f"This photo is over {MAX_MEGAPIXELS} megapixels. Choose a smaller one.",
    "unsupported_image": "This file isn’t a JPEG, PNG, WebP or HEIC photo.",
    "damaged_image": "This photo is damaged or incomplete. Take it again.",
}

register_heif_opener()


def load_image(
    upload: "File[Any]", *, max_side: int | None = None, field: str = "image"
) -> Image.Image:
    """Return `upload` as an upright RGB image without metadata, or raise DomainError for `field`.

    An image with a side longer than `max_side` pixels is scaled down to it.
    """
    if upload.size > MAX_FILE_MEGABYTES * 2**20:
        raise _build_error("image_too_large", field)
    upload.seek(0)
    try:
        # Image.open reads only the header, so the pixel count is checked before decoding.
        image = Image.open(upload, formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 10**6:
            raise _build_error("too_many_pixels", field)
        return _decode_image(image, max_side or max(image.size))
    except Image.DecompressionBombError as error:
        raise _build_error("too_many_pixels", field) from error
    except UnidentifiedImageError as error:
        raise _build_error("unsupported_image", field) from error
    except (EOFError, OSError, RuntimeError, SyntaxError, ValueError) as error:
        raise _build_error("damaged_image", field) from error


def _decode_image(image: Image.Image, max_side: int) -> Image.Image:
    if image.mode == "I;16":
        # convert() would clip 16-bit samples to white.
        image = image.point(lambda sample: sample / 256).convert("L")
    if image.has_transparency_data or image.mode in ("1", "P"):
        image = image.convert("RGBA")
    image.thumbnail((max_side, max_side), reducing_gap=1)
    image = ImageOps.exif_transpose(image)
    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(image, mask=image if image.mode == "RGBA" else None)
    return opaque_image


def _build_error(code: str, field: str) -> DomainError:
    return DomainError(code, REASON_BY_CODE[code], field=field)
