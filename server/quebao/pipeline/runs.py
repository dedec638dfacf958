"""Starts a run: reads the feeds, and stores their results and the run's items."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor

from sqlmodel import Session, col, delete, select

from quebao.clock import get_epoch_ms
from quebao.idioms.models import Idiom
from quebao.locks import wait_for_lock
from quebao.pipeline.errors import ConfigurationError, FeedError
from quebao.pipeline.feed_config import FeedConfig
from quebao.pipeline.feed_reader import read_feed
from quebao.pipeline.models import DAY_MS, FeedResult, Outcome, PipelineRun, RunItem
from quebao.pipeline.selection import (
    DEFAULT_MAX_AGE_HOURS,
    Article,
    count_stories_today,
    select_items,
)
from quebao.resources import Resources

FEED_THREAD_COUNT = 8
# Many items are skipped. Those left over when the target is reached cost no model call.
ITEMS_PER_MISSING_STORY = 3
RETENTION_MS = 90 * DAY_MS


def create_run(
    resources: Resources,
    *,
    feeds: Sequence[FeedConfig],
    max_age_hours: int = DEFAULT_MAX_AGE_HOURS,
    limit: int | None = None,
) -> tuple[PipelineRun, list[FeedResult]]:
    """Store a run over the enabled `feeds`, with at most `limit` pending items."""
    enabled_feeds = [feed for feed in feeds if feed.enabled]
    _check_prerequisites(resources, enabled_feeds)
    run = PipelineRun(started_at=get_epoch_ms())
    with ThreadPoolExecutor(FEED_THREAD_COUNT) as executor:
        readings = list(executor.map(_read_articles, enabled_feeds))

    with wait_for_lock(resources.engine, "selection"), resources.begin_session() as session:
        _delete_expired_records(session)
        feed_results = [session.merge(result) for result, _ in readings]
        session.add(run)
        session.flush()
        if limit is None:
            target = resources.settings.daily_story_target
            limit = ITEMS_PER_MISSING_STORY * max(0, target - count_stories_today(session).total())
        items = select_items(
            session,
            run_id=run.id,
            articles=[article for _, articles in readings for article in articles],
            max_age_hours=max_age_hours,
            limit=limit,
        )
        session.add_all(items)
        if not any(item.outcome == Outcome.PENDING for item in items):
            run.finished_at = get_epoch_ms()
    return run, feed_results


def record_failed_run(session: Session, *, error: str) -> None:
    now = get_epoch_ms()
    session.add(PipelineRun(started_at=now, finished_at=now, error=error))


def list_pending_item_ids(session: Session) -> Sequence[int]:
    """Return the pending items of all runs, in processing order."""
    statement = select(RunItem.id).where(RunItem.outcome == Outcome.PENDING)
    return session.exec(statement.order_by(col(RunItem.id))).all()


def _check_prerequisites(resources: Resources, enabled_feeds: Sequence[FeedConfig]) -> None:
    if not enabled_feeds:
        raise ConfigurationError(f"no selected feed is enabled in {resources.settings.feeds_path}")
    with resources.begin_session() as session:
        if session.exec(select(Idiom.id).limit(1)).first() is None:
            raise ConfigurationError("the dictionary is empty; run load-dictionary first")


def _read_articles(feed: FeedConfig) -> tuple[FeedResult, list[Article]]:
    try:
        items, message = read_feed(feed.address).items, None
    except FeedError as error:
        items, message = [], str(error)
    result = FeedResult(
        address=feed.address,
        name=feed.name,
        checked_at=get_epoch_ms(),
        item_count=len(items),
        error=message,
    )
    return result, [Article(feed, item) for item in items]


def _delete_expired_records(session: Session) -> None:
    cutoff = get_epoch_ms() - RETENTION_MS
    session.exec(delete(PipelineRun).where(col(PipelineRun.started_at) < cutoff))
    session.exec(delete(FeedResult).where(col(FeedResult.checked_at) < cutoff))
