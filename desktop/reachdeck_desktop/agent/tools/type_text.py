import re

from pydantic import BaseModel, Field

from reachdeck_desktop.agent.tools.base import Action, Tool, ToolContext, ToolResult
from reachdeck_desktop.screen.backend import ScreenBackend

_CONTROL_CHARACTER_KEYS = {"\n": "Enter", "\t": "Tab"}


class TypeTextInput(BaseModel):
    # No control character but newline and tab.
    text: str = Field(max_length=4000, pattern=r"^[^\x00-\x08\x0b-\x1f\x7f]+$")


def _prepare(arguments: TypeTextInput, context: ToolContext) -> Action:
    def type_text(backend: ScreenBackend) -> None:
        for part in re.findall(r"[\n\t]|[^\n\t]+", arguments.text):
            if key := _CONTROL_CHARACTER_KEYS.get(part):
                backend.input.set_key(key, is_down=True)
                backend.input.set_key(key, is_down=False)
            else:
                backend.input.type_text(part)

    async def run() -> ToolResult:
        await context.screen.send_input(type_text)
        return ToolResult("Typed.", is_only_for_model=True)

    # Enter submits whatever was typed, and a final newline would be invisible in the approval.
    summary = arguments.text.replace("\n", "<Enter>\n").replace("\t", "<Tab>")
    return Action(summary, run, needs_approval=True)


TYPE_TEXT = Tool("type_text", "Type into the focused window.", TypeTextInput, _prepare)
