"""The JSON codec for Socket.IO packets, which also encodes UUIDs, enums and datetimes."""

from json import loads

import pydantic_core

__all__ = ["dumps", "loads"]


def dumps(value: object, **_options: object) -> str:
    return pydantic_core.to_json(value).decode()
