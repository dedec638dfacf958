import logging
import time
from itertools import islice
from typing import Any

from celery import shared_task
from celery.schedules import crontab

from quebao.pipeline.backlog import BacklogLockedError, count_remaining_calls, enrich_backlog
from quebao.pipeline.errors import ConfigurationError, ModelError
from quebao.pipeline.feed_config import load_feed_configs
from quebao.pipeline.items import process_item
from quebao.pipeline.model_client import get_model_endpoint, open_model_client
from quebao.pipeline.runs import create_run, list_pending_item_ids, record_failed_run
from quebao.resources import Resources, get_worker_resources

logger = logging.getLogger(__name__)

START_RUN_TASK = "pipeline.start_run"
QUEUE_PENDING_ITEMS_TASK = "pipeline.queue_pending_items"
PUBLISH_ITEM_TASK = "pipeline.publish_item"
ENRICH_IDIOMS_TASK = "pipeline.enrich_idioms"

RETRY_INTERVAL_SECONDS = 5 * 60
# Enrichment gives its worker back after this long, and continues at its next start.
ENRICHMENT_DURATION_SECONDS = 10 * 60
# LLM_TIMEOUT_SECONDS applies to each read, so it does not end a reply that arrives bytewise.
TASK_TIME_LIMIT_SECONDS = 30 * 60

# Hours are Taipei time.
BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    START_RUN_TASK: {"task": START_RUN_TASK, "schedule": crontab(minute=0, hour="5,7,11,15,19")},
    QUEUE_PENDING_ITEMS_TASK: {
        "task": QUEUE_PENDING_ITEMS_TASK,
        "schedule": RETRY_INTERVAL_SECONDS,
        "options": {"expires": RETRY_INTERVAL_SECONDS},
    },
    ENRICH_IDIOMS_TASK: {"task": ENRICH_IDIOMS_TASK, "schedule": crontab(minute="15,45")},
}


@shared_task(name=START_RUN_TASK, time_limit=TASK_TIME_LIMIT_SECONDS)
def start_run() -> None:
    resources = get_worker_resources()
    try:
        get_model_endpoint(resources.settings)
        create_run(resources, feeds=load_feed_configs(resources.settings.feeds_path))
    except ConfigurationError as error:
        with resources.begin_session() as session:
            record_failed_run(session, error=str(error))
    else:
        queue_pending_items()


@shared_task(name=QUEUE_PENDING_ITEMS_TASK)
def queue_pending_items() -> None:
    """Queue new items, and retry those left by a model error, a killed worker or a lost queue."""
    resources = get_worker_resources()
    if resources.settings.llm_base_url:
        send_item_tasks(resources)


@shared_task(name=PUBLISH_ITEM_TASK, time_limit=TASK_TIME_LIMIT_SECONDS)
def publish_item(item_id: int) -> None:
    with open_model_client(get_worker_resources()) as client:
        process_item(client, item_id=item_id)


@shared_task(name=ENRICH_IDIOMS_TASK, time_limit=TASK_TIME_LIMIT_SECONDS)
def enrich_idioms() -> None:
    resources = get_worker_resources()
    if not resources.settings.llm_base_url:
        return
    deadline = time.monotonic() + ENRICHMENT_DURATION_SECONDS
    try:
        with open_model_client(resources) as client:
            for _ in islice(enrich_backlog(client), count_remaining_calls(resources)):
                if time.monotonic() > deadline:
                    break
    except (BacklogLockedError, ConfigurationError, ModelError) as error:
        logger.warning("Enrichment stopped: %s", error)


def send_item_tasks(resources: Resources) -> int:
    """Send one task for each pending item, and return their number. A repeat does no harm."""
    with resources.begin_session() as session:
        item_ids = list_pending_item_ids(session)
    for item_id in item_ids:
        resources.celery.send_task(PUBLISH_ITEM_TASK, args=(item_id,))
    return len(item_ids)
