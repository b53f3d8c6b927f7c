import itertools
from pathlib import Path

from pydantic import BaseModel, Field

from reachdeck_desktop.agent.tools.base import (
    MAX_RESULT_LENGTH,
    Action,
    Tool,
    ToolContext,
    ToolError,
)
from reachdeck_desktop.agent.tools.file_access import check_regular_file, create_read_action

# A longer line counts as several, so that no line has to be held in memory whole.
_MAX_LINE_LENGTH = 4000
_CONTINUATION_NOTE_LENGTH = 100


class ReadFileInput(BaseModel):
    path: str
    start_line: int = Field(default=1, ge=1, le=10_000_000)
    line_count: int = Field(default=200, ge=1)


def _read_lines(path: Path, start_line: int, line_count: int) -> str:
    check_regular_file(path)
    text = ""
    with path.open(encoding="utf-8", errors="replace") as file:
        lines = iter(lambda: file.readline(_MAX_LINE_LENGTH), "")
        for index, line in enumerate(itertools.islice(lines, start_line - 1, None)):
            if "\0" in line:
                raise ToolError(f"{path} is not a text file.")
            is_full = len(text) + len(line) + _CONTINUATION_NOTE_LENGTH > MAX_RESULT_LENGTH
            if is_full or index == line_count:
                return f"{text}[Continues at start_line {start_line + index}]"
            text += line
    return text or f"There is no text from line {start_line} on."


def _prepare(arguments: ReadFileInput, context: ToolContext) -> Action:
    path = context.workspace.resolve_path(arguments.path)
    return create_read_action(
        context,
        path,
        lambda: _read_lines(path, arguments.start_line, arguments.line_count),
    )


READ_FILE = Tool("read_file", "Read a text file.", ReadFileInput, _prepare)
