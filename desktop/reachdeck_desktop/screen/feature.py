"""Connects the screen's events to its host."""

import asyncio
from collections.abc import Awaitable, Callable
from functools import partial
from typing import Any

from pydantic import BaseModel

from reachdeck_desktop.capabilities import Capability, CapabilityReport
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.feature import Feature, FeatureContext
from reachdeck_desktop.generated import models
from reachdeck_desktop.platforms.selection import check_screen_support, create_screen_backend
from reachdeck_desktop.screen.host import ScreenHost
from reachdeck_desktop.screen.stream import ScreenStream
from reachdeck_desktop.settings import Settings

StreamHandler = Callable[[ScreenStream, Any], Awaitable[BaseModel | None]]

STREAM_EVENTS: dict[str, tuple[type[BaseModel], StreamHandler]] = {
    "screen:refresh": (models.ScreenRefresh, ScreenStream.refresh),
    "screen:configure": (models.ScreenConfiguration, ScreenStream.configure),
    "screen:input": (models.ScreenInput, ScreenStream.handle_input),
    "screen:capture": (models.ScreenCaptureRequest, ScreenStream.take_screenshot),
    "screen:windows": (models.ScreenWindowsRequest, ScreenStream.list_windows),
    "screen:raiseWindow": (models.ScreenRaiseWindow, ScreenStream.raise_window),
    "screen:readClipboard": (models.ScreenClipboardRequest, ScreenStream.read_clipboard),
    "screen:writeClipboard": (models.ScreenClipboardWrite, ScreenStream.write_clipboard),
}


class ScreenFeature(Feature):
    def __init__(self) -> None:
        self._host: ScreenHost | None = None

    async def check_capabilities(self, settings: Settings) -> CapabilityReport:
        support = await asyncio.to_thread(check_screen_support)
        return {
            Capability.SCREEN_VIEW: support.view_reason,
            Capability.SCREEN_CONTROL: support.view_reason or support.control_reason,
        }

    async def start(self, context: FeatureContext) -> None:
        host = self._host = ScreenHost(context, create_screen_backend)
        context.connection.on_request("screen:open", models.ScreenOpen, host.open_stream)
        # Credit must not wait behind a slow request, or the picture would stop with it.
        context.connection.on(
            "screen:ack", models.ScreenAck, partial(_acknowledge, host), is_ordered=False
        )
        for event, (model, handler) in STREAM_EVENTS.items():
            context.connection.on_request(event, model, partial(_dispatch, host, handler))

    async def close(self) -> None:
        if self._host:
            await self._host.close()


def _acknowledge(host: ScreenHost, payload: models.ScreenAck) -> None:
    if stream := host.get_stream(payload.stream_id):
        stream.acknowledge(payload)


async def _dispatch(host: ScreenHost, handler: StreamHandler, payload: Any) -> BaseModel | None:
    stream = host.get_stream(payload.stream_id)
    if stream is None:
        raise RequestError("not_found", "This screen session has ended.")
    return await handler(stream, payload)
