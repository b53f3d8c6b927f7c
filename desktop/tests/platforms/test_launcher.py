import os
import sys

from reachdeck_desktop.platforms.launcher import launch_path


def test_windows_receives_the_path_without_a_command_line(monkeypatch, tmp_path):
    path = tmp_path / "a&b %PATH%.txt"
    launched_paths = []
    monkeypatch.setattr(os, "startfile", launched_paths.append, raising=False)
    monkeypatch.setattr(sys, "platform", "win32")

    launch_path(path)

    assert launched_paths == [path]
