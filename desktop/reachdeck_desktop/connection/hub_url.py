"""Turns a hub address, as a person types it, into the URL that the client stores."""

from yarl import URL

from reachdeck_desktop.errors import ClientError

LOOPBACK_HOSTS = frozenset({"localhost", "127.0.0.1", "::1"})


def normalize_hub_url(text: str) -> str:
    """Return the URL without a trailing slash. Plain http is allowed on loopback only."""
    address = text.strip()
    has_scheme = "://" in address
    invalid_address_error = ClientError(f"{address!r} isn't a hub address.")
    try:
        url = URL(address if has_scheme else f"https://{address}")
    except ValueError as error:
        raise invalid_address_error from error

    is_loopback = url.host in LOOPBACK_HOSTS
    if is_loopback and not has_scheme:
        url = URL(f"http://{address}")
    if url.scheme == "http" and not is_loopback:
        raise ClientError("The hub address must start with https://")
    has_extra_parts = url.user or url.password or url.query_string or url.fragment
    if url.scheme not in ("http", "https") or not url.host or " " in url.host or has_extra_parts:
        raise invalid_address_error
    return str(url).rstrip("/")
