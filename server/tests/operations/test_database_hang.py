"""PostgreSQL keeps its connections open, and answers nothing."""

import asyncio
from contextlib import closing

import pytest
from sqlalchemy import exc, make_url, select

from reachdeck_hub import database as database_module
from reachdeck_hub.database import Database


@pytest.fixture
def is_forwarding():
    event = asyncio.Event()
    event.set()
    return event


@pytest.fixture
async def database(database_url, is_forwarding):
    """A pool with one open connection, through a proxy that runs while `is_forwarding` is set."""
    url = make_url(database_url)

    async def forward_bytes(reader, writer):
        with closing(writer):
            while data := await reader.read(65536):
                await is_forwarding.wait()
                writer.write(data)

    async def serve_client(reader, writer):
        server_reader, server_writer = await asyncio.open_connection(url.host, url.port or 5432)
        await asyncio.gather(
            forward_bytes(reader, server_writer),
            forward_bytes(server_reader, writer),
            return_exceptions=True,
        )

    with closing(await asyncio.start_server(serve_client, "127.0.0.1")) as proxy:
        port = proxy.sockets[0].getsockname()[1]
        database = Database(url.set(drivername="postgresql+psycopg", host="127.0.0.1", port=port))
        await run_query(database)
        yield database
        is_forwarding.set()
        await database.engine.dispose()


async def run_query(database):
    async with database.begin() as session:
        return await session.scalar(select(1))


async def test_transaction_times_out_and_the_pool_recovers(monkeypatch, database, is_forwarding):
    is_forwarding.clear()
    with monkeypatch.context() as patch:
        patch.setattr(database_module, "TRANSACTION_TIMEOUT_SECONDS", 0.1)
        with pytest.raises(exc.TimeoutError):
            await run_query(database)

    is_forwarding.set()

    assert database.engine.pool.checkedout() == 0
    assert await run_query(database) == 1
