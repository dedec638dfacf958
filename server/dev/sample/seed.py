"""Fills the dev database with idioms and stories on each start."""

from datetime import datetime
from pathlib import Path

from dev.sample.content import read_editions, read_main_entries
from dev.sample.idioms import seed_idioms
from dev.sample.stories import seed_stories
from quebao.clock import TAIPEI
from quebao.command_support import exit_with_error
from quebao.dictionary.errors import DictionaryFormatError
from quebao.dictionary.loader import begin_load_session, load_dictionary
from quebao.pipeline.tasks import START_RUN_TASK
from quebao.resources import Resources


def seed_content(resources: Resources, *, dictionary_path: Path | None = None) -> None:
    """Load the dictionaries, then publish the sample stories or start the real pipeline."""
    with resources.begin_session() as session:
        seed_idioms(session, main_entries=read_main_entries())
    if dictionary_path:
        _load_workbook(resources, dictionary_path.expanduser())
    if resources.settings.llm_base_url:
        resources.celery.send_task(START_RUN_TASK)
        return
    with resources.begin_session() as session:
        seed_stories(session, editions=read_editions(), now=datetime.now(TAIPEI))


def _load_workbook(resources: Resources, path: Path) -> None:
    try:
        with begin_load_session(resources) as session:
            load_dictionary(session, path=path)
    except DictionaryFormatError as error:
        exit_with_error(f"DICTIONARY_PATH: {error}")
