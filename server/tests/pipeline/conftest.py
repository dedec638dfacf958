from dataclasses import replace

import pytest
from sqlmodel import select

from quebao.pipeline.items import process_item
from quebao.pipeline.model_client import open_model_client
from quebao.pipeline.models import RunItem
from quebao.pipeline.runs import create_run
from tests.builders import build_idiom_pair
from tests.pipeline.builders import build_feed, write_feeds_file
from tests.pipeline.stub_content import build_entry, build_rss, create_stub_model
from tests.pipeline.stub_servers import start_server


@pytest.fixture
def model():
    return create_stub_model()


@pytest.fixture
def model_url(model):
    with start_server(model.respond) as url:
        yield url


@pytest.fixture
def open_client(resources, model_url):
    def open_with_settings(**overrides):
        values = {"llm_base_url": model_url, "llm_model": "stub", "llm_api_key": None}
        settings = resources.settings.model_copy(update=values | overrides)
        return open_model_client(replace(resources, settings=settings))

    return open_with_settings


@pytest.fixture
def model_client(open_client):
    with open_client() as client:
        yield client


@pytest.fixture
def idiom_pair(insert_rows):
    insert_rows(*build_idiom_pair())


@pytest.fixture
def list_rows(resources):
    def list_matching(table, **filters):
        with resources.begin_session() as session:
            statement = select(table).filter_by(**filters)
            return session.exec(statement.order_by(*table.__table__.primary_key)).all()

    return list_matching


@pytest.fixture
def feed_path(tmp_path):
    path = tmp_path / "feed.xml"
    path.write_bytes(build_rss([build_entry()]))
    return path


@pytest.fixture
def environment(tmp_path, feed_path, model_url):
    """The variables with which a command or a worker reads `feed_path` and calls `model`."""
    feeds_path = write_feeds_file(tmp_path / "feeds.toml", feed_path)
    return {"LLM_BASE_URL": model_url, "LLM_MODEL": "stub", "FEEDS_PATH": str(feeds_path)}


@pytest.fixture
def create_items(resources, idiom_pair, feed_path, list_rows):
    def create(*entries, **options):
        feed_path.write_bytes(build_rss(entries or [build_entry()]))
        run, _ = create_run(resources, feeds=[build_feed(feed_path)], **options)
        return list_rows(RunItem, run_id=run.id)

    return create


@pytest.fixture
def process_entry(create_items, model_client):
    """Start a run with one entry, and return its item after `attempt_count` attempts."""

    def process(*entries, attempt_count=1):
        [item] = create_items(*entries)
        for _ in range(attempt_count):
            item = process_item(model_client, item_id=item.id)
        return item

    return process
