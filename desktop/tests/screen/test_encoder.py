import cv2
import numpy as np
import pytest

from reachdeck_desktop.generated.models import ScreenRectangle
from reachdeck_desktop.screen.geometry import Rect
from reachdeck_desktop.screen.quality import DATA_SAVER, SHARP
from tests.screen.composer import scale_picture
from tests.screen.desktop import EncodedViewer, SimulatedDesktop

SIDEBAR, PANE = Rect(0, 60, 300, 720), Rect(300, 60, 1280, 720)


@pytest.fixture
def desktop():
    return SimulatedDesktop(1280, 720, SIDEBAR, PANE)


@pytest.fixture
def viewer(desktop):
    viewer = EncodedViewer(780)
    viewer.settle(desktop.capture())
    return viewer


def get_sent_area(frame):
    return sum(image.width * image.height for image in frame.images)


def test_sends_nothing_for_a_still_picture(desktop, viewer):
    viewer.now += 60

    assert viewer.show(desktop.capture()) is None


def test_sends_a_small_change_once_and_only_its_rectangle(desktop, viewer):
    desktop.background[10:30, 500:510] = 255

    frame = viewer.show(desktop.capture())

    assert get_sent_area(frame) < 30 * 20
    assert viewer.encoder.refine_at is None


@pytest.mark.parametrize(("dx", "dy"), [(0, 13), (0, 200), (25, 0)])
def test_sends_only_the_exposed_strip_of_a_pane_beside_a_sidebar(desktop, viewer, dx, dy):
    desktop.panes[1].scroll(dx, dy)

    frame = viewer.show(desktop.capture())

    exposed_area = dx * PANE.height + dy * PANE.width
    assert get_sent_area(frame) < exposed_area + 0.02 * PANE.area


def test_moves_a_dragged_window_instead_of_sending_it(viewer):
    desktop = SimulatedDesktop(1280, 720, Rect(100, 100, 700, 500))
    viewer.settle(desktop.capture())
    window = desktop.panes[0]

    for _ in range(40):
        window.rect = window.rect.translate(7, 3)
        frame = viewer.show(desktop.capture())

        assert get_sent_area(frame) < window.rect.area / 2


def test_keeps_text_legible_during_a_long_scroll(desktop, viewer):
    for _ in range(100):
        desktop.panes[1].scroll(0, 10)
        viewer.show(desktop.capture())

    scale = viewer.view.scale
    assert cv2.PSNR(viewer.composer.compose(scale), scale_picture(desktop.capture(), scale)) > 31


def test_sends_a_zoomed_region_at_full_resolution(desktop, viewer):
    viewer.viewport.region = ScreenRectangle(x=400, y=200, width=300, height=200)

    viewer.settle(desktop.capture())

    region = Rect(400, 200, 700, 400).slices
    assert cv2.PSNR(viewer.composer.compose()[region], desktop.capture()[region][:, :, :3]) > 40


def test_starts_over_after_a_change_of_resolution(viewer):
    frame = viewer.show(SimulatedDesktop(640, 480).capture())

    assert [layer.image_ids for layer in frame.layers] == [[frame.images[0].id]]


def test_keeps_a_frame_of_noise_within_the_message_limit():
    viewer = EncodedViewer(2560)
    viewer.profile = SHARP
    viewer.byte_budget = 1e9
    noise = np.random.default_rng(1).integers(0, 2, (1600, 2560, 4), np.uint8) * 255

    assert len(viewer.show(noise).data) < 3_000_000


def test_sends_fewer_bytes_in_data_saver(desktop, viewer):
    saver = EncodedViewer(780)
    saver.profile = DATA_SAVER
    saver.settle(desktop.capture())
    desktop.panes[1].scroll(0, 60)

    assert len(saver.show(desktop.capture()).data) < len(viewer.show(desktop.capture()).data) / 2
