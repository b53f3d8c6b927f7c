"""The directory that holds the client's settings and state."""

import os
import tempfile
from pathlib import Path

import platformdirs

CONFIG_DIRECTORY_VARIABLE = "REACHDECK_CONFIG_DIR"


def get_config_directory() -> Path:
    """Return the directory, creating it for the current user only if it is missing."""
    override = os.environ.get(CONFIG_DIRECTORY_VARIABLE)
    directory = (
        Path(override).expanduser().absolute()
        if override
        else platformdirs.user_config_path("reachdeck", appauthor=False)
    )
    directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    return directory


def write_private_file(path: Path, text: str) -> None:
    """Replace `path` atomically with a file of mode 0600."""
    descriptor, temporary_path = tempfile.mkstemp(dir=path.parent, prefix=f".{path.name}.")
    try:
        with open(descriptor, "w", encoding="utf-8", newline="") as file:
            file.write(text)
        os.replace(temporary_path, path)
    finally:
        Path(temporary_path).unlink(missing_ok=True)
