"""Saving and checking the model endpoint."""

from pydantic import ValidationError

from reachdeck_desktop.agent.model.chat_completions import ChatCompletionsClient
from reachdeck_desktop.agent.model.client import ModelError
from reachdeck_desktop.agent.settings import AgentSettings
from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.settings import load_settings, write_section


async def check_endpoint(settings: AgentSettings) -> str | None:
    """Returns None if the endpoint serves the configured model, or else what to do."""
    try:
        model_names = await ChatCompletionsClient(settings).list_model_names()
    except ModelError as error:
        return f"{error} Check that the server runs, and check [agent] in the settings file."
    # Ollama lists an untagged model as NAME:latest.
    if settings.model in model_names or f"{settings.model}:latest" in model_names:
        return None
    listed_names = ", ".join(model_names) or "none"
    return f"The endpoint has no model named {settings.model}. Its models: {listed_names}."


def save_endpoint(url: str, model: str, api_key: str | None) -> AgentSettings:
    """Keeps the table's limits. An earlier key is dropped, so it never goes to another server."""
    values = {
        **(load_settings().model_extra or {}).get("agent", {}),
        "url": url.strip(),
        "model": model,
        "api_key": api_key.strip() if api_key else None,
    }
    try:
        settings = AgentSettings.model_validate(values)
    except ValidationError as error:
        problem = error.errors()[0]
        raise ClientError(f"{problem['loc'][0]}: {problem['msg']}") from error
    write_section("agent", values)
    return settings
