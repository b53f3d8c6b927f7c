"""The terminal in which a `reachdeck` command runs."""

import asyncio
import contextlib
import os
import sys
import threading
from collections.abc import Callable, Iterator

READ_SIZE = 4096

if sys.platform == "win32":
    import ctypes
    import msvcrt

    VIRTUAL_TERMINAL_INPUT = 0x200
    VIRTUAL_TERMINAL_OUTPUT = 0x1 | 0x4 | 0x8
    UTF8_CODE_PAGE = 65001

    @contextlib.contextmanager
    def enter_raw_mode() -> Iterator[None]:
        kernel32 = ctypes.windll.kernel32
        with contextlib.ExitStack() as restore:
            for fd, mode in ((0, VIRTUAL_TERMINAL_INPUT), (1, VIRTUAL_TERMINAL_OUTPUT)):
                handle = ctypes.c_void_p(msvcrt.get_osfhandle(fd))
                saved_mode = ctypes.c_ulong()
                kernel32.GetConsoleMode(handle, ctypes.byref(saved_mode))
                kernel32.SetConsoleMode(handle, mode)
                restore.callback(kernel32.SetConsoleMode, handle, saved_mode)
                restore.callback(msvcrt.setmode, fd, msvcrt.setmode(fd, os.O_BINARY))
            restore.callback(kernel32.SetConsoleCP, kernel32.GetConsoleCP())
            kernel32.SetConsoleCP(UTF8_CODE_PAGE)
            yield

else:
    import termios
    import tty

    @contextlib.contextmanager
    def enter_raw_mode() -> Iterator[None]:
        attributes = termios.tcgetattr(0)
        tty.setraw(0)
        try:
            yield
        finally:
            termios.tcsetattr(0, termios.TCSADRAIN, attributes)


def start_input_reader(on_input: Callable[[bytes], None]) -> None:
    """Call `on_input` on the event loop with what is typed, and with b"" at the end of input."""
    loop = asyncio.get_running_loop()

    def read_input() -> None:
        # RuntimeError means that the loop has closed.
        with contextlib.suppress(RuntimeError):
            with contextlib.suppress(OSError):
                while data := os.read(0, READ_SIZE):
                    loop.call_soon_threadsafe(on_input, data)
            loop.call_soon_threadsafe(on_input, b"")

    # A thread, because Windows cannot poll a console.
    threading.Thread(target=read_input, daemon=True).start()


def write_output(data: bytes) -> None:
    sys.stdout.buffer.write(data)
    sys.stdout.buffer.flush()
