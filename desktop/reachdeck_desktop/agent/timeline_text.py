"""A job's timeline as text for a terminal."""

import re

from reachdeck_desktop.cli.output import escape_text
from reachdeck_desktop.generated.models import AgentJob, AgentStep

_CARRIAGE_RETURN = re.compile(r"\r\n?")
STATE_LABELS = {
    "queued": "Queued",
    "running": "Running",
    "paused": "Paused",
    "awaiting_input": "Needs you",
    "succeeded": "Done",
    "failed": "Failed",
    "cancelled": "Cancelled",
}
_FAILURE_TEXTS = {
    "model_error": "The model couldn't answer.",
    "step_limit": "The job reached its step limit.",
    "work_dir_missing": "The working folder doesn't exist.",
    "agent_unavailable": "The agent was turned off on that computer.",
    "client_restarted": "The desktop client stopped or restarted.",
    "device_removed": "The computer was removed from the account.",
    "hub_refused": "The hub couldn't store more of this job.",
    "internal_error": "The desktop client met an unexpected error.",
}
_TOOL_LABELS = {
    "list_directory": "List",
    "read_file": "Read",
    "search_files": "Search",
    "write_file": "Write",
    "edit_file": "Edit",
    "run_command": "Run",
    "take_screenshot": "Screenshot",
    "click": "Click",
    "type_text": "Type",
    "press_keys": "Press",
    "ask_user": "Question:",
}


def format_step(step: AgentStep) -> str:
    """The result ends with a newline, except for part of a running command's output."""
    return escape_text(_format_step_text(step), keep_layout=True)


def _format_step_text(step: AgentStep) -> str:
    # An action is shown exactly, because the user approves it.
    text = step.text if step.kind == "action" else _CARRIAGE_RETURN.sub("\n", step.text)
    match step.kind:
        case "action":
            label = _TOOL_LABELS[step.tool] if step.tool else "Unknown tool"
            return f"\n> {label} {text}\n{step.diff or ''}"
        case "output" if step.outcome == "denied":
            return f"Denied. {text}\n"
        case "output":
            return f"{text}\n" if step.outcome and text else text
        case "screenshot":
            return "(The picture is shown in the app.)\n"
        case _:
            return f"\n{'You: ' if step.follow_up_id else ''}{text}\n"


def format_state(job: AgentJob) -> str:
    text = f"[{STATE_LABELS[job.state]}]"
    if job.failure:
        text += f" {_FAILURE_TEXTS[job.failure.code]} {job.failure.detail}"
    return text
