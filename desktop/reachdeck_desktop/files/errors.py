"""Turns operating system errors into the protocol's error codes."""

import errno
from collections.abc import Iterator
from contextlib import contextmanager

from reachdeck_desktop.errors import RequestError

ERROR_CODES = {
    errno.EACCES: "permission_denied",
    errno.EPERM: "permission_denied",
    errno.EROFS: "permission_denied",
    errno.ENOENT: "file_not_found",
    errno.ENOTDIR: "file_not_found",
    errno.ELOOP: "broken_link",
    errno.ENOSPC: "disk_full",
    errno.EDQUOT: "disk_full",
    errno.EISDIR: "not_regular_file",
    errno.ENAMETOOLONG: "invalid_request",
    errno.EINVAL: "invalid_request",
}


@contextmanager
def translate_os_errors(permission_hint: str | None = None) -> Iterator[None]:
    try:
        yield
    except OSError as error:
        code = ERROR_CODES.get(error.errno or 0, "io_error")
        message = error.strerror or str(error)
        if code == "permission_denied" and permission_hint:
            message = f"{message}. {permission_hint}"
        raise RequestError(code, message) from error
