import stat

import pytest

from reachdeck_desktop.connection.hub_api import HubApi
from reachdeck_desktop.credentials import load_account
from reachdeck_desktop.errors import SignedOutError
from reachdeck_desktop.generated.models import DeviceRename
from tests.support.hub import find_free_port


async def log_in(cli, account, *options, hub_url=None, password=None):
    return await cli.run(
        *("login", "--hub", hub_url or account.hub_url, "--email", account.email),
        *("--password-stdin", *options),
        stdin=password or account.password,
    )


async def log_in_with_code(cli, account, mailbox, answers):
    process = await cli.start("login", "--hub", account.hub_url, "--email", account.email, "--code")
    code = await mailbox.take_code(account.email)
    return await cli.finish(process, f"{code[:3]} {code[3:]}\n{answers}")


async def test_login_adds_an_offline_computer(cli, account):
    result = await log_in(cli, account, "--name", "Studio")

    assert result.exit_code == 0, result.stderr
    [device] = await account.api.list_devices()
    assert (device.name, device.kind, device.online) == ("Studio", "computer", False)


async def test_login_accepts_input_as_people_type_it(cli, account):
    result = await cli.run(
        *("login", "--hub", f" {account.hub_url.removeprefix('http://')}/ "),
        *("--email", f" {account.email.upper()}", "--password-stdin"),
        stdin=f"{account.password}\r\n",
    )

    assert result.exit_code == 0, result.stderr
    assert (load_account().hub_url, load_account().email) == (account.hub_url, account.email)


async def test_login_asks_for_what_the_options_leave_out(cli, account):
    result = await cli.run(
        "login", stdin=f"{account.hub_url}\n{account.email}\n{account.password}\n"
    )

    assert result.exit_code == 0, result.stderr


async def test_only_the_user_can_read_the_token(cli, account, config_directory):
    await log_in(cli, account)

    assert stat.S_IMODE((config_directory / "token").stat().st_mode) == 0o600


async def test_wrong_password_is_reported_in_one_line(cli, account):
    result = await log_in(cli, account, password="not the password")

    assert (result.exit_code, result.stderr) == (1, "Wrong credentials\n")


async def test_closed_port_is_reported_as_unreachable(cli, account):
    result = await log_in(cli, account, hub_url=f"http://127.0.0.1:{find_free_port()}")

    assert result.stderr.startswith("Hub unreachable")


async def test_address_without_a_hub_is_reported_as_incompatible(cli, account):
    result = await log_in(cli, account, hub_url=f"{account.hub_url}/blog")

    assert result.stderr.startswith("Not a compatible hub")


async def test_second_login_keeps_the_device_and_its_new_name(cli, account):
    await log_in(cli, account)
    device_id = load_account().device_id
    await account.api.send("PATCH", f"/devices/{device_id}", body=DeviceRename(name="Renamed"))
    await cli.run("logout")

    await log_in(cli, account)

    devices = await account.api.list_devices()
    assert [(device.id, device.name) for device in devices] == [(device_id, "Renamed")]


async def test_code_login_with_the_password_keeps_other_sessions(cli, account, mailbox):
    result = await log_in_with_code(cli, account, mailbox, f"{account.password}\n")

    assert result.exit_code == 0, result.stderr
    assert len(await account.api.list_devices()) == 1


async def test_code_login_without_the_password_ends_other_sessions(cli, account, mailbox):
    result = await log_in_with_code(cli, account, mailbox, "\ny\n")

    assert result.exit_code == 0, result.stderr
    with pytest.raises(SignedOutError):
        await account.api.list_devices()


async def test_logout_revokes_the_token(cli, account):
    _, token = await account.sign_in_computer()

    await cli.run("logout")

    async with HubApi(account.hub_url, token) as api:
        with pytest.raises(SignedOutError):
            await api.list_devices()
