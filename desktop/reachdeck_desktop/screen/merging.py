"""Chooses the rectangle to repaint when a scene has too many images."""

import numpy as np

from reachdeck_desktop.screen.geometry import IMAGE_OVERHEAD_AREA, Rect


def choose_merge(bounds: list[Rect], is_unsent: list[bool], counts: list[bool]) -> Rect:
    """Return the rectangle that replaces images at the lowest cost for each.

    `bounds` are the images' visible bounds. Repainting an image that `is_unsent` costs nothing.
    At least two of the images whose `counts` is true lie within the result.
    """
    boxes = np.array(bounds, np.int32)
    counted = np.array(counts)
    first, second = (np.flatnonzero(counted)[i] for i in np.triu_indices(counted.sum(), k=1))
    unions = np.hstack(
        (
            np.minimum(boxes[first, :2], boxes[second, :2]),
            np.maximum(boxes[first, 2:], boxes[second, 2:]),
        )
    )
    is_inside = (
        (unions[:, 0, None] <= boxes[:, 0])
        & (unions[:, 1, None] <= boxes[:, 1])
        & (unions[:, 2, None] >= boxes[:, 2])
        & (unions[:, 3, None] >= boxes[:, 3])
    )
    areas = (unions[:, 2] - unions[:, 0]) * (unions[:, 3] - unions[:, 1])
    unsent_areas = np.array([rect.area for rect in bounds]) * is_unsent
    extra_areas = np.maximum(areas - is_inside @ unsent_areas, 0)
    overheads = IMAGE_OVERHEAD_AREA * (1 - is_inside @ np.array(is_unsent, np.int64))
    # The exponent prefers several small merges to a large one, which would delay its frame.
    costs = np.maximum(extra_areas + overheads, 0) ** 1.2 / ((is_inside & counted).sum(axis=1) - 1)
    return Rect(*unions[costs.argmin()].tolist())
