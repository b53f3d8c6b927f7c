import os

import pytest

from reachdeck_desktop.files.remote import list_entries
from tests.files.viewer import get_error_code


def create_files(directory, *names):
    for name in names:
        (directory / name).touch()


@pytest.fixture
def home(tmp_path, monkeypatch):
    monkeypatch.setenv("HOME", str(tmp_path))
    monkeypatch.delenv("XDG_CONFIG_HOME", raising=False)
    return tmp_path


async def test_roots_are_home_its_existing_directories_and_volumes(viewer, home):
    (home / "Documents").mkdir()

    roots = (await viewer.list_page()).items

    assert [(root.root_kind, root.path) for root in roots[:3]] == [
        ("home", str(home)),
        ("documents", str(home / "Documents")),
        ("volume", "/"),
    ]


async def test_breadcrumbs_start_at_home(viewer, home):
    (home / "a" / "b").mkdir(parents=True)

    page = await viewer.list_page("~/a/b")

    assert [crumb.path for crumb in page.breadcrumbs] == [str(home), f"{home}/a", f"{home}/a/b"]


async def test_relative_path_starts_at_the_base_path(viewer, tmp_path):
    create_files(tmp_path, "notes.md")

    page = await viewer.list_page("../notes.md", base_path=str(tmp_path / "src"))

    assert (page.entry.path, page.entry.is_dir) == (str(tmp_path / "notes.md"), False)


async def test_directories_come_first_and_numbers_sort_by_value(viewer, tmp_path):
    create_files(tmp_path, "b10", "B2", "é", "f")
    (tmp_path / "z").mkdir()

    assert await viewer.list_names(tmp_path) == ["z", "B2", "b10", "é", "f"]


async def test_descending_size_keeps_directories_first(viewer, tmp_path):
    (tmp_path / "small").write_text("1")
    (tmp_path / "large").write_text("12345")
    (tmp_path / "directory").mkdir()

    names = await viewer.list_names(tmp_path, sort_key="size", descending=True)

    assert names == ["directory", "large", "small"]


async def test_sorts_by_modification_time(viewer, tmp_path):
    create_files(tmp_path, "new", "old")
    os.utime(tmp_path / "old", (0, 0))

    assert await viewer.list_names(tmp_path, sort_key="modifiedAt") == ["old", "new"]


async def test_hidden_files_are_listed_only_on_request(viewer, tmp_path):
    create_files(tmp_path, ".profile", "visible")

    assert await viewer.list_names(tmp_path) == ["visible"]
    assert await viewer.list_names(tmp_path, include_hidden=True) == [".profile", "visible"]


async def test_query_ignores_case_accents_and_surrounding_spaces(viewer, tmp_path):
    create_files(tmp_path, "Re\u0301sume\u0301.pdf", "other.pdf")

    assert await viewer.list_names(tmp_path, query=" résume ") == ["Re\u0301sume\u0301.pdf"]


@pytest.mark.parametrize("descending", [False, True])
async def test_cursor_survives_changes_to_the_directory(viewer, tmp_path, descending):
    names = sorted("abcd", reverse=descending)
    create_files(tmp_path, *names)
    cursor = (await viewer.list_page(tmp_path, limit=2, descending=descending)).next_cursor
    (tmp_path / names[0]).unlink()
    await viewer.list_page(tmp_path, limit=2, descending=descending)

    assert await viewer.list_names(tmp_path, cursor=cursor, descending=descending) == names[2:]


async def test_cursor_holds_a_name_that_is_not_utf8(viewer, tmp_path):
    create_files(tmp_path, os.fsdecode(b"a\xff"), "b")
    cursor = (await viewer.list_page(tmp_path, limit=1)).next_cursor

    assert await viewer.list_names(tmp_path, cursor=cursor) == ["b"]


async def test_time_before_1970_sorts_as_oldest(viewer, tmp_path):
    create_files(tmp_path, "new", "old")
    os.utime(tmp_path / "old", (-1000, -1000))
    page = await viewer.list_page(tmp_path, sort_key="modifiedAt", limit=1)

    names = await viewer.list_names(tmp_path, sort_key="modifiedAt", cursor=page.next_cursor)

    assert (page.items[0].name, names) == ("old", ["new"])


async def test_foreign_cursor_is_refused(viewer, tmp_path):
    assert await get_error_code(viewer.list_page(tmp_path, cursor="[1]")) == "invalid_request"


async def test_30000_files_are_listed_completely(viewer, phone, computer, tmp_path):
    names = [f"file{number}" for number in range(30_000)]
    create_files(tmp_path, *names)

    first_page = await viewer.list_page(tmp_path)
    _, entries = await list_entries(phone.connection, computer.id, str(tmp_path))

    assert (len(first_page.items), first_page.total_count) == (200, 30_000)
    assert [entry.name for entry in entries] == names
    assert phone.connection.is_connected


async def test_link_to_a_directory_opens_under_its_own_name(viewer, tmp_path):
    (tmp_path / "foo").mkdir()
    create_files(tmp_path / "foo", "inside")
    (tmp_path / "bar").symlink_to("foo")

    page = await viewer.list_page(tmp_path / "bar")

    assert page.breadcrumbs[-1].name == "bar"
    assert page.items[0].path == str(tmp_path / "bar" / "inside")


@pytest.mark.parametrize("target", ["loop", "missing"])
async def test_link_without_a_target_is_marked_broken(viewer, tmp_path, target):
    (tmp_path / "loop").symlink_to(target)

    assert (await viewer.list_page(tmp_path)).items[0].is_broken
    assert await get_error_code(viewer.list_page(tmp_path / "loop")) == "broken_link"


async def test_vanished_directory_has_its_own_code(viewer, tmp_path):
    assert await get_error_code(viewer.list_page(tmp_path / "gone")) == "file_not_found"


async def test_unreadable_directory_has_its_own_code(viewer, tmp_path, monkeypatch):
    # File modes don't bind root, which CI runs as.
    def refuse_scan(_path):
        raise PermissionError(13, "Permission denied")

    with monkeypatch.context() as patch:
        patch.setattr(os, "scandir", refuse_scan)
        assert await get_error_code(viewer.list_page(tmp_path)) == "permission_denied"
