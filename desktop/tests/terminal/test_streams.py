import asyncio

from reachdeck_desktop.generated.models import TerminalReply
from reachdeck_desktop.terminal import viewer_stream
from reachdeck_desktop.terminal.output_log import DEFAULT_CAPACITY
from tests.support.wait import wait_until


async def run_unattended(stream, home, command):
    """Run `command` after `stream` has closed, and wait for it to finish."""
    stream.send_input(f"until [ -e start ]; do sleep 0.05; done; {command}; touch end\r".encode())
    await stream.close()
    (home / "start").touch()
    await wait_until((home / "end").exists)


async def test_output_of_an_absence_is_complete_on_return(client, shell, home):
    await run_unattended(shell, home, "seq 5000")

    resumed = await client.resume_stream(shell)

    await resumed.wait_for_output(b"".join(b"%d\r\n" % number for number in range(1, 5001)))
    assert resumed.gaps == []


async def test_only_earlier_output_is_marked_as_replayed(client, shell):
    second = await client.open_stream(terminal_id=shell.terminal_id)

    await second.run_command("true")

    assert second.messages[0].is_replay
    assert not second.messages[-1].is_replay


async def test_overflow_is_a_gap_that_carries_the_modes(client, shell, home):
    await run_unattended(shell, home, r"printf '\e[?1049h\e[?1h'; seq 600000")

    resumed = await client.resume_stream(shell)
    await resumed.wait_for_output(b"\n600000\r\n")

    assert [gap.modes for gap in resumed.gaps] == ["\x1b[?1049h\x1b[?1h"]
    assert len(resumed.output) <= DEFAULT_CAPACITY + 1024


async def test_gap_makes_the_program_redraw(client, shell, home):
    await shell.run_command("trap 'echo re$((1))drawn' WINCH")
    await run_unattended(shell, home, "seq 600000")

    resumed = await client.resume_stream(shell)
    await resumed.wait_for_output(b"\n600000\r\n")

    assert b"re1drawn" in resumed.output + await resumed.run_command("true")


async def test_bulk_output_is_compressed(shell):
    output = await shell.run_command("yes 'Compiling module' | head -20000")

    assert sum(len(message.data) for message in shell.messages) < len(output) / 4


async def test_program_blocks_while_the_viewer_withholds_credit(shell, home, monkeypatch):
    monkeypatch.setattr(viewer_stream, "STALL_SECONDS", 600)
    shell.is_acknowledging = False

    shell.send_input(b"seq 200000; touch end\r")
    await shell.wait_for_output(b"\n100\r\n")
    # Without flow control the program ends in a fraction of this time.
    await asyncio.sleep(1)

    assert not (home / "end").exists()
    assert len(shell.output) < 64 * 1024


async def test_stalled_viewer_stops_blocking_the_program(shell, home, monkeypatch):
    monkeypatch.setattr(viewer_stream, "STALL_SECONDS", 0.1)
    shell.is_acknowledging = False

    shell.send_input(b"seq 200000; touch end\r")

    assert await wait_until((home / "end").exists)


async def test_paste_into_a_slow_reader_arrives_whole(shell, home):
    lines = [b"%099d\n" % number for number in range(1000)]
    reader = 'for _ in $(seq 1000); do read -r line; echo "$line"; sleep 0.001; done >pasted'
    shell.send_input(f"echo st''arted; {reader}; touch end\r".encode())
    await shell.wait_for_output(b"started")

    for start in range(0, 1000, 100):
        shell.send_input(b"".join(lines[start : start + 100]))
    await wait_until((home / "end").exists)

    assert (home / "pasted").read_bytes() == b"".join(lines)


async def test_stale_input_never_reaches_the_shell(client, shell):
    shell.send_input(b"echo stale\r", age_seconds=30)
    await wait_until(lambda: shell.close_reason == "input_refused")

    resumed = await client.resume_stream(shell)

    assert resumed.input_offset == 0
    assert b"stale" not in await resumed.run_command("true")


async def test_repeated_input_is_refused(client, shell, home):
    await shell.run_command("echo once >>count")
    shell.input_offset = 0

    shell.send_input(b"echo once >>count\r")
    await wait_until(lambda: shell.close_reason == "input_refused")

    await (await client.resume_stream(shell)).run_command("true")
    assert (home / "count").read_text() == "once\n"


async def test_new_stream_replaces_the_older_one_of_its_viewer(client, shell):
    await client.resume_stream(shell)

    assert await wait_until(lambda: shell.close_reason) == "replaced"


async def test_typing_gives_the_terminal_the_size_of_the_typist(client, shell):
    second = await client.open_stream(terminal_id=shell.terminal_id, cols=40, rows=10)

    assert b"10 40" in await second.run_command("stty size")
    assert b"24 80" in await shell.run_command("stty size")


async def test_only_the_active_viewer_answers_a_query(client, shell):
    second = await client.open_stream(terminal_id=shell.terminal_id)

    shell.emit("term:reply", TerminalReply, data=b"inactive")
    await client.list_sessions()
    second.emit("term:reply", TerminalReply, data=b"current")

    await second.wait_for_output(b"current")
    assert b"inactive" not in second.output
