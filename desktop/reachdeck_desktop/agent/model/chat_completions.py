"""A client for Ollama, llama.cpp, vLLM and other chat-completions servers."""

import asyncio
import re
from collections.abc import Sequence
from http import HTTPStatus
from typing import Any

import aiohttp
from pydantic import BaseModel, ValidationError

from reachdeck_desktop.agent.model.chat_format import decode_reply, encode_request
from reachdeck_desktop.agent.model.client import (
    ContextFullError,
    Message,
    ModelError,
    ModelReply,
    ToolDefinition,
)
from reachdeck_desktop.agent.redaction import Redactor
from reachdeck_desktop.agent.settings import AgentSettings

# Two minutes in all, which is enough for llama.cpp to load a large model.
RETRY_DELAYS_SECONDS = (1, 2, 4, 8, 15, 30, 30, 30)
# A model on a CPU can take minutes for one reply.
_REPLY_TIMEOUT = aiohttp.ClientTimeout(total=600, connect=10)
_MODEL_LIST_TIMEOUT = aiohttp.ClientTimeout(total=5)
_TRANSIENT_STATUSES = {408, 429, 500, 502, 503, 504}
_CONTEXT_FULL_PATTERN = re.compile(r"context[ _](size|length|window)", re.IGNORECASE)
_MAX_ERROR_LENGTH = 300


class _TransientError(ModelError):
    """A failure that the same request may not meet again."""


class _ListedModel(BaseModel):
    id: str


class _ModelList(BaseModel):
    data: list[_ListedModel] | None


class ChatCompletionsClient:
    def __init__(
        self, settings: AgentSettings, retry_delays: Sequence[float] = RETRY_DELAYS_SECONDS
    ) -> None:
        self._base_url = settings.base_url
        self._redactor = Redactor(settings)
        self._model_name = str(settings.model)
        self._retry_delays = retry_delays
        api_key = settings.api_key
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}

    async def request_reply(
        self, messages: Sequence[Message], tools: Sequence[ToolDefinition]
    ) -> ModelReply:
        request = encode_request(self._model_name, messages, tools)
        for delay in self._retry_delays:
            try:
                return await self._request_reply_once(request)
            except _TransientError:
                await asyncio.sleep(delay)
        return await self._request_reply_once(request)

    async def list_model_names(self) -> list[str]:
        body = await self._send("GET", "models", _MODEL_LIST_TIMEOUT)
        try:
            return [model.id for model in _ModelList.model_validate_json(body).data or []]
        except ValidationError as error:
            raise ModelError("The endpoint's reply is not a list of models.") from error

    async def _request_reply_once(self, request: dict[str, Any]) -> ModelReply:
        body = await self._send("POST", "chat/completions", _REPLY_TIMEOUT, request)
        try:
            reply = decode_reply(body)
        except ValidationError as error:
            raise ModelError("The endpoint's reply is not a chat completion.") from error
        if reply is None:
            raise _TransientError("The model's reply was empty.")
        return reply

    async def _send(
        self,
        method: str,
        path: str,
        timeout: aiohttp.ClientTimeout,
        request: dict[str, Any] | None = None,
    ) -> bytes:
        url = (self._base_url / path).with_query(self._base_url.query)
        try:
            async with aiohttp.request(
                method,
                url,
                json=request,
                headers=self._headers,
                timeout=timeout,
                allow_redirects=False,
            ) as response:
                body = await response.read()
        except (aiohttp.ClientError, TimeoutError) as error:
            # The library's message holds the address, which must not reach the hub.
            message = f"The model endpoint did not answer ({type(error).__name__})."
            raise _TransientError(message) from error
        if response.status != HTTPStatus.OK:
            error_body = self._redactor.redact_error_body(body.decode(errors="replace"))
            raise _create_status_error(response.status, error_body)
        return body


def _create_status_error(status: int, body: str) -> ModelError:
    # These bodies often quote part of the key.
    if status in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
        return ModelError(f"The model endpoint refused api_key (HTTP {status}).")
    message = f"The model endpoint answered HTTP {status}: {body[:_MAX_ERROR_LENGTH]}"
    if _CONTEXT_FULL_PATTERN.search(body):
        return ContextFullError(message)
    return _TransientError(message) if status in _TRANSIENT_STATUSES else ModelError(message)
