"""Configuration, read from the environment."""

from typing import Annotated, Literal

from pydantic import BeforeValidator, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("changeme", "change-me", "change_me", "changethis", "placeholder")


def split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_list)]


class DatabaseSettings(BaseSettings):
    """The part of the configuration that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, value: SecretStr) -> SecretStr:
        try:
            scheme = make_url(value.get_secret_value()).get_backend_name()
        except ArgumentError:
            scheme = None
        if scheme not in ("postgres", "postgresql"):
            raise ValueError("must be a postgres:// or postgresql:// address")
        return value

    def get_engine_url(self) -> URL:
        return make_url(self.database_url.get_secret_value()).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    secret_key: SecretStr
    redis_url: SecretStr | None = None

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "Reachdeck <reachdeck@localhost>"

    signup_enabled: bool = True
    allowed_hosts: CommaSeparatedList = []
    allowed_origins: CommaSeparatedList = []
    trusted_proxies: CommaSeparatedList = []
    metrics_token: SecretStr | None = None
    log_level: Literal["debug", "info", "warning", "error"] = "info"

    @field_validator("secret_key")
    @classmethod
    def check_secret_key(cls, value: SecretStr) -> SecretStr:
        secret = value.get_secret_value()
        if (
            len(secret) < MIN_SECRET_LENGTH
            or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(word in secret.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return value
