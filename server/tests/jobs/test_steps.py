from uuid import uuid4

import pytest

from reachdeck_hub.jobs import limits
from tests.jobs.job_driver import JobDriver, create_job, get_error_code

JPEG = b"\xff\xd8\xff picture"


async def test_step_is_pushed_to_the_phone(job, phone):
    await job.send_step(1, text="hello")

    assert (await phone.receive("job:step"))["text"] == "hello"


async def test_resent_step_is_acknowledged_and_stored_once(job):
    await job.send_step(1)

    assert (await job.send_step(1))["ok"]
    assert await job.fetch_seqs() == [1]


async def test_step_that_leaves_a_gap_is_refused(job):
    assert get_error_code(await job.send_step(2)) == "conflict"


async def test_step_after_a_final_state_is_refused(job):
    await job.control("cancel")

    assert get_error_code(await job.send_step(1)) == "conflict"


async def test_step_with_a_time_at_the_end_of_the_range_is_refused(job):
    acknowledgement = await job.send_step(1, at="9999-12-31T23:59:59-12:00")

    assert get_error_code(acknowledgement) == "invalid_request"


async def test_steps_are_paged_newest_first(job):
    for seq in (1, 2, 3):
        await job.send_step(seq)

    cursor = (await job.fetch_steps(limit=2))["nextCursor"]

    assert await job.fetch_seqs(limit=2) == [3, 2]
    assert await job.fetch_seqs(cursor=cursor) == [1]


async def test_steps_after_a_seq_are_listed_oldest_first(job):
    for seq in (1, 2, 3):
        await job.send_step(seq)

    assert await job.fetch_seqs(afterSeq=1) == [2, 3]


async def test_follow_up_stops_waiting_once_it_is_a_step(job):
    follow_up_id = str(uuid4())
    await job.follow_up(follow_up_id=follow_up_id)

    await job.send_step(1, kind="message", followUpId=follow_up_id)

    assert (await job.fetch())["followUps"] == []


async def test_screenshot_is_fetched_by_its_reference(job, phone):
    await job.send_step(1, kind="screenshot", image=JPEG)

    step = await phone.receive("job:step")

    assert step["image"] is None
    assert (await phone.http.get(step["imageRef"])).content == JPEG


async def test_other_account_cannot_fetch_a_screenshot(job, other_account):
    await job.send_step(1, kind="screenshot", image=JPEG)

    assert (await other_account.http.get(f"/jobs/{job.id}/steps/1/image")).status_code == 404


async def test_computer_cannot_report_another_computers_job(job, account, phone):
    other_driver = JobDriver(job.id, phone, await account.connect_device("computer"))

    assert get_error_code(await other_driver.send_step(1)) == "not_found"
    assert get_error_code(await other_driver.report("job:succeed")) == "not_found"


@pytest.mark.parametrize("limit_name", ["MAX_STEPS_PER_ACCOUNT", "MAX_STORED_BYTES_PER_ACCOUNT"])
async def test_storage_limit_counts_every_job(job, phone, computer, monkeypatch, limit_name):
    second_job = await create_job(phone, computer)
    await second_job.claim()
    monkeypatch.setattr(limits, limit_name, 1)
    await job.send_step(1)

    assert get_error_code(await second_job.send_step(1)) == "limit_exceeded"
