"""Which capabilities work on this computer, and why the others don't."""

from enum import StrEnum

from reachdeck_desktop.settings import Settings


class Capability(StrEnum):
    FILES = "files"
    SCREEN_VIEW = "screenView"
    SCREEN_CONTROL = "screenControl"
    TERMINAL = "terminal"
    AGENT = "agent"


# Maps each capability to None when it works, or to the reason that the user is shown.
CapabilityReport = dict[Capability, str | None]

TURNED_OFF_REASON = "Turned off in this computer's Reachdeck settings."


def apply_switches(report: CapabilityReport, settings: Settings) -> CapabilityReport:
    """Return `report` with a reason for each capability that `settings` turns off."""
    switches = settings.capabilities
    is_enabled = {
        Capability.FILES: switches.files,
        Capability.SCREEN_VIEW: switches.screen_view,
        Capability.SCREEN_CONTROL: switches.screen_view and switches.screen_control,
        Capability.TERMINAL: switches.terminal,
        Capability.AGENT: switches.agent,
    }
    return {
        capability: reason if is_enabled[capability] else TURNED_OFF_REASON
        for capability, reason in report.items()
    }
