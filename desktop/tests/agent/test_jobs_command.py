import asyncio
import os
import pty

import pytest

from reachdeck_desktop.agent.job_follower import create_control
from reachdeck_desktop.agent.settings import AgentSettings
from reachdeck_desktop.settings import load_settings, write_section
from tests.agent.model_server import create_call, create_completion
from tests.support.wait import TIMEOUT_SECONDS


async def test_start_prints_the_timeline(cli, computer, model, home):
    (home / "notes.txt").touch()
    model.queue(create_call("list_directory"), create_completion("One \x1b[2J file"))

    result = await cli.run("jobs", "start", "laptop", "List files")

    assert result.exit_code == 0
    assert "> List ~\nnotes.txt\n\nOne \\x1b[2J file\n\n[Done]" in result.stdout


async def test_crlf_in_output_is_printed_as_a_newline(cli, computer, model, home):
    (home / "a.csv").write_bytes(b"name,size\r\nlog,3\r\n")
    model.queue(create_call("read_file", path="a.csv"), create_completion("Done"))

    result = await cli.run("jobs", "start", "laptop", "Read it")

    assert "name,size\nlog,3\n" in result.stdout


async def test_list_shows_a_job_of_the_phone(cli, job):
    await job.wait_for_state("running")

    assert f"{str(job.id)[:8]}  Running  Laptop" in (await cli.run("jobs")).stdout


async def test_list_shows_that_a_job_is_offline(cli, job, account, computer, network):
    await job.wait_for_state("running")
    network.clear()
    await computer.connection.disconnect()
    await account.wait_for_device(computer.id, lambda device: not device.online)

    assert f"{str(job.id)[:8]}  Offline  Laptop" in (await cli.run("jobs")).stdout


async def test_cancel_takes_the_start_of_an_id(cli, job):
    await cli.run("jobs", "cancel", str(job.id)[:8])

    assert (await job.fetch()).state == "cancelled"


async def test_follow_takes_an_approval_from_the_terminal(cli, job, model):
    model.queue(create_call("run_command", command="echo $((6 * 7))"), create_completion("Done"))
    keyboard, terminal = pty.openpty()
    process = await cli.start("jobs", "follow", job.id, stdin=terminal)
    async with asyncio.timeout(TIMEOUT_SECONDS):
        await process.stdout.readuntil(b"Allow?")

    os.write(keyboard, b"y\n")
    async with asyncio.timeout(TIMEOUT_SECONDS):
        stdout, _stderr = await process.communicate()
    os.close(keyboard)
    os.close(terminal)

    assert (process.returncode, b"42\n" in stdout) == (0, True)


@pytest.mark.parametrize("line", ["yes but only the logs", "a better idea: don't"])
async def test_sentence_is_a_follow_up_and_no_approval(job, model, line):
    model.queue(create_call("run_command", command="true"))

    assert create_control(await job.wait_for_state("awaiting_input"), line).action == "followup"


async def test_setup_keeps_the_limits_and_drops_the_old_key(cli, agent_settings, model):
    result = await cli.run("jobs", "setup", "--url", model.url, "--model", "test-model")

    settings = load_settings().read_section("agent", AgentSettings)
    assert "serves this model" in result.stdout
    assert (settings.max_steps, settings.api_key) == (5, None)


async def test_status_checks_the_endpoint(cli, account, model):
    await account.sign_in_computer()
    write_section("agent", {"url": model.url, "model": "missing-model"})

    assert "no model named missing-model" in (await cli.run("status")).stdout
