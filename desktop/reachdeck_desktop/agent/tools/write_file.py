from pydantic import BaseModel

from reachdeck_desktop.agent.tools.base import Action, Tool, ToolContext
from reachdeck_desktop.agent.tools.file_access import create_write_action, read_text_to_change


class WriteFileInput(BaseModel):
    path: str
    content: str


def _prepare(arguments: WriteFileInput, context: ToolContext) -> Action:
    path = context.workspace.resolve_path(arguments.path)
    old_text = read_text_to_change(path, context)
    return create_write_action(context.workspace, path, old_text, arguments.content)


WRITE_FILE = Tool("write_file", "Create or replace a text file.", WriteFileInput, _prepare)
