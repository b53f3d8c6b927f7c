from uuid import uuid4

import pytest

from reachdeck_hub.jobs import limits
from reachdeck_hub.jobs.service import create_title
from tests.jobs.job_driver import create_job, post_job


async def test_new_job_is_queued_and_pushed_to_the_computer(queued_job, computer):
    pushed = await computer.receive("job:update")

    assert (pushed["id"], pushed["state"]) == (queued_job.id, "queued")


async def test_phone_accepts_no_job(phone, computer):
    response = await post_job(computer, phone.id)

    assert response.json()["message"] == "Only computers accept jobs"


async def test_computer_without_a_model_accepts_no_job(account, phone):
    computer = await account.connect_device("computer", capabilities=["files"])

    assert (await post_job(phone, computer.id)).json()["code"] == "capability_unavailable"


@pytest.mark.parametrize("instruction", ["", " \n ", "x" * 4001, "a\0b"])
async def test_invalid_instruction_is_refused(phone, computer, instruction):
    assert (await post_job(phone, computer.id, instruction)).status_code == 422


async def test_instruction_limit_counts_characters_not_bytes(phone, computer):
    assert (await post_job(phone, computer.id, "🙂" * 4000)).status_code == 201


async def test_repeated_request_creates_one_job(phone, computer):
    request_id = str(uuid4())

    first = await create_job(phone, computer, requestId=request_id)
    second = await create_job(phone, computer, requestId=request_id)

    assert first.id == second.id


@pytest.mark.parametrize(
    ("instruction", "expected"),
    [
        ("Free up  disk space\r\nStart in /var", "Free up disk space"),
        ("```\nerror: 1\n```\nWhy does this fail?", "Why does this fail?"),
        ("````\nRun:\n```\nmake\n```\n````\nWhy?", "Why?"),
        ("x" * 200, "x" * 79 + "…"),
    ],
)
def test_title_is_the_first_line_of_prose(instruction, expected):
    assert create_title(instruction) == expected


@pytest.mark.parametrize("limit_name", ["MAX_JOBS_PER_ACCOUNT", "MAX_ACTIVE_JOBS_PER_ACCOUNT"])
async def test_job_over_the_limit_is_refused(queued_job, phone, computer, monkeypatch, limit_name):
    monkeypatch.setattr(limits, limit_name, 1)

    assert (await post_job(phone, computer.id)).json()["code"] == "limit_exceeded"


async def test_list_is_paged_newest_first(phone, computer):
    ids = [(await create_job(phone, computer)).id for _ in range(3)]

    first = (await phone.http.get("/jobs?limit=2")).json()
    second = (await phone.http.get("/jobs", params={"cursor": first["nextCursor"]})).json()

    assert [job["id"] for job in first["items"] + second["items"]] == ids[::-1]


async def test_list_separates_active_from_finished_jobs(job, phone, computer):
    await job.control("cancel")
    active_job = await create_job(phone, computer)

    for status, expected_id in [("active", active_job.id), ("finished", job.id)]:
        page = (await phone.http.get("/jobs", params={"status": status})).json()
        assert [item["id"] for item in page["items"]] == [expected_id]


async def test_unfinished_job_cannot_be_deleted(job, phone):
    assert (await phone.http.delete(f"/jobs/{job.id}")).status_code == 409


async def test_deleted_job_is_gone_on_every_device(job, phone, computer):
    await job.control("cancel")

    await phone.http.delete(f"/jobs/{job.id}")

    assert await computer.receive("job:remove") == {"jobId": job.id}
    assert (await phone.http.get(f"/jobs/{job.id}")).status_code == 404
