import pytest

from reachdeck_desktop.files.backend import Volume
from reachdeck_desktop.platforms.macos import mapping
from reachdeck_desktop.platforms.macos.file_system import MacFileSystem
from reachdeck_desktop.platforms.macos.mapping import KeyStroke
from reachdeck_desktop.screen.backend import NAMED_KEYS, Bounds

AZERTY_LAYOUT = {"q": 0, "a": 12}
RUSSIAN_LAYOUT = {"ф": 0, "с": 8}


def test_centre_of_a_retina_display_left_of_the_main_one():
    display = mapping.create_display(2, "Left", Bounds(-1920, 0, 1920, 1080), 2, is_primary=False)

    assert (display.pixel_width, display.pixel_height) == (3840, 2160)
    assert display.convert_to_desktop(1920, 1080) == (-960, 540)


def test_every_named_key_has_its_own_key_code():
    assert len({mapping.NAMED_KEY_STROKES[key].key_code for key in NAMED_KEYS}) == len(NAMED_KEYS)


def test_shortcut_follows_the_active_layout():
    assert mapping.find_key_stroke("a", AZERTY_LAYOUT) == KeyStroke(12)


def test_capital_letter_adds_shift():
    assert mapping.find_key_stroke("A", AZERTY_LAYOUT) == KeyStroke(12, mapping.SHIFT_FLAG)


@pytest.mark.parametrize(
    ("key", "expected"),
    [
        ("c", KeyStroke(8)),
        ("1", KeyStroke(18)),
        ("m", KeyStroke(46)),
        (" ", KeyStroke(49)),
        ("`", KeyStroke(50)),
        ("+", KeyStroke(24, mapping.SHIFT_FLAG)),
        ("?", KeyStroke(44, mapping.SHIFT_FLAG)),
    ],
)
def test_character_outside_the_layout_takes_its_us_position(key, expected):
    assert mapping.find_key_stroke(key, RUSSIAN_LAYOUT) == expected


def test_character_on_no_keyboard_has_no_stroke():
    assert mapping.find_key_stroke("日", AZERTY_LAYOUT) is None


def test_meta_is_the_command_flag():
    assert mapping.get_modifier_flags(["Meta", "c"]) == 0x100000


def test_emoji_is_two_utf16_units():
    assert mapping.count_utf16_units("🙂") == 2


@pytest.mark.parametrize(
    ("button", "position", "delay", "expected_count"),
    [
        ("left", (101, 100), 0.2, 2),
        ("left", (100, 100), 0.6, 1),
        ("left", (140, 100), 0.2, 1),
        ("right", (100, 100), 0.2, 1),
    ],
)
def test_only_a_quick_nearby_press_is_a_double_click(button, position, delay, expected_count):
    counter = mapping.ClickCounter(interval_seconds=0.5)
    counter.record_press("left", (100, 100), now=0)

    counter.record_press(button, position, now=delay)

    assert counter.count == expected_count


def test_volumes_start_with_the_named_system_volume(tmp_path):
    (tmp_path / "Macintosh HD").symlink_to("/")
    for name in ("Backup", ".timemachine", "com.apple.TimeMachine.localsnapshots"):
        (tmp_path / name).mkdir()

    assert MacFileSystem(tmp_path).list_volumes() == [
        Volume("Macintosh HD", "/"),
        Volume("Backup", str(tmp_path / "Backup")),
    ]
