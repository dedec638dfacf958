"""Databases and settings for development, tests and benchmarks."""

import os
import re
from pathlib import Path

from alembic import command
from alembic.config import Config
from pydantic import SecretStr
from pydantic_settings import BaseSettings
from redis import Redis, RedisError
from sqlalchemy import make_url, text
from sqlalchemy.exc import OperationalError

from quebao.database import CHARSET, COLLATION, create_database_engine
from quebao.settings import ENVIRONMENT_CONFIG, SERVER_DIRECTORY, Settings

DEV_DATABASE_NAME = "quebao_dev"
DATABASE_NAME_PATTERN = re.compile(r"quebao_dev|quebao_test\w*")
DEV_SESSION_SECRET = "change-me-before-production-0123456789abcdef"


class DevEnvironmentError(Exception):
    """A server is unreachable, or a database name is not one for development."""


class DeveloperSettings(BaseSettings):
    model_config = ENVIRONMENT_CONFIG

    database_url: str = "mysql+pymysql://root@127.0.0.1:3306"
    redis_url: str = "redis://127.0.0.1:6379/0"
    dictionary_path: Path | None = None


def build_dev_settings(database_name: str) -> Settings:
    """Return settings confined to `database_name`, whichever database DATABASE_URL names."""
    if not DATABASE_NAME_PATTERN.fullmatch(database_name):
        raise DevEnvironmentError(
            f"database_name {database_name!r} must be quebao_dev or start with quebao_test"
        )
    developer_settings = DeveloperSettings()
    database_url = make_url(developer_settings.database_url).set(database=database_name)
    # `model_construct` reads no environment, so tests never reach the developer's model or mail.
    create_settings = Settings if database_name == DEV_DATABASE_NAME else Settings.model_construct
    return create_settings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_url=developer_settings.redis_url,
        redis_key_prefix=f"{database_name}:",
        session_secret=SecretStr(DEV_SESSION_SECRET),
    )


def build_process_environment(settings: Settings) -> dict[str, str]:
    """Return an environment with the storage of `settings` and none of the developer's settings."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    return inherited | {"SETTINGS_FILE": os.devnull} | build_storage_variables(settings)


def build_storage_variables(settings: Settings) -> dict[str, str]:
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
    }


def build_alembic_config(settings: Settings) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml",
        attributes={"database_url": settings.database_url},
    )


def create_database(settings: Settings) -> None:
    options = f"CHARACTER SET {CHARSET} COLLATE {COLLATION}"
    _execute_on_server(settings, f"CREATE DATABASE IF NOT EXISTS `{{name}}` {options}")


def prepare_storage(settings: Settings) -> None:
    """Create and migrate the database of `settings`, and check that Redis answers."""
    create_database(settings)
    _connect_redis(settings).close()
    command.upgrade(build_alembic_config(settings), "head")


def delete_storage(settings: Settings) -> None:
    _execute_on_server(settings, "DROP DATABASE IF EXISTS `{name}`")
    delete_redis_keys(settings)


def delete_redis_keys(settings: Settings) -> None:
    with _connect_redis(settings) as redis:
        if keys := list(redis.scan_iter(f"{settings.redis_key_prefix}*", count=1000)):
            redis.delete(*keys)


def _execute_on_server(settings: Settings, statement_template: str) -> None:
    url = make_url(settings.database_url)
    engine = create_database_engine(url.set(database="").render_as_string(hide_password=False))
    try:
        with engine.begin() as connection:
            connection.execute(text(statement_template.format(name=url.database)))
    except OperationalError as error:
        raise DevEnvironmentError(
            f"MySQL at {url.host}:{url.port or 3306} is not usable as {url.username}: "
            f"{error.orig}. Start MySQL, or set DATABASE_URL in server/.env to a user that may "
            "create quebao_* databases (the README has the CREATE USER line)."
        ) from None
    finally:
        engine.dispose()


def _connect_redis(settings: Settings) -> Redis:
    redis = Redis.from_url(settings.redis_url)
    try:
        redis.ping()
    except RedisError as error:
        raise DevEnvironmentError(
            f"Redis at {make_url(settings.redis_url)} is not usable: {error} "
            "Start Redis, or set REDIS_URL in server/.env."
        ) from None
    return redis
