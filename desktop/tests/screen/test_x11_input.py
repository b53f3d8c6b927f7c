"""Input from a viewer, through the hub, into programs on a real X server."""

import textwrap
import time
from contextlib import closing

import pytest

from reachdeck_desktop.generated.models import StreamClose
from reachdeck_desktop.platforms.x11.backend import X11Backend
from reachdeck_desktop.platforms.x11.keymap import MIN_BORROW_SECONDS
from tests.screen.viewer import create_button, create_key, create_text
from tests.support.wait import wait_until

CONTROL_MASK, LEFT_BUTTON_MASK = 0x4, 0x100
# More distinct characters than the US layout has spare keycodes.
CJK_TEXT = "".join(map(chr, range(0x4E00, 0x4E40)))


@pytest.mark.parametrize(
    ("layout", "text"),
    [
        ("fr", "qwe"),
        ("fr", "1@AZ~^"),
        ("ru", "ls -l Привет"),
        ("us", "âêË 日本語 🙂"),
    ],
    ids=["azerty", "azerty symbols", "cyrillic", "outside the layout"],
)
async def test_types_text_whatever_the_layout(x_server, viewer, layout, text):
    await x_server.run("setxkbmap", layout)
    read_line = await x_server.open_terminal()

    await viewer.send_input(create_text(text + "\n"))

    assert await read_line() == text


async def test_types_more_characters_than_there_are_spare_keycodes(x_server, viewer):
    read_line = await x_server.open_terminal()
    lines = textwrap.wrap(CJK_TEXT, 8)

    # The terminal reads each line before its keycodes are reused, however slow the machine is.
    typed_lines = []
    for line_index, line in enumerate(lines):
        await viewer.send_input(create_text(line + "\n"))
        typed_lines.append(await read_line(line_index))

    assert typed_lines == lines


async def test_waits_before_reusing_a_spare_keycode(x_server):
    with closing(X11Backend(x_server.name)) as backend:
        started_at = time.monotonic()

        backend.input.type_text(CJK_TEXT)

        assert time.monotonic() - started_at >= MIN_BORROW_SECONDS


async def test_types_text_while_caps_lock_is_on(x_server, viewer):
    read_line = await x_server.open_terminal()
    await x_server.run("xdotool", "key", "Caps_Lock")

    await viewer.send_input(create_text("aBé"))
    await x_server.run("xdotool", "key", "c", "Return")

    assert await read_line() == "aBéC"


async def test_types_text_while_a_second_layout_is_active(x_server, viewer):
    await x_server.run("setxkbmap", "us,ru", "-option", "grp:caps_toggle")
    read_line = await x_server.open_terminal()
    await x_server.run("xdotool", "key", "ISO_Next_Group")

    await viewer.send_input(create_text("qwe\n"))

    assert await read_line() == "qwe"


@pytest.mark.parametrize(
    ("edits", "expected"),
    [([("ㅁ", 0), ("마", 1), ("만", 1)], "만"), ([("teh", 0), ("he", 2)], "the")],
)
async def test_replaces_text_that_the_phone_corrected(x_server, viewer, edits, expected):
    read_line = await x_server.open_terminal()

    for text, delete_count in edits:
        await viewer.send_input(create_text(text, delete_count))
    await viewer.send_input(create_key("Enter"))

    assert await read_line() == expected


async def test_clicks_without_shift_after_a_capital_letter(x_server, viewer):
    read_events = await x_server.open_event_log()

    await viewer.send_input(create_text("A"), create_button())

    assert ("ButtonPress", 0, "1") in await read_events(6)


async def test_holds_modifiers_only_for_their_key(x_server, viewer):
    read_events = await x_server.open_event_log()

    await viewer.send_input(create_key("c", modifiers=["Control"]), create_key("F5"))

    presses = [event[1:] for event in await read_events(6) if event[0] == "KeyPress"]
    assert presses == [(0, "Control_L"), (CONTROL_MASK, "c"), (0, "F5")]


async def test_releases_keys_and_buttons_when_the_connection_is_lost(x_server, phone, viewer):
    read_events = await x_server.open_event_log()
    await viewer.send_input(create_key("Control", "down"), create_button(state="down"))

    await phone.connection.disconnect()

    assert (await read_events(4))[2:] == [
        ("ButtonRelease", CONTROL_MASK | LEFT_BUTTON_MASK, "1"),
        ("KeyRelease", CONTROL_MASK, "Control_L"),
    ]


async def test_accumulates_small_scroll_deltas_into_wheel_steps(x_server, viewer):
    read_events = await x_server.open_event_log()
    scroll = {"type": "scroll", "x": 400, "y": 300, "deltaX": 0, "deltaY": 10}

    await viewer.send_input(*[scroll] * 16, create_key("Escape"))

    presses = [detail for kind, _, detail in await read_events(6) if kind.endswith("Press")]
    assert presses == ["5", "5", "Escape"]


@pytest.mark.parametrize(
    ("action", "code"),
    [
        (create_button(x=801), "out_of_range"),
        (create_button(y=-1), "out_of_range"),
        (create_key("Hyper"), "unknown_key"),
        (create_key("\x03"), "unknown_key"),
    ],
)
async def test_refuses_a_whole_batch_with_bad_input_and_goes_on(x_server, viewer, action, code):
    read_line = await x_server.open_terminal()

    assert await viewer.send_input(create_text("refused"), action) == code

    await viewer.send_input(create_text("accepted\n"))
    assert await read_line() == "accepted"


async def test_applies_input_once_when_it_is_repeated_after_a_reconnect(x_server, viewers):
    read_line = await x_server.open_terminal()
    first = await viewers.open()
    await first.send_input(create_text("a"))
    first.emit("stream:close", StreamClose)

    second = await viewers.open(session_id=first.session_id)
    await second.send_input(create_text("a"))
    await second.send_input(create_text("b\n"))

    assert second.opened.input_sequence == 1
    assert await read_line() == "ab"


async def test_restores_the_keymap_after_the_last_viewer(x_server, viewer):
    async def has_borrowed_key():
        return "U65E5" in await x_server.run("xkbcomp", x_server.name, "-")

    async def is_restored():
        return not await has_borrowed_key()

    await viewer.send_input(create_text("日"))
    assert await has_borrowed_key()

    viewer.emit("stream:close", StreamClose)

    await wait_until(is_restored)
