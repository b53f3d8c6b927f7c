import pytest

from tests.files.file_host import FileHost


@pytest.fixture
def host(computer):
    return FileHost(computer)


@pytest.fixture
async def download(host, phone):
    return await host.request_download(phone)
