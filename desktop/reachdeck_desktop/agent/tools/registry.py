from collections.abc import Callable
from typing import Any

from reachdeck_desktop.agent.errors import JobError
from reachdeck_desktop.agent.tools.ask_user import ASK_USER
from reachdeck_desktop.agent.tools.base import Tool
from reachdeck_desktop.agent.tools.click import CLICK
from reachdeck_desktop.agent.tools.edit_file import EDIT_FILE
from reachdeck_desktop.agent.tools.list_directory import LIST_DIRECTORY
from reachdeck_desktop.agent.tools.press_keys import PRESS_KEYS
from reachdeck_desktop.agent.tools.read_file import READ_FILE
from reachdeck_desktop.agent.tools.run_command import RUN_COMMAND
from reachdeck_desktop.agent.tools.search_files import SEARCH_FILES
from reachdeck_desktop.agent.tools.take_screenshot import TAKE_SCREENSHOT
from reachdeck_desktop.agent.tools.type_text import TYPE_TEXT
from reachdeck_desktop.agent.tools.write_file import WRITE_FILE
from reachdeck_desktop.capabilities import Capability

_TOOLS_BY_CAPABILITY: dict[Capability, list[Tool[Any]]] = {
    Capability.AGENT: [ASK_USER],
    Capability.FILES: [LIST_DIRECTORY, READ_FILE, SEARCH_FILES, WRITE_FILE, EDIT_FILE],
    Capability.TERMINAL: [RUN_COMMAND],
    Capability.SCREEN_VIEW: [TAKE_SCREENSHOT],
    Capability.SCREEN_CONTROL: [CLICK, TYPE_TEXT, PRESS_KEYS],
}


def select_tools(has_capability: Callable[[Capability], bool]) -> list[Tool[Any]]:
    """A job gets no tool for a capability that this computer lacks or has turned off."""
    if not has_capability(Capability.AGENT):
        raise JobError("agent_unavailable")
    return [
        tool
        for capability, tools in _TOOLS_BY_CAPABILITY.items()
        if has_capability(capability)
        for tool in tools
    ]
