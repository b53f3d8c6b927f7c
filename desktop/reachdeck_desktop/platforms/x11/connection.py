"""A connection to the X server, with the helpers that the back end's parts share."""

import struct
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import xcffib
import xcffib.xproto
from mss.exception import ScreenShotError

from reachdeck_desktop.screen.backend import ScreenError

# In 32-bit units.
MAX_PROPERTY_LENGTH = 1 << 20


@contextmanager
def translate_errors() -> Iterator[None]:
    """Raise `ScreenError` for a failure of the X server. It also works as a decorator."""
    try:
        yield
    # mss asserts that it received a reply, which fails when its connection is closed.
    except (xcffib.ConnectionException, AssertionError) as error:
        raise ScreenError("The computer's display can't be reached.") from error
    except (xcffib.XcffibException, ScreenShotError) as error:
        raise ScreenError("The computer's display refused a request.") from error


class X11Connection:
    """xcffib generates its requests without type annotations, hence `Any`."""

    def __init__(self, display_name: str | None) -> None:
        self.display_name = display_name
        connect: Any = xcffib.Connection
        self.xcb: Any = connect(display_name)
        self.core: Any = self.xcb.core
        self.root: int = self.xcb.setup.roots[self.xcb.pref_screen].root
        self._atoms: dict[str, int] = {}

    def has_extension(self, name: str) -> bool:
        return bool(self.core.QueryExtension(len(name), name).reply().present)

    def get_atom(self, name: str) -> int:
        if name not in self._atoms:
            self._atoms[name] = self.core.InternAtom(False, len(name), name).reply().atom
        return self._atoms[name]

    def read_property(self, window: int, name: str, *, delete: bool = False) -> tuple[int, bytes]:
        """Return the type and the value, which is empty if the property is not set."""
        any_type = xcffib.xproto.GetPropertyType.Any
        reply = self.core.GetProperty(
            delete, window, self.get_atom(name), any_type, 0, MAX_PROPERTY_LENGTH
        ).reply()
        return reply.type, reply.value.buf()

    def read_integers(self, window: int, name: str) -> list[int]:
        _, value = self.read_property(window, name)
        return list(struct.unpack_from(f"={len(value) // 4}I", value))

    def decode_text(self, property_type: int, value: bytes) -> str:
        encoding = "latin-1" if property_type == xcffib.xproto.Atom.STRING else "utf-8"
        return value.decode(encoding, errors="replace")

    def synchronize(self) -> None:
        """Wait until the server has handled every earlier request."""
        self.core.GetInputFocus().reply()

    def close(self) -> None:
        self.xcb.disconnect()
