import contextlib
import re

from pydantic import BaseModel, Field

from reachdeck_desktop.agent.tools.base import Action, Tool, ToolContext, ToolError, ToolResult
from reachdeck_desktop.screen.backend import NAMED_KEYS, ScreenBackend


class PressKeysInput(BaseModel):
    keys: str = Field(max_length=100, description="Such as Escape or Control+s")


def _prepare(arguments: PressKeysInput, context: ToolContext) -> Action:
    # A final "+" is the plus key, not a separator.
    keys = [key.strip() for key in re.split(r"\+(?!$)", arguments.keys.strip())]
    if not all(key in NAMED_KEYS or (len(key) == 1 and key.isprintable()) for key in keys):
        raise ToolError(f"Each key is one character or one of {', '.join(sorted(NAMED_KEYS))}.")

    def press_keys(backend: ScreenBackend) -> None:
        with contextlib.ExitStack() as releases:
            for key in keys:
                backend.input.set_key(key, is_down=True)
                releases.callback(backend.input.set_key, key, is_down=False)

    async def run() -> ToolResult:
        await context.screen.send_input(press_keys)
        return ToolResult("Pressed.", is_only_for_model=True)

    return Action("+".join(keys), run, needs_approval=True)


PRESS_KEYS = Tool("press_keys", "Press a key combination.", PressKeysInput, _prepare)
