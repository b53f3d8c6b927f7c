"""Asks once, at the computer, for permission to share the screen, and remembers the answer."""

import functools
import logging
import subprocess
import threading
from contextlib import closing
from pathlib import Path

from pydantic import BaseModel, ValidationError

from reachdeck_desktop.platforms.wayland.portal import (
    REMOTE_DESKTOP,
    SCREEN_CAST,
    Portal,
    PortalCancelledError,
    PortalTimeoutError,
)
from reachdeck_desktop.platforms.wayland.session import PortalSession
from reachdeck_desktop.screen.backend import ScreenError, ScreenSupport
from reachdeck_desktop.storage import get_config_directory, write_private_file

logger = logging.getLogger(__name__)

# Earlier versions can't be restored, so each connection would need someone at the computer.
MIN_REMOTE_DESKTOP_VERSION = 2
# Restoring shows no dialog, and must end within the 10 s that a viewer waits.
RESTORE_TIMEOUT_SECONDS = 6

NO_PORTAL_REASON = "Install xdg-desktop-portal and your desktop's portal on this computer."
NO_GSTREAMER_REASON = (
    "Install GStreamer's tools, base plug-ins and PipeWire plug-in on this computer."
)
ASKING_REASON = "Allow screen sharing in the dialog on this computer."
NOT_ALLOWED_REASON = (
    "Restart `reachdeck serve` on this computer, allow screen sharing, "
    "and let the desktop remember it."
)
NO_CONTROL_PORTAL_REASON = (
    "This Wayland desktop can be viewed but not controlled. Control needs GNOME 45 or Plasma 6."
)
CONTROL_NOT_ALLOWED_REASON = (
    "Restart `reachdeck serve` on this computer, and allow remote interaction."
)

# Held while the desktop's dialog is open.
_dialog_lock = threading.Lock()


class Grant(BaseModel):
    restore_token: str
    is_remote_desktop: bool
    has_input: bool


def check_screen_support() -> ScreenSupport:
    try:
        with closing(Portal()) as portal:
            if not portal.read_property(SCREEN_CAST, "version"):
                raise ScreenError(NO_PORTAL_REASON)
            can_control = _can_control(portal)
        _require_gstreamer()
        grant = _require_grant()
    except ScreenError as error:
        return ScreenSupport(error.message, error.message)
    if not can_control:
        return ScreenSupport(control_reason=NO_CONTROL_PORTAL_REASON)
    return ScreenSupport(control_reason=None if grant.has_input else CONTROL_NOT_ALLOWED_REASON)


def request_permissions(include_control: bool) -> None:
    """Show the dialog in the background, unless the stored grant already covers the request."""
    _start_dialog(include_control, is_grant_stale=False)


def restore_session(portal: Portal) -> PortalSession:
    grant = _require_grant()
    try:
        return _start_session(
            portal, grant.is_remote_desktop, grant.restore_token, RESTORE_TIMEOUT_SECONDS
        )
    except PortalTimeoutError as error:
        # The desktop is asking again, as it does after a change of monitors.
        _start_dialog(grant.is_remote_desktop, is_grant_stale=True)
        raise ScreenError(ASKING_REASON) from error


def _start_dialog(include_control: bool, is_grant_stale: bool) -> None:
    if _dialog_lock.acquire(blocking=False):
        arguments = (include_control, is_grant_stale)
        threading.Thread(target=_run_dialog, args=arguments, daemon=True).start()


def _run_dialog(include_control: bool, is_grant_stale: bool) -> None:
    try:
        with closing(Portal()) as portal:
            with_input = include_control and _can_control(portal)
            grant = _load_grant()
            if grant is None or (with_input and not grant.has_input):
                _start_session(portal, with_input, restore_token=None, timeout=None)
            elif is_grant_stale:
                _start_session(portal, with_input, grant.restore_token, timeout=None)
    except ScreenError as error:
        logger.warning(error.message)
        if is_grant_stale and isinstance(error, PortalCancelledError):
            _get_grant_path().unlink(missing_ok=True)
    finally:
        _dialog_lock.release()


def _start_session(
    portal: Portal, with_input: bool, restore_token: str | None, timeout: float | None
) -> PortalSession:
    session = PortalSession(
        portal, with_input=with_input, restore_token=restore_token, timeout=timeout
    )
    if not session.streams:
        raise PortalCancelledError("No display was chosen on the computer.")
    if session.restore_token is None:
        # Each later session would need someone at the computer.
        _get_grant_path().unlink(missing_ok=True)
        raise ScreenError(NOT_ALLOWED_REASON)
    # A restore token works once, and each session returns the next one.
    grant = Grant(
        restore_token=session.restore_token,
        is_remote_desktop=with_input,
        has_input=session.has_input,
    )
    write_private_file(_get_grant_path(), grant.model_dump_json())
    return session


def _require_grant() -> Grant:
    grant = _load_grant()
    if grant is None:
        raise ScreenError(ASKING_REASON if _dialog_lock.locked() else NOT_ALLOWED_REASON)
    return grant


def _load_grant() -> Grant | None:
    try:
        return Grant.model_validate_json(_get_grant_path().read_bytes())
    except (FileNotFoundError, ValidationError):
        return None


def _get_grant_path() -> Path:
    return get_config_directory() / "wayland-grant.json"


def _can_control(portal: Portal) -> bool:
    return portal.read_property(REMOTE_DESKTOP, "version") >= MIN_REMOTE_DESKTOP_VERSION


@functools.cache
def _require_gstreamer() -> None:
    """Only a success is cached, so a later installation is noticed."""
    try:
        for element in ("pipewiresrc", "videoconvert"):
            subprocess.run(["gst-inspect-1.0", element], capture_output=True, check=True)
    except (OSError, subprocess.CalledProcessError) as error:
        raise ScreenError(NO_GSTREAMER_REASON) from error
