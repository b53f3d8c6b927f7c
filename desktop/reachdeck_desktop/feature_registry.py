"""The features that the client serves, and their combined capability report."""

import logging

from reachdeck_desktop.agent.feature import AgentFeature
from reachdeck_desktop.capabilities import Capability, CapabilityReport, apply_switches
from reachdeck_desktop.feature import Feature
from reachdeck_desktop.files.feature import FilesFeature
from reachdeck_desktop.screen.feature import ScreenFeature
from reachdeck_desktop.settings import Settings
from reachdeck_desktop.terminal.feature import TerminalFeature

logger = logging.getLogger(__name__)

CHECK_FAILED_REASON = "Couldn't be started. The output of `reachdeck serve` says why."


def create_features() -> list[Feature]:
    return [FilesFeature(), ScreenFeature(), TerminalFeature(), AgentFeature()]


async def collect_capabilities(features: list[Feature], settings: Settings) -> CapabilityReport:
    """Report on every capability. A feature whose check fails doesn't affect the others."""
    report: CapabilityReport = dict.fromkeys(Capability, CHECK_FAILED_REASON)
    for feature in features:
        try:
            report |= await feature.check_capabilities(settings)
        except Exception as error:
            logger.warning("%s: %s", type(feature).__name__, error)
    return apply_switches(report, settings)
