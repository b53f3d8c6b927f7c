"""A simulated desktop, and an encoder whose frames go straight to a composer."""

import random
from uuid import uuid4

import cv2
import numpy as np

from reachdeck_desktop.generated.models import ScreenFrame, ScreenViewport
from reachdeck_desktop.screen import messages
from reachdeck_desktop.screen.encoder import FrameEncoder
from reachdeck_desktop.screen.geometry import Rect
from reachdeck_desktop.screen.quality import AUTO
from reachdeck_desktop.screen.view import create_view
from tests.screen.composer import Composer


def draw_text_page(width, height, seed=1):
    """Return lines of random words on bands of different greys."""
    generator = random.Random(seed)
    page = np.full((height, width, 4), 255, np.uint8)
    for top in range(0, height, 90):
        page[top : top + 90, :, :3] = generator.randint(140, 255)
    for baseline in range(16, height, 22):
        text = "".join(generator.choices("abcdefghijklmnopqrstuvwxyz    ", k=width // 8))
        font = cv2.FONT_HERSHEY_SIMPLEX
        cv2.putText(page, text, (4, baseline), font, 0.55, (20, 20, 20, 255), 1, cv2.LINE_AA)
    return page


class Pane:
    """A window that shows part of a larger page."""

    def __init__(self, rect, seed):
        self.rect = rect
        self.page = draw_text_page(rect.width + 300, rect.height + 3000, seed)
        self.scroll_x = self.scroll_y = 0

    def scroll(self, dx, dy):
        self.scroll_x = min(max(self.scroll_x + dx, 0), 300)
        self.scroll_y = min(max(self.scroll_y + dy, 0), 3000)


class SimulatedDesktop:
    def __init__(self, width, height, *rects):
        self.display = Rect(0, 0, width, height)
        self.background = np.full((height, width, 4), 70, np.uint8)
        self.panes = [Pane(rect, seed) for seed, rect in enumerate(rects)]

    def capture(self):
        pixels = self.background.copy()
        for pane in self.panes:
            shown = pane.rect.intersect(self.display)
            source = shown.translate(pane.scroll_x - pane.rect.left, pane.scroll_y - pane.rect.top)
            if shown.area:
                pixels[shown.slices] = pane.page[source.slices]
        return pixels


class EncodedViewer:
    def __init__(self, pixel_width=1170):
        self.viewport = ScreenViewport(pixel_width=pixel_width, pixel_height=2 * pixel_width)
        self.profile = AUTO
        self.byte_budget = 30_000
        self.encoder = FrameEncoder()
        self.composer = Composer()
        self.view = None
        self.now = 0.0

    def show(self, pixels):
        """Encode `pixels` one frame interval later, and return the frame or None."""
        self.now += 1 / 60
        height, width = pixels.shape[:2]
        self.view = create_view(self.viewport, width, height)
        encoded = self.encoder.encode(pixels, self.view, self.profile, self.byte_budget, self.now)
        if encoded is None:
            return None
        display = Rect(0, 0, width, height)
        frame = ScreenFrame(
            stream_id=uuid4(),
            sequence=1,
            display_id="main",
            width=width,
            height=height,
            images=[messages.describe_image(image) for image in encoded.images],
            data=b"".join(image.data for image in encoded.images),
            layers=[messages.describe_layer(layer, display) for layer in encoded.layers],
        )
        self.composer.apply(frame)
        return frame

    def settle(self, pixels):
        """Let time pass until the encoder has nothing more to send."""
        self.show(pixels)
        for _ in range(100):
            if self.encoder.refine_at is None:
                return
            self.now = max(self.now, self.encoder.refine_at)
            self.show(pixels)
        raise AssertionError("the encoder is still refining after 100 frames")
