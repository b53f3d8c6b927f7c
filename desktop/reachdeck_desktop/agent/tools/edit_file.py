from pydantic import BaseModel, Field

from reachdeck_desktop.agent.tools.base import Action, Tool, ToolContext, ToolError
from reachdeck_desktop.agent.tools.file_access import create_write_action, read_text_to_change


class EditFileInput(BaseModel):
    path: str
    old_text: str = Field(min_length=1)
    new_text: str


def _prepare(arguments: EditFileInput, context: ToolContext) -> Action:
    path = context.workspace.resolve_path(arguments.path)
    content = read_text_to_change(path, context)
    if content is None:
        raise ToolError(f"{path} does not exist.")
    old_text, new_text = arguments.old_text, arguments.new_text
    # `read_file` shows every line ending as "\n".
    crlf_text = old_text.replace("\n", "\r\n")
    if "\r\n" in content and crlf_text in content and "\r" not in old_text + new_text:
        old_text, new_text = crlf_text, new_text.replace("\n", "\r\n")
    match_count = content.count(old_text)
    if match_count != 1:
        raise ToolError(f"old_text occurs {match_count} times in {path}. It must occur once.")
    new_content = content.replace(old_text, new_text)
    return create_write_action(context.workspace, path, content, new_content)


EDIT_FILE = Tool(
    "edit_file", "Replace the one occurrence of old_text in a file.", EditFileInput, _prepare
)
