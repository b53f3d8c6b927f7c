"""The connection pool and the declarative base."""

import asyncio
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from typing import Any, ClassVar

from sqlalchemy import ARRAY, URL, ColumnElement, DateTime, MetaData, Text, any_, exc, literal
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute

CONNECT_TIMEOUT_SECONDS = 5
# With CANCEL_TIMEOUT_SECONDS, below the 10 s after which clients stop waiting for the reason.
TRANSACTION_TIMEOUT_SECONDS = 8
CANCEL_TIMEOUT_SECONDS = 1
# A route may import or delete hundreds of thousands of rows.
ROUTE_TIMEOUT_SECONDS = 120
# Frees the pool of connections to a server that vanished without closing them.
TCP_OPTIONS = {"tcp_user_timeout": 15_000, "keepalives_idle": 10, "keepalives_interval": 5}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def get_current_time() -> datetime:
    return datetime.now(UTC)


def match_any(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like `column.in_`, with one array parameter, so that thousands of values stay cheap."""
    return column == any_(literal(list(values), ARRAY(column.type)))


@asynccontextmanager
async def limit_duration(timeout_seconds: float) -> AsyncIterator[None]:
    """Raises SQLAlchemy's TimeoutError if the block takes longer than `timeout_seconds`.

    At the inner timeout psycopg asks PostgreSQL to cancel the query, and waits 10 s for a server
    that hangs. The outer timeout interrupts that wait, which closes the connection.
    """
    try:
        async with (
            asyncio.timeout(timeout_seconds + CANCEL_TIMEOUT_SECONDS),
            asyncio.timeout(timeout_seconds),
        ):
            yield
    except TimeoutError as error:
        raise exc.TimeoutError(f"transaction took over {timeout_seconds} s") from error


class Database:
    def __init__(self, url: URL) -> None:
        self.engine = create_async_engine(
            url,
            pool_size=10,
            max_overflow=10,
            pool_timeout=TRANSACTION_TIMEOUT_SECONDS,
            pool_pre_ping=True,
            hide_parameters=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, **TCP_OPTIONS},
        )
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Runs a short transaction, and commits it unless the block raises."""
        async with (
            limit_duration(TRANSACTION_TIMEOUT_SECONDS),
            self.create_session.begin() as database,
        ):
            yield database
