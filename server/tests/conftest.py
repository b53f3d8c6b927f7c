import pytest
from sqlalchemy import delete

from reachdeck_hub.auth import passwords
from reachdeck_hub.auth.models import Attempt
from tests.support.clients import ClientFactory
from tests.support.database import create_migrated_database
from tests.support.mailbox import run_mailbox
from tests.support.server import run_hub

# Nearly every test signs in, and the real cost is 64 MiB a time.
passwords.context.update(argon2__memory_cost=64, argon2__rounds=1)


@pytest.fixture(scope="session")
def database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
async def mailbox():
    async with run_mailbox() as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
async def hub(database_url, mailbox):
    async with run_hub(database_url, **mailbox.settings) as hub:
        yield hub


@pytest.fixture
async def clients(hub):
    async with ClientFactory() as factory:
        yield factory
    # All tests are one client address to the attempt limits.
    async with hub.database.begin() as database:
        await database.execute(delete(Attempt))


@pytest.fixture
def anonymous(hub, clients):
    return clients.create_client(hub.url)


@pytest.fixture
async def account(hub, clients):
    return await clients.create_account(hub.url)


@pytest.fixture
async def other_account(hub, clients):
    return await clients.create_account(hub.url)


@pytest.fixture
async def computer(account):
    return await account.connect_device("computer")


@pytest.fixture
async def phone(account):
    return await account.connect_device("phone")
