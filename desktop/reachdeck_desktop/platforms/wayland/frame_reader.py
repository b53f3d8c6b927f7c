"""Receives one monitor's frames from PipeWire, through a GStreamer process."""

import fcntl
import os
import re
import subprocess
import sys
import threading
from typing import IO

assert sys.platform == "linux"

import numpy as np

from reachdeck_desktop.screen.backend import Pixels, ScreenError

FIRST_FRAME_TIMEOUT_SECONDS = 8
PIPE_BYTES = 1024 * 1024
# What `gst-launch-1.0 --verbose` prints when the sink's format is set or changes.
SINK_CAPS_PATTERN = re.compile(r"GstFdSink:.*\bwidth=\(int\)(\d+).*\bheight=\(int\)(\d+)")


def parse_frame_size(line: str) -> tuple[int, int] | None:
    match = SINK_CAPS_PATTERN.search(line)
    return (int(match[1]), int(match[2])) if match else None


class FrameReader:
    """Keeps the newest frame. It stops when the frame size changes, and is then replaced."""

    def __init__(self, remote_fd: int, node_id: int) -> None:
        self.frame_count = 0
        self.has_resized = False
        self._frame: Pixels | None = None
        self._is_settled = threading.Event()
        read_fd, write_fd = os.pipe()
        fcntl.fcntl(write_fd, fcntl.F_SETPIPE_SZ, PIPE_BYTES)
        # Every value is an integer. The queue drops old frames while the reader is behind.
        pipeline = (
            f"pipewiresrc fd={remote_fd} path={node_id} always-copy=true"
            " ! queue leaky=downstream max-size-buffers=1 max-size-bytes=0"
            " ! videoconvert ! video/x-raw,format=BGRx"
            f" ! fdsink fd={write_fd} sync=false"
        )
        try:
            self._process = subprocess.Popen(
                ["gst-launch-1.0", "--verbose", "--no-position", *pipeline.split()],
                stdin=subprocess.DEVNULL,
                stdout=subprocess.PIPE,
                pass_fds=(remote_fd, write_fd),
                text=True,
            )
        except OSError as error:
            os.close(read_fd)
            raise ScreenError("GStreamer couldn't be started.") from error
        finally:
            os.close(remote_fd)
            os.close(write_fd)
        arguments = (self._process.stdout, read_fd)
        threading.Thread(target=self._watch_format, args=arguments, daemon=True).start()

    def wait_for_first_frame(self) -> bool:
        """Return whether a frame arrived before the timeout or the end of the process."""
        self._is_settled.wait(FIRST_FRAME_TIMEOUT_SECONDS)
        return self._frame is not None

    def get_frame(self) -> Pixels:
        has_failed = self._process.poll() is not None and not self.has_resized
        if self._frame is None or has_failed:
            raise ScreenError("The desktop stopped sending its picture.")
        return self._frame

    def close(self) -> None:
        self._process.kill()
        self._process.wait()

    def _watch_format(self, log: IO[str], read_fd: int) -> None:
        with log:
            sizes = filter(None, map(parse_frame_size, log))
            first_size = next(sizes, None)
            if first_size is None:
                os.close(read_fd)
                self._is_settled.set()
                return
            arguments = (read_fd, *first_size)
            threading.Thread(target=self._read_frames, args=arguments, daemon=True).start()
            # Raw frames have no boundaries, so the pipe can't be read across a change of size.
            if any(size != first_size for size in sizes):
                self.has_resized = True
                self._process.kill()

    def _read_frames(self, read_fd: int, width: int, height: int) -> None:
        with open(read_fd, "rb") as pipe:
            while True:
                frame = np.empty((height, width, 4), np.uint8)
                if pipe.readinto(frame.data) != frame.nbytes or self.has_resized:
                    break
                self._frame = frame
                self.frame_count += 1
                self._is_settled.set()
        self._is_settled.set()
