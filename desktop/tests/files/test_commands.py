import json
import os
import random

import pytest

from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.files import feature, reading
from reachdeck_desktop.files.downloader import Downloader

CONTENT = random.Random(0).randbytes(10_000_000)
CUT_OFFSET = 4_000_000


@pytest.fixture
def source(tmp_path):
    path = tmp_path / "source" / "a&b #1's.txt"
    path.parent.mkdir()
    path.write_bytes(CONTENT)
    return path


@pytest.fixture
def destination(tmp_path):
    (tmp_path / "destination").mkdir()
    return tmp_path / "destination"


@pytest.fixture
def read_offsets(monkeypatch):
    """Records the host's reads. Name it before `computer`, which keeps the function."""
    offsets = []

    def record_read(request):
        offsets.append(request.offset)
        return reading.read_chunk(request)

    monkeypatch.setattr(feature, "read_chunk", record_read)
    return offsets


async def download_until_cut(phone, computer, source, destination):
    def cut_download(size, _total_size):
        if size >= CUT_OFFSET:
            raise RequestError("cut", "Cut by the test")

    downloader = Downloader(phone.connection, phone.api, computer.id, str(source))
    with pytest.raises(RequestError, match="Cut by the test"):
        await downloader.download(destination, cut_download)


async def test_ls_json_prints_entries_with_hidden_files(cli, computer, tmp_path):
    (tmp_path / ".hidden.txt").write_text("abc")
    os.utime(tmp_path / ".hidden.txt", (0, 0))

    [entry] = json.loads((await cli.run("ls", "Laptop", tmp_path, "--json")).stdout)

    assert entry.items() >= {
        ("deviceId", str(computer.id)),
        ("path", str(tmp_path / ".hidden.txt")),
        ("name", ".hidden.txt"),
        ("isDir", False),
        ("size", 3),
        ("modifiedAt", "1970-01-01T00:00:00Z"),
        ("mime", "text/plain"),
    }


@pytest.mark.parametrize("options", [[], ["--json"]])
async def test_ls_sends_no_control_codes(cli, computer, tmp_path, options):
    (tmp_path / "evil\x1b]0;title\x07\x9b").touch()

    output = (await cli.run("ls", "Laptop", tmp_path, *options)).stdout

    assert "evil" in output
    assert not set(output) & set("\x1b\x07\x9b")


async def test_get_keeps_the_name_and_the_bytes(cli, computer, source, destination):
    await cli.run("get", "Laptop", source, destination)

    assert os.listdir(destination) == [source.name]
    assert (destination / source.name).read_bytes() == CONTENT


async def test_get_saves_to_a_new_path(cli, computer, source, destination):
    await cli.run("get", "Laptop", source, destination / "copy")

    assert (destination / "copy").read_bytes() == CONTENT


async def test_get_refuses_an_existing_path(cli, computer, source, destination):
    (destination / "copy").write_text("original")

    result = await cli.run("get", "Laptop", source, destination / "copy")

    assert (result.exit_code, (destination / "copy").read_text()) == (1, "original")


async def test_get_numbers_a_name_that_is_taken(cli, computer, source, destination):
    (destination / source.name).write_text("original")

    result = await cli.run("get", "Laptop", source, destination)

    assert result.stdout.strip() == str(destination / "a&b #1's (2).txt")


async def test_get_of_a_missing_file_leaves_nothing(cli, computer, tmp_path, destination):
    result = await cli.run("get", "Laptop", tmp_path / "gone", destination)

    assert (result.exit_code, os.listdir(destination)) == (1, [])
    assert "No such file" in result.stderr


async def test_cut_download_resumes(read_offsets, cli, phone, computer, source, destination):
    await download_until_cut(phone, computer, source, destination)
    assert not (destination / source.name).exists()
    read_offsets.clear()

    await cli.run("get", "Laptop", source, destination)

    assert min(read_offsets) >= CUT_OFFSET
    assert (destination / source.name).read_bytes() == CONTENT


async def test_cut_download_restarts_if_the_source_changed(
    cli, phone, computer, source, destination
):
    await download_until_cut(phone, computer, source, destination)
    source.write_bytes(CONTENT[::-1])

    await cli.run("get", "Laptop", source, destination)

    assert os.listdir(destination) == [source.name]
    assert (destination / source.name).read_bytes() == CONTENT[::-1]


async def test_download_carries_on_after_a_hub_restart(hub, phone, computer, source, destination):
    source.write_bytes(CONTENT * 8)
    restart_sizes = []

    def restart_hub_once(size, _total_size):
        if size >= CUT_OFFSET and not restart_sizes:
            restart_sizes.append(size)
            hub.stop()
            hub.start()

    downloader = Downloader(phone.connection, phone.api, computer.id, str(source))
    path, _ = await downloader.download(destination, restart_hub_once)

    assert restart_sizes[0] < len(CONTENT * 8)
    assert path.read_bytes() == CONTENT * 8
