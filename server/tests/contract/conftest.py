import pytest
from sqlalchemy import delete

from reachdeck_hub.auth.models import User
from tests.contract.resources import PRIVATE_TEXT, create_resources
from tests.support.database import create_migrated_database
from tests.support.server import run_hub


@pytest.fixture(scope="package")
async def hub(mailbox):
    """These tests compare whole tables, so they keep away from the other tests' large ones."""
    with create_migrated_database() as url:
        async with run_hub(url, **mailbox.settings) as hub:
            yield hub


@pytest.fixture
async def computer(account):
    return await account.connect_device("computer", name=PRIVATE_TEXT)


@pytest.fixture
async def ids(phone, computer):
    return await create_resources(phone, computer)


@pytest.fixture(scope="module", autouse=True)
async def delete_accounts(hub):
    """Keeps the tables small for the next module."""
    yield
    async with hub.database.create_session.begin() as database:
        await database.execute(delete(User))
