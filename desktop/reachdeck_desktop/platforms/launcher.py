"""Opens a file or directory in its default application."""

import contextlib
import os
import subprocess
import sys
from pathlib import Path


def launch_path(path: Path) -> None:
    """Do nothing if no application is associated with `path`, which is absolute."""
    with contextlib.suppress(OSError):
        if sys.platform == "win32":
            os.startfile(path)
        else:
            # The application outlives the command, so it must hold neither its pipes nor its tty.
            subprocess.Popen(
                ["open" if sys.platform == "darwin" else "xdg-open", path],
                stdin=subprocess.DEVNULL,
                stdout=subprocess.DEVNULL,
                stderr=subprocess.DEVNULL,
                start_new_session=True,
            )
