"""Takes one pending item to its stored outcome."""

from dataclasses import replace

from sqlmodel import Session, select

from quebao.clock import get_epoch_ms
from quebao.languages import Language
from quebao.locks import acquire_lock, wait_for_lock
from quebao.pipeline.errors import ModelError, SkipError
from quebao.pipeline.model_client import ModelClient
from quebao.pipeline.models import Outcome, PipelineRun, ReasonCode, RunItem
from quebao.pipeline.pairing import StoryWriter
from quebao.pipeline.selection import EVENT_WINDOW, count_stories_today, reject_repeated_event
from quebao.resources import Resources
from quebao.stories.models import NewsStory

MAX_ATTEMPT_COUNT = 3
MAX_REASON_LENGTH = 4000


def process_item(client: ModelClient, *, item_id: int) -> RunItem:
    """Make one attempt at an item, unless it is finished or another process has it."""
    resources = client.resources
    with acquire_lock(resources.engine, f"item:{item_id}") as is_acquired:
        with resources.begin_session() as session:
            item = session.get_one(RunItem, item_id)
            if not is_acquired or item.outcome != Outcome.PENDING:
                return item
            _begin_attempt(session, item, resources.settings.daily_story_target)
        if item.outcome != Outcome.PENDING:
            return item
        try:
            story = StoryWriter(replace(client, run_id=item.run_id), item).write_story()
            return _publish_story(resources, item_id, story)
        except (SkipError, ModelError) as error:
            with resources.begin_session() as session:
                item = session.get_one(RunItem, item_id)
                outcome = _get_error_outcome(error, item.attempt_count)
                _store_outcome(session, item, outcome, error.reason_code, str(error))
            return item


def _begin_attempt(session: Session, item: RunItem, daily_story_target: int) -> None:
    if item.attempt_count >= MAX_ATTEMPT_COUNT:
        reason = f"the process stopped during attempt {item.attempt_count}; see the worker's log"
        _store_outcome(session, item, Outcome.FAILED, ReasonCode.INTERRUPTED, reason)
    elif item.attempt_count == 0 and count_stories_today(session).total() >= daily_story_target:
        reason = f"DAILY_STORY_TARGET={daily_story_target} is reached"
        _store_outcome(session, item, Outcome.SKIPPED, ReasonCode.TARGET_REACHED, reason)
    else:
        # Counted before the work, so that an item that kills its worker is not tried forever.
        item.attempt_count += 1
        item.updated_at = get_epoch_ms()


def _get_error_outcome(error: SkipError | ModelError, attempt_count: int) -> Outcome:
    if isinstance(error, SkipError):
        return Outcome.SKIPPED
    return Outcome.PENDING if attempt_count < MAX_ATTEMPT_COUNT else Outcome.FAILED


def _publish_story(resources: Resources, item_id: int, story: NewsStory) -> RunItem:
    # Triage cannot see a report of the same event that another worker is still writing.
    with wait_for_lock(resources.engine, "publication"), resources.begin_session() as session:
        item = session.get_one(RunItem, item_id)
        if session.get(NewsStory, story.id) is None:
            headlines = select(NewsStory.headline_by_lang).where(
                NewsStory.date >= story.date - EVENT_WINDOW
            )
            reject_repeated_event(
                story.headline_by_lang[Language.ZH_HANT],
                [headline[Language.ZH_HANT] for headline in session.exec(headlines)],
            )
            session.add(story)
        _store_outcome(session, item, Outcome.PUBLISHED)
    return item


def _store_outcome(
    session: Session,
    item: RunItem,
    outcome: Outcome,
    reason_code: ReasonCode | None = None,
    reason: str | None = None,
) -> None:
    # The lock makes the later of two concurrent last items see the outcome of the other.
    run = session.get_one(PipelineRun, item.run_id, with_for_update=True)
    item.outcome = outcome
    item.reason_code = reason_code
    item.reason = reason and reason[:MAX_REASON_LENGTH]
    item.updated_at = get_epoch_ms()
    pending_ids = select(RunItem.id).filter_by(run_id=run.id, outcome=Outcome.PENDING)
    if session.exec(pending_ids.limit(1)).first() is None:
        run.finished_at = item.updated_at
