"""A process on a Windows pseudoconsole (ConPTY). Every method may block.

pywinpty is not used: it reads all output into an unbounded queue, which defeats flow control,
and it decodes each read by itself, which breaks a character that two reads share.
"""

import ctypes
import os
import subprocess
import sys
from collections.abc import Mapping
from ctypes import wintypes
from pathlib import Path

assert sys.platform == "win32"

import msvcrt

import win32api
import win32con
import win32event
import win32job
import win32process

from reachdeck_desktop.platforms.windows.mapping import format_environment_block

EXTENDED_STARTUPINFO_PRESENT = 0x0008_0000
PROC_THREAD_ATTRIBUTE_PSEUDOCONSOLE = 0x0002_0016
TERMINATED_EXIT_CODE = 1


class Size(ctypes.Structure):
    _fields_ = (("cols", wintypes.SHORT), ("rows", wintypes.SHORT))


class StartupInfo(ctypes.Structure):
    """STARTUPINFOEXW, with neighbouring fields that stay zero folded into arrays."""

    _fields_ = (
        ("cb", wintypes.DWORD),
        ("strings", wintypes.LPWSTR * 3),
        ("window_attributes", wintypes.DWORD * 7),
        ("dwFlags", wintypes.DWORD),
        ("wShowWindow", wintypes.WORD),
        ("cbReserved2", wintypes.WORD),
        ("lpReserved2", wintypes.LPVOID),
        ("standard_handles", wintypes.HANDLE * 3),
        ("lpAttributeList", wintypes.LPVOID),
    )


class ProcessInformation(ctypes.Structure):
    _fields_ = (
        ("hProcess", wintypes.HANDLE),
        ("hThread", wintypes.HANDLE),
        ("dwProcessId", wintypes.DWORD),
        ("dwThreadId", wintypes.DWORD),
    )


kernel32 = ctypes.WinDLL("kernel32", use_last_error=True)
# With this result type, ctypes raises OSError on a failure.
kernel32.CreatePseudoConsole.restype = ctypes.HRESULT


class PseudoConsoleProcess:
    def __init__(
        self,
        command: list[str],
        size: Size,
        working_directory: Path,
        environment: Mapping[str, str],
    ) -> None:
        self._console = wintypes.HANDLE()
        console_input_fd, input_fd = os.pipe()
        output_fd, console_output_fd = os.pipe()
        self.input = open(input_fd, "wb", buffering=0)  # noqa: SIM115
        self.output = open(output_fd, "rb", buffering=0)  # noqa: SIM115
        try:
            kernel32.CreatePseudoConsole(
                size,
                wintypes.HANDLE(msvcrt.get_osfhandle(console_input_fd)),
                wintypes.HANDLE(msvcrt.get_osfhandle(console_output_fd)),
                0,
                ctypes.byref(self._console),
            )
        finally:
            os.close(console_input_fd)
            os.close(console_output_fd)

        try:
            process = _create_process(command, working_directory, environment, self._console)
        except OSError:
            self.output.close()
            self.close_console()
            raise
        self.process_id: int = process.dwProcessId
        self._process: int = process.hProcess
        # The shell joins the job while suspended, so every descendant is a member.
        self._job: int = win32job.CreateJobObject(None, "")  # type: ignore[func-returns-value, assignment]
        win32job.AssignProcessToJobObject(self._job, self._process)
        win32process.ResumeThread(process.hThread)
        win32api.CloseHandle(process.hThread)

    def resize(self, size: Size) -> None:
        kernel32.ResizePseudoConsole(self._console, size)

    def wait_for_exit(self) -> int:
        """Call this once."""
        win32event.WaitForSingleObject(self._process, win32event.INFINITE)
        exit_code: int = win32process.GetExitCodeProcess(self._process)
        win32api.CloseHandle(self._process)
        return exit_code

    def terminate_tree(self) -> None:
        win32job.TerminateJobObject(self._job, TERMINATED_EXIT_CODE)

    def close_console(self) -> None:
        """End `output`. This can block until the rest of the output has been read."""
        kernel32.ClosePseudoConsole(self._console)


def _create_process(
    command: list[str],
    working_directory: Path,
    environment: Mapping[str, str],
    console: wintypes.HANDLE,
) -> ProcessInformation:
    list_size = ctypes.c_size_t()
    # The first call fails by design, and reports the size of a list with one attribute.
    kernel32.InitializeProcThreadAttributeList(None, 1, 0, ctypes.byref(list_size))
    attributes = ctypes.create_string_buffer(list_size.value)
    _check_result(
        kernel32.InitializeProcThreadAttributeList(attributes, 1, 0, ctypes.byref(list_size))
    )
    # Null standard handles keep the shell from inheriting this process's redirected ones.
    startup = StartupInfo(
        cb=ctypes.sizeof(StartupInfo),
        dwFlags=win32con.STARTF_USESTDHANDLES,
        lpAttributeList=ctypes.addressof(attributes),
    )
    flags = (
        EXTENDED_STARTUPINFO_PRESENT
        | win32con.CREATE_UNICODE_ENVIRONMENT
        | win32con.CREATE_SUSPENDED
    )
    process = ProcessInformation()
    try:
        attribute = ctypes.c_size_t(PROC_THREAD_ATTRIBUTE_PSEUDOCONSOLE)
        value_size = ctypes.c_size_t(ctypes.sizeof(console))
        _check_result(
            kernel32.UpdateProcThreadAttribute(
                attributes, 0, attribute, console, value_size, None, None
            )
        )
        _check_result(
            kernel32.CreateProcessW(
                None,
                ctypes.create_unicode_buffer(subprocess.list2cmdline(command)),
                None,
                None,
                False,
                flags,
                ctypes.create_unicode_buffer(format_environment_block(environment)),
                str(working_directory),
                ctypes.byref(startup),
                ctypes.byref(process),
            )
        )
    finally:
        kernel32.DeleteProcThreadAttributeList(attributes)
    return process


def _check_result(is_successful: int) -> None:
    if not is_successful:
        raise ctypes.WinError(ctypes.get_last_error())
