import datetime
from collections import Counter, defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, func, or_, select

from quebao.admin.listing import Page, load_page
from quebao.clock import get_taipei_date
from quebao.errors import NotFoundError
from quebao.pipeline.models import FeedResult, ModelUsage, Outcome, PipelineRun, RunItem
from quebao.stories.service import list_visible_stories

# The app offers no quiz below this count.
MIN_STUDENT_STORY_COUNT = 3
USAGE_DAY_COUNT = 7
RUN_PAGE_SIZE = 10


class RunFilter(StrEnum):
    PUBLISHED = "published"
    FAILED = "failed"


@dataclass(frozen=True)
class DailyUsage:
    date: datetime.date
    call_count: int
    token_count: int


def count_todays_stories(session: Session, *, student: bool) -> int:
    return len(list_visible_stories(session, date=get_taipei_date(), student=student))


def list_runs(
    session: Session, *, run_filter: RunFilter | None, page_number: int
) -> Page[PipelineRun]:
    statement = select(PipelineRun).order_by(col(PipelineRun.id).desc())
    if run_filter == RunFilter.PUBLISHED:
        statement = statement.where(_build_outcome_condition(Outcome.PUBLISHED))
    elif run_filter == RunFilter.FAILED:
        has_error = col(PipelineRun.error).is_not(None)
        statement = statement.where(or_(has_error, _build_outcome_condition(Outcome.FAILED)))
    return load_page(session, statement, page_number=page_number, page_size=RUN_PAGE_SIZE)


def get_run(session: Session, *, run_id: int) -> PipelineRun:
    run = session.get(PipelineRun, run_id)
    if run is None:
        raise NotFoundError(f"run {run_id} does not exist")
    return run


def count_outcomes(session: Session, *, run_ids: Collection[int]) -> dict[int, Counter[Outcome]]:
    statement = (
        select(RunItem.run_id, col(RunItem.outcome), func.count())
        .where(col(RunItem.run_id).in_(run_ids))
        .group_by(col(RunItem.run_id), RunItem.outcome)
    )
    counts: dict[int, Counter[Outcome]] = defaultdict(Counter)
    for run_id, outcome, item_count in session.exec(statement):
        counts[run_id][outcome] = item_count
    return counts


def list_run_items(
    session: Session, *, run_id: int, outcome: Outcome | None, page_number: int
) -> Page[RunItem]:
    is_published = col(RunItem.outcome) == Outcome.PUBLISHED
    is_skipped = col(RunItem.outcome) == Outcome.SKIPPED
    statement = select(RunItem).filter_by(run_id=run_id)
    if outcome:
        statement = statement.filter_by(outcome=outcome)
    statement = statement.order_by(is_published.desc(), is_skipped, col(RunItem.id))
    return load_page(session, statement, page_number=page_number)


def list_feed_results(session: Session) -> Sequence[FeedResult]:
    """Return each feed's last result, failures first."""
    order = col(FeedResult.error).is_(None), FeedResult.name, FeedResult.address
    return session.exec(select(FeedResult).order_by(*order)).all()


def list_daily_usage(session: Session) -> list[DailyUsage]:
    """Return the model usage of the last seven days, oldest first."""
    today = get_taipei_date()
    dates = [today - datetime.timedelta(days=age) for age in reversed(range(USAGE_DAY_COUNT))]
    call_counts: Counter[datetime.date] = Counter()
    token_counts: Counter[datetime.date] = Counter()
    for usage in session.exec(select(ModelUsage).where(ModelUsage.date >= dates[0])):
        call_counts[usage.date] += usage.call_count
        token_counts[usage.date] += usage.prompt_token_count + usage.completion_token_count
    return [DailyUsage(date, call_counts[date], token_counts[date]) for date in dates]


def _build_outcome_condition(outcome: Outcome) -> ColumnElement[bool]:
    return col(PipelineRun.id).in_(select(RunItem.run_id).filter_by(outcome=outcome))
