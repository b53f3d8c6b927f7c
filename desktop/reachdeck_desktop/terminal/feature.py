from reachdeck_desktop.capabilities import CapabilityReport
from reachdeck_desktop.feature import Feature, FeatureContext
from reachdeck_desktop.settings import Settings


class TerminalFeature(Feature):
    async def check_capabilities(self, settings: Settings) -> CapabilityReport:
        return {}

    async def start(self, context: FeatureContext) -> None:
        pass

    async def close(self) -> None:
        pass
