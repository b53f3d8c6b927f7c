"""What the agent loop needs from a language model."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Literal, Protocol


class ModelError(Exception):
    """The endpoint gave no usable reply."""


class ContextFullError(ModelError):
    """The request does not fit the model's context."""


@dataclass(frozen=True)
class ToolDefinition:
    name: str
    description: str
    input_schema: dict[str, Any]


@dataclass(frozen=True)
class ToolCall:
    id: str
    name: str
    # None when the model's arguments were not a JSON object.
    arguments: dict[str, Any] | None


@dataclass(frozen=True)
class Message:
    role: Literal["system", "user", "assistant", "tool"]
    text: str
    tool_calls: Sequence[ToolCall] = ()
    tool_call_id: str | None = None
    jpeg: bytes | None = None


@dataclass(frozen=True)
class ModelReply:
    text: str = ""
    reasoning: str = ""
    tool_calls: Sequence[ToolCall] = ()
    # The reply hit the token limit, so `tool_calls` is left empty.
    is_truncated: bool = False


class ModelClient(Protocol):
    async def request_reply(
        self, messages: Sequence[Message], tools: Sequence[ToolDefinition]
    ) -> ModelReply:
        """Returns the model's next reply, or raises ModelError."""
