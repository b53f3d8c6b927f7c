"""Decodes a phone's frames, and fits them into a window."""

import cv2
import numpy as np
import simplejpeg
from numpy.typing import NDArray

from reachdeck_desktop.errors import ClientError

MAX_PICTURE_LENGTH = 4096

Pixels = NDArray[np.uint8]


def decode_picture(jpeg: bytes) -> Pixels:
    try:
        height, width, *_ = simplejpeg.decode_jpeg_header(jpeg)
        if max(width, height) > MAX_PICTURE_LENGTH:
            raise ValueError(f"{width}x{height} exceeds {MAX_PICTURE_LENGTH} pixels")
        return np.asarray(simplejpeg.decode_jpeg(jpeg, colorspace="RGB"), dtype=np.uint8)
    except ValueError as error:
        raise ClientError("The phone sent a picture that can't be shown.") from error


def fit_size(pixels: Pixels, max_width: int, max_height: int) -> tuple[int, int]:
    height, width = pixels.shape[:2]
    scale = min(max_width / width, max_height / height)
    return max(round(width * scale), 1), max(round(height * scale), 1)


def encode_fitted_ppm(pixels: Pixels, max_width: int, max_height: int) -> bytes:
    """Return a PPM image, since Tk can neither decode a JPEG nor scale smoothly."""
    width, height = fit_size(pixels, max_width, max_height)
    resized = cv2.resize(pixels, (width, height), interpolation=cv2.INTER_AREA)
    return f"P6 {width} {height} 255\n".encode() + resized.tobytes()
