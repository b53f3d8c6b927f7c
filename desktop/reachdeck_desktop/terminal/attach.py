"""Attaches the local terminal to a shell on one of the account's computers."""

import asyncio
import os
import shutil
import time
import zlib
from collections.abc import Awaitable, Callable
from uuid import UUID, uuid4

from reachdeck_desktop.cli.output import print_line
from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.errors import ClientError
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
KEEPS_RUNNING = "The shell keeps running."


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
    attachment = _Attachment(connection, request.stream_id)
    with enter_raw_mode():
        opened = await connection.request("term:open", request, TerminalOpened)
        try:
            if on_open:
                await on_open(opened.session)
            message = await attachment.run(opened, size)
        finally:
            write_output(attachment.modes.get_reset_sequences().encode() + b"\x1b[m\r\n")
    print_line(message, is_error=True)
    if attachment.has_exited:
        close = TerminalClose(device_id=device_id, terminal_id=terminal_id)
        await connection.request("term:close", close, Empty)


def _get_local_size() -> GridSize:
    cols, rows = shutil.get_terminal_size()
    return GridSize(min(max(cols, 2), MAX_SIZE.cols), min(rows, MAX_SIZE.rows))


class _Attachment:
    def __init__(self, connection: HubConnection, stream_id: UUID) -> None:
        self.modes = ModeTracker()
        self.has_exited = False
        self._connection = connection
        self._stream_id = stream_id
        self._replay_filter = ReplayFilter()
        self._input_offset = 0
        self._host_clock_offset_ms = 0.0
        self._end_message: asyncio.Future[str] = asyncio.get_running_loop().create_future()
        connection.on("term:data", TerminalData, self._receive_data)
        connection.on("term:gap", TerminalGap, lambda gap: self._write(gap.modes.encode()))
        connection.on("term:status", TerminalStatus, self._receive_status)
        connection.on("term:inputAck", TerminalInputAck, lambda _: None)
        connection.track_stream(stream_id, self._receive_close)

    async def run(self, opened: TerminalOpened, size: GridSize) -> str:
        """Relay input and size changes, and return the reason for stopping."""
        self._host_clock_offset_ms = opened.host_time_ms - time.time() * 1000
        start_input_reader(self._send_input)
        while not self._end_message.done():
            await asyncio.wait([self._end_message], timeout=SIZE_POLL_SECONDS)
            if size != _get_local_size():
                size = _get_local_size()
                resize = TerminalResize(stream_id=self._stream_id, cols=size.cols, rows=size.rows)
                self._connection.emit("term:resize", resize)
        return self._end_message.result()

    def _end(self, message: str) -> None:
        if not self._end_message.done():
            self._end_message.set_result(message)

    def _write(self, output: bytes) -> None:
        if not self._end_message.done():
            self.modes.scan_output(output)
            write_output(output)

    def _send_input(self, data: bytes) -> None:
        if data in (b"", DETACH_KEY):
            self._end(KEEPS_RUNNING)
            return
        message = TerminalInput(
            stream_id=self._stream_id,
            offset=self._input_offset,
            data=data,
            sent_at_ms=time.time() * 1000 + self._host_clock_offset_ms,
        )
        self._input_offset += len(data)
        self._connection.emit("term:input", message)

    def _receive_data(self, message: TerminalData) -> None:
        output = message.data
        if message.inflated_size:
            output = zlib.decompressobj(-zlib.MAX_WBITS).decompress(output, message.inflated_size)
        self._write(self._replay_filter.filter_output(output, message.is_replay))
        ack = TerminalAck(stream_id=self._stream_id, offset=message.offset + len(output))
        self._connection.emit("term:ack", ack)

    def _receive_status(self, status: TerminalStatus) -> None:
        if status.session.exit_code is not None:
            self.has_exited = True
            self._end(f"The shell exited with status {status.session.exit_code}.")

    def _receive_close(self, close: StreamClose) -> None:
        if close.reason == "terminal_closed":
            self._end("The terminal was closed on another device.")
        else:
            self._end(f"The connection was lost. {KEEPS_RUNNING}")
