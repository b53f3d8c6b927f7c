"""The interface between the client's core and each thing that it serves."""

from abc import ABC, abstractmethod
from typing import Protocol
from uuid import UUID

from reachdeck_desktop.access_log import AccessLog
from reachdeck_desktop.capabilities import Capability, CapabilityReport
from reachdeck_desktop.connection.hub_api import HubApi
from reachdeck_desktop.connection.hub_connection import HubConnection, StreamCloseHandler
from reachdeck_desktop.connection.tasks import BackgroundTasks, call_handler
from reachdeck_desktop.connection.window import SendBudgets
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.generated.models import RequestOrigin, StreamClose
from reachdeck_desktop.platforms.notifications import show_notification
from reachdeck_desktop.settings import Settings


class StreamOpenRequest(Protocol):
    @property
    def stream_id(self) -> UUID: ...


class FeatureContext:
    """What `reachdeck serve` hands to each feature."""

    def __init__(
        self, *, connection: HubConnection, api: HubApi, device_id: UUID, settings: Settings
    ) -> None:
        self.connection = connection
        self.api = api
        self.device_id = device_id
        self.settings = settings
        self.budgets = SendBudgets()
        self._capabilities: CapabilityReport = {}
        self._stream_capabilities: dict[UUID, Capability] = {}
        self._access_log = AccessLog()
        self._notifications = BackgroundTasks()

    def has_capability(self, capability: Capability) -> bool:
        return capability in self._capabilities and self._capabilities[capability] is None

    def require_capability(self, capability: Capability) -> None:
        """Refuse the current request unless `capability` is on, whatever the hub allowed."""
        if not self.has_capability(capability):
            reason = self._capabilities.get(capability) or "Not available on this computer."
            raise RequestError("capability_unavailable", reason)

    def accept_stream(
        self, request: StreamOpenRequest, capability: Capability, on_close: StreamCloseHandler
    ) -> None:
        """Track a stream that needs `capability`. `on_close` runs exactly once when it ends."""
        self.require_capability(capability)
        if request.stream_id in self._stream_capabilities:
            raise RequestError("conflict", "This stream is already open.")

        async def handle_close(payload: StreamClose) -> None:
            del self._stream_capabilities[payload.stream_id]
            await call_handler(on_close, payload)

        self._stream_capabilities[request.stream_id] = capability
        self.connection.track_stream(request.stream_id, handle_close)

    def update_capabilities(self, capabilities: CapabilityReport) -> None:
        """Apply a new report, and close each stream whose capability is now missing."""
        self._capabilities = capabilities
        for stream_id, capability in self._stream_capabilities.items():
            if not self.has_capability(capability):
                reason = capabilities.get(capability)
                self.connection.close_stream(stream_id, "capability_unavailable", reason)

    def notify_user(self, title: str, message: str) -> None:
        """Show a desktop notification, if this computer can show one."""
        self._notifications.start(show_notification(title, message))

    def log_access(self, origin: RequestOrigin | None, action: str, detail: str = "") -> None:
        self._access_log.record(origin, action, detail)

    async def close(self) -> None:
        await self._notifications.close()
        self._access_log.close()


class Feature(ABC):
    """One thing that the computer serves. Constructors take no arguments and do no work."""

    @abstractmethod
    async def check_capabilities(self, settings: Settings) -> CapabilityReport:
        """Called every few seconds, and by `reachdeck status` without `start`."""

    async def diagnose(self, settings: Settings) -> dict[Capability, str]:
        """Run slow checks for `reachdeck status`, and say what to do about each problem."""
        return {}

    @abstractmethod
    async def start(self, context: FeatureContext) -> None:
        """Attach handlers. Called once, before the first connection."""

    @abstractmethod
    async def close(self) -> None:
        """Release everything. Called once, after the last stream has closed."""
