import pytest

from reachdeck_desktop.terminal.feature import TerminalFeature
from tests.terminal.viewer import TerminalClient


@pytest.fixture
def home(tmp_path, monkeypatch):
    (tmp_path / ".bash_profile").write_text("PS1='ready$ '\n")
    monkeypatch.setenv("HOME", str(tmp_path))
    monkeypatch.setenv("SHELL", "/bin/bash")
    return tmp_path


@pytest.fixture
async def computer(account, home):
    return await account.serve_features(TerminalFeature())


@pytest.fixture
def client(phone, computer):
    return TerminalClient(phone.connection, computer.id)


@pytest.fixture
async def shell(client):
    stream = await client.open_stream()
    await stream.wait_for_output(b"ready$ ")
    return stream
