"""A viewer that speaks the terminal protocol and records what it receives."""

import time
from uuid import uuid4

from reachdeck_desktop.generated import models
from reachdeck_desktop.terminal.compression import OutputCodec
from tests.support.wait import wait_until


class RecordedStream:
    def __init__(self, connection, request):
        self.connection = connection
        self.request = request
        self.terminal_id = request.terminal_id
        self.messages = []
        self._codec = OutputCodec()
        self.output = bytearray()
        self.end_offset = request.output_offset
        self.input_offset = 0
        self.gaps = []
        self.status = None
        self.close_reason = None
        self.is_acknowledging = True

    def emit(self, event, model, **fields):
        self.connection.emit(event, model(stream_id=self.request.stream_id, **fields))

    def send_input(self, data, age_seconds=0):
        sent_at_ms = (time.time() - age_seconds) * 1000
        fields = {"offset": self.input_offset, "data": data, "sent_at_ms": sent_at_ms}
        self.emit("term:input", models.TerminalInput, **fields)
        self.input_offset += len(data)

    async def run_command(self, command):
        """Run `command`, and return the output up to its end."""
        start = len(self.output)
        marker = uuid4().hex
        self.send_input(f"{command}; echo end''{marker}\r".encode())
        await self.wait_for_output(f"end{marker}".encode())
        return bytes(self.output[start:])

    async def wait_for_output(self, expected):
        await wait_until(lambda: expected in self.output)

    async def close(self):
        self.connection.close_stream(self.request.stream_id, "closed")
        await wait_until(lambda: self.close_reason)

    def receive_data(self, message):
        assert message.offset == self.end_offset
        data = message.data
        if message.inflated_size:
            data = self._codec.decompress_output(data, message.inflated_size)
        self.messages.append(message)
        self.output += data
        self.end_offset += len(data)
        if self.is_acknowledging:
            self.emit("term:ack", models.TerminalAck, offset=self.end_offset)

    def receive_gap(self, gap):
        self.gaps.append(gap)
        self.end_offset = gap.offset

    def receive_status(self, status):
        self.status = status

    def receive_close(self, close):
        self.close_reason = close.reason


class TerminalClient:
    def __init__(self, connection, device_id):
        self.connection = connection
        self.device_id = device_id
        streams = self._streams = {}
        connection.on(
            "term:data", models.TerminalData, lambda m: streams[m.stream_id].receive_data(m)
        )
        connection.on("term:gap", models.TerminalGap, lambda m: streams[m.stream_id].receive_gap(m))
        connection.on(
            "term:status", models.TerminalStatus, lambda m: streams[m.stream_id].receive_status(m)
        )
        connection.on("term:inputAck", models.TerminalInputAck, lambda _: None)

    async def open_stream(self, **fields):
        defaults = {
            "device_id": self.device_id,
            "stream_id": uuid4(),
            "terminal_id": uuid4(),
            "viewer_id": uuid4(),
            "create": "terminal_id" not in fields,
            "cols": 80,
            "rows": 24,
            "output_offset": 0,
        }
        request = models.TerminalOpen(**defaults | fields)
        stream = self._streams[request.stream_id] = RecordedStream(self.connection, request)
        self.connection.track_stream(request.stream_id, stream.receive_close)
        opened = await self.connection.request("term:open", request, models.TerminalOpened)
        stream.input_offset = opened.input_offset
        return stream

    async def resume_stream(self, stream):
        return await self.open_stream(
            terminal_id=stream.terminal_id,
            viewer_id=stream.request.viewer_id,
            output_offset=stream.end_offset,
        )

    async def list_sessions(self):
        request = models.TerminalListRequest(device_id=self.device_id)
        return (await self.connection.request("term:list", request, models.TerminalList)).items

    async def close_terminal(self, terminal_id):
        request = models.TerminalClose(device_id=self.device_id, terminal_id=terminal_id)
        await self.connection.request("term:close", request, models.Empty)
