"""Publishes the sample stories."""

from datetime import date, datetime, time, timedelta

from sqlmodel import Session

from dev.sample.content import SampleStory
from quebao.clock import TAIPEI
from quebao.languages import Language
from quebao.pipeline.validation import validate_draft
from quebao.stories.ids import build_story_id
from quebao.stories.models import NewsStory

EDITION_END_TIME = time(21)
MAX_STORY_INTERVAL = timedelta(minutes=80)


class SampleStoryError(Exception):
    """A sample story fails validation."""


def seed_stories(session: Session, *, editions: list[list[SampleStory]], now: datetime) -> None:
    """Publish the missing stories, and date every edition relative to `now`.

    A stored story keeps its text and status, which a moderator may have changed.
    """
    for age_in_days, edition in enumerate(editions):
        edition_date = now.astimezone(TAIPEI).date() - timedelta(days=age_in_days)
        timestamps = _compute_timestamps(edition_date, len(edition), now)
        for sample, created_at in zip(edition, timestamps, strict=True):
            story_id = build_story_id(sample.source_url)
            story = session.get(NewsStory, story_id) or _build_valid_story(session, sample)
            story.date = edition_date
            story.created_at = created_at
            session.add(story)


def _compute_timestamps(edition_date: date, story_count: int, now: datetime) -> list[int]:
    """Return descending epoch milliseconds within `edition_date`, none later than `now`."""
    start = datetime.combine(edition_date, time.min, TAIPEI)
    end = min(now, datetime.combine(edition_date, EDITION_END_TIME, TAIPEI))
    interval = min(MAX_STORY_INTERVAL, (end - start) // (story_count + 1))
    return [int((end - interval * (index + 1)).timestamp() * 1000) for index in range(story_count)]


def _build_valid_story(session: Session, sample: SampleStory) -> NewsStory:
    if problems := validate_draft(session, draft=sample, name_forms=[]):
        reasons = "; ".join(f"{problem.field_name}: {problem.message}" for problem in problems)
        raise SampleStoryError(f"{sample.source_url}: {reasons}")
    return NewsStory(
        **sample.model_dump(),
        id=build_story_id(sample.source_url),
        source_text=sample.summary_by_lang[Language.ZH_HANT],
    )
