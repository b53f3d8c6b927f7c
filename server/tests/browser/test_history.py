from datetime import UTC, datetime, timedelta

from reachdeck_hub.browser import limits
from tests.browser.support import build_url, list_field, list_field_by_pages


def build_visit(name, minutes_ago=0, title=None):
    visited_at = datetime.now(UTC) - timedelta(minutes=minutes_ago)
    return {"url": build_url(name), "title": title or name, "visitedAt": visited_at.isoformat()}


async def upload_visits(client, *visits):
    (await client.http.post("/history", json={"visits": visits})).raise_for_status()


async def test_pages_list_the_newest_visit_first(account):
    await upload_visits(account, build_visit("a", 3), build_visit("b", 1), build_visit("c", 2))

    assert await list_field_by_pages(account, "/history", "title") == ["b", "c", "a"]


async def test_a_url_keeps_only_its_latest_visit(account):
    await upload_visits(account, build_visit("a", 9, "first"), build_visit("a", 1, "latest"))
    await upload_visits(account, build_visit("a", 5, "uploaded late"))

    assert await list_field(account, "/history", "title") == ["latest"]


async def test_a_visit_from_the_future_does_not_stay_on_top(account):
    await upload_visits(account, build_visit("future", -600))
    await upload_visits(account, build_visit("now"))

    assert await list_field(account, "/history", "title") == ["now", "future"]


async def test_search_matches_title_and_url(account):
    await upload_visits(account, build_visit("deploy", title="Guide"), build_visit("other"))

    assert await list_field(account, "/history", "title", query="guide DEPL") == ["Guide"]


async def test_clear_removes_only_the_own_history(account, other_account):
    await upload_visits(account, build_visit("a"))
    await upload_visits(other_account, build_visit("b"))

    await account.http.delete("/history")

    assert await list_field(account, "/history", "title") == []
    assert await list_field(other_account, "/history", "title") == ["b"]


async def test_a_visit_queued_before_a_clear_is_dropped(account):
    await account.http.delete("/history")

    await upload_visits(account, build_visit("queued", 5), build_visit("new"))

    assert await list_field(account, "/history", "title") == ["new"]


async def test_the_oldest_items_go_past_the_limit(account, monkeypatch):
    monkeypatch.setattr(limits, "MAX_HISTORY_ITEMS_PER_ACCOUNT", 2)
    await upload_visits(account, build_visit("a", 3), build_visit("b", 2))

    await upload_visits(account, build_visit("c", 1))

    assert await list_field(account, "/history", "title") == ["c", "b"]


async def test_only_the_owner_deletes_an_item(account, other_account):
    await upload_visits(account, build_visit("a"))
    (item_id,) = await list_field(account, "/history", "id")

    assert (await other_account.http.delete(f"/history/{item_id}")).status_code == 404
    assert (await account.http.delete(f"/history/{item_id}")).status_code == 204
    assert await list_field(account, "/history", "id") == []
