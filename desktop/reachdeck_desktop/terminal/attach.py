"""Attaches the local terminal to a shell on one of the account's computers."""

import asyncio
import os
import shutil
import time
from collections.abc import Awaitable, Callable
from uuid import UUID, uuid4

from reachdeck_desktop.cli.output import print_line
from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.errors import ClientError, RequestError
from reachdeck_desktop.generated.models import (
    Empty,
    StreamClose,
    TerminalAck,
    TerminalClose,
    TerminalData,
    TerminalGap,
    TerminalInput,
    TerminalInputAck,
    TerminalOpen,
    TerminalOpened,
    TerminalResize,
    TerminalSession,
    TerminalStatus,
)
from reachdeck_desktop.terminal.compression import OutputCodec
from reachdeck_desktop.terminal.input_queue import InputChunk, InputQueue
from reachdeck_desktop.terminal.local_terminal import (
    enter_raw_mode,
    start_input_reader,
    write_output,
)
from reachdeck_desktop.terminal.modes import ModeTracker
from reachdeck_desktop.terminal.output_log import GridSize
from reachdeck_desktop.terminal.replay_filter import ReplayFilter

DETACH_KEY = b"\x1d"
MAX_SIZE = GridSize(cols=500, rows=300)
SIZE_POLL_SECONDS = 0.2
RETRY_INTERVAL_SECONDS = 1.0
RETRIED_ERROR_CODES = {"device_offline", "hub_unreachable", "unavailable"}


async def attach_terminal(
    connection: HubConnection,
    device_id: UUID,
    terminal_id: UUID,
    *,
    create: bool = False,
    working_directory: str | None = None,
    on_open: Callable[[TerminalSession], Awaitable[None]] | None = None,
) -> None:
    """Return when the shell exits or the user detaches.

    Raises `RequestError` with the code `not_found` if the terminal has ended.
    """
    if not (os.isatty(0) and os.isatty(1)):
        raise ClientError("Run this command in a terminal.")
    if os.environ.get("TERM_SESSION_ID") == str(terminal_id):
        raise ClientError("You are already in this terminal.")
    size = _get_local_size()
    request = TerminalOpen(
        device_id=device_id,
        stream_id=uuid4(),
        terminal_id=terminal_id,
        viewer_id=uuid4(),
        create=create,
        cols=size.cols,
        rows=size.rows,
        working_directory=working_directory,
        output_offset=0,
    )
    print_line("Press Ctrl-] to leave the shell running.", is_error=True)
    attachment = _Attachment(connection, request)
    with enter_raw_mode():
        opened = await attachment.open_stream()
        try:
            if on_open:
                await on_open(opened.session)
            message = await attachment.run()
        finally:
            write_output(attachment.modes.get_reset_sequences().encode() + b"\x1b[m\r\n")
    print_line(message, is_error=True)
    if attachment.has_exited:
        close = TerminalClose(device_id=device_id, terminal_id=terminal_id)
        await connection.request("term:close", close, Empty)


def _get_local_size() -> GridSize:
    cols, rows = shutil.get_terminal_size()
    return GridSize(min(max(cols, 2), MAX_SIZE.cols), min(rows, MAX_SIZE.rows))


def _write_notice(text: str) -> None:
    write_output(f"\r\n[{text}]\r\n".encode())


class _Attachment:
    """One viewer of a shell. It opens a new stream whenever its stream dies."""

    def __init__(self, connection: HubConnection, request: TerminalOpen) -> None:
        self.modes = ModeTracker()
        self.has_exited = False
        self._connection = connection
        # Follows the local size and the output offset, for the next stream.
        self._request = request
        self._is_open = False
        self._codec = OutputCodec()
        self._replay_filter = ReplayFilter()
        self._input = InputQueue()
        self._host_clock_offset_seconds = 0.0
        self._stream_closed = asyncio.Event()
        self._end_message: asyncio.Future[str] = asyncio.get_running_loop().create_future()
        connection.on("term:data", TerminalData, self._receive_data)
        connection.on("term:gap", TerminalGap, self._receive_gap)
        connection.on("term:status", TerminalStatus, self._receive_status)
        connection.on(
            "term:inputAck", TerminalInputAck, lambda ack: self._input.acknowledge(ack.offset)
        )

    async def open_stream(self) -> TerminalOpened:
        self._request.stream_id = uuid4()
        self._codec = OutputCodec()
        self._stream_closed.clear()
        self._connection.track_stream(self._request.stream_id, self._receive_close)
        opened = await self._connection.request("term:open", self._request, TerminalOpened)
        self._request.create = False
        self._host_clock_offset_seconds = opened.host_time_ms / 1000 - time.time()
        self._is_open = True
        if self._input.resume_at(opened.input_offset):
            _write_notice("Some typing wasn't sent.")
        for chunk in self._input.chunks:
            self._send_chunk(chunk)
        return opened

    async def run(self) -> str:
        """Relay input and size changes, and return the reason for stopping."""
        start_input_reader(self._handle_input)
        reconnector = asyncio.create_task(self._reopen_closed_streams())
        try:
            while not self._end_message.done():
                await asyncio.wait([self._end_message], timeout=SIZE_POLL_SECONDS)
                if reconnector.done():
                    reconnector.result()
                self._send_size_change()
        finally:
            reconnector.cancel()
        return self._end_message.result()

    async def _reopen_closed_streams(self) -> None:
        while await self._stream_closed.wait():
            self._is_open = False
            _write_notice("Reconnecting. Press Ctrl-] to leave.")
            while not await self._try_reopen_stream():
                await asyncio.sleep(RETRY_INTERVAL_SECONDS)
            _write_notice("Reconnected.")

    async def _try_reopen_stream(self) -> bool:
        try:
            if not self._connection.is_connected:
                await self._connection.connect()
            await self.open_stream()
        except RequestError as error:
            if error.code not in RETRIED_ERROR_CODES:
                raise
            self._connection.close_stream(self._request.stream_id, "closed")
            return False
        return True

    def _send_size_change(self) -> None:
        request = self._request
        cols, rows = _get_local_size()
        if self._is_open and (cols, rows) != (request.cols, request.rows):
            request.cols, request.rows = cols, rows
            resize = TerminalResize(stream_id=request.stream_id, cols=cols, rows=rows)
            self._connection.emit("term:resize", resize)

    def _end(self, message: str) -> None:
        if not self._end_message.done():
            self._end_message.set_result(message)

    def _write(self, output: bytes) -> None:
        if not self._end_message.done():
            self.modes.scan_output(output)
            write_output(output)

    def _handle_input(self, data: bytes) -> None:
        if data in (b"", DETACH_KEY):
            self._end("The shell keeps running.")
            return
        chunk = self._input.append(data)
        if self._is_open:
            self._send_chunk(chunk)

    def _send_chunk(self, chunk: InputChunk) -> None:
        message = TerminalInput(
            stream_id=self._request.stream_id,
            offset=chunk.offset,
            data=chunk.data,
            sent_at_ms=(chunk.queued_at + self._host_clock_offset_seconds) * 1000,
        )
        self._connection.emit("term:input", message)

    def _receive_data(self, message: TerminalData) -> None:
        if message.stream_id != self._request.stream_id:
            return
        output = message.data
        if message.inflated_size:
            output = self._codec.decompress_output(output, message.inflated_size)
        self._write(self._replay_filter.filter_output(output, message.is_replay))
        self._request.output_offset = message.offset + len(output)
        ack = TerminalAck(stream_id=message.stream_id, offset=self._request.output_offset)
        self._connection.emit("term:ack", ack)

    def _receive_gap(self, gap: TerminalGap) -> None:
        _write_notice("Some output was not kept.")
        self._write(gap.modes.encode())

    def _receive_status(self, status: TerminalStatus) -> None:
        if status.session.exit_code is not None:
            self.has_exited = True
            self._end(f"The shell exited with status {status.session.exit_code}.")

    def _receive_close(self, close: StreamClose) -> None:
        if close.reason == "terminal_closed":
            self._end("The terminal was closed on another device.")
        elif close.stream_id == self._request.stream_id:
            self._stream_closed.set()
