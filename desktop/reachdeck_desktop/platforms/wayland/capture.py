"""Capture through the ScreenCast portal."""

import sys

assert sys.platform == "linux"

from reachdeck_desktop.platforms.wayland.frame_reader import FrameReader
from reachdeck_desktop.platforms.wayland.mapping import create_displays
from reachdeck_desktop.platforms.wayland.portal import Portal
from reachdeck_desktop.platforms.wayland.session import PortalSession
from reachdeck_desktop.screen.backend import Display, Pixels, ScreenError

# On a busy computer, a new PipeWire connection sometimes delivers no first frame.
START_ATTEMPT_COUNT = 3


class WaylandCapture:
    def __init__(self, portal: Portal, session: PortalSession) -> None:
        self._portal = portal
        self._session = session
        self._readers: dict[int, FrameReader] = {}
        self._replaced_frame_count = 0

    def list_displays(self) -> list[Display]:
        if self._portal.has_closed_session():
            raise ScreenError("Screen sharing was stopped on the computer.")
        frames = [self._get_frame(index) for index in range(len(self._session.streams))]
        pixel_sizes = [(frame.shape[1], frame.shape[0]) for frame in frames]
        return create_displays(self._session.streams, pixel_sizes)

    def get_change_count(self) -> int:
        frame_counts = (reader.frame_count for reader in self._readers.values())
        return self._replaced_frame_count + sum(frame_counts)

    def capture(self, display: Display) -> Pixels:
        return self._get_frame(int(display.id))

    def close(self) -> None:
        for reader in self._readers.values():
            reader.close()

    def _get_frame(self, index: int) -> Pixels:
        if index in self._readers and self._readers[index].has_resized:
            replaced_reader = self._readers.pop(index)
            replaced_reader.close()
            self._replaced_frame_count += replaced_reader.frame_count
        if index not in self._readers:
            self._readers[index] = self._start_reader(self._session.streams[index].node_id)
        return self._readers[index].get_frame()

    def _start_reader(self, node_id: int) -> FrameReader:
        for _ in range(START_ATTEMPT_COUNT):
            reader = FrameReader(self._session.open_pipewire_remote(), node_id)
            if reader.wait_for_first_frame():
                return reader
            reader.close()
        raise ScreenError("The desktop isn't sending its picture.")
