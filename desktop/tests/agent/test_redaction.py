import pytest

from reachdeck_desktop.agent.redaction import Redactor
from reachdeck_desktop.agent.settings import AgentSettings


@pytest.mark.parametrize(
    ("url", "text", "expected"),
    [
        ("http://gpu.test:8080", "at http://gpu.test:8080/", "at [model URL]/"),
        (
            "http://gpu.test/v1/chat/completions",
            "http://gpu.test/v1/models",
            "[model URL]/models",
        ),
        ("http://gpu.test/v1?key=query-secret", "Bad query-secret", "Bad [model key]"),
        ("http://me:url-password@gpu.test/v1", "Bad url-password", "Bad [model key]"),
    ],
)
def test_each_form_of_the_endpoint_is_redacted(url, text, expected):
    assert Redactor(AgentSettings(url=url)).redact_text(text) == expected


def test_error_body_loses_the_bare_host_name():
    redactor = Redactor(AgentSettings(url="https://gpu.test/v1"))

    assert redactor.redact_error_body("No route to gpu.test") == "No route to [model URL]"


def test_placeholder_key_stays_an_ordinary_word():
    assert Redactor(AgentSettings(api_key="ollama")).redact_text("ollama list") == "ollama list"
