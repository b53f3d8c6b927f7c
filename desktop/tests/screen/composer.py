"""A viewer's picture, composed from frames as the protocol describes."""

import math

import cv2
import numpy as np

from reachdeck_desktop.screen.geometry import Rect

# No desktop in these tests has this colour, so it marks a pixel that no image covers.
HOLE_COLOR = (255, 0, 255)


class Composer:
    def __init__(self):
        self.frame = None
        self.peak_mounted_count = 0
        self._images = {}
        self._mounted = []

    def apply(self, frame):
        offset = 0
        for image in frame.images:
            assert image.id not in self._images
            data = np.frombuffer(frame.data, np.uint8, image.byte_length, offset)
            picture = cv2.imdecode(data, cv2.IMREAD_COLOR)
            assert picture.shape[:2] == (image.pixel_height, image.pixel_width)
            self._images[image.id] = image, picture
            offset += image.byte_length
        assert offset == len(frame.data)

        mounted = [(layer.id, image_id) for layer in frame.layers for image_id in layer.image_ids]
        kept = set(mounted) & set(self._mounted)
        assert [key for key in mounted if key in kept] == [
            key for key in self._mounted if key in kept
        ]
        self.peak_mounted_count = max(self.peak_mounted_count, len({*mounted, *self._mounted}))
        self._images = {image_id: self._images[image_id] for _, image_id in mounted}
        self._mounted, self.frame = mounted, frame

    def compose(self, scale=1.0):
        """Return the BGR picture at `scale`. An image covers the pixels whose centres it holds."""
        frame = self.frame
        canvas = np.empty((int(frame.height * scale), int(frame.width * scale), 3), np.uint8)
        canvas[:] = HOLE_COLOR
        for layer in frame.layers:
            bounds = get_clip_edges(layer, frame)
            for image_id in layer.image_ids:
                self._draw_image(canvas, scale, layer, bounds, *self._images[image_id])
        return canvas

    def _draw_image(self, canvas, scale, layer, bounds, image, picture):
        x, y = image.x + layer.offset_x, image.y + layer.offset_y
        edges = (
            *(max(x, bounds[0]), max(y, bounds[1])),
            *(min(x + image.width, bounds[2]), min(y + image.height, bounds[3])),
        )
        left, top, right, bottom = (math.ceil(edge * scale - 0.5) for edge in edges)
        right, bottom = min(right, canvas.shape[1]), min(bottom, canvas.shape[0])
        if right <= left or bottom <= top:
            return
        step_x = image.pixel_width / image.width / scale
        step_y = image.pixel_height / image.height / scale
        transform = [
            [step_x, 0, (left + 0.5 - x * scale) * step_x - 0.5],
            [0, step_y, (top + 0.5 - y * scale) * step_y - 0.5],
        ]
        canvas[top:bottom, left:right] = cv2.warpAffine(
            picture,
            np.array(transform),
            (right - left, bottom - top),
            flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
            borderMode=cv2.BORDER_REPLICATE,
        )


class LosslessComposer:
    """Draws each image from the capture that it was made of, so the result must be exact."""

    def __init__(self):
        self._frame = None
        self._crops = {}

    def apply(self, frame, pixels):
        self._frame = frame
        display = Rect(0, 0, frame.width, frame.height)
        for image in frame.images:
            layer = next(layer for layer in frame.layers if image.id in layer.image_ids)
            x, y = image.x + layer.offset_x, image.y + layer.offset_y
            edges = (x, y, x + image.width, y + image.height)
            rect = Rect(*map(round, edges)).intersect(display)
            origin = rect.translate(-layer.offset_x, -layer.offset_y)
            self._crops[image.id] = origin, pixels[rect.slices].copy()

    def compose(self):
        frame = self._frame
        canvas = np.zeros((frame.height, frame.width, 4), np.uint8)
        for layer in frame.layers:
            clip = Rect(*map(int, get_clip_edges(layer, frame)))
            for image_id in layer.image_ids:
                origin, crop = self._crops[image_id]
                rect = origin.translate(layer.offset_x, layer.offset_y)
                shown = rect.intersect(clip)
                if shown.area:
                    canvas[shown.slices] = crop[shown.translate(-rect.left, -rect.top).slices]
        return canvas


def get_clip_edges(layer, frame):
    if clip := layer.clip:
        return clip.x, clip.y, clip.x + clip.width, clip.y + clip.height
    return 0, 0, frame.width, frame.height


def scale_picture(pixels, scale):
    """Return the BGR picture that a perfect viewer would show at `scale`."""
    height, width = int(pixels.shape[0] * scale), int(pixels.shape[1] * scale)
    scaled = cv2.resize(pixels[:, :, :3], None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    return scaled[:height, :width]
