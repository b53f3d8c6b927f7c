"""Keeps replayed output from making a real terminal ring or answer."""

import re

SIDE_EFFECT = re.compile(
    rb"""
    \x1b[\]P] [^\x07\x1b]* (?:\x07|\x1b\\)  # OSC and DCS: colour queries, the clipboard, titles
    | \x1b\[ [?>=]? [0-9;]* (?:[cnt]|\$p)   # device attributes, status, window and mode reports
    | \x1b\[ (?:>[0-9]*q|\?u)               # version and keyboard protocol
    | \x07
    """,
    re.VERBOSE,
)
UNFINISHED_SEQUENCE = re.compile(rb"\x1b(?:\[[0-?]{0,64}\$?|[\]P][^\x07\x1b]{0,4096}\x1b?)?\Z")


class ReplayFilter:
    def __init__(self) -> None:
        self._unfinished = b""

    def filter_output(self, output: bytes, is_replay: bool) -> bytes:
        output, self._unfinished = self._unfinished + output, b""
        if not is_replay:
            return output
        output = SIDE_EFFECT.sub(b"", output)
        if match := UNFINISHED_SEQUENCE.search(output):
            output, self._unfinished = output[: match.start()], match[0]
        return output
