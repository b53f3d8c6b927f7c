"""A headless session of GNOME's compositor, with its own bus, PipeWire and portals."""

import os
import shutil
import signal
import socket
import subprocess
import tempfile
import time
from contextlib import ExitStack, closing, contextmanager
from pathlib import Path

from jeepney import DBusAddress, MatchRule, Properties, message_bus, new_method_call
from jeepney.io.blocking import Proxy, open_dbus_connection
from jeepney.wrappers import unwrap_msg

from reachdeck_desktop.platforms.wayland.capture import START_ATTEMPT_COUNT
from reachdeck_desktop.platforms.wayland.frame_reader import FrameReader
from tests.support.wait import TIMEOUT_SECONDS

MONITOR_SIZE = (1024, 768)
MUTTER_INPUT = "org.gnome.Mutter.RemoteDesktop"
MUTTER_CAST = "org.gnome.Mutter.ScreenCast"
LEFT_BUTTON = 0x110
SHIFT_KEY = 42
# This bus starts no service by itself. The document portal would leave a FUSE mount behind.
BUS_CONFIG = """
<busconfig>
  <type>session</type>
  <listen>{address}</listen>
  <policy context="default">
    <allow send_destination="*"/><allow receive_sender="*"/><allow own="*"/>
  </policy>
</busconfig>
"""
# A dialog's size depends on the installed fonts and their hinting, so the session has its own.
FONT_CONFIG = """
<fontconfig>
  <dir>{directory}</dir>
  <cachedir>{directory}</cachedir>
</fontconfig>
"""
FONT_PATH = Path("/usr/share/fonts/truetype/dejavu/DejaVuSans.ttf")

# Points in the portal's dialogs, as GNOME 43 (Debian 12) lays them out on this monitor.
# The dialog grows from its centre, so its edge is light only once the animation is over.
DIALOG_EDGE = (264, 500)
CANCEL_BUTTON = (302, 257)
SHARE_BUTTON = (688, 257)
MONITOR_ROW = (512, 410)
REMEMBER_CHECKBOX = (412, 351)
INTERACTION_SWITCH = (679, 456)


def poll_until(probe):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := probe()):
        assert time.monotonic() < deadline, f"timed out waiting for {probe}"
        time.sleep(0.05)
    return result


class GnomeSession:
    def __init__(self, directory, cleanup):
        self._directory = directory
        self._cleanup = cleanup
        self.environment = {
            "XDG_RUNTIME_DIR": str(directory),
            "XDG_CURRENT_DESKTOP": "GNOME",
            "DBUS_SESSION_BUS_ADDRESS": f"unix:path={directory}/bus",
            "WAYLAND_DISPLAY": "wayland-0",
        }

    def start(self):
        bus_address = self.environment["DBUS_SESSION_BUS_ADDRESS"]
        config_path = self._directory / "bus.conf"
        config_path.write_text(BUS_CONFIG.format(address=bus_address))
        self._install_font()
        self.start_program("dbus-daemon", f"--config-file={config_path}")
        self.start_program("pipewire")
        poll_until(lambda: all((self._directory / name).exists() for name in ("bus", "pipewire-0")))
        bus = open_dbus_connection(bus_address, auth_timeout=TIMEOUT_SECONDS)
        self._bus = self._cleanup.enter_context(closing(bus))
        self.start_program("wireplumber")
        self._start_service(
            MUTTER_INPUT,
            *("mutter", "--headless", "--wayland", "--no-x11", "--sm-disable"),
            *("--virtual-monitor", "{}x{}".format(*MONITOR_SIZE)),
        )
        poll_until((self._directory / "wayland-0").exists)
        self._attach_user()
        self._start_service(
            "org.freedesktop.impl.portal.desktop.gnome", "/usr/libexec/xdg-desktop-portal-gnome"
        )
        self._start_service(
            "org.freedesktop.impl.portal.PermissionStore", "/usr/libexec/xdg-permission-store"
        )
        self._start_service("org.freedesktop.portal.Desktop", "/usr/libexec/xdg-desktop-portal")

    def start_program(self, *command, **options):
        environment = {
            **self.environment,
            "PATH": os.environ["PATH"],
            "HOME": str(self._directory),
            "XDG_SESSION_TYPE": "wayland",
            "FONTCONFIG_FILE": str(self._directory / "fonts.conf"),
            "GSK_RENDERER": "cairo",
            "GTK_A11Y": "none",
            "NO_AT_BRIDGE": "1",
        }
        process = subprocess.Popen(command, env=environment, start_new_session=True, **options)
        self._cleanup.callback(process.wait)
        # Mutter can hang in its own shutdown.
        self._cleanup.callback(os.killpg, process.pid, signal.SIGKILL)
        return process

    def allow_screen_cast(self, should_remember=True):
        if not should_remember:
            self._click_in_dialog(REMEMBER_CHECKBOX)
        self._click_in_dialog(MONITOR_ROW)
        self._wait_until_blue(SHARE_BUTTON)
        self._end_dialog(SHARE_BUTTON)

    def allow_remote_desktop(self):
        self._click_in_dialog(INTERACTION_SWITCH)
        self._wait_until_blue(INTERACTION_SWITCH)
        self._end_dialog(SHARE_BUTTON)

    def cancel_dialog(self):
        self._end_dialog(CANCEL_BUTTON)

    def _end_dialog(self, button):
        self._click_in_dialog(button)
        poll_until(lambda: not self._is_dialog_open())

    def _click_in_dialog(self, point):
        poll_until(self._is_dialog_open)
        self._call(self._input, "NotifyPointerMotionAbsolute", "sdd", (self._stream, *point))
        for is_down in (True, False):
            self._call(self._input, "NotifyPointerButton", "ib", (LEFT_BUTTON, is_down))

    def _wait_until_blue(self, point):
        """A switch turns blue once it is on, and the Share button once it is enabled."""
        poll_until(lambda: self._read_red_level(point) < 100)

    def _is_dialog_open(self):
        return self._read_red_level(DIALOG_EDGE) > 240

    def _read_red_level(self, point):
        x, y = point
        return self._monitor.get_frame()[y, x, 2]

    def _install_font(self):
        font_directory = self._directory / "fonts"
        font_directory.mkdir()
        shutil.copy(FONT_PATH, font_directory)
        (self._directory / "fonts.conf").write_text(FONT_CONFIG.format(directory=font_directory))

    def _attach_user(self):
        """Give the test the local user's pointer and view, through the compositor's own API."""
        self._input = self._create_session(MUTTER_INPUT)
        [(_, session_id)] = unwrap_msg(
            self._bus.send_and_get_reply(Properties(self._input).get("SessionId"))
        )
        options = {"remote-desktop-session-id": ("s", session_id)}
        cast = self._create_session(MUTTER_CAST, "a{sv}", (options,))
        [self._stream] = self._call(cast, "RecordMonitor", "sa{sv}", ("", {}))

        rule = MatchRule(type="signal", member="PipeWireStreamAdded", path=self._stream)
        Proxy(message_bus, self._bus).AddMatch(rule)
        with self._bus.filter(rule) as signals:
            self._call(self._input, "Start")
            [node_id] = self._bus.recv_until_filtered(signals, timeout=TIMEOUT_SECONDS).body
        # The compositor creates each device on its first event.
        self._call(self._input, "NotifyPointerMotionRelative", "dd", (1, 1))
        for is_down in (True, False):
            self._call(self._input, "NotifyKeyboardKeycode", "ub", (SHIFT_KEY, is_down))

        for _ in range(START_ATTEMPT_COUNT):
            remote = socket.socket(socket.AF_UNIX)
            remote.connect(str(self._directory / "pipewire-0"))
            self._monitor = FrameReader(remote.detach(), node_id)
            self._cleanup.callback(self._monitor.close)
            if self._monitor.wait_for_first_frame():
                break

    def _create_session(self, name, *args):
        service = DBusAddress("/" + name.replace(".", "/"), name, name)
        [path] = self._call(service, "CreateSession", *args)
        return DBusAddress(path, name, f"{name}.Session")

    def _call(self, address, method, *args):
        return unwrap_msg(self._bus.send_and_get_reply(new_method_call(address, method, *args)))

    def _start_service(self, bus_name, *command):
        self.start_program(*command)
        poll_until(lambda: Proxy(message_bus, self._bus).NameHasOwner(bus_name)[0])


@contextmanager
def run_gnome():
    with (
        tempfile.TemporaryDirectory(ignore_cleanup_errors=True) as directory,
        ExitStack() as cleanup,
    ):
        session = GnomeSession(Path(directory), cleanup)
        session.start()
        yield session
