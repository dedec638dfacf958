import os
import signal
import threading
from dataclasses import replace

import pytest

from dev.environment import delete_redis_keys
from quebao.pipeline import tasks
from quebao.pipeline.items import MAX_ATTEMPT_COUNT, process_item
from quebao.pipeline.models import Outcome, PipelineRun, RunItem
from quebao.stories.models import NewsStory
from tests.pipeline.builders import build_unenriched_idiom, write_feeds_file
from tests.pipeline.stub_content import build_review_reply
from tests.pipeline.stub_servers import HttpResponse, start_server
from tests.processes import start_worker, wait_until


@pytest.fixture
def configure_tasks(resources, monkeypatch):
    def configure(**overrides):
        settings = resources.settings.model_copy(update=overrides)
        task_resources = replace(resources, settings=settings)
        monkeypatch.setattr(tasks, "get_worker_resources", lambda: task_resources)

    return configure


def test_a_story_survives_a_killed_worker_and_a_lost_queue(
    resources, environment, idiom_pair, model, list_rows
):
    review_started, worker_killed = threading.Event(), threading.Event()

    def review_after_kill(payload):
        review_started.set()
        worker_killed.wait(90)
        return build_review_reply(payload)

    model.reply_builders["review"] = review_after_kill
    with start_worker(resources.settings, environment=environment) as worker:
        resources.celery.send_task("pipeline.start_run")
        wait_until(review_started.is_set)
        os.killpg(worker.pid, signal.SIGKILL)
    worker_killed.set()
    delete_redis_keys(resources.settings)

    with start_worker(resources.settings, environment=environment):
        resources.celery.send_task(tasks.QUEUE_PENDING_ITEMS_TASK)
        wait_until(lambda: list_rows(RunItem, outcome=Outcome.PUBLISHED))

    assert len(list_rows(NewsStory)) == 1
    assert model.steps == ["triage", "writing", "review", "review", "translation"]


def test_an_item_fails_when_its_last_attempt_was_killed(create_items, insert_rows, model_client):
    [item] = create_items()
    item.attempt_count = MAX_ATTEMPT_COUNT
    insert_rows(item)

    item = process_item(model_client, item_id=item.id)

    assert (item.outcome, item.reason_code) == (Outcome.FAILED, "interrupted")


def test_without_a_model_the_schedule_contacts_no_host(
    resources, configure_tasks, create_items, tmp_path
):
    create_items()
    requests = []
    with start_server(lambda request: requests.append(request) or HttpResponse()) as url:
        configure_tasks(llm_base_url=None, feeds_path=write_feeds_file(tmp_path / "f.toml", url))
        for entry in tasks.BEAT_SCHEDULE.values():
            resources.celery.tasks[entry["task"]]()

    assert requests == []
    assert resources.redis.llen(resources.build_redis_key("celery")) == 0


def test_without_a_model_a_run_stores_the_missing_setting(configure_tasks, list_rows):
    configure_tasks(llm_base_url=None)

    tasks.start_run()

    assert list_rows(PipelineRun)[0].error.startswith("LLM_BASE_URL is not set")


def test_scheduled_enrichment_stops_at_the_daily_cap(
    configure_tasks, insert_rows, model, model_url
):
    insert_rows(build_unenriched_idiom())
    configure_tasks(llm_base_url=model_url, llm_model="stub", daily_enrichment_call_limit=1)

    tasks.enrich_idioms()
    tasks.enrich_idioms()

    assert model.steps == ["labeling"]
