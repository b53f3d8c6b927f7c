import pytest

from reachdeck_hub.devices import service


async def list_names(account, **parameters):
    page = (await account.http.get("/devices", params=parameters)).json()
    return [item["name"] for item in page["items"]], page["nextCursor"]


async def test_session_stays_bound_to_its_first_device(phone, computer):
    first_id = phone.id

    device = await phone.register("phone", deviceId=computer.id)

    assert device["id"] == first_id


async def test_new_sign_in_keeps_the_device_and_ends_its_old_session(account, computer):
    successor = await account.connect_device("computer", deviceId=computer.id)

    await computer.receive("session:revoke")
    assert successor.id == computer.id


async def test_phone_cannot_register_a_computer_capability(account):
    phone = await account.connect_device("phone")

    assert (await phone.register("phone"))["capabilities"] == ["files", "screenView"]


async def test_rename_survives_the_next_registration(computer):
    await computer.http.patch(f"/devices/{computer.id}", json={"name": "  Studio PC "})

    assert (await computer.register())["name"] == "Studio PC"


@pytest.mark.parametrize("name", ["", "   ", "x" * 41, "a\x00b", "\x1b[2J"])
async def test_invalid_name_is_refused(computer, name):
    response = await computer.http.patch(f"/devices/{computer.id}", json={"name": name})

    assert response.status_code == 422


async def test_removal_is_announced(phone, computer):
    await phone.http.delete(f"/devices/{computer.id}")

    assert await phone.receive("device:remove") == {"deviceId": computer.id}


async def test_device_past_the_limit_is_refused(monkeypatch, account, computer):
    monkeypatch.setattr(service, "MAX_DEVICES_PER_ACCOUNT", 1)

    with pytest.raises(AssertionError, match="limit_exceeded"):
        await account.connect_device("phone")


async def test_list_is_paged(account):
    for name in "abc":
        await account.connect_device(name=name)

    first_page, cursor = await list_names(account, limit=2)

    assert first_page == ["a", "b"]
    assert await list_names(account, limit=2, cursor=cursor) == (["c"], None)


async def test_invalid_cursor_is_refused(account):
    assert (await account.http.get("/devices", params={"cursor": "é"})).status_code == 422
