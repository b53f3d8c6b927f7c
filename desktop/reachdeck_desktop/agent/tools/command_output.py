"""Collects a command's output within a fixed amount of memory."""

import asyncio
import codecs
import sys

from reachdeck_desktop.agent.redaction import Redactor

# The timeline gets this much as it is printed, and the tail when the command ends.
MAX_LIVE_LENGTH = 64_000
MAX_TAIL_LENGTH = 8_000
# cmd.exe writes to a pipe in the OEM code page.
_OUTPUT_ENCODING = "oem" if sys.platform == "win32" else "utf-8"


class CommandOutput(asyncio.SubprocessProtocol):
    def __init__(self, redactor: Redactor) -> None:
        self._redactor = redactor
        self._withheld_text = ""
        self.exited = asyncio.Event()
        self.closed = asyncio.Event()
        self._decoder = codecs.getincrementaldecoder(_OUTPUT_ENCODING)(errors="replace")
        self._head = ""
        self._tail = ""
        self._total_length = 0
        self._taken_length = 0

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        self._transport = transport

    def pipe_data_received(self, fd: int, data: bytes) -> None:
        text = self._withheld_text + self._decoder.decode(data)
        text, self._withheld_text = self._redactor.redact_chunk(text)
        self._append_text(text)

    def process_exited(self) -> None:
        self.exited.set()

    def connection_lost(self, exc: Exception | None) -> None:
        self._transport.close()
        self.closed.set()

    def flush(self) -> None:
        """Releases the text that was withheld as the possible start of a secret."""
        self._append_text(self._withheld_text)
        self._withheld_text = ""

    def take_live_text(self) -> str:
        """Returns what was printed since the last call, up to MAX_LIVE_LENGTH in all."""
        text = self._head[self._taken_length :]
        self._taken_length = len(self._head)
        return text

    def get_tail_text(self) -> str:
        omitted_length = self._total_length - len(self._head) - len(self._tail)
        marker = f"\n[… {omitted_length:,} characters omitted …]\n" if omitted_length else ""
        return marker + self._tail

    def get_text(self) -> str:
        return self._head + self.get_tail_text()

    def _append_text(self, text: str) -> None:
        free_length = MAX_LIVE_LENGTH - len(self._head)
        self._head += text[:free_length]
        self._tail = (self._tail + text[free_length:])[-MAX_TAIL_LENGTH:]
        self._total_length += len(text)
