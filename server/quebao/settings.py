"""Settings from the environment or `server/.env`. `docs/deployment.md` describes each one."""

import os
from contextlib import suppress
from pathlib import Path

from pydantic import Field, PositiveFloat, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
PLACEHOLDER_SECRET_PREFIX = "change-me"
ENVIRONMENT_CONFIG = SettingsConfigDict(
    env_file=os.environ.get("SETTINGS_FILE", SERVER_DIRECTORY / ".env"),
    env_ignore_empty=True,
    extra="ignore",
)


class SettingsError(Exception):
    """A required setting is missing or invalid."""


class Settings(BaseSettings):
    model_config = ENVIRONMENT_CONFIG

    database_url: str
    redis_url: str = Field(pattern="^rediss?://")
    redis_key_prefix: str = "quebao:"
    session_secret: SecretStr = Field(min_length=32)

    llm_base_url: str | None = None
    llm_model: str | None = None
    llm_api_key: SecretStr | None = None
    llm_timeout_seconds: PositiveFloat = 120
    feeds_path: Path = SERVER_DIRECTORY / "feeds.toml"
    daily_story_target: PositiveInt = 20
    daily_enrichment_call_limit: PositiveInt = 200

    google_client_ids: list[str] = []
    apple_client_ids: list[str] = []
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    public_url: str | None = None
    mail_server: str | None = None
    mail_port: PositiveInt = 587
    mail_starttls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_from: str | None = None

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: str) -> str:
        with suppress(ArgumentError, ValueError):
            if make_url(url).database:
                return url
        raise ValueError("expected mysql+pymysql://USER:PASSWORD@HOST:PORT/DATABASE")


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        # Pydantic's own message repeats the input values, which include secrets.
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SettingsError("; ".join(problems)) from None


def reject_placeholder_secret(settings: Settings) -> None:
    if settings.session_secret.get_secret_value().startswith(PLACEHOLDER_SECRET_PREFIX):
        raise SettingsError("SESSION_SECRET is the placeholder; use `openssl rand -hex 32`")
