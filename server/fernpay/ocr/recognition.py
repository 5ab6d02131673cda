"""Finds and reads the text in an image, with the models bundled in RapidOCR's wheel."""

import cmath
import math
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from heapq import nlargest
from importlib.resources import files
from statistics import median
from typing import Any, NamedTuple

from PIL import Image

from fernpay.ocr.layout import TextBox

MODEL_FILE_BY_STAGE = {
    "Det": "PP-OCRv6_det_small.onnx",
    "Rec": "PP-OCRv6_rec_small.onnx",
}
THREAD_COUNT = 2
MAX_IMAGE_SIDE = 3000
# Detection runs on a reduced copy; recognition reads crops of the full image.
DETECTION_PIXEL_COUNT = 1_000_000
MIN_DETECTION_SIDE = 32
# Recognition time is proportional to the sum of the regions' width-to-height ratios.
MAX_ASPECT_RATIO_SUM = 1500
ORIENTATION_SAMPLE_SIZE = 5
SAMPLE_ASPECT_RATIO = 7
SKEW_SAMPLE_SIZE = 15


class Region(NamedTuple):
    """The corners of a run of text, each as x + yj."""

    top_left: complex
    top_right: complex
    bottom_right: complex
    bottom_left: complex

    @property
    def baseline(self) -> complex:
        return self.top_right - self.top_left

    @property
    def width(self) -> float:
        return max(abs(self.baseline), 1)

    @property
    def height(self) -> float:
        return max(abs(self.bottom_left - self.top_left), 1)

    @property
    def aspect_ratio(self) -> float:
        return self.width / self.height

    def rotate_corners(self, quarter_turn_count: int) -> "Region":
        return Region(*self[quarter_turn_count:], *self[:quarter_turn_count])


def recognize_text(image: Image.Image) -> list[TextBox]:
    """Return the text in an RGB `image` that may be rotated by any angle."""
    regions = _detect_regions(image)
    if not regions:
        return []
    regions = _limit_regions(_orient_regions(image, regions))
    rotation = _get_upright_rotation(regions)
    return [
        _build_text_box(text, score, region, rotation)
        for region, (text, score) in zip(regions, _read_regions(image, regions), strict=True)
        if text
    ]


@cache
def _get_engine(stage: str) -> Any:
    """Return an engine that runs only `stage`. An explicit model path disables downloads."""
    # Imported on first use, because OpenCV and onnxruntime slow the server's start.
    from rapidocr import RapidOCR

    return RapidOCR(
        params={
            "Global.use_det": stage == "Det",
            "Global.use_cls": False,
            "Global.use_rec": stage == "Rec",
            f"{stage}.model_path": str(files("rapidocr") / "models" / MODEL_FILE_BY_STAGE[stage]),
            "Global.log_level": "error",
            "Global.use_preprocess_img": False,
            "Det.limit_side_len": MIN_DETECTION_SIDE,
            # The default pads every crop to a width of 320, and most prices are far narrower.
            "Rec.rec_img_shape": [3, 48, 96],
            "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT if stage == "Det" else 1,
        }
    )


def _detect_regions(image: Image.Image) -> list[Region]:
    scale = min(math.sqrt(DETECTION_PIXEL_COUNT / (image.width * image.height)), 2)
    size = (round(image.width * scale), round(image.height * scale))
    if min(size) < MIN_DETECTION_SIDE:
        return []
    boxes = _get_engine("Det")(image.resize(size)).boxes
    if boxes is None:
        return []
    return [Region(*(complex(x, y) / scale for x, y in box)) for box in boxes]


def _orient_regions(image: Image.Image, regions: list[Region]) -> list[Region]:
    """Reorder the corners, so that text runs from `top_left` to `top_right`."""
    if sum(region.height for region in regions) > sum(region.width for region in regions):
        regions = [region.rotate_corners(1) for region in regions]
    sample = sorted(regions, key=lambda region: abs(region.aspect_ratio - SAMPLE_ASPECT_RATIO))
    sample = sample[:ORIENTATION_SAMPLE_SIZE]
    inverted_sample = [region.rotate_corners(2) for region in sample]
    if _measure_legibility(image, inverted_sample) > _measure_legibility(image, sample):
        return [region.rotate_corners(2) for region in regions]
    return regions


def _measure_legibility(image: Image.Image, regions: list[Region]) -> float:
    return sum(len(text) * score**2 for text, score in _read_regions(image, regions))


def _read_regions(image: Image.Image, regions: list[Region]) -> list[tuple[str, float]]:
    """Return the text of each region, with its score from 0 to 1."""
    crops = (_crop_region(image, region) for region in regions)
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        results = executor.map(_get_engine("Rec"), crops)
        return [(result.txts[0].strip(), float(result.scores[0])) for result in results]


def _limit_regions(regions: list[Region]) -> list[Region]:
    """Drop the longest lines of a dense page, which are its small print."""
    regions = sorted(regions, key=lambda region: region.aspect_ratio)
    while sum(region.aspect_ratio for region in regions) > MAX_ASPECT_RATIO_SUM:
        regions.pop()
    return regions


def _crop_region(image: Image.Image, region: Region) -> Image.Image:
    corners = (region.top_left, region.bottom_left, region.bottom_right, region.top_right)
    return image.transform(
        (round(region.width), round(region.height)),
        Image.Transform.QUAD,
        [coordinate for corner in corners for coordinate in (corner.real, corner.imag)],
        Image.Resampling.BICUBIC,
        fillcolor="white",
    )


def _get_upright_rotation(regions: list[Region]) -> complex:
    """Return the factor that rotates the median baseline onto the x axis."""
    baselines = nlargest(SKEW_SAMPLE_SIZE, (region.baseline for region in regions), key=abs)
    # Angles are relative to the first baseline, to avoid the discontinuity at 180 degrees.
    offset = median(cmath.phase(baseline / baselines[0]) for baseline in baselines)
    return cmath.rect(1, -cmath.phase(baselines[0]) - offset)


def _build_text_box(text: str, score: float, region: Region, rotation: complex) -> TextBox:
    center = sum(region) / 4 * rotation
    return TextBox(
        text=text,
        score=float(score),
        left=center.real - region.width / 2,
        right=center.real + region.width / 2,
        center_y=center.imag,
        height=region.height,
    )
