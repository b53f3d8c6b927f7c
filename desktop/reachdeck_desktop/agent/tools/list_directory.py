import os
from pathlib import Path

from pydantic import BaseModel

from reachdeck_desktop.agent.tools.base import Action, Tool, ToolContext
from reachdeck_desktop.agent.tools.file_access import create_read_action

_MAX_ENTRY_COUNT = 300


class ListDirectoryInput(BaseModel):
    path: str = "."


def _list_directory(path: Path) -> str:
    with os.scandir(path) as iterator:
        # Hidden entries come last, so that they do not crowd out the user's own files.
        entries = sorted(iterator, key=lambda entry: (entry.name[0] == ".", entry.name.casefold()))
    lines = [
        entry.name + ("/" if os.path.isdir(entry) else "") for entry in entries[:_MAX_ENTRY_COUNT]
    ]
    if len(entries) > _MAX_ENTRY_COUNT:
        lines.append(f"[{len(entries) - _MAX_ENTRY_COUNT} more entries]")
    return "\n".join(lines) or "The directory is empty."


def _prepare(arguments: ListDirectoryInput, context: ToolContext) -> Action:
    path = context.workspace.resolve_path(arguments.path)
    return create_read_action(context, path, lambda: _list_directory(path))


LIST_DIRECTORY = Tool("list_directory", "List a directory.", ListDirectoryInput, _prepare)
