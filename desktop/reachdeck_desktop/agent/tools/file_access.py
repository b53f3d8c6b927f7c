"""Reading and changing files, shared by the file tools."""

import asyncio
import difflib
import io
import secrets
import shutil
import stat
from collections.abc import Callable
from pathlib import Path

from reachdeck_desktop.agent.tools.base import Action, ToolContext, ToolError, ToolResult
from reachdeck_desktop.agent.workspace import Workspace

MAX_FILE_BYTES = 2 * 1024 * 1024


def check_real_path(path: Path) -> None:
    """Refuses a path that would lead somewhere else than it shows.

    A link may have appeared while the call waited for approval. `os.path.realpath` also leaves
    links unresolved after it has met a loop, as in `loop/../link`.
    """
    if any(part.is_symlink() for part in (path, *path.parents)):
        raise ToolError(f"{path} leads through a symbolic link that is new or part of a loop.")


def check_regular_file(path: Path) -> None:
    """Opening a FIFO or a device would block."""
    if not stat.S_ISREG(path.stat().st_mode):
        raise ToolError(f"{path} is not a regular file.")


def read_existing_text(path: Path) -> str | None:
    """Returns the exact text, or None if `path` does not exist."""
    if not path.exists():
        return None
    check_regular_file(path)
    if path.stat().st_size > MAX_FILE_BYTES:
        raise ToolError(f"{path} is larger than {MAX_FILE_BYTES} bytes.")
    return path.read_bytes().decode()


def read_text_to_change(path: Path, context: ToolContext) -> str | None:
    """A diff sends the old text to the hub, so a read that needs approval has to come first."""
    check_real_path(path)
    is_readable = path in context.read_paths or not context.workspace.needs_read_approval(path)
    if path.exists() and not is_readable:
        raise ToolError(f"Call read_file on {path} before changing it.")
    return read_existing_text(path)


def create_read_action(
    context: ToolContext, path: Path, read: Callable[[], str], summary_prefix: str = ""
) -> Action:
    workspace = context.workspace

    async def run() -> ToolResult:
        await asyncio.to_thread(check_real_path, path)
        text = await asyncio.to_thread(read)
        context.read_paths.add(path)
        return ToolResult(text)

    summary = summary_prefix + workspace.format_path(path)
    return Action(summary, run, needs_approval=workspace.needs_read_approval(path))


def create_write_action(
    workspace: Workspace, path: Path, old_text: str | None, new_text: str
) -> Action:
    def write() -> None:
        check_real_path(path)
        if read_existing_text(path) != old_text:
            raise ToolError(f"{path} changed after the diff was made. Read it again.")
        _replace_file(path, new_text.encode())

    async def run() -> ToolResult:
        await asyncio.to_thread(write)
        return ToolResult(f"Saved {workspace.format_path(path)}.", is_only_for_model=True)

    diff = _create_diff(old_text or "", new_text)
    return Action(workspace.format_path(path), run, needs_approval=True, diff=diff)


def _replace_file(path: Path, content: bytes) -> None:
    """Writes beside `path` first, so that a full disk cannot truncate it."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f".reachdeck-{secrets.token_hex(8)}")
    try:
        temporary_path.touch()
        if path.exists():
            shutil.copymode(path, temporary_path)
        temporary_path.write_bytes(content)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def _create_diff(old_text: str, new_text: str) -> str:
    # Unlike `str.splitlines`, this splits only at "\n".
    old_lines, new_lines = (io.StringIO(text).readlines() for text in (old_text, new_text))
    lines_without_header = list(difflib.unified_diff(old_lines, new_lines))[2:]
    return "".join(
        line if line.endswith("\n") else f"{line}\n\\ No newline at end of file\n"
        for line in lines_without_header
    )
