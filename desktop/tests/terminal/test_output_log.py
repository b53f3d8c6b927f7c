from reachdeck_desktop.terminal.modes import ModeTracker
from reachdeck_desktop.terminal.output_log import GridSize, OutputLog
from reachdeck_desktop.terminal.replay_filter import ReplayFilter

WIDE, NARROW = GridSize(80, 24), GridSize(40, 24)


def test_read_stops_at_a_resize():
    log = OutputLog(WIDE)
    log.append(b"wide")
    log.record_size(NARROW)
    log.append(b"narrow")

    assert [log.read(0, 100), log.read(4, 100)] == [(b"wide", WIDE), (b"narrow", NARROW)]


def test_overflow_cuts_at_the_start_of_a_line():
    log = OutputLog(WIDE, capacity=100)

    log.append("日本語のテキスト\n".encode() * 10)

    assert log.read(log.start_offset, 100)[0].decode().startswith("日本語")


def test_line_without_an_end_stays_within_the_capacity():
    log = OutputLog(WIDE, capacity=100_000)

    for _ in range(1000):
        log.append(b"x" * 10_000)

    assert log.end_offset == 10_000_000
    assert log.end_offset - log.start_offset <= 100_000


def test_mode_that_was_reset_is_not_restored():
    modes = ModeTracker()

    modes.scan_output(b"\x1b[?1049h\x1b[?1000;1006h\x1b[?25l\x1b[?1049l\x1b[?1002l")

    assert modes.get_sequences() == "\x1b[?1006h\x1b[?25l"


def test_reset_sequences_undo_the_modes():
    modes = ModeTracker()

    modes.scan_output(b"\x1b[?1049h\x1b=\x1b[?25l")

    assert modes.get_reset_sequences() == "\x1b[?1049l\x1b>\x1b[?25h"


def test_replay_filter_removes_queries_and_bells_split_across_messages():
    replay_filter = ReplayFilter()
    messages = [b"a\x07\x1b[", b"6nb\x1b]11;?", b"\x07\x1b[1mc"]

    output = b"".join(replay_filter.filter_output(data, is_replay=True) for data in messages)

    assert output == b"ab\x1b[1mc"
