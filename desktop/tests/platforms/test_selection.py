import pytest

from reachdeck_desktop.platforms.notifications import build_command
from reachdeck_desktop.platforms.selection import detect_linux_session


@pytest.mark.parametrize(
    ("environment", "expected"),
    [
        ({}, "headless"),
        ({"DISPLAY": ""}, "headless"),
        ({"DISPLAY": ":0"}, "x11"),
        ({"DISPLAY": ":0", "WAYLAND_DISPLAY": "wayland-0"}, "wayland"),
        ({"DISPLAY": ":0", "XDG_SESSION_TYPE": "wayland"}, "wayland"),
    ],
)
def test_linux_session_is_detected(environment, expected):
    assert detect_linux_session(environment) == expected


@pytest.mark.parametrize("platform", ["darwin", "win32"])
def test_notification_text_is_never_part_of_a_script(platform):
    assert build_command(platform, "'; exit", '"$(exit)') == build_command(platform, "", "")


def test_linux_notification_text_is_neither_an_option_nor_markup():
    assert build_command("linux", "--help", "<b>")[-3:] == ["--", "--help", "&lt;b&gt;"]
