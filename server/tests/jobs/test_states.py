import asyncio
from uuid import uuid4

import pytest

from tests.jobs.job_driver import RUNNER_ID, get_error_code


async def test_claim_starts_the_job_and_names_the_model(job):
    assert (await job.fetch())["modelName"] == "test-model"
    assert await job.fetch_state() == "running"


async def test_only_one_process_can_claim_a_job(job):
    assert get_error_code(await job.claim(str(uuid4()))) == "conflict"


async def test_repeated_claim_does_not_resume_a_paused_job(job):
    await job.control("pause")

    assert (await job.claim())["result"]["state"] == "paused"


async def test_cancelled_job_cannot_be_claimed(queued_job):
    await queued_job.control("cancel")

    assert get_error_code(await queued_job.claim()) == "conflict"


async def test_paused_job_resumes(job):
    await job.control("pause")

    assert (await job.control("resume"))["result"]["state"] == "running"


@pytest.mark.parametrize("action", ["pause", "resume"])
async def test_queued_job_neither_pauses_nor_resumes(queued_job, action):
    assert get_error_code(await queued_job.control(action)) == "conflict"


async def test_resume_does_not_skip_an_approval(job):
    await job.prompt(1)

    assert get_error_code(await job.control("resume")) == "conflict"


async def test_cancel_clears_the_prompt(job):
    await job.prompt(1)

    cancelled = (await job.control("cancel"))["result"]

    assert (cancelled["state"], cancelled["prompt"]) == ("cancelled", None)


@pytest.mark.parametrize("action", ["pause", "resume", "cancel"])
async def test_final_state_never_changes(job, action):
    await job.report("job:succeed")

    assert get_error_code(await job.control(action)) == "conflict"


async def test_success_does_not_replace_a_cancel(job):
    await job.control("cancel")

    assert (await job.report("job:succeed"))["result"]["state"] == "cancelled"


async def test_paused_job_does_not_finish(job):
    await job.control("pause")

    assert (await job.report("job:succeed"))["result"]["state"] == "paused"


async def test_unread_follow_up_keeps_the_job_running(job):
    await job.follow_up()

    assert (await job.report("job:succeed"))["result"]["state"] == "running"


async def test_retried_follow_up_is_stored_once(job):
    follow_up_id = str(uuid4())

    await job.follow_up(follow_up_id=follow_up_id)
    await job.follow_up(follow_up_id=follow_up_id)

    assert len((await job.fetch())["followUps"]) == 1


async def test_follow_up_answers_a_question(job):
    await job.prompt(1, "question")

    assert (await job.follow_up())["result"]["state"] == "running"


async def test_follow_up_does_not_answer_an_approval(job):
    await job.prompt(1)

    assert (await job.follow_up())["result"]["state"] == "awaiting_input"


async def test_repeated_approval_does_not_approve_the_next_action(job):
    await job.prompt(1)
    await job.reply(1)
    await job.prompt(3)

    await job.reply(1)

    assert (await job.fetch())["prompt"] == {"kind": "approval", "seq": 3}


async def test_resent_prompt_does_not_ask_again(job):
    await job.prompt(1)
    await job.reply(1)

    assert (await job.prompt(1))["result"]["state"] == "running"


async def test_one_of_two_simultaneous_decisions_wins(job, computer):
    await job.prompt(1)
    denial = {"jobId": job.id, "action": "reply", "reply": {"promptSeq": 1, "decision": "deny"}}

    acknowledgements = await asyncio.gather(job.reply(1), computer.call("job:control", denial))

    assert sorted(item["ok"] for item in acknowledgements) == [False, True]


async def test_control_without_its_argument_is_refused(job):
    assert get_error_code(await job.control("reply")) == "invalid_request"


async def test_sync_after_a_reconnect_keeps_the_job(job, computer):
    result = await computer.request("job:sync", {"runnerId": RUNNER_ID})

    assert [(item["id"], item["state"]) for item in result["activeJobs"]] == [(job.id, "running")]


async def test_sync_after_a_restart_fails_the_job_with_that_reason(job, computer):
    await computer.request("job:sync", {"runnerId": str(uuid4())})

    assert (await job.fetch())["failure"]["code"] == "client_restarted"


async def test_sync_after_a_restart_keeps_a_queued_job(queued_job, computer):
    await computer.request("job:sync", {"runnerId": str(uuid4())})

    assert await queued_job.fetch_state() == "queued"


async def test_removing_the_computer_fails_its_job_and_keeps_it(job, phone, computer):
    await phone.http.delete(f"/devices/{computer.id}")

    kept_job = await job.fetch()

    assert (kept_job["deviceId"], kept_job["failure"]["code"]) == (None, "device_removed")
