"""Integer rectangles, and covering a pixel mask with a few of them."""

from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

Mask = NDArray[np.bool_]

BLOCK_SIZE = 16
# Encoding this many unchanged pixels costs about as much as sending and mounting one more image.
IMAGE_OVERHEAD_AREA = 128 * 128


class Rect(NamedTuple):
    """`right` and `bottom` are exclusive."""

    left: int
    top: int
    right: int
    bottom: int

    @property
    def width(self) -> int:
        return self.right - self.left

    @property
    def height(self) -> int:
        return self.bottom - self.top

    @property
    def area(self) -> int:
        return max(self.width, 0) * max(self.height, 0)

    @property
    def slices(self) -> tuple[slice, slice]:
        """The index of this rectangle in a picture or a mask."""
        return slice(self.top, self.bottom), slice(self.left, self.right)

    def intersect(self, other: "Rect") -> "Rect":
        """Return the common part, whose `area` is 0 if there is none."""
        left, top = max(self.left, other.left), max(self.top, other.top)
        right, bottom = min(self.right, other.right), min(self.bottom, other.bottom)
        return Rect(left, top, max(right, left), max(bottom, top))

    def overlaps(self, other: "Rect") -> bool:
        return self.intersect(other).area > 0

    def contains(self, other: "Rect") -> bool:
        return self.intersect(other) == other

    def unite(self, other: "Rect") -> "Rect":
        """Return the bounding box of both."""
        left, top = min(self.left, other.left), min(self.top, other.top)
        return Rect(left, top, max(self.right, other.right), max(self.bottom, other.bottom))

    def translate(self, dx: int, dy: int) -> "Rect":
        return Rect(self.left + dx, self.top + dy, self.right + dx, self.bottom + dy)

    def inflate(self, margin: int) -> "Rect":
        return Rect(
            self.left - margin, self.top - margin, self.right + margin, self.bottom + margin
        )

    def subtract(self, other: "Rect") -> list["Rect"]:
        """Return up to four disjoint rectangles that cover the part outside `other`."""
        hole = self.intersect(other)
        if hole.area == 0:
            return [self]
        pieces = (
            self._replace(bottom=hole.top),
            self._replace(top=hole.bottom),
            Rect(self.left, hole.top, hole.left, hole.bottom),
            Rect(hole.right, hole.top, self.right, hole.bottom),
        )
        return [piece for piece in pieces if piece.area]


def get_bounding_box(mask: Mask, within: Rect) -> Rect | None:
    """Return the bounding box of the set pixels of `mask` inside `within`."""
    part = mask[within.slices]
    rows = np.flatnonzero(part.any(axis=1))
    if rows.size == 0:
        return None
    top, bottom = int(rows[0]), int(rows[-1]) + 1
    columns = np.flatnonzero(part[top:bottom].any(axis=0))
    box = Rect(int(columns[0]), top, int(columns[-1]) + 1, bottom)
    return box.translate(within.left, within.top)


def cover_mask(mask: Mask, within: Rect, max_count: int) -> list[Rect]:
    """Cover the set pixels of `mask` inside `within` with at most `max_count` rectangles."""
    box = get_bounding_box(mask, within)
    if box is None:
        return []
    if box.area <= IMAGE_OVERHEAD_AREA:
        return [box]
    # Equal runs are stacked first, or a thin outline would be filled in, one cheap row at a time.
    rects = _merge_neighbours(_find_block_runs(mask, box), max_waste=0)
    max_waste = IMAGE_OVERHEAD_AREA
    while len(rects := _merge_neighbours(rects, max_waste)) > max_count:
        max_waste *= 2
    if sum(rect.area + IMAGE_OVERHEAD_AREA for rect in rects) > 0.8 * box.area:
        return [box]
    return [tight for rect in rects if (tight := get_bounding_box(mask, rect))]


def _find_block_runs(mask: Mask, box: Rect) -> list[Rect]:
    """Return the horizontal runs of blocks that hold a set pixel, top to bottom."""
    part = mask[box.slices]
    rows = [part[top : top + BLOCK_SIZE].any(axis=0) for top in range(0, box.height, BLOCK_SIZE)]
    # Wide blocks bridge the gaps between words, which keeps the number of runs low.
    block_width = 4 * BLOCK_SIZE
    blocks = np.logical_or.reduceat(np.array(rows), np.arange(0, box.width, block_width), axis=1)
    row_indexes, edges = np.nonzero(np.diff(blocks, axis=1, prepend=False, append=False))
    return [
        Rect(start * block_width, row * BLOCK_SIZE, end * block_width, (row + 1) * BLOCK_SIZE)
        .translate(box.left, box.top)
        .intersect(box)
        for row, start, end in zip(
            row_indexes[::2].tolist(), edges[::2].tolist(), edges[1::2].tolist(), strict=True
        )
    ]


def _merge_neighbours(rects: list[Rect], max_waste: int) -> list[Rect]:
    merged: list[Rect] = []
    for rect in rects:
        for index in reversed(range(len(merged))):
            union = rect.unite(merged[index])
            if union.area - rect.area - merged[index].area <= max_waste:
                rect = union
                del merged[index]
        merged.append(rect)
    return merged
