import json
from pathlib import Path
from typing import Annotated

import typer

from quebao.command_support import exit_with_error, open_resources
from quebao.pipeline.errors import ConfigurationError, FeedError
from quebao.pipeline.feed_config import FeedConfig, load_feed_configs
from quebao.pipeline.feed_reader import Feed, read_feed
from quebao.pipeline.manual_runs import process_backlog, process_pending_items, start_manual_run
from quebao.pipeline.model_client import open_model_client
from quebao.pipeline.models import MAX_FEED_ADDRESS_LENGTH
from quebao.pipeline.selection import DEFAULT_MAX_AGE_HOURS
from quebao.pipeline.tasks import send_item_tasks
from quebao.stories.models import MAX_SOURCE_NAME_LENGTH, Category

commands = typer.Typer()


@commands.command()
def check_feed(path_or_url: str) -> None:
    """Print a feed's items as JSON lines, as the pipeline reads them."""
    items = _read_feed_or_exit(path_or_url).items
    if not items:
        exit_with_error(f"{path_or_url}: the feed has no items")
    for item_number, item in enumerate(items, start=1):
        record = {
            "title": item.title,
            "summary": item.summary,
            "url": item.url,
            "publishedAt": item.published_at and item.published_at.isoformat(),
        }
        typer.echo(json.dumps(record, ensure_ascii=False))
        if missing_fields := ", ".join(name for name, value in record.items() if not value):
            message = f"item {item_number} has no usable {missing_fields}; a run skips it"
            typer.echo(f"warning: {message}", err=True)


@commands.command()
def publish_stories(
    feed: Annotated[
        str | None,
        typer.Option(help="Read only this feed: a name in the feeds file, a URL or a path."),
    ] = None,
    max_age_hours: Annotated[
        int, typer.Option(min=1, help="Skip items older than this.")
    ] = DEFAULT_MAX_AGE_HOURS,
    limit: Annotated[int | None, typer.Option(min=1, help="Take at most this many items.")] = None,
    queue: Annotated[
        bool, typer.Option("--queue", help="Hand the items to the workers and exit.")
    ] = False,
) -> None:
    """Read the feeds and publish today's stories."""
    try:
        with open_resources() as resources, open_model_client(resources) as client:
            feeds = _select_feeds(resources.settings.feeds_path, feed)
            start_manual_run(resources, feeds=feeds, max_age_hours=max_age_hours, limit=limit)
            if queue:
                # Celery would retry an unreachable broker, then raise an error of its own type.
                resources.redis.ping()
                typer.echo(f"{send_item_tasks(resources)} queued")
            else:
                process_pending_items(client)
    except ConfigurationError as error:
        exit_with_error(str(error))


@commands.command()
def enrich_idioms(
    max_calls: Annotated[
        int | None,
        typer.Option(min=1, help="Make this many model calls instead of the rest of today's cap."),
    ] = None,
) -> None:
    """Give idioms their polarity, translations and examples, main entries first."""
    try:
        with open_resources() as resources, open_model_client(resources) as client:
            process_backlog(client, max_call_count=max_calls)
    except ConfigurationError as error:
        exit_with_error(str(error))


def _select_feeds(feeds_path: Path, name_or_address: str | None) -> list[FeedConfig]:
    feeds = load_feed_configs(feeds_path)
    if name_or_address is None:
        return feeds
    if listed_feeds := [feed for feed in feeds if name_or_address in (feed.name, feed.address)]:
        return listed_feeds
    name = _read_feed_or_exit(name_or_address).title[:MAX_SOURCE_NAME_LENGTH]
    if not name:
        exit_with_error(f"{name_or_address}: the feed has no title; name it in {feeds_path}")
    if len(name_or_address) > MAX_FEED_ADDRESS_LENGTH:
        exit_with_error(f"--feed has more than {MAX_FEED_ADDRESS_LENGTH} characters")
    # A feed's category only orders it among other feeds; triage gives each story its own.
    return [
        FeedConfig(name=name, address=name_or_address, category=Category.SOCIETY, license="Unknown")
    ]


def _read_feed_or_exit(address: str) -> Feed:
    try:
        return read_feed(address)
    except FeedError as error:
        exit_with_error(f"{address}: {error}")
