"""Allows one `reachdeck serve` per configuration, and publishes its state for `status`."""

import os
import signal
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from filelock import FileLock, Timeout
from pydantic import BaseModel, ValidationError

from reachdeck_desktop.capabilities import CapabilityReport
from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.storage import get_config_directory, write_private_file

# `status` holds the lock for an instant, and a signed-out `serve` for a moment longer.
LOCK_TIMEOUT_SECONDS = 2


class InstanceState(BaseModel):
    process_id: int
    is_connected: bool
    capabilities: CapabilityReport


@contextmanager
def lock_instance(busy_message: str) -> Iterator[None]:
    """Hold the lock, which the operating system also releases if the process is killed."""
    try:
        lock = _create_lock().acquire(timeout=LOCK_TIMEOUT_SECONDS)
    except Timeout as error:
        raise ClientError(busy_message) from error
    with lock:
        _get_state_path().unlink(missing_ok=True)
        yield


def write_instance_state(state: InstanceState) -> None:
    write_private_file(_get_state_path(), state.model_dump_json())


def read_instance_state() -> InstanceState | None:
    """Return the running instance's state, or None when none is running."""
    try:
        with _create_lock().acquire(blocking=False):
            return None
    except Timeout:
        pass
    try:
        return InstanceState.model_validate_json(_get_state_path().read_bytes())
    except (FileNotFoundError, ValidationError):
        return None


def stop_instance() -> None:
    if state := read_instance_state():
        os.kill(state.process_id, signal.SIGTERM)


def _create_lock() -> FileLock:
    return FileLock(get_config_directory() / "serve.lock")


def _get_state_path() -> Path:
    return get_config_directory() / "serve.json"
