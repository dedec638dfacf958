"""The work of `publish-stories` and `enrich-idioms`, with its progress output."""

from collections import Counter
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from itertools import islice

import typer
from sqlmodel import select

from quebao.command_support import exit_with_error
from quebao.pipeline.backlog import (
    BacklogLockedError,
    count_pending_idioms,
    count_remaining_calls,
    enrich_backlog,
)
from quebao.pipeline.errors import ModelError
from quebao.pipeline.feed_config import FeedConfig
from quebao.pipeline.items import MAX_ATTEMPT_COUNT, process_item
from quebao.pipeline.model_client import ModelClient
from quebao.pipeline.models import Outcome, RunItem, Step
from quebao.pipeline.runs import create_run, list_pending_item_ids
from quebao.resources import Resources

ITEM_THREAD_COUNT = 4


def start_manual_run(
    resources: Resources, *, feeds: Sequence[FeedConfig], max_age_hours: int, limit: int | None
) -> None:
    run, feed_results = create_run(resources, feeds=feeds, max_age_hours=max_age_hours, limit=limit)
    for result in feed_results:
        typer.echo(
            f"{result.name} ({result.address}): {result.error or f'{result.item_count} items'}"
        )
    if all(result.error for result in feed_results):
        exit_with_error("no feed could be read")
    with resources.begin_session() as session:
        statement = select(RunItem.reason_code).filter_by(run_id=run.id, outcome=Outcome.SKIPPED)
        for reason_code, count in Counter(session.exec(statement)).items():
            typer.echo(f"{count} left out: {reason_code}")


def process_pending_items(client: ModelClient) -> None:
    with client.resources.begin_session() as session:
        item_ids = list_pending_item_ids(session)
    counts: Counter[Outcome] = Counter()
    with ThreadPoolExecutor(ITEM_THREAD_COUNT) as executor:
        for item in executor.map(partial(_process_with_retries, client), item_ids):
            counts[item.outcome] += 1
            reason = f" ({item.reason_code}: {item.reason})" if item.reason_code else ""
            typer.echo(f"[{counts.total()}/{len(item_ids)}] {item.outcome}: {item.title}{reason}")
    outcomes = (Outcome.PUBLISHED, Outcome.SKIPPED, Outcome.FAILED)
    typer.echo(", ".join(f"{counts[outcome]} {outcome}" for outcome in outcomes))
    if counts[Outcome.PENDING]:
        typer.echo(f"{counts[Outcome.PENDING]} in progress in another process")
    if counts[Outcome.FAILED]:
        exit_with_error("some items failed; the next run takes them again")


def _process_with_retries(client: ModelClient, item_id: int) -> RunItem:
    for _ in range(MAX_ATTEMPT_COUNT):
        item = process_item(client, item_id=item_id)
        if item.outcome != Outcome.PENDING:
            break
    return item


def process_backlog(client: ModelClient, *, max_call_count: int | None) -> None:
    call_limit = max_call_count or count_remaining_calls(client.resources)
    if call_limit == 0:
        exit_with_error("today's DAILY_ENRICHMENT_CALL_LIMIT is used up; pass --max-calls to go on")
    stored_counts: Counter[Step] = Counter()
    failed_count = 0
    try:
        for call_count, result in enumerate(islice(enrich_backlog(client), call_limit), start=1):
            stored_counts[result.step] += result.stored_count
            failed_count += result.failed_count
            typer.echo(f"[{call_count}/{call_limit}] {result.step}: {result.stored_count} entries")
    except (BacklogLockedError, ModelError) as error:
        exit_with_error(str(error))
    with client.resources.begin_session() as session:
        pending_count = count_pending_idioms(session)
    typer.echo(
        f"{stored_counts[Step.LABELING]} labeled, {stored_counts[Step.TRANSLATION]} translated, "
        f"{failed_count} failed, {pending_count} pending"
    )
