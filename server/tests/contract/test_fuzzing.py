"""Seeded fuzzing. Hypothesis replaces one value of a valid request, so that it gets deep."""

import asyncio
import dataclasses
import subprocess
import sys

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from reachdeck_hub.files.schemas import MAX_FILE_SIZE
from tests.contract import cases
from tests.contract.operations import BEARER_ROUTES, CLIENT_EVENTS
from tests.contract.requests import send_route_case
from tests.support.raw_socket import open_raw_socket

AWKWARD_VALUES = st.sampled_from(
    [
        "",
        "a\x00b",
        "a\ud800",
        "https://example.com/\x00",
        "https://example.com/\udfff",
        "x" * 9000,
        "%_\\",
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
        2**31,
        2**63,
        -1,
        float("inf"),
    ]
)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(), children),
    max_leaves=4,
)
FUZZ_SETTINGS = settings(
    max_examples=60,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


@st.composite
def replace_one_value(draw, value, replacements):
    if isinstance(value, dict) and value:
        key = draw(st.sampled_from(list(value)))
        return {**value, key: draw(replace_one_value(value[key], replacements))}
    if isinstance(value, list) and value:
        return [draw(replace_one_value(value[0], replacements))]
    return draw(replacements)


async def check_property(strategy, check):
    """Runs the coroutine function `check` on the test's loop, for each example of `strategy`."""
    loop = asyncio.get_running_loop()

    @FUZZ_SETTINGS
    @given(strategy)
    def run_example(example):
        asyncio.run_coroutine_threadsafe(check(example), loop).result()

    await asyncio.to_thread(run_example)


@pytest.mark.parametrize("event", CLIENT_EVENTS)
async def test_no_payload_causes_an_internal_error(event, hub, clients, ids, phone, computer):
    sender = computer if event in cases.create_host_events(ids) else phone
    socket = await open_raw_socket(hub.url, clients)
    await socket.sign_in(sender.token)
    replacements = AWKWARD_VALUES | AWKWARD_VALUES | JSON_VALUES | st.binary(max_size=4)
    # The grants belong to a socket, so the raw one opens streams of its own.
    if sender is phone:
        for name, field in (("screen:open", "screen_stream"), ("term:open", "terminal_stream")):
            request = cases.create_event_cases(ids)[name]
            await socket.call(name, request)
            setattr(ids, field, request["streamId"])

    async def check(payload):
        acknowledgement = await socket.call(event, payload)
        assert acknowledgement["ok"] or acknowledgement["error"]["code"] != "internal_error"

    await check_property(
        replace_one_value(cases.create_event_cases(ids)[event], replacements), check
    )


@pytest.mark.parametrize("route", BEARER_ROUTES)
async def test_no_request_causes_a_server_error(route, ids, phone):
    case = cases.create_route_cases(ids)[route]
    parts = {name: value for name in ("path", "query", "body") if (value := getattr(case, name))}
    replacements = AWKWARD_VALUES | AWKWARD_VALUES | JSON_VALUES

    async def check(changed_parts):
        response = await send_route_case(phone, route, dataclasses.replace(case, **changed_parts))
        assert not response.is_server_error

    await check_property(replace_one_value(parts or {"body": {}}, replacements), check)


async def test_upload_past_the_largest_offset_is_refused(ids, phone):
    route = "PUT /files/upload"
    case = cases.create_route_cases(ids)[route]
    case.query["offset"] = MAX_FILE_SIZE

    assert (await send_route_case(phone, route, case)).json()["code"] == "invalid_request"


async def test_schemathesis_finds_no_server_error(hub, ids, phone, tmp_path):
    command = [
        *(sys.executable, "-m", "schemathesis.cli", "run", f"{hub.url}/openapi.json"),
        f"--header=Authorization: Bearer {phone.token}",
        "--checks=not_a_server_error,response_schema_conformance",
        "--phases=coverage,fuzzing",
        "--max-examples=15",
        "--seed=1",
        # These would end the session that the other requests use.
        "--exclude-operation-id=logOut",
        "--exclude-operation-id=deleteDevice",
    ]

    result = await asyncio.to_thread(
        subprocess.run, command, cwd=tmp_path, capture_output=True, text=True
    )

    assert result.returncode == 0, result.stdout + result.stderr
    assert "Test cases:" in result.stdout
