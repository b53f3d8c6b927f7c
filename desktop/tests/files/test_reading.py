import os

import pytest
from hypothesis import given, settings, strategies

from reachdeck_desktop.files.paths import decode_path, encode_path
from reachdeck_desktop.generated.models import FileChunk, FileDownload, FileReadRequest, FileRequest
from tests.files.viewer import get_error_code


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [(os.fsdecode(b"a\xff"), "a\ufffd"), ("a&b #1's.txt", "a&b #1's.txt"), ("a\nb", "a\nb")],
    ids=["invalid UTF-8", "URL syntax", "line feed"],
)
async def test_unusual_name_is_listed_and_opens(viewer, tmp_path, name, expected_name):
    (tmp_path / name).write_bytes(b"content")

    [entry] = (await viewer.list_page(tmp_path)).items

    assert entry.name == expected_name
    assert await viewer.download(entry.path) == b"content"


async def test_fifo_is_listed_and_refused(viewer, tmp_path):
    os.mkfifo(tmp_path / "pipe")

    [entry] = (await viewer.list_page(tmp_path)).items

    assert entry.is_special
    assert await get_error_code(viewer.download(entry.path)) == "not_regular_file"


async def test_device_file_is_listed_and_refused(viewer):
    assert "zero" in await viewer.list_names("/dev", query="zero")
    assert await get_error_code(viewer.download("/dev/zero")) == "not_regular_file"


async def test_read_of_an_older_version_is_refused(phone, computer, tmp_path):
    path = tmp_path / "notes"
    path.write_text("first")
    source = {"device_id": computer.id, "path": str(path)}
    download = await phone.connection.request("files:get", FileRequest(**source), FileDownload)
    path.write_text("second")

    request = FileReadRequest(**source, version=download.version, offset=0, length=5)

    code = await get_error_code(phone.connection.request("files:read", request, FileChunk))
    assert code == "file_changed"


@settings(derandomize=True, deadline=None, database=None)
@given(strategies.text(alphabet="a/\\\ufffd\udcff\ud800DCF0"))
def test_wire_path_is_valid_unicode_and_reversible(path):
    assert decode_path(encode_path(path).encode().decode()) == path
