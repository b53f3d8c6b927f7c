from pydantic import BaseModel, Field

from reachdeck_desktop.agent.tools.base import Action, Tool, ToolContext, ToolError, ToolResult
from reachdeck_desktop.generated.models import JobClickTarget
from reachdeck_desktop.screen.backend import Button, ScreenBackend


class ClickInput(BaseModel):
    x: int
    y: int
    button: Button = "left"
    count: int = Field(default=1, ge=1, le=3)


def _prepare(arguments: ClickInput, context: ToolContext) -> Action:
    screenshot = context.screen.last_screenshot
    if screenshot is None:
        raise ToolError("Call take_screenshot first: x and y are pixels of that picture.")
    if not (0 <= arguments.x < screenshot.width and 0 <= arguments.y < screenshot.height):
        raise ToolError(f"x and y must be within {screenshot.width}x{screenshot.height}.")
    target = JobClickTarget(x=arguments.x / screenshot.width, y=arguments.y / screenshot.height)
    display = screenshot.display
    point = display.convert_to_desktop(
        target.x * display.pixel_width, target.y * display.pixel_height
    )

    def click(backend: ScreenBackend) -> None:
        backend.input.move_pointer(*point)
        for _ in range(arguments.count):
            backend.input.set_button(arguments.button, is_down=True)
            backend.input.set_button(arguments.button, is_down=False)

    async def run() -> ToolResult:
        await context.screen.send_input(click)
        return ToolResult("Clicked.", is_only_for_model=True)

    repeat = f" ×{arguments.count}" if arguments.count > 1 else ""
    summary = f"{arguments.button}{repeat} at {arguments.x}, {arguments.y}"
    return Action(summary, run, needs_approval=True, click_target=target)


CLICK = Tool("click", "Click a pixel of the last screenshot.", ClickInput, _prepare)
