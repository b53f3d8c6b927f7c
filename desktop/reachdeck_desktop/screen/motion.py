"""Finds the region that moved between two captures: a scrolled pane or a dragged window.

A wrong result costs bytes but never correctness, because the encoder compares the moved
picture with the capture afterwards.
"""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from reachdeck_desktop.screen.backend import Pixels
from reachdeck_desktop.screen.geometry import Mask, Rect

Vector = tuple[int, int]

PROBE_COUNT = 12
# Long enough that a row of text seldom repeats, and short enough to fit into a narrow pane.
PROBE_LENGTH = 64
MIN_PROBE_EDGE_COUNT = 4
MIN_VOTE_COUNT = 2
DECISIVE_VOTE_COUNT = 4
MAX_CANDIDATE_COUNT = 3
MIN_MOVED_AREA = 96 * 96
# In a video nothing translates, so the slow search in all directions runs on few of its frames.
FAILED_SEARCH_INTERVAL = 15
# Regions are scored on every fourth row.
SAMPLE_STEP = 4
# Changing the region remounts images, so the previous one is kept if it is nearly as good.
PREVIOUS_REGION_SCORE_RATIO = 0.9


@dataclass(frozen=True, slots=True)
class Motion:
    """The content of `region` moved by (`dx`, `dy`), and is clipped to `region`."""

    region: Rect
    dx: int
    dy: int

    @property
    def is_drag(self) -> bool:
        """Diagonal motion is taken for a dragged window, whose region travels with it."""
        return self.dx != 0 and self.dy != 0

    @property
    def destination(self) -> Rect:
        return self.region.intersect(self.region.translate(self.dx, self.dy))

    @property
    def source(self) -> Rect:
        return self.destination.translate(-self.dx, -self.dy)


def compare_pixels(first: Pixels, second: Pixels) -> Mask:
    """Return the mask of the pixels that differ."""
    return np.not_equal(first.view(np.uint32)[:, :, 0], second.view(np.uint32)[:, :, 0])


@dataclass(frozen=True, slots=True)
class _Probe:
    """A textured run of changed pixels in the current capture, which starts at (`x`, `y`)."""

    x: int
    y: int
    pixels: Pixels


class MotionDetector:
    def __init__(self) -> None:
        self._region: Rect | None = None
        self._failure_count = 0

    def detect(self, previous: Pixels, current: Pixels, changed: Mask, box: Rect) -> Motion | None:
        """Find the motion that explains most of `changed`, whose bounding box is `box`."""
        if box.area < MIN_MOVED_AREA or box.width <= PROBE_LENGTH:
            return None
        probes = _choose_probes(current[box.slices], changed[box.slices])
        searches = [_search_columns]
        if self._failure_count < 2 or self._failure_count % FAILED_SEARCH_INTERVAL == 0:
            searches.append(_search_plane)
        scorer = _Scorer(previous, current, changed)
        for search in searches:
            vectors = _count_votes(search(previous[box.slices], probes))
            if vectors and (motion := self._choose_motion(scorer, vectors, box)):
                self._region, self._failure_count = motion.region, 0
                return motion
        self._failure_count += 1
        return None

    def _choose_motion(self, scorer: "_Scorer", vectors: list[Vector], box: Rect) -> Motion | None:
        if len(vectors) > 1:
            vectors.sort(key=lambda vector: -scorer.score_motion(Motion(box, *vector)))
        dx, dy = vectors[0]
        is_scroll = not Motion(box, dx, dy).is_drag
        kept = Motion(self._region, dx, dy) if self._region and is_scroll else None
        kept_score = scorer.score_motion(kept) if kept else 0
        best_possible_score = scorer.count_changed(Motion(box, dx, dy).destination)
        if kept_score >= PREVIOUS_REGION_SCORE_RATIO * best_possible_score > 0:
            return kept
        fitted = scorer.fit_motion(dx, dy)
        score = scorer.score_motion(fitted)
        if fitted.destination.area < MIN_MOVED_AREA or score <= scorer.count_changed(box) / 10:
            return None
        return kept if kept_score >= PREVIOUS_REGION_SCORE_RATIO * score else fitted


def _choose_probes(current: Pixels, changed: Mask) -> list[_Probe]:
    probes = []
    last_start = changed.shape[1] - PROBE_LENGTH
    changed_rows = np.flatnonzero(changed.any(axis=1))
    for index in range(PROBE_COUNT):
        first = (2 * index + 1) * changed_rows.size // (2 * PROBE_COUNT)
        # The row may lie between two lines of text.
        for y in changed_rows[first : first + 16 : 5].tolist():
            row = current[y, : last_start + 1, 1]
            starts = np.flatnonzero((row[1:] != row[:-1]) & changed[y, 1 : last_start + 1]) + 1
            if starts.size >= MIN_PROBE_EDGE_COUNT:
                # Successive probes start at different fractions of their rows.
                x = int(starts[(index * 5 % PROBE_COUNT) * starts.size // (PROBE_COUNT + 1)])
                probes.append(_Probe(x, y, current[y : y + 1, x : x + PROBE_LENGTH]))
                break
    return probes


def _search_columns(previous: Pixels, probes: list[_Probe]) -> Iterator[Vector]:
    """Yield the offsets to each probe's nearest matches straight above and below it."""
    for probe in probes:
        column = previous[:, probe.x : probe.x + PROBE_LENGTH]
        offsets = probe.y - np.flatnonzero(~compare_pixels(column, probe.pixels).any(axis=1))
        for dy in (*offsets[offsets > 0][-1:], *offsets[offsets < 0][:1]):
            yield 0, int(dy)


def _search_plane(previous: Pixels, probes: list[_Probe]) -> Iterator[Vector]:
    """Yield the offsets to each probe's nearest matches before and after it, in reading order."""
    width = previous.shape[1]
    haystack = cv2.extractChannel(previous, 1).tobytes()
    for probe in probes:
        needle = probe.pixels[0, :, 1].tobytes()
        offset = probe.y * width + probe.x
        after = haystack.find(needle, offset + 1)
        before = haystack.rfind(needle, 0, offset + PROBE_LENGTH - 1)
        for match in (after, before):
            if match >= 0:
                yield probe.x - match % width, probe.y - match // width


def _count_votes(vectors: Iterator[Vector]) -> list[Vector]:
    """Return the leading candidates, and stop searching as soon as one is certain."""
    votes: Counter[Vector] = Counter()
    for vector in vectors:
        votes[vector] += 1
        if votes[vector] >= DECISIVE_VOTE_COUNT:
            break
    ranked = votes.most_common(MAX_CANDIDATE_COUNT)
    return [vector for vector, count in ranked if count >= max(MIN_VOTE_COUNT, ranked[0][1] / 2)]


class _Scorer:
    """A pixel scores 1 if the motion repairs it, and -1 if the motion breaks it."""

    def __init__(self, previous: Pixels, current: Pixels, changed: Mask) -> None:
        self._previous = previous
        self._current = current
        self._changed = changed

    def count_changed(self, rect: Rect) -> int:
        return int(np.count_nonzero(self._changed[rect.slices][::SAMPLE_STEP])) * SAMPLE_STEP

    def score_motion(self, motion: Motion) -> int:
        if motion.destination.area == 0:
            return 0
        return int(self._score_pixels(motion, SAMPLE_STEP).sum(dtype=np.int32)) * SAMPLE_STEP

    def fit_motion(self, dx: int, dy: int) -> Motion:
        """Return the motion by (`dx`, `dy`) whose region scores best."""
        height, width = self._changed.shape

        def create_motion(destination: Rect) -> Motion:
            return Motion(destination.unite(destination.translate(-dx, -dy)), dx, dy)

        limit = Motion(Rect(0, 0, width, height), dx, dy).destination
        destination = limit
        # Columns, rows, then columns again: the first pass still counts toolbars above the pane.
        for is_column_pass in (True, False, True):
            if is_column_pass:
                span = destination._replace(left=limit.left, right=limit.right)
                scores = self._score_pixels(create_motion(span), SAMPLE_STEP)
                start, end = _find_best_range(scores.sum(axis=0, dtype=np.int32))
                destination = span._replace(left=span.left + start, right=span.left + end)
            else:
                scores = self._score_pixels(create_motion(destination), 1)
                start, end = _find_best_range(scores.sum(axis=1, dtype=np.int32))
                destination = destination._replace(top=limit.top + start, bottom=limit.top + end)
        return create_motion(destination)

    def _score_pixels(self, motion: Motion, row_step: int) -> NDArray[np.int8]:
        destination = motion.destination.slices
        mismatched = compare_pixels(
            self._current[destination][::row_step], self._previous[motion.source.slices][::row_step]
        )
        return self._changed[destination][::row_step].view(np.int8) - mismatched.view(np.int8)


def _find_best_range(scores: NDArray[np.int32]) -> tuple[int, int]:
    """Return the widest non-empty range with the highest sum (Kadane's algorithm)."""
    sums = np.concatenate(([0], np.cumsum(scores)))
    gains = sums[1:] - np.minimum.accumulate(sums[:-1])
    end = len(gains) - int(gains[::-1].argmax())
    return int(sums[:end].argmin()), end
