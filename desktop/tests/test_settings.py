from typing import get_args

import pytest

from reachdeck_desktop.capabilities import Capability, apply_switches
from reachdeck_desktop.generated.models import UnavailableCapability
from reachdeck_desktop.settings import (
    SettingsError,
    get_settings_path,
    load_settings,
    write_section,
)


def test_capabilities_match_the_contract():
    annotation = UnavailableCapability.model_fields["capability"].annotation

    assert set(get_args(annotation)) == set(Capability)


def test_file_saved_by_notepad_is_read():
    get_settings_path().write_bytes(b"\xef\xbb\xbf[capabilities]\r\nfiles = false\r\n")

    assert load_settings().capabilities.files is False


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("[capabilities]\nterminl = false", "capabilities.terminl"),
        ("[capabilites]\nterminal = false", "capabilites"),
        ("terminal = false", "terminal must be under a heading"),
        ("[capabilities]\nterminal = nope", "line 2"),
    ],
)
def test_mistake_is_named_instead_of_leaving_a_capability_on(text, expected):
    get_settings_path().write_text(text)

    with pytest.raises(SettingsError, match=expected):
        load_settings()


def test_writing_a_section_keeps_the_owner_s_comments():
    get_settings_path().write_text("# Office rule\n[capabilities]\nfiles = false\n")

    write_section("agent", {"model": "small"})

    assert get_settings_path().read_text().startswith("# Office rule\n")


def test_turning_off_the_view_also_turns_off_control():
    write_section("capabilities", {"screen_view": False})

    report = apply_switches(dict.fromkeys(Capability), load_settings())

    assert [capability for capability, reason in report.items() if reason] == [
        Capability.SCREEN_VIEW,
        Capability.SCREEN_CONTROL,
    ]
