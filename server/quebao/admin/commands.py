from typing import Annotated

import typer

from quebao.admin.services import moderators
from quebao.command_support import exit_with_error, open_resources
from quebao.errors import DomainError

commands = typer.Typer()

EmailArgument = Annotated[str, typer.Argument(help="The moderator's login and mail address.")]


@commands.command()
def create_moderator(email: EmailArgument) -> None:
    """Create an account for the console. Prompts for the password."""
    with open_resources() as resources, resources.begin_session() as session:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
        try:
            moderator = moderators.create_moderator(session, email=email, password=password)
        except DomainError as error:
            exit_with_error(str(error))
    typer.echo(f"Created moderator {moderator.email}")


@commands.command()
def delete_moderator(email: EmailArgument) -> None:
    """Delete an account and end its sessions. Its audit entries are kept."""
    with open_resources() as resources, resources.begin_session() as session:
        try:
            moderators.delete_moderator(session, email=email)
        except DomainError as error:
            exit_with_error(str(error))
    typer.echo(f"Deleted moderator {email}")
