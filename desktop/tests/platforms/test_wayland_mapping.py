from reachdeck_desktop.platforms.wayland.mapping import create_displays, locate_point
from reachdeck_desktop.platforms.wayland.session import MonitorStream

SCALED_MONITOR = MonitorStream(node_id=40, size=(1920, 1080))
UNSIZED_MONITOR = MonitorStream(node_id=41, size=None)
DISPLAYS = create_displays([UNSIZED_MONITOR, SCALED_MONITOR], [(1280, 720), (3840, 2160)])


def test_pixel_on_a_scaled_monitor_maps_to_its_logical_point():
    point = DISPLAYS[1].convert_to_desktop(1920, 1080)

    assert locate_point(DISPLAYS, *point) == (1, 960, 540)


def test_monitor_without_a_logical_size_is_addressed_in_pixels():
    point = DISPLAYS[0].convert_to_desktop(1279, 719)

    assert locate_point(DISPLAYS, *point) == (0, 1279, 719)


def test_point_past_the_edge_stays_inside_its_monitor():
    _, _, y = locate_point(DISPLAYS, 10, 900)

    assert 719 < y < 720
