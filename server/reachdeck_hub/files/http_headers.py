"""The headers of a download."""

import re
from urllib.parse import quote

RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")
# Media players need the real type. No browser executes these, unlike `image/svg+xml`.
MEDIA_TYPE_PATTERN = re.compile(r"(audio|video)/[a-z0-9.-]+")


def parse_range(header: str, file_size: int) -> range | None:
    """Return the requested offsets, empty if unsatisfiable, or None to send the whole file.

    Malformed and multiple ranges are ignored, as RFC 9110 allows.
    """
    match = RANGE_PATTERN.fullmatch(header.strip().lower())
    if match is None:
        return None
    first, last = match.groups()
    if not first:
        return range(max(file_size - int(last), 0), file_size) if last else None
    if not last:
        return range(int(first), file_size)
    return range(int(first), min(int(last) + 1, file_size)) if int(first) <= int(last) else None


def get_attachment_headers(name: str, mime_type: str) -> dict[str, str]:
    is_media = MEDIA_TYPE_PATTERN.fullmatch(mime_type)
    encoded_name = quote(re.sub(r"[/\\]", "_", name), safe="")
    return {
        "Content-Type": mime_type if is_media else "application/octet-stream",
        "Content-Disposition": f"attachment; filename*=UTF-8''{encoded_name}",
        "Content-Security-Policy": "sandbox; default-src 'none'",
        "X-Content-Type-Options": "nosniff",
        "Cache-Control": "no-store, no-transform",
        "Accept-Ranges": "bytes",
        # nginx would otherwise spool the file to its disk.
        "X-Accel-Buffering": "no",
    }
