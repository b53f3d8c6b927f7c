"""Keyset pagination, whose cost does not depend on how many rows an account has."""

import base64
import binascii
from collections.abc import Sequence
from typing import Annotated, Any, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter, ValidationError
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from reachdeck_hub.errors import InvalidRequestError

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 1000

Row = TypeVar("Row")
SortKey = Sequence[InstrumentedAttribute[Any]]


class PageRequest:
    def __init__(
        self,
        cursor: Annotated[str | None, Query(max_length=8000)] = None,
        limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    ) -> None:
        self.cursor = cursor
        self.limit = limit


PageParameters = Annotated[PageRequest, Depends()]


def encode_cursor(row: object, sort_key: SortKey) -> str:
    values = [getattr(row, column.key) for column in sort_key]
    return base64.urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_key: SortKey) -> list[Any]:
    try:
        values = TypeAdapter(list[Any]).validate_json(base64.urlsafe_b64decode(cursor))
        return [
            TypeAdapter(column.type.python_type).validate_python(value)
            for column, value in zip(sort_key, values, strict=True)
        ]
    except (binascii.Error, ValidationError, ValueError) as error:
        raise InvalidRequestError("cursor is not a nextCursor of this list") from error


async def fetch_page(
    database: AsyncSession,
    query: Select[Row],
    page: PageRequest,
    sort_key: SortKey,
    *,
    descending: bool = False,
) -> tuple[Sequence[Row], str | None]:
    """Returns one page and the next cursor. `sort_key` must be unique, non-null and indexed."""
    if page.cursor:
        position, last_position = tuple_(*sort_key), tuple(decode_cursor(page.cursor, sort_key))
        query = query.where(position < last_position if descending else position > last_position)
    order = [column.desc() if descending else column.asc() for column in sort_key]
    rows = (await database.scalars(query.order_by(*order).limit(page.limit + 1))).all()
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], encode_cursor(rows[page.limit - 1], sort_key)
