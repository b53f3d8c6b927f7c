import pytest

from reachdeck_desktop.files.feature import FilesFeature
from tests.files.viewer import Viewer


@pytest.fixture
async def computer(account):
    return await account.serve_features(FilesFeature())


@pytest.fixture
def viewer(phone, computer):
    return Viewer(phone, computer.id)
