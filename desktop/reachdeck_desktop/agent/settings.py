"""The `[agent]` table of the settings file."""

from pydantic import BaseModel, ConfigDict, Field, HttpUrl, SecretStr
from yarl import URL


class AgentSettings(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True, str_strip_whitespace=True)

    # Base URL of a chat-completions API, such as http://localhost:11434/v1.
    url: HttpUrl | None = None
    model: str | None = Field(default=None, min_length=1, max_length=200)
    api_key: SecretStr | None = None
    # Ollama's smallest default. It truncates a longer request without an error.
    context_tokens: int = Field(default=4096, ge=4096)
    # Model requests per job.
    max_steps: int = Field(default=100, ge=1)
    command_timeout_seconds: float = Field(default=900, gt=0)

    @property
    def has_endpoint(self) -> bool:
        return self.url is not None and self.model is not None

    @property
    def base_url(self) -> URL:
        """`url` may be a server's address, its API base or the full completions URL."""
        url = URL(str(self.url))
        path = url.path.rstrip("/").removesuffix("/chat/completions")
        return url.with_path(path or "/v1", keep_query=True)
