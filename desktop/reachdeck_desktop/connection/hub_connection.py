"""Typed events and streams over the hub's socket. Handlers outlive reconnects."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Hashable
from dataclasses import dataclass
from typing import TYPE_CHECKING, Any, TypeVar
from uuid import UUID

from pydantic import BaseModel, ValidationError

from reachdeck_desktop.connection.tasks import BackgroundTasks, KeyedLock, call_handler
from reachdeck_desktop.errors import HubUnreachableError, RequestError
from reachdeck_desktop.generated.models import StreamClose

if TYPE_CHECKING:
    from reachdeck_desktop.connection.hub_socket import HubSocket

logger = logging.getLogger(__name__)

# Longer than the hub's 10 s for a forwarded request, so that its `device_offline` arrives first.
REQUEST_TIMEOUT_SECONDS = 15
SHUTDOWN_TIMEOUT_SECONDS = 3

PayloadT = TypeVar("PayloadT", bound=BaseModel)
ResultT = TypeVar("ResultT", bound=BaseModel)
Callback = Callable[[], Awaitable[None] | None]
StreamCloseHandler = Callable[[StreamClose], Awaitable[None] | None]


@dataclass(frozen=True)
class _Route:
    model: type[BaseModel]
    handler: Callable[[Any], Any]
    is_request: bool
    is_ordered: bool = True


class HubConnection:
    """Handlers may be synchronous or asynchronous.

    Events with the same `streamId` are handled one at a time, in arrival order, so a handler must
    not wait for a later event of its own stream. Other messages keep their order per event name,
    and other requests run concurrently.
    """

    def __init__(self, hub_url: str, token: str) -> None:
        self._hub_url = hub_url
        self._token = token
        self._socket: HubSocket | None = None
        self._routes: dict[str, _Route] = {}
        self._stream_close_handlers: dict[UUID, StreamCloseHandler] = {}
        self._connect_callbacks: list[Callback] = []
        self._disconnect_callbacks: list[Callback] = []
        self._ordering = KeyedLock()
        self._tasks = BackgroundTasks()
        self._cleanup: asyncio.Task[None] | None = None
        self.on("stream:close", StreamClose, self._end_stream)

    @property
    def is_connected(self) -> bool:
        return self._socket is not None and not self._socket.is_closed

    def on(
        self,
        event: str,
        model: type[PayloadT],
        handler: Callable[[PayloadT], Awaitable[None] | None],
        *,
        is_ordered: bool = True,
    ) -> None:
        """Without `is_ordered`, `event` is handled on arrival, even during an earlier event."""
        self._add_route(event, _Route(model, handler, is_request=False, is_ordered=is_ordered))

    def on_request(
        self,
        event: str,
        model: type[PayloadT],
        handler: Callable[[PayloadT], Awaitable[BaseModel | None] | BaseModel | None],
    ) -> None:
        """Acknowledge `event` with the handler's result, or with the `RequestError` it raises."""
        self._add_route(event, _Route(model, handler, is_request=True))

    def on_connect(self, callback: Callback) -> None:
        self._connect_callbacks.append(callback)

    def on_disconnect(self, callback: Callback) -> None:
        self._disconnect_callbacks.append(callback)

    def emit(self, event: str, payload: BaseModel) -> None:
        """Send an event without waiting. It is dropped while disconnected."""
        if self._socket:
            self._socket.emit(event, _serialize(payload))

    async def request(
        self,
        event: str,
        payload: BaseModel,
        result_model: type[ResultT],
        *,
        timeout: float = REQUEST_TIMEOUT_SECONDS,
    ) -> ResultT:
        if self._socket is None:
            raise HubUnreachableError(self._hub_url)
        match await self._socket.call(event, _serialize(payload), timeout):
            case {"ok": False, "error": {"code": str(code), "message": str(message)}}:
                raise RequestError(code, message)
            case {"ok": True, "result": result}:
                try:
                    return result_model.model_validate(result)
                except ValidationError as error:
                    raise _create_invalid_response_error(event) from error
        raise _create_invalid_response_error(event)

    def track_stream(self, stream_id: UUID, on_close: StreamCloseHandler) -> None:
        """Call `on_close` exactly once when the stream ends, whichever side ends it."""
        self._stream_close_handlers[stream_id] = on_close

    def close_stream(self, stream_id: UUID, reason: str, message: str | None = None) -> None:
        payload = StreamClose(stream_id=stream_id, reason=reason, message=message)
        self.emit("stream:close", payload)
        self._tasks.start(self._end_stream_in_order(payload))

    async def connect(self, prepare: Callable[[], Awaitable[None]] | None = None) -> None:
        """Connect once. `prepare` runs on the new socket before the connect callbacks."""
        # Socket.IO is slow to import, and many commands use only the REST API.
        from reachdeck_desktop.connection.hub_socket import HubSocket

        await self.disconnect()
        socket = HubSocket(self._hub_url, self._dispatch)
        self._socket = socket
        self._cleanup = asyncio.create_task(self._clean_up_after(socket))
        try:
            await socket.open(self._token)
            if prepare:
                await prepare()
        except BaseException:
            await self.disconnect()
            raise
        self._run_callbacks(self._connect_callbacks)

    async def wait_until_disconnected(self, timeout: float | None = None) -> None:
        if self._socket:
            await self._socket.wait_until_closed(timeout)

    async def disconnect(self) -> None:
        socket, self._socket = self._socket, None
        if socket:
            await socket.close()
        if self._cleanup:
            await asyncio.wait([self._cleanup])

    async def close(self) -> None:
        """Disconnect for good, and let the stream close handlers finish."""
        await self.disconnect()
        await self._tasks.close(SHUTDOWN_TIMEOUT_SECONDS)

    def _add_route(self, event: str, route: _Route) -> None:
        if event in self._routes:
            raise ValueError(f"event {event!r} already has a handler")
        self._routes[event] = route

    async def _dispatch(self, event: str, data: object) -> object:
        try:
            result = await self._handle_event(event, data)
        except RequestError as error:
            return {"ok": False, "error": {"code": error.code, "message": error.message}}
        except Exception:
            logger.exception("Handler for %s failed", event)
            message = "The computer couldn't complete the request."
            return {"ok": False, "error": {"code": "internal_error", "message": message}}
        return {"ok": True, "result": _serialize(result) if result else {}}

    async def _handle_event(self, event: str, data: object) -> BaseModel | None:
        route = self._routes.get(event)
        if route is None:
            raise RequestError("unavailable", "Update the desktop client on this computer.")
        try:
            payload = route.model.model_validate(data)
        except ValidationError as error:
            raise RequestError("invalid_request", f"Invalid payload for {event}.") from error

        if not route.is_ordered:
            await call_handler(route.handler, payload)
            return None
        # Each event arrives in its own task. Nothing above awaits, so the lock sees their order.
        default_key: Hashable = object() if route.is_request else event
        async with self._ordering.acquire(getattr(payload, "stream_id", None) or default_key):
            result: BaseModel | None = await call_handler(route.handler, payload)
        return result

    async def _end_stream(self, payload: StreamClose) -> None:
        on_close = self._stream_close_handlers.pop(payload.stream_id, None)
        if on_close:
            await call_handler(on_close, payload)

    async def _end_stream_in_order(self, payload: StreamClose) -> None:
        async with self._ordering.acquire(payload.stream_id):
            await self._end_stream(payload)

    async def _clean_up_after(self, socket: "HubSocket") -> None:
        await socket.wait_until_closed()
        # A stream whose opening handler is still running holds a lock but isn't tracked yet.
        busy_stream_ids = {key for key in self._ordering.get_active_keys() if isinstance(key, UUID)}
        for stream_id in busy_stream_ids | self._stream_close_handlers.keys():
            payload = StreamClose(stream_id=stream_id, reason="disconnected")
            self._tasks.start(self._end_stream_in_order(payload))
        self._run_callbacks(self._disconnect_callbacks)

    def _run_callbacks(self, callbacks: list[Callback]) -> None:
        for callback in callbacks:
            self._tasks.start(call_handler(callback))


def _serialize(model: BaseModel) -> dict[str, Any]:
    # The default mode keeps `bytes`, which Socket.IO sends as a binary attachment.
    return model.model_dump(by_alias=True)


def _create_invalid_response_error(event: str) -> RequestError:
    return RequestError("invalid_response", f"The answer to {event} wasn't understood.")
