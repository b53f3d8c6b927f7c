"""The messages of one job, kept within the model's context."""

import json
from collections.abc import Sequence
from dataclasses import asdict, replace

from reachdeck_desktop.agent.model.client import Message, ToolDefinition
from reachdeck_desktop.agent.text import shorten_middle, to_storable_text

# No tokenizer is at hand. Code and CJK text take about 3 bytes per token, and prose takes 4.
_BYTES_PER_TOKEN = 3
_MESSAGE_OVERHEAD_TOKENS = 8
_SCREENSHOT_TOKENS = 1200
_MAX_REPLY_RESERVE_TOKENS = 4096
_TRIMMED_OUTPUT_LENGTH = 200


def _estimate_tokens(message: Message) -> int:
    arguments = "".join(json.dumps(call.arguments) for call in message.tool_calls)
    text_tokens = (len(message.text.encode()) + len(arguments)) // _BYTES_PER_TOKEN
    return _MESSAGE_OVERHEAD_TOKENS + text_tokens + (_SCREENSHOT_TOKENS if message.jpeg else 0)


class Conversation:
    def __init__(self, context_tokens: int, tools: Sequence[ToolDefinition]) -> None:
        tool_tokens = len(json.dumps([asdict(tool) for tool in tools])) // _BYTES_PER_TOKEN
        reply_tokens = min(context_tokens // 5, _MAX_REPLY_RESERVE_TOKENS)
        self._token_budget = context_tokens - tool_tokens - reply_tokens
        self.messages: list[Message] = []

    def append(self, message: Message) -> None:
        if message.jpeg:
            self.remove_screenshots("An older screenshot was removed.")
        self.messages.append(replace(message, text=to_storable_text(message.text)))

    def remove_screenshots(self, replacement_text: str) -> bool:
        """Returns whether there was a screenshot."""
        had_screenshot = any(message.jpeg for message in self.messages)
        self.messages = [
            Message("user", replacement_text) if message.jpeg else message
            for message in self.messages
        ]
        return had_screenshot

    def reduce_budget(self) -> bool:
        """Adapts to a context that is smaller than configured. Returns whether it could."""
        token_count = self._count_tokens()
        self._token_budget = token_count * 2 // 3
        self.trim()
        return self._count_tokens() < token_count

    def trim(self) -> None:
        """Gives up old output first, then old turns, then the middle of the newest output."""
        self._shorten_outputs(range(self._find_turn_indexes()[-1]))
        while self._count_excess_tokens() > 0 and len(self._find_turn_indexes()) > 2:
            self._remove_oldest_turn()
        self._shorten_outputs(range(len(self.messages)))

    def _count_tokens(self) -> int:
        return sum(map(_estimate_tokens, self.messages))

    def _count_excess_tokens(self) -> int:
        return self._count_tokens() - self._token_budget

    def _find_turn_indexes(self) -> list[int]:
        """Returns 0, then the index of each of the model's replies."""
        return [0, *(i for i, message in enumerate(self.messages) if message.role == "assistant")]

    def _shorten_outputs(self, indexes: range) -> None:
        excess_tokens = self._count_excess_tokens()
        for index in indexes:
            message = self.messages[index]
            if excess_tokens > 0 and message.role == "tool":
                token_count = _estimate_tokens(message)
                kept_tokens = token_count - excess_tokens - _MESSAGE_OVERHEAD_TOKENS
                length = max(len(message.text) * kept_tokens // token_count, _TRIMMED_OUTPUT_LENGTH)
                self.messages[index] = replace(message, text=shorten_middle(message.text, length))
                excess_tokens -= token_count - _estimate_tokens(self.messages[index])

    def _remove_oldest_turn(self) -> None:
        """Removes a reply with its tool results. What the user wrote always stays."""
        start, end = self._find_turn_indexes()[1:3]
        turn = self.messages[start:end]
        self.messages[start:end] = [message for message in turn if message.role == "user"]
