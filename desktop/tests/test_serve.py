import json
import signal

import pytest

from reachdeck_desktop.generated.models import DeviceRequest, Empty
from reachdeck_desktop.settings import write_section


async def start_serving(cli, account):
    computer, _ = await account.sign_in_computer("Laptop")
    process = await cli.start("serve")
    await account.wait_for_device(computer.device_id, lambda device: device.online)
    return computer.device_id, process


async def test_serve_answers_a_ping(cli, account, phone):
    device_id, _ = await start_serving(cli, account)

    result = await phone.connection.request(
        "device:ping", DeviceRequest(device_id=device_id), Empty
    )

    assert result == Empty()


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
async def test_serve_leaves_cleanly_on_a_signal(cli, account, stop_signal):
    device_id, process = await start_serving(cli, account)

    process.send_signal(stop_signal)

    result = await cli.finish(process)
    assert result.exit_code == 0
    assert "Traceback" not in result.stderr
    await account.wait_for_device(device_id, lambda device: not device.online)


async def test_serve_before_login_says_to_sign_in(cli):
    result = await cli.run("serve")

    assert result.exit_code == 1
    assert "reachdeck login" in result.stderr


async def test_second_serve_says_that_one_is_running(cli, account):
    await start_serving(cli, account)

    result = await cli.run("serve")

    assert result.exit_code == 1
    assert "already running" in result.stderr


async def test_serve_starts_again_after_being_killed(cli, account):
    device_id, process = await start_serving(cli, account)
    process.kill()
    await account.wait_for_device(device_id, lambda device: not device.online)

    await cli.start("serve")

    await account.wait_for_device(device_id, lambda device: device.online)


async def test_revoked_client_stops_and_says_how_to_sign_in(cli, account):
    device_id, process = await start_serving(cli, account)

    await account.api.send("DELETE", f"/devices/{device_id}")

    result = await cli.finish(process)
    assert result.exit_code == 1
    assert result.stderr.endswith("Run `reachdeck login` to sign in again.\n")


async def test_logout_stops_serving_even_when_the_hub_is_down(cli, hub, account):
    _, process = await start_serving(cli, account)
    hub.stop()

    try:
        result = await cli.run("logout")
        await cli.finish(process)
    finally:
        hub.start()

    assert "Remove this computer in the app" in result.stderr


async def test_status_shows_the_running_instance(cli, account):
    _, process = await start_serving(cli, account)

    result = await cli.run("status")

    assert f"Yes, online (process {process.pid})" in result.stdout


async def test_status_shows_why_a_capability_is_missing(cli, account):
    await account.sign_in_computer()
    write_section("capabilities", {"terminal": False})

    result = await cli.run("status")

    [line] = [line for line in result.stdout.splitlines() if line.startswith("Terminal")]
    assert "Turned off" in line


async def test_devices_does_not_take_presence_from_serve(cli, account):
    await start_serving(cli, account)
    await cli.run("devices")

    result = await cli.run("devices", "--json")

    assert [(item["name"], item["online"]) for item in json.loads(result.stdout)] == [
        ("Laptop", True)
    ]


async def test_any_name_is_printed_to_a_pipe_with_a_legacy_encoding(cli, account, monkeypatch):
    await account.sign_in_computer("書斎")
    monkeypatch.setenv("PYTHONIOENCODING", "cp1252")

    result = await cli.run("devices")

    assert "書斎" in result.stdout
