from tests.contract.resources import create_resources, read_rows
from tests.support.clients import PASSWORD


async def test_deleting_an_account_leaves_none_of_its_rows_in_any_table(hub, clients, mailbox):
    rows_before = await read_rows(hub)
    account = await clients.create_account(hub.url)
    phone, computer = [await account.connect_device(kind) for kind in ("phone", "computer")]
    await create_resources(phone, computer)
    await account.get_code(mailbox)
    filled_rows = await read_rows(hub)
    assert all(filled_rows[name] - rows_before[name] for name in filled_rows)

    await phone.http.post("/account/delete", json={"password": PASSWORD})

    rows_after = await read_rows(hub)
    # What remains in `attempts` is counted against the client's network, not the account.
    del rows_after["attempts"]
    assert {name: len(rows) for name, rows in rows_after.items()} == {
        name: len(rows_before[name]) for name in rows_after
    }


async def list_items(client, path):
    return (await client.http.get(path)).json()["items"]


async def test_deleting_a_device_removes_its_tabs_and_handoff(ids, phone, computer):
    await computer.http.delete(f"/devices/{phone.id}")

    assert await list_items(computer, "/tabs") == []
    assert await list_items(computer, "/handoffs") == []


async def test_deleting_a_device_keeps_bookmarks_and_history(ids, phone, computer):
    await computer.http.delete(f"/devices/{phone.id}")

    assert len(await list_items(computer, "/bookmarks")) == 1
    assert len(await list_items(computer, "/history")) == 1


async def test_deleting_a_computer_keeps_its_job_and_fails_it(ids, phone, computer):
    await phone.http.delete(f"/devices/{computer.id}")

    job = (await phone.http.get(f"/jobs/{ids.job}")).json()

    assert (job["state"], job["failure"]["code"]) == ("failed", "device_removed")
