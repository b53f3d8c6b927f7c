"""Addresses and device names as people type them, and names as other devices send them."""

import subprocess
import sys
from uuid import uuid4

import pytest

from reachdeck_desktop.cli.output import escape_text, print_table
from reachdeck_desktop.cli.session import resolve_device
from reachdeck_desktop.connection.hub_url import normalize_hub_url
from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.generated.models import Device


def create_device(name):
    return Device.model_construct(id=uuid4(), name=name)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" Hub.Example.com/ ", "https://hub.example.com"),
        ("HTTPS://host/hub/", "https://host/hub"),
        ("hub.example.com:8443", "https://hub.example.com:8443"),
        ("localhost:8000", "http://localhost:8000"),
        ("http://[::1]:8000", "http://[::1]:8000"),
    ],
)
def test_hub_address_is_normalized(text, expected):
    assert normalize_hub_url(text) == expected


@pytest.mark.parametrize(
    "text",
    ["http://example.com/?a@localhost", "http://localhost.example.com", "http://localhost@a.test"],
)
def test_plain_http_is_refused_off_loopback(text):
    with pytest.raises(ClientError, match="https"):
        normalize_hub_url(text)


@pytest.mark.parametrize("text", ["", "my hub", "ftp://host", "https://user:pw@host", "host:port"])
def test_other_text_is_not_a_hub_address(text):
    with pytest.raises(ClientError, match="isn't a hub address"):
        normalize_hub_url(text)


@pytest.mark.parametrize("query", ["Zoë’s iPhone", " zoë's iphone ", "Zoe\u0308's iPhone"])
def test_device_is_found_by_name_as_typed(query):
    phone = create_device("Zoë’s iPhone")

    assert resolve_device([create_device("Laptop"), phone], query) is phone


def test_id_wins_over_a_name_that_imitates_it():
    laptop = create_device("Laptop")

    assert resolve_device([create_device(str(laptop.id)), laptop], str(laptop.id)) is laptop


def test_ambiguous_name_lists_the_ids():
    devices = [create_device("Laptop"), create_device("Laptop")]

    with pytest.raises(ClientError, match=f"{devices[0].id}, {devices[1].id}"):
        resolve_device(devices, "Laptop")


def test_control_characters_are_shown_as_escapes():
    assert escape_text("a\x1b[2J\x9b\u202e\udcff\nb") == r"a\x1b[2J\x9b\u202e\udcff\nb"


def test_ordinary_text_is_unchanged():
    assert escape_text("日本語 👩‍💻 C:\\Users") == "日本語 👩‍💻 C:\\Users"


def test_table_aligns_wide_characters(capsys):
    print_table(None, [["日本", "a"], ["abcd", "b"]])

    assert capsys.readouterr().out == "日本  a\nabcd  b\n"


def list_imported_modules(*args, exit_code):
    command = [sys.executable, "-X", "importtime", "-m", "reachdeck_desktop", *args]
    result = subprocess.run(command, capture_output=True, text=True, check=False)
    assert result.returncode == exit_code
    return {line.rpartition("|")[2].strip() for line in result.stderr.splitlines()}


def test_help_imports_no_imaging_or_network_library():
    modules = list_imported_modules("--help", exit_code=0)

    assert "typer" in modules
    assert modules.isdisjoint({"numpy", "cv2", "simplejpeg", "mss", "aiohttp", "socketio"})


@pytest.mark.parametrize("command", ["devices", "continue", "jobs"])
def test_command_imports_no_socket_or_imaging_library_before_it_needs_one(command):
    modules = list_imported_modules(command, exit_code=1)  # Not signed in

    assert "aiohttp" in modules
    assert modules.isdisjoint({"numpy", "cv2", "socketio"})
