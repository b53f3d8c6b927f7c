"""Chooses the rectangle to repaint when a scene has too many images."""

import numpy as np

from reachdeck_desktop.screen.geometry import IMAGE_OVERHEAD_AREA, Rect
from reachdeck_desktop.screen.motion import Motion

# Above 1, several small merges are preferred to a large one, which would delay its frame.
AREA_COST_EXPONENT = 1.2
MIN_LIFETIME_FRACTION = 0.02


def choose_merge(bounds: list[Rect], motion: Motion | None) -> Rect:
    """Return the bounding box of two of `bounds` that replaces images at the lowest cost each."""
    boxes = np.array(bounds)
    first, second = np.triu_indices(len(bounds), k=1)
    corners = np.minimum(boxes[first, :2], boxes[second, :2])
    opposite_corners = np.maximum(boxes[first, 2:], boxes[second, 2:])
    is_inside = (
        (corners[:, 0, None] <= boxes[:, 0])
        & (corners[:, 1, None] <= boxes[:, 1])
        & (opposite_corners[:, 0, None] >= boxes[:, 2])
        & (opposite_corners[:, 1, None] >= boxes[:, 3])
    )
    counts = is_inside.sum(axis=1)
    lifetimes = np.array([_get_lifetime_fraction(rect, motion) for rect in bounds])
    benefits = (counts - 1) * (is_inside @ lifetimes) / counts
    areas = (opposite_corners - corners).prod(axis=1)
    best = ((areas + IMAGE_OVERHEAD_AREA) ** AREA_COST_EXPONENT / benefits).argmin()
    return Rect(*corners[best].tolist(), *opposite_corners[best].tolist())


def _get_lifetime_fraction(rect: Rect, motion: Motion | None) -> float:
    """Return 1 for an image that stays, and nearly 0 for one that is about to scroll away."""
    if motion is None or not motion.region.contains(rect):
        return 1
    region = motion.region
    if abs(motion.dy) >= abs(motion.dx):
        position = ((rect.top + rect.bottom) / 2 - region.top) / region.height
        is_leaving_at_start = motion.dy < 0
    else:
        position = ((rect.left + rect.right) / 2 - region.left) / region.width
        is_leaving_at_start = motion.dx < 0
    return max(position if is_leaving_at_start else 1 - position, MIN_LIFETIME_FRACTION)
