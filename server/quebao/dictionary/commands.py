from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress

from quebao.command_support import exit_with_error, open_resources
from quebao.dictionary.errors import DictionaryFormatError
from quebao.dictionary.loader import LoadSummary, begin_load_session, load_dictionary
from quebao.idioms.service import build_dict_ref

commands = typer.Typer()


@commands.command("load-dictionary")
def load_dictionary_file(
    path: Annotated[Path, typer.Argument(help="The ministry's zip, xlsx or xls file.")],
) -> None:
    """Load 成語典 or 國語辭典簡編本 into the idiom table, in one transaction."""
    console = Console(stderr=True)
    try:
        with (
            open_resources() as resources,
            Progress(console=console, transient=True, disable=not console.is_terminal) as progress,
            begin_load_session(resources) as session,
        ):
            task_id = progress.add_task("Reading the workbook", total=None)

            def report_progress(completed: int, total: int) -> None:
                progress.update(task_id, description="Storing", completed=completed, total=total)

            summary = load_dictionary(session, path=path, report_progress=report_progress)
    except (DictionaryFormatError, TimeoutError) as error:
        exit_with_error(str(error))
    _print_summary(summary)
    if not summary.version:
        typer.echo(
            f"warning: file name {path.name} has no version, which the required credit names; "
            "load the file again under the ministry's name, such as dict_idioms_2020_20260929.zip",
            err=True,
        )


def _print_summary(summary: LoadSummary) -> None:
    typer.echo(build_dict_ref(summary.dictionary, summary.version))
    typer.echo(f"added: {summary.added_count}")
    typer.echo(f"changed: {summary.changed_count}")
    typer.echo(f"unchanged: {summary.unchanged_count}")
    typer.echo(f"skipped: {summary.skipped_counts.total()}")
    for reason, count in summary.skipped_counts.most_common():
        typer.echo(f"  {reason}: {count}")
