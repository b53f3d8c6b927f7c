import pytest

from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.handoff.pages import parse_address
from reachdeck_desktop.handoff.resume import is_viewable


@pytest.mark.parametrize(
    ("address", "expected_url"),
    [
        (" Example.com/Docs ", "https://example.com/Docs"),
        ("HTTP://example.com", "http://example.com/"),
        ("example.com:8443/a b", "https://example.com:8443/a%20b"),
        ("localhost:3000", "http://localhost:3000/"),
        ("192.168.1.10", "http://192.168.1.10/"),
        ("example.com:80/a", "http://example.com/a"),
        ("nas:443", "https://nas/"),
        ("printer.local", "http://printer.local/"),
    ],
)
def test_an_address_is_completed(address, expected_url):
    assert parse_address(address) == expected_url


@pytest.mark.parametrize(
    "address", ["", "two words", "file:///etc/hosts", "javascript:alert(1)", "/srv/index.html"]
)
def test_anything_else_is_refused(address):
    with pytest.raises(ClientError, match="not an http or https address"):
        parse_address(address)


@pytest.mark.parametrize("name", ["photo.JPG", "report.pdf", "notes.txt"])
def test_a_document_is_opened(tmp_path, name):
    assert is_viewable(tmp_path / name)


@pytest.mark.parametrize("name", ["setup.exe", "run.sh", "run.bat", "a.desktop", "a.pdf.command"])
def test_a_program_is_never_opened(tmp_path, name):
    assert not is_viewable(tmp_path / name)
