"""Jobs whose desktop client has stopped."""

from reachdeck_hub.maintenance import Maintenance


async def test_job_fails_when_its_computer_leaves(job, computer):
    await computer.request("device:leave")

    assert (await job.fetch())["failure"]["code"] == "client_restarted"


async def test_queued_job_waits_for_a_computer_that_left(queued_job, computer):
    await computer.request("device:leave")

    assert await queued_job.fetch_state() == "queued"


async def test_job_outlives_the_leave_of_a_socket_that_does_not_serve_it(
    hub, clients, job, computer
):
    command = clients.create_client(hub.url, computer.token)
    await command.connect()

    await command.request("device:leave")

    assert await job.fetch_state() == "running"


async def test_job_fails_after_its_computer_signs_out(hub, job, computer):
    await computer.http.post("/auth/logout")

    await Maintenance(hub).fail_jobs_of_signed_out_devices()

    assert await job.fetch_state() == "failed"


async def test_job_of_a_disconnected_computer_carries_on(hub, job, computer):
    await computer.socket.disconnect()

    await Maintenance(hub).fail_jobs_of_signed_out_devices()

    assert await job.fetch_state() == "running"
