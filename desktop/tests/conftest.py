from contextlib import AsyncExitStack

import pytest
from aiosmtpd.controller import Controller

from tests.support.account import HubAccount
from tests.support.cli import CommandRunner
from tests.support.hub import HubProcess, create_database, find_free_port
from tests.support.mailbox import Mailbox


@pytest.fixture(autouse=True)
def config_directory(tmp_path_factory, monkeypatch):
    """Keeps every test away from the developer's own settings, keyring and desktop."""
    directory = tmp_path_factory.mktemp("config")
    monkeypatch.setenv("REACHDECK_CONFIG_DIR", str(directory))
    monkeypatch.setenv("DBUS_SESSION_BUS_ADDRESS", "disabled:")
    for name in ("DISPLAY", "WAYLAND_DISPLAY", "XDG_SESSION_TYPE"):
        monkeypatch.delenv(name, raising=False)
    return directory


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Mailbox(), "127.0.0.1", find_free_port(), ready_timeout=60)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def mailbox(smtp_server):
    return smtp_server.handler


@pytest.fixture(scope="session")
def hub(smtp_server):
    with create_database() as database_url:
        hub = HubProcess(database_url, smtp_server.port)
        hub.migrate()
        try:
            hub.start()
            yield hub
        finally:
            hub.stop()


@pytest.fixture
async def account(hub):
    async with AsyncExitStack() as cleanup:
        account = HubAccount(hub.url, cleanup)
        await account.sign_up()
        yield account


@pytest.fixture
async def phone(account):
    return await account.connect_device("Phone")


@pytest.fixture
async def cli():
    runner = CommandRunner()
    yield runner
    await runner.stop_all()
