"""Opens a file or directory in its default application."""

import contextlib
import os
import sys
from pathlib import Path

import typer


def launch_path(path: Path) -> None:
    """Do nothing if no application is associated with `path`."""
    if sys.platform == "win32":
        # `typer.launch` runs `start` without a shell, and `start` exists only inside cmd.exe.
        with contextlib.suppress(OSError):
            os.startfile(path)
    else:
        typer.launch(str(path))
