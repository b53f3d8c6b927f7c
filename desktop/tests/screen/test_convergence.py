"""After any changes, scrolls and viewport moves, the viewer's picture converges to the source."""

import random
from collections import deque

import cv2
import numpy as np
import pytest

from reachdeck_desktop.generated.models import ScreenRectangle
from reachdeck_desktop.screen.geometry import Rect
from reachdeck_desktop.screen.quality import AUTO, PROFILES
from tests.screen.composer import LosslessComposer, scale_picture
from tests.screen.desktop import EncodedViewer, SimulatedDesktop

WIDTH, HEIGHT = 800, 500
MAX_IMAGE_COUNT = 48
SEEDS = range(12)


def create_rect(generator, min_size, max_size):
    width, height = generator.randint(min_size, max_size), generator.randint(min_size, max_size)
    left, top = generator.randint(-40, WIDTH - 40), generator.randint(-40, HEIGHT - 40)
    return Rect(left, top, left + width, top + height)


def create_desktop(generator):
    main_pane = Rect(generator.choice([0, 130]), generator.choice([0, 45]), WIDTH - 14, HEIGHT)
    return SimulatedDesktop(
        WIDTH, HEIGHT, main_pane, create_rect(generator, 150, 400), create_rect(generator, 30, 200)
    )


def run_random_session(generator, desktop, viewer):
    """Yield each capture with its frame."""

    def paint_spots(count):
        for _ in range(count):
            picture = generator.choice([desktop.background, *(p.page for p in desktop.panes)])
            picture[create_rect(generator, 3, 60).intersect(desktop.display).slices] = (
                generator.randint(0, 255)
            )

    for _ in range(14):
        pane = generator.choice(desktop.panes)
        dx, dy = generator.choice([0, 0, generator.randint(-9, 9)]), generator.randint(-15, 30)
        kind = generator.choice(["scroll", "scroll", "drag", "spots", "jump", "zoom", "pause"])
        spot_count = generator.choice([0, 0, 1, 12])
        viewer.byte_budget = generator.choice([2_000, 30_000, 100_000])
        for _ in range(generator.randint(1, 30) if kind in ("scroll", "drag", "spots") else 1):
            if kind == "scroll":
                pane.scroll(dx, dy)
            elif kind == "drag":
                pane.rect = pane.rect.translate(dx, dy // 3)
            elif kind == "jump":
                pane.scroll(0, generator.randint(-900, 900))
            elif kind == "zoom":
                rect = create_rect(generator, 100, 900)
                region = ScreenRectangle(
                    x=rect.left, y=rect.top, width=rect.width, height=rect.height
                )
                viewer.viewport.region = generator.choice([None, region, region])
                viewer.profile = generator.choice([AUTO, PROFILES["sharp"]])
            elif kind == "pause":
                viewer.now += generator.uniform(0.1, 2)
            paint_spots(spot_count + (kind == "spots"))
            pixels = desktop.capture()
            yield pixels, viewer.show(pixels)


def get_worst_block_error(actual, expected, block_size):
    """Return the largest difference between the means of two corresponding blocks."""
    difference = actual[:, :, 1].astype(np.float32) - expected[:, :, 1]
    return np.abs(cv2.blur(difference, (block_size, block_size))).max()


@pytest.mark.parametrize("seed", SEEDS)
def test_converges_to_the_source_with_a_bounded_number_of_images(seed):
    generator = random.Random(seed)
    desktop, viewer = create_desktop(generator), EncodedViewer(generator.randint(380, 900))

    [(pixels, _)] = deque(run_random_session(generator, desktop, viewer), maxlen=1)
    viewer.viewport.region = None
    viewer.settle(pixels)

    scale = viewer.view.scale
    actual, expected = viewer.composer.compose(scale), scale_picture(pixels, scale)
    assert cv2.PSNR(actual, expected) > 38
    assert get_worst_block_error(actual, expected, 3) < 12
    assert viewer.composer.peak_mounted_count <= MAX_IMAGE_COUNT


@pytest.mark.parametrize("seed", SEEDS)
def test_shows_no_hole_or_stale_pixel_in_any_frame(seed):
    generator = random.Random(seed)
    desktop, viewer = create_desktop(generator), EncodedViewer(generator.randint(380, 900))
    composer = LosslessComposer()

    for pixels, frame in run_random_session(generator, desktop, viewer):
        if frame:
            composer.apply(frame, pixels)

        assert np.array_equal(composer.compose(), pixels)
