"""Keeps the model endpoint's URL and key out of everything that goes to the hub."""

from yarl import URL

from reachdeck_desktop.agent.settings import AgentSettings

# A shorter key is a placeholder such as "ollama" or "EMPTY", and is also an ordinary word.
_MIN_SECRET_KEY_LENGTH = 8
_URL_MARKER = "[model URL]"
_KEY_MARKER = "[model key]"


def _find_secrets(settings: AgentSettings) -> dict[str, str]:
    """Maps each secret to the marker that replaces it."""
    keys = [settings.api_key.get_secret_value()] if settings.api_key else []
    urls = []
    if settings.url:
        url = URL(str(settings.url))
        urls = [str(settings.url).rstrip("/"), str(settings.base_url.with_query(None))]
        # Some servers take their key in the URL.
        keys += [url.password or "", *url.query.values()]
    secret_keys = [key for key in keys if len(key) >= _MIN_SECRET_KEY_LENGTH]
    return dict.fromkeys(urls, _URL_MARKER) | dict.fromkeys(secret_keys, _KEY_MARKER)


class Redactor:
    """Redact a text before shortening it, since a part of a secret is not recognized."""

    def __init__(self, settings: AgentSettings) -> None:
        self._markers = _find_secrets(settings)
        self._host = settings.url.host if settings.url else None

    def redact_text(self, text: str) -> str:
        for secret, marker in self._markers.items():
            text = text.replace(secret, marker)
        return text

    def redact_error_body(self, body: str) -> str:
        """Also hides the bare host name, which the error page of a proxy repeats."""
        body = self.redact_text(body)
        return body.replace(self._host, _URL_MARKER) if self._host else body

    def redact_chunk(self, text: str) -> tuple[str, str]:
        """Returns the text that is safe to send, and an end that may be the start of a secret.

        The caller puts that end before the next chunk.
        """
        text = self.redact_text(text)
        prefix_lengths = (
            length
            for secret in self._markers
            for length in range(1, len(secret))
            if text.endswith(secret[:length])
        )
        index = len(text) - max(prefix_lengths, default=0)
        return text[:index], text[index:]
