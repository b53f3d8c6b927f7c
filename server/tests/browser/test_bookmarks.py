import asyncio

import pytest

from reachdeck_hub.browser import limits
from tests.browser.support import build_url, list_field, list_field_by_pages


def build_link(name, folder=None):
    return {"url": build_url(name), "title": str(name), "folder": folder}


async def import_links(client, *links):
    result = (await client.http.post("/bookmarks/import", json=links)).raise_for_status().json()
    return result["addedCount"], result["skippedCount"]


async def test_import_keeps_the_first_of_two_equal_urls(account):
    duplicate = {"url": "HTTPS://Example.COM:443/a", "title": "again"}

    assert await import_links(account, build_link("a"), build_link("b"), duplicate) == (2, 1)
    assert await list_field(account, "/bookmarks", "title") == ["a", "b"]


async def test_import_skips_a_stored_url_and_creates_no_folder_for_it(account):
    await import_links(account, build_link("a"))

    assert await import_links(account, build_link("a", "Work")) == (0, 1)
    assert await list_field(account, "/bookmarks/folders", "path") == []


@pytest.mark.parametrize(
    "url",
    ["javascript:alert(1)", "place:sort=8", "?abc", "", "file:///etc/hosts", build_url("a" * 9000)],
    ids=lambda url: url[:24],
)
async def test_import_skips_a_link_that_cannot_be_opened(account, url):
    assert await import_links(account, {"url": url}, build_link("a")) == (1, 1)


async def test_urls_that_differ_in_query_or_fragment_are_distinct(account):
    links = [build_link(name) for name in ("a", "a?x=1", "a?x=2", "a#top")]

    assert await import_links(account, *links) == (4, 0)


async def test_import_truncates_a_long_title_and_folder(account):
    await import_links(account, {"url": build_url("a"), "title": "🙂" * 900, "folder": "é" * 900})

    assert await list_field(account, "/bookmarks", "title", folder="é" * 500) == ["🙂" * 500]


async def test_concurrent_imports_add_each_url_once(account):
    links = [build_link(index, "Work") for index in range(50)]

    results = await asyncio.gather(import_links(account, *links), import_links(account, *links))

    assert sorted(results) == [(0, 50), (50, 0)]


@pytest.mark.parametrize("limit_name", ["MAX_BOOKMARKS_PER_ACCOUNT", "MAX_FOLDERS_PER_ACCOUNT"])
async def test_import_past_a_limit_adds_nothing(account, monkeypatch, limit_name):
    monkeypatch.setattr(limits, limit_name, 600)
    links = [build_link(index, f"Folder {index}") for index in range(601)]

    response = await account.http.post("/bookmarks/import", json=links)

    assert response.json()["code"] == "limit_exceeded"
    assert await list_field(account, "/bookmarks", "url") == []


async def test_deleting_makes_room_below_the_limit(account, monkeypatch):
    monkeypatch.setattr(limits, "MAX_BOOKMARKS_PER_ACCOUNT", 1)
    bookmark = (await account.http.post("/bookmarks", json=build_link("a"))).json()

    await account.http.delete(f"/bookmarks/{bookmark['id']}")

    assert await import_links(account, build_link("b")) == (1, 0)


async def test_pages_follow_the_order_of_the_file(account):
    await import_links(account, *(build_link(name) for name in "edcba"))

    assert await list_field_by_pages(account, "/bookmarks", "title", folder="") == list("edcba")


async def test_a_folder_lists_only_its_direct_contents(account):
    await import_links(account, build_link("a", "Work"), build_link("b", "Work / Docs / API"))

    assert await list_field(account, "/bookmarks", "title", folder="Work") == ["a"]
    assert await list_field(account, "/bookmarks/folders", "name", parent="Work") == ["Docs"]


async def test_deleting_the_last_bookmark_removes_only_the_emptied_folders(account):
    await import_links(account, build_link("a", "Work"), build_link("b", "Work / Docs / API"))
    (bookmark_id,) = await list_field(account, "/bookmarks", "id", url=build_url("b"))

    await account.http.delete(f"/bookmarks/{bookmark_id}")

    assert await list_field(account, "/bookmarks/folders", "name", parent="Work") == []
    assert await list_field(account, "/bookmarks/folders", "name") == ["Work"]


async def test_adding_a_stored_url_is_refused(account):
    await account.http.post("/bookmarks", json=build_link("a"))

    response = await account.http.post("/bookmarks", json=build_link("a"))

    assert response.json()["code"] == "bookmark_exists"


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("CREME", ["Crème brûlée"]),
        ("bru\u0302le\u0301e  crè", ["Crème brûlée"]),
        ("https://www.example.com/recipes", ["Crème brûlée"]),
        ("天気", ["東京の天気予報"]),
        ("%", ["100% uptime"]),
        ("_", []),
    ],
)
async def test_search(account, query, expected_titles):
    await import_links(
        account,
        {"url": build_url("recipes/1"), "title": "Crème brûlée", "folder": "Food"},
        {"url": build_url("weather"), "title": "東京の天気予報"},
        {"url": build_url("status"), "title": "100% uptime"},
    )

    assert await list_field(account, "/bookmarks", "title", query=query) == expected_titles


async def test_another_account_neither_sees_nor_deletes_a_bookmark(account, other_account):
    bookmark = (await account.http.post("/bookmarks", json=build_link("a", "Work"))).json()

    assert (await other_account.http.delete(f"/bookmarks/{bookmark['id']}")).status_code == 404
    assert await list_field(other_account, "/bookmarks", "id") == []
    assert await list_field(other_account, "/bookmarks/folders", "path") == []
