from datetime import datetime

from dev.sample.content import read_editions, read_main_entries
from dev.sample.idioms import seed_idioms
from dev.sample.stories import seed_stories
from quebao.clock import TAIPEI
from quebao.resources import Resources


def seed_content(resources: Resources) -> None:
    with resources.begin_session() as session:
        seed_idioms(session, main_entries=read_main_entries())
    if resources.settings.llm_base_url:
        resources.celery.send_task("pipeline.start_run")
        return
    with resources.begin_session() as session:
        seed_stories(session, editions=read_editions(), now=datetime.now(TAIPEI))
