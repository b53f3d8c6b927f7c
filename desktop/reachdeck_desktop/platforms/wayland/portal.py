"""Blocking calls to xdg-desktop-portal over the session bus."""

import secrets
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any

from jeepney import DBusAddress, DBusErrorResponse, MatchRule, Properties, new_method_call
from jeepney.io.blocking import open_dbus_connection
from jeepney.wrappers import unwrap_msg

from reachdeck_desktop.screen.backend import ScreenError

BUS_NAME = "org.freedesktop.portal.Desktop"
OBJECT_PATH = "/org/freedesktop/portal/desktop"
SCREEN_CAST = "org.freedesktop.portal.ScreenCast"
REMOTE_DESKTOP = "org.freedesktop.portal.RemoteDesktop"
CALL_TIMEOUT_SECONDS = 5
RESPONSE_SUCCESS = 0
RESPONSE_CANCELLED = 1

# A D-Bus `a{sv}`: each value is a signature and its data.
Options = Mapping[str, tuple[str, object]]


class PortalTimeoutError(ScreenError):
    """A request got no response in time, usually because its dialog is open."""


class PortalCancelledError(ScreenError):
    """The user dismissed the dialog."""


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (DBusErrorResponse, OSError) as error:
        raise ScreenError("The desktop stopped sharing its screen.") from error


def create_token() -> str:
    return f"reachdeck_{secrets.token_hex(8)}"


class Portal:
    """Closing the connection also closes its sessions and dialogs."""

    def __init__(self) -> None:
        try:
            self._bus = open_dbus_connection(
                "SESSION", enable_fds=True, auth_timeout=CALL_TIMEOUT_SECONDS
            )
        except (KeyError, RuntimeError, OSError) as error:
            message = "Start `reachdeck serve` inside the desktop session."
            raise ScreenError(message) from error
        # The portal addresses its signals to this connection, so the bus needs no match rule.
        closed_rule = MatchRule(interface="org.freedesktop.portal.Session", member="Closed")
        self._closed_signals = self._bus.filter(closed_rule).queue

    def read_property(self, interface: str, name: str) -> int:
        """Return a numeric property, or 0 if the desktop lacks the interface."""
        message = Properties(DBusAddress(OBJECT_PATH, BUS_NAME, interface)).get(name)
        try:
            [(_signature, value)] = self._send(message)
        except ScreenError:
            return 0
        return int(value)

    def call(self, interface: str, method: str, signature: str, *args: object) -> tuple[Any, ...]:
        address = DBusAddress(OBJECT_PATH, BUS_NAME, interface)
        return self._send(new_method_call(address, method, signature, args))

    def request(
        self,
        interface: str,
        method: str,
        signature: str,
        *args: object,
        options: Options,
        timeout: float | None,
    ) -> dict[str, Any]:
        """Call a method that answers with a `Response` signal, and return that signal's results."""
        token = create_token()
        sender = self._bus.unique_name.removeprefix(":").replace(".", "_")
        rule = MatchRule(member="Response", path=f"{OBJECT_PATH}/request/{sender}/{token}")
        with self._bus.filter(rule) as responses, _translate_errors():
            self.call(
                interface, method, signature, *args, {**options, "handle_token": ("s", token)}
            )
            try:
                status, results = self._bus.recv_until_filtered(responses, timeout=timeout).body
            except TimeoutError as error:
                raise PortalTimeoutError("The desktop didn't answer.") from error
        if status == RESPONSE_CANCELLED:
            raise PortalCancelledError("Screen sharing was refused on the computer.")
        if status != RESPONSE_SUCCESS:
            raise ScreenError("The desktop can't share its screen now. It may be locked.")
        return unwrap_variants(results)

    def has_closed_session(self) -> bool:
        """Return whether the desktop ended a session, as it does when the user stops sharing."""
        with _translate_errors():
            while not self._closed_signals:
                try:
                    self._bus.recv_messages(timeout=0)
                except TimeoutError:
                    return False
        return True

    def close(self) -> None:
        self._bus.close()

    def _send(self, message: object) -> tuple[Any, ...]:
        with _translate_errors():
            reply = self._bus.send_and_get_reply(message, timeout=CALL_TIMEOUT_SECONDS)
            return tuple(unwrap_msg(reply))


def unwrap_variants(values: Mapping[str, tuple[str, Any]]) -> dict[str, Any]:
    return {name: value for name, (_signature, value) in values.items()}
