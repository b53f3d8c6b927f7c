from uuid import uuid4

import pytest

from tests.browser.support import build_url, list_field


async def report_handoff(device, **fields):
    report = {"reportId": str(uuid4()), "kind": "url", "ref": build_url("a")}
    return await device.http.post("/handoffs", json=report | fields)


async def test_a_report_is_pushed_to_the_account(computer, phone):
    await report_handoff(computer, kind="file", ref="/srv/a&b.txt", deviceId=computer.id)

    handoff = await phone.receive("handoff:update")

    assert (handoff["fromDeviceId"], handoff["ref"]) == (computer.id, "/srv/a&b.txt")


async def test_each_device_has_one_handoff_and_the_newest_is_first(computer, phone):
    await report_handoff(computer, title="replaced")
    await report_handoff(phone, title="older")
    await report_handoff(computer, title="newer")

    assert await list_field(phone, "/handoffs", "title") == ["newer", "older"]


async def test_a_repeated_report_changes_the_title_but_not_the_time(computer, phone):
    report_id = str(uuid4())
    await report_handoff(computer, reportId=report_id)
    first = await phone.receive("handoff:update")

    await report_handoff(computer, reportId=report_id, title="Loaded")

    assert await phone.receive("handoff:update") == first | {"title": "Loaded"}


@pytest.mark.parametrize(
    "fields",
    [
        {"ref": "javascript:alert(1)"},
        {"kind": "job", "ref": "../account"},
        {"kind": "file", "ref": "/srv"},
    ],
)
async def test_an_item_that_cannot_be_resumed_is_refused(computer, fields):
    assert (await report_handoff(computer, **fields)).json()["code"] == "invalid_request"


async def test_a_file_on_another_accounts_device_is_refused(phone, other_account):
    stranger = await other_account.connect_device()

    response = await report_handoff(phone, kind="file", ref="/srv", deviceId=stranger.id)

    assert response.json()["code"] == "not_found"


async def test_another_account_sees_no_handoff(computer, other_account):
    await report_handoff(computer)

    assert await list_field(other_account, "/handoffs", "ref") == []


async def test_deleting_a_device_removes_the_handoffs_from_and_to_it(computer, phone):
    await report_handoff(computer)
    await report_handoff(phone, kind="terminal", ref=str(uuid4()), deviceId=computer.id)

    await phone.http.delete(f"/devices/{computer.id}")

    assert await list_field(phone, "/handoffs", "ref") == []
