import pytest

from tests.jobs.job_driver import create_job


@pytest.fixture
async def queued_job(phone, computer):
    return await create_job(phone, computer)


@pytest.fixture
async def job(queued_job):
    await queued_job.claim()
    return queued_job
