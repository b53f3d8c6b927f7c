"""One viewer's stream: sends a session's output under flow control, and takes its input."""

import asyncio
from collections.abc import Callable

from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.connection.input_age import is_input_stale
from reachdeck_desktop.connection.window import CreditWindow, SendBudget
from reachdeck_desktop.generated.models import (
    TerminalData,
    TerminalGap,
    TerminalInput,
    TerminalInputAck,
    TerminalOpen,
    TerminalSession,
    TerminalStatus,
)
from reachdeck_desktop.terminal.compression import OutputCodec
from reachdeck_desktop.terminal.output_log import GridSize
from reachdeck_desktop.terminal.session import ShellSession

# Output read ahead of the window. An interrupt has to wait until it has been sent.
MAX_BACKLOG_SIZE = 8 * 1024
# The app inflates a message without yielding, so this bounds its longest frame.
MAX_MESSAGE_SIZE = 16 * 1024
MIN_COMPRESSED_SIZE = 256
# A program that prints line by line gets one message per interval, not one per line.
COALESCE_SECONDS = 0.004
# A viewer that acknowledges nothing for this long no longer holds the program up.
STALL_SECONDS = 5.0
# A program has this long to echo a key before the viewer removes its prediction.
ECHO_TIMEOUT_SECONDS = 0.08


class ViewerStream:
    def __init__(
        self,
        request: TerminalOpen,
        session: ShellSession,
        connection: HubConnection,
        link_window: CreditWindow,
        describe_session: Callable[[ShellSession], TerminalSession],
    ) -> None:
        self.stream_id = request.stream_id
        self.viewer_id = request.viewer_id
        self.session = session
        self.size = GridSize(request.cols, request.rows)
        self._connection = connection
        self._describe_session = describe_session
        self._link_window = link_window
        # Output can compress a thousandfold, so a second window counts what the app must parse.
        self._parser_window = CreditWindow(SendBudget())
        self._codec = OutputCodec()
        self._live_offset = session.log.end_offset
        self._sent_offset = request.output_offset
        self._sent_size: GridSize | None = None
        self._sent_status: object = None
        self._changed = asyncio.Event()
        self._changed.set()
        self._sender = asyncio.create_task(self._send_changes())
        session.activate_viewer(self)

    @property
    def input_offset(self) -> int:
        return self.session.input_offsets.get(self.viewer_id, 0)

    @property
    def is_backlogged(self) -> bool:
        return (
            self.session.log.end_offset - self._sent_offset >= MAX_BACKLOG_SIZE
            and self._parser_window.overdue_seconds < STALL_SECONDS
        )

    def notify_change(self) -> None:
        self._changed.set()

    def acknowledge_output(self, offset: int) -> None:
        self._link_window.acknowledge(offset)
        self._parser_window.acknowledge(offset)

    def receive_input(self, message: TerminalInput) -> bool:
        """Pass `message` to the shell. Returns False if it is stale, out of order or too much."""
        if (
            is_input_stale(message.sent_at_ms)
            or message.offset != self.input_offset
            or not self.session.queue_input(message.data)
        ):
            return False
        end_offset = message.offset + len(message.data)
        self.session.input_offsets[self.viewer_id] = end_offset
        self.session.activate_viewer(self)
        asyncio.get_running_loop().call_later(
            ECHO_TIMEOUT_SECONDS, self._acknowledge_input, end_offset
        )
        return True

    def close(self) -> None:
        self._sender.cancel()
        self._link_window.close()
        self.session.detach_viewer(self)

    def _acknowledge_input(self, offset: int) -> None:
        if not self._sender.done():
            message = TerminalInputAck(stream_id=self.stream_id, offset=offset)
            self._connection.emit("term:inputAck", message)

    async def _send_changes(self) -> None:
        log = self.session.log
        while await self._changed.wait():
            self._changed.clear()
            self._send_status()
            while self._sent_offset < log.end_offset or self._sent_size != log.size:
                max_size = await self._parser_window.wait_for_credit()
                await self._link_window.wait_for_credit()
                self._send_status()
                if self._sent_offset < log.start_offset:
                    self._send_gap()
                self._send_output(min(max_size, MAX_MESSAGE_SIZE))
                self.session.notify_backlog_change()
            self._send_status()
            await asyncio.sleep(COALESCE_SECONDS)

    def _send_gap(self) -> None:
        log = self.session.log
        self._sent_offset = log.start_offset
        gap = TerminalGap(
            stream_id=self.stream_id, offset=log.start_offset, modes=log.get_start_modes()
        )
        self._connection.emit("term:gap", gap)
        self.session.request_redraw()

    def _send_output(self, max_size: int) -> None:
        offset = self._sent_offset
        is_replay = offset < self._live_offset
        if is_replay:
            max_size = min(max_size, self._live_offset - offset)
        output, size = self.session.log.read(offset, max_size)
        is_compressed = len(output) >= MIN_COMPRESSED_SIZE
        data = self._codec.compress_output(output) if is_compressed else output
        message = TerminalData(
            stream_id=self.stream_id,
            offset=offset,
            data=data,
            inflated_size=len(output) if is_compressed else None,
            cols=size.cols,
            rows=size.rows,
            is_replay=is_replay,
            input_offset=self.input_offset,
        )
        self._connection.emit("term:data", message)
        self._sent_offset += len(output)
        self._sent_size = size
        if output:
            self._link_window.record_sent(self._sent_offset, len(data))
            self._parser_window.record_sent(self._sent_offset, len(output))

    def _send_status(self) -> None:
        session = self.session
        if session.exit_code is not None and self._sent_offset < session.log.end_offset:
            return  # The exit is reported after the last output.
        status = (
            session.command,
            session.working_directory,
            session.exit_code,
            session.is_reading_secret,
        )
        if status != self._sent_status:
            self._sent_status = status
            message = TerminalStatus(
                stream_id=self.stream_id,
                session=self._describe_session(session),
                is_reading_secret=session.is_reading_secret,
            )
            self._connection.emit("term:status", message)
