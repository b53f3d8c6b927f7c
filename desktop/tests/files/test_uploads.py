import os
import random
import time
from uuid import uuid4

import pytest

from reachdeck_desktop.files.feature import FilesFeature
from reachdeck_desktop.files.partial_uploads import MAX_IDLE_SECONDS, PartialUploadRegistry
from reachdeck_desktop.files.saving import generate_names, rename_to_unused_name
from reachdeck_desktop.generated.models import (
    Empty,
    FileEntry,
    FileUploadRequest,
    FileUploadStatus,
)
from reachdeck_desktop.storage import get_config_directory
from tests.files.viewer import get_error_code
from tests.support.wait import wait_until

CONTENT = random.Random(0).randbytes(2_000_000)


class Upload:
    def __init__(self, phone, host_id, directory):
        self._phone = phone
        self.request = FileUploadRequest(
            device_id=host_id,
            upload_id=uuid4(),
            directory=str(directory),
            name="photo.jpg",
            size=len(CONTENT),
        )

    async def prepare(self):
        status = await self._phone.connection.request("files:put", self.request, FileUploadStatus)
        return status.offset

    async def send(self, start, end):
        parameters = self.request.model_dump(
            mode="json", by_alias=True, include={"device_id", "upload_id", "directory"}
        )
        async with self._phone.api.http.put(
            f"{self._phone.api.hub_url}/files/upload",
            params={**parameters, "offset": start},
            headers={"Authorization": f"Bearer {self._phone.token}"},
            data=CONTENT[start:end],
        ) as response:
            return await response.json()

    async def commit(self):
        return await self._phone.connection.request("files:commit", self.request, FileEntry)

    async def complete(self):
        await self.send(await self.prepare(), len(CONTENT))
        return await self.commit()


@pytest.fixture
def upload(phone, computer, tmp_path):
    return Upload(phone, computer.id, tmp_path)


async def test_file_arrives_under_its_name(upload, tmp_path):
    await upload.complete()

    assert os.listdir(tmp_path) == ["photo.jpg"]
    assert (tmp_path / "photo.jpg").read_bytes() == CONTENT


async def test_partial_file_does_not_carry_the_name(upload, tmp_path):
    await upload.prepare()
    await upload.send(0, 1000)

    assert await get_error_code(upload.commit()) == "conflict"
    assert not (tmp_path / "photo.jpg").exists()


async def test_upload_resumes_at_the_stored_size(upload, tmp_path):
    await upload.prepare()
    await upload.send(0, 700_000)

    assert await upload.prepare() == 700_000
    await upload.complete()
    assert (tmp_path / "photo.jpg").read_bytes() == CONTENT


async def test_repeated_segment_is_refused(upload):
    await upload.prepare()
    await upload.send(0, 1000)

    assert (await upload.send(0, 1000))["code"] == "conflict"


async def test_existing_file_is_kept(upload, tmp_path):
    (tmp_path / "photo.jpg").write_text("original")

    entry = await upload.complete()

    assert entry.name == "photo (2).jpg"
    assert (tmp_path / "photo.jpg").read_text() == "original"


async def test_repeated_commit_creates_no_copy(upload, tmp_path):
    await upload.complete()

    await upload.complete()

    assert os.listdir(tmp_path) == ["photo.jpg"]


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [("../escape", ".._escape"), ("/etc/a", "_etc_a"), ("..", "_"), ("a\\\x1b[2J", "a__[2J")],
)
async def test_name_stays_inside_the_directory(upload, tmp_path, name, expected_name):
    upload.request.name = name

    await upload.complete()

    assert os.listdir(tmp_path) == [expected_name]


async def test_lack_of_space_is_reported_before_any_byte(upload, tmp_path):
    upload.request.size = 2**52

    assert await get_error_code(upload.prepare()) == "disk_full"
    assert os.listdir(tmp_path) == []


async def test_discard_removes_the_partial_file(upload, phone, tmp_path):
    await upload.prepare()

    await phone.connection.request("files:discard", upload.request, Empty)

    assert os.listdir(tmp_path) == []


def get_record_directory():
    return get_config_directory() / "uploads"


def expire_files(*directories):
    expired_at = time.time() - MAX_IDLE_SECONDS - 1
    for directory in directories:
        for path in directory.iterdir():
            os.utime(path, (expired_at, expired_at))


async def test_abandoned_upload_is_deleted_when_the_client_starts(upload, account, tmp_path):
    await upload.prepare()
    await upload.send(0, 1000)
    (tmp_path / "other.part").touch()
    expire_files(tmp_path, get_record_directory())

    await account.serve_features(FilesFeature())

    await wait_until(lambda: os.listdir(get_record_directory()) == [])
    assert os.listdir(tmp_path) == ["other.part"]


async def test_upload_with_a_recent_write_is_kept(upload, tmp_path):
    await upload.prepare()
    expire_files(tmp_path, get_record_directory())
    await upload.send(0, 1000)

    PartialUploadRegistry(get_record_directory()).delete_abandoned_uploads()

    assert await upload.prepare() == 1000


async def test_finished_upload_leaves_no_record(upload):
    await upload.complete()

    assert os.listdir(get_record_directory()) == []


def test_numbered_name_fits_the_file_system_limit():
    names = generate_names("é" * 200 + ".tar.gz")
    next(names)

    assert next(names) == "é" * 122 + " (2).tar.gz"


def test_existing_file_is_kept_without_hard_links(tmp_path, monkeypatch):
    def refuse_link(_source, _target):
        raise PermissionError(1, "Operation not permitted")

    monkeypatch.setattr(os, "link", refuse_link)
    (tmp_path / "a").write_text("original")
    (tmp_path / "partial").write_text("new")

    path = rename_to_unused_name(tmp_path / "partial", "a")

    assert (path.name, path.read_text(), (tmp_path / "a").read_text()) == (
        "a (2)",
        "new",
        "original",
    )
