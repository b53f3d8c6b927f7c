from pydantic import BaseModel, Field

from reachdeck_desktop.agent.tools.base import Action, Tool, ToolContext, ToolResult
from reachdeck_desktop.screen.backend import ScreenBackend
from reachdeck_desktop.screen.input import CONTROL_CHARACTER_KEYS, TEXT_CHUNK_PATTERN


class TypeTextInput(BaseModel):
    # No control character but newline and tab.
    text: str = Field(max_length=4000, pattern=r"^[^\x00-\x08\x0b-\x1f\x7f-\x9f]+$")


def _prepare(arguments: TypeTextInput, context: ToolContext) -> Action:
    def type_text(backend: ScreenBackend) -> None:
        for chunk in TEXT_CHUNK_PATTERN.findall(arguments.text):
            if key := CONTROL_CHARACTER_KEYS.get(chunk):
                backend.input.set_key(key, is_down=True)
                backend.input.set_key(key, is_down=False)
            else:
                backend.input.type_text(chunk)

    async def run() -> ToolResult:
        await context.screen.send_input(type_text)
        return ToolResult("Typed.", is_only_for_model=True)

    # Enter submits whatever was typed, and a final newline would be invisible in the approval.
    summary = arguments.text.replace("\n", "<Enter>\n").replace("\t", "<Tab>")
    return Action(summary, run, needs_approval=True)


TYPE_TEXT = Tool("type_text", "Type into the focused window.", TypeTextInput, _prepare)
