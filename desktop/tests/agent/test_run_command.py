import asyncio
from dataclasses import replace

from reachdeck_desktop.agent.processes import kill_command_processes
from reachdeck_desktop.agent.tools.command_output import MAX_LIVE_LENGTH, MAX_TAIL_LENGTH
from reachdeck_desktop.agent.tools.run_command import RUN_COMMAND
from tests.agent.conftest import API_KEY
from tests.support.wait import wait_until


async def test_output_is_reported_while_the_command_runs(prepare, home, reported_output):
    command = "echo first; until [ -e done ]; do sleep 0.05; done"
    task = asyncio.create_task(prepare(RUN_COMMAND, command=command).run())

    await wait_until(lambda: "first\n" in reported_output)
    (home / "done").touch()

    assert (await task).text == "first\n[Exit code 0]"


async def test_failure_reports_stderr_and_the_exit_code(prepare):
    result = await prepare(RUN_COMMAND, command="echo bad >&2; exit 3").run()

    assert (result.is_error, result.text) == (True, "bad\n[Exit code 3]")


async def test_command_is_stopped_at_its_timeout(prepare, tool_context):
    context = replace(tool_context, command_timeout_seconds=0.2)

    result = await prepare(RUN_COMMAND, context, command="sleep 600").run()

    assert (result.is_error, result.text) == (True, "[Stopped after 0.2 seconds]")


async def test_large_output_keeps_only_its_start_and_end(prepare, reported_output):
    await prepare(RUN_COMMAND, command="seq 1000000").run()

    output = "".join(reported_output)
    assert len(output) < MAX_LIVE_LENGTH + MAX_TAIL_LENGTH + 100
    assert output.startswith("1\n2\n")
    assert output.endswith("999999\n1000000\n")


async def test_background_process_does_not_hold_up_the_command(prepare, tool_context):
    result = await prepare(RUN_COMMAND, command="sleep 600 & echo started").run()
    kill_command_processes(str(tool_context.job_id))

    assert result.text == "started\n[Exit code 0]"


async def test_command_that_reads_input_gets_end_of_file(prepare):
    assert not (await prepare(RUN_COMMAND, command="cat").run()).is_error


async def test_key_that_is_printed_in_two_parts_is_redacted(prepare, home, reported_output):
    command = (
        f"printf 'key={API_KEY[:9]}'; until [ -e done ]; do sleep 0.05; done; echo {API_KEY[9:]}"
    )
    task = asyncio.create_task(prepare(RUN_COMMAND, command=command).run())

    await wait_until(lambda: any(reported_output))
    (home / "done").touch()
    await task

    assert "".join(reported_output) == "key=[model key]\n"


async def test_output_that_ends_like_the_start_of_the_key_is_complete(prepare, reported_output):
    await prepare(RUN_COMMAND, command=f"printf {API_KEY[:3]}").run()

    assert "".join(reported_output) == API_KEY[:3]


async def test_command_does_not_inherit_the_clients_variables(prepare, monkeypatch):
    monkeypatch.setenv("REACHDECK_EXAMPLE", "client-value")

    assert "client-value" not in (await prepare(RUN_COMMAND, command="env").run()).text
