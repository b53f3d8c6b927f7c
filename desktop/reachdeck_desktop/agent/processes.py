"""Ends the processes that a job's commands started."""

import contextlib
import os
import signal
import sys

import psutil

# Descendants inherit this variable, so it finds those that have left the process tree too.
COMMAND_ID_VARIABLE = "REACHDECK_COMMAND_ID"


def kill_process_group(pid: int) -> None:
    if sys.platform != "win32":
        with contextlib.suppress(ProcessLookupError, PermissionError):
            os.killpg(pid, signal.SIGKILL)


def kill_command_processes(command_id_prefix: str) -> None:
    """A command's id starts with its job's id, so either one is a valid prefix."""
    seen_pids: set[int] = set()
    # A process may start another between the search and its own end.
    while pids := _find_command_pids(command_id_prefix) - seen_pids:
        seen_pids |= pids
        for pid in pids:
            with contextlib.suppress(psutil.Error):
                psutil.Process(pid).kill()


def _find_command_pids(command_id_prefix: str) -> set[int]:
    pids = set()
    for process in psutil.process_iter():
        with contextlib.suppress(psutil.Error):
            if process.environ().get(COMMAND_ID_VARIABLE, "").startswith(command_id_prefix):
                pids.add(process.pid)
    return pids
