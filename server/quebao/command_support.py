"""Error reporting and connection handling shared by all commands."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import typer
from redis import RedisError
from sqlalchemy.exc import OperationalError, ProgrammingError

from quebao.resources import Resources, create_resources
from quebao.settings import SettingsError, load_settings


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"error: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def open_resources() -> Iterator[Resources]:
    """Yield the environment's resources; a bad setting or an outage exits with one line."""
    try:
        resources = create_resources(load_settings())
    except SettingsError as error:
        exit_with_error(str(error))
    try:
        yield resources
    except OperationalError as error:
        exit_with_error(f"DATABASE_URL {resources.engine.url}: {error.orig}")
    except ProgrammingError as error:
        exit_with_error(f"{error.orig}; check that `alembic upgrade head` has run")
    except RedisError as error:
        exit_with_error(f"REDIS_URL: {error}")
    finally:
        resources.close()
