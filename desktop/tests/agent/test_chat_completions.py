import json

import pytest
from aiohttp import web

from reachdeck_desktop.agent.endpoint import check_endpoint
from reachdeck_desktop.agent.model.chat_completions import ChatCompletionsClient
from reachdeck_desktop.agent.model.client import ContextFullError, Message, ModelError
from reachdeck_desktop.agent.settings import AgentSettings
from tests.agent.model_server import create_completion
from tests.support.hub import find_free_port

GREETING = [Message("user", "Hi")]


@pytest.fixture
def request_reply(model):
    async def request(*replies, messages=GREETING, url=model.url):
        model.queue(*replies)
        settings = AgentSettings(url=url, model="test-model", api_key="key")
        return await ChatCompletionsClient(settings, (0, 0)).request_reply(messages, [])

    return request


def create_bare_calls(*arguments, finish_reason="stop"):
    calls = [{"function": {"name": "read_file", "arguments": value}} for value in arguments]
    return create_completion(None, finish_reason, tool_calls=calls)


async def test_calls_without_id_or_index_get_distinct_ids(request_reply):
    reply = await request_reply(create_bare_calls("{}", "{}"))

    assert len({call.id for call in reply.tool_calls if call.id}) == 2


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [
        ('{"path": "a"}', {"path": "a"}),
        ({"path": "a"}, {"path": "a"}),
        ("", {}),
        (None, {}),
        ('{"path": "a', None),
        ("[1]", None),
    ],
)
async def test_arguments_are_read_in_each_form(request_reply, arguments, expected):
    reply = await request_reply(create_bare_calls(arguments))

    assert reply.tool_calls[0].arguments == expected


async def test_calls_count_although_finish_reason_is_stop(request_reply):
    reply = await request_reply(create_bare_calls("{}", finish_reason="stop"))

    assert [call.name for call in reply.tool_calls] == ["read_file"]


async def test_calls_are_dropped_when_finish_reason_is_length(request_reply):
    reply = await request_reply(create_bare_calls("{}", finish_reason="length"))

    assert (reply.tool_calls, reply.is_truncated) == ([], True)


async def test_calls_go_back_with_ids_and_valid_json_strings(request_reply, model):
    reply = await request_reply(create_bare_calls('{"path', {"path": "a"}))

    history = [Message("assistant", "", reply.tool_calls)]
    await request_reply(create_completion("Done"), messages=history)

    sent_calls = model.get_last_message()["tool_calls"]
    assert [call["id"] for call in sent_calls] == [call.id for call in reply.tool_calls]
    assert [json.loads(call["function"]["arguments"]) for call in sent_calls] == [{}, {"path": "a"}]


@pytest.mark.parametrize("field", ["reasoning", "reasoning_content"])
async def test_reasoning_is_read_from_either_field(request_reply, field):
    reply = await request_reply(create_completion("Done", **{field: "Thinking"}))

    assert reply.reasoning == "Thinking"


async def test_empty_choices_are_retried(request_reply):
    assert (await request_reply({"choices": []}, create_completion("Done"))).text == "Done"


async def test_request_does_not_stream_and_carries_the_key(request_reply, model):
    await request_reply(create_completion("Done"))

    assert model.requests[0]["stream"] is False
    assert model.headers[0]["Authorization"] == "Bearer key"


async def test_loading_model_is_retried(request_reply):
    loading = web.Response(status=503, text="Loading model")

    assert (await request_reply(loading, create_completion("Done"))).text == "Done"


async def test_retries_end(request_reply):
    with pytest.raises(ModelError, match="HTTP 503"):
        await request_reply(*(web.Response(status=503) for _ in range(3)))


async def test_full_context_is_recognized(request_reply):
    body = "the request exceeds the available context size, try increasing it"

    with pytest.raises(ContextFullError):
        await request_reply(web.Response(status=400, text=body))


async def test_refused_key_is_not_quoted(request_reply):
    with pytest.raises(ModelError) as raised:
        await request_reply(web.Response(status=401, text="Incorrect key sk-ab***yz"))

    assert "sk-ab" not in str(raised.value)


async def test_connection_error_does_not_name_the_address(request_reply):
    with pytest.raises(ModelError) as raised:
        await request_reply(url=f"http://127.0.0.1:{find_free_port()}")

    assert "127.0.0.1" not in str(raised.value)


@pytest.mark.parametrize("path", ["", "/", "/v1", "/v1/", "/v1/chat/completions"])
def test_url_is_accepted_as_people_paste_it(path):
    settings = AgentSettings(url=f"http://localhost:11434{path}")

    assert str(settings.base_url) == "http://localhost:11434/v1"


async def test_endpoint_check_accepts_a_name_without_its_latest_tag(model):
    assert await check_endpoint(AgentSettings(url=model.url, model="test-model")) is None


async def test_endpoint_check_lists_the_models_when_the_name_is_wrong(model):
    assert "test-model:latest" in await check_endpoint(AgentSettings(url=model.url, model="other"))
