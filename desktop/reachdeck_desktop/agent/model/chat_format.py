"""Conversion between the agent's messages and chat-completions JSON."""

import base64
import json
import secrets
from collections.abc import Sequence
from typing import Any

from pydantic import BaseModel, TypeAdapter, ValidationError

from reachdeck_desktop.agent.model.client import Message, ModelReply, ToolCall, ToolDefinition

_ARGUMENTS_ADAPTER = TypeAdapter(dict[str, Any])


class _Function(BaseModel):
    name: str | None = None
    arguments: Any = None


class _ToolCall(BaseModel):
    id: str | None = None
    function: _Function


class _Message(BaseModel):
    content: str | None = None
    reasoning: str | None = None
    reasoning_content: str | None = None
    tool_calls: list[_ToolCall] | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice]


def encode_request(
    model_name: str, messages: Sequence[Message], tools: Sequence[ToolDefinition]
) -> dict[str, Any]:
    return {
        "model": model_name,
        "stream": False,
        "messages": [_encode_message(message) for message in messages],
        "tools": [_encode_tool(tool) for tool in tools],
    }


def _encode_tool(tool: ToolDefinition) -> dict[str, Any]:
    function = {"name": tool.name, "description": tool.description, "parameters": tool.input_schema}
    return {"type": "function", "function": function}


def _encode_message(message: Message) -> dict[str, Any]:
    encoded: dict[str, Any] = {"role": message.role, "content": message.text}
    if message.jpeg:
        data_uri = f"data:image/jpeg;base64,{base64.b64encode(message.jpeg).decode()}"
        encoded["content"] = [
            {"type": "text", "text": message.text},
            {"type": "image_url", "image_url": {"url": data_uri}},
        ]
    if message.tool_calls:
        encoded["tool_calls"] = [_encode_tool_call(call) for call in message.tool_calls]
    if message.tool_call_id:
        encoded["tool_call_id"] = message.tool_call_id
    return encoded


def _encode_tool_call(call: ToolCall) -> dict[str, Any]:
    # Servers refuse a history whose arguments are not valid JSON, even their own.
    function = {"name": call.name, "arguments": json.dumps(call.arguments or {})}
    return {"id": call.id, "type": "function", "function": function}


def decode_reply(body: bytes) -> ModelReply | None:
    """Returns None for an empty reply. Raises ValidationError if `body` is no completion."""
    choices = _Completion.model_validate_json(body).choices
    if not choices:
        return None
    message = choices[0].message
    is_truncated = choices[0].finish_reason == "length"
    calls = [] if is_truncated else message.tool_calls or []
    text = (message.content or "").strip()
    if not (text or calls or is_truncated):
        return None
    return ModelReply(
        text=text,
        reasoning=(message.reasoning or message.reasoning_content or "").strip(),
        tool_calls=[_decode_tool_call(call) for call in calls],
        is_truncated=is_truncated,
    )


def _decode_tool_call(call: _ToolCall) -> ToolCall:
    return ToolCall(
        id=call.id or f"call_{secrets.token_hex(6)}",
        name=call.function.name or "",
        arguments=_decode_arguments(call.function.arguments),
    )


def _decode_arguments(arguments: Any) -> dict[str, Any] | None:
    try:
        if arguments and isinstance(arguments, str):
            return _ARGUMENTS_ADAPTER.validate_json(arguments)
        return _ARGUMENTS_ADAPTER.validate_python(arguments or {})
    except ValidationError:
        return None
