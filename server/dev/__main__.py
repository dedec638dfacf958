"""The dev entry point: `python -m dev --help`."""

import json
import os
import sys
from typing import Annotated

import typer
import uvicorn

from dev.app import create_dev_app
from dev.environment import (
    DEV_DATABASE_NAME,
    DeveloperSettings,
    DevEnvironmentError,
    build_dev_settings,
    build_storage_variables,
    delete_storage,
    prepare_storage,
)
from dev.moderation import MODERATOR_EMAIL, MODERATOR_PASSWORD, seed_moderation
from dev.rivals import seed_rivals
from dev.sample.seed import seed_content
from quebao.command_support import exit_with_error
from quebao.resources import create_resources
from quebao.settings import SERVER_DIRECTORY

API_PORT = 8000

DatabaseOption = Annotated[str, typer.Option(help="quebao_dev, or quebao_test*.")]

commands = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)


@commands.command()
def seed_database(
    database: DatabaseOption = DEV_DATABASE_NAME,
    reset: Annotated[bool, typer.Option(help="Delete the database first.")] = False,
) -> None:
    """Create, migrate and seed the database."""
    try:
        settings = build_dev_settings(database)
        if reset:
            delete_storage(settings)
        prepare_storage(settings)
    except DevEnvironmentError as error:
        exit_with_error(str(error))
    resources = create_resources(settings)
    dictionary_path = DeveloperSettings().dictionary_path if database == DEV_DATABASE_NAME else None
    seed_content(resources, dictionary_path=dictionary_path)
    seed_rivals(resources)
    seed_moderation(resources)
    resources.close()


@commands.command()
def print_addresses() -> None:
    """Print the addresses and test logins of `npm run dev`."""
    typer.echo(
        "\n  App preview   http://localhost:8081  (either sign-in button opens a test account)"
        f"\n  API           http://localhost:{API_PORT}"
        f"\n  Console       http://localhost:{API_PORT}/admin"
        f"  ({MODERATOR_EMAIL} / {MODERATOR_PASSWORD})\n"
    )


@commands.command()
def run_api(
    database: DatabaseOption = DEV_DATABASE_NAME, host: str = "127.0.0.1", port: int = API_PORT
) -> None:
    """Serve the API with the stand-in token verifier."""
    app = create_dev_app(build_dev_settings(database))
    uvicorn.run(app, host=host, port=port, log_level="warning", timeout_graceful_shutdown=2)


@commands.command()
def run_worker() -> None:
    """Replace this process with a Celery worker that also runs the schedule."""
    arguments = ["-A", "quebao.worker", "--quiet", "worker", "--beat", "--concurrency=2"]
    environment = os.environ | build_storage_variables(build_dev_settings(DEV_DATABASE_NAME))
    os.execve(sys.executable, [sys.executable, "-m", "celery", *arguments], environment)


@commands.command()
def write_openapi() -> None:
    """Write server/openapi.json."""
    document = create_dev_app(build_dev_settings(DEV_DATABASE_NAME)).openapi()
    content = json.dumps(document, indent=2, ensure_ascii=False) + "\n"
    (SERVER_DIRECTORY / "openapi.json").write_text(content, encoding="utf-8")


commands(prog_name="python -m dev")
