"""Web URLs in the form that the hub stores and compares."""

import hashlib

from pydantic import AnyHttpUrl, TypeAdapter, ValidationError

from reachdeck_hub.browser.limits import MAX_URL_LENGTH

HTTP_URL_ADAPTER = TypeAdapter(AnyHttpUrl)


def parse_web_url(text: str) -> str | None:
    """Returns the WHATWG serialization of an http(s) URL within MAX_URL_LENGTH, or None."""
    try:
        url = str(HTTP_URL_ADAPTER.validate_python(text))
    except ValidationError:
        return None
    return url if len(url) <= MAX_URL_LENGTH else None


def require_web_url(text: str) -> str:
    url = parse_web_url(text)
    if url is None:
        raise ValueError(f"must be an http or https URL of at most {MAX_URL_LENGTH} characters")
    return url


def hash_url(url: str) -> bytes:
    """A URL can be longer than an index entry, so unique indexes hold its hash."""
    return hashlib.sha256(url.encode()).digest()
