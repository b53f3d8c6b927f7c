import pytest

from reachdeck_desktop.files.backend import Volume
from reachdeck_desktop.platforms.windows import mapping
from reachdeck_desktop.platforms.windows.file_system import WindowsFileSystem, create_volumes
from reachdeck_desktop.platforms.windows.mapping import KeyStroke
from reachdeck_desktop.screen.backend import NAMED_KEYS, Bounds


def test_every_pixel_of_the_virtual_desktop_is_addressed_exactly():
    desktop = Bounds(-1920, -200, 5760, 2360)

    for x in range(-1920, 3840):
        normalized_x, _ = mapping.normalize_point(x, 0, desktop)

        assert 0 <= normalized_x <= 65535
        assert normalized_x * 5760 // 65536 - 1920 == x


def test_monitor_left_of_the_primary_has_a_negative_origin():
    assert mapping.convert_rectangle(-2560, 0, 0, 1440) == Bounds(-2560, 0, 2560, 1440)


def test_every_named_key_has_its_own_virtual_key():
    virtual_keys = {mapping.NAMED_KEY_STROKES[key].virtual_key for key in NAMED_KEYS}

    assert len(virtual_keys) == len(NAMED_KEYS)


def test_character_behind_altgr_needs_control_and_alt():
    assert mapping.decode_key_scan("@", 0x651) == KeyStroke(0x51, modifiers=("Control", "Alt"))


def test_latin_shortcut_works_on_a_non_latin_layout():
    assert mapping.decode_key_scan("c", mapping.NO_KEY) == KeyStroke(0x43)


def test_character_on_no_keyboard_has_no_stroke():
    assert mapping.decode_key_scan("日", mapping.NO_KEY) is None


def test_emoji_is_typed_as_a_surrogate_pair():
    assert mapping.split_utf16_units("é🙂") == [0xE9, 0xD83D, 0xDE42]


def test_environment_block_is_sorted_without_regard_to_case():
    assert mapping.format_environment_block({"B": "2", "a": "1"}) == "a=1\0B=2\0\0"


def test_system_drive_is_listed_first():
    assert create_volumes(["C:\\", "D:\\"], "d:") == [Volume("D:", "D:\\"), Volume("C:", "C:\\")]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("a&b #1's.txt", "a&b #1's.txt"),
        ("console.log", "console.log"),
        ("what?.txt", "what_.txt"),
        ("C:report", "C_report"),
        ("notes.txt:stream", "notes.txt_stream"),
        ("nul", "_nul"),
        ("COM1.tar.gz", "_COM1.tar.gz"),
        ("aux .txt", "_aux .txt"),
        ("draft. ", "draft_"),
    ],
)
def test_reserved_names_are_replaced(name, expected):
    assert WindowsFileSystem().replace_reserved_name(name) == expected
