"""The screen tools on a recording back end. The e2e suite runs them on a real display."""

from unittest.mock import Mock, call

import numpy as np
import pytest
from aiohttp import web

from reachdeck_desktop.agent import job_runner
from reachdeck_desktop.agent.feature import AgentFeature
from reachdeck_desktop.capabilities import Capability
from reachdeck_desktop.screen.backend import Bounds, Display
from tests.agent.model_server import create_call, create_completion

DONE = create_completion("Done")
SCREENSHOT_CALL = create_call("take_screenshot")


class AgentWithEveryCapability(AgentFeature):
    async def check_capabilities(self, settings):
        return dict.fromkeys(Capability) | await super().check_capabilities(settings)


@pytest.fixture
def backend(monkeypatch):
    """A 2x display to the left of the origin."""
    backend = Mock()
    display = Display("1", "Left", Bounds(-1920, 0, 1920, 1080), 3840, 2160, is_primary=True)
    backend.capture.list_displays.return_value = [display]
    backend.capture.capture.return_value = np.zeros((2160, 3840, 4), np.uint8)
    monkeypatch.setattr(job_runner, "create_screen_backend", lambda: backend)
    return backend


@pytest.fixture
async def computer(account, agent_settings, home, backend):
    return await account.serve_features(AgentWithEveryCapability())


async def test_screenshot_goes_in_a_user_message_after_the_tool_result(job, model):
    model.queue(SCREENSHOT_CALL, DONE)

    await job.wait_for_state("succeeded")

    tool_result, picture = model.requests[-1]["messages"][-2:]
    assert tool_result["content"] == "The screenshot is 1280x720 pixels."
    assert picture["role"] == "user"
    assert picture["content"][1]["image_url"]["url"].startswith("data:image/jpeg;base64,/9j/")


async def test_model_without_vision_goes_on_without_the_picture(job, model):
    model.queue(
        SCREENSHOT_CALL, web.Response(status=400, text="image input is not supported"), DONE
    )

    await job.wait_for_state("succeeded")

    assert model.get_last_message()["content"] == "You cannot see screenshots."


async def test_click_maps_screenshot_pixels_to_the_desktop(job, model, backend):
    model.queue(SCREENSHOT_CALL, create_call("click", x=640, y=360), DONE)

    await job.decide()
    await job.wait_for_state("succeeded")

    backend.input.move_pointer.assert_called_once_with(-960, 540)


@pytest.mark.parametrize("key", ["s", "+"])
async def test_keys_are_released_in_reverse_order(job, model, backend, key):
    model.queue(create_call("press_keys", keys=f"Control+{key}"), DONE)

    await job.decide()
    await job.wait_for_state("succeeded")

    assert backend.input.set_key.mock_calls == [
        call("Control", is_down=True),
        call(key, is_down=True),
        call(key, is_down=False),
        call("Control", is_down=False),
    ]


async def test_request_with_every_tool_fits_the_smallest_context(job, model, home):
    (home / "big.txt").write_text(f"{'x' * 99}\n" * 200)
    model.queue(*[create_call("read_file", path="big.txt")] * 3, DONE)

    await job.wait_for_state("succeeded")

    assert max(len(str(request)) for request in model.requests) < 4096 * 3


async def test_approval_of_typed_text_shows_its_final_enter(job, model):
    model.queue(create_call("type_text", text="reboot\n"))

    await job.wait_for_state("awaiting_input")

    assert (await job.fetch_steps())[-1].text == "reboot<Enter>\n"


async def test_newline_in_typed_text_presses_enter(job, model, backend):
    model.queue(create_call("type_text", text="ls\n"), DONE)

    await job.decide()
    await job.wait_for_state("succeeded")

    assert backend.input.mock_calls == [
        call.type_text("ls"),
        call.set_key("Enter", is_down=True),
        call.set_key("Enter", is_down=False),
    ]


@pytest.mark.parametrize("character", ["\x1b", "\x9b"])
async def test_control_character_in_typed_text_is_refused(job, model, character):
    model.queue(create_call("type_text", text=f"{character}2J"), DONE)

    await job.wait_for_state("succeeded")

    assert model.get_last_message()["content"].startswith("Invalid arguments. text:")
