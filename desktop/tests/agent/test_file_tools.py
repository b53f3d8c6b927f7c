import os
from dataclasses import replace

import pytest

from reachdeck_desktop.agent.tools.base import ToolError
from reachdeck_desktop.agent.tools.edit_file import EDIT_FILE
from reachdeck_desktop.agent.tools.list_directory import LIST_DIRECTORY
from reachdeck_desktop.agent.tools.read_file import READ_FILE
from reachdeck_desktop.agent.tools.search_files import SEARCH_FILES
from reachdeck_desktop.agent.tools.write_file import WRITE_FILE


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("notes.txt", False),
        ("~/site/index.html", False),
        ("../other.txt", True),
        ("/etc/hostname", True),
        (".ssh/id_ed25519", True),
        ("site/.env", True),
        ("Library/Keychains/login", True),
    ],
)
def test_read_needs_approval_outside_the_directory_or_when_hidden(prepare, path, expected):
    assert prepare(READ_FILE, path=path).needs_approval is expected


def test_link_does_not_disguise_a_hidden_file(prepare, home):
    (home / "notes.txt").symlink_to(home / ".netrc")

    action = prepare(READ_FILE, path="notes.txt")

    assert (action.summary, action.needs_approval) == ("~/.netrc", True)


@pytest.fixture
def path_behind_a_loop(home):
    """Resolves to a link that looks like a plain file of the working directory."""
    (home / ".netrc").write_text("secret\n")
    (home / "notes.txt").symlink_to(home / ".netrc")
    (home / "loop").symlink_to("loop")
    return "loop/../notes.txt"


async def test_link_loop_does_not_hide_a_link_from_a_read(prepare, path_behind_a_loop):
    action = prepare(READ_FILE, path=path_behind_a_loop)

    # Python 3.13 resolves the link after the loop.
    if not action.needs_approval:
        with pytest.raises(ToolError, match="symbolic link"):
            await action.run()


def test_link_loop_does_not_put_a_hidden_file_into_a_diff(prepare, path_behind_a_loop):
    with pytest.raises(ToolError):
        prepare(WRITE_FILE, path=path_behind_a_loop, content="")


async def test_write_is_refused_if_its_directory_became_a_link(prepare, home):
    (home / ".ssh").mkdir()
    action = prepare(WRITE_FILE, path="site/authorized_keys", content="key\n")
    (home / "site").symlink_to(home / ".ssh")

    with pytest.raises(ToolError, match="symbolic link"):
        await action.run()


async def test_approved_listing_of_a_file_does_not_permit_its_diff(prepare, home):
    (home / ".netrc").write_text("secret\n")
    with pytest.raises(NotADirectoryError):
        await prepare(LIST_DIRECTORY, path=".netrc").run()

    with pytest.raises(ToolError, match="read_file"):
        prepare(WRITE_FILE, path=".netrc", content="")


def test_client_settings_need_approval_even_in_the_working_directory(prepare, tool_context):
    workspace = tool_context.workspace
    workspace = replace(workspace, working_directory=workspace.config_directory)

    context = replace(tool_context, workspace=workspace)

    assert prepare(READ_FILE, context, path="settings.toml").needs_approval


async def test_listing_marks_directories(prepare, home):
    (home / "site").mkdir()
    (home / "a.txt").touch()

    assert (await prepare(LIST_DIRECTORY).run()).text == "a.txt\nsite/"


async def test_long_file_is_read_in_parts(prepare, home):
    (home / "a.txt").write_text("one\ntwo\nthree\n")

    result = await prepare(READ_FILE, path="a.txt", start_line=2, line_count=1).run()

    assert result.text == "two\n[Continues at start_line 3]"


async def test_fifo_is_refused_without_blocking(prepare, home):
    os.mkfifo(home / "pipe")

    with pytest.raises(ToolError, match="not a regular file"):
        await prepare(READ_FILE, path="pipe").run()


async def test_search_skips_hidden_files_and_links(prepare, home):
    (home / "a.txt").write_text("first\nA Token here\n")
    (home / ".netrc").write_text("token")
    (home / "link.txt").symlink_to(home / ".netrc")

    assert (await prepare(SEARCH_FILES, text="token").run()).text == "a.txt:2: A Token here"


def test_write_shows_its_diff_and_changes_nothing_yet(prepare, home):
    (home / "a.txt").write_text("old\n")

    action = prepare(WRITE_FILE, path="a.txt", content="new\n")

    assert (action.needs_approval, action.diff) == (True, "@@ -1 +1 @@\n-old\n+new\n")
    assert (home / "a.txt").read_text() == "old\n"


async def test_write_is_refused_if_the_file_changed_after_the_diff(prepare, home):
    action = prepare(WRITE_FILE, path="a.txt", content="new\n")
    (home / "a.txt").write_text("the user's work")

    with pytest.raises(ToolError, match="changed"):
        await action.run()


async def test_diff_of_a_hidden_file_needs_an_approved_read_first(prepare, home):
    (home / ".netrc").write_text("secret\n")

    with pytest.raises(ToolError, match="read_file"):
        prepare(WRITE_FILE, path=".netrc", content="")
    await prepare(READ_FILE, path=".netrc").run()

    assert "-secret" in prepare(WRITE_FILE, path=".netrc", content="").diff


async def test_edit_keeps_line_endings_and_mode(prepare, home):
    script = home / "run.sh"
    script.write_bytes(b"a\r\nb\r\nc\r\n")
    script.chmod(0o750)

    await prepare(EDIT_FILE, path="run.sh", old_text="a\nb", new_text="x\ny").run()

    assert (script.read_bytes(), script.stat().st_mode & 0o777) == (b"x\r\ny\r\nc\r\n", 0o750)


async def test_edit_matches_lf_lines_in_a_file_with_mixed_line_endings(prepare, home):
    (home / "mixed.txt").write_bytes(b"a\nb\nc\r\n")

    await prepare(EDIT_FILE, path="mixed.txt", old_text="a\nb", new_text="x\ny").run()

    assert (home / "mixed.txt").read_bytes() == b"x\ny\nc\r\n"


def test_ambiguous_edit_is_refused(prepare, home):
    (home / "a.txt").write_text("x x")

    with pytest.raises(ToolError, match="2 times"):
        prepare(EDIT_FILE, path="a.txt", old_text="x", new_text="y")
