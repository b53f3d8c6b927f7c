"""The real loop and tools, against a real hub."""

from aiohttp import web

from reachdeck_desktop.agent.feature import NO_MODEL_REASON, AgentFeature
from tests.agent.conftest import API_KEY
from tests.agent.job_handle import create_job
from tests.agent.model_server import create_call, create_completion
from tests.support.wait import wait_until

DONE = create_completion("Done")


async def test_capability_is_missing_until_a_model_is_set(account):
    computer = await account.serve_features(AgentFeature())

    device = await account.wait_for_device(computer.id, lambda listed: listed.online)

    reasons = {item.capability: item.reason for item in device.unavailable_capabilities}
    assert reasons["agent"] == NO_MODEL_REASON


async def test_job_records_each_step_in_order(job, model, home):
    (home / "notes.txt").touch()
    model.queue(create_call("list_directory"), create_completion("One file", reasoning="Count"))

    await job.wait_for_state("succeeded")

    assert [(step.kind, step.text) for step in await job.fetch_steps()] == [
        ("action", "~"),
        ("output", "notes.txt"),
        ("thought", "Count"),
        ("message", "One file"),
    ]


async def test_command_runs_only_after_approval(job, model, home):
    model.queue(create_call("run_command", command="touch ran"), DONE)
    await job.wait_for_state("awaiting_input")
    assert not (home / "ran").exists()

    await job.decide("allow")
    await job.wait_for_state("succeeded")

    assert (home / "ran").exists()


async def test_denial_and_its_reason_go_back_to_the_model(job, model, home):
    model.queue(create_call("write_file", path="a.txt", content="x"), DONE)

    await job.decide("deny", "Use b.txt")
    await job.wait_for_state("succeeded")

    assert not (home / "a.txt").exists()
    assert model.get_last_message()["content"] == "The user denied this. Use b.txt"


async def test_allow_everything_covers_later_actions(job, model, home):
    model.queue(*(create_call("run_command", command=f"touch {name}") for name in "ab"), DONE)

    await job.decide("allow_everything")
    await job.wait_for_state("succeeded")

    assert (home / "b").exists()


async def test_question_waits_for_the_answer(job, model):
    model.queue(create_call("ask_user", question="Which branch?"), DONE)
    await job.wait_for_state("awaiting_input")

    await job.follow_up("main")
    await job.wait_for_state("succeeded")

    assert model.get_last_message() == {"role": "tool", "content": "main", "tool_call_id": "call"}


async def test_follow_up_sent_during_the_last_reply_is_still_read(job, model):
    await wait_until(lambda: model.requests)

    await job.follow_up("One more thing")
    model.queue(DONE, DONE)
    await job.wait_for_state("succeeded")

    assert model.get_last_message() == {"role": "user", "content": "One more thing"}


async def test_paused_job_takes_its_next_step_only_after_resume(job, model, home):
    model.queue(create_call("run_command", command="until [ -e go ]; do sleep 0.05; done; echo x"))
    model.queue(DONE)
    await job.decide()
    await job.control("pause")
    (home / "go").touch()
    await job.wait_for_output("x")
    assert len(model.requests) == 1

    await job.control("resume")

    await job.wait_for_state("succeeded")


async def test_invalid_arguments_go_back_to_the_model(job, model):
    model.queue(create_call("read_file", start_line=1), DONE)

    await job.wait_for_state("succeeded")

    assert model.get_last_message()["content"] == "Invalid arguments. path: Field required"


async def test_tool_of_a_missing_capability_is_not_run(job, model):
    model.queue(create_call("take_screenshot"), DONE)

    await job.wait_for_state("succeeded")

    assert "no tool named" in model.get_last_message()["content"]


async def test_file_name_that_is_not_utf8_is_listed(job, model, home):
    (home / "a\udcff").touch()
    model.queue(create_call("list_directory"), DONE)

    await job.wait_for_state("succeeded")

    assert await job.fetch_output() == "a?"


async def test_full_context_is_retried_with_less_output(job, model, home):
    (home / "big.txt").write_text("x" * 3000)
    context_full = web.Response(status=400, text="exceeds the available context size")
    model.queue(create_call("read_file", path="big.txt"), context_full, DONE)

    await job.wait_for_state("succeeded")

    assert "trimmed" in model.get_last_message()["content"]


async def test_job_fails_at_the_step_limit(job, model):
    model.queue(*[create_call("list_directory")] * 5)

    assert (await job.wait_for_state("failed")).failure.code == "step_limit"


async def test_job_fails_when_its_directory_is_missing(phone, computer):
    job = await create_job(phone, computer.id, work_dir="~/missing")

    assert (await job.wait_for_state("failed")).failure.code == "work_dir_missing"


async def test_shortened_error_holds_no_part_of_the_key(job, model):
    model.queue(web.Response(status=404, text=f"{API_KEY} " * 100))

    detail = (await job.wait_for_state("failed")).failure.detail

    assert API_KEY[:3] not in detail


async def test_endpoint_url_and_key_never_reach_the_hub(job, model, config_directory):
    model.queue(create_call("read_file", path=str(config_directory / "settings.toml")))
    model.queue(web.Response(status=404, text=f"Nothing at {model.url} for {API_KEY}"))

    await job.decide()
    stored_text = (await job.wait_for_state("failed")).failure.detail + await job.fetch_output()

    assert stored_text.count("[model key]") == stored_text.count("[model URL]") == 2
