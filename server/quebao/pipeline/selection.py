"""Decides, with no model call, which feed items a run takes and in which order."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlmodel import Session, col, select

from quebao.clock import get_epoch_ms, get_taipei_date
from quebao.pipeline.errors import SkipError
from quebao.pipeline.feed_config import FeedConfig
from quebao.pipeline.feed_reader import FeedItem
from quebao.pipeline.models import DAY_MS, MAX_TITLE_LENGTH, Outcome, ReasonCode, RunItem
from quebao.pipeline.similarity import find_similar_title
from quebao.stories.ids import build_story_id
from quebao.stories.models import MAX_SOURCE_NAME_LENGTH, Category, NewsStory, StoryStatus

DEFAULT_MAX_AGE_HOURS = 48
MIN_SOURCE_TEXT_LENGTH = 30
MAX_SOURCE_TEXT_LENGTH = 3000
# How long a published event keeps out other reports of it.
EVENT_WINDOW = timedelta(days=3)


@dataclass(frozen=True)
class Article:
    feed: FeedConfig
    item: FeedItem

    @property
    def story_id(self) -> str:
        return build_story_id(self.item.url or f"{self.feed.address} {self.item.title}")


def select_items(
    session: Session, *, run_id: int, articles: Sequence[Article], max_age_hours: int, limit: int
) -> list[RunItem]:
    """Return a run's new items in processing order, at most `limit` of them pending.

    A link that is settled, or that would be skipped for the same reason again, gets no new item.
    """
    story_ids = [article.story_id for article in articles]
    history = select(RunItem).where(col(RunItem.story_id).in_(story_ids)).order_by(col(RunItem.id))
    last_items = {item.story_id: item for item in session.exec(history)}
    settled_ids = {story_id for story_id, item in last_items.items() if _is_settled(item)}
    settled_ids.update(session.exec(select(NewsStory.id).where(col(NewsStory.id).in_(story_ids))))
    titles = _list_recent_titles(session)

    unsettled = {
        article.story_id: article
        # Of the articles with one link, the one with the longest text is kept.
        for article in sorted(articles, key=lambda article: len(article.item.summary))
        if article.story_id not in settled_ids
    }
    items = []
    pending_count = 0
    for article in _interleave_categories(unsettled.values(), count_stories_today(session)):
        item, last_item = _build_item(run_id, article), last_items.get(article.story_id)
        try:
            _reject_unusable_item(article.item, max_age_hours)
            reject_repeated_event(item.title, titles)
            if pending_count >= limit:
                raise SkipError(ReasonCode.TARGET_REACHED, f"the run needed only {limit} items")
        except SkipError as error:
            if last_item and last_item.reason_code == error.reason_code:
                continue
            item.outcome = Outcome.SKIPPED
            item.reason_code, item.reason = error.reason_code, str(error)
        else:
            pending_count += 1
            titles.append(item.title)
            item.source_text = article.item.summary[:MAX_SOURCE_TEXT_LENGTH]
            if last_item and last_item.source_text == item.source_text:
                item.replies = last_item.replies
        items.append(item)
    return items


def count_stories_today(session: Session) -> Counter[Category]:
    statement = select(NewsStory.category).where(
        NewsStory.date == get_taipei_date(), NewsStory.status != StoryStatus.HIDDEN
    )
    return Counter(map(Category, session.exec(statement)))


def reject_repeated_event(title: str, other_titles: Iterable[str]) -> None:
    if other_title := find_similar_title(title, other_titles):
        raise SkipError(ReasonCode.REPEATED_EVENT, f"the same event as: {other_title}")


def _is_settled(item: RunItem) -> bool:
    """Return whether a link is in progress, published, or skipped after a model read it."""
    if item.outcome == Outcome.SKIPPED:
        return item.attempt_count > 0
    return item.outcome != Outcome.FAILED


def _list_recent_titles(session: Session) -> list[str]:
    statement = select(RunItem.title).where(
        col(RunItem.outcome).in_([Outcome.PENDING, Outcome.PUBLISHED]),
        RunItem.updated_at > get_epoch_ms() - EVENT_WINDOW.days * DAY_MS,
    )
    return list(session.exec(statement))


def _interleave_categories(
    articles: Iterable[Article], story_counts: Counter[Category]
) -> list[Article]:
    """Order `articles` so that the category with the fewest stories is next, newest first."""
    counts = story_counts.copy()
    ranked = []
    for article in sorted(articles, key=_get_timestamp, reverse=True):
        ranked.append((counts[article.feed.category], article))
        counts[article.feed.category] += 1
    return [article for _, article in sorted(ranked, key=lambda pair: pair[0])]


def _get_timestamp(article: Article) -> float:
    return article.item.published_at.timestamp() if article.item.published_at else 0


def _reject_unusable_item(item: FeedItem, max_age_hours: int) -> None:
    if item.url is None:
        raise SkipError(ReasonCode.INVALID_LINK, "the item has no usable http(s) link")
    if item.published_at is None:
        raise SkipError(ReasonCode.STALE, "the item has no readable date")
    if (datetime.now(UTC) - item.published_at) / timedelta(hours=1) > max_age_hours:
        reason = f"published {item.published_at:%Y-%m-%d %H:%M}, over {max_age_hours} hours ago"
        raise SkipError(ReasonCode.STALE, reason)
    if not item.title or len(item.summary) < MIN_SOURCE_TEXT_LENGTH:
        reason = f"the item has no title, or under {MIN_SOURCE_TEXT_LENGTH} characters of text"
        raise SkipError(ReasonCode.EMPTY, reason)


def _build_item(run_id: int, article: Article) -> RunItem:
    author = article.item.author if article.feed.show_author else None
    return RunItem(
        run_id=run_id,
        story_id=article.story_id,
        title=article.item.title[:MAX_TITLE_LENGTH],
        source_name=article.feed.name,
        source_author=author and author[:MAX_SOURCE_NAME_LENGTH],
        source_url=article.item.url or "",
        updated_at=get_epoch_ms(),
    )
