"""Chooses how sharply to encode, from the viewer's setting and a frame's byte budget."""

from dataclasses import dataclass, replace

from reachdeck_desktop.screen.jpeg import Encoding


@dataclass(frozen=True, slots=True)
class Level:
    """`size` is relative to the viewer's resolution, and `cost` to the bytes of level `HIGH`."""

    size: float
    quality: int
    cost: float
    is_final: bool = False
    # A scrolled image lands between the viewer's pixel rows. With twice the rows it stays sharp.
    has_extra_rows: bool = False
    # How far it may exceed the byte budget, and so lower the frame rate, before the next is used.
    budget_factor: float = 1

    def create_encoding(self, scale: float) -> Encoding:
        """Return the encoding for a viewer with `scale` physical pixels per display pixel."""
        scale_x = scale * self.size
        scale_y = min(2 * scale_x, 1) if self.has_extra_rows else scale_x
        return Encoding(scale_x, scale_y, self.quality, self.is_final or self.has_extra_rows)


FINAL = Level(1, 94, 2.4, is_final=True)
FINAL_DATA_SAVER = Level(1, 70, 1.0, is_final=True)
HIGH = Level(1, 70, 1.0)
MEDIUM = Level(0.8, 55, 0.55)
REDUCED_LEVELS = (Level(2 / 3, 45, 0.36), Level(0.5, 40, 0.2), Level(1 / 3, 35, 0.1))
SCROLL_LEVELS = (Level(1, 78, 1.55, has_extra_rows=True), Level(1, 50, 1.1, has_extra_rows=True))


@dataclass(frozen=True, slots=True)
class Profile:
    """A quality setting. The levels are ordered from the best to the cheapest."""

    final_level: Level
    motion_levels: tuple[Level, ...]
    scroll_levels: tuple[Level, ...]
    max_frame_rate: float
    # In motion, a frame occupies the link for at most about this long.
    frame_seconds: float
    max_frame_bytes: int


AUTO = Profile(
    final_level=FINAL,
    motion_levels=(HIGH, MEDIUM, replace(REDUCED_LEVELS[0], budget_factor=2), *REDUCED_LEVELS[1:]),
    scroll_levels=(*SCROLL_LEVELS, MEDIUM, *REDUCED_LEVELS),
    max_frame_rate=60,
    frame_seconds=0.028,
    max_frame_bytes=100_000,
)
SHARP = Profile(
    final_level=FINAL,
    motion_levels=(Level(1, 84, 1.4), HIGH),
    scroll_levels=SCROLL_LEVELS,
    max_frame_rate=60,
    frame_seconds=0.08,
    max_frame_bytes=300_000,
)
DATA_SAVER = Profile(
    final_level=FINAL_DATA_SAVER,
    motion_levels=REDUCED_LEVELS,
    scroll_levels=REDUCED_LEVELS,
    max_frame_rate=15,
    frame_seconds=0.06,
    max_frame_bytes=16_000,
)
PROFILES = {"auto": AUTO, "sharp": SHARP, "dataSaver": DATA_SAVER}

# Bytes per viewer pixel of a page of text at level `HIGH`.
TEXT_BYTES_PER_PIXEL = 0.2
# A smaller JPEG is mostly header, and says little about the content.
MIN_SAMPLE_PIXEL_COUNT = 4096
RATE_FLOOR_HALF_LIFE_SECONDS = 10


class SizeModel:
    """Predicts the size of a JPEG from the recent ones."""

    def __init__(self) -> None:
        self._bytes_per_pixel = TEXT_BYTES_PER_PIXEL

    def expect_new_content(self) -> None:
        """Assume text again, since a blank picture says nothing of the page that replaces it."""
        self._bytes_per_pixel = max(self._bytes_per_pixel, TEXT_BYTES_PER_PIXEL)

    def estimate_bytes(self, level: Level, pixel_count: float) -> float:
        """`pixel_count` is at the viewer's resolution."""
        return pixel_count * level.cost * self._bytes_per_pixel

    def choose_level(self, levels: tuple[Level, ...], pixel_count: float, budget: float) -> Level:
        for level in levels:
            if self.estimate_bytes(level, pixel_count) <= budget * level.budget_factor:
                return level
        return levels[-1]

    def record(self, level: Level, pixel_count: float, byte_count: int) -> None:
        if pixel_count >= MIN_SAMPLE_PIXEL_COUNT:
            weight = min(pixel_count / 500_000, 0.5)
            sample = byte_count / (pixel_count * level.cost)
            self._bytes_per_pixel += (sample - self._bytes_per_pixel) * weight


class QualityRate:
    """The rate that quality is chosen for, which follows a falling estimate only slowly.

    A viewer that is slow to draw looks like a slow link. Smaller frames would not relieve it, and
    would lower the estimate again, down to an illegible picture.
    """

    def __init__(self) -> None:
        self._floor = 0.0
        self._updated_at = 0.0

    def update(self, estimated_rate: float, now: float) -> float:
        decay = 0.5 ** ((now - self._updated_at) / RATE_FLOOR_HALF_LIFE_SECONDS)
        self._floor = max(self._floor * decay, estimated_rate / 2)
        self._updated_at = now
        return max(estimated_rate, self._floor)
