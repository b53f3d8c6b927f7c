"""The host's model of what a viewer shows: clipped layers of positioned images.

An image has a *core*, the pixels that it was sent for, and a slightly larger *drawn* rectangle.
The invariant is that the cores cover the display, and that at every pixel the topmost core, and
each margin above it, holds the latest capture's content.
"""

import itertools
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field, replace

import numpy as np

from reachdeck_desktop.screen.geometry import Mask, Rect
from reachdeck_desktop.screen.motion import Motion

# A layer that shows in a region moves with it if this much of its clip lies within the region.
MIN_MOVING_LAYER_OVERLAP = 0.75
# Up to this fraction of a moved region is repainted rather than mounting its images again.
MAX_REPAINT_FRACTION = 0.02


@dataclass(eq=False, slots=True)
class Placement:
    """An image in a layer. The rectangles are in display pixels, offset but not clipped."""

    image_id: int
    core: Rect
    drawn: Rect
    # The viewer scale that the image was made for.
    scale: float
    is_final: bool
    # When it is due to be replaced by a final image, unless it is one.
    refine_at: float


@dataclass(eq=False, slots=True)
class Layer:
    id: int
    clip: Rect
    offset_x: int = 0
    offset_y: int = 0
    placements: list[Placement] = field(default_factory=list)

    def draws_in(self, rect: Rect) -> bool:
        rect = rect.intersect(self.clip)
        return rect.area > 0 and any(item.drawn.overlaps(rect) for item in self.placements)


class Scene:
    def __init__(self, display: Rect, ids: Iterator[int] | None = None) -> None:
        self.display = display
        self.layers: list[Layer] = []
        self._ids = ids or itertools.count(1)

    def list_placements(self) -> list[tuple[Layer, Placement]]:
        """Return the placements, bottom to top."""
        return [(layer, item) for layer in self.layers for item in layer.placements]

    def add(self, placement: Placement, moving_region: Rect | None = None) -> None:
        """Put `placement` above everything that its core overlaps.

        With `moving_region`, it goes into a layer that will move with that region. It otherwise
        goes as low as it can, so that its margin does not lie over such a region.
        """
        overlapped = [i for i, layer in enumerate(self.layers) if layer.draws_in(placement.core)]
        drawn = placement.drawn.intersect(self.display)
        for layer in self.layers[max(overlapped, default=0) :]:
            if layer.clip == moving_region if moving_region else layer.clip.contains(drawn):
                layer.placements.append(placement)
                return
        index = len(self.layers) if moving_region else max(overlapped, default=-1) + 1
        clip = moving_region or self.display
        self.layers.insert(index, Layer(next(self._ids), clip, placements=[placement]))

    def get_visible_bounds(self, within: Rect) -> dict[Placement, Rect]:
        """Return the bounding box of each core's visible part inside `within`, if it has one."""
        placements = self.list_placements()
        cores = [item.core.intersect(layer.clip.intersect(within)) for layer, item in placements]
        # The owner of each cell of the grid that the cores' edges form.
        xs = sorted({x for core in cores for x in (core.left, core.right)})
        ys = sorted({y for core in cores for y in (core.top, core.bottom)})
        columns = {x: index for index, x in enumerate(xs)}
        rows = {y: index for index, y in enumerate(ys)}
        owners = np.full((len(ys), len(xs)), -1, np.int16)
        for index, core in enumerate(cores):
            owners[rows[core.top] : rows[core.bottom], columns[core.left] : columns[core.right]] = (
                index
            )
        cells = owners == np.arange(len(cores), dtype=np.int16)[:, None, None]
        if cells.size == 0:
            return {}
        in_rows, in_columns = cells.any(axis=2), cells.any(axis=1)
        edges = np.column_stack(
            (
                in_columns.argmax(axis=1),
                in_rows.argmax(axis=1),
                len(xs) - in_columns[:, ::-1].argmax(axis=1),
                len(ys) - in_rows[:, ::-1].argmax(axis=1),
            )
        ).tolist()
        return {
            item: Rect(xs[left], ys[top], xs[right], ys[bottom])
            for (_, item), (left, top, right, bottom), is_visible in zip(
                placements, edges, in_rows.any(axis=1).tolist(), strict=True
            )
            if is_visible
        }

    def remove_hidden(self) -> dict[Placement, Rect]:
        """Remove the placements whose cores are hidden, and return the others' visible bounds."""
        visible = self.get_visible_bounds(self.display)
        for layer in self.layers:
            layer.placements = [item for item in layer.placements if item in visible]
        self.layers = [layer for layer in self.layers if layer.placements]
        return visible

    def create_mask(self, is_selected: Callable[[Placement], bool]) -> Mask:
        """Return the mask of the pixels where a selected placement shows, margins included."""
        mask = np.zeros((self.display.height, self.display.width), np.bool_)
        for layer, item in self.list_placements():
            value = is_selected(item)
            mask[(item.drawn if value else item.core).intersect(layer.clip).slices] = value
        return mask

    def move(self, motion: Motion, stale: Mask, max_copy_count: int) -> list[Placement]:
        """Move what the region shows, and return the moved placements.

        The caller repaints the region outside `motion.destination`, and the pixels that this
        sets in `stale`. At most `max_copy_count` images are mounted a second time.
        """
        region = motion.region
        shown = self.get_visible_bounds(motion.source)
        moving = [layer for layer in self.layers if _is_part_of_region(layer, region, shown)]
        moving_items = {item for layer in moving for item in layer.placements}
        above = self.layers[self.layers.index(moving[0]) :] if moving else []
        obstacles = [
            (layer, item)
            for layer in above
            if layer not in moving
            for item in layer.placements
            if item.drawn.intersect(layer.clip).overlaps(region)
        ]
        overhangs = any(not region.contains(layer.clip) for layer in moving)
        if obstacles or overhangs or not moving_items.issuperset(shown):
            lost = self._find_lost_pixels(motion, moving_items, obstacles)
            is_costly = np.count_nonzero(lost) > MAX_REPAINT_FRACTION * region.area
            if is_costly and len(shown) <= max_copy_count:
                moving = self._copy_layers(shown)
            else:
                stale |= lost
                for layer, item in obstacles:
                    layer.placements.remove(item)
        for layer in moving:
            _move_layer(layer, motion)
        return [item for layer in moving for item in layer.placements]

    def _find_lost_pixels(
        self, motion: Motion, moving: set[Placement], obstacles: list[tuple[Layer, Placement]]
    ) -> Mask:
        """Return the pixels that go wrong if `moving` moves and `obstacles` are removed."""
        lost = self.create_mask(lambda item: item in moving)
        lost[motion.region.slices] = False
        left_behind = self.create_mask(lambda item: item not in moving)
        lost[motion.destination.slices] = left_behind[motion.source.slices]
        for layer, item in obstacles:
            lost[item.core.intersect(layer.clip).slices] = True
        return lost

    def _copy_layers(self, shown: dict[Placement, Rect]) -> list[Layer]:
        """Mount the placements of `shown` again, in new layers on top of the scene."""
        copies = [
            replace(layer, id=next(self._ids), placements=[replace(item) for item in items])
            for layer in self.layers
            if (items := [item for item in layer.placements if item in shown])
        ]
        self.layers += copies
        return copies


def _is_part_of_region(layer: Layer, region: Rect, shown: dict[Placement, Rect]) -> bool:
    overlap = layer.clip.intersect(region).area / layer.clip.area
    is_shown = any(item in shown for item in layer.placements)
    return overlap == 1 or (is_shown and overlap >= MIN_MOVING_LAYER_OVERLAP)


def _move_layer(layer: Layer, motion: Motion) -> None:
    dx, dy = motion.dx, motion.dy
    if layer.clip.contains(motion.source):
        layer.clip = motion.region
    else:
        layer.clip = layer.clip.translate(dx, dy).intersect(motion.destination)
    layer.offset_x += dx
    layer.offset_y += dy
    for item in layer.placements:
        item.core = item.core.translate(dx, dy)
        item.drawn = item.drawn.translate(dx, dy)
