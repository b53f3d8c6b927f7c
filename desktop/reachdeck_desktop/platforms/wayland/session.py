"""A portal session that shares the monitors, and optionally takes input."""

from dataclasses import dataclass
from typing import Any

from reachdeck_desktop.platforms.wayland.portal import (
    REMOTE_DESKTOP,
    SCREEN_CAST,
    Options,
    Portal,
    create_token,
    unwrap_variants,
)

SOURCE_MONITOR = 1
CURSOR_HIDDEN = 1
KEYBOARD_AND_POINTER = 1 | 2
PERSIST_UNTIL_REVOKED = 2


@dataclass(frozen=True, slots=True)
class MonitorStream:
    """`size` is in the compositor's logical coordinates, where it tells them."""

    node_id: int
    size: tuple[int, int] | None


class PortalSession:
    def __init__(
        self, portal: Portal, *, with_input: bool, restore_token: str | None, timeout: float | None
    ) -> None:
        """Start the session. Without a valid `restore_token`, the desktop shows its dialog."""
        self._portal = portal
        interface = REMOTE_DESKTOP if with_input else SCREEN_CAST
        session_options = {"session_handle_token": ("s", create_token())}
        created = portal.request(
            interface, "CreateSession", "a{sv}", options=session_options, timeout=timeout
        )
        self._handle: str = created["session_handle"]

        persistence: dict[str, tuple[str, object]] = {"persist_mode": ("u", PERSIST_UNTIL_REVOKED)}
        if restore_token:
            persistence["restore_token"] = ("s", restore_token)
        # A remote desktop session is restored with its devices, and refuses the options elsewhere.
        if with_input:
            options = {"types": ("u", KEYBOARD_AND_POINTER), **persistence}
            portal.request(
                interface, "SelectDevices", "oa{sv}", self._handle, options=options, timeout=timeout
            )
        self._select_monitors({} if with_input else persistence, timeout)

        started = portal.request(
            interface, "Start", "osa{sv}", self._handle, "", options={}, timeout=timeout
        )
        self.restore_token: str | None = started.get("restore_token")
        self.has_input: bool = started.get("devices") == KEYBOARD_AND_POINTER
        self.streams = [_parse_stream(*stream) for stream in started.get("streams", [])]

    def open_pipewire_remote(self) -> int:
        """Return a file descriptor for one PipeWire client. The caller closes it."""
        [descriptor] = self._portal.call(
            SCREEN_CAST, "OpenPipeWireRemote", "oa{sv}", self._handle, {}
        )
        return int(descriptor.to_raw_fd())

    def send_input(self, method: str, signature: str, *args: object) -> None:
        self._portal.call(REMOTE_DESKTOP, method, f"oa{{sv}}{signature}", self._handle, {}, *args)

    def _select_monitors(self, persistence: Options, timeout: float | None) -> None:
        options = {"types": ("u", SOURCE_MONITOR), "multiple": ("b", True), **persistence}
        if self._portal.read_property(SCREEN_CAST, "AvailableCursorModes") & CURSOR_HIDDEN:
            options["cursor_mode"] = ("u", CURSOR_HIDDEN)
        # wlroots desktops show their chooser here, and the others in `Start`.
        self._portal.request(
            SCREEN_CAST, "SelectSources", "oa{sv}", self._handle, options=options, timeout=timeout
        )


def _parse_stream(node_id: int, variants: dict[str, tuple[str, Any]]) -> MonitorStream:
    return MonitorStream(node_id, unwrap_variants(variants).get("size"))
