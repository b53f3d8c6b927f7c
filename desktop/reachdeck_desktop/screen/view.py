"""The resolution at which each part of a display is sent to a viewer."""

import math
from dataclasses import dataclass

from reachdeck_desktop.generated.models import ScreenViewport
from reachdeck_desktop.screen.geometry import Rect

# Display pixels around the viewport that are sharp too, so that a small pan needs no frame.
DETAIL_MARGIN = 48
# These bound a frame's size whatever the viewer asks for.
MIN_SCALE = 1 / 16
MAX_DETAIL_PIXEL_COUNT = 4_000_000


@dataclass(frozen=True, slots=True)
class View:
    """`detail` is sent at `scale`, in viewer pixels per display pixel, and the rest coarsely."""

    detail: Rect
    scale: float
    coarse_scale: float

    def is_coarse(self, scale: float) -> bool:
        """Tell whether an image made for `scale` looks blurred enough to replace it at once."""
        return scale < 0.7 * self.scale

    def count_pixels(self, rect: Rect) -> float:
        """Return the number of viewer pixels that `rect` is sent with."""
        detail_area = rect.intersect(self.detail).area
        return detail_area * self.scale**2 + (rect.area - detail_area) * self.coarse_scale**2 / 3


def create_view(viewport: ScreenViewport, width: int, height: int) -> View:
    """Fit `viewport` to a display of `width` x `height` pixels."""
    detail = display = Rect(0, 0, width, height)
    scale = fitted_scale = min(viewport.pixel_width / width, viewport.pixel_height / height)
    if region := viewport.region:
        left, top = math.floor(region.x), math.floor(region.y)
        shown = Rect(left, top, left + math.ceil(region.width), top + math.ceil(region.height))
        if shown.overlaps(display):
            detail = shown.inflate(DETAIL_MARGIN).intersect(display)
            scale = min(viewport.pixel_width / region.width, viewport.pixel_height / region.height)
    scale = max(min(scale, 1, math.sqrt(MAX_DETAIL_PIXEL_COUNT / detail.area)), MIN_SCALE)
    return View(detail, scale, min(max(fitted_scale, MIN_SCALE), scale))
