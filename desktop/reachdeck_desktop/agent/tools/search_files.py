import fnmatch
import os
import time
from collections.abc import Iterator
from pathlib import Path

from pydantic import BaseModel, Field

from reachdeck_desktop.agent.redaction import Redactor
from reachdeck_desktop.agent.tools.base import Action, Tool, ToolContext, ToolError
from reachdeck_desktop.agent.tools.file_access import create_read_action, read_existing_text
from reachdeck_desktop.agent.workspace import Workspace

_MAX_MATCH_COUNT = 100
_MAX_LINE_LENGTH = 200
_TIMEOUT_SECONDS = 15


class SearchFilesInput(BaseModel):
    path: str = "."
    name: str = Field(default="*", description="File name pattern, such as *.py")
    text: str = Field(default="", description="Literal text that a line contains")


def _walk_files(root: Path, workspace: Workspace) -> Iterator[Path]:
    """Skips links and private entries, which approval of `root` does not cover."""
    is_root_private = workspace.is_private(root)

    def is_included(path: Path) -> bool:
        return not path.is_symlink() and (is_root_private or not workspace.is_private(path))

    for directory, directory_names, file_names in os.walk(root):
        directory_names[:] = sorted(n for n in directory_names if is_included(Path(directory, n)))
        yield from filter(is_included, (Path(directory, name) for name in sorted(file_names)))


def _find_lines(path: Path, text: str, redactor: Redactor) -> list[str]:
    try:
        content = redactor.redact_text(read_existing_text(path) or "")
    except (OSError, UnicodeError, ToolError):
        return []
    folded_text = text.casefold()
    if folded_text not in content.casefold():
        return []
    return [
        f"{number}: {line.strip()[:_MAX_LINE_LENGTH]}"
        for number, line in enumerate(content.split("\n"), start=1)
        if folded_text in line.casefold()
    ]


def _search_files(root: Path, arguments: SearchFilesInput, context: ToolContext) -> str:
    if not root.is_dir():
        raise ToolError(f"{root} is not a directory.")
    deadline = time.monotonic() + _TIMEOUT_SECONDS
    matches: list[str] = []
    for path in _walk_files(root, context.workspace):
        if fnmatch.fnmatch(path.name.casefold(), arguments.name.casefold()):
            name = str(path.relative_to(root))
            if arguments.text:
                lines = _find_lines(path, arguments.text, context.redactor)
                matches += [f"{name}:{line}" for line in lines]
            else:
                matches.append(name)
        if len(matches) > _MAX_MATCH_COUNT or time.monotonic() > deadline:
            return "\n".join([*matches[:_MAX_MATCH_COUNT], "[Stopped early. Narrow the search.]"])
    return "\n".join(matches) or "Nothing matches."


def _prepare(arguments: SearchFilesInput, context: ToolContext) -> Action:
    root = context.workspace.resolve_path(arguments.path)
    query = f'"{arguments.text}" in {arguments.name}' if arguments.text else arguments.name
    return create_read_action(
        context, root, lambda: _search_files(root, arguments, context), f"{query} under "
    )


SEARCH_FILES = Tool("search_files", "Find files by name or content.", SearchFilesInput, _prepare)
