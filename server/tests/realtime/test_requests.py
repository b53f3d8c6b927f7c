import asyncio
from uuid import uuid4

import pytest

from reachdeck_hub import limits
from reachdeck_hub.realtime import relay
from tests.support.streams import create_screen_request
from tests.support.waiting import wait_until


async def wait_forever(_payload):
    await asyncio.Event().wait()


async def test_hub_sets_the_origin_whatever_the_sender_claims(phone, computer):
    forged_origin = {"deviceId": str(uuid4()), "name": "Forged", "kind": "computer"}

    await phone.request("device:ping", {"deviceId": computer.id, "origin": forged_origin})

    origin = (await computer.receive("device:ping"))["origin"]
    assert origin == {"deviceId": phone.id, "name": "Test phone", "kind": "phone"}


async def test_refusal_of_the_device_is_passed_on(phone, computer):
    computer.refuse("device:ping", "busy", "Try later")

    acknowledgement = await phone.call("device:ping", {"deviceId": computer.id})

    assert acknowledgement["error"] == {"code": "busy", "message": "Try later"}


async def test_result_outside_the_contract_is_not_passed_on(phone, computer):
    computer.answer("screen:open", {"displays": "none"})

    request = create_screen_request(computer, str(uuid4()))

    assert await phone.get_error_code("screen:open", request) == "invalid_reply"


async def test_missing_capability_is_refused_with_its_reason(account, phone):
    reasons = [{"capability": "screenView", "reason": "No display"}]
    server = await account.connect_device(capabilities=[], unavailableCapabilities=reasons)

    request = create_screen_request(server, str(uuid4()), "view")

    assert (await phone.call("screen:open", request))["error"] == {
        "code": "capability_unavailable",
        "message": "No display",
    }


async def test_device_that_left_is_offline(phone, computer):
    await computer.request("device:leave")

    assert await phone.get_error_code("device:ping", {"deviceId": computer.id}) == "device_offline"


async def test_session_without_a_device_cannot_reach_one(account, computer):
    await account.connect()

    code = await account.get_error_code("device:ping", {"deviceId": computer.id})

    assert code == "not_registered"


async def test_unanswered_request_times_out_and_leaves_no_callback(
    monkeypatch, hub, phone, computer
):
    monkeypatch.setattr(relay, "REQUEST_TIMEOUT_SECONDS", 0.05)
    computer.socket.on("device:ping", wait_forever)

    code = await phone.get_error_code("device:ping", {"deviceId": computer.id})

    callbacks = hub.socket_server.manager.callbacks[computer.socket.get_sid()]
    assert code == "device_offline"
    assert not any(callable(callback) for callback in callbacks.values())


async def test_pending_request_fails_when_the_device_disconnects(monkeypatch, hub, phone, computer):
    monkeypatch.setattr(relay, "REQUEST_TIMEOUT_SECONDS", 3600)
    computer.socket.on("device:ping", wait_forever)
    request = asyncio.create_task(phone.get_error_code("device:ping", {"deviceId": computer.id}))
    await wait_until(lambda: computer.socket.get_sid() in hub.socket_server.manager.callbacks)

    await computer.socket.disconnect()

    assert await request == "device_offline"


async def test_request_past_the_pending_limit_is_refused(monkeypatch, phone, computer):
    monkeypatch.setattr(limits, "MAX_PENDING_REQUESTS_PER_SOCKET", 1)
    computer.socket.on("device:ping", wait_forever)

    await phone.socket.emit("device:ping", {"deviceId": computer.id})

    assert await phone.get_error_code("device:ping", {"deviceId": computer.id}) == "limit_exceeded"


@pytest.mark.parametrize(
    ("event", "payload", "expected_code"),
    [
        ("no:such", {}, "unknown_event"),
        ("device:update", {}, "unknown_event"),
        ("device:register", "text", "invalid_request"),
        ("device:register", {"name": b"\xff"}, "invalid_request"),
        ("device:heartbeat", ({}, {}), "invalid_request"),
        ("device:ping", {"deviceId": "1"}, "invalid_request"),
    ],
)
async def test_malformed_event_gets_a_typed_error(phone, event, payload, expected_code):
    assert await phone.get_error_code(event, payload) == expected_code


@pytest.mark.parametrize(
    "packet", ["2[", "2[]", "2{}", "9", pytest.param("2" + "[" * 100_000, id="nested")]
)
async def test_malformed_packet_leaves_the_connection_open(phone, packet):
    await phone.socket.eio.send(packet)

    assert (await phone.call("device:heartbeat"))["ok"]
