import re
from uuid import uuid4

import psutil
import pytest

from reachdeck_desktop.credentials import load_credentials
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.feature import FeatureContext
from reachdeck_desktop.generated.models import TerminalResize
from reachdeck_desktop.terminal import registry
from tests.support.wait import wait_until


def is_running(pid):
    try:
        return psutil.Process(pid).status() != psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return False


async def test_runs_a_login_shell_in_a_utf8_xterm(shell):
    output = await shell.run_command("echo $0 $TERM $(locale charmap) $(stty size)")

    assert b"-bash xterm-256color UTF-8 24 80" in output


async def test_shell_environment_holds_no_secret_of_the_client(client, monkeypatch):
    monkeypatch.setenv("REACHDECK_API_KEY", "model-key")
    _, token = load_credentials()

    output = await (await client.open_stream()).run_command("env")

    assert b"TERM=" in output
    assert token.encode() not in output
    assert b"REACHDECK_" not in output


async def test_starts_in_a_directory_whose_name_is_shell_syntax(client, home):
    directory = home / "a'; touch injected #"
    directory.mkdir()

    stream = await client.open_stream(working_directory=str(directory))

    assert str(directory).encode() in await stream.run_command("pwd")


async def test_refuses_a_missing_directory(client, home):
    with pytest.raises(RequestError) as error:
        await client.open_stream(working_directory=str(home / "missing"))

    assert error.value.code == "directory_missing"


async def test_reports_a_shell_that_cannot_start(client, monkeypatch):
    monkeypatch.setenv("SHELL", "/missing/shell")

    with pytest.raises(RequestError) as error:
        await client.open_stream()

    assert error.value.code == "shell_failed"


async def test_attaching_to_an_unknown_terminal_starts_no_shell(client):
    with pytest.raises(RequestError) as error:
        await client.open_stream(terminal_id=uuid4())

    assert error.value.code == "not_found"
    assert await client.list_sessions() == []


async def test_repeated_creation_starts_one_shell(client, shell):
    await client.open_stream(terminal_id=shell.terminal_id, create=True)

    assert len(await client.list_sessions()) == 1


async def test_refuses_more_sessions_than_the_limit(client, shell, monkeypatch):
    monkeypatch.setattr(registry, "MAX_SESSION_COUNT", 1)

    with pytest.raises(RequestError) as error:
        await client.open_stream()

    assert error.value.code == "limit_exceeded"


async def test_resize_reaches_the_shell(shell):
    shell.emit("term:resize", TerminalResize, cols=40, rows=10)

    assert b"10 40" in await shell.run_command("stty size")


async def test_ctrl_c_interrupts_the_foreground_program(shell):
    shell.send_input(b"sleep 600\r")
    await wait_until(lambda: shell.status.session.command == "sleep 600")

    shell.send_input(b"\x03")
    await wait_until(lambda: shell.status.session.command is None)

    assert b"status 130" in await shell.run_command("echo status $?")


async def test_list_shows_the_directory_relative_to_home(client, shell, home):
    await shell.run_command("mkdir site; cd site")

    [session] = await client.list_sessions()

    assert (session.display_directory, session.working_directory) == ("~/site", str(home / "site"))


async def test_reports_a_password_prompt(shell):
    shell.send_input(b"read -s -p 'Secret: '\r")
    await wait_until(lambda: shell.status.is_reading_secret)

    shell.send_input(b"hunter2\r")
    await wait_until(lambda: not shell.status.is_reading_secret)

    assert b"hunter2" not in shell.output


async def test_reports_the_exit_status_after_the_last_output(shell):
    shell.send_input(b"seq 20000; exit 3\r")

    await wait_until(lambda: shell.status.session.state == "closed")

    assert shell.status.session.exit_code == 3
    assert b"\n20000\r\n" in shell.output


async def test_reports_the_exit_while_a_background_job_holds_the_terminal(shell):
    output = await shell.run_command("sleep 600 & echo pid=$!")
    job = psutil.Process(int(re.search(rb"pid=(\d+)", output)[1]))
    shell.send_input(b"exit 0\r")

    try:
        await wait_until(lambda: shell.status.session.state == "closed")
    finally:
        job.kill()

    assert shell.status.session.exit_code == 0


async def test_close_ends_processes_that_ignore_the_hangup(client, shell):
    output = await shell.run_command("nohup sleep 600 >/dev/null 2>&1 & echo pids=$$,$!")
    pids = [int(pid) for pid in re.search(rb"pids=(\d+),(\d+)", output).groups()]

    await client.close_terminal(shell.terminal_id)

    await wait_until(lambda: not any(map(is_running, pids)))
    assert await client.list_sessions() == []
    assert shell.close_reason == "terminal_closed"


async def test_close_lets_a_job_save_its_state(client, shell, home, monkeypatch):
    monkeypatch.setattr("reachdeck_desktop.platforms.posix.pty.HANGUP_TIMEOUT_SECONDS", 8)
    (home / "job.sh").write_text(
        "trap 'trap \"\" HUP; sleep 0.2; : >saved; exit' HUP\n"
        ": >started; while :; do sleep 0.05; done\n"
    )
    await shell.run_command("(exec bash job.sh >/dev/null 2>&1) & true")
    await wait_until((home / "started").exists)

    await client.close_terminal(shell.terminal_id)

    assert (home / "saved").exists()


async def test_notifies_once_for_a_viewer_that_reconnects(client, monkeypatch):
    messages = []
    monkeypatch.setattr(FeatureContext, "notify_user", lambda _, title, text: messages.append(text))

    await client.resume_stream(await client.open_stream())

    assert messages == ["Phone opened a terminal on this computer."]
