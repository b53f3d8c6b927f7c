"""Turns successive captures into one viewer's frames: changes, moves, merges and refinement."""

import itertools
import math
from dataclasses import dataclass, replace

from reachdeck_desktop.screen.backend import Pixels
from reachdeck_desktop.screen.geometry import Mask, Rect, cover_mask, get_bounding_box
from reachdeck_desktop.screen.jpeg import Patch, encode_patch, plan_patch
from reachdeck_desktop.screen.merging import choose_merge
from reachdeck_desktop.screen.motion import Motion, MotionDetector, compare_pixels
from reachdeck_desktop.screen.quality import (
    REDUCED_LEVELS,
    TEXT_BYTES_PER_PIXEL,
    Level,
    Profile,
    SizeModel,
)
from reachdeck_desktop.screen.scene import Layer, Placement, Scene
from reachdeck_desktop.screen.view import View

MAX_SCENE_IMAGE_COUNT = 36
# A viewer keeps a scene mounted while it loads the next, so this bounds the two together.
MAX_MOUNTED_IMAGE_COUNT = 48
MAX_CHANGE_RECT_COUNT = 4
REFINE_DELAY_SECONDS = 0.25
# A final image that moved is only resampled, so a slowly printing terminal is not sent again.
MOVED_REFINE_DELAY_SECONDS = 1.0
# A change of at most this many viewer pixels, such as a typed character, is final at once.
MAX_IMMEDIATE_FINAL_PIXEL_COUNT = 60_000
MAX_REFINE_BAND_COUNT = 10
# Noise can be far larger than predicted, and the hub disconnects the sender of a 4 MB message.
MAX_FRAME_BYTES = 3_000_000
FALLBACK_QUALITY = 20


@dataclass(frozen=True, slots=True)
class EncodedImage:
    """`x` and `y` are in the coordinates of the image's layer."""

    id: int
    x: float
    y: float
    patch: Patch
    data: bytes


@dataclass(frozen=True, slots=True)
class EncodedFrame:
    """`layers` is valid until the next call to `encode`."""

    images: list[EncodedImage]
    layers: list[Layer]
    has_changes: bool


class FrameEncoder:
    def __init__(self) -> None:
        self._ids = itertools.count(1)
        self._scene = Scene(Rect(0, 0, 0, 0), self._ids)
        self._previous: Pixels | None = None
        self._detector = MotionDetector()
        self._sizes = SizeModel()
        self._changed_at = self._moved_at = -math.inf
        self._moved_region = Rect(0, 0, 0, 0)
        self._unsent: dict[Placement, tuple[Patch, Level]] = {}
        # When `encode` has something to send even if the capture is unchanged.
        self.refine_at: float | None = None

    def reset(self) -> None:
        """Make the next frame independent of all earlier ones."""
        self._previous = None

    def encode(
        self, pixels: Pixels, view: View, profile: Profile, byte_budget: float, now: float
    ) -> EncodedFrame | None:
        """Return the frame that brings the viewer to `pixels`, or None if it needs none."""
        mounted = {item for _, item in self._scene.list_placements()}
        motion, changes = self._find_changes(pixels, now)
        changes += self._find_coarse_rects(view)
        has_changes = motion is not None or bool(changes)

        if has_changes:
            if now - self._changed_at > REFINE_DELAY_SECONDS:
                self._sizes.expect_new_content()
            self._changed_at = now
        pixel_count = sum(view.count_pixels(rect) for rect in changes)
        levels = profile.scroll_levels if motion else profile.motion_levels
        if not motion and pixel_count <= MAX_IMMEDIATE_FINAL_PIXEL_COUNT:
            levels = (profile.final_level, *levels)
        # Merging sends each scrolled row about twice.
        level = self._sizes.choose_level(levels, pixel_count * (2 if motion else 1), byte_budget)
        for rect in changes:
            self._paint_change(rect, view, level, motion, now)

        spare_bytes = byte_budget - self._sizes.estimate_bytes(level, pixel_count)
        if spare_bytes > byte_budget / 2 and not (motion and motion.is_drag):
            # Half of the spare time is left free, so that the next change does not wait long.
            self._refine(view, profile.final_level, spare_bytes / 2, now)
        if has_changes or self._unsent:
            merge_level = level if has_changes else profile.final_level
            self._limit_image_count(mounted, view, merge_level, motion, now)
        images = self._encode_unsent(pixels)
        self.refine_at = min((item.refine_at for item in self._find_drafts(view)), default=None)
        if not has_changes and not images:
            return None
        return EncodedFrame(images, self._scene.layers, has_changes)

    def _find_changes(self, pixels: Pixels, now: float) -> tuple[Motion | None, list[Rect]]:
        """Apply any motion to the scene, and return it with the rectangles left to repaint."""
        previous, self._previous = self._previous, pixels
        display = Rect(0, 0, pixels.shape[1], pixels.shape[0])
        if previous is None or previous.shape != pixels.shape:
            self._scene = Scene(display, self._ids)
            self._detector = MotionDetector()
            return None, [display]
        if previous is pixels:
            return None, []
        changed = compare_pixels(previous, pixels)
        box = get_bounding_box(changed, display)
        if box is None:
            return None, []
        motion = self._detector.detect(previous, pixels, changed, box)
        if motion is None:
            return None, cover_mask(changed, box, MAX_CHANGE_RECT_COUNT)

        region, destination = motion.region, motion.destination
        self._moved_region, self._moved_at = region, now
        changed[destination.slices] = compare_pixels(
            previous[motion.source.slices], pixels[destination.slices]
        )
        free_count = MAX_MOUNTED_IMAGE_COUNT - len(self._scene.list_placements())
        for item in self._scene.move(motion, changed, free_count - MAX_CHANGE_RECT_COUNT):
            was_final = item.is_final or item.refine_at > now + REFINE_DELAY_SECONDS
            delay = MOVED_REFINE_DELAY_SECONDS if was_final else REFINE_DELAY_SECONDS
            item.is_final, item.refine_at = False, now + delay
        for exposed in region.subtract(destination):
            changed[exposed.slices] = True
        parts = (region, *display.subtract(region))
        return motion, [
            rect for part in parts for rect in cover_mask(changed, part, MAX_CHANGE_RECT_COUNT)
        ]

    def _find_coarse_rects(self, view: View) -> list[Rect]:
        """Return the parts of the viewport that a zoom, pan or scroll has left too coarse."""
        if not any(view.is_coarse(item.scale) for _, item in self._scene.list_placements()):
            return []
        mask = self._scene.create_mask(lambda item: view.is_coarse(item.scale))
        return cover_mask(mask, view.detail, 2)

    def _find_drafts(self, view: View) -> set[Placement]:
        """Return the placements in the viewport that are not final at the viewer's scale."""

        def is_draft(item: Placement) -> bool:
            return not item.is_final or not math.isclose(item.scale, view.scale, rel_tol=1e-3)

        if not any(is_draft(item) for _, item in self._scene.list_placements()):
            return set()
        return set(filter(is_draft, self._scene.get_visible_bounds(view.detail)))

    def _refine(self, view: View, level: Level, byte_budget: float, now: float) -> None:
        """Repaint one band of the drafts that have been still for long enough."""
        due = {item for item in self._find_drafts(view) if item.refine_at <= now}
        if not due:
            return
        mask: Mask = self._scene.create_mask(due.__contains__)
        # An image that reached into a region that is still moving would be discarded with it.
        is_moving = now < self._moved_at + REFINE_DELAY_SECONDS
        parts = view.detail.subtract(self._moved_region) if is_moving else [view.detail]
        rects = (rect for part in parts for rect in cover_mask(mask, part, MAX_CHANGE_RECT_COUNT))
        rect = next(rects, None)
        if rect is None:
            for item in due:
                item.refine_at = now + REFINE_DELAY_SECONDS
            return
        pixel_count = max(
            byte_budget / (level.cost * TEXT_BYTES_PER_PIXEL),
            view.count_pixels(view.detail) / MAX_REFINE_BAND_COUNT,
        )
        band_count = math.ceil(view.count_pixels(rect) / pixel_count)
        band = rect._replace(bottom=rect.top + math.ceil(rect.height / band_count))
        self._paint(band, view.scale, level, None, now)

    def _paint_change(
        self, rect: Rect, view: View, level: Level, motion: Motion | None, now: float
    ) -> None:
        detail = rect.intersect(view.detail)
        if detail.area < rect.area * 0.75:
            self._paint(rect, view.coarse_scale, REDUCED_LEVELS[0], motion, now)
            rect = detail
        if rect.area:
            self._paint(rect, view.scale, level, motion, now)

    def _paint(
        self, core: Rect, scale: float, level: Level, motion: Motion | None, now: float
    ) -> None:
        patch = plan_patch(core, self._scene.display, level.create_encoding(scale))
        refine_at = now + REFINE_DELAY_SECONDS
        item = Placement(next(self._ids), core, patch.bounds, scale, level.is_final, refine_at)
        self._scene.add(item, motion.region if motion and motion.region.contains(core) else None)
        self._unsent[item] = patch, level

    def _limit_image_count(
        self, mounted: set[Placement], view: View, level: Level, motion: Motion | None, now: float
    ) -> None:
        while True:
            visible = self._scene.remove_hidden()
            new_bounds = [rect for item, rect in visible.items() if item not in mounted]
            if len(mounted) + len(new_bounds) > MAX_MOUNTED_IMAGE_COUNT:
                rect = choose_merge(new_bounds, motion)
            elif len(visible) > MAX_SCENE_IMAGE_COUNT:
                rect = choose_merge(list(visible.values()), motion)
            else:
                return
            if rect.overlaps(view.detail):
                self._paint(rect, view.scale, level, motion, now)
            else:
                self._paint(rect, view.coarse_scale, REDUCED_LEVELS[0], motion, now)

    def _encode_unsent(self, pixels: Pixels) -> list[EncodedImage]:
        images = []
        for layer, item in self._scene.list_placements():
            if item in self._unsent:
                patch, level = self._unsent[item]
                data = encode_patch(pixels, patch)
                self._sizes.record(level, patch.bounds.area * item.scale**2, len(data))
                x, y = patch.columns.start - layer.offset_x, patch.rows.start - layer.offset_y
                images.append(EncodedImage(item.image_id, x, y, patch, data))
        if sum(len(image.data) for image in images) > MAX_FRAME_BYTES:
            for item in self._unsent:
                item.is_final = False
            images = [_encode_coarsely(image, pixels) for image in images]
        self._unsent.clear()
        return images


def _encode_coarsely(image: EncodedImage, pixels: Pixels) -> EncodedImage:
    patch = replace(image.patch, encoding=replace(image.patch.encoding, quality=FALLBACK_QUALITY))
    return replace(image, patch=patch, data=encode_patch(pixels, patch))
