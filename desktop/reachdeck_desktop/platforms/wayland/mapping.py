"""Lays the portal's monitors out as one desktop, and maps points back to them."""

import math
from collections.abc import Sequence

from reachdeck_desktop.platforms.wayland.session import MonitorStream
from reachdeck_desktop.screen.backend import Bounds, Display


def create_displays(
    streams: Sequence[MonitorStream], pixel_sizes: Sequence[tuple[int, int]]
) -> list[Display]:
    """Place the monitors side by side. The portal addresses input per monitor, so no other
    layout is needed, and some desktops don't tell theirs.
    """
    displays = []
    left = 0
    for index, (stream, pixel_size) in enumerate(zip(streams, pixel_sizes, strict=True)):
        width, height = stream.size or pixel_size
        bounds = Bounds(left, 0, width, height)
        displays.append(
            Display(str(index), f"Display {index + 1}", bounds, *pixel_size, index == 0)
        )
        left += width
    return displays


def locate_point(displays: Sequence[Display], x: float, y: float) -> tuple[int, float, float]:
    """Return the index of the display at a desktop point, and the point within that display."""
    index = max((index for index, item in enumerate(displays) if item.bounds.x <= x), default=0)
    bounds = displays[index].bounds
    # The portal refuses a point on or past the far edge.
    return (
        index,
        min(max(x - bounds.x, 0.0), math.nextafter(bounds.width, 0)),
        min(max(y, 0.0), math.nextafter(bounds.height, 0)),
    )
