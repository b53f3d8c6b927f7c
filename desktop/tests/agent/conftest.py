import asyncio
from uuid import uuid4

import pytest
from aiohttp.test_utils import TestServer

from reachdeck_desktop.agent.feature import AgentFeature
from reachdeck_desktop.agent.redaction import Redactor
from reachdeck_desktop.agent.settings import AgentSettings
from reachdeck_desktop.agent.tools.base import ToolContext
from reachdeck_desktop.agent.workspace import Workspace
from reachdeck_desktop.capabilities import Capability
from reachdeck_desktop.settings import write_section
from tests.agent.job_handle import create_job
from tests.agent.model_server import ModelServer

API_KEY = "secret-model-key"


class AgentWithShellAndFiles(AgentFeature):
    """Also reports the capabilities that the file and command tools depend on."""

    async def start(self, context):
        self.connection = context.connection
        await super().start(context)

    async def check_capabilities(self, settings):
        others = {Capability.FILES: None, Capability.TERMINAL: None}
        return others | await super().check_capabilities(settings)


@pytest.fixture
def home(tmp_path, monkeypatch):
    directory = tmp_path / "home"
    directory.mkdir()
    monkeypatch.setenv("HOME", str(directory))
    return directory


@pytest.fixture
async def model():
    model = ModelServer()
    server = TestServer(model.app)
    await server.start_server(shutdown_timeout=0.01)
    model.url = str(server.make_url("/v1"))
    yield model
    await server.close()


@pytest.fixture
def agent_settings(model):
    values = {"url": model.url, "model": "test-model", "api_key": API_KEY, "max_steps": 5}
    write_section("agent", values)


@pytest.fixture
async def computer(account, agent_settings, home):
    feature = AgentWithShellAndFiles()
    computer = await account.serve_features(feature)
    computer.connection = feature.connection
    return computer


@pytest.fixture
async def network(monkeypatch, computer):
    """Controls the served computer's connection. While the event is clear, it cannot reconnect."""
    is_up = asyncio.Event()
    is_up.set()
    connection = computer.connection
    connect = connection.connect

    async def connect_when_up(prepare):
        await is_up.wait()
        await connect(prepare)

    monkeypatch.setattr(connection, "connect", connect_when_up)
    return is_up


@pytest.fixture
async def job(phone, computer):
    return await create_job(phone, computer.id)


@pytest.fixture
def reported_output():
    return []


@pytest.fixture
def tool_context(home, config_directory, reported_output):
    return ToolContext(
        job_id=uuid4(),
        workspace=Workspace(home, home, config_directory),
        command_timeout_seconds=60,
        report_output=reported_output.append,
        wait_for_answer=None,
        screen=None,
        redactor=Redactor(AgentSettings(api_key=API_KEY)),
    )


@pytest.fixture
def prepare(tool_context):
    def prepare_action(tool, context=tool_context, **arguments):
        return tool.prepare(tool.input_model(**arguments), context)

    return prepare_action
