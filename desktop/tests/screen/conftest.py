from contextlib import AsyncExitStack

import pytest

from reachdeck_desktop.screen.feature import ScreenFeature
from tests.screen.viewer import Viewers
from tests.screen.x_server import XServer


@pytest.fixture
async def x_server(monkeypatch, tmp_path):
    async with AsyncExitStack() as cleanup:
        server = XServer(cleanup, tmp_path)
        await server.start()
        monkeypatch.setenv("DISPLAY", server.name)
        yield server


@pytest.fixture
async def computer(x_server, account):
    computer = await account.serve_features(ScreenFeature())
    yield computer
    await computer.stop()


@pytest.fixture
def viewers(phone, computer):
    return Viewers(phone.connection, computer.id)


@pytest.fixture
async def viewer(viewers):
    return await viewers.open()
