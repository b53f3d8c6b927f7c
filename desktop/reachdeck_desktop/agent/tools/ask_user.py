from pydantic import BaseModel, Field

from reachdeck_desktop.agent.tools.base import Action, Tool, ToolContext, ToolResult


class AskUserInput(BaseModel):
    question: str = Field(min_length=1)


def _prepare(arguments: AskUserInput, context: ToolContext) -> Action:
    async def run() -> ToolResult:
        return ToolResult(await context.wait_for_answer(), is_only_for_model=True)

    return Action(arguments.question, run, needs_approval=False)


ASK_USER = Tool("ask_user", "Ask the user and wait for the answer.", AskUserInput, _prepare)
