"""What applies to every request and response, whatever the route."""

from urllib.parse import urlsplit

from fastapi.responses import JSONResponse
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from reachdeck_hub.auth.tokens import decode_token
from reachdeck_hub.errors import ForbiddenError, HubError, UnauthorizedError
from reachdeck_hub.limits import MAX_ANONYMOUS_BODY_BYTES, MAX_BODY_BYTES
from reachdeck_hub.settings import Settings


def create_error_response(error: HubError) -> JSONResponse:
    headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else None
    return JSONResponse(error.to_body().model_dump(), error.status_code, headers)


def get_hostname(url: str) -> str | None:
    try:
        return urlsplit(url).hostname
    except ValueError:
        return None


class OriginMiddleware:
    """With ALLOWED_HOSTS, refuses other Host headers, and web pages outside ALLOWED_ORIGINS."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self._app = app
        self._settings = settings

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan" or self._is_allowed(Headers(scope=scope)):
            await self._app(scope, receive, send)
        elif scope["type"] == "websocket":
            await WebSocketClose()(scope, receive, send)
        else:
            error = ForbiddenError("The Host or Origin header is not allowed on this hub")
            await create_error_response(error)(scope, receive, send)

    def _is_allowed(self, headers: Headers) -> bool:
        if not self._settings.allowed_hosts:
            return True
        host, origin = headers.get("host", ""), headers.get("origin")
        # React Native sends the hub's own URL as the Origin of a WebSocket.
        origins = (None, f"http://{host}", f"https://{host}", *self._settings.allowed_origins)
        return get_hostname(f"//{host}") in self._settings.allowed_hosts and origin in origins


class NoStoreMiddleware:
    """Forbids caching. iOS would keep responses, with their request's token, after a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self._app(scope, receive, send_with_header if scope["type"] == "http" else send)


class BodyLimitMiddleware:
    """Refuses an oversized body by its Content-Length, or as soon as it grows past the limit."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self._app = app
        self._settings = settings

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        headers = Headers(scope=scope)
        declared_size = int(headers.get("content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            self._check_size(headers, declared_size)
            message = await receive()
            received_size += len(message.get("body", b""))
            if not declared_size:
                self._check_size(headers, received_size)
            return message

        await self._app(scope, receive_within_limit, send)

    def _check_size(self, headers: Headers, size: int) -> None:
        if size <= MAX_ANONYMOUS_BODY_BYTES:
            return
        try:
            decode_token(self._settings, headers.get("authorization", "").partition(" ")[2])
            max_size = MAX_BODY_BYTES
        except UnauthorizedError:
            max_size = MAX_ANONYMOUS_BODY_BYTES
        if size > max_size:
            raise HTTPException(413, f"The request body is larger than {max_size} bytes")
