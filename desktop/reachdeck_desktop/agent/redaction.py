"""Keeps the model endpoint's URL and key out of everything that goes to the hub."""

from reachdeck_desktop.agent.settings import AgentSettings

# A shorter key is a placeholder such as "ollama" or "EMPTY", and is also an ordinary word.
_MIN_SECRET_KEY_LENGTH = 8


def redact_endpoint(settings: AgentSettings, text: str) -> str:
    api_key = settings.api_key.get_secret_value() if settings.api_key else ""
    if len(api_key) >= _MIN_SECRET_KEY_LENGTH:
        text = text.replace(api_key, "[model key]")
    return text.replace(str(settings.url).rstrip("/"), "[model URL]") if settings.url else text
