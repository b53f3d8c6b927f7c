from tests.browser.support import build_url, list_field, list_field_by_pages


def build_tab(name):
    return {"url": build_url(name), "title": str(name)}


async def replace_tabs(device, names):
    return await device.http.put("/tabs", json={"tabs": [build_tab(name) for name in names]})


async def test_another_device_lists_the_latest_tabs_in_order(phone, computer):
    await replace_tabs(phone, "abc")
    await replace_tabs(phone, "cdda")

    assert await list_field_by_pages(computer, "/tabs", "title") == list("cdda")


async def test_replacing_leaves_the_tabs_of_other_devices(phone, computer):
    await replace_tabs(computer, "a")

    await replace_tabs(phone, "")

    assert await list_field(phone, "/tabs", "deviceId") == [computer.id]


async def test_a_change_is_pushed_to_the_account(phone, computer):
    await computer.http.post("/tabs", json=build_tab("a"))

    assert await phone.receive("tabs:update") == {"deviceId": computer.id}


async def test_21_tabs_are_refused(phone):
    assert (await replace_tabs(phone, range(21))).json()["code"] == "invalid_request"


async def test_appending_a_21st_tab_drops_the_oldest(computer):
    await replace_tabs(computer, range(20))

    await computer.http.post("/tabs", json=build_tab(20))

    assert await list_field(computer, "/tabs", "title") == [str(index) for index in range(1, 21)]


async def test_appending_an_open_url_moves_its_tab_to_the_end(computer):
    await replace_tabs(computer, "ab")

    await computer.http.post("/tabs", json=build_tab("a"))

    assert await list_field(computer, "/tabs", "title") == ["b", "a"]


async def test_a_tab_must_be_a_web_page(computer):
    response = await computer.http.post("/tabs", json={"url": "file:///etc/hosts"})

    assert response.json()["code"] == "invalid_request"


async def test_a_session_without_a_device_has_no_tabs(account):
    assert (await replace_tabs(account, "a")).json()["code"] == "not_registered"


async def test_only_the_account_removes_a_tab(computer, phone, other_account):
    await replace_tabs(computer, "a")
    (tab_id,) = await list_field(phone, "/tabs", "id")

    assert (await other_account.http.delete(f"/tabs/{tab_id}")).status_code == 404
    assert (await phone.http.delete(f"/tabs/{tab_id}")).status_code == 204
    assert await list_field(phone, "/tabs", "id") == []


async def test_deleting_a_device_removes_its_tabs_but_not_its_bookmarks(phone, computer):
    await replace_tabs(phone, "a")
    await phone.http.post("/bookmarks", json=build_tab("a"))

    await computer.http.delete(f"/devices/{phone.id}")

    assert await list_field(computer, "/tabs", "title") == []
    assert await list_field(computer, "/bookmarks", "title") == ["a"]
