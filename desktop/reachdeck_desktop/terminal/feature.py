"""Serves the `term:*` events."""

import asyncio
from pathlib import Path
from uuid import UUID

from reachdeck_desktop.capabilities import Capability, CapabilityReport
from reachdeck_desktop.connection.input_age import get_host_time_ms
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.feature import Feature, FeatureContext
from reachdeck_desktop.files.paths import encode_path, get_display_name
from reachdeck_desktop.generated.models import (
    TerminalAck,
    TerminalClose,
    TerminalInput,
    TerminalList,
    TerminalListRequest,
    TerminalOpen,
    TerminalOpened,
    TerminalReply,
    TerminalResize,
    TerminalSession,
)
from reachdeck_desktop.platforms.selection import create_terminal_backend
from reachdeck_desktop.settings import Settings
from reachdeck_desktop.terminal.output_log import GridSize
from reachdeck_desktop.terminal.registry import SessionRegistry
from reachdeck_desktop.terminal.session import ShellSession
from reachdeck_desktop.terminal.viewer_stream import ViewerStream

MAX_COMMAND_LENGTH = 200
MAX_PATH_LENGTH = 4096


class TerminalFeature(Feature):
    _context: FeatureContext
    _registry: SessionRegistry

    def __init__(self) -> None:
        self._streams: dict[UUID, ViewerStream] = {}
        # A retried `term:open` must wait for the shell that the first attempt is starting.
        self._open_lock = asyncio.Lock()

    async def check_capabilities(self, settings: Settings) -> CapabilityReport:
        return {Capability.TERMINAL: None}

    async def start(self, context: FeatureContext) -> None:
        self._context = context
        self._registry = SessionRegistry(create_terminal_backend())
        connection = context.connection
        connection.on_request("term:list", TerminalListRequest, self._list_sessions)
        connection.on_request("term:open", TerminalOpen, self._open_stream)
        connection.on_request("term:close", TerminalClose, self._close_session)
        connection.on("term:input", TerminalInput, self._receive_input)
        connection.on("term:reply", TerminalReply, self._receive_reply)
        connection.on("term:ack", TerminalAck, self._receive_ack)
        connection.on("term:resize", TerminalResize, self._receive_resize)

    async def close(self) -> None:
        await self._registry.close()

    def _list_sessions(self, request: TerminalListRequest) -> TerminalList:
        self._context.require_capability(Capability.TERMINAL)
        sessions = self._registry.sessions.values()
        for session in sessions:
            session.refresh_foreground_process()
        return TerminalList(items=[self._describe_session(session) for session in sessions])

    async def _open_stream(self, request: TerminalOpen) -> TerminalOpened:
        context = self._context
        context.require_capability(Capability.TERMINAL)
        async with self._open_lock:
            session = await self._get_or_create_session(request)
        if request.output_offset > session.log.end_offset:
            raise RequestError("invalid_request", "outputOffset is past the end of the output.")
        context.accept_stream(
            request, Capability.TERMINAL, lambda close: self._remove_stream(close.stream_id)
        )
        if request.viewer_id not in session.input_offsets:
            session.input_offsets[request.viewer_id] = 0
            self._announce_access(request, session)
        previous_streams = [
            stream
            for stream in self._streams.values()
            if stream.session is session and stream.viewer_id == request.viewer_id
        ]
        stream = ViewerStream(
            request,
            session,
            context.connection,
            context.budgets.open_window(request.origin and request.origin.device_id),
            self._describe_session,
        )
        self._streams[request.stream_id] = stream
        # Input that is still on its way through an older stream must not arrive twice.
        for previous_stream in previous_streams:
            self._close_stream(previous_stream, "replaced")
        return TerminalOpened(
            session=self._describe_session(session),
            input_offset=stream.input_offset,
            host_time_ms=get_host_time_ms(),
        )

    async def _get_or_create_session(self, request: TerminalOpen) -> ShellSession:
        if session := self._registry.sessions.get(request.terminal_id):
            return session
        if not request.create:
            raise RequestError("not_found", "This terminal has ended.")
        size = GridSize(request.cols, request.rows)
        return await self._registry.create_session(
            request.terminal_id, size, request.working_directory
        )

    def _announce_access(self, request: TerminalOpen, session: ShellSession) -> None:
        name = request.origin.name if request.origin else "Another device"
        self._context.notify_user("Terminal opened", f"{name} opened a terminal on this computer.")
        self._context.log_access(request.origin, "terminal.open", str(session.id))

    async def _close_session(self, request: TerminalClose) -> None:
        self._context.require_capability(Capability.TERMINAL)
        for stream in list(self._streams.values()):
            if stream.session.id == request.terminal_id:
                self._close_stream(stream, "terminal_closed")
        await self._registry.close_session(request.terminal_id)

    def _receive_input(self, message: TerminalInput) -> None:
        stream = self._streams.get(message.stream_id)
        if stream and not stream.receive_input(message):
            self._close_stream(stream, "input_refused")

    def _receive_reply(self, message: TerminalReply) -> None:
        stream = self._streams.get(message.stream_id)
        # Every viewer answers a query, and the program expects one answer.
        if stream and stream.session.is_active_viewer(stream):
            stream.session.queue_input(message.data)

    def _receive_ack(self, message: TerminalAck) -> None:
        if stream := self._streams.get(message.stream_id):
            stream.acknowledge_output(message.offset)

    def _receive_resize(self, message: TerminalResize) -> None:
        if stream := self._streams.get(message.stream_id):
            stream.size = GridSize(message.cols, message.rows)
            stream.session.activate_viewer(stream)

    def _close_stream(self, stream: ViewerStream, reason: str) -> None:
        self._remove_stream(stream.stream_id)
        self._context.connection.close_stream(stream.stream_id, reason)

    def _remove_stream(self, stream_id: UUID) -> None:
        if stream := self._streams.pop(stream_id, None):
            stream.close()

    def _describe_session(self, session: ShellSession) -> TerminalSession:
        directory = session.working_directory
        display_directory = directory
        if directory.is_relative_to(Path.home()):
            display_directory = "~" / directory.relative_to(Path.home())
        return TerminalSession(
            id=session.id,
            device_id=self._context.device_id,
            state="open" if session.exit_code is None else "closed",
            cols=session.log.size.cols,
            rows=session.log.size.rows,
            created_at=session.created_at,
            command=session.command and get_display_name(session.command[:MAX_COMMAND_LENGTH]),
            working_directory=encode_path(directory)[:MAX_PATH_LENGTH],
            display_directory=get_display_name(str(display_directory))[-MAX_PATH_LENGTH:],
            exit_code=session.exit_code,
        )
