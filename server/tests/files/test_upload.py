from uuid import uuid4

from tests.files.file_host import MIB


def upload_segment(sender, host, content, offset=0):
    parameters = {
        "deviceId": host.client.id,
        "uploadId": str(uuid4()),
        "directory": "/inbox",
        "offset": offset,
    }
    return sender.http.put("/files/upload", params=parameters, content=content)


async def test_body_reaches_the_host_in_order(host, phone):
    response = await upload_segment(phone, host, host.content)

    assert response.json() == {"offset": 3 * MIB}
    assert host.uploaded == host.content


async def test_segment_continues_at_its_offset(host, phone):
    await upload_segment(phone, host, b"first ")

    await upload_segment(phone, host, b"second", offset=6)

    assert host.uploaded == b"first second"


async def test_full_disk_is_reported(host, phone):
    host.client.refuse("files:write", "disk_full", "No space left on device")

    response = await upload_segment(phone, host, b"content")

    assert response.json()["code"] == "disk_full"


async def test_another_account_cannot_upload(host, other_account):
    response = await upload_segment(other_account, host, b"content")

    assert (response.status_code, host.uploaded) == (404, b"")
