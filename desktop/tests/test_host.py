"""The core, serving a minimal feature through a real hub."""

import asyncio
import json
from uuid import uuid4

import pytest

from reachdeck_desktop.access_log import get_access_log_path
from reachdeck_desktop.capabilities import TURNED_OFF_REASON, Capability
from reachdeck_desktop.connection import reconnect
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.feature import Feature
from reachdeck_desktop.generated.models import (
    Device,
    DeviceRequest,
    Empty,
    RequestOrigin,
    StreamClose,
)
from reachdeck_desktop.settings import get_settings_path, write_section
from tests.support.wait import wait_until


class ProbeFeature(Feature):
    def __init__(self):
        self.reason = None
        self.check_count = 0
        self.connect_count = 0
        self.closures = []

    async def check_capabilities(self, settings):
        self.check_count += 1
        return {Capability.TERMINAL: self.reason}

    async def start(self, context):
        self.context = context
        context.connection.on_connect(self._count_connect)

    async def close(self):
        pass

    def open_stream(self):
        request = StreamClose(stream_id=uuid4())
        self.context.accept_stream(request, Capability.TERMINAL, self.closures.append)

    def _count_connect(self):
        self.connect_count += 1


class FailingFeature(ProbeFeature):
    async def check_capabilities(self, settings):
        raise OSError("no such device")


@pytest.fixture
def feature():
    return ProbeFeature()


@pytest.fixture
async def computer(account, feature):
    computer = await account.serve_features(feature)
    await wait_until(lambda: feature.connect_count)
    return computer


def get_terminal_reason(device: Device):
    reasons = {item.capability: item.reason for item in device.unavailable_capabilities}
    return reasons.get("terminal")


async def test_lost_capability_is_registered_with_its_reason(account, computer, feature):
    feature.reason = "No shell"

    device = await account.wait_for_device(computer.id, lambda item: not item.capabilities)

    assert get_terminal_reason(device) == "No shell"


async def test_regained_capability_is_registered_again(account, computer, feature):
    feature.reason = "No shell"
    await account.wait_for_device(computer.id, lambda device: not device.capabilities)

    feature.reason = None

    await account.wait_for_device(computer.id, lambda device: device.capabilities == ["terminal"])


async def test_failing_check_leaves_other_capabilities_working(account, feature):
    computer = await account.serve_features(FailingFeature(), feature)

    await account.wait_for_device(computer.id, lambda device: device.capabilities == ["terminal"])


async def test_turning_a_capability_off_closes_its_streams(computer, feature):
    feature.open_stream()

    write_section("capabilities", {"terminal": False})

    [closure] = await wait_until(lambda: feature.closures)
    assert closure.message == TURNED_OFF_REASON


async def test_computer_itself_refuses_a_capability_that_is_off(account, computer, feature):
    write_section("capabilities", {"terminal": False})
    await account.wait_for_device(computer.id, get_terminal_reason)

    with pytest.raises(RequestError, match="Turned off"):
        feature.open_stream()


async def test_invalid_settings_keep_a_capability_off(account, computer, feature):
    write_section("capabilities", {"terminal": False})
    await account.wait_for_device(computer.id, get_terminal_reason)

    get_settings_path().write_text("[capabilities")
    check_count = feature.check_count
    await wait_until(lambda: feature.check_count > check_count + 1)

    assert not feature.context.has_capability(Capability.TERMINAL)


async def test_client_answers_again_after_a_hub_restart(hub, account, computer, feature):
    await asyncio.to_thread(hub.stop)
    await asyncio.to_thread(hub.start)
    await wait_until(lambda: feature.connect_count == 2)
    phone = await account.connect_device("Phone")

    ping = DeviceRequest(device_id=computer.id)
    assert await phone.connection.request("device:ping", ping, Empty) == Empty()


async def test_lost_socket_closes_each_stream_once(computer, feature):
    feature.open_stream()

    await feature.context.connection.disconnect()
    await computer.stop()

    assert [closure.reason for closure in feature.closures] == ["disconnected"]


async def test_client_replaces_a_socket_that_went_silent(hub, account, feature, monkeypatch):
    """After sleep or a network change, the socket looks open but carries nothing."""
    monkeypatch.setattr(reconnect, "HEARTBEAT_INTERVAL_SECONDS", 0.1)
    monkeypatch.setattr(reconnect, "HEARTBEAT_TIMEOUT_SECONDS", 2)
    await account.serve_features(feature)
    connect_count = await wait_until(lambda: feature.connect_count)

    with hub.suspend():
        await wait_until(lambda: not feature.context.connection.is_connected)

    await wait_until(lambda: feature.connect_count > connect_count)


async def test_device_name_cannot_forge_an_access_log_entry(computer, feature):
    origin = RequestOrigin(device_id=uuid4(), name='Phone"}\n{"device": "Other', kind="phone")

    feature.context.log_access(origin, "files.get", "/etc/hosts")

    [entry] = map(json.loads, get_access_log_path().read_text().splitlines())
    assert (entry["device"], entry["action"]) == (origin.name, "files.get")
