"""One Socket.IO connection to the hub, from handshake to disconnect."""

import asyncio
import contextlib
from collections.abc import Awaitable, Callable
from typing import Any

import aiohttp
import socketio
from yarl import URL

from reachdeck_desktop.connection import wire_json
from reachdeck_desktop.connection.tasks import BackgroundTasks
from reachdeck_desktop.errors import HubUnreachableError, RequestError, SignedOutError

PROTOCOL_VERSION = 1
CONNECT_TIMEOUT_SECONDS = 15
CLOSE_TIMEOUT_SECONDS = 2

EventReceiver = Callable[[str, object], Awaitable[object]]


class HubSocket:
    """Carries unvalidated payloads. It is not reused: each reconnect creates a new one."""

    def __init__(self, hub_url: str, receive_event: EventReceiver) -> None:
        self._hub_url = hub_url
        self._receive_event = receive_event
        self._refusal: object = None
        self._sends = BackgroundTasks()
        self._closed: asyncio.Future[None] = asyncio.get_running_loop().create_future()
        self._http = aiohttp.ClientSession()
        self._client = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, http_session=self._http, json=wire_json
        )
        self._client.on("*", self._handle_event)
        self._client.on("connect_error", self._handle_refusal)
        self._client.on("disconnect", self._handle_disconnect)

    @property
    def is_closed(self) -> bool:
        return self._closed.done()

    async def open(self, token: str) -> None:
        try:
            async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
                await self._client.connect(
                    self._hub_url,
                    headers={},
                    auth={"token": token, "protocolVersion": PROTOCOL_VERSION},
                    transports=["websocket"],
                    socketio_path=(URL(self._hub_url) / "socket.io").raw_path,
                    wait_timeout=CONNECT_TIMEOUT_SECONDS,
                )
        except (socketio.exceptions.ConnectionError, aiohttp.ClientError, TimeoutError) as error:
            raise self._get_connect_error() from error

    def emit(self, event: str, payload: object) -> None:
        """Queue an event. Tasks start in creation order, so events keep their order."""
        self._sends.start(self._send(event, payload))

    async def call(self, event: str, payload: object, timeout: float) -> object:
        """Return the event's acknowledgement, or raise if the socket closes or time runs out."""
        acknowledgement: asyncio.Future[object] = asyncio.get_running_loop().create_future()
        self._sends.start(self._send(event, payload, acknowledgement.set_result))
        outcomes: list[asyncio.Future[Any]] = [acknowledgement, self._closed]
        await asyncio.wait(outcomes, timeout=timeout, return_when=asyncio.FIRST_COMPLETED)
        if not acknowledgement.done():
            raise HubUnreachableError(self._hub_url)
        return acknowledgement.result()

    async def wait_until_closed(self, timeout: float | None = None) -> None:
        await asyncio.wait([self._closed], timeout=timeout)

    async def close(self) -> None:
        """Send what is queued, then disconnect, without waiting long on a dead link."""
        with contextlib.suppress(TimeoutError):
            async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                await self._sends.close(CLOSE_TIMEOUT_SECONDS)
                if not self.is_closed:
                    await self._client.eio.queue.join()
                    await self._client.disconnect()
        self._handle_disconnect()
        await self._http.close()

    async def _send(
        self, event: str, payload: object, callback: Callable[[object], None] | None = None
    ) -> None:
        # The namespace is gone once the socket has closed, and the event is then dropped.
        with contextlib.suppress(socketio.exceptions.BadNamespaceError):
            await self._client.emit(event, payload, callback=callback)

    async def _handle_event(self, event: str, payload: object = None, *_extra: object) -> object:
        return await self._receive_event(event, payload)

    def _handle_refusal(self, refusal: object = None) -> None:
        self._refusal = refusal

    def _handle_disconnect(self, _reason: object = None) -> None:
        if not self.is_closed:
            self._closed.set_result(None)

    def _get_connect_error(self) -> RequestError:
        match self._refusal:
            case {"data": {"code": "unauthorized"}}:
                return SignedOutError()
            case {"data": {"code": str(code), "message": str(message)}}:
                return RequestError(code, message)
        return HubUnreachableError(self._hub_url)
