"""Registers this computer as a device of the account."""

import sys
from uuid import UUID

from reachdeck_desktop.capabilities import CapabilityReport
from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.generated.models import Device, DeviceRegistration

MAX_REASON_LENGTH = 500
PLATFORM_NAMES = {"darwin": "macos", "win32": "windows"}


async def register_device(
    connection: HubConnection,
    *,
    device_id: UUID | None,
    name: str,
    report: CapabilityReport,
    is_reachable: bool,
) -> Device:
    registration = DeviceRegistration.model_validate(
        {
            "device_id": device_id,
            "name": name,
            "kind": "computer",
            "platform": PLATFORM_NAMES.get(sys.platform, "linux"),
            "capabilities": [capability for capability, reason in report.items() if reason is None],
            "unavailable_capabilities": [
                {"capability": capability, "reason": reason[:MAX_REASON_LENGTH]}
                for capability, reason in report.items()
                if reason is not None
            ],
            "reachable": is_reachable,
        }
    )
    return await connection.request("device:register", registration, Device)
