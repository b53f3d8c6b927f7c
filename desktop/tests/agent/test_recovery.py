"""Cancels, lost connections and restarts."""

import asyncio

import psutil

from reachdeck_desktop.credentials import load_credentials
from reachdeck_desktop.host import Host
from tests.agent.conftest import AgentWithShellAndFiles
from tests.agent.model_server import create_call, create_completion
from tests.support.wait import wait_until

DONE = create_completion("Done")


def is_running(pid):
    try:
        return psutil.Process(pid).status() != psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return False


async def start_sleeper(job, model, command="sleep 600 & echo $!; wait"):
    """Runs a command that prints a process id, and returns that id."""
    model.queue(create_call("run_command", command=command))
    await job.decide()
    await job.wait_for_output("\n")
    return int(await job.fetch_output())


async def test_cancel_ends_every_child_and_adds_no_step(job, model):
    pid = await start_sleeper(job, model)
    steps = await job.fetch_steps()

    await job.control("cancel")

    await wait_until(lambda: not is_running(pid))
    assert await job.fetch_steps() == steps


async def test_cancel_ends_a_daemon_of_an_earlier_command(job, model):
    pid = await start_sleeper(job, model, "setsid sleep 600 >/dev/null 2>&1 & echo $!")
    await wait_until(lambda: len(model.requests) == 2)
    assert is_running(pid)

    await job.control("cancel")

    await wait_until(lambda: not is_running(pid))


async def test_cancel_reaches_a_computer_that_was_offline(job, model, account, computer, network):
    pid = await start_sleeper(job, model)
    network.clear()
    await computer.connection.disconnect()
    await account.wait_for_device(computer.id, lambda device: not device.online)
    await job.control("cancel")
    assert is_running(pid)

    network.set()

    await wait_until(lambda: not is_running(pid))


async def test_steps_made_while_the_hub_is_down_are_stored_once_in_order(job, model, hub, home):
    command = (
        "echo 0; until [ -e go ]; do sleep 0.05; done; for i in 1 2 3; do echo $i; sleep 0.2; done"
    )
    model.queue(create_call("run_command", command=command), DONE)
    await job.decide()
    await job.wait_for_output("0")

    await asyncio.to_thread(hub.stop)
    try:
        (home / "go").touch()
        await wait_until(lambda: len(model.requests) == 2)
    finally:
        await asyncio.to_thread(hub.start)
    await job.wait_for_state("succeeded")

    assert await job.fetch_output() == "0\n1\n2\n3\n"


async def test_approving_twice_after_a_reconnect_runs_the_command_once(
    job, model, hub, phone, home
):
    model.queue(create_call("run_command", command="echo ran >> log"), DONE)
    await job.wait_for_state("awaiting_input")
    hub.stop()
    hub.start()
    await phone.connection.connect()

    reply = await job.decide()
    await job.control("reply", reply=reply)

    assert (await job.wait_for_state("succeeded")).prompt is None
    assert (home / "log").read_text() == "ran\n"


async def test_stopping_the_client_fails_the_job_and_ends_its_command(job, model, computer):
    pid = await start_sleeper(job, model)

    await computer.stop()

    assert (await job.wait_for_state("failed")).failure.code == "client_restarted"
    await wait_until(lambda: not is_running(pid))


async def restart_without_leaving(computer, network):
    """The hub gets no `device:leave`, as after a crash."""
    network.clear()
    await computer.connection.disconnect()
    await computer.stop()
    computer.task = asyncio.create_task(Host(*load_credentials(), [AgentWithShellAndFiles()]).run())


async def test_restart_fails_the_job_and_does_not_run_it_again(job, model, computer, network):
    pid = await start_sleeper(job, model)

    await restart_without_leaving(computer, network)

    assert (await job.wait_for_state("failed")).failure.code == "client_restarted"
    assert (len(model.requests), is_running(pid)) == (1, False)


async def test_restart_fails_a_job_that_waits_for_the_user(job, model, computer, network):
    model.queue(create_call("ask_user", question="Which branch?"))
    await job.wait_for_state("awaiting_input")

    await restart_without_leaving(computer, network)

    assert (await job.wait_for_state("failed")).prompt is None
