"""Opens web pages in this computer's default browser."""

import asyncio
import re
import webbrowser

from pydantic import AnyHttpUrl, ValidationError

from reachdeck_desktop.cli.output import print_line
from reachdeck_desktop.cli.session import Session
from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.generated.models import TabInput
from reachdeck_desktop.handoff.report import report_handoff

MAX_URL_LENGTH = 8192
# A colon that a digit follows starts a port.
SCHEME = re.compile(r"[a-z][a-z\d+.-]*:(?!\d)", re.IGNORECASE)
TYPED_PORT = re.compile(r"[^/?#]*:(\d+)(?:[/?#]|$)")
# A single label, an IP address or a private domain rarely has a certificate.
LOCAL_HOST = re.compile(r"[^.]+|[\d.]+|.+\.(localhost|local|lan|internal|home\.arpa)")


def is_plain_http(text: str, host: str) -> bool:
    """Return whether `text`, an address without a scheme, gets http instead of https."""
    port_match = TYPED_PORT.match(text)
    if port_match and port_match[1] in ("80", "443"):
        return port_match[1] == "80"
    return LOCAL_HOST.fullmatch(host) is not None


def parse_address(address: str) -> str:
    """Return the http(s) URL that `address` names, with a scheme added where it has none."""
    text = address.strip()
    refusal = ClientError(f'"{text[:200]}" is not an http or https address.')
    if text.startswith(("/", "\\", ".", "~")):
        raise refusal
    has_scheme = SCHEME.match(text) is not None
    try:
        url = AnyHttpUrl(text if has_scheme else f"https://{text}")
        if not has_scheme and is_plain_http(text, url.host or ""):
            url = AnyHttpUrl(f"http://{text}")
    except ValidationError as error:
        raise refusal from error
    if len(str(url)) > MAX_URL_LENGTH:
        raise ClientError(f"The address is longer than {MAX_URL_LENGTH} characters.")
    return str(url)


def remove_credentials(url: str) -> str:
    return re.sub(r"^(https?://)[^/]*@", r"\1", url)


async def launch_browser(url: str) -> None:
    if await asyncio.to_thread(webbrowser.open, url):
        print_line(f"Opened {remove_credentials(url)}")
    else:
        print_line(f"This computer has no browser to open {remove_credentials(url)}")


async def open_page(session: Session, url: str, title: str = "") -> None:
    """Report `url` as this computer's tab and handoff, and open it even if the hub is down."""
    synced_url = remove_credentials(url)
    try:
        await session.api.send("POST", "/tabs", body=TabInput(url=synced_url, title=title))
        await report_handoff(session.api, "url", synced_url, title)
    finally:
        await launch_browser(url)
