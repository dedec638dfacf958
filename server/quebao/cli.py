"""The command line. Each feature defines its own commands."""

import typer

from quebao.admin.commands import commands as admin_commands
from quebao.dictionary.commands import commands as dictionary_commands
from quebao.pipeline.commands import commands as pipeline_commands

app = typer.Typer(
    help="Operate the Quebao server.", no_args_is_help=True, pretty_exceptions_enable=False
)
app.add_typer(dictionary_commands)
app.add_typer(pipeline_commands)
app.add_typer(admin_commands)
