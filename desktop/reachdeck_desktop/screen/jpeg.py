"""Turns a rectangle of a capture into a JPEG."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from reachdeck_desktop.screen.backend import Pixels
from reachdeck_desktop.screen.geometry import Rect

# Chroma subsampling smears coloured text, so it is only used below this quality.
FULL_CHROMA_QUALITY = 85
# These give the highest PSNR for a page of text.
ROW_FILTER_STRENGTH = 0.07
MAX_ROW_FILTER_WEIGHT = 0.14
SCREENSHOT_QUALITY = 92
MAX_SCREENSHOT_BYTES = 3_000_000


@dataclass(frozen=True, slots=True)
class Encoding:
    """`scale_x` and `scale_y` are JPEG pixels per display pixel.

    An aligned JPEG's pixels are the exact area averages of a grid that starts at the display's
    origin. That is slower, but it needs no second resampling on a viewer with the same scale.
    """

    scale_x: float
    scale_y: float
    quality: int
    is_aligned: bool


@dataclass(frozen=True, slots=True)
class Span:
    """`pixel_count` JPEG pixels that cover `start` to `end` along one axis, in display pixels."""

    start: float
    end: float
    pixel_count: int


@dataclass(frozen=True, slots=True)
class Patch:
    """The geometry and encoding of one JPEG."""

    columns: Span
    rows: Span
    encoding: Encoding

    @property
    def bounds(self) -> Rect:
        """Every display pixel that the JPEG touches."""
        columns, rows = self.columns, self.rows
        left, top = math.floor(columns.start), math.floor(rows.start)
        return Rect(left, top, math.ceil(columns.end), math.ceil(rows.end))


def plan_patch(core: Rect, display: Rect, encoding: Encoding) -> Patch:
    """Add a margin to `core`, so that neighbours overlap and show no seam at any zoom."""
    margin = 1 / min(encoding.scale_x, encoding.scale_y)

    def plan_span(start: int, end: int, limit: int, scale: float) -> Span:
        low, high = max(start - margin, 0), min(end + margin, limit)
        if encoding.is_aligned:
            first, last = math.floor(low * scale + 1e-6), math.ceil(high * scale - 1e-6)
            return Span(first / scale, last / scale, last - first)
        first, last = math.floor(low), math.ceil(high)
        return Span(first, last, math.ceil((last - first) * scale))

    return Patch(
        plan_span(core.left, core.right, display.width, encoding.scale_x),
        plan_span(core.top, core.bottom, display.height, encoding.scale_y),
        encoding,
    )


def encode_patch(pixels: Pixels, patch: Patch) -> bytes:
    bounds = patch.bounds
    picture = pixels[bounds.slices]
    if patch.encoding.is_aligned:
        picture = _average_axis(picture, patch.rows, bounds.top, axis=0)
        picture = _average_axis(picture, patch.columns, bounds.left, axis=1)
        picture = _soften_rows(picture, patch.encoding.scale_y / patch.encoding.scale_x)
    else:
        picture = _resize_quickly(picture, patch.columns.pixel_count, patch.rows.pixel_count)
    return encode_jpeg(picture, patch.encoding.quality)


def encode_screenshot(pixels: Pixels) -> bytes:
    """Encode a whole capture, at a lower resolution only if it would not fit into a message."""
    while len(data := encode_jpeg(pixels, SCREENSHOT_QUALITY)) > MAX_SCREENSHOT_BYTES:
        height, width = pixels.shape[:2]
        pixels = _resize_quickly(pixels, width * 3 // 4, height * 3 // 4)
    return data


def encode_jpeg(picture: Pixels, quality: int) -> bytes:
    sampling = (
        cv2.IMWRITE_JPEG_SAMPLING_FACTOR_444
        if quality >= FULL_CHROMA_QUALITY
        else cv2.IMWRITE_JPEG_SAMPLING_FACTOR_420
    )
    options = [cv2.IMWRITE_JPEG_QUALITY, quality, cv2.IMWRITE_JPEG_SAMPLING_FACTOR, sampling]
    # Optimized Huffman tables halve the header, which is a large part of a small JPEG.
    return cv2.imencode(".jpg", picture, [*options, cv2.IMWRITE_JPEG_OPTIMIZE, 1])[1].tobytes()


def _average_axis(picture: Pixels, span: Span, origin: int, axis: int) -> Pixels:
    """Area-average along `axis`. Unlike `cv2.resize`, `span` can start within a source pixel."""
    step = (span.end - span.start) / span.pixel_count
    if step == 1:
        return picture
    starts = span.start - origin + step * np.arange(span.pixel_count)
    first_indexes = np.floor(starts).astype(np.intp)
    shape = (-1, 1) if axis == 0 else (1, -1)
    words = picture.view(np.uint32)[:, :, 0]
    total: NDArray[np.uint16] = np.array(128, np.uint16)
    covered = np.zeros(span.pixel_count, np.uint16)
    # Weights are in 256ths, and are differences of a rounded running sum so that they total 256.
    for tap in range(math.ceil(step) + 1):
        fraction = np.clip((first_indexes + tap + 1 - starts) / step, 0, 1)
        weights = np.rint(fraction * 256).astype(np.uint16) - covered
        covered += weights
        samples = words.take(first_indexes + tap, axis=axis, mode="clip").view(np.uint8)
        total = total + samples * (weights if axis == 0 else weights.repeat(4)).reshape(shape)
    averages = (total >> 8).astype(np.uint8)
    return averages.reshape(averages.shape[0], -1, 4)


def _soften_rows(picture: Pixels, oversampling: float) -> Pixels:
    """Remove the detail that would alias when a bilinear viewer shrinks the extra rows."""
    if oversampling <= 1:
        return picture
    weight = min(ROW_FILTER_STRENGTH * (oversampling**2 - 1), MAX_ROW_FILTER_WEIGHT)
    kernel = np.array([[weight], [1 - 2 * weight], [weight]], np.float32)
    return np.asarray(cv2.filter2D(picture, -1, kernel), np.uint8)


def _resize_quickly(picture: Pixels, width: int, height: int) -> Pixels:
    """Halve the picture, which OpenCV does fast and without aliasing, then interpolate."""
    while picture.shape[1] >= 2 * width and picture.shape[0] >= 2 * height:
        size = (picture.shape[1] // 2, picture.shape[0] // 2)
        picture = np.asarray(cv2.resize(picture, size, interpolation=cv2.INTER_LINEAR), np.uint8)
    return np.asarray(cv2.resize(picture, (width, height)), np.uint8)
