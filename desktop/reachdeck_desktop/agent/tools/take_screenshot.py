from pydantic import BaseModel

from reachdeck_desktop.agent.tools.base import Action, Tool, ToolContext, ToolResult


class TakeScreenshotInput(BaseModel):
    pass


def _prepare(arguments: TakeScreenshotInput, context: ToolContext) -> Action:
    async def run() -> ToolResult:
        screenshot = await context.screen.take_screenshot()
        text = f"The screenshot is {screenshot.width}x{screenshot.height} pixels."
        return ToolResult(text, screenshot=screenshot, is_only_for_model=True)

    return Action("", run, needs_approval=False)


TAKE_SCREENSHOT = Tool("take_screenshot", "See the screen.", TakeScreenshotInput, _prepare)
