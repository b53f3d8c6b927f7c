from uuid import uuid4

import pytest

from reachdeck_desktop.generated.models import BrowserTabPage, HandoffPage
from reachdeck_desktop.handoff.report import report_handoff
from tests.support.wait import wait_until

URL = "https://docs.example.com/deploy?a=1&b=$(id)"


@pytest.fixture(autouse=True)
def browser_log(tmp_path, monkeypatch):
    """Replaces the default browser with a script that records its argument."""
    script = tmp_path / "browser"
    script.write_text('#!/bin/sh\nprintf %s "$1" >> "$0.log"\n')
    script.chmod(0o700)
    monkeypatch.setenv("BROWSER", str(script))
    return tmp_path / "browser.log"


@pytest.fixture
async def laptop(account):
    laptop, _token = await account.sign_in_computer()
    return laptop


async def test_open_shows_the_page_in_the_default_browser(laptop, cli, browser_log):
    await cli.run("open", URL)

    assert browser_log.read_text() == URL


async def test_open_reports_a_tab_and_a_handoff_without_credentials(account, laptop, cli):
    await cli.run("open", URL.replace("//", "//me:secret@"))

    (tab,) = (await account.api.request("GET", "/tabs", BrowserTabPage)).items
    (handoff,) = (await account.api.request("GET", "/handoffs", HandoffPage)).items
    assert (tab.device_id, tab.url) == (laptop.device_id, URL)
    assert (handoff.from_device_id, handoff.ref) == (laptop.device_id, URL)


async def test_open_refuses_a_file_url(laptop, cli, browser_log):
    result = await cli.run("open", "file:///etc/hosts")

    assert result.exit_code == 1
    assert not browser_log.exists()


async def test_continue_skips_this_computers_own_newer_item(laptop, phone, cli, browser_log):
    await report_handoff(phone.api, "url", URL, "Deploy guide")
    await cli.run("open", "example.com")
    browser_log.unlink()

    result = await cli.run("continue")

    assert "Continue from Phone: Deploy guide" in result.stderr
    assert browser_log.read_text() == URL


async def test_continue_takes_the_named_devices_item(account, laptop, phone, cli, browser_log):
    tablet = await account.connect_device("Tablet")
    await report_handoff(phone.api, "url", URL, "")
    await report_handoff(tablet.api, "url", "https://example.com/newer", "")

    await cli.run("continue", "phone")

    assert browser_log.read_text() == URL


async def test_continue_finds_this_computers_file_without_serve(laptop, phone, cli, tmp_path):
    path = tmp_path / "a&b #1's.txt"
    path.touch()
    await report_handoff(phone.api, "file", str(path), path.name, laptop.device_id)

    assert (await cli.run("continue")).stdout == f"{path}\n"


async def test_continue_opens_a_file_apart_from_its_own_output(
    laptop, phone, cli, tmp_path, monkeypatch
):
    launcher = tmp_path / "xdg-open"
    launcher.write_text('#!/bin/sh\necho "Toolkit warning" >&2\ntouch "$1.opened"\n')
    launcher.chmod(0o700)
    monkeypatch.setenv("PATH", str(tmp_path), prepend=":")
    monkeypatch.setenv("DISPLAY", "")
    path = tmp_path / "notes.txt"
    path.touch()
    await report_handoff(phone.api, "file", str(path), path.name, laptop.device_id)

    result = await cli.run("continue")

    await wait_until((tmp_path / "notes.txt.opened").exists)
    assert "Toolkit warning" not in result.stderr


@pytest.mark.parametrize("kind", ["file", "job"])
async def test_continue_says_that_an_item_is_gone(laptop, phone, cli, kind):
    await report_handoff(phone.api, kind, str(uuid4()), "Old item", laptop.device_id)

    result = await cli.run("continue")

    assert result.exit_code == 1
    assert f"That {kind} no longer exists." in result.stderr


async def test_continue_without_an_item_says_what_to_do(laptop, cli):
    assert "Nothing to continue" in (await cli.run("continue")).stderr
