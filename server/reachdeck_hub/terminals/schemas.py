"""Wire models of terminals. docs/protocol/terminal.md describes how they fit together."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from reachdeck_hub.realtime.schemas import DeviceRequest, StreamMessage, StreamOpen
from reachdeck_hub.schemas import WireModel

MAX_CHUNK_SIZE = 64 * 1024

ColumnCount = Annotated[int, Field(ge=2, le=500)]
RowCount = Annotated[int, Field(ge=1, le=300)]
ByteOffset = Annotated[int, Field(ge=0, le=2**53 - 1)]
Chunk = Annotated[bytes, Field(max_length=MAX_CHUNK_SIZE)]
DirectoryPath = Annotated[str, Field(max_length=4096)]


class TerminalSession(WireModel):
    id: UUID
    device_id: UUID
    state: Literal["opening", "open", "closed"]
    cols: ColumnCount
    rows: RowCount
    created_at: datetime
    command: str | None = Field(
        default=None, max_length=200, description="The foreground program. Null at the prompt."
    )
    working_directory: DirectoryPath
    display_directory: DirectoryPath = Field(description="With the home directory written as ~.")
    exit_code: int | None = None


class TerminalListRequest(DeviceRequest):
    pass


class TerminalList(WireModel):
    items: list[TerminalSession] = Field(max_length=64)


class TerminalOpen(StreamOpen):
    terminal_id: UUID = Field(description="Chosen by the viewer, so a retry starts no new shell.")
    viewer_id: UUID = Field(description="Identifies the input numbering across streams.")
    create: bool = Field(description="Start a shell if `terminalId` does not exist.")
    cols: ColumnCount
    rows: RowCount
    working_directory: DirectoryPath | None = None
    output_offset: ByteOffset = Field(description="The first output byte that the viewer lacks.")


class TerminalOpened(WireModel):
    session: TerminalSession
    input_offset: ByteOffset = Field(description="The first input byte that the host lacks.")
    host_time_ms: float = Field(description="The host's clock, for `TerminalInput.sentAtMs`.")


class TerminalData(StreamMessage):
    offset: ByteOffset
    data: Chunk
    inflated_size: int | None = Field(
        default=None, ge=1, le=MAX_CHUNK_SIZE, description="Set if `data` is raw DEFLATE."
    )
    cols: ColumnCount = Field(description="The size that this output was written for.")
    rows: RowCount
    is_replay: bool = Field(description="Written before the stream opened: has no side effects.")
    input_offset: ByteOffset = Field(description="Input received when this message was sent.")


class TerminalGap(StreamMessage):
    offset: ByteOffset = Field(description="Output resumes here. Earlier bytes were discarded.")
    modes: str = Field(max_length=1024, description="Sequences that set the modes at `offset`.")


class TerminalAck(StreamMessage):
    offset: ByteOffset = Field(description="Output before this offset has been parsed.")


class TerminalInput(StreamMessage):
    offset: ByteOffset
    data: Chunk
    sent_at_ms: float = Field(description="On the host's clock. The host refuses stale input.")


class TerminalInputAck(StreamMessage):
    offset: ByteOffset = Field(description="Earlier input has arrived and had time to be echoed.")


class TerminalReply(StreamMessage):
    data: Chunk = Field(description="The emulator's answer to a query. Never resent.")


class TerminalResize(StreamMessage):
    cols: ColumnCount
    rows: RowCount


class TerminalStatus(StreamMessage):
    session: TerminalSession
    is_reading_secret: bool


class TerminalClose(DeviceRequest):
    terminal_id: UUID
